import { getConnectionConfig } from "@ridgeboard/server/platform/database/create-pool";
import { StartupError } from "@ridgeboard/server/platform/startup-error";
import pg from "pg";

/** Development, tests and benchmarks create databases of their own on this server. */
const POSTGRES_URL = process.env.DATABASE_URL || "postgres://127.0.0.1:5432";

/** Creates the database from `templateName` unless it exists, and returns its URL. */
export async function ensureDatabase(
  databaseName: string,
  templateName = "template0",
): Promise<string> {
  const { rowCount } = await executeStatement("select from pg_database where datname = $1", [
    databaseName,
  ]);
  if (rowCount === 0) {
    await executeStatement(
      `create database ${pg.escapeIdentifier(databaseName)}
        template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
    );
  }
  return buildDatabaseUrl(databaseName);
}

/** Replaces `databaseName` with a copy of `templateName`, and returns its URL. */
export async function copyDatabase(templateName: string, databaseName: string): Promise<string> {
  await dropDatabase(databaseName);
  await executeStatement(
    `create database ${pg.escapeIdentifier(databaseName)}
      template ${pg.escapeIdentifier(templateName)} strategy file_copy`,
  );
  return buildDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await executeStatement(`drop database if exists ${pg.escapeIdentifier(databaseName)} (force)`);
}

/** A comment is set once seeding has finished, so that an interrupted seed can be told apart. */
export async function getDatabaseComment(databaseName: string): Promise<string | null> {
  const { rows } = await executeStatement(
    "select shobj_description(oid, 'pg_database') as comment from pg_database where datname = $1",
    [databaseName],
  );
  return rows[0]?.comment ?? null;
}

export async function setDatabaseComment(databaseName: string, comment: string): Promise<void> {
  await executeStatement(
    `comment on database ${pg.escapeIdentifier(databaseName)} is ${pg.escapeLiteral(comment)}`,
  );
}

/** The URL class rejects socket addresses such as postgres://user@/name?host=/run/postgresql. */
function buildDatabaseUrl(databaseName: string): string {
  return POSTGRES_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

async function executeStatement(text: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client(getConnectionConfig(buildDatabaseUrl("postgres")));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
        "Start it, or set DATABASE_URL=postgres://user:password@host:5432",
    );
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}
