import { userInfo } from "node:os";

import pg from "pg";

const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

// pg takes its default user from $USER, which service managers and containers often leave unset.
pg.defaults.user ??= findSystemUserName();

export function getConnectionConfig(databaseUrl: string): pg.ClientConfig {
  return {
    connectionString: databaseUrl,
    application_name: "ridgeboard",
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  };
}

export function createPool(databaseUrl: string, config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({ ...getConnectionConfig(databaseUrl), ...config });
  // A lost connection also rejects its query and leaves the pool. Unhandled, it ends the process.
  pool.on("error", ignoreError);
  pool.on("connect", (client) => client.on("error", ignoreError));
  return pool;
}

function ignoreError(): void {}

function findSystemUserName(): string | undefined {
  try {
    return userInfo().username;
  } catch {
    // The process's uid has no passwd entry, so DATABASE_URL has to name the user.
    return undefined;
  }
}
