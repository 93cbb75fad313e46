import { documentRoutes } from "@ridgeboard/domain/documents/document-routes";
import { DEFAULT_PHOTO_TAGS } from "@ridgeboard/domain/documents/document-rules";
import type { Job } from "@ridgeboard/domain/jobs/job-routes";
import { useQueries } from "@tanstack/react-query";
import { type ReactElement, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { buildQueryOptions } from "../../../api/use-api-query";
import { useServices } from "../../../state/services-context";
import type { PendingUpload } from "../uploads/pending-upload";
import { useUploadQueue } from "../uploads/upload-queue-provider";
import { useUploads } from "../uploads/use-uploads";
import { AttachmentButtons } from "./attachment-buttons";
import { PhotoGrid } from "./photo-grid";
import { UploadList } from "./upload-list";

interface PhotoFieldProps {
  readonly job: Pick<Job, "id" | "status">;
  /** Unique within the job. A failed upload returns to the field with this key after a restart. */
  readonly groupKey: string;
  readonly photoIds: readonly string[];
  readonly onChange: (photoIds: string[]) => void;
}

/** A form field whose photos upload to the job at once. Removing one leaves it in the job's gallery. */
export function PhotoField({ job, groupKey, photoIds, onChange }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const queue = useUploadQueue();
  const isOwnUpload = (upload: PendingUpload): boolean =>
    upload.jobId === job.id && upload.groupKey === groupKey;
  const uploads = useUploads(isOwnUpload);

  const addCompletedPhotos = useEffectEvent(() => {
    const documentIds = queue.takeCompletedDocumentIds(isOwnUpload);
    if (documentIds.length > 0) onChange([...new Set([...photoIds, ...documentIds])]);
  });
  useEffect(() => {
    addCompletedPhotos();
    return queue.subscribeToCompletions(() => addCompletedPhotos());
  }, [queue]);

  const queries = useQueries({
    queries: photoIds.map((id) =>
      buildQueryOptions(api, documentRoutes.getDocument, { params: { id } }),
    ),
  });
  const placeholder = { name: t("documents.photo"), caption: "", thumbnailUrl: null };
  const photos = photoIds.map((id, index) => queries[index]?.data ?? { ...placeholder, id });

  return (
    <View className="gap-2">
      <PhotoGrid
        photos={photos}
        onRemove={(photoId) => onChange(photoIds.filter((id) => id !== photoId))}
      />
      <UploadList uploads={uploads} />
      <AttachmentButtons
        sources={["camera", "library"]}
        target={{ jobId: job.id, groupKey, tag: DEFAULT_PHOTO_TAGS[job.status] }}
      />
    </View>
  );
}
