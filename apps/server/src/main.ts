import closeWithGrace from "close-with-grace";

import { readSettings } from "./platform/settings";
import { exitOnStartupError } from "./platform/startup-error";
import { startServer } from "./start-server";

const SHUTDOWN_TIMEOUT_MS = 25_000;

try {
  const server = await startServer(readSettings(process.env));
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err }) => {
    if (err) server.services.logger.fatal({ err }, "Shutting down after an uncaught error");
    await server.stop();
  });
} catch (error) {
  exitOnStartupError(error);
}
