import closeWithGrace from "close-with-grace";

import { isTransientDatabaseError } from "./platform/database/database-errors";
import { readSettings } from "./platform/settings";
import { exitOnStartupError } from "./platform/startup-error";
import { startServer } from "./start-server";

const SHUTDOWN_TIMEOUT_MS = 25_000;

try {
  const server = await startServer(readSettings(process.env));
  const { logger } = server.services;
  // graphile-worker does not await the statement that records a task's outcome, so a lost
  // connection surfaces here. `recoverTasks` later unlocks that task.
  process.on("unhandledRejection", (err) => {
    if (!(err instanceof Error && isTransientDatabaseError(err))) throw err;
    logger.warn({ err }, "A background statement failed");
  });
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, skip: ["unhandledRejection"] }, async ({ err }) => {
    if (err) logger.fatal({ err }, "Shutting down after an uncaught error");
    await server.stop();
  });
} catch (error) {
  exitOnStartupError(error);
}
