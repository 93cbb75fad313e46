import { warehouseRoutes } from "@ridgeboard/domain/warehouses/warehouse-routes";
import { expect, test } from "vitest";

import { createEquipment } from "../support/equipment-fixtures";
import { createStockedJob, pullMaterial } from "../support/movement-fixtures";
import { createWarehouse } from "../support/warehouse-fixtures";
import { describeContract, expectFieldError, expectRefusal } from "./describe-contract";

async function listNames(member, query = {}) {
  const { items } = await member.call(warehouseRoutes.listWarehouses, { query });
  return items.map(({ name }) => name);
}

function archiveWarehouse(member, { id }) {
  return member.call(warehouseRoutes.archiveWarehouse, { params: { id } });
}

describeContract("warehouses", () => {
  test("a search matches locations and sorts by name", async ({ admin }) => {
    await createWarehouse(admin, { name: "South Depot", location: "Quarry Lane" });
    await createWarehouse(admin, { name: "north yard", location: "Quarry Road" });
    await createWarehouse(admin, { name: "Annex", location: "Mill Street" });
    expect(await listNames(admin, { q: "quarry" })).toEqual(["north yard", "South Depot"]);
  });

  test("an update keeps the omitted fields", async ({ admin }) => {
    const warehouse = await createWarehouse(admin);
    const input = { params: { id: warehouse.id }, body: { name: "Annex" } };
    expect(await admin.call(warehouseRoutes.updateWarehouse, input)).toEqual({
      ...warehouse,
      name: "Annex",
    });
  });

  test("a blank name is a 400", async ({ admin }) => {
    await expectFieldError(createWarehouse(admin, { name: " " }), 400, "name", "required");
  });

  test("a worker's creation is a 403", async ({ company }) => {
    await expectRefusal(createWarehouse(await company.addMember("worker")), 403, "forbidden");
  });

  test("an archived warehouse leaves the list", async ({ admin }) => {
    await archiveWarehouse(admin, await createWarehouse(admin));
    expect(await listNames(admin)).toEqual([]);
  });

  test.for([
    ["4", "warehouse_has_stock"],
    ["10", "warehouse_has_returnable_stock"],
  ])(
    "archiving after a pull of %s from 10 is a 422 %s",
    async ([quantity, code], { company, admin }) => {
      const setup = await createStockedJob(company, "10");
      await pullMaterial(setup.worker, setup, quantity);
      await expectRefusal(archiveWarehouse(admin, setup.warehouse), 422, code);
    },
  );

  test("archiving a warehouse with equipment is a 422", async ({ admin }) => {
    const { warehouseId } = await createEquipment(admin);
    await expectRefusal(
      archiveWarehouse(admin, { id: warehouseId }),
      422,
      "warehouse_has_equipment",
    );
  });
});
