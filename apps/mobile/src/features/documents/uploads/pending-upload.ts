import type { PhotoTag } from "@ridgeboard/domain/documents/document-schemas";

import type { LocalFile } from "../../../device/local-file";

export interface UploadTarget {
  /** null holds the file on the device until `submitDraft` names its job. */
  readonly jobId: string | null;
  readonly tag?: PhotoTag;
  /** Identifies the draft or the form field that the file was added to. */
  readonly groupKey?: string;
}

/** The part of an upload that survives a restart, beside the copy of its file. */
export interface UploadRecord extends UploadTarget, LocalFile {
  /** Also the Idempotency-Key, so that every attempt yields the same document. */
  readonly id: string;
  readonly userId: string;
  readonly companyId: string;
}

/** A "failed" upload can be retried. A "refused" file can never be accepted, and is not kept. */
type UploadStatus = "preparing" | "draft" | "waiting" | "uploading" | "failed" | "refused";

export interface PendingUpload extends UploadRecord {
  readonly status: UploadStatus;
  readonly progress?: number;
  readonly error?: unknown;
}
