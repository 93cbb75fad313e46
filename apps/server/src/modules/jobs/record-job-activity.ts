import type { JobEvent } from "@ridgeboard/domain/jobs/job-activity";
import { sql } from "kysely";

import type { CompanyTransactionContext } from "../../platform/http/command";

/** Appends `events` to the job's activity log in one statement, in the order given. */
export async function recordJobActivity(
  { transaction, actor }: CompanyTransactionContext,
  jobId: string,
  events: readonly JobEvent[],
): Promise<void> {
  await sql`
    insert into job_activity (company_id, job_id, actor_id, kind, payload)
    select ${actor.companyId}, ${jobId}, ${actor.userId}, value ->> 'kind', value -> 'payload'
    from jsonb_array_elements(${JSON.stringify(events)}) with ordinality
    order by ordinality
  `.execute(transaction);
}
