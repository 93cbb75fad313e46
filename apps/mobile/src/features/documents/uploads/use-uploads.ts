import { useStore } from "zustand";
import { useShallow } from "zustand/shallow";

import { useCompany } from "../../../state/use-session";
import type { PendingUpload } from "./pending-upload";
import { useUploadQueue } from "./upload-queue-provider";

/** The active company's pending uploads that pass `isIncluded`. */
export function useUploads(
  isIncluded: (upload: PendingUpload) => boolean,
): readonly PendingUpload[] {
  const company = useCompany();
  return useStore(
    useUploadQueue().store,
    useShallow(({ uploads }) =>
      uploads.filter((upload) => upload.companyId === company.id && isIncluded(upload)),
    ),
  );
}

/** The number of files, across companies, that a sign-out would delete. */
export function useUnsentUploadCount(): number {
  return useStore(
    useUploadQueue().store,
    ({ uploads }) => uploads.filter(({ status }) => status !== "refused").length,
  );
}

export interface DraftUploads {
  readonly groupKey: string;
  readonly uploads: readonly PendingUpload[];
  readonly submitUploads: (jobId: string) => void;
  readonly discardUploads: () => void;
}

/** The files that wait on this device until the form named by `groupKey` has saved its job. */
export function useDraftUploads(groupKey: string): DraftUploads {
  const queue = useUploadQueue();
  const uploads = useUploads((upload) => upload.groupKey === groupKey && upload.jobId === null);
  return {
    groupKey,
    uploads,
    submitUploads: (jobId) => queue.submitDraft(groupKey, jobId),
    discardUploads: () => uploads.forEach(({ id }) => void queue.discardUpload(id)),
  };
}
