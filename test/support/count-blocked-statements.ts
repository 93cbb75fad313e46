import { sql } from "kysely";

/** The number of statements in `database` that are waiting for a lock. */
export async function countBlockedStatements({ database }) {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(database);
  return rows.length;
}
