import type { Logger } from "pino";

import { createDatabase, type Database } from "./database/create-database";
import { ChangeBus } from "./events/change-bus";
import { createLogger } from "./logger";
import type { Settings } from "./settings";

/** The process-wide resources that handlers and background tasks use. */
export interface Services {
  readonly settings: Settings;
  readonly logger: Logger;
  readonly database: Database;
  readonly changeBus: ChangeBus;
}

export async function createServices(settings: Settings): Promise<Services> {
  const logger = createLogger(settings.LOG_LEVEL);
  const database = createDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
  const changeBus = new ChangeBus(settings.DATABASE_URL, database, logger);
  await changeBus.connect();
  return { settings, logger, database, changeBus };
}

export async function closeServices(services: Services): Promise<void> {
  await services.changeBus.close();
  await services.database.destroy();
}
