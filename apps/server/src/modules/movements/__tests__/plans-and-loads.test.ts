import {
  createMaterial,
  createStockedMaterial,
  deleteMaterial,
  getStock,
  updateMaterial,
} from "@ridgeboard/test/support/inventory-fixtures";
import { advanceJob, updateJob } from "@ridgeboard/test/support/job-fixtures";
import {
  buildLine,
  createStockedJob,
  getJobMaterials,
  listMovements,
  loadMaterials,
  pullMaterial,
  replacePlan,
} from "@ridgeboard/test/support/movement-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { createWarehouse } from "@ridgeboard/test/support/warehouse-fixtures";
import { beforeEach, describe, expect, test } from "vitest";

const server = setUpTestServer();
let target, company, admin, worker, job, material, warehouse, nails;

beforeEach(async () => {
  target = await createStockedJob(await createTestCompany(server), "100", { unitPrice: "12.50" });
  ({ company, admin, worker, job, material, warehouse } = target);
  nails = await createStockedMaterial(admin, warehouse, "4", { name: "Nails", unitPrice: "30.00" });
});

function planQuantity(quantity) {
  return replacePlan(admin, job, [buildLine(material, warehouse, quantity)]);
}

describe("a plan", () => {
  test("is compared with what was used", async () => {
    await planQuantity("40");
    await pullMaterial(worker, target, "10");

    expect(await getJobMaterials(worker, job)).toMatchObject({
      cost: "125.00",
      plannedCost: "500.00",
      items: [{ netQuantity: "10", plannedQuantity: "40", remainingQuantity: "30" }],
    });
  });

  test("flags a shortage", async () => {
    const { items } = await planQuantity("130");

    expect(items[0].supply).toMatchObject({ availableQuantity: "100", shortageQuantity: "30" });
  });

  test("flags an overrun", async () => {
    await pullMaterial(worker, target, "42.5");

    const { items } = await planQuantity("40");

    expect(items[0]).toMatchObject({ overrunQuantity: "2.5", remainingQuantity: "0" });
  });

  test("has nothing available from a warehouse that left the job", async () => {
    await planQuantity("40");
    await updateJob(admin, job, { warehouseIds: [(await createWarehouse(admin)).id] });

    const { items } = await getJobMaterials(worker, job);

    expect(items[0].supply).toMatchObject({ availableQuantity: "0", shortageQuantity: "40" });
  });

  test("shows no stock to a role without inventory.view", async () => {
    await planQuantity("40");

    const { items } = await getJobMaterials(await company.addMember("qc"), job);

    expect(items[0].supply).toBeNull();
  });

  test("keeps the price at which a line was first planned", async () => {
    await planQuantity("40");
    await updateMaterial(admin, material, { unitPrice: "99.00" });

    expect((await planQuantity("10")).plannedCost).toBe("125.00");
  });

  test("loses the lines that a replacement leaves out", async () => {
    await planQuantity("40");

    const { items } = await replacePlan(admin, job, [buildLine(nails, warehouse, "2")]);

    expect(items.map((line) => line.materialName)).toEqual(["Nails"]);
  });

  test("can be emptied", async () => {
    await planQuantity("40");

    expect(await replacePlan(admin, job, [])).toMatchObject({ items: [], plannedCost: null });
  });

  test("is not replaced by an editor who saw an older plan", async () => {
    await planQuantity("40");
    const expectedLines = [buildLine(material, warehouse, "30")];

    await expect(replacePlan(admin, job, [], expectedLines)).rejects.toMatchObject({
      code: "plan_changed",
    });
  });

  test("needs jobs.edit", async () => {
    await expect(replacePlan(worker, job, [])).rejects.toMatchObject({ status: 403 });
  });

  test("is fixed once the job is completed", async () => {
    const inspector = await company.addMember("qc");
    await advanceJob(job, "completed", { teamMember: worker, inspector });

    await expect(planQuantity("1")).rejects.toMatchObject({ code: "job_materials_locked" });
  });

  test("names the line of a deleted material", async () => {
    const deletedMaterial = await createMaterial(admin);
    await deleteMaterial(admin, deletedMaterial);

    await expect(
      replacePlan(admin, job, [buildLine(deletedMaterial, warehouse, "1")]),
    ).rejects.toMatchObject({
      fields: { "lines.0.quantity": { code: "planned_material_deleted" } },
    });
  });

  test("cannot hold another company's material", async () => {
    const foreignMaterial = await createMaterial((await createTestCompany(server)).admin);

    await expect(
      replacePlan(admin, job, [buildLine(foreignMaterial, warehouse, "1")]),
    ).rejects.toMatchObject({ status: 404 });
  });
});

describe("a load", () => {
  test("pulls every line", async () => {
    const lines = [buildLine(material, warehouse, "40"), buildLine(nails, warehouse, "3")];

    await loadMaterials(worker, job, lines);

    expect(await getStock(admin, material)).toBe("60");
    expect(await getStock(admin, nails)).toBe("1");
    expect((await getJobMaterials(worker, job)).cost).toBe("590.00");
  });

  test("with a shortage pulls nothing and names each short line", async () => {
    const lines = [
      buildLine(material, warehouse, "40"),
      buildLine(nails, warehouse, "5"),
      buildLine(await createMaterial(admin), warehouse, "1"),
    ];

    const error = await loadMaterials(worker, job, lines).catch((loadError) => loadError);

    expect(error.fields).toEqual({
      "lines.1.quantity": { code: "insufficient_stock", values: { available: "4" } },
      "lines.2.quantity": { code: "insufficient_stock", values: { available: "0" } },
    });
    expect(await listMovements(worker, job)).toEqual([]);
  });

  test("cannot list a line twice", async () => {
    const line = buildLine(nails, warehouse, "3");

    await expect(loadMaterials(worker, job, [line, line])).rejects.toMatchObject({
      fields: { lines: { code: "duplicate_items" } },
    });
  });
});
