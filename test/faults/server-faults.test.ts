import { expect } from "vitest";

import { countBlockedStatements } from "../support/count-blocked-statements";
import { createStockedJob, pullMaterial } from "../support/movement-fixtures";
import { openEventStream } from "../support/notification-fixtures";
import { createTestCompany } from "../support/test-company";
import { COMMIT_REPLY, test } from "./support/test-cluster";
import { startWorkload } from "./support/workload";

test("SIGKILL between a commit and its response loses and repeats no write", async ({
  cluster,
}) => {
  await cluster.startServer();
  const workload = await startWorkload(cluster);

  for (let killCount = 0; killCount < 2; killCount++) {
    await cluster.databaseProxy.withholdReply(COMMIT_REPLY);
    await cluster.servers[0].stop("SIGKILL");
    await cluster.startServer();
    await workload.waitForProgress();
  }

  expect(workload.getRetryCount()).toBeGreaterThan(0);
  await workload.stopAndVerify();
});

test.for(["SIGKILL", "SIGTERM"])(
  "after %s to one server the other takes over",
  async (signal, { cluster }) => {
    await Promise.all([cluster.startServer(), cluster.startServer()]);
    const workload = await startWorkload(cluster);

    await cluster.servers[0].stop(signal);

    await workload.waitForProgress();
    await workload.stopAndVerify();
  },
);

test("SIGTERM lets a request in flight finish, then exits with code 0", async ({ cluster }) => {
  const server = await cluster.startServer();
  const setup = await createStockedJob(await createTestCompany(cluster));
  const eventStream = await openEventStream(setup.worker);

  const { pull, exit } = await cluster.database.transaction().execute(async (transaction) => {
    await transaction.selectFrom("jobs").select("id").forUpdate().execute();
    const pull = pullMaterial(setup.worker, setup, "40");
    await expect.poll(() => countBlockedStatements(cluster)).toBe(1);
    const exit = server.stop("SIGTERM");
    // The end of the stream shows that the shutdown has begun while the pull is still blocked.
    expect(await eventStream.completion).toBe("ended");
    return { pull, exit };
  });

  await expect(pull).resolves.toBeDefined();
  await exit;
  expect(server.childProcess.exitCode).toBe(0);
});
