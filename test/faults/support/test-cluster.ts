import { findFreePort } from "@ridgeboard/dev/find-free-port";
import { startServerProcess } from "@ridgeboard/dev/server-process";
import pg from "pg";
import { test as baseTest, vi } from "vitest";

import { createTestEnvironment } from "../../support/test-environment";
import { startFaultProxy } from "./fault-proxy";

/** The tag with which PostgreSQL confirms a commit. */
export const COMMIT_REPLY = "COMMIT\0";

const WAIT_TIMEOUT_MS = 45_000;

export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads dependencies from this pattern.
  cluster: async ({}, runTest) => {
    const cluster = await createTestCluster();
    await runTest(cluster);
    await cluster.destroy();
  },
});

/** Replaces `expect.poll`, which shared functions cannot use in concurrent tests. */
export function waitUntil(isConditionMet) {
  return vi.waitUntil(isConditionMet, WAIT_TIMEOUT_MS);
}

/**
 * Runs processes of the built server. They reach PostgreSQL and the mail server through fault
 * proxies, and `fetch` spreads requests over them like a load balancer.
 */
async function createTestCluster() {
  const environment = await createTestEnvironment({ LOG_LEVEL: "silent" });
  const databaseClient = new pg.Client(environment.settings.DATABASE_URL);
  const databaseProxy = await startFaultProxy(getSocketOptions(databaseClient));
  const mailProxy = await startFaultProxy({ host: "127.0.0.1", port: environment.inbox.port });
  const servers = [];
  const abortController = new AbortController();
  let requestCount = 0;

  async function startServer() {
    const server = await startServerProcess({
      ...environment.settings,
      DATABASE_URL: buildProxiedUrl(databaseClient, databaseProxy.port),
      SMTP_URL: `smtp://127.0.0.1:${mailProxy.port}`,
      PORT: String(await findFreePort()),
    });
    servers.push(server);
    server.childProcess.once("exit", () => servers.splice(servers.indexOf(server), 1));
    return server;
  }

  async function fetchFromNextServer(url, init) {
    if (servers.length === 0) return new Response("No server is running", { status: 502 });
    const server = servers[requestCount++ % servers.length];
    return fetch(url.replace(environment.url, server.url), init);
  }

  async function destroy() {
    abortController.abort();
    await Promise.all(servers.map((server) => server.stop("SIGKILL")));
    await Promise.all([databaseProxy.stop(), mailProxy.stop()]);
    await environment.destroy();
  }

  return {
    ...environment,
    servers,
    databaseProxy,
    mailProxy,
    startServer,
    destroy,
    destroySignal: abortController.signal,
    fetch: fetchFromNextServer,
  };
}

function getSocketOptions({ host, port }) {
  return host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
}

function buildProxiedUrl({ user, password, database }, proxyPort) {
  const credentials = [user, password ?? ""].map(encodeURIComponent).join(":");
  return `postgres://${credentials}@127.0.0.1:${proxyPort}/${database}`;
}
