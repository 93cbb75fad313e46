import { dashboardRoutes } from "@ridgeboard/domain/dashboard/dashboard-routes";
import {
  countStock,
  receiveStock,
  transferStock,
  updateMaterial,
} from "@ridgeboard/test/support/inventory-fixtures";
import {
  buildLine,
  createStockedJob,
  pullMaterial,
} from "@ridgeboard/test/support/movement-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { createWarehouse } from "@ridgeboard/test/support/warehouse-fixtures";
import { beforeEach, expect, test } from "vitest";

const server = setUpTestServer();
let stockedJob, admin, manager, worker, warehouse, material;

beforeEach(async () => {
  stockedJob = await createStockedJob(await createTestCompany(server), "12", {
    minimumQuantity: "10",
  });
  ({ admin, worker, warehouse, material } = stockedJob);
  manager = await stockedJob.company.addMember("warehouse_manager");
});

function listLowStockNotifications(member) {
  return server.database
    .selectFrom("notifications")
    .select(["targetId", "payload"])
    .where("userId", "=", member.id)
    .where("event", "=", "stock_low")
    .execute();
}

function buildCorrection(quantity) {
  return { ...buildLine(material, warehouse, quantity), expectedQuantity: "12" };
}

test.each([
  ["pull", () => pullMaterial(worker, stockedJob, "3")],
  ["count", () => countStock(admin, warehouse, [buildCorrection("9")])],
  ["hand edit", () => updateMaterial(admin, material, { stock: [buildCorrection("9")] })],
  [
    "transfer",
    async () => {
      const truck = await createWarehouse(admin, { name: "Truck 7" });
      await transferStock(admin, warehouse, truck, [buildLine(material, warehouse, "3")]);
    },
  ],
])("a %s that crosses the minimum notifies managers", async (_kind, reduceStock) => {
  await reduceStock();

  expect(await listLowStockNotifications(manager)).toMatchObject([
    {
      targetId: material.id,
      payload: {
        targetName: "TPO membrane",
        warehouseName: "Main Yard",
        quantity: "9",
        unit: "m²",
      },
    },
  ]);
});

test("workers are not notified", async () => {
  await pullMaterial(manager, stockedJob, "3");

  expect(await listLowStockNotifications(worker)).toEqual([]);
});

test("reaching the minimum exactly notifies nobody", async () => {
  await pullMaterial(worker, stockedJob, "2");

  expect(await listLowStockNotifications(manager)).toEqual([]);
});

test("many pulls at once notify once", async () => {
  await Promise.all(Array.from({ length: 8 }, () => pullMaterial(worker, stockedJob, "1")));

  expect(await listLowStockNotifications(manager)).toHaveLength(1);
});

test("crossing again after a delivery notifies again", async () => {
  await pullMaterial(worker, stockedJob, "3");
  await receiveStock(admin, warehouse, [buildLine(material, warehouse, "1")]);

  await pullMaterial(worker, stockedJob, "1");

  expect(await listLowStockNotifications(manager)).toHaveLength(2);
});

test("low stock is on the dashboard of managers only", async () => {
  await pullMaterial(worker, stockedJob, "3");

  expect((await manager.call(dashboardRoutes.getDashboard)).waiting).toMatchObject([
    { kind: "lowStock", items: [{ id: material.id, title: "TPO membrane", detail: "Main Yard" }] },
  ]);
  expect((await worker.call(dashboardRoutes.getDashboard)).waiting).toEqual([]);
});
