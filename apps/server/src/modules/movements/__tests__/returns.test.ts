import { getStock, updateMaterial } from "@ridgeboard/test/support/inventory-fixtures";
import {
  advanceJob,
  createJob,
  getJob,
  startJob,
  updateJob,
} from "@ridgeboard/test/support/job-fixtures";
import {
  buildLine,
  createStockedJob,
  pullMaterial,
  returnLeftovers,
  returnMaterial,
} from "@ridgeboard/test/support/movement-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { createWarehouse } from "@ridgeboard/test/support/warehouse-fixtures";
import { beforeEach, describe, expect, test } from "vitest";

const server = setUpTestServer();
let target, company, admin, worker, job, material, warehouse;

beforeEach(async () => {
  target = await createStockedJob(await createTestCompany(server), "100", { unitPrice: "12.50" });
  ({ company, admin, worker, job, material, warehouse } = target);
});

async function pullAtPrice(quantity, unitPrice) {
  await updateMaterial(admin, material, { unitPrice });
  await pullMaterial(worker, target, quantity);
}

async function getCost() {
  return (await getJob(admin, job)).cost;
}

test("a return reverses the newest pulls first, one movement per price", async () => {
  await pullAtPrice("10", "10.00");
  await pullAtPrice("10", "20.00");

  const { movements } = await returnMaterial(worker, target, "15");

  expect(movements).toMatchObject([
    { type: "return", quantity: "10", unitPrice: "20.00" },
    { type: "return", quantity: "5", unitPrice: "10.00" },
  ]);
  expect(await getCost()).toBe("50.00");
});

test("a full return restores stock and cost, whatever the current price", async () => {
  await pullAtPrice("1", "31.00");
  await pullAtPrice("1", "44.00");
  await updateMaterial(admin, material, { unitPrice: "50.00" });

  await returnMaterial(worker, target, "2");

  expect(await getCost()).toBe("0.00");
  expect(await getStock(admin, material)).toBe("100");
});

test("the cost is the exact sum, rounded half up once", async () => {
  for (let index = 0; index < 3; index++) await pullAtPrice("0.5", "0.01");

  expect(await getCost()).toBe("0.02");
});

test("a return above the net is refused", async () => {
  await pullMaterial(worker, target, "5");

  await expect(returnMaterial(worker, target, "5.001")).rejects.toMatchObject({
    status: 422,
    code: "return_exceeds_net",
    values: { available: "5" },
  });
});

test("a job cannot return what another job pulled", async () => {
  await pullMaterial(worker, target, "5");
  const otherJob = await createJob(admin, { warehouseIds: [warehouse.id] });

  await expect(returnMaterial(admin, { ...target, job: otherJob }, "1")).rejects.toMatchObject({
    code: "return_exceeds_net",
  });
});

test("a line cannot be returned to another warehouse", async () => {
  await pullMaterial(worker, target, "5");
  const depotTarget = { ...target, warehouse: await createWarehouse(admin) };

  await expect(returnMaterial(worker, depotTarget, "1")).rejects.toMatchObject({
    code: "return_exceeds_net",
  });
});

test("a warehouse that was taken off the job still accepts its returns", async () => {
  await pullMaterial(worker, target, "5");
  await updateJob(admin, job, { warehouseIds: [(await createWarehouse(admin)).id] });

  await returnMaterial(worker, target, "5");

  expect(await getStock(admin, material, warehouse)).toBe("100");
});

test("a completed job accepts no return", async () => {
  await pullMaterial(worker, target, "5");
  const inspector = await company.addMember("qc");
  await advanceJob(job, "completed", { teamMember: worker, inspector });

  await expect(returnMaterial(worker, target, "5")).rejects.toMatchObject({ status: 409 });
});

describe("leftovers", () => {
  let startedJob;

  beforeEach(async () => {
    startedJob = await startJob(worker, job);
    await pullMaterial(worker, target, "60");
  });

  test("are returned as the job goes to QC", async () => {
    await returnLeftovers(worker, startedJob, [buildLine(material, warehouse, "7")]);

    expect(await getJob(admin, job)).toMatchObject({ status: "qc", cost: "662.50" });
    expect(await getStock(admin, material)).toBe("47");
  });

  test("of 0 return nothing", async () => {
    await returnLeftovers(worker, startedJob, [buildLine(material, warehouse, "0")]);

    expect(await getJob(admin, job)).toMatchObject({ status: "qc", cost: "750.00" });
  });

  test("above the net leave the job in progress", async () => {
    await expect(
      returnLeftovers(worker, startedJob, [buildLine(material, warehouse, "61")]),
    ).rejects.toMatchObject({ fields: { "lines.0.quantity": { code: "return_exceeds_net" } } });

    expect((await getJob(admin, job)).status).toBe("in_progress");
  });

  test("are not returned when the version is stale", async () => {
    await expect(
      returnLeftovers(worker, job, [buildLine(material, warehouse, "7")]),
    ).rejects.toMatchObject({ code: "version_conflict" });

    expect(await getStock(admin, material)).toBe("40");
  });

  test("that a teammate has just returned are not returned again", async () => {
    await returnMaterial(admin, target, "7");
    const line = { ...buildLine(material, warehouse, "7"), expectedNetQuantity: "60" };

    await expect(returnLeftovers(worker, startedJob, [line])).rejects.toMatchObject({
      code: "net_quantity_changed",
      values: { current: "53" },
    });
  });
});
