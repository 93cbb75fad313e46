import { sql } from "kysely";

import type { DatabaseTransaction } from "../../platform/database/create-database";

/**
 * Serializes the code attempts and credential changes of one address, which may have no row to
 * lock. Take it before any row lock.
 */
export async function lockEmail(transaction: DatabaseTransaction, email: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${email}, 0))`.execute(transaction);
}
