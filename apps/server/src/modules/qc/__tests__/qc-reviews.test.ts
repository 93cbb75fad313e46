import {
  createStaffedJob,
  listActivity,
  reviewJob,
  sendJobToQc,
} from "@ridgeboard/test/support/job-fixtures";
import { listNotificationEvents } from "@ridgeboard/test/support/notification-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { expect, test } from "vitest";

const server = setUpTestServer();
const REJECTION = { decision: "rejected", notes: "Reseal the chimney flashing" };

async function setUpJob(status = "qc") {
  return createStaffedJob(await createTestCompany(server), { status });
}

test("an approval needs no notes and completes the job", async () => {
  const { inspector, job } = await setUpJob();

  expect(await reviewJob(inspector, job)).toMatchObject({
    status: "completed",
    version: job.version + 1,
  });
});

test("a rejection returns the job to In Progress with the latest notes", async () => {
  const { inspector, worker, job } = await setUpJob();
  const rejectedJob = await reviewJob(inspector, job, { ...REJECTION, notes: "Loose ridge cap" });

  const result = await reviewJob(inspector, await sendJobToQc(worker, rejectedJob), REJECTION);

  expect(result).toMatchObject({
    status: "in_progress",
    latestRejection: { notes: REJECTION.notes, reviewerName: inspector.displayName },
  });
});

test("a rejection is logged with its notes", async () => {
  const { inspector, job } = await setUpJob();

  await reviewJob(inspector, job, REJECTION);

  const [latestEntry] = await listActivity(inspector, job);
  expect(latestEntry).toMatchObject({ kind: "qc_rejected", payload: { notes: REJECTION.notes } });
});

test.each(["approved", "rejected"])("the team is notified when the job is %s", async (decision) => {
  const { inspector, worker, job } = await setUpJob();

  await reviewJob(inspector, job, { ...REJECTION, decision });

  expect(await listNotificationEvents(server, worker)).toEqual(["job_assigned", `qc_${decision}`]);
});

test.each([
  ["no notes", undefined, "rejection_notes_required"],
  ["2 characters and spaces", "  no  ", "rejection_notes_required"],
  ["1,001 characters", "x".repeat(1001), "too_long"],
])("a rejection with %s is refused", async (_description, notes, code) => {
  const { inspector, job } = await setUpJob();

  await expect(reviewJob(inspector, job, { ...REJECTION, notes })).rejects.toMatchObject({
    status: 400,
    fields: { notes: { code } },
  });
});

test.each([3, 1000])("a rejection with %i characters is accepted", async (length) => {
  const { inspector, job } = await setUpJob();

  const result = await reviewJob(inspector, job, { ...REJECTION, notes: "x".repeat(length) });

  expect(result.latestRejection.notes).toHaveLength(length);
});

test.each(["admin", "worker"])("the %s cannot review", async (actorKey) => {
  const { job, ...actors } = await setUpJob();

  await expect(reviewJob(actors[actorKey], job)).rejects.toMatchObject({ code: "forbidden" });
});

test.each(["created", "in_progress", "completed"])(
  "a job that is %s cannot be reviewed",
  async (status) => {
    const { inspector, job } = await setUpJob(status);

    await expect(reviewJob(inspector, job)).rejects.toMatchObject({ code: "invalid_state" });
  },
);

test("one of two concurrent reviews is accepted", async () => {
  const { inspector, job } = await setUpJob();

  const results = await Promise.allSettled([
    reviewJob(inspector, job),
    reviewJob(inspector, job, REJECTION),
  ]);

  expect(results.filter((result) => result.status === "rejected")).toMatchObject([
    { reason: { code: "version_conflict" } },
  ]);
});
