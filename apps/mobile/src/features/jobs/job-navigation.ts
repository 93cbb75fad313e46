import { router } from "expo-router";

/** Puts the job list under a screen that is opened from another tab. */
const WITH_JOB_LIST = { withAnchor: true };

export function openJob(jobId: string): void {
  router.navigate(`/jobs/${jobId}`, WITH_JOB_LIST);
}

export function openNewJob(): void {
  router.navigate("/jobs/new", WITH_JOB_LIST);
}

export function openJobEditor(jobId: string, step?: "team"): void {
  router.navigate({ pathname: "/jobs/[id]/edit", params: { id: jobId, step } });
}

export function openQcReview(jobId: string): void {
  router.navigate(`/jobs/${jobId}/review`, WITH_JOB_LIST);
}

/** Closes a form and shows its job, whether or not the job is under it in the stack. */
export function returnToJob(jobId: string): void {
  router.dismissTo(`/jobs/${jobId}`);
}
