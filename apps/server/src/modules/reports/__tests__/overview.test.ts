import { dashboardRoutes } from "@ridgeboard/domain/dashboard/dashboard-routes";
import { addDays, getToday } from "@ridgeboard/domain/dates/calendar-date";
import { exportRoutes } from "@ridgeboard/domain/reports/export-routes";
import { reportRoutes } from "@ridgeboard/domain/reports/report-routes";
import { beforeEach, expect, test } from "vitest";

import {
  assignEquipment,
  createEquipment,
  setExpectedReturn,
} from "../../../../../../test/support/equipment-fixtures";
import { createStockedMaterial } from "../../../../../../test/support/inventory-fixtures";
import {
  createJob,
  createStaffedJob,
  reviewJob,
  sendJobToQc,
} from "../../../../../../test/support/job-fixtures";
import {
  createStockedJob,
  pullMaterial,
  returnMaterial,
} from "../../../../../../test/support/movement-fixtures";
import {
  getOverview,
  insertMovement,
  readCsvExport,
} from "../../../../../../test/support/report-fixtures";
import { createTestCompany } from "../../../../../../test/support/test-company";
import { buildPermissionGrid } from "../../../../../../test/support/test-roles";
import { setUpTestServer } from "../../../../../../test/support/test-server";

const server = setUpTestServer();
let company;
let admin;

beforeEach(async () => {
  company = await createTestCompany(server, { timeZone: "Pacific/Kiritimati" });
  admin = company.admin;
});

test("an empty company has zeros, whatever other companies hold", async () => {
  const foreignTarget = await createStockedJob(await createTestCompany(server));
  await pullMaterial(foreignTarget.worker, foreignTarget, "4");

  expect(await getOverview(admin)).toMatchObject({
    totalJobs: 0,
    overallCost: "0.00",
    costliestJobs: [],
    costliestMaterials: [],
    stockByWarehouse: [],
    firstReviews: { approved: 0, rejected: 0 },
  });
});

test("without a range the tiles equal the dashboard's", async () => {
  const target = await createStockedJob(company);
  await pullMaterial(target.worker, target, "40");
  await createStaffedJob(company, { status: "completed" });

  const tiles = { totalJobs: 2, activeJobs: 1, completedJobs: 1, overallCost: "500.00" };
  expect(await getOverview(admin)).toMatchObject(tiles);
  expect(await admin.call(dashboardRoutes.getDashboard)).toMatchObject(tiles);
});

test("a range counts only the jobs with activity in it", async () => {
  await insertMovement(server, await createStockedJob(company), "2", "2026-03-10T12:00:00Z");
  await createJob(admin);

  const overview = await getOverview(admin, { from: "2026-03-01", to: "2026-03-31" });

  expect(overview).toMatchObject({ totalJobs: 1, overallCost: "25.00" });
});

test("materials rank by their cost after returns", async () => {
  const target = await createStockedJob(company);
  const nails = await createStockedMaterial(admin, target.warehouse, "9", {
    name: "Nails",
    unitPrice: "30.00",
  });
  await pullMaterial(admin, target, "40");
  await returnMaterial(admin, target, "38");
  await pullMaterial(admin, { ...target, material: nails }, "1");

  expect((await getOverview(admin)).costliestMaterials).toMatchObject([
    { name: "Nails", quantity: "1", cost: "30.00" },
    { name: "TPO membrane", quantity: "2", cost: "25.00" },
  ]);
});

test("a job approved after a rejection did not pass first time", async () => {
  await createStaffedJob(company, { status: "completed" });
  const { job, worker, inspector } = await createStaffedJob(company, { status: "qc" });
  const rejectedJob = await reviewJob(inspector, job, { decision: "rejected", notes: "Open seam" });
  await reviewJob(inspector, await sendJobToQc(worker, rejectedJob));

  const { items } = await admin.call(reportRoutes.listJobs, { query: { firstReview: "rejected" } });

  expect((await getOverview(admin)).firstReviews).toEqual({ approved: 1, rejected: 1 });
  expect(items).toMatchObject([{ id: job.id }]);
});

test("a tool due today is out but not overdue", async () => {
  const worker = await company.addMember("worker");
  for (const dayOffset of [0, -1]) {
    const usage = await assignEquipment(admin, worker, await createEquipment(admin));
    await setExpectedReturn(server, usage, addDays(getToday(company.timeZone), dayOffset));
  }

  expect((await getOverview(admin)).equipment).toMatchObject({ assigned: 2, overdue: 1 });
});

test("a warehouse's stock value is the sum of its exported rows", async () => {
  const { warehouse } = await createStockedJob(company, "0.5", { unitPrice: "1.01" });
  await createStockedMaterial(admin, warehouse, "0.5", { unitPrice: "1.01" });

  const rows = await readCsvExport(admin, "materials", { warehouseId: warehouse.id });

  expect(rows.map((row) => row["Stock value"])).toEqual(["0.51", "0.51"]);
  expect((await getOverview(admin)).stockByWarehouse).toMatchObject([{ value: "1.02" }]);
});

test("the movements of one material are paged, newest first", async () => {
  const target = await createStockedJob(company);
  const otherMaterial = await createStockedMaterial(admin, target.warehouse, "9");
  for (const quantity of ["1", "2", "3"]) await pullMaterial(admin, target, quantity);
  await pullMaterial(admin, { ...target, material: otherMaterial }, "4");

  const query = { materialId: target.material.id, limit: 2 };

  expect(await admin.call(reportRoutes.listMovements, { query })).toMatchObject({
    items: [{ quantity: "3", jobTitle: target.job.title }, { quantity: "2" }],
    hasMore: true,
  });
});

test("a worker with reports.view sees only assigned jobs", async () => {
  const ownTarget = await createStockedJob(company);
  const { worker } = ownTarget;
  await pullMaterial(admin, ownTarget, "2");
  await pullMaterial(admin, await createStockedJob(company), "40");
  await server.database
    .updateTable("roles")
    .set({ permissions: buildPermissionGrid(["jobs.view", "reports.view"]) })
    .where("id", "=", worker.roleId)
    .execute();

  expect(await getOverview(worker)).toMatchObject({
    totalJobs: 1,
    overallCost: "25.00",
    costByMonth: expect.arrayContaining([expect.objectContaining({ cost: "25.00" })]),
    costliestJobs: [{ id: ownTarget.job.id }],
    costliestMaterials: [{ cost: "25.00" }],
  });
  expect((await worker.call(reportRoutes.listJobs)).items).toHaveLength(1);
  expect((await worker.call(reportRoutes.listMovements)).items).toHaveLength(1);
  expect(await readCsvExport(worker, "jobs")).toHaveLength(1);
  expect(await readCsvExport(worker, "movements")).toHaveLength(1);
});

const routes = [...Object.values(reportRoutes), ...Object.values(exportRoutes)];

test.each(routes)("$path needs reports.view", async (route) => {
  const manager = await company.addMember("warehouse_manager");

  expect((await manager.fetch(route)).status).toBe(403);
});

test.each(routes)("$path refuses a reversed range", async (route) => {
  const response = await admin.fetch(route, { query: { from: "2026-02-01", to: "2026-01-31" } });

  expect(await response.json()).toMatchObject({ fields: { to: { code: "date_range_reversed" } } });
});

test("the widest range does not list every month in it", async () => {
  const { costByMonth } = await getOverview(admin, { from: "1900-01-01", to: "2999-12-31" });

  expect(costByMonth).toHaveLength(6);
});
