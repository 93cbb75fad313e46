import { dashboardRoutes } from "@ridgeboard/domain/dashboard/dashboard-routes";
import { addDays, getToday } from "@ridgeboard/domain/dates/calendar-date";
import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { roundMoney, sumDecimals } from "@ridgeboard/domain/numbers/decimal";
import { createStockedMaterial } from "@ridgeboard/test/support/inventory-fixtures";
import {
  advanceJob,
  createJob,
  createStaffedJob,
  reviewJob,
  sendJobToQc,
  startJob,
} from "@ridgeboard/test/support/job-fixtures";
import {
  createStockedJob,
  pullMaterial,
  returnMaterial,
} from "@ridgeboard/test/support/movement-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { createWarehouse } from "@ridgeboard/test/support/warehouse-fixtures";
import { describe, expect, test } from "vitest";

const server = setUpTestServer();

function getDashboard(member) {
  return member.call(dashboardRoutes.getDashboard);
}

async function getWaitingTitles(member) {
  const { waiting } = await getDashboard(member);
  return Object.fromEntries(
    waiting.map(({ kind, items }) => [kind, items.map((item) => item.title)]),
  );
}

describe("tiles", () => {
  test("are zero for an empty company", async () => {
    const { admin } = await createTestCompany(server);

    expect(await getDashboard(admin)).toMatchObject({
      totalJobs: 0,
      activeJobs: 0,
      completedJobs: 0,
      overallCost: "0.00",
      recentJobs: [],
    });
  });

  test("equal the sums over the jobs after concurrent movements, approvals and a delete", async () => {
    const company = await createTestCompany(server);
    const { admin, worker, inspector, job: deletedJob } = await createStaffedJob(company);
    const warehouse = await createWarehouse(admin);

    async function runJob(index) {
      const job = await createJob(admin, { warehouseIds: [warehouse.id], memberIds: [worker.id] });
      const material = await createStockedMaterial(admin, warehouse, "100", {
        sku: `SKU-${index}`,
        unitPrice: "12.55",
      });
      await pullMaterial(worker, { job, material, warehouse }, `${index + 1}.333`);
      await returnMaterial(worker, { job, material, warehouse }, "0.5");
      if (index % 3 === 0) await advanceJob(job, "completed", { teamMember: worker, inspector });
    }
    await Promise.all([
      ...Array.from({ length: 12 }, (_value, index) => runJob(index)),
      admin.call(jobRoutes.deleteJob, { params: { id: deletedJob.id } }),
    ]);

    const { items: jobs } = await admin.call(jobRoutes.listJobs);
    expect(await getDashboard(admin)).toMatchObject({
      totalJobs: 12,
      activeJobs: 8,
      completedJobs: 4,
      overallCost: roundMoney(sumDecimals(jobs.map((job) => job.cost))),
    });
  });

  test("Overall Cost adds the jobs' rounded costs", async () => {
    const target = await createStockedJob(await createTestCompany(server), "10", {
      unitPrice: "0.01",
    });
    const secondJob = await createJob(target.admin, { warehouseIds: [target.warehouse.id] });

    await pullMaterial(target.admin, target, "0.5");
    await pullMaterial(target.admin, { ...target, job: secondJob }, "0.5");

    expect((await getDashboard(target.admin)).overallCost).toBe("0.02");
  });

  test("count only the jobs that a worker may see", async () => {
    const { admin, worker, job } = await createStaffedJob(await createTestCompany(server), {
      status: "completed",
    });
    await createJob(admin);

    expect(await getDashboard(worker)).toMatchObject({
      totalJobs: 1,
      activeJobs: 0,
      completedJobs: 1,
      recentJobs: [{ id: job.id }],
    });
  });

  test("are zero for a role without jobs.view", async () => {
    const company = await createTestCompany(server);
    const member = await company.addMember(["users.view"]);
    await createJob(company.admin, { memberIds: [member.id], plannedStart: "2020-01-01" });

    expect(await getDashboard(member)).toEqual({
      totalJobs: 0,
      activeJobs: 0,
      completedJobs: 0,
      recentJobs: [],
      waiting: [],
    });
  });

  test.each(["worker", "qc", "warehouse_manager"])(
    "leave out Overall Cost for a %s",
    async (kind) => {
      const member = await (await createTestCompany(server)).addMember(kind);

      expect(await getDashboard(member)).not.toHaveProperty("overallCost");
    },
  );
});

