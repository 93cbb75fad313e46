import { once } from "node:events";

import { tokenRoutes } from "@ridgeboard/domain/accounts/token-routes";
import { TOPICS } from "@ridgeboard/domain/api/topics";
import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { eventRoutes, HEARTBEAT_INTERVAL_MS } from "@ridgeboard/domain/notifications/event-routes";
import { createJob } from "@ridgeboard/test/support/job-fixtures";
import { openEventStream } from "@ridgeboard/test/support/notification-fixtures";
import { updateMember } from "@ridgeboard/test/support/people-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { beforeEach, describe, expect, onTestFinished, test, vi } from "vitest";

import { EventHub } from "../../../platform/events/event-hub";
import { authenticateRequest } from "../../../platform/http/authenticate";
import { startServer } from "../../../start-server";
import { createSession } from "../../accounts/sessions/create-session";
import { MAX_STREAMS_PER_SESSION } from "../stream-events";
import { openIdleStream } from "./event-stream-steps";

const server = setUpTestServer();
let company;
let admin;
let worker;

beforeEach(async () => {
  company = await createTestCompany(server);
  admin = company.admin;
  worker = await company.addMember("worker");
});

describe("lifetime", () => {
  test("the first event catches up on every topic that the role may read", async () => {
    const adminStream = await openEventStream(admin);
    const restrictedStream = await openEventStream(await company.addMember([]));

    expect(adminStream.initialTopics).toEqual(TOPICS);
    expect(restrictedStream.initialTopics).toEqual(["account", "notifications"]);
  });

  test("deactivation ends the stream", async () => {
    const stream = await openEventStream(worker);

    await updateMember(admin, worker.id, { active: false });

    expect(await stream.completion).toBe("ended");
    expect(stream.topics).toEqual([]);
  });

  test("signing out ends the stream of that session only", async () => {
    const { accessToken } = await createSession(server.database, admin.id);
    const signedOutStream = await openEventStream(admin);
    const otherStream = await openEventStream(admin, { accessToken });

    await admin.call(tokenRoutes.signOut, { body: { refreshToken: admin.refreshToken } });

    expect(await signedOutStream.completion).toBe("ended");
    expect(signedOutStream.topics).toEqual([]);
    await expect.poll(() => otherStream.topics).toEqual(["account"]);
  });

  test("a reconnect of the change bus ends the streams, which may have missed changes", async () => {
    const stream = await openEventStream(worker);

    server.services.changeBus.emit("connect");

    expect(await stream.completion).toBe("ended");
  });
});

describe("two servers on one database", () => {
  const startSecondServer = () => startServer({ ...server.services.settings, PORT: 0 });

  test("a write on one server reaches a listener on the other", async () => {
    const secondServer = await startSecondServer();
    onTestFinished(secondServer.stop);
    const stream = await openEventStream(worker, { serverUrl: secondServer.url });

    await createJob(admin, { memberIds: [worker.id] });

    await expect.poll(() => stream.topics).toContain("jobs");
  });

  test("shutdown ends the streams", async () => {
    const secondServer = await startSecondServer();
    const stream = await openEventStream(worker, { serverUrl: secondServer.url });

    await secondServer.stop();

    expect(await stream.completion).toBe("ended");
  });
});

describe("resource use", () => {
  function authenticateWorker() {
    const headers = { authorization: `Bearer ${worker.accessToken}`, "x-company-id": company.id };
    return authenticateRequest(server.database, jobRoutes.listJobs.access, headers);
  }

  function createHub(database = server.database) {
    const hub = new EventHub(server.services.changeBus, database, server.services.logger);
    onTestFinished(() => hub.close());
    return hub;
  }

  test("a change reaches 1,000 listeners with two queries", async () => {
    const job = await createJob(admin, { memberIds: [worker.id] });
    await openIdleStream(server, admin);
    const transformResult = vi.fn(async ({ result }) => result);
    const hub = createHub(
      server.database.withPlugin({ transformQuery: ({ node }) => node, transformResult }),
    );
    const actor = await authenticateWorker();
    const streams = Array.from({ length: 1000 }, () => hub.openStream(actor).setEncoding("utf8"));
    for (const stream of streams) stream.read();

    const change = { topics: ["account", "jobs"], companyId: company.id, jobId: job.id };
    server.services.changeBus.publish(change);
    const chunks = await Promise.all(streams.map((stream) => once(stream, "data")));

    expect(new Set(chunks.flat())).toEqual(new Set(['data: {"topics":["account","jobs"]}\n\n']));
    expect(transformResult).toHaveBeenCalledTimes(2);
  });

  test("a session's streams are limited in number", async () => {
    for (let index = 0; index < MAX_STREAMS_PER_SESSION; index += 1) await openEventStream(worker);

    expect((await worker.fetch(eventRoutes.streamEvents)).status).toBe(429);
  });

  test("an idle stream gets heartbeats", async () => {
    vi.useFakeTimers({ toFake: ["setInterval"] });
    onTestFinished(() => void vi.useRealTimers());
    const stream = createHub().openStream(await authenticateWorker());
    stream.read();

    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

    expect(String(await once(stream, "data"))).toBe(": heartbeat\n\n");
  });

  test("a listener that stops reading is disconnected", async () => {
    const stream = createHub().openStream(await authenticateWorker());

    for (let index = 0; index < 2000 && !stream.destroyed; index += 1) {
      server.services.changeBus.emit("change", { topics: ["jobs"], userId: worker.id });
      await new Promise(setImmediate);
    }

    expect(stream.destroyed).toBe(true);
  });
});
