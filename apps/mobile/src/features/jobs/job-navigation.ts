import { router } from "expo-router";

import { openScreen } from "../../navigation/open-screen";

export function openJob(jobId: string): void {
  openScreen(`/jobs/${jobId}`);
}

export function openNewJob(): void {
  openScreen("/jobs/new");
}

export function openJobEditor(jobId: string, step?: "team"): void {
  router.navigate({ pathname: "/jobs/[id]/edit", params: { id: jobId, step } });
}

export function openQcReview(jobId: string): void {
  openScreen(`/jobs/${jobId}/review`);
}

/** Closes a form and shows its job, whether or not the job is under it in the stack. */
export function returnToJob(jobId: string, tab?: "documents"): void {
  router.dismissTo(tab ? `/jobs/${jobId}?tab=${tab}` : `/jobs/${jobId}`);
}
