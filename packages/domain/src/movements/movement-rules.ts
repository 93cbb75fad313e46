import { ApiError } from "../errors/api-error";
import { isTeamMember, type JobAccessFields } from "../jobs/job-rules";
import { hasPermission, type Viewer } from "../permissions/permissions";

export interface MovementJob extends JobAccessFields {
  readonly warehouseIds: readonly string[];
}

export function canMoveMaterials(viewer: Viewer, job: JobAccessFields): boolean {
  return hasMovementRights(viewer, job) && job.status !== "completed";
}

export function canEditPlan(viewer: Viewer, job: JobAccessFields): boolean {
  return hasPermission(viewer.role, "jobs", "edit") && job.status !== "completed";
}

export function assertCanMoveMaterials(viewer: Viewer, job: JobAccessFields): void {
  if (!hasMovementRights(viewer, job)) throw new ApiError("forbidden");
  assertJobUnfinished(job);
}

export function assertJobUnfinished(job: JobAccessFields): void {
  if (job.status === "completed") throw new ApiError("job_materials_locked");
}

function hasMovementRights(viewer: Viewer, job: JobAccessFields): boolean {
  return (
    hasPermission(viewer.role, "inventory", "view") &&
    (isTeamMember(viewer, job) || hasPermission(viewer.role, "inventory", "edit"))
  );
}
