import { dashboardRoutes } from "@ridgeboard/domain/dashboard/dashboard-routes";
import { addDays, getToday } from "@ridgeboard/domain/dates/calendar-date";
import { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import { warehouseRoutes } from "@ridgeboard/domain/warehouses/warehouse-routes";
import {
  assignEquipment,
  createEquipment,
  getEquipment,
  requestCheckout,
  setExpectedReturn,
} from "@ridgeboard/test/support/equipment-fixtures";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { createWarehouse } from "@ridgeboard/test/support/warehouse-fixtures";
import { beforeAll, describe, expect, test } from "vitest";

import { createCrew } from "./create-crew";

const server = setUpTestServer();

describe("the list", () => {
  let crew;

  beforeAll(async () => {
    crew = await createCrew(server);
    const { manager, worker, coworker, welder } = crew;
    const annex = await createWarehouse(manager, { name: "Annex" });
    const nailer = await createEquipment(manager, {
      name: "Coil nailer",
      serial: "ZX-1",
      condition: "fair",
    });
    await createEquipment(manager, {
      name: "Ladder hoist",
      serial: "004410",
      condition: "excellent",
      warehouseId: annex.id,
    });
    const today = getToday("UTC");
    await setExpectedReturn(
      server,
      await assignEquipment(manager, worker, welder),
      addDays(today, -1),
    );
    await assignEquipment(manager, coworker, nailer, { expectedReturn: today });
  });

  async function listNames(query) {
    const { items } = await crew.worker.call(equipmentRoutes.listEquipment, { query });
    return items.map((equipment) => equipment.name);
  }

  test.each([
    [{}, ["Coil nailer", "Hot-air welder", "Ladder hoist"]],
    [{ order: "desc" }, ["Ladder hoist", "Hot-air welder", "Coil nailer"]],
    [{ sort: "serial" }, ["Ladder hoist", "Hot-air welder", "Coil nailer"]],
    [{ sort: "status" }, ["Ladder hoist", "Coil nailer", "Hot-air welder"]],
    [{ sort: "condition" }, ["Ladder hoist", "Hot-air welder", "Coil nailer"]],
    [{ sort: "warehouse" }, ["Ladder hoist", "Coil nailer", "Hot-air welder"]],
    [{ sort: "holder", order: "desc" }, ["Hot-air welder", "Coil nailer", "Ladder hoist"]],
    [{ sort: "expectedReturn" }, ["Hot-air welder", "Coil nailer", "Ladder hoist"]],
    [{ status: "available" }, ["Ladder hoist"]],
    [{ q: "004410 LADDER" }, ["Ladder hoist"]],
    [{ page: 2, limit: 2 }, ["Ladder hoist"]],
  ])("answers the query %j", async (query, expectedNames) => {
    expect(await listNames(query)).toEqual(expectedNames);
  });

  test.each([
    ["manager", "overdueEquipment", "Hot-air welder"],
    ["worker", "overdueEquipment", "Hot-air welder"],
    ["coworker", "heldEquipment", "Coil nailer"],
  ])("on the %s's dashboard has only %s", async (memberName, kind, title) => {
    const { waiting } = await crew[memberName].call(dashboardRoutes.getDashboard);

    expect(waiting).toMatchObject([{ kind, items: [{ title }] }]);
  });

  test("filters by holder", async () => {
    expect(await listNames({ holderId: crew.coworker.id })).toEqual(["Coil nailer"]);
  });

  test("does not count equipment that is due today as overdue", async () => {
    expect(await listNames({ overdue: true })).toEqual(["Hot-air welder"]);
  });
});

test("a serial that differs only in case is a duplicate", async () => {
  const { manager, welder } = await createCrew(server);

  await expect(
    createEquipment(manager, { serial: welder.serial.toLowerCase() }),
  ).rejects.toMatchObject({ status: 409, fields: { serial: { code: "duplicate_serial" } } });
});

test("archiving frees the serial", async () => {
  const { manager, welder } = await createCrew(server);

  await manager.call(equipmentRoutes.archiveEquipment, { params: { id: welder.id } });

  expect(await createEquipment(manager, { serial: welder.serial })).toMatchObject({
    serial: welder.serial,
  });
});

test("archiving empties the request queue", async () => {
  const { manager, worker, welder } = await createCrew(server);
  await requestCheckout(worker, welder);

  await manager.call(equipmentRoutes.archiveEquipment, { params: { id: welder.id } });

  expect((await manager.call(equipmentRoutes.listCheckoutRequests)).items).toEqual([]);
});

test("assigned equipment cannot be archived", async () => {
  const { manager, worker, welder } = await createCrew(server);
  await assignEquipment(manager, worker, welder);

  await expect(
    manager.call(equipmentRoutes.archiveEquipment, { params: { id: welder.id } }),
  ).rejects.toMatchObject({ code: "equipment_assigned" });
});

test("renamed equipment is found by its new name and unchanged serial", async () => {
  const { manager, welder } = await createCrew(server);

  await manager.call(equipmentRoutes.updateEquipment, {
    params: { id: welder.id },
    body: { name: "Seam prober" },
  });

  const { items } = await manager.call(equipmentRoutes.listEquipment, {
    query: { q: `prober ${welder.serial}` },
  });
  expect(items).toEqual([{ ...welder, name: "Seam prober" }]);
});

test("a warehouse with live equipment cannot be archived", async () => {
  const { manager, welder } = await createCrew(server);

  await expect(
    manager.call(warehouseRoutes.archiveWarehouse, { params: { id: welder.warehouseId } }),
  ).rejects.toMatchObject({ code: "warehouse_has_equipment" });
});

test("equipment cannot be added to an archived warehouse", async () => {
  const { manager } = await createCrew(server);
  const { id } = await createWarehouse(manager);
  await manager.call(warehouseRoutes.archiveWarehouse, { params: { id } });

  await expect(createEquipment(manager, { warehouseId: id })).rejects.toMatchObject({
    status: 404,
  });
});

test("another company's equipment is not found", async () => {
  const { welder } = await createCrew(server);
  const otherCrew = await createCrew(server);

  await expect(getEquipment(otherCrew.manager, welder)).rejects.toMatchObject({ status: 404 });
});
