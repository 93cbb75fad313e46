import { materialRoutes } from "@ridgeboard/domain/inventory/material-routes";
import { listMaterialHistory, transferStock } from "@ridgeboard/test/support/inventory-fixtures";
import { advanceJob, createJob } from "@ridgeboard/test/support/job-fixtures";
import {
  createStockedJob,
  pullMaterial,
  returnMaterial,
} from "@ridgeboard/test/support/movement-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { createWarehouse } from "@ridgeboard/test/support/warehouse-fixtures";
import { beforeEach, expect, test } from "vitest";

const server = setUpTestServer();
let company, admin, worker, warehouse, material, job;

beforeEach(async () => {
  const stockedJob = await createStockedJob(await createTestCompany(server), "100");
  ({ company, admin, worker, warehouse, material, job } = stockedJob);
  const hiddenJob = await createJob(admin, { title: "Harbor depot", warehouseIds: [warehouse.id] });
  await pullMaterial(worker, stockedJob, "40");
  await returnMaterial(worker, stockedJob, "15");
  await pullMaterial(admin, { ...stockedJob, job: hiddenJob }, "5");
});

function listMaterialJobs(member) {
  return member.call(materialRoutes.listMaterialJobs, { params: { id: material.id } });
}

test("the history has who moved the stock and the running balance, newest first", async () => {
  expect(await listMaterialHistory(admin, material)).toMatchObject([
    { type: "pull", quantityChange: "-5", balanceAfter: "70", job: { title: "Harbor depot" } },
    {
      type: "return",
      quantityChange: "15",
      balanceAfter: "75",
      performedByName: worker.displayName,
    },
    { type: "pull", quantityChange: "-40", balanceAfter: "60" },
    { type: "opening", quantityChange: "100", balanceAfter: "100", job: null },
  ]);
});

test("the history does not name a hidden job", async () => {
  const entries = await listMaterialHistory(worker, material);

  expect(entries.map((entry) => entry.job?.id)).toEqual([undefined, job.id, job.id, undefined]);
  expect(entries[0]).not.toHaveProperty("jobId");
});

test("the history can be limited to one warehouse", async () => {
  const truck = await createWarehouse(admin, { name: "Truck 7" });
  await transferStock(admin, warehouse, truck, [{ materialId: material.id, quantity: "8" }]);

  const entries = await listMaterialHistory(admin, material, { warehouseId: truck.id });

  expect(entries).toMatchObject([{ type: "transfer_in", balanceAfter: "8" }]);
});

test("each unfinished job is listed with its net quantity", async () => {
  expect(await listMaterialJobs(admin)).toMatchObject({
    items: [
      { title: "Harbor depot", quantity: "5" },
      { id: job.id, quantity: "25" },
    ],
    totalQuantity: "30",
    hiddenQuantity: "0",
  });
});

test("a hidden job counts in the total without being listed", async () => {
  expect(await listMaterialJobs(worker)).toMatchObject({
    items: [{ id: job.id }],
    totalQuantity: "30",
    hiddenQuantity: "5",
  });
});

test("a completed job's material is no longer out", async () => {
  await advanceJob(job, "completed", {
    teamMember: worker,
    inspector: await company.addMember("qc"),
  });

  expect((await listMaterialJobs(admin)).totalQuantity).toBe("5");
});
