import { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import {
  assignEquipment,
  createEquipment,
  getEquipment,
} from "@ridgeboard/test/support/equipment-fixtures";
import { importFile } from "@ridgeboard/test/support/import-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { createWarehouse } from "@ridgeboard/test/support/warehouse-fixtures";
import { beforeEach, expect, test } from "vitest";

const server = setUpTestServer();
let admin, yard, truck, welder;

beforeEach(async () => {
  ({ admin } = await createTestCompany(server));
  yard = await createWarehouse(admin);
  truck = await createWarehouse(admin, { name: "Truck 7" });
  welder = await createEquipment(admin, { serial: "W-1", warehouseId: yard.id });
});

function importEquipment(text, query = {}) {
  return importFile(admin, "equipment", text, { warehouseId: truck.id, ...query });
}

test("new equipment goes to the chosen warehouse, in its own or the default condition", async () => {
  await importEquipment("Tool,S/N,Condition\nDrill A,007,مقبول\nDrill B,008,");
  const { items } = await admin.call(equipmentRoutes.listEquipment, { query: { q: "drill" } });
  expect(items).toMatchObject([
    { serial: "007", condition: "fair", status: "available", warehouseId: truck.id },
    { serial: "008", condition: "good" },
  ]);
});

test("renaming keeps the warehouse and the holder", async () => {
  await assignEquipment(admin, admin, welder);
  await importEquipment("Name,Serial,Status\nSeam welder,w-1,Available");
  expect(await getEquipment(admin, welder)).toMatchObject({
    name: "Seam welder",
    serial: "W-1",
    warehouseId: yard.id,
    holderId: admin.id,
  });
});

test("a row that names another warehouse moves the equipment", async () => {
  await importEquipment("Serial,Warehouse\nW-1,truck 7");
  expect((await getEquipment(admin, welder)).warehouseId).toBe(truck.id);
});

test.each([
  ["Serial,Warehouse\nW-1,Depot", "warehouse_unknown"],
  ["Serial,Condition\nW-1,shiny", "condition_unknown"],
  ["Serial,Condition\nW-2,good", "column_required"],
])("reports %j as %s", async (text, code) => {
  expect((await importEquipment(text, { preview: true })).errors).toMatchObject([{ row: 2, code }]);
});
