import { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import {
  assignEquipment,
  createSignature,
  returnEquipment,
} from "@ridgeboard/test/support/equipment-fixtures";
import {
  listNotificationEvents,
  listNotifications,
} from "@ridgeboard/test/support/notification-fixtures";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { beforeEach, expect, test } from "vitest";

import { createCrew } from "./create-crew";

const server = setUpTestServer();
let manager, worker, usage;

beforeEach(async () => {
  const crew = await createCrew(server);
  ({ manager, worker } = crew);
  usage = await assignEquipment(manager, worker, crew.welder);
});

function changeReturnDate(expectedReturn) {
  return manager.call(equipmentRoutes.changeReturnDate, {
    params: { id: usage.id },
    body: { expectedReturn },
  });
}

test("the holder is notified of a new return date", async () => {
  await changeReturnDate("2999-03-01");

  expect((await listNotifications(worker)).items[0]).toMatchObject({
    event: "equipment_return_date_changed",
    body: expect.stringContaining("Mar 1, 2999"),
  });
});

test("an unchanged return date notifies nobody", async () => {
  await changeReturnDate(usage.expectedReturn);

  expect(await listNotificationEvents(server, worker)).toEqual(["equipment_approved"]);
});

test("the holder is notified of a check-in, with its reason", async () => {
  await manager.call(equipmentRoutes.checkInEquipment, {
    params: { id: usage.id },
    body: { condition: "good", signature: await createSignature(), notes: "Left in the van" },
  });

  expect((await listNotifications(worker)).items[0]).toMatchObject({
    event: "equipment_checked_in",
    body: expect.stringContaining("Left in the van"),
  });
});

test.each([
  ["damaged", ["equipment_requested", "equipment_returned_damaged"]],
  ["good", ["equipment_requested"]],
])("after a return in %s condition, a manager has %j", async (condition, expectedEvents) => {
  await returnEquipment(worker, usage, { condition });

  expect(await listNotificationEvents(server, manager)).toEqual(expectedEvents);
});
