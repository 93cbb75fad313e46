import { materialRoutes } from "@ridgeboard/domain/inventory/material-routes";
import { warehouseRoutes } from "@ridgeboard/domain/warehouses/warehouse-routes";
import {
  createMaterial,
  createStockedMaterial,
  deleteMaterial,
  receiveStock,
} from "@ridgeboard/test/support/inventory-fixtures";
import { advanceJob } from "@ridgeboard/test/support/job-fixtures";
import {
  createStockedJob,
  listMovements,
  pullMaterial,
} from "@ridgeboard/test/support/movement-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { createWarehouse } from "@ridgeboard/test/support/warehouse-fixtures";
import { beforeEach, describe, expect, test } from "vitest";

const server = setUpTestServer();
let company, admin;

beforeEach(async () => {
  company = await createTestCompany(server);
  ({ admin } = company);
});

describe.each([
  ["material", ({ material }) => deleteMaterial(admin, material)],
  [
    "warehouse",
    ({ warehouse }) =>
      admin.call(warehouseRoutes.archiveWarehouse, { params: { id: warehouse.id } }),
  ],
])("archiving a %s", (kind, archive) => {
  test("is refused while there is stock", async () => {
    const stockedJob = await createStockedJob(company, "0.001");

    await expect(archive(stockedJob)).rejects.toMatchObject({ code: `${kind}_has_stock` });
  });

  test("is refused while an unfinished job can return stock", async () => {
    const stockedJob = await createStockedJob(company, "10");
    await pullMaterial(stockedJob.worker, stockedJob, "10");

    await expect(archive(stockedJob)).rejects.toMatchObject({
      code: `${kind}_has_returnable_stock`,
    });
  });

  test("leaves the names in a completed job's log", async () => {
    const stockedJob = await createStockedJob(company, "10");
    const { job, worker } = stockedJob;
    await pullMaterial(worker, stockedJob, "10");
    await advanceJob(job, "completed", {
      teamMember: worker,
      inspector: await company.addMember("qc"),
    });

    await archive(stockedJob);

    expect(await listMovements(admin, job)).toMatchObject([
      { materialName: "TPO membrane", warehouseName: "Main Yard" },
    ]);
  });

  test("ends its low-stock warning", async () => {
    const warehouse = await createWarehouse(admin);
    const material = await createStockedMaterial(admin, warehouse, "0", { minimumQuantity: "5" });

    await archive({ material, warehouse });

    const { items } = await admin.call(materialRoutes.listMaterials, { query: { lowStock: true } });
    expect(items).toEqual([]);
  });

  test("during a receipt lets exactly one of the two succeed", async () => {
    for (let round = 0; round < 10; round++) {
      const warehouse = await createWarehouse(admin, { name: `Yard ${round}` });
      const material = await createMaterial(admin);

      const results = await Promise.allSettled([
        receiveStock(admin, warehouse, [{ materialId: material.id, quantity: "5" }]),
        archive({ material, warehouse }),
      ]);

      const errorCodes = results.map((result) => result.reason?.code ?? null);
      expect(errorCodes).toBeOneOf([
        [null, `${kind}_has_stock`],
        ["not_found", null],
      ]);
    }
  });
});

test("a deleted material frees its SKU", async () => {
  await deleteMaterial(admin, await createMaterial(admin, { sku: "TPO-60" }));

  const replacement = await createMaterial(admin, { sku: "TPO-60" });

  expect((await admin.call(materialRoutes.listMaterials)).items).toMatchObject([
    { id: replacement.id },
  ]);
});
