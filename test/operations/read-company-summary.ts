import { createHash } from "node:crypto";

import { dashboardRoutes } from "@ridgeboard/domain/dashboard/dashboard-routes";
import { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import { materialRoutes } from "@ridgeboard/domain/inventory/material-routes";
import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { memberRoutes } from "@ridgeboard/domain/people/member-routes";
import { roleRoutes } from "@ridgeboard/domain/people/role-routes";
import { warehouseRoutes } from "@ridgeboard/domain/warehouses/warehouse-routes";
import { createSession } from "@ridgeboard/server/modules/accounts/sessions/create-session";

import { downloadBytes, listDocuments } from "../support/document-fixtures";
import { listUsages } from "../support/equipment-fixtures";
import { listActivity } from "../support/job-fixtures";
import { getJobMaterials, listMovements } from "../support/movement-fixtures";
import { listReviews } from "../support/qc-fixtures";
import { createTestClient } from "../support/test-client";

/** Reads the server's first company through the API, as its admin. No value depends on the time. */
export async function readCompanySummary(server) {
  const admin = await createAdminClient(server);
  const { totalJobs, completedJobs, overallCost } = await admin.call(dashboardRoutes.getDashboard);
  const jobs = await listAllItems(admin, jobRoutes.listJobs);
  const equipment = await listAllItems(admin, equipmentRoutes.listEquipment);
  return {
    totals: { totalJobs, completedJobs, overallCost },
    members: await listAllItems(admin, memberRoutes.listMembers),
    roles: await listAllItems(admin, roleRoutes.listRoles),
    warehouses: await listAllItems(admin, warehouseRoutes.listWarehouses),
    materials: await listAllItems(admin, materialRoutes.listMaterials),
    jobs: await Promise.all(jobs.map((job) => readJobSummary(admin, job))),
    equipment: await Promise.all(
      equipment.map(async (item) => ({ ...item, usages: await listUsages(admin, item) })),
    ),
  };
}

async function createAdminClient(server) {
  const { companyId, userId } = await server.database
    .selectFrom("memberships")
    .innerJoin("roles", "roles.id", "memberships.roleId")
    .select(["memberships.companyId", "userId"])
    .where("kind", "=", "admin")
    .orderBy("memberships.createdAt")
    .executeTakeFirstOrThrow();
  const { accessToken } = await createSession(server.database, userId);
  return createTestClient(server, { accessToken, companyId });
}

async function readJobSummary(admin, job) {
  const activity = await listActivity(admin, job);
  const reviews = await listReviews(admin, job);
  const documents = await listDocuments(admin, job);
  return {
    ...job,
    materials: await getJobMaterials(admin, job),
    movements: await listMovements(admin, job),
    activity: activity.map(({ kind, payload, actorId, at }) => ({ kind, payload, actorId, at })),
    reviews: reviews.map(({ decision, notes, results }) => ({
      decision,
      notes,
      results: results.map(({ title, outcome }) => ({ title, outcome })),
    })),
    documents: await Promise.all(documents.map(readDocumentSummary)),
  };
}

async function readDocumentSummary({ id, name, url }) {
  const contentHash = createHash("sha256")
    .update(await downloadBytes(url))
    .digest("hex");
  return { id, name, contentHash };
}

/** Sorts by id, because the order of names depends on the database's collation. */
async function listAllItems(admin, route) {
  const items = [];
  for (let page = 1, hasMore = true; hasMore; page++) {
    const response = await admin.call(route, { query: { page, limit: 100 } });
    items.push(...response.items);
    hasMore = response.hasMore;
  }
  return items.sort((first, second) => first.id.localeCompare(second.id, "en"));
}
