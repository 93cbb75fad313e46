import { stockRoutes } from "@ridgeboard/domain/inventory/stock-routes";
import {
  countStock,
  createStockedMaterial,
  getMaterial,
  getStock,
  listMaterialHistory,
  receiveStock,
  transferStock,
  updateMaterial,
} from "@ridgeboard/test/support/inventory-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { createWarehouse } from "@ridgeboard/test/support/warehouse-fixtures";
import { beforeEach, describe, expect, test } from "vitest";

import { checkConsistency } from "../../consistency/check-consistency";

const server = setUpTestServer();
let company, manager, yard, truck, felt, nails;

beforeEach(async () => {
  company = await createTestCompany(server);
  manager = await company.addMember("warehouse_manager");
  yard = await createWarehouse(manager);
  truck = await createWarehouse(manager, { name: "Truck 7" });
  felt = await createStockedMaterial(manager, yard, "100", { name: "Felt" });
  nails = await createStockedMaterial(manager, yard, "10", { name: "Nails" });
});

function buildLine(material, quantity, fields = {}) {
  return { materialId: material.id, quantity, ...fields };
}

describe("receiving", () => {
  test("adds every line and records the reference", async () => {
    await receiveStock(manager, yard, [buildLine(felt, "0.1"), buildLine(nails, "5")], {
      reference: "DN 7731",
    });

    expect(await getStock(manager, felt)).toBe("100.1");
    const [entry] = await listMaterialHistory(manager, nails);
    expect(entry).toMatchObject({ type: "receipt", balanceAfter: "15", note: "DN 7731" });
  });

  test("a new price applies to its own line and to that line's material", async () => {
    await receiveStock(manager, yard, [
      buildLine(felt, "1", { unitPrice: "14" }),
      buildLine(nails, "1"),
    ]);

    expect((await getMaterial(manager, felt)).unitPrice).toBe("14.00");
    expect((await listMaterialHistory(manager, felt))[0].unitPrice).toBe("14.00");
    expect((await getMaterial(manager, nails)).unitPrice).toBe("12.50");
  });

  test("a repeated idempotency key books the delivery once", async () => {
    const input = { body: { warehouseId: yard.id, lines: [buildLine(nails, "5")] } };
    const sendReceipt = () =>
      manager.call(stockRoutes.receiveStock, input, { idempotencyKey: "delivery-7731" });

    const [firstReply, secondReply] = await Promise.all([sendReceipt(), sendReceipt()]);

    expect(secondReply).toEqual(firstReply);
    expect(await getStock(manager, nails)).toBe("15");
  });

  test("another company's material refuses the whole delivery", async () => {
    const { admin } = await createTestCompany(server);
    const foreignMaterial = await createStockedMaterial(admin, await createWarehouse(admin), "1");
    const lines = [
      buildLine(felt, "1", { unitPrice: "1" }),
      buildLine(foreignMaterial, "1", { unitPrice: "1" }),
    ];

    await expect(receiveStock(manager, yard, lines)).rejects.toMatchObject({ status: 404 });
    expect(await getMaterial(manager, felt)).toEqual(felt);
  });

  test("a material listed twice is refused", async () => {
    await expect(
      receiveStock(manager, yard, [buildLine(felt, "1"), buildLine(felt, "2")]),
    ).rejects.toMatchObject({
      fields: { lines: { code: "duplicate_items" } },
    });
  });
});

