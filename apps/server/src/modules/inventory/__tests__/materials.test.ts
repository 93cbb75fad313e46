import { materialRoutes } from "@ridgeboard/domain/inventory/material-routes";
import {
  createMaterial,
  createStockedMaterial,
  deleteMaterial,
  getMaterial,
  getStock,
  listMaterialHistory,
  updateMaterial,
} from "@ridgeboard/test/support/inventory-fixtures";
import { createStockedJob, pullMaterial } from "@ridgeboard/test/support/movement-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { createWarehouse } from "@ridgeboard/test/support/warehouse-fixtures";
import { sql } from "kysely";
import { beforeEach, describe, expect, test } from "vitest";

const server = setUpTestServer();
let stockedJob, company, admin, worker, warehouse, material;

beforeEach(async () => {
  stockedJob = await createStockedJob(await createTestCompany(server), "100", { sku: "TPO-60" });
  ({ company, admin, worker, warehouse, material } = stockedJob);
});

describe("creating", () => {
  test("opening stock is a ledger entry", async () => {
    expect(await listMaterialHistory(admin, material)).toMatchObject([
      { type: "opening", quantityChange: "100", balanceAfter: "100", performedBy: admin.id },
    ]);
  });

  test("a warehouse without figures does not stock the material", async () => {
    const { stock } = await createMaterial(admin, { stock: [{ warehouseId: warehouse.id }] });

    expect(stock).toEqual([]);
  });

  test("a SKU keeps its leading zeros", async () => {
    const created = await createMaterial(admin, { sku: "004410" });

    expect((await getMaterial(admin, created)).sku).toBe("004410");
  });

  test("a SKU that differs only in case is a duplicate", async () => {
    await expect(createMaterial(admin, { sku: "tpo-60" })).rejects.toMatchObject({
      status: 409,
      fields: { sku: { code: "duplicate_sku" } },
    });
  });

  test("another company may use the same SKU", async () => {
    const otherCompany = await createTestCompany(server);

    expect((await createMaterial(otherCompany.admin, { sku: "TPO-60" })).sku).toBe("TPO-60");
  });

  test("a price with three decimals is refused, not rounded", async () => {
    await expect(createMaterial(admin, { unitPrice: "0.004" })).rejects.toMatchObject({
      status: 400,
      fields: { unitPrice: { code: "price_too_precise" } },
    });
  });

  test("a quantity with four decimals is refused, not rounded", async () => {
    await expect(createStockedMaterial(admin, warehouse, "1.0005")).rejects.toMatchObject({
      fields: { "stock.0.quantity": { code: "quantity_too_precise" } },
    });
  });

  test("a name whose folded form is many times longer is accepted", async () => {
    const name = "ﷺ".repeat(200);

    expect((await createMaterial(admin, { name })).name).toBe(name);
  });

  test("another company's warehouse is not found", async () => {
    const otherCompany = await createTestCompany(server);

    await expect(createStockedMaterial(otherCompany.admin, warehouse, "5")).rejects.toMatchObject({
      status: 404,
    });
  });
});

