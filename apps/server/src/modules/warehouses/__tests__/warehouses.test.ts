import { warehouseRoutes } from "@ridgeboard/domain/warehouses/warehouse-routes";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { createWarehouse } from "@ridgeboard/test/support/warehouse-fixtures";
import { expect, test } from "vitest";

const server = setUpTestServer();

test("lists warehouses by name", async () => {
  const { admin } = await createTestCompany(server);
  await createWarehouse(admin, { name: "South Depot" });
  await createWarehouse(admin, { name: "north yard" });

  const { items } = await admin.call(warehouseRoutes.listWarehouses);

  expect(items.map((warehouse) => warehouse.name)).toEqual(["north yard", "South Depot"]);
});

test("an update keeps the fields that it does not send", async () => {
  const { admin } = await createTestCompany(server);
  const { id } = await createWarehouse(admin, { location: "4 Quarry Lane" });

  const warehouse = await admin.call(warehouseRoutes.updateWarehouse, {
    params: { id },
    body: { name: "East Yard" },
  });

  expect(warehouse).toMatchObject({ name: "East Yard", location: "4 Quarry Lane" });
});

test("a blank name is a field error", async () => {
  const { admin } = await createTestCompany(server);

  await expect(createWarehouse(admin, { name: "  " })).rejects.toMatchObject({
    status: 400,
    fields: { name: { code: "required" } },
  });
});

test("an archived warehouse leaves the pickers", async () => {
  const { admin } = await createTestCompany(server);
  const { id } = await createWarehouse(admin);

  await admin.call(warehouseRoutes.archiveWarehouse, { params: { id } });

  expect(await admin.call(warehouseRoutes.listWarehouseOptions)).toEqual({ items: [] });
});

test("a worker's picker gets names without locations", async () => {
  const company = await createTestCompany(server);
  const worker = await company.addMember("worker");
  const { id, name } = await createWarehouse(company.admin);

  expect(await worker.call(warehouseRoutes.listWarehouseOptions)).toEqual({
    items: [{ id, name }],
  });
});
