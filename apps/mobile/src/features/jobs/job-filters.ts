import { getJobVisibility, JOB_STATUSES, type JobStatus } from "@ridgeboard/domain/jobs/job-rules";
import type { Viewer } from "@ridgeboard/domain/permissions/permissions";
import type { TFunction } from "i18next";

export type JobChip = "all" | "active" | "mine" | JobStatus;

interface JobFilters {
  readonly status?: JobStatus | "active";
  readonly memberId?: string;
}

/** The chip of the viewer's own active jobs. A worker sees no other jobs, and needs no "mine". */
export function getOwnJobsChip(viewer: Viewer): JobChip {
  return getJobVisibility(viewer.role) === "assigned" ? "active" : "mine";
}

export function listJobChips(viewer: Viewer): JobChip[] {
  return [...new Set<JobChip>(["all", "active", ...JOB_STATUSES, getOwnJobsChip(viewer)])];
}

export function getChipFilters(chip: JobChip, viewer: Viewer): JobFilters {
  if (chip === "mine") return { status: "active", memberId: viewer.userId };
  return { status: chip === "all" ? undefined : chip, memberId: undefined };
}

export function getSelectedChip({ status, memberId }: JobFilters): JobChip {
  return memberId ? "mine" : (status ?? "all");
}

export function getChipLabel(t: TFunction, chip: JobChip): string {
  const isStatus = chip !== "all" && chip !== "active" && chip !== "mine";
  return isStatus ? t(`jobs.statuses.${chip}`) : t(`jobs.list.${chip}`);
}
