import type { JobStatus } from "../jobs/job-rules";
import type { QcDecision } from "./qc-routes";

export const STATUS_AFTER_REVIEW: Readonly<Record<QcDecision, JobStatus>> = {
  approved: "completed",
  rejected: "in_progress",
};
