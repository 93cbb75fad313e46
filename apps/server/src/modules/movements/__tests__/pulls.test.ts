import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import {
  createMaterial,
  createStockedMaterial,
  getStock,
} from "@ridgeboard/test/support/inventory-fixtures";
import { advanceJob, getJob, updateJob } from "@ridgeboard/test/support/job-fixtures";
import {
  createStockedJob,
  listMovements,
  pullMaterial,
} from "@ridgeboard/test/support/movement-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { createWarehouse } from "@ridgeboard/test/support/warehouse-fixtures";
import { beforeEach, expect, test } from "vitest";

const server = setUpTestServer();
let target, company, admin, worker, job, material, warehouse;

beforeEach(async () => {
  target = await createStockedJob(await createTestCompany(server), "100", { unitPrice: "12.50" });
  ({ company, admin, worker, job, material, warehouse } = target);
});

test("a pull lowers the stock and raises the cost", async () => {
  await pullMaterial(worker, target, "40");

  expect(await getStock(admin, material)).toBe("60");
  expect((await getJob(admin, job)).cost).toBe("500.00");
});

test("the reply and the log hold the quantity, unit price, performer and time", async () => {
  const { movements, ...movement } = await pullMaterial(worker, target, "40");

  expect(movement).toMatchObject({
    jobId: job.id,
    materialId: material.id,
    warehouseId: warehouse.id,
    type: "pull",
    quantity: "40",
    unitPrice: "12.50",
    performedBy: worker.id,
    at: expect.stringMatching(/^\d{4}-.*Z$/),
  });
  expect(movements).toEqual([movement]);
  expect(await listMovements(worker, job)).toEqual([movement]);
});

test("a pull appears in the job's activity", async () => {
  await pullMaterial(worker, target, "2.5");

  const { items } = await worker.call(jobRoutes.listJobActivity, { params: { id: job.id } });

  expect(items[0]).toMatchObject({ kind: "material_pulled", payload: { quantity: "2.5" } });
});

test("a pull does not raise the job's version", async () => {
  await pullMaterial(worker, target, "1");

  expect((await getJob(admin, job)).version).toBe(job.version);
});

test("a pull above the stock is refused and changes nothing", async () => {
  await expect(pullMaterial(worker, target, "100.001")).rejects.toMatchObject({
    status: 422,
    code: "insufficient_stock",
    fields: { quantity: { values: { available: "100" } } },
  });

  expect(await getStock(admin, material)).toBe("100");
  expect(await listMovements(admin, job)).toEqual([]);
});

test("pulls of 0.1, 0.2 and 0.3 empty a stock of 0.6", async () => {
  const sealant = await createStockedMaterial(admin, warehouse, "0.6");

  for (const quantity of ["0.1", "0.2", "0.3"]) {
    await pullMaterial(worker, { ...target, material: sealant }, quantity);
  }

  expect(await getStock(admin, sealant)).toBe("0");
});

test.each([
  ["0", "not_positive"],
  ["-1", "negative_number"],
  ["0.0001", "quantity_too_precise"],
  ["1e3", "invalid_number"],
])("a quantity of %s is the field error %s", async (quantity, code) => {
  await expect(pullMaterial(worker, target, quantity)).rejects.toMatchObject({
    status: 400,
    fields: { quantity: { code } },
  });
});

test("a material that the warehouse never held has no stock", async () => {
  const unstockedTarget = { ...target, material: await createMaterial(admin) };

  await expect(pullMaterial(worker, unstockedTarget, "1")).rejects.toMatchObject({
    code: "insufficient_stock",
    values: { available: "0" },
  });
});

test("a pull from a warehouse that is not on the job is refused", async () => {
  const depot = await createWarehouse(admin);
  const depotMaterial = await createStockedMaterial(admin, depot, "5");

  await expect(
    pullMaterial(worker, { job, warehouse: depot, material: depotMaterial }, "1"),
  ).rejects.toMatchObject({ status: 422, code: "warehouse_not_on_job" });
});

test.each(["job", "material", "warehouse"])("another company's %s is not found", async (key) => {
  const foreignTarget = await createStockedJob(await createTestCompany(server));

  await expect(
    pullMaterial(admin, { ...target, [key]: foreignTarget[key] }, "1"),
  ).rejects.toMatchObject({ status: 404 });
});

test.each([
  ["worker", 404],
  ["qc", 403],
  [["jobs.edit", "inventory.view"], 403],
])("a %s who is not on the team gets %i", async (role, status) => {
  const member = await company.addMember(role);

  await expect(pullMaterial(member, target, "1")).rejects.toMatchObject({ status });
});

test("a team member without inventory.view may not pull", async () => {
  const inspector = await company.addMember("qc");
  await updateJob(admin, job, { memberIds: [inspector.id] });

  await expect(pullMaterial(inspector, target, "1")).rejects.toMatchObject({ status: 403 });
});

test("a warehouse manager may pull without being on the team", async () => {
  const manager = await company.addMember("warehouse_manager");

  expect(await pullMaterial(manager, target, "1")).toMatchObject({ performedBy: manager.id });
});

test.each(["in_progress", "qc"])("a job in status %s accepts a pull", async (status) => {
  await advanceJob(job, status, { teamMember: worker });

  expect(await pullMaterial(worker, target, "1")).toMatchObject({ quantity: "1" });
});

test("a completed job accepts no pull", async () => {
  const inspector = await company.addMember("qc");
  await advanceJob(job, "completed", { teamMember: worker, inspector });

  await expect(pullMaterial(worker, target, "1")).rejects.toMatchObject({ status: 409 });
});
