import { hasPermission, type RoleRights, type Viewer } from "../permissions/permissions";

export const JOB_STATUSES = ["created", "in_progress", "qc", "completed"] as const;

export type JobStatus = (typeof JOB_STATUSES)[number];

export type JobVisibility = "none" | "assigned" | "assigned_or_created" | "all";

/** The fields of a job that its access rules depend on. */
export interface JobAccessFields {
  readonly status: JobStatus;
  readonly memberIds: readonly string[];
  readonly createdBy: string;
}

/** The one rule behind job lists, tiles, search, child records, events and exports. */
export function getJobVisibility(role: RoleRights): JobVisibility {
  if (!hasPermission(role, "jobs", "view")) return "none";
  if (role.kind === "worker") return "assigned";
  if (role.kind !== "custom") return "all";
  const seesAllJobs = hasPermission(role, "jobs", "edit") || hasPermission(role, "reports", "view");
  return seesAllJobs ? "all" : "assigned_or_created";
}

export function canViewJob(viewer: Viewer, job: JobAccessFields): boolean {
  switch (getJobVisibility(viewer.role)) {
    case "none":
      return false;
    case "assigned":
      return isTeamMember(viewer, job);
    case "assigned_or_created":
      return isTeamMember(viewer, job) || job.createdBy === viewer.userId;
    case "all":
      return true;
  }
}

export function isTeamMember(viewer: Viewer, job: JobAccessFields): boolean {
  return job.memberIds.includes(viewer.userId);
}

/** Covers documents, photos and notes. */
export function canAttachToJob(viewer: Viewer, job: JobAccessFields): boolean {
  return (
    isTeamMember(viewer, job) ||
    job.createdBy === viewer.userId ||
    viewer.role.kind === "qc" ||
    hasPermission(viewer.role, "jobs", "edit")
  );
}

/** The server also requires that no material is still out on the job. */
export function canDeleteJob(role: RoleRights, job: JobAccessFields): boolean {
  return hasPermission(role, "jobs", "delete") && job.status !== "completed";
}

/** `today` is the date in the company's time zone. A job planned for today is not late. */
export function isJobLate(
  job: { readonly status: JobStatus; readonly plannedStart: string },
  today: string,
): boolean {
  return job.status === "created" && job.plannedStart < today;
}
