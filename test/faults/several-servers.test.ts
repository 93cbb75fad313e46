import { addDays, getToday } from "@ridgeboard/domain/dates/calendar-date";
import { equipmentRemindersTask } from "@ridgeboard/server/modules/equipment/send-equipment-reminders";
import { MIGRATIONS } from "@ridgeboard/server/platform/database/migrations/index";
import { enqueueTask } from "@ridgeboard/server/platform/tasks/background-task";
import { sql } from "kysely";
import { expect } from "vitest";

import { assignEquipment, createEquipment } from "../support/equipment-fixtures";
import { listNotificationEvents } from "../support/notification-fixtures";
import { createTestCompany } from "../support/test-company";
import { test } from "./support/test-cluster";

/** Reminders wait for the morning, so the company needs a time zone in which it is noon now. */
function getNoonTimeZone() {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? "" : "+"}${hoursBehindUtc}`;
}

test("servers that start together on an empty database apply each migration once", async ({
  cluster,
}) => {
  const { servers, database, startServer } = cluster;
  await Promise.all([startServer(), startServer(), startServer()]);

  const { rows } = await sql`select name from kysely_migration order by name`.execute(database);
  expect(rows.map(({ name }) => name)).toEqual(Object.keys(MIGRATIONS));
  expect(servers).toHaveLength(3);
});

test("a reminder goes out once when both servers run the task", async ({ cluster }) => {
  await Promise.all([cluster.startServer(), cluster.startServer()]);
  const timeZone = getNoonTimeZone();
  const { admin, addMember } = await createTestCompany(cluster, { timeZone });
  const holder = await addMember("worker");
  const expectedReturn = addDays(getToday(timeZone), 1);
  await assignEquipment(admin, holder, await createEquipment(admin), { expectedReturn });

  await cluster.database.transaction().execute(async (transaction) => {
    for (let runCount = 0; runCount < 16; runCount++) {
      await enqueueTask(transaction, equipmentRemindersTask, {});
    }
  });
  const pendingTasksQuery = sql`select from graphile_worker.jobs`;
  await expect
    .poll(async () => (await pendingTasksQuery.execute(cluster.database)).rows)
    .toEqual([]);

  const events = await listNotificationEvents(cluster, holder);
  expect(events.filter((event) => event === "equipment_due_tomorrow")).toHaveLength(1);
});
