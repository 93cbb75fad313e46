import type { WaitingKind } from "@ridgeboard/domain/dashboard/dashboard-routes";
import type { IconName } from "@ridgeboard/ui/components/icon";
import type { Tone } from "@ridgeboard/ui/theme";
import type { Href } from "expo-router";

interface WaitingPresentation {
  readonly icon: IconName;
  readonly tone: Tone;
  readonly getItemPath: (id: string) => Href;
  /** Opened by "See all". */
  readonly listPath: Href;
}

/** A group's title is its kind under `dashboard.waiting` in the catalogs. */
export const WAITING_PRESENTATIONS: Readonly<Record<WaitingKind, WaitingPresentation>> = {
  rejectedJobs: {
    icon: "rotate-ccw",
    tone: "danger",
    getItemPath: (id) => `/jobs/${id}`,
    listPath: "/jobs?status=in_progress",
  },
  jobsToInspect: {
    icon: "clipboard",
    tone: "warning",
    getItemPath: (id) => `/jobs/${id}/review`,
    listPath: "/jobs?status=qc",
  },
  todayJobs: {
    icon: "calendar",
    tone: "accent",
    getItemPath: (id) => `/jobs/${id}`,
    listPath: "/jobs?status=active&sort=plannedStart&order=asc",
  },
  lateJobs: {
    icon: "clock",
    tone: "danger",
    getItemPath: (id) => `/jobs/${id}`,
    listPath: "/jobs?status=created&sort=plannedStart&order=asc",
  },
  equipmentRequests: {
    icon: "inbox",
    tone: "warning",
    getItemPath: () => "/equipment/requests",
    listPath: "/equipment/requests",
  },
  overdueEquipment: {
    icon: "clock",
    tone: "danger",
    getItemPath: (id) => `/equipment/${id}`,
    listPath: "/equipment?overdue=true",
  },
  heldEquipment: {
    icon: "tool",
    tone: "accent",
    getItemPath: (id) => `/equipment/${id}`,
    listPath: "/equipment?mine=true",
  },
  lowStock: {
    icon: "package",
    tone: "warning",
    getItemPath: (id) => `/inventory/${id}`,
    listPath: "/inventory?lowStock=true",
  },
};
