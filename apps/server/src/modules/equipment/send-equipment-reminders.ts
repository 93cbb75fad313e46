import { sql } from "kysely";

import { runTransaction, type TransactionContext } from "../../platform/database/run-transaction";
import type { Services } from "../../platform/services";
import type { BackgroundTask } from "../../platform/tasks/background-task";
import { createNotifications } from "../notifications/create-notifications";

/** In the company's time zone, so that no reminder is sent at night. */
const EARLIEST_REMINDER_TIME = "06:00";
const BATCH_SIZE = 200;

interface Reminder {
  readonly event: "equipment_due_tomorrow" | "equipment_overdue";
  readonly companyId: string;
  readonly equipmentId: string;
  readonly equipmentName: string;
  readonly holderId: string;
  readonly expectedReturn: string;
}

export const equipmentRemindersTask: BackgroundTask = {
  name: "send_equipment_reminders",
  schedule: "*/15 * * * *",
  run: (services) => sendEquipmentReminders(services, new Date()),
};

export async function sendEquipmentReminders(services: Services, now: Date): Promise<void> {
  let sentCount: number;
  do {
    sentCount = await runTransaction(services, (context) => sendBatch(context, now));
  } while (sentCount > 0);
}

async function sendBatch(context: TransactionContext, now: Date): Promise<number> {
  const reminders = await claimReminders(context, now);
  for (const {
    event,
    companyId,
    equipmentId,
    equipmentName,
    holderId,
    expectedReturn,
  } of reminders) {
    await createNotifications(
      { ...context, actor: { companyId } },
      {
        event,
        targetId: equipmentId,
        payload: { targetName: equipmentName, expectedReturn },
        recipients: { holderId, editors: event === "equipment_overdue" },
      },
    );
  }
  return reminders.length;
}

/** Returns only the rows that this transaction inserted, so concurrent runs share no reminder. */
async function claimReminders({ transaction }: TransactionContext, now: Date): Promise<Reminder[]> {
  const { rows } = await sql<Reminder>`
    with due as (
      select usage.company_id, usage.id as usage_id, usage.expected_return,
        case when usage.expected_return < local_time::date
          then 'equipment_overdue' else 'equipment_due_tomorrow' end as event
      from equipment_usages usage
      join companies company on company.id = usage.company_id
      cross join timezone(company.time_zone, ${now}::timestamptz) local_time
      where usage.state = 'approved'
        and local_time::time >= ${EARLIEST_REMINDER_TIME}
        and (usage.expected_return < local_time::date or usage.expected_return = local_time::date + 1)
    ), claimed as (
      insert into equipment_reminders (company_id, usage_id, expected_return, event)
      select company_id, usage_id, expected_return, event from due
      where not exists (
        select from equipment_reminders sent
        where (sent.usage_id, sent.expected_return, sent.event)
          = (due.usage_id, due.expected_return, due.event)
      )
      order by usage_id
      limit ${BATCH_SIZE}
      on conflict do nothing
      returning *
    )
    select claimed.event, claimed.company_id, claimed.expected_return, usage.equipment_id,
      equipment.name as equipment_name, usage.requester_id as holder_id
    from claimed
    join equipment_usages usage on usage.id = claimed.usage_id
    join equipment on equipment.id = usage.equipment_id
  `.execute(transaction);
  return rows;
}
