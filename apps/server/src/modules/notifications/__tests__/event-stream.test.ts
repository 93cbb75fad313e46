import { once } from "node:events";

import { tokenRoutes } from "@ridgeboard/domain/accounts/token-routes";
import { TOPICS } from "@ridgeboard/domain/api/topics";
import { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { eventRoutes, HEARTBEAT_INTERVAL_MS } from "@ridgeboard/domain/notifications/event-routes";
import { notificationRoutes } from "@ridgeboard/domain/notifications/notification-routes";
import { assignEquipment, createEquipment } from "@ridgeboard/test/support/equipment-fixtures";
import { createJob, updateJob } from "@ridgeboard/test/support/job-fixtures";
import { createStockedJob, pullMaterial } from "@ridgeboard/test/support/movement-fixtures";
import { openEventStream } from "@ridgeboard/test/support/notification-fixtures";
import { updateMember, updateRole } from "@ridgeboard/test/support/people-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { buildPermissionGrid } from "@ridgeboard/test/support/test-roles";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { beforeEach, describe, expect, onTestFinished, test, vi } from "vitest";

import { EventHub } from "../../../platform/events/event-hub";
import { authenticateRequest } from "../../../platform/http/authenticate";
import { startServer } from "../../../start-server";
import { createSession } from "../../accounts/sessions/create-session";
import { MAX_STREAMS_PER_SESSION } from "../stream-events";

const server = setUpTestServer();
let company;
let admin;
let worker;

beforeEach(async () => {
  company = await createTestCompany(server);
  admin = company.admin;
  worker = await company.addMember("worker");
});

/** Opens the stream after the bus has delivered the changes that arranged the test. */
async function openIdleStream(member, options?) {
  const { changeBus } = server.services;
  await new Promise((resolve) => {
    changeBus.on("change", function resolveOnMarker({ topics }) {
      if (topics.length === 0) resolve(changeBus.off("change", resolveOnMarker));
    });
    changeBus.publish({ topics: [] });
  });
  return { ...(await openEventStream(member, options)), userId: member.id };
}

/** Changes arrive in order, so a marker change proves that all earlier ones were delivered. */
async function takeTopics({ topics, userId }) {
  server.services.changeBus.publish({ topics: ["account"], userId });
  await expect.poll(() => topics).toContain("account");
  return [...new Set(topics.splice(0))].filter((topic) => topic !== "account").sort();
}

async function discardAccessChange({ topics }) {
  await expect.poll(() => topics).toContain("account");
  topics.splice(0);
}

describe("visibility", () => {
  test("a pull reaches a job's viewers, and others only as a stock change", async () => {
    const target = await createStockedJob(company);
    const adminStream = await openIdleStream(admin);
    const outsiderStream = await openIdleStream(worker);

    await pullMaterial(target.worker, target, "1");

    expect(await takeTopics(adminStream)).toEqual(["inventory", "jobs"]);
    expect(await takeTopics(outsiderStream)).toEqual(["inventory"]);
  });

  test("a member who is taken off a job learns that their list changed", async () => {
    const job = await createJob(admin, { memberIds: [worker.id] });
    const stream = await openIdleStream(worker);

    await updateJob(admin, job, { memberIds: [] });

    expect(await takeTopics(stream)).toEqual(["jobs", "notifications"]);
  });

  test("a deletion reaches only those who could see the job", async () => {
    const job = await createJob(admin, { memberIds: [worker.id] });
    const memberStream = await openIdleStream(worker);
    const outsiderStream = await openIdleStream(await company.addMember("worker"));

    await admin.call(jobRoutes.deleteJob, { params: { id: job.id } });

    expect(await takeTopics(memberStream)).toEqual(["jobs", "notifications"]);
    expect(await takeTopics(outsiderStream)).toEqual([]);
  });

  test("from another company only the user's own notifications arrive", async () => {
    const otherCompany = await createTestCompany(server);
    await otherCompany.addMember("worker", worker);
    const workerStream = await openIdleStream(worker);
    const adminStream = await openIdleStream(admin);

    await createJob(otherCompany.admin, { memberIds: [worker.id] });

    expect(await takeTopics(workerStream)).toEqual(["notifications"]);
    expect(await takeTopics(adminStream)).toEqual([]);
  });

  test("reading notifications reaches only the reader's devices", async () => {
    const workerStream = await openIdleStream(worker);
    const adminStream = await openIdleStream(admin);

    await worker.call(notificationRoutes.markAllNotificationsRead);

    expect(await takeTopics(workerStream)).toEqual(["notifications"]);
    expect(await takeTopics(adminStream)).toEqual([]);
  });

  test("an open stream follows a change of role", async () => {
    const stream = await openIdleStream(worker);
    await updateMember(admin, worker.id, { roleId: await company.getRoleId("qc") });
    await discardAccessChange(stream);

    await createJob(admin);

    expect(await takeTopics(stream)).toContain("jobs");
  });

  test("an open stream loses the topics of a revoked permission", async () => {
    const target = await createStockedJob(company);
    const stream = await openIdleStream(target.worker);
    await updateRole(admin, worker.roleId, { permissions: buildPermissionGrid(["jobs.view"]) });
    await discardAccessChange(stream);

    await pullMaterial(admin, target, "1");

    expect(await takeTopics(stream)).toEqual(["jobs"]);
  });
});

describe("a holder without equipment.view", () => {
  let heldEquipment;

  beforeEach(async () => {
    heldEquipment = await createEquipment(admin);
    await assignEquipment(admin, worker, heldEquipment);
    await updateRole(admin, worker.roleId, { permissions: buildPermissionGrid(["jobs.view"]) });
  });

  function renameEquipment({ id }) {
    return admin.call(equipmentRoutes.updateEquipment, { params: { id }, body: { name: "Saw" } });
  }

  test("learns of a change to the equipment that they hold", async () => {
    const stream = await openIdleStream(worker);

    await renameEquipment(heldEquipment);

    expect(await takeTopics(stream)).toContain("equipment");
  });

  test("learns nothing of other equipment", async () => {
    const stream = await openIdleStream(worker);

    await renameEquipment(await createEquipment(admin));

    expect(await takeTopics(stream)).not.toContain("equipment");
  });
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
    await openIdleStream(admin);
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
