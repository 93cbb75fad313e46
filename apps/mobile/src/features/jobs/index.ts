export { JobBadges } from "./components/job-badges";
export { JobFacts } from "./components/job-facts";
export { JobHeading } from "./components/job-heading";
export { JobPlaceholder } from "./components/job-placeholder";
export { NoJobsState } from "./components/no-jobs-state";
export { RejectionBanner } from "./components/rejection-banner";
export { openJob, openNewJob, returnToJob } from "./job-navigation";
export {
  describeJobSite,
  describeMemberRole,
  formatJobNumber,
  JOB_STATUS_TONES,
} from "./job-presentation";
export { type JobActions, useJobActions } from "./use-job-actions";
export { useJobQuery } from "./use-job-query";
