import {
  createStaffedJob,
  listActivity,
  sendJobToQc,
  startJob,
  updateJob,
} from "@ridgeboard/test/support/job-fixtures";
import { listNotificationEvents } from "@ridgeboard/test/support/notification-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { expect, test } from "vitest";

const server = setUpTestServer();
const ACTIONS = { start: startJob, "send to QC": sendJobToQc };

async function setUpJob(status) {
  const company = await createTestCompany(server);
  return {
    ...(await createStaffedJob(company, { status })),
    manager: await company.addMember("warehouse_manager"),
    unassignedWorker: await company.addMember("worker"),
  };
}

test.each([
  ["worker", "start", "created", "in_progress"],
  ["admin", "start", "created", "in_progress"],
  ["worker", "send to QC", "in_progress", "qc"],
])("the %s can %s a job that is %s", async (actorKey, action, status, expectedStatus) => {
  const { job, ...actors } = await setUpJob(status);

  const changedJob = await ACTIONS[action](actors[actorKey], job);

  expect(changedJob).toMatchObject({ status: expectedStatus, version: job.version + 1 });
});

test.each([
  ["manager", "start", "created", "forbidden"],
  ["inspector", "start", "created", "forbidden"],
  ["unassignedWorker", "start", "created", "not_found"],
  ["admin", "send to QC", "in_progress", "forbidden"],
  ["worker", "send to QC", "created", "invalid_state"],
  ["worker", "send to QC", "qc", "invalid_state"],
  ["worker", "send to QC", "completed", "invalid_state"],
  ["worker", "start", "in_progress", "invalid_state"],
  ["worker", "start", "qc", "invalid_state"],
  ["admin", "start", "completed", "invalid_state"],
])("the %s cannot %s a job that is %s: %s", async (actorKey, action, status, code) => {
  const { job, ...actors } = await setUpJob(status);

  await expect(ACTIONS[action](actors[actorKey], job)).rejects.toMatchObject({ code });
});

test("a transition with a stale version is refused", async () => {
  const { admin, worker, job } = await setUpJob("created");
  await updateJob(admin, job, { address: "9 Elm Court" });

  await expect(startJob(worker, job)).rejects.toMatchObject({
    status: 409,
    code: "version_conflict",
  });
});

test("each transition is logged with its actor, newest first", async () => {
  const { admin, worker, job } = await setUpJob("qc");

  expect(await listActivity(worker, job)).toMatchObject([
    { kind: "job_sent_to_qc", actorId: worker.id },
    { kind: "job_started", actorId: worker.id },
    { kind: "job_created", actorId: admin.id },
  ]);
});

test("starting a job notifies its team", async () => {
  const { admin, worker, job } = await setUpJob("created");

  await startJob(admin, job);

  expect(await listNotificationEvents(server, worker)).toEqual(["job_assigned", "job_started"]);
});

test("inspectors are notified only when a job enters QC", async () => {
  const { inspector } = await setUpJob("qc");

  expect(await listNotificationEvents(server, inspector)).toEqual(["job_sent_to_qc"]);
});
