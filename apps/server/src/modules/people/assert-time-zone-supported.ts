import { createFieldError } from "@ridgeboard/domain/errors/api-error";
import { sql } from "kysely";
import pg from "pg";

import type { Database } from "../../platform/database/create-database";

const INVALID_PARAMETER_VALUE = "22023";

/** PostgreSQL's time zone database can lack a zone that Intl has. Call this before storing one. */
export async function assertTimeZoneSupported(database: Database, timeZone: string): Promise<void> {
  try {
    await sql`select now() at time zone ${timeZone}::text`.execute(database);
  } catch (error) {
    const isUnknownZone =
      error instanceof pg.DatabaseError && error.code === INVALID_PARAMETER_VALUE;
    throw isUnknownZone ? createFieldError("timeZone", "invalid_time_zone") : error;
  }
}