describe("editing", () => {
  test("renaming writes no stock", async () => {
    await pullMaterial(worker, stockedJob, "40");

    const renamed = await updateMaterial(admin, material, { name: "TPO 60 mil" });

    expect(renamed).toMatchObject({
      name: "TPO 60 mil",
      sku: "TPO-60",
      stock: [{ quantity: "60" }],
    });
    expect(await listMaterialHistory(admin, material)).toHaveLength(2);
  });

  test("a changed quantity is a ledger entry for the difference", async () => {
    const stock = [{ warehouseId: warehouse.id, quantity: "92.5", expectedQuantity: "100" }];

    await updateMaterial(admin, material, { stock });

    const [entry] = await listMaterialHistory(admin, material);
    expect(entry).toMatchObject({
      type: "adjustment",
      quantityChange: "-7.5",
      balanceAfter: "92.5",
    });
  });

  test("a warehouse that never held the material can be stocked", async () => {
    const truck = await createWarehouse(admin, { name: "Truck 7" });

    await updateMaterial(admin, material, { stock: [{ warehouseId: truck.id, quantity: "5" }] });

    expect(await getStock(admin, material)).toBe("105");
  });

  test("an edit after someone's pull saves nothing and reports the current figure", async () => {
    await pullMaterial(worker, stockedJob, "40");
    const stock = [{ warehouseId: warehouse.id, quantity: "120", expectedQuantity: "100" }];

    await expect(updateMaterial(admin, material, { name: "Renamed", stock })).rejects.toMatchObject(
      {
        status: 409,
        fields: { "stock.0.quantity": { code: "stock_changed", values: { current: "60" } } },
      },
    );
    expect(await getMaterial(admin, material)).toMatchObject({
      name: material.name,
      stock: [{ quantity: "60" }],
    });
  });

  describe("a quantity without expectedQuantity", () => {
    function setQuantity(member, quantity) {
      return updateMaterial(member, material, { stock: [{ warehouseId: warehouse.id, quantity }] });
    }

    test("replaces the figure that the caller set", async () => {
      await setQuantity(admin, "120");
      await setQuantity(admin, "80");

      expect(await getStock(admin, material)).toBe("80");
    });

    test("cannot overwrite a pull", async () => {
      await pullMaterial(admin, stockedJob, "40");

      await expect(setQuantity(admin, "120")).rejects.toMatchObject({ code: "stock_changed" });
    });

    test("cannot overwrite a figure that someone else set", async () => {
      const manager = await company.addMember("warehouse_manager");

      await expect(setQuantity(manager, "120")).rejects.toMatchObject({ code: "stock_changed" });
    });
  });

  test("a record that is sent back after a pull emptied its stock does not refill it", async () => {
    await pullMaterial(worker, stockedJob, "100");

    await expect(
      updateMaterial(admin, material, { ...material, name: "PVC membrane" }),
    ).rejects.toMatchObject({ code: "stock_changed", values: { current: "0" } });
  });

  test("a record that is sent back with a new quantity replaces the figure that was read", async () => {
    await pullMaterial(worker, stockedJob, "40");
    const [level] = (await getMaterial(admin, material)).stock;

    await updateMaterial(admin, material, { stock: [{ ...level, quantity: "55" }] });

    expect(await getStock(admin, material)).toBe("55");
  });

  test("a response that version 0.1.0 stored is replayed", async () => {
    const input = { params: { id: material.id }, body: { name: "PVC membrane" } };
    await admin.call(materialRoutes.updateMaterial, input, { idempotencyKey: "1" });
    await sql`
      update idempotency_keys set response = (response::jsonb #- '{stock,0,expectedQuantity}')::json
      where user_id = ${admin.id}
    `.execute(server.database);

    const replay = await admin.call(materialRoutes.updateMaterial, input, { idempotencyKey: "1" });

    expect(replay).toMatchObject({ name: "PVC membrane", stock: [{ quantity: "100" }] });
  });

  test("a record that is sent back with a new name keeps its stock", async () => {
    const renamedMaterial = { ...material, name: "PVC membrane" };

    expect(await updateMaterial(admin, material, renamedMaterial)).toEqual(renamedMaterial);
  });

  test("another material's SKU is refused", async () => {
    const other = await createMaterial(admin);

    await expect(updateMaterial(admin, other, { sku: "TPO-60" })).rejects.toMatchObject({
      code: "duplicate_sku",
    });
  });

  test("the unit can be corrected before the first movement", async () => {
    expect((await updateMaterial(admin, material, { unit: "roll" })).unit).toBe("roll");
  });

  test("the unit is fixed after the first movement", async () => {
    await pullMaterial(worker, stockedJob, "1");

    await expect(updateMaterial(admin, material, { unit: "roll" })).rejects.toMatchObject({
      fields: { unit: { code: "unit_fixed" } },
    });
  });

  test("only a price that differs is audited", async () => {
    await updateMaterial(admin, material, { unitPrice: "12.5" });
    await updateMaterial(admin, material, { unitPrice: "14" });

    const entries = await server.database
      .selectFrom("auditEntries")
      .select("payload")
      .where("companyId", "=", company.id)
      .where("kind", "=", "material_price_changed")
      .execute();
    expect(entries).toMatchObject([{ payload: { previousPrice: "12.50", price: "14.00" } }]);
  });
});

describe("access", () => {
  test.each([
    ["create", () => createMaterial(worker)],
    ["edit", () => updateMaterial(worker, material, { name: "Renamed" })],
    ["delete", () => deleteMaterial(worker, material)],
  ])("a worker may not %s", async (_action, sendRequest) => {
    await expect(sendRequest()).rejects.toMatchObject({ code: "forbidden" });
  });

  test.each(["getMaterial", "deleteMaterial", "listMaterialJobs", "listMaterialHistory"])(
    "%s does not find another company's material",
    async (routeName) => {
      const otherCompany = await createTestCompany(server);

      const request = otherCompany.admin.call(materialRoutes[routeName], {
        params: { id: material.id },
      });

      await expect(request).rejects.toMatchObject({ status: 404 });
    },
  );
});
