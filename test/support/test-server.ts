import { readSettings } from "@ridgeboard/server/platform/settings";
import { startServer } from "@ridgeboard/server/start-server";
import { afterAll, beforeAll, inject } from "vitest";

import { createTestEnvironment } from "./test-environment";

/**
 * Runs the server in this process for the enclosing file or `describe`. Inside tests the returned
 * object has `url`, `settings`, `database`, `inbox` and `services`. `restoreData` receives that
 * object, with an empty database, before the server starts.
 */
export function setUpTestServer(settingOverrides = {}, restoreData = undefined) {
  const testServer = {};
  let runningServer;

  beforeAll(async () => {
    const templateName = restoreData ? undefined : inject("templateDatabaseName");
    Object.assign(testServer, await createTestEnvironment(settingOverrides, templateName));
    await restoreData?.(testServer);
    runningServer = await startServer(readSettings(testServer.settings));
    testServer.services = runningServer.services;
  });

  afterAll(async () => {
    await runningServer?.stop();
    await testServer.destroy?.();
  });

  return testServer;
}
