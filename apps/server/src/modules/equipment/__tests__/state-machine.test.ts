import { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import { getAllowedActions } from "@ridgeboard/domain/equipment/equipment-rules";
import {
  assignEquipment,
  createEquipment,
  createSignature,
  getEquipment,
  listUsages,
} from "@ridgeboard/test/support/equipment-fixtures";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import fc from "fast-check";
import { beforeAll, expect, test } from "vitest";

import { createCrew } from "./create-crew";

const server = setUpTestServer();
let crew, signature;

beforeAll(async () => {
  crew = await createCrew(server);
  signature = await createSignature();
});

const actionArbitrary = fc.record({
  command: fc.oneof(
    {
      weight: 3,
      arbitrary: fc.tuple(fc.constantFrom("worker", "coworker"), fc.constant("requestCheckout")),
    },
    { weight: 3, arbitrary: fc.constant(["manager", "approveRequest"]) },
    {
      weight: 2,
      arbitrary: fc.tuple(
        fc.constantFrom("worker", "coworker"),
        fc.constantFrom("withdrawRequest", "returnEquipment"),
      ),
    },
    {
      weight: 3,
      arbitrary: fc.tuple(
        fc.constant("manager"),
        fc.constantFrom(
          "declineRequest",
          "checkInEquipment",
          "changeReturnDate",
          "startMaintenance",
          "finishMaintenance",
        ),
      ),
    },
  ),
  usageIndex: fc.constantFrom(0, 0, 1, 2),
  condition: fc.constantFrom("good", "damaged"),
});

/** Each step is a group of actions that run concurrently. */
const stepsArbitrary = fc.array(fc.array(actionArbitrary, { minLength: 1, maxLength: 3 }), {
  minLength: 6,
  maxLength: 12,
});

function sendCommand(member, routeName, id, condition = "good") {
  const body = { condition, signature, notes: "Checked", expectedReturn: "2999-01-01" };
  return member.fetch(equipmentRoutes[routeName], { params: { id }, body });
}

async function performAction(
  { command: [memberName, routeName], usageIndex, condition },
  equipment,
  usages,
) {
  const target = equipmentRoutes[routeName].path.startsWith("/usages")
    ? usages[usageIndex]
    : equipment;
  if (!target) return;
  const response = await sendCommand(crew[memberName], routeName, target.id, condition);
  expect(response.status).toBeLessThan(500);
}

function expectConsistentState(equipment, usages) {
  const holderIds = usages
    .filter((usage) => usage.state === "approved")
    .map((usage) => usage.requesterId);
  expect(holderIds).toHaveLength(equipment.status === "assigned" ? 1 : 0);
  expect(equipment.holderId).toBe(holderIds[0] ?? null);
  if (equipment.status !== "available") expect(equipment.openRequestCount).toBe(0);
}

/** Uses only the actions that the app offers the manager. */
async function restoreAvailableStatus(equipment) {
  const { manager } = crew;
  const viewer = { userId: manager.id, role: { permissions: { equipment: { edit: true } } } };
  const actions = getAllowedActions(viewer, equipment);
  if (actions.checkIn) await sendCommand(manager, "checkInEquipment", equipment.usageId);
  if (actions.finishMaintenance) await sendCommand(manager, "finishMaintenance", equipment.id);
}

test("after any sequence of actions the state is consistent and the equipment can be assigned again", async () => {
  const { company, manager, welder } = crew;
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    let equipment = await createEquipment(manager, { warehouseId: welder.warehouseId });
    let usages = [];
    for (const actions of steps) {
      await Promise.all(actions.map((action) => performAction(action, equipment, usages)));
      [equipment, usages] = await Promise.all([
        getEquipment(manager, equipment),
        listUsages(manager, equipment),
      ]);
      expectConsistentState(equipment, usages);
    }

    await restoreAvailableStatus(equipment);
    expect(await assignEquipment(manager, company.admin, equipment)).toMatchObject({
      state: "approved",
    });
  });

  await fc.assert(property, { numRuns: 25 });
}, 60_000);
