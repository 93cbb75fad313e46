import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { warehouseRoutes } from "@ridgeboard/domain/warehouses/warehouse-routes";
import {
  createJob,
  createStaffedJob,
  listActivity,
  getJob,
  updateJob,
} from "@ridgeboard/test/support/job-fixtures";
import { listNotificationEvents } from "@ridgeboard/test/support/notification-fixtures";
import { updateMember } from "@ridgeboard/test/support/people-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { createWarehouse } from "@ridgeboard/test/support/warehouse-fixtures";
import { describe, expect, test } from "vitest";

const server = setUpTestServer();

describe("creating a job", () => {
  test("returns it as Created, with no cost and its named team and warehouses", async () => {
    const { job, worker, admin } = await createStaffedJob(await createTestCompany(server));

    expect(job).toMatchObject({
      number: 1,
      status: "created",
      cost: "0.00",
      version: 1,
      createdBy: admin.id,
      members: [{ id: worker.id, displayName: worker.displayName, roleKind: "worker" }],
      warehouses: [{ name: "Main Yard" }],
      latestRejection: null,
    });
  });

  test("concurrent creates get consecutive numbers", async () => {
    const { admin } = await createTestCompany(server);
    const warehouseIds = [(await createWarehouse(admin)).id];

    const jobs = await Promise.all(
      Array.from({ length: 30 }, () => createJob(admin, { warehouseIds })),
    );

    const numbers = jobs.map((job) => job.number).sort((first, second) => first - second);
    expect(numbers).toEqual(Array.from({ length: 30 }, (_value, index) => index + 1));
  });

  test("a repeated idempotency key creates one job", async () => {
    const { admin } = await createTestCompany(server);
    const { title, address, customerName, plannedStart, warehouseIds } = await createJob(admin);
    const input = { body: { title, address, customerName, plannedStart, warehouseIds } };

    await admin.call(jobRoutes.createJob, input, { idempotencyKey: "create-once" });
    await admin.call(jobRoutes.createJob, input, { idempotencyKey: "create-once" });

    expect((await admin.call(jobRoutes.listJobs)).items.map((job) => job.number)).toEqual([2, 1]);
  });

  test.each(["America/Los_Angeles", "Asia/Riyadh"])(
    "keeps the planned date in %s",
    async (timeZone) => {
      const { admin } = await createTestCompany(server, { timeZone });

      const job = await createJob(admin, { plannedStart: "2027-03-01" });

      expect((await getJob(admin, job)).plannedStart).toBe("2027-03-01");
    },
  );

  test.each([
    [{ title: " " }, { title: { code: "required" } }],
    [{ plannedStart: "2027-02-30" }, { plannedStart: { code: "invalid_date" } }],
    [{ warehouseIds: [] }, { warehouseIds: { code: "too_few_items" } }],
    [{ customerPhone: "call Helen" }, { customerPhone: { code: "invalid_phone" } }],
  ])("refuses %j with a field error", async (jobFields, fields) => {
    const { admin } = await createTestCompany(server);

    await expect(createJob(admin, jobFields)).rejects.toMatchObject({ status: 400, fields });
  });

  test("stores a repeated id once", async () => {
    const { admin } = await createTestCompany(server);

    const job = await createJob(admin, { memberIds: [admin.id, admin.id.toUpperCase()] });

    expect(job.memberIds).toEqual([admin.id]);
  });

  test("refuses another company's warehouse", async () => {
    const { admin } = await createTestCompany(server);
    const foreignWarehouse = await createWarehouse((await createTestCompany(server)).admin);

    await expect(createJob(admin, { warehouseIds: [foreignWarehouse.id] })).rejects.toMatchObject({
      status: 404,
      fields: { warehouseIds: { code: "not_found" } },
    });
  });

  test("refuses a deactivated member", async () => {
    const company = await createTestCompany(server);
    const worker = await company.addMember("worker");
    await updateMember(company.admin, worker.id, { active: false });

    await expect(createJob(company.admin, { memberIds: [worker.id] })).rejects.toMatchObject({
      fields: { memberIds: { code: "not_found" } },
    });
  });
});

