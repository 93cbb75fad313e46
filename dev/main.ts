import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { join } from "node:path";
import { parseArgs } from "node:util";

import { exitOnStartupError } from "@ridgeboard/server/platform/startup-error";

import { dropDatabase, ensureDatabase, getDatabaseComment, setDatabaseComment } from "./databases";
import { createDevSettings, DATA_DIRECTORY, DATABASE_NAME, ROOT_DIRECTORY } from "./dev-settings";
import { findFreePort } from "./find-free-port";
import { startMailInbox } from "./mail-inbox";
import { printMail, printSummary } from "./print-summary";
import { seedSampleCompany } from "./sample/seed-sample-company";
import { startServerProcess } from "./server-process";

const SEEDED_COMMENT = "Ridgeboard development data";
const PARENT_POLL_INTERVAL_MS = 500;

const require = createRequire(import.meta.url);
const { values: options } = parseArgs({ options: { reset: { type: "boolean" } } });
const stopCallbacks: (() => Promise<unknown>)[] = [];
let shutdown: Promise<void> | undefined;

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, stopServicesAndExit);

// npm forwards SIGTERM to the script's shell only, and dash exits without passing it on.
const initialParentPid = process.ppid;
setInterval(() => {
  if (process.ppid !== initialParentPid) stopServicesAndExit();
}, PARENT_POLL_INTERVAL_MS);

try {
  const expoExitCode = await runServices();
  await stopServices();
  process.exit(expoExitCode);
} catch (error) {
  await stopServices();
  exitOnStartupError(error);
}

/** Resolves with Expo's exit code once Expo has stopped. */
async function runServices(): Promise<number> {
  const needsSeed = options.reset || (await getDatabaseComment(DATABASE_NAME)) !== SEEDED_COMMENT;
  if (needsSeed) await dropDatabase(DATABASE_NAME);
  const databaseUrl = await ensureDatabase(DATABASE_NAME);

  const inbox = await startMailInbox(join(DATA_DIRECTORY, "mail"));
  stopCallbacks.push(inbox.stop);

  const appPort = await findFreePort(8081);
  const settings = await createDevSettings(databaseUrl, inbox.smtpUrl, appPort);
  const server = await startServerProcess(settings, [
    require.resolve("tsx/cli"),
    "watch",
    "--clear-screen=false",
    join(ROOT_DIRECTORY, "apps/server/src/main.ts"),
  ]);
  stopCallbacks.push(server.stop);

  if (needsSeed) {
    console.log("Creating the sample company...");
    await seedSampleCompany({
      serverUrl: server.url,
      databaseUrl,
      waitForMessage: inbox.waitForMessage,
    });
    await setDatabaseComment(DATABASE_NAME, SEEDED_COMMENT);
  }
  inbox.onMessage(printMail);
  printSummary({ appPort, apiUrl: server.url, inboxUrl: inbox.webUrl });

  const expo = startExpo(appPort, server.url);
  const expoExit = once(expo, "exit");
  stopCallbacks.push(() => {
    expo.kill();
    return expoExit;
  });
  await expoExit;
  return expo.exitCode ?? 0;
}

function startExpo(port: number, apiUrl: string): ChildProcess {
  return spawn(process.execPath, [require.resolve("expo/bin/cli"), "start", "--port", `${port}`], {
    cwd: join(ROOT_DIRECTORY, "dev/app"),
    stdio: "inherit",
    env: {
      APP_VARIANT: "development",
      EXPO_NO_TELEMETRY: "1",
      EXPO_OFFLINE: "1",
      ...process.env,
      RIDGEBOARD_DEV_API_URL: apiUrl,
    },
  });
}

function stopServicesAndExit(): void {
  void stopServices().then(() => process.exit(0));
}

/** Stops the services in reverse order of their start. Later calls share the first call's result. */
function stopServices(): Promise<void> {
  shutdown ??= (async () => {
    for (const stop of stopCallbacks.toReversed()) await stop();
  })();
  return shutdown;
}