test("recent jobs are the ten newest", async () => {
  const { admin } = await createTestCompany(server);
  await Promise.all(Array.from({ length: 11 }, () => createJob(admin)));

  const { recentJobs } = await getDashboard(admin);

  expect(recentJobs.map((job) => job.number)).toEqual([11, 10, 9, 8, 7, 6, 5, 4, 3, 2]);
});

describe("waiting for you", () => {
  test.each(["Pacific/Kiritimati", "Pacific/Pago_Pago"])(
    "separates today's jobs from late ones in %s",
    async (timeZone) => {
      const { admin } = await createTestCompany(server, { timeZone });
      const today = getToday(timeZone);
      await createJob(admin, { title: "Yesterday", plannedStart: addDays(today, -1) });
      await createJob(admin, { title: "Today", plannedStart: today });
      await createJob(admin, { title: "Tomorrow", plannedStart: addDays(today, 1) });

      expect(await getWaitingTitles(admin)).toEqual({
        todayJobs: ["Today"],
        lateJobs: ["Yesterday"],
      });
    },
  );

  test("a started job is not late", async () => {
    const { admin } = await createTestCompany(server);
    await startJob(admin, await createJob(admin, { plannedStart: "2020-01-01" }));

    expect(await getWaitingTitles(admin)).toEqual({});
  });

  test("a job in QC waits for inspectors only", async () => {
    const { admin, inspector, job } = await createStaffedJob(await createTestCompany(server), {
      status: "qc",
    });

    expect(await getWaitingTitles(inspector)).toEqual({ jobsToInspect: [job.title] });
    expect(await getWaitingTitles(admin)).toEqual({});
  });

  test("a rejected job waits for its team until it is sent again", async () => {
    const { worker, inspector, job } = await createStaffedJob(await createTestCompany(server), {
      status: "qc",
    });

    const rejectedJob = await reviewJob(inspector, job, { decision: "rejected", notes: "Leaks" });
    expect(await getWaitingTitles(worker)).toEqual({ rejectedJobs: [job.title] });

    await sendJobToQc(worker, rejectedJob);
    expect(await getWaitingTitles(worker)).toEqual({});
  });

  test("another team's late job does not wait for a worker", async () => {
    const company = await createTestCompany(server);
    await createStaffedJob(company, { plannedStart: "2020-01-01" });

    expect(await getWaitingTitles(await company.addMember("worker"))).toEqual({});
  });

  test("a group holds its three most urgent items", async () => {
    const { admin } = await createTestCompany(server);
    for (const day of [4, 2, 3, 1]) await createJob(admin, { plannedStart: `2020-01-0${day}` });

    expect((await getDashboard(admin)).waiting).toMatchObject([
      {
        hasMore: true,
        items: [{ date: "2020-01-01" }, { date: "2020-01-02" }, { date: "2020-01-03" }],
      },
    ]);
  });
});

describe("set-up progress", () => {
  test("marks the steps that are done", async () => {
    const company = await createTestCompany(server);
    await createWarehouse(company.admin);
    await company.addMember("worker");

    expect((await getDashboard(company.admin)).setup).toEqual({
      hasWarehouse: true,
      hasMaterials: false,
      hasTeam: true,
    });
  });

  test("ends with the first job", async () => {
    const { admin } = await createTestCompany(server);
    await createJob(admin);

    expect(await getDashboard(admin)).not.toHaveProperty("setup");
  });
});
