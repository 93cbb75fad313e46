import { getConnectionConfig } from "@ridgeboard/server/platform/database/create-pool";
import { StartupError } from "@ridgeboard/server/platform/startup-error";
import pg from "pg";

const DEFAULT_DATABASE_URL = "postgres://127.0.0.1:5432/postgres";

/** Development, tests and benchmarks create their own databases on this server. */
const postgresUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

/** Creates the database unless it exists, and returns its URL. */
export async function ensureDatabase(databaseName: string): Promise<string> {
  const { rowCount } = await executeStatement("select from pg_database where datname = $1", [
    databaseName,
  ]);
  if (rowCount === 0) {
    await executeStatement(
      `create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
    );
  }
  const databaseUrl = new URL(postgresUrl);
  databaseUrl.pathname = `/${databaseName}`;
  return databaseUrl.href;
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await executeStatement(`drop database if exists ${pg.escapeIdentifier(databaseName)} (force)`);
}

async function executeStatement(text: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client(getConnectionConfig(postgresUrl));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
        "Start it, or set DATABASE_URL=postgres://user:password@host:5432/postgres",
    );
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}
