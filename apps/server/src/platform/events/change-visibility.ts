import { type Topic, TOPICS } from "@ridgeboard/domain/api/topics";
import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { canViewJob, type JobAccessFields } from "@ridgeboard/domain/jobs/job-rules";
import {
  hasPermission,
  type RoleRights,
  type Viewer,
} from "@ridgeboard/domain/permissions/permissions";
import { warehouseRoutes } from "@ridgeboard/domain/warehouses/warehouse-routes";

import type { Change } from "./change-bus";

const READ_RULES: Readonly<Record<Topic, (role: RoleRights) => boolean>> = {
  account: () => true,
  notifications: () => true,
  people: (role) =>
    hasPermission(role, "users", "view") || jobRoutes.listTeamOptions.access.isAllowed(role),
  warehouses: warehouseRoutes.listWarehouseOptions.access.isAllowed,
  inventory: (role) => hasPermission(role, "inventory", "view"),
  jobs: (role) => hasPermission(role, "jobs", "view"),
  checklist: (role) => hasPermission(role, "jobs", "view"),
  equipment: (role) => hasPermission(role, "equipment", "view"),
};

export function getReadableTopics(role: RoleRights): Topic[] {
  return TOPICS.filter((topic) => READ_RULES[topic](role));
}

/** `viewer` must be the change's user or, when it names none, a member of its company. */
export function getVisibleTopics(
  viewer: Viewer & { readonly companyId: string },
  { topics, companyId = viewer.companyId, userId, jobId }: Change,
  jobsById: ReadonlyMap<string, JobAccessFields>,
): Topic[] {
  // Push covers all of a user's companies; screens show only the active one.
  if (companyId !== viewer.companyId) return topics.filter((topic) => topic === "notifications");

  // An equipment change that names a user is for the holder, who needs no permission.
  const readableTopics = topics.filter(
    (topic) => READ_RULES[topic](viewer.role) || (topic === "equipment" && userId !== undefined),
  );
  if (jobId === undefined) return readableTopics;
  const job = jobsById.get(jobId);
  if (job && canViewJob(viewer, job)) return readableTopics;
  return readableTopics.filter((topic) => topic !== "jobs" && topic !== "notifications");
}
