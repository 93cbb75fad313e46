import type { JobEvent } from "@ridgeboard/domain/jobs/job-activity";
import { type RawBuilder, sql } from "kysely";

import type { CompanyTransactionContext } from "../../platform/http/command";

type NewActivityEntry = JobEvent & { readonly jobId: string; readonly actorId: string };

export async function recordJobActivity(
  { transaction, actor }: CompanyTransactionContext,
  jobId: string,
  events: readonly JobEvent[],
): Promise<void> {
  const entries = events.map((event) => ({ ...event, jobId, actorId: actor.userId }));
  await buildActivityInsert(actor.companyId, entries).execute(transaction);
}

/** The statement that appends `entries` to their jobs' activity logs, in the order given. */
export function buildActivityInsert(
  companyId: string,
  entries: readonly NewActivityEntry[],
): RawBuilder<unknown> {
  return sql`
    insert into job_activity (company_id, job_id, actor_id, kind, payload)
    select ${companyId}, entry.*
    from json_to_recordset(${JSON.stringify(entries)})
      as entry ("jobId" uuid, "actorId" uuid, kind text, payload jsonb)
  `;
}