describe("transferring", () => {
  test("moves stock to a warehouse that never held the material", async () => {
    await transferStock(manager, yard, truck, [buildLine(felt, "30")]);

    expect(await listMaterialHistory(manager, felt, { limit: 2 })).toMatchObject([
      { type: "transfer_in", warehouseName: "Truck 7", balanceAfter: "30" },
      { type: "transfer_out", warehouseName: "Main Yard", balanceAfter: "70" },
    ]);
  });

  test("one short line refuses all lines", async () => {
    const lines = [buildLine(felt, "30"), buildLine(nails, "11")];

    await expect(transferStock(manager, yard, truck, lines)).rejects.toMatchObject({
      status: 422,
      message: "Not enough stock",
      fields: { "lines.1.quantity": { values: { available: "10" } } },
    });
    expect(await getMaterial(manager, felt)).toEqual(felt);
  });

  test("the source cannot be the destination", async () => {
    await expect(transferStock(manager, yard, yard, [buildLine(felt, "1")])).rejects.toMatchObject({
      fields: { toWarehouseId: { code: "same_warehouse" } },
    });
  });

  test("opposite transfers at once neither deadlock nor lose stock", async () => {
    await receiveStock(manager, truck, [buildLine(felt, "10"), buildLine(nails, "10")]);
    const transferBothWays = () => [
      transferStock(manager, yard, truck, [buildLine(felt, "1"), buildLine(nails, "1")]),
      transferStock(manager, truck, yard, [buildLine(nails, "1"), buildLine(felt, "1")]),
    ];

    await Promise.all(Array.from({ length: 10 }, transferBothWays).flat());

    expect((await getMaterial(manager, felt)).stock).toMatchObject([
      { quantity: "100" },
      { quantity: "10" },
    ]);
    expect((await getMaterial(manager, nails)).stock).toMatchObject([
      { quantity: "10" },
      { quantity: "10" },
    ]);
  });
});

describe("counting", () => {
  test("records only the lines that differ, with the reason", async () => {
    const lines = [
      buildLine(felt, "100", { expectedQuantity: "100" }),
      buildLine(nails, "0", { expectedQuantity: "10" }),
    ];

    const { changes } = await countStock(manager, yard, lines, { reason: "Water damage" });

    expect(changes).toMatchObject([{ materialId: nails.id, quantityChange: "-10" }]);
    const [entry] = await listMaterialHistory(manager, nails);
    expect(entry).toMatchObject({ type: "count", balanceAfter: "0", note: "Water damage" });
  });

  test("a figure that moved refuses all lines and is reported", async () => {
    await transferStock(manager, yard, truck, [buildLine(nails, "2")]);
    const lines = [
      buildLine(felt, "90", { expectedQuantity: "100" }),
      buildLine(nails, "9", { expectedQuantity: "10" }),
    ];

    await expect(countStock(manager, yard, lines)).rejects.toMatchObject({
      status: 409,
      fields: { "lines.1.quantity": { code: "stock_changed", values: { current: "8" } } },
    });
    expect(await getStock(manager, felt)).toBe("100");
  });

  test("corrects stock that exceeds the largest quantity of a request", async () => {
    await receiveStock(manager, yard, [buildLine(nails, "999999999")]);

    await countStock(manager, yard, [buildLine(nails, "10", { expectedQuantity: "1000000009" })]);

    expect(await getStock(manager, nails)).toBe("10");
  });

  test("of two counts at once, one is refused", async () => {
    const results = await Promise.allSettled(
      ["7", "8"].map((quantity) =>
        countStock(manager, yard, [buildLine(nails, quantity, { expectedQuantity: "10" })]),
      ),
    );

    expect(results.map((result) => result.status).sort()).toEqual(["fulfilled", "rejected"]);
  });
});

test("priced receipts, transfers and edits at once all succeed", async () => {
  const sendWrites = (_element, index) => [
    receiveStock(manager, truck, [
      buildLine(nails, "1", { unitPrice: `${index}` }),
      buildLine(felt, "1"),
    ]),
    receiveStock(manager, yard, [
      buildLine(felt, "1", { unitPrice: `${index}` }),
      buildLine(nails, "1"),
    ]),
    transferStock(manager, yard, truck, [buildLine(felt, "1"), buildLine(nails, "1")]),
    updateMaterial(manager, felt, {
      stock: [{ warehouseId: truck.id, minimumQuantity: `${index}` }],
    }),
  ];

  await Promise.all(Array.from({ length: 8 }, sendWrites).flat());

  expect(await getStock(manager, felt)).toBe("116");
});

test.each(Object.keys(stockRoutes))("%s needs inventory.edit", async (routeName) => {
  const member = await company.addMember(["inventory.create", "inventory.delete"]);

  await expect(member.call(stockRoutes[routeName], { body: {} })).rejects.toMatchObject({
    code: "forbidden",
  });
});

test("simultaneous receipts in two warehouses keep the material totals consistent", async () => {
  const lines = [buildLine(felt, "1"), buildLine(nails, "1")];

  await Promise.all(
    Array.from({ length: 10 }).flatMap(() => [
      receiveStock(manager, yard, lines),
      receiveStock(manager, truck, lines.toReversed()),
    ]),
  );

  expect(await checkConsistency(server.services)).toEqual([]);
});
