import { ApiError } from "../errors/api-error";
import { canAttachToJob, type JobAccessFields, type JobStatus } from "../jobs/job-rules";
import { hasPermission, type Viewer } from "../permissions/permissions";
import { type JobDocument, MAX_DOCUMENT_NAME_LENGTH, type PhotoTag } from "./document-schemas";

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_DOCUMENT_BYTES = 20 * BYTES_PER_MEGABYTE;

/** Control characters, unpaired surrogates, and the bidi overrides that can disguise an extension. */
const UNSAFE_NAME_CHARACTERS = /[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/gu;

/** The tag that a new photo starts with. */
export const DEFAULT_PHOTO_TAGS: Readonly<Record<JobStatus, PhotoTag>> = {
  created: "before",
  in_progress: "during",
  qc: "after",
  completed: "after",
};

export function isPhoto({ mime }: Pick<JobDocument, "mime">): boolean {
  return mime !== "application/pdf";
}

/** Covers removing a document and editing its tag and caption. */
export function canChangeDocument(
  viewer: Viewer,
  job: JobAccessFields,
  { uploadedBy }: Pick<JobDocument, "uploadedBy">,
): boolean {
  if (hasPermission(viewer.role, "jobs", "edit")) return true;
  return uploadedBy === viewer.userId && job.status !== "completed" && canAttachToJob(viewer, job);
}

export function createFileTooLargeError(maxBytes: number): ApiError {
  return new ApiError("file_too_large", {
    values: { maxMegabytes: maxBytes / BYTES_PER_MEGABYTE },
  });
}

/** The display name for a client's file name. It is never used as a path. */
export function normalizeDocumentName(fileName: string): string {
  const name = fileName.normalize("NFC").slice(0, MAX_DOCUMENT_NAME_LENGTH);
  return name.replace(UNSAFE_NAME_CHARACTERS, "").trim() || "document";
}
