import { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import {
  assignEquipment,
  returnEquipment,
  revokeEquipmentAccess,
} from "@ridgeboard/test/support/equipment-fixtures";
import { listNotificationEvents } from "@ridgeboard/test/support/notification-fixtures";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { beforeEach, expect, test } from "vitest";

import { sendEquipmentReminders } from "../send-equipment-reminders";
import { createCrew } from "./create-crew";

const server = setUpTestServer();
let crew, usage;

beforeEach(async () => {
  crew = await createCrew(server, { timeZone: "Asia/Tokyo" });
  usage = await assignEquipment(crew.manager, crew.worker, crew.welder, {
    expectedReturn: "2090-03-10",
  });
  await server.database.deleteFrom("notifications").execute();
});

function sendRemindersAt(tokyoTime) {
  return sendEquipmentReminders(server.services, new Date(`${tokyoTime}+09:00`));
}

test.each([
  ["2090-03-08T23:59", []],
  ["2090-03-09T05:59", []],
  ["2090-03-09T06:00", ["equipment_due_tomorrow"]],
  ["2090-03-10T23:59", []],
  ["2090-03-11T06:00", ["equipment_overdue"]],
])("at %s company time, the holder gets %j", async (tokyoTime, expectedEvents) => {
  await sendRemindersAt(tokyoTime);

  expect(await listNotificationEvents(server, crew.worker)).toEqual(expectedEvents);
});

test("managers get only the overdue reminder", async () => {
  await sendRemindersAt("2090-03-09T08:00");
  await sendRemindersAt("2090-03-11T08:00");

  expect(await listNotificationEvents(server, crew.manager)).toEqual(["equipment_overdue"]);
});

test("concurrent and later runs send a reminder once", async () => {
  await Promise.all(Array.from({ length: 4 }, () => sendRemindersAt("2090-03-11T08:00")));
  await sendRemindersAt("2090-03-12T08:00");

  expect(await listNotificationEvents(server, crew.worker)).toEqual(["equipment_overdue"]);
});

test("an extended date gets its own reminder", async () => {
  await sendRemindersAt("2090-03-11T08:00");
  await crew.manager.call(equipmentRoutes.changeReturnDate, {
    params: { id: usage.id },
    body: { expectedReturn: "2090-03-20" },
  });

  await sendRemindersAt("2090-03-21T08:00");

  expect(await listNotificationEvents(server, crew.worker)).toEqual([
    "equipment_overdue",
    "equipment_return_date_changed",
    "equipment_overdue",
  ]);
});

test("returned equipment gets no reminder", async () => {
  await returnEquipment(crew.worker, usage);

  await sendRemindersAt("2090-03-11T08:00");

  expect(await listNotificationEvents(server, crew.worker)).toEqual([]);
});

test("a holder without equipment.view is reminded", async () => {
  await revokeEquipmentAccess(crew.company, crew.worker);

  await sendRemindersAt("2090-03-11T08:00");

  expect(await listNotificationEvents(server, crew.worker)).toEqual(["equipment_overdue"]);
});
