import { sql } from "kysely";

const TIMESTAMP_COLUMNS = [
  ["challenges", "created_at"],
  ["challenges", "expires_at"],
  ["rate_counters", "expires_at"],
  ["sessions", "last_used_at"],
  ["refresh_tokens", "created_at"],
  ["access_tokens", "expires_at"],
  ["web_links", "expires_at"],
];

/** Simulates the passing of `interval` by moving every credential's timestamps back. */
export async function advanceClock(server, interval) {
  for (const [table, column] of TIMESTAMP_COLUMNS) {
    await sql`
      update ${sql.table(table)} set ${sql.ref(column)} = ${sql.ref(column)} - ${interval}::interval
    `.execute(server.database);
  }
}
