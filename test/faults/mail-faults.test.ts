import { signInRoutes } from "@ridgeboard/domain/accounts/sign-in-routes";
import { sql } from "kysely";
import { expect } from "vitest";

import { callSignedOut, verifyCode } from "../support/account-fixtures";
import { createTestUser } from "../support/test-company";
import { test, waitUntil } from "./support/test-cluster";
import { startWorkload } from "./support/workload";

const IS_RUNNING = sql`locked_at is not null`;
const HAS_FAILED = sql`last_error is not null and locked_at is null`;

async function startSignIn(cluster) {
  const { email, password } = await createTestUser(cluster);
  const { challengeId } = await callSignedOut(cluster, signInRoutes.signIn, { email, password });
  return { email, challengeId };
}

async function expectWorkingCode(cluster, { email, challengeId }) {
  const code = await cluster.inbox.takeCode(email);
  expect(await verifyCode(cluster, { challengeId, code })).toHaveProperty("accessToken");
}

async function waitForMailTask({ database }, condition) {
  const query = sql`
    select from graphile_worker.jobs where task_identifier = 'send_code_mail' and ${condition}
  `;
  await waitUntil(async () => (await query.execute(database)).rows.length > 0);
}

function backdateTaskLocks({ database }) {
  return sql`
    update graphile_worker._private_jobs set locked_at = locked_at - interval '1 minute'
  `.execute(database);
}

test.concurrent(
  "no request fails while the mail server is down, and the code arrives afterwards",
  async ({ cluster }) => {
    await cluster.startServer();
    cluster.mailProxy.refuseConnections();
    const workload = await startWorkload(cluster);

    const signIn = await startSignIn(cluster);
    await waitForMailTask(cluster, HAS_FAILED);
    await workload.waitForProgress();
    await workload.stopAndVerify();
    cluster.mailProxy.resumeForwarding();

    expect(workload.getRetryCount()).toBe(0);
    await expectWorkingCode(cluster, signIn);
  },
);

test.concurrent(
  "a code mail that has failed many times is retried within 30 seconds",
  async ({ cluster }) => {
    await cluster.startServer();
    cluster.mailProxy.dropTraffic();
    await startSignIn(cluster);
    await waitForMailTask(cluster, IS_RUNNING);

    // After a tenth attempt, exponential backoff alone would wait six hours.
    await sql`update graphile_worker._private_jobs set attempts = 10`.execute(cluster.database);
    cluster.mailProxy.refuseConnections();

    await waitForMailTask(cluster, sql`${HAS_FAILED} and run_at <= now() + interval '30 seconds'`);
  },
);

test.concurrent(
  "mail that a killed server was sending goes out after a minute",
  async ({ cluster }) => {
    await cluster.startServer();
    cluster.mailProxy.dropTraffic();
    const signIn = await startSignIn(cluster);
    await waitForMailTask(cluster, IS_RUNNING);

    await cluster.servers[0].stop("SIGKILL");
    cluster.mailProxy.resumeForwarding();
    await backdateTaskLocks(cluster);
    await cluster.startServer();

    await expectWorkingCode(cluster, signIn);
  },
);

test.concurrent(
  "a server survives a task that ends while the database is unreachable",
  async ({ cluster }) => {
    await cluster.startServer();
    const { databaseProxy, mailProxy } = cluster;
    mailProxy.dropTraffic();
    const signIn = await startSignIn(cluster);
    await waitForMailTask(cluster, IS_RUNNING);

    databaseProxy.refuseConnections();
    mailProxy.refuseConnections();
    // The attempt to record the task's failure comes before most of the periodic reconnects.
    await waitUntil(() => databaseProxy.getRefusedCount() > 5);
    databaseProxy.resumeForwarding();
    mailProxy.resumeForwarding();
    await backdateTaskLocks(cluster);

    await expectWorkingCode(cluster, signIn);
  },
);
