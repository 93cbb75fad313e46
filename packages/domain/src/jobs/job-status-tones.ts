import type { JobStatus } from "./job-rules";

/** The colour of each status, in the app and in PDFs. */
export const JOB_STATUS_TONES = {
  created: "neutral",
  in_progress: "accent",
  qc: "warning",
  completed: "success",
} as const satisfies Record<JobStatus, string>;
