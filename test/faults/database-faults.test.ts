import { systemRoutes } from "@ridgeboard/domain/api/system-routes";
import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { exportRoutes } from "@ridgeboard/domain/reports/export-routes";
import { describe, expect } from "vitest";

import { signInWithCode } from "../support/account-fixtures";
import { importFile } from "../support/import-fixtures";
import { createStockedJob } from "../support/movement-fixtures";
import { openEventStream } from "../support/notification-fixtures";
import { createTestCompany } from "../support/test-company";
import { createWarehouse } from "../support/warehouse-fixtures";
import { COMMIT_REPLY, test, waitUntil } from "./support/test-cluster";
import { startWorkload } from "./support/workload";

/** More than the connection pool holds, so that some requests wait for a connection. */
const REQUEST_COUNT = 30;

test.concurrent(
  "connections cut between a commit and its confirmation lose and repeat no write",
  async ({ cluster }) => {
    await cluster.startServer();
    const workload = await startWorkload(cluster);

    for (let cutCount = 0; cutCount < 15; cutCount++) {
      await cluster.databaseProxy.withholdReply(COMMIT_REPLY);
      cluster.databaseProxy.destroyConnections();
    }

    await workload.waitForProgress();
    expect(workload.getRetryCount()).toBeGreaterThan(0);
    await workload.stopAndVerify();
  },
);

test.concurrent(
  "an export whose connection is cut fails and frees that connection",
  async ({ cluster }) => {
    const server = await cluster.startServer();
    const { admin, material } = await createStockedJob(await createTestCompany(cluster));
    async function downloadExport() {
      const response = await admin.fetch(exportRoutes["materials.csv"]);
      return response.ok ? response.text() : null;
    }

    const withheldRow = cluster.databaseProxy.withholdReply(material.sku);
    const interruptedExport = downloadExport().catch(() => null);
    await withheldRow;
    cluster.databaseProxy.destroyConnections();

    expect(await interruptedExport).toBeNull();
    expect(await waitUntil(downloadExport)).toContain(material.sku);
    // A connection that is still checked out would block the shutdown.
    await server.stop("SIGTERM");
    expect(server.childProcess.exitCode).toBe(0);
  },
);

test.concurrent(
  "an import whose connection is cut while it reads gives a 503",
  async ({ cluster }) => {
    await cluster.startServer();
    const { admin, material } = await createStockedJob(await createTestCompany(cluster));
    const { databaseProxy } = cluster;

    databaseProxy.withholdReply(material.name).then(databaseProxy.destroyConnections);
    const response = importFile(admin, "materials", `SKU,Unit price\n${material.sku},14`);

    await expect(response).rejects.toMatchObject({ status: 503 });
  },
);

describe.each([
  ["refuses connections", (proxy) => proxy.refuseConnections()],
  ["drops all traffic", (proxy) => proxy.dropTraffic()],
])("a database that %s", (_description, startOutage) => {
  test.concurrent(
    "gives 503 with Retry-After until it is back, and loses no write",
    async ({ cluster }) => {
      await cluster.startServer();
      const workload = await startWorkload(cluster);

      startOutage(cluster.databaseProxy);
      const responses = await Promise.all(
        Array.from({ length: REQUEST_COUNT }, () => workload.admin.fetch(jobRoutes.listJobs)),
      );
      cluster.databaseProxy.resumeForwarding();

      for (const response of responses) {
        expect([response.status, response.headers.get("Retry-After")]).toEqual([503, "5"]);
      }
      await workload.waitForProgress();
      await workload.stopAndVerify();
    },
  );

  test.concurrent("leaves mail and change events working once it is back", async ({ cluster }) => {
    await cluster.startServer();
    const { admin } = await createTestCompany(cluster);
    const getHealthStatus = async () => (await admin.fetch(systemRoutes.getHealth)).status;
    const interruptedStream = await openEventStream(admin);

    startOutage(cluster.databaseProxy);
    expect(await getHealthStatus()).toBe(503);
    cluster.databaseProxy.resumeForwarding();
    await waitUntil(async () => (await getHealthStatus()) === 200);

    expect(await interruptedStream.completion).toBe("ended");
    const { topics } = await openEventStream(admin);
    await createWarehouse(admin);
    await waitUntil(() => topics.includes("warehouses"));
    expect(await signInWithCode(cluster, admin)).toHaveProperty("accessToken");
  });
});
