import type pg from "pg";
import type { Logger } from "pino";

import { createDatabase, createSessionPool, type Database } from "./database/create-database";
import { getConnectionConfig } from "./database/create-pool";
import { DatabaseMonitor } from "./database/database-monitor";
import { ChangeBus } from "./events/change-bus";
import { EventHub } from "./events/event-hub";
import { createFileStore } from "./files/create-file-store";
import type { FileStore } from "./files/file-store";
import { createLogger } from "./logger";
import type { Settings } from "./settings";
import { WorkerPool } from "./workers/worker-pool";

const REPORT_POOL_SIZE = 3;
const EXPORT_POOL_SIZE = 6;

/** The process-wide resources that handlers and background tasks use. */
export interface Services {
  readonly settings: Settings;
  readonly logger: Logger;
  readonly database: Database;
  /** A separate pool for aggregates over the ledger, so they never hold `database`'s connections. */
  readonly reportDatabase: Database;
  /** A separate pool for exports, which hold a connection for as long as the client reads. */
  readonly exportPool: pg.Pool;
  readonly databaseMonitor: DatabaseMonitor;
  readonly changeBus: ChangeBus;
  readonly eventHub: EventHub;
  readonly fileStore: FileStore;
  readonly workerPool: WorkerPool;
}

export async function createServices(settings: Settings): Promise<Services> {
  const logger = createLogger(settings.LOG_LEVEL);
  const fileStore = await createFileStore(settings);
  const databaseMonitor = new DatabaseMonitor(settings.DATABASE_URL, logger);
  const { createSocket } = databaseMonitor;
  const database = createDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, createSocket);
  const reportDatabase = createDatabase(settings.DATABASE_URL, REPORT_POOL_SIZE, createSocket);
  const exportPool = createSessionPool(settings.DATABASE_URL, EXPORT_POOL_SIZE, createSocket);
  const listenConfig = { ...getConnectionConfig(settings.DATABASE_URL), stream: createSocket };
  const changeBus = new ChangeBus(listenConfig, database, logger);
  await changeBus.connect();
  const eventHub = new EventHub(changeBus, database, logger);
  const workerPool = new WorkerPool();
  return {
    settings,
    logger,
    database,
    reportDatabase,
    exportPool,
    databaseMonitor,
    changeBus,
    eventHub,
    fileStore,
    workerPool,
  };
}

export async function closeServices(services: Services): Promise<void> {
  await services.changeBus.close();
  await services.database.destroy();
  await services.reportDatabase.destroy();
  await services.exportPool.end();
  await services.databaseMonitor.close();
  services.fileStore.close();
  await services.workerPool.close();
}
