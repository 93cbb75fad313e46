import { materialRoutes } from "@ridgeboard/domain/inventory/material-routes";
import { createMaterial, createStockedMaterial } from "@ridgeboard/test/support/inventory-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { createWarehouse } from "@ridgeboard/test/support/warehouse-fixtures";
import { beforeAll, describe, expect, test } from "vitest";

const server = setUpTestServer();
let admin;

async function listNames(query) {
  const { items } = await admin.call(materialRoutes.listMaterials, { query });
  return items.map((material) => material.name);
}

describe("search", () => {
  beforeAll(async () => {
    ({ admin } = await createTestCompany(server));
    const names = [
      'Pancake screw 3/4"',
      "Deck screw 2in",
      "ألواح عزل",
      "لفة بيتومين",
      "Élastomère 100%",
      "Vent_cap",
    ];
    for (const name of names) await createMaterial(admin, { name });
    await createMaterial(admin, { name: "Coil nails", sku: "004410" });
  });

  test.each([
    ['3/4" screw', ['Pancake screw 3/4"']],
    ["SCREW", ["Deck screw 2in", 'Pancake screw 3/4"']],
    ["الواح", ["ألواح عزل"]],
    ["لَفّـه", ["لفة بيتومين"]],
    ["elastomere", ["Élastomère 100%"]],
    ["%", ["Élastomère 100%"]],
    ["_", ["Vent_cap"]],
    ["004410", ["Coil nails"]],
    ["\\", []],
    ["screw nails", []],
    ["ع", ["ألواح عزل"]],
    ["3/4 w", ['Pancake screw 3/4"']],
    ["4/3", []],
  ])("%s finds %j", async (q, expectedNames) => {
    expect(await listNames({ q })).toEqual(expectedNames);
  });
});

describe("filters and order", () => {
  let yard, truck;

  beforeAll(async () => {
    ({ admin } = await createTestCompany(server));
    yard = await createWarehouse(admin);
    truck = await createWarehouse(admin, { name: "Truck 7" });
    await createStockedMaterial(admin, yard, "30", { name: "felt", sku: "c", unitPrice: "9.00" });
    await createStockedMaterial(admin, truck, "4", {
      name: "Nails",
      sku: "a",
      unitPrice: "100.00",
    });
    await createMaterial(admin, {
      name: "Drip edge",
      sku: "B",
      unitPrice: "20.00",
      stock: [
        { warehouseId: yard.id, quantity: "10", minimumQuantity: "10" },
        { warehouseId: truck.id, quantity: "2", minimumQuantity: "5" },
      ],
    });
  });

  test.each([
    [{}, ["Drip edge", "felt", "Nails"]],
    [{ order: "desc" }, ["Nails", "felt", "Drip edge"]],
    [{ sort: "sku" }, ["Nails", "Drip edge", "felt"]],
    [{ sort: "unitPrice" }, ["felt", "Drip edge", "Nails"]],
    [{ sort: "quantity" }, ["Nails", "Drip edge", "felt"]],
    [{ lowStock: true }, ["Drip edge"]],
  ])("%j lists %j", async (query, expectedNames) => {
    expect(await listNames(query)).toEqual(expectedNames);
  });

  test("a warehouse filter sorts by that warehouse's stock", async () => {
    expect(await listNames({ warehouseId: truck.id, sort: "quantity" })).toEqual([
      "Drip edge",
      "Nails",
    ]);
  });

  test("stock that equals the minimum is not low", async () => {
    expect(await listNames({ warehouseId: yard.id, lowStock: true })).toEqual([]);
  });
});

test("a material that was never stocked sorts as quantity zero", async () => {
  ({ admin } = await createTestCompany(server));
  await createStockedMaterial(admin, await createWarehouse(admin), "1", { name: "Felt" });
  await createMaterial(admin, { name: "Nails", stock: [] });

  expect(await listNames({ sort: "quantity" })).toEqual(["Nails", "Felt"]);
});

describe.each([{}, { q: "membrane" }])("pages of %j", (query) => {
  const fetchPage = (page) =>
    admin.call(materialRoutes.listMaterials, { query: { ...query, page } });

  beforeAll(async () => {
    ({ admin } = await createTestCompany(server));
    await Promise.all(Array.from({ length: 45 }, () => createMaterial(admin)));
  });

  test("45 materials with one name fill three pages without repeats", async () => {
    const pages = await Promise.all([1, 2, 3].map(fetchPage));

    expect(pages.map(({ items, hasMore }) => [items.length, hasMore])).toEqual([
      [20, true],
      [20, true],
      [5, false],
    ]);
    expect(new Set(pages.flatMap(({ items }) => items.map(({ id }) => id))).size).toBe(45);
  });

  test("a page past the end is empty", async () => {
    expect(await fetchPage(4)).toEqual({ items: [], page: 4, limit: 20, hasMore: false });
  });
});
