import { execFile, spawnSync } from "node:child_process";
import { cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

import { SAMPLE_PASSWORD, TEST_LOGINS } from "@ridgeboard/dev/sample/seed-people";
import { beforeAll, describe, expect, test } from "vitest";

import { signInWithCode } from "../support/account-fixtures";
import { setUpTestServer } from "../support/test-server";
import { readCompanySummary } from "./read-company-summary";
import { runCheckCommand } from "./run-check-command";
import { seedServer } from "./seed-server";

const SEED_TIMEOUT_MS = 180_000;

const runProgram = promisify(execFile);
const hasPgDump = spawnSync("pg_dump", ["--version"]).status === 0;

/** Runs the commands of docs/operating.md. */
async function copyThroughBackup(source, destination) {
  const backupDirectory = await mkdtemp(join(tmpdir(), "ridgeboard-backup-"));
  const dumpPath = join(backupDirectory, "database.dump");
  await runProgram("pg_dump", ["--format=custom", `--file=${dumpPath}`, source.DATABASE_URL]);
  await runProgram("pg_restore", [
    "--no-owner",
    "--no-privileges",
    "--single-transaction",
    `--dbname=${destination.DATABASE_URL}`,
    dumpPath,
  ]);
  await cp(source.FILES_DIR, destination.FILES_DIR, { recursive: true });
  await rm(backupDirectory, { recursive: true });
}

describe.skipIf(!hasPgDump)("a restored backup of a running server (needs pg_dump)", () => {
  const originalServer = setUpTestServer();
  beforeAll(() => seedServer(originalServer), SEED_TIMEOUT_MS);
  const restoredServer = setUpTestServer({}, ({ settings }) =>
    copyThroughBackup(originalServer.settings, settings),
  );

  test("passes the check", async () => {
    expect(await runCheckCommand(restoredServer.settings)).toMatchObject({ exitCode: 0 });
  });

  test("has the same records and files", async () => {
    const summary = await readCompanySummary(restoredServer);
    expect(summary.jobs.flatMap((job) => job.documents)).not.toHaveLength(0);
    expect(summary).toEqual(await readCompanySummary(originalServer));
  });

  test("accepts the same passwords, also with another APP_SECRET", async () => {
    const credentials = { email: TEST_LOGINS[0].email, password: SAMPLE_PASSWORD };
    expect(await signInWithCode(restoredServer, credentials)).toHaveProperty("accessToken");
  });
});
