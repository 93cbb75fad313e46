import { ApiError } from "../errors/api-error";
import { hasPermission, type RoleRights, type Viewer } from "../permissions/permissions";
import { isTeamMember, type JobAccessFields, type JobStatus } from "./job-rules";

/** The statuses that a transition may ask for. A job leaves QC only through a review. */
export const TRANSITION_TARGETS = ["in_progress", "qc"] as const;

type TransitionTarget = (typeof TRANSITION_TARGETS)[number];

export type JobAction = "start" | "send_to_qc" | "review";

interface Transition {
  readonly from: JobStatus;
  /** The kind of the activity entry and of the notification. */
  readonly event: "job_started" | "job_sent_to_qc";
  readonly isAllowed: (viewer: Viewer, job: JobAccessFields) => boolean;
}

export const JOB_TRANSITIONS: Readonly<Record<TransitionTarget, Transition>> = {
  in_progress: {
    from: "created",
    event: "job_started",
    isAllowed: (viewer, job) => isTeamMember(viewer, job) || viewer.role.kind === "admin",
  },
  qc: { from: "in_progress", event: "job_sent_to_qc", isAllowed: isTeamMember },
};

export interface TransitionRequest {
  readonly to: TransitionTarget;
  readonly version: number;
}

type VersionedJob = JobAccessFields & { readonly version: number };

export function assertJobVersion(job: VersionedJob, expectedVersion: number): void {
  if (job.version !== expectedVersion) throw new ApiError("version_conflict");
}

export function assertTransitionAllowed(
  viewer: Viewer,
  job: VersionedJob,
  { to, version }: TransitionRequest,
): void {
  if (!JOB_TRANSITIONS[to].isAllowed(viewer, job)) throw new ApiError("forbidden");
  assertJobVersion(job, version);
  if (job.status !== JOB_TRANSITIONS[to].from) throw new ApiError("invalid_state");
}

export function canReviewJobs(role: RoleRights): boolean {
  return role.kind === "qc" && hasPermission(role, "jobs", "view");
}

/** The action with which `viewer` can move `job` to its next status, if any. */
export function getNextJobAction(viewer: Viewer, job: JobAccessFields): JobAction | null {
  switch (job.status) {
    case "created":
      return JOB_TRANSITIONS.in_progress.isAllowed(viewer, job) ? "start" : null;
    case "in_progress":
      return JOB_TRANSITIONS.qc.isAllowed(viewer, job) ? "send_to_qc" : null;
    case "qc":
      return canReviewJobs(viewer.role) ? "review" : null;
    case "completed":
      return null;
  }
}
