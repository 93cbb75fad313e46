import { hasPermission, type RoleRights, type Viewer } from "../permissions/permissions";
import { isTeamMember, type JobAccessFields, type JobStatus } from "./job-rules";

/** The statuses that a transition may ask for. A job leaves QC only through a review. */
export const TRANSITION_TARGETS = ["in_progress", "qc"] as const;

export type TransitionTarget = (typeof TRANSITION_TARGETS)[number];

export type JobAction = "start" | "send_to_qc" | "review";

interface Transition {
  readonly from: JobStatus;
  readonly isAllowed: (viewer: Viewer, job: JobAccessFields) => boolean;
}

export const JOB_TRANSITIONS: Readonly<Record<TransitionTarget, Transition>> = {
  in_progress: {
    from: "created",
    isAllowed: (viewer, job) => isTeamMember(viewer, job) || viewer.role.kind === "admin",
  },
  qc: { from: "in_progress", isAllowed: isTeamMember },
};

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
