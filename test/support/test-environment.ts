import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { dropDatabase, ensureDatabase } from "@ridgeboard/dev/databases";
import { findFreePort } from "@ridgeboard/dev/find-free-port";
import { createDatabase } from "@ridgeboard/server/platform/database/create-database";

import { startTestInbox } from "./test-inbox";

export function generateDatabaseName() {
  return `ridgeboard_test_${randomBytes(6).toString("hex")}`;
}

/**
 * Creates what one server needs: a database, an SMTP server, a directory and a port. The database
 * is a copy of `templateName`, or else empty.
 */
export async function createTestEnvironment(settingOverrides = {}, templateName = undefined) {
  const databaseName = generateDatabaseName();
  const databaseUrl = await ensureDatabase(databaseName, templateName);
  const database = createDatabase(databaseUrl, 4);
  const inbox = await startTestInbox();
  const filesDirectory = await mkdtemp(join(tmpdir(), "ridgeboard-files-"));
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;

  const settings = {
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: "8",
    SMTP_URL: `smtp://127.0.0.1:${inbox.port}`,
    MAIL_FROM: "Ridgeboard <no-reply@ridgeboard.test>",
    PUBLIC_URL: url,
    APP_SECRET: randomBytes(32).toString("hex"),
    FILES_DIR: filesDirectory,
    HOST: "127.0.0.1",
    PORT: String(port),
    LOG_LEVEL: "error",
    ...settingOverrides,
  };

  async function destroy() {
    await Promise.all([database.destroy(), inbox.stop()]);
    await dropDatabase(databaseName);
    await rm(filesDirectory, { recursive: true, force: true });
  }

  return { url, settings, database, inbox, destroy };
}
