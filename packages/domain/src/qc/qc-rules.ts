import { isPhoto } from "../documents/document-rules";
import type { JobDocument } from "../documents/document-schemas";
import { ApiError, createFieldError } from "../errors/api-error";
import { isTeamMember, type JobAccessFields, type JobStatus } from "../jobs/job-rules";
import { hasPermission, type Viewer } from "../permissions/permissions";
import type { QcDecision, QcOutcome, QcResult, QcReview } from "./qc-schemas";

export const STATUS_AFTER_REVIEW: Readonly<Record<QcDecision, JobStatus>> = {
  approved: "completed",
  rejected: "in_progress",
};

export function isFailure({ outcome }: { readonly outcome: QcOutcome }): boolean {
  return outcome === "fail";
}

/**
 * The failed results, fixed or not, whose item no later review has marked again.
 * `reviews` is ordered newest first.
 */
export function getPunchList(reviews: readonly QcReview[]): QcResult[] {
  const latestResults = new Map<string, QcResult>();
  for (const result of reviews.flatMap(({ results }) => results)) {
    if (!latestResults.has(result.itemId)) latestResults.set(result.itemId, result);
  }
  return [...latestResults.values()].filter(isFailure);
}

export function getPunchItem(reviews: readonly QcReview[], resultId: string): QcResult {
  const punchItem = getPunchList(reviews).find(({ id }) => id === resultId);
  if (!punchItem) throw new ApiError("not_found");
  return punchItem;
}

export function canChangeFixes(viewer: Viewer, job: JobAccessFields): boolean {
  return hasFixPermission(viewer, job) && job.status === "in_progress";
}

export function assertCanChangeFixes(viewer: Viewer, job: JobAccessFields): void {
  if (!hasFixPermission(viewer, job)) throw new ApiError("forbidden");
  if (!canChangeFixes(viewer, job)) throw new ApiError("invalid_state");
}

/** Throws an error on `fieldPath` unless each of `photoIds` is an image in `jobDocuments`. */
export function assertJobPhotos(
  jobDocuments: ReadonlyMap<string, JobDocument>,
  photoIds: readonly string[],
  fieldPath: string,
): void {
  for (const photoId of photoIds) {
    const document = jobDocuments.get(photoId);
    if (!document || !isPhoto(document)) throw createFieldError(fieldPath, "photo_not_on_job");
  }
}

function hasFixPermission(viewer: Viewer, job: JobAccessFields): boolean {
  return isTeamMember(viewer, job) || hasPermission(viewer.role, "jobs", "edit");
}