describe("editing a job", () => {
  test("changes only the fields sent and increments the version", async () => {
    const { admin, job } = await createStaffedJob(await createTestCompany(server), {
      customerPhone: "555 0199",
    });

    const editedJob = await updateJob(admin, job, { title: "Garage roof" });

    expect(editedJob).toEqual({
      ...job,
      title: "Garage roof",
      version: 2,
      updatedAt: expect.any(String),
    });
  });

  test("accepts one of two concurrent edits of the same version", async () => {
    const { admin } = await createTestCompany(server);
    const job = await createJob(admin);

    const results = await Promise.allSettled([
      updateJob(admin, job, { title: "First" }),
      updateJob(admin, job, { title: "Second" }),
    ]);

    expect(results.filter((result) => result.status === "rejected")).toMatchObject([
      { reason: { status: 409, code: "version_conflict" } },
    ]);
  });

  test("an edit that changes nothing keeps the version", async () => {
    const { admin } = await createTestCompany(server);
    const job = await createJob(admin);

    expect(await updateJob(admin, job, { title: job.title })).toEqual(job);
  });

  test("logs the fields that changed", async () => {
    const { admin } = await createTestCompany(server);
    const job = await createJob(admin);

    await updateJob(admin, job, { title: job.title, address: "9 Elm Court" });

    expect(await listActivity(admin, job)).toMatchObject([
      { kind: "job_updated", actorName: admin.displayName, payload: { fields: ["address"] } },
      { kind: "job_created" },
    ]);
  });

  test("tells a new member of the assignment and the rest of the change", async () => {
    const company = await createTestCompany(server);
    const { admin, worker, job } = await createStaffedJob(company);
    const newMember = await company.addMember("worker");

    await updateJob(admin, job, { memberIds: [worker.id, newMember.id] });

    expect(await listNotificationEvents(server, newMember)).toEqual(["job_assigned"]);
    expect(await listNotificationEvents(server, worker)).toEqual(["job_assigned", "job_updated"]);
  });

  test("keeps an archived warehouse and a deactivated member that the job already has", async () => {
    const { admin, worker, job } = await createStaffedJob(await createTestCompany(server));
    const { warehouseIds, memberIds } = job;
    await admin.call(warehouseRoutes.archiveWarehouse, { params: { id: warehouseIds[0] } });
    await updateMember(admin, worker.id, { active: false });

    const editedJob = await updateJob(admin, job, { title: "Porch", warehouseIds, memberIds });

    expect(editedJob).toMatchObject({
      warehouses: [{ archived: true }],
      members: [{ active: false }],
    });
  });

  test("needs jobs.edit", async () => {
    const { worker, job } = await createStaffedJob(await createTestCompany(server));

    await expect(updateJob(worker, job, { title: "Mine" })).rejects.toMatchObject({ status: 403 });
  });
});

test("a company whose only inspector is deactivated has no inspector", async () => {
  const { admin, inspector, job } = await createStaffedJob(await createTestCompany(server));
  expect(job.companyHasInspector).toBe(true);

  await updateMember(admin, inspector.id, { active: false });

  expect((await getJob(admin, job)).companyHasInspector).toBe(false);
});

describe("the team picker", () => {
  test("lists active members who can view jobs, without users.view or emails", async () => {
    const company = await createTestCompany(server);
    const planner = await company.addMember(["jobs.create"], { displayName: "Lena Fischer" });
    await company.addMember(["inventory.view"]);
    const worker = await company.addMember("worker");
    await updateMember(company.admin, worker.id, { active: false });

    const { items } = await planner.call(jobRoutes.listTeamOptions);

    expect(items.map((member) => member.displayName)).toEqual(["Dana Whitfield", "Lena Fischer"]);
    expect(JSON.stringify(items)).not.toContain("@");
  });

  test("searches names and not email addresses", async () => {
    const company = await createTestCompany(server);
    await company.addMember("worker", { displayName: "أحمد سالم", email: "private@roofing.test" });

    const byName = await company.admin.call(jobRoutes.listTeamOptions, { query: { q: "احمد" } });
    const byEmail = await company.admin.call(jobRoutes.listTeamOptions, {
      query: { q: "private@" },
    });

    expect(byName.items).toHaveLength(1);
    expect(byEmail.items).toEqual([]);
  });
});
