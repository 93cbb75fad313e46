import { runMigrations as migrateTaskQueue } from "graphile-worker";
import { Kysely, type Migration, Migrator, PostgresDialect, sql } from "kysely";

import { StartupError } from "../startup-error";
import { createPool } from "./create-pool";
import { MIGRATIONS } from "./migrations";

/** Applies pending migrations. An advisory lock serializes servers that start together. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const pool = createPool(databaseUrl, { max: 2 });
  const lockClient = await pool.connect().catch((error) => {
    throw new StartupError("Cannot connect to the PostgreSQL server at DATABASE_URL", error);
  });
  try {
    await lockClient.query("select pg_advisory_lock(hashtext('ridgeboard.migrations'))");
    await migrateTaskQueue({ pgPool: pool });
    const migrator = new Migrator({
      db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
      provider: { getMigrations },
    });
    const { error } = await migrator.migrateToLatest();
    if (error)
      throw new StartupError("Cannot migrate the database at DATABASE_URL", error as Error);
  } finally {
    lockClient.release();
    await pool.end();
  }
}

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const [name, statements] of Object.entries(MIGRATIONS)) {
    migrations[name] = {
      async up(database) {
        await sql.raw(statements).execute(database);
      },
    };
  }
  return migrations;
}
