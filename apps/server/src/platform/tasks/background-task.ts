import { sql } from "kysely";

import type { Database } from "../database/create-database";
import type { Services } from "../services";

/** With the retry delays of `recoverTasks`, these attempts span about five days. */
const MAX_ATTEMPTS = 100;

export interface BackgroundTask<Payload = unknown> {
  readonly name: string;
  /** A cron expression in UTC. Each occurrence runs on one server only. */
  readonly schedule?: string;
  /** A rejection is retried with backoff. After a crash, a finished run may be repeated. */
  readonly run: (services: Services, payload: Payload) => Promise<void>;
}

/** Inside a transaction, the task runs only if that transaction commits. */
export async function enqueueTask<Payload>(
  database: Database,
  task: BackgroundTask<Payload>,
  payload: Payload,
  delaySeconds = 0,
): Promise<void> {
  await sql`
    select 1 from graphile_worker.add_job(
      ${task.name}, ${JSON.stringify(payload)}::json,
      run_at => now() + make_interval(secs => ${delaySeconds}), max_attempts => ${MAX_ATTEMPTS}
    )
  `.execute(database);
}
