import type { JobEvent } from "@ridgeboard/domain/jobs/job-activity";
import { type RawBuilder, sql } from "kysely";

import type { CompanyActor } from "../../platform/http/authenticate";
import type { CompanyTransactionContext } from "../../platform/http/command";

export async function recordJobActivity(
  { transaction, actor }: CompanyTransactionContext,
  jobId: string,
  events: readonly JobEvent[],
): Promise<void> {
  await buildActivityInsert(actor, jobId, events).execute(transaction);
}

/** The statement that appends `events` to the job's activity log, in the order given. */
export function buildActivityInsert(
  actor: CompanyActor,
  jobId: string,
  events: readonly JobEvent[],
): RawBuilder<unknown> {
  return sql`
    insert into job_activity (company_id, job_id, actor_id, kind, payload)
    select ${actor.companyId}, ${jobId}, ${actor.userId}, value ->> 'kind', value -> 'payload'
    from jsonb_array_elements(${JSON.stringify(events)}) with ordinality
    order by ordinality
  `;
}
