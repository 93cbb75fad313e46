import { materialRoutes } from "@ridgeboard/domain/inventory/material-routes";
import { expect, test } from "vitest";

import {
  countStock,
  createMaterial,
  createStockedMaterial,
  deleteMaterial,
  getMaterial,
  getStock,
  receiveStock,
  transferStock,
  updateMaterial,
} from "../support/inventory-fixtures";
import { createStockedJob, pullMaterial } from "../support/movement-fixtures";
import { createWarehouse } from "../support/warehouse-fixtures";
import { describeContract, expectFieldError, expectRefusal } from "./describe-contract";

function listMaterials(member, query = {}) {
  return member.call(materialRoutes.listMaterials, { query });
}

describeContract("materials", () => {
  test("a new material has canonical decimals", async ({ admin }) => {
    const warehouse = await createWarehouse(admin);
    expect(
      await createStockedMaterial(admin, warehouse, "2.500", { sku: "004410", unitPrice: "7.5" }),
    ).toMatchObject({
      sku: "004410",
      unitPrice: "7.50",
      stock: [{ warehouseId: warehouse.id, quantity: "2.5" }],
    });
  });

  test("a search is paged and sorted by name", async ({ admin }) => {
    for (const name of ["Roofing nail", "Felt", "Cap nail", "Coil nail"])
      await createMaterial(admin, { name });
    expect(await listMaterials(admin, { q: "NAIL", limit: 2 })).toMatchObject({
      items: [{ name: "Cap nail" }, { name: "Coil nail" }],
      hasMore: true,
    });
    expect(await listMaterials(admin, { q: "NAIL", limit: 2, page: 2 })).toMatchObject({
      items: [{ name: "Roofing nail" }],
      hasMore: false,
    });
  });

  test("an inspector's list is a 403", async ({ company }) => {
    await expectRefusal(listMaterials(await company.addMember("qc")), 403, "forbidden");
  });

  test("a foreign warehouse is a 404 and creates nothing", async ({ admin, createCompany }) => {
    const warehouse = await createWarehouse((await createCompany()).admin);
    await expectRefusal(createStockedMaterial(admin, warehouse, "1"), 404, "not_found");
    expect(await listMaterials(admin)).toMatchObject({ items: [] });
  });

  test("a SKU that differs only in case is a 409", async ({ admin }) => {
    await createMaterial(admin, { sku: "TPO-60" });
    await expectFieldError(createMaterial(admin, { sku: "tpo-60" }), 409, "sku", "duplicate_sku");
  });

  test("an edit from a stale quantity is a 409", async ({ company, admin }) => {
    const { material, warehouse } = await createStockedJob(company, "60");
    const stock = [{ warehouseId: warehouse.id, quantity: "90", expectedQuantity: "100" }];
    await expectRefusal(updateMaterial(admin, material, { stock }), 409, "stock_changed");
  });

  test("changing the unit after a movement is a 422", async ({ company, admin }) => {
    const setup = await createStockedJob(company);
    await pullMaterial(setup.worker, setup, "1");
    await expectFieldError(
      updateMaterial(admin, setup.material, { unit: "roll" }),
      422,
      "unit",
      "unit_fixed",
    );
  });

  test("a deleted material is a 404", async ({ admin }) => {
    const material = await createMaterial(admin);
    await deleteMaterial(admin, material);
    await expectRefusal(getMaterial(admin, material), 404, "not_found");
  });

  test.for([
    ["4", "material_has_stock"],
    ["10", "material_has_returnable_stock"],
  ])(
    "deleting after a pull of %s from 10 is a 422 %s",
    async ([quantity, code], { company, admin }) => {
      const setup = await createStockedJob(company, "10");
      await pullMaterial(setup.worker, setup, quantity);
      await expectRefusal(deleteMaterial(admin, setup.material), 422, code);
    },
  );

  test("a receipt adds stock and sets the price", async ({ company, admin }) => {
    const { material, warehouse } = await createStockedJob(company, "10");
    await receiveStock(admin, warehouse, [
      { materialId: material.id, quantity: "5", unitPrice: "14" },
    ]);
    expect(await getMaterial(admin, material)).toMatchObject({
      unitPrice: "14.00",
      stock: [{ quantity: "15" }],
    });
  });

  test("a transfer moves stock, and is a 422 past the source's stock", async ({
    company,
    admin,
  }) => {
    const { material, warehouse } = await createStockedJob(company, "10");
    const destination = await createWarehouse(admin);
    const lines = [{ materialId: material.id, quantity: "6" }];
    await transferStock(admin, warehouse, destination, lines);
    await expectRefusal(
      transferStock(admin, warehouse, destination, lines),
      422,
      "insufficient_stock",
    );
    expect(await getStock(admin, material, warehouse)).toBe("4");
    expect(await getStock(admin, material, destination)).toBe("6");
  });

  test("a count replaces the quantity", async ({ company, admin }) => {
    const { material, warehouse } = await createStockedJob(company, "10");
    await countStock(admin, warehouse, [
      { materialId: material.id, quantity: "7", expectedQuantity: "10" },
    ]);
    expect(await getStock(admin, material)).toBe("7");
  });
});
