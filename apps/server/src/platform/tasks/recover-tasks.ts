import { sql } from "kysely";

import type { Database } from "../database/create-database";

/** Longer than a queued task runs, and much shorter than the lifetime of a mailed code. */
const LOCK_TIMEOUT = sql`interval '1 minute'`;
const MAX_RETRY_DELAY = sql`greatest(interval '30 seconds', (now() - created_at) / 10)`;

/**
 * Shortens two waits of graphile-worker that outlast a mailed code: the 4 hours for which a task
 * stays locked after its server was killed or disconnected, and the exponential retry delay.
 */
export async function recoverTasks(database: Database, taskNames: string[]): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array[locked_by])
    from graphile_worker.jobs
    where task_identifier = any(${taskNames}) and locked_at < now() - ${LOCK_TIMEOUT}
  `.execute(database);
  await sql`
    select graphile_worker.reschedule_jobs(array[id], run_at => now() + ${MAX_RETRY_DELAY})
    from graphile_worker.jobs
    where task_identifier = any(${taskNames})
      and attempts between 1 and max_attempts - 1
      and run_at > now() + ${MAX_RETRY_DELAY}
  `.execute(database);
}
