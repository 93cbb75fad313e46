import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction } from "kysely";
import pg from "pg";

import type { DatabaseSchema } from "../../modules/database-schema";
import { ClosableCursor } from "./closable-cursor";
import { createPool } from "./create-pool";
import { enablePreparedStatements } from "./prepared-statements";

/** PostgreSQL releases the locks of a server that lost power or network after about 30 seconds. */
const DEAD_CLIENT_OPTIONS =
  "-c tcp_keepalives_idle=10 -c tcp_keepalives_interval=5 -c tcp_user_timeout=30000";

/** A transaction is also a Database, so a function that only reads accepts both. */
export type Database = Kysely<DatabaseSchema>;
export type DatabaseTransaction = Transaction<DatabaseSchema>;

/**
 * Columns are snake_case in SQL and camelCase in TypeScript; keys inside JSON values are left
 * alone. `date`, `timestamptz`, `numeric` and `bigint` values are read as strings.
 */
export function createDatabase(
  databaseUrl: string,
  poolSize: number,
  createSocket?: pg.ClientConfig["stream"],
): Database {
  const pool = createSessionPool(databaseUrl, poolSize, createSocket);
  return new Kysely({
    dialect: new PostgresDialect({ pool: enablePreparedStatements(pool), cursor: ClosableCursor }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** The driver's pool behind a Database, for statements that Kysely cannot run. */
export function createSessionPool(
  databaseUrl: string,
  poolSize: number,
  createSocket?: pg.ClientConfig["stream"],
): pg.Pool {
  return createPool(databaseUrl, {
    max: poolSize,
    idleTimeoutMillis: 300_000,
    types: createTypeParsers(),
    stream: createSocket,
    options: `-c jit=off -c timezone=UTC -c datestyle=ISO ${DEAD_CLIENT_OPTIONS}`,
  });
}

function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(DATE, (text: string) => text);
  parsers.setTypeParser(TIMESTAMPTZ, (text: string) => parseTimestamp(text).toISOString());
  return parsers;
}
