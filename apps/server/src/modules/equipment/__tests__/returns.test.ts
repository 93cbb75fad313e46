import { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import {
  assignEquipment,
  createEquipment,
  createSignature,
  getEquipment,
  listUsages,
  requestCheckout,
  returnEquipment,
  revokeEquipmentAccess,
} from "@ridgeboard/test/support/equipment-fixtures";
import { updateMember } from "@ridgeboard/test/support/people-fixtures";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { beforeEach, describe, expect, test } from "vitest";

import { createCrew } from "./create-crew";

const server = setUpTestServer();
let company, manager, worker, coworker, welder, usage;

beforeEach(async () => {
  ({ company, manager, worker, coworker, welder } = await createCrew(server));
  await requestCheckout(coworker, welder);
  usage = await assignEquipment(manager, worker, welder);
});

async function checkIn(notes) {
  return manager.call(equipmentRoutes.checkInEquipment, {
    params: { id: usage.id },
    body: { condition: "fair", signature: await createSignature(), notes },
  });
}

test.each([
  ["fair", "available"],
  ["damaged", "under_maintenance"],
])("a return in %s condition sets the status to %s", async (condition, status) => {
  await returnEquipment(worker, usage, { condition });

  expect(await getEquipment(worker, welder)).toMatchObject({ status, condition, holderId: null });
});

test("the history has both conditions and both signatures", async () => {
  await returnEquipment(worker, usage, { condition: "fair" });

  const [latestUsage] = await listUsages(manager, welder);
  expect(latestUsage).toMatchObject({
    conditionOut: "good",
    conditionIn: "fair",
    checkoutSignatureId: usage.checkoutSignatureId,
    returnSignatureId: expect.any(String),
  });
});

test("only the holder can return", async () => {
  await expect(returnEquipment(coworker, usage)).rejects.toMatchObject({ status: 403 });
});

test("a repeated return does not release the next holder", async () => {
  await returnEquipment(worker, usage);
  await assignEquipment(manager, coworker, welder);

  await expect(returnEquipment(worker, usage)).rejects.toMatchObject({ status: 409 });
});

test("a check-in needs a reason", async () => {
  await expect(checkIn(" ")).rejects.toMatchObject({ fields: { notes: { code: "required" } } });
});

test("a manager checks in for a deactivated holder, whose name stays in the history", async () => {
  await updateMember(company.admin, worker.id, { active: false });

  await checkIn("Left the company");

  const [latestUsage] = await listUsages(manager, welder);
  expect(latestUsage).toMatchObject({
    state: "returned",
    requesterName: worker.displayName,
    returnedByName: manager.displayName,
    notes: "Left the company",
  });
});

test("assigned equipment cannot be set under maintenance", async () => {
  await expect(
    manager.call(equipmentRoutes.startMaintenance, {
      params: { id: welder.id },
      body: { notes: "Service" },
    }),
  ).rejects.toMatchObject({ code: "equipment_assigned" });
});

test("the maintenance log keeps every note, newest first", async () => {
  const params = { id: welder.id };
  await returnEquipment(worker, usage, { condition: "damaged", notes: "Nozzle cracked" });
  await manager.call(equipmentRoutes.finishMaintenance, {
    params,
    body: { condition: "good", notes: "New nozzle" },
  });
  await manager.call(equipmentRoutes.startMaintenance, {
    params,
    body: { notes: "Annual service" },
  });

  const { items } = await worker.call(equipmentRoutes.listMaintenanceEntries, { params });

  expect(items).toMatchObject([
    { kind: "started", condition: "good", notes: "Annual service" },
    { kind: "finished", notes: "New nozzle", actorName: manager.displayName },
    { kind: "returned_damaged", notes: "Nozzle cracked", actorName: worker.displayName },
  ]);
});

describe("a holder without equipment.view", () => {
  beforeEach(() => revokeEquipmentAccess(company, worker));

  test("lists the equipment that they hold", async () => {
    const { items } = await worker.call(equipmentRoutes.listEquipment, {
      query: { holderId: worker.id },
    });

    expect(items).toMatchObject([{ id: welder.id }]);
  });

  test("sees only their own usages", async () => {
    expect(await listUsages(worker, welder)).toMatchObject([{ id: usage.id }]);
  });

  test("can return it", async () => {
    expect(await returnEquipment(worker, usage)).toMatchObject({ state: "returned" });
  });

  test("cannot see other equipment", async () => {
    const nailer = await createEquipment(manager, { name: "Coil nailer" });

    await expect(getEquipment(worker, nailer)).rejects.toMatchObject({ status: 403 });
    await expect(worker.call(equipmentRoutes.listEquipment)).rejects.toMatchObject({ status: 403 });
  });
});
