import { dashboardRoutes } from "@ridgeboard/domain/dashboard/dashboard-routes";
import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { expect, test } from "vitest";

import {
  createJob,
  createStaffedJob,
  deleteJob,
  getJob,
  listActivity,
  sendJobToQc,
  startJob,
  updateJob,
} from "../support/job-fixtures";
import { createStockedJob, pullMaterial } from "../support/movement-fixtures";
import { describeContract, expectFieldError, expectRefusal } from "./describe-contract";

describeContract("jobs", () => {
  test("a new job is Created and costs nothing", async ({ admin }) => {
    expect(await createJob(admin)).toMatchObject({
      number: 1,
      status: "created",
      cost: "0.00",
      version: 1,
      plannedStart: "2099-03-01",
      createdBy: admin.id,
    });
  });

  test.for(["warehouseIds", "memberIds"])(
    "foreign %s are a 404",
    async (field, { admin, createCompany }) => {
      const { job: foreignJob } = await createStaffedJob(await createCompany());
      const fields = { [field]: foreignJob[field] };
      await expectFieldError(createJob(admin, fields), 404, field, "not_found");
      await expectFieldError(
        updateJob(admin, await createJob(admin), fields),
        404,
        field,
        "not_found",
      );
    },
  );

  test("a filtered list is newest first", async ({ admin }) => {
    for (const title of ["Barn roof", "Garage", "Barn gutters"]) await createJob(admin, { title });
    await startJob(admin, await createJob(admin, { title: "Barn skylight" }));
    const page = await admin.call(jobRoutes.listJobs, { query: { q: "barn", status: "created" } });
    expect(page.items.map(({ title }) => title)).toEqual(["Barn gutters", "Barn roof"]);
  });

  test("a worker sees only assigned jobs", async ({ company, admin }) => {
    const { worker, job } = await createStaffedJob(company);
    const otherJob = await createJob(admin);
    expect(await worker.call(jobRoutes.listJobs)).toMatchObject({ items: [{ id: job.id }] });
    await expectRefusal(getJob(worker, otherJob), 404, "not_found");
  });

  test("an edit from a stale version is a 409", async ({ admin }) => {
    const job = await createJob(admin);
    expect(await updateJob(admin, job, { title: "Barn" })).toMatchObject({ version: 2 });
    await expectRefusal(updateJob(admin, job, { title: "Garage" }), 409, "version_conflict");
  });

  test("transitions are logged newest first", async ({ company }) => {
    const { worker, job } = await createStaffedJob(company, { status: "completed" });
    const activity = await listActivity(worker, job);
    expect(activity.map(({ kind }) => kind)).toEqual([
      "qc_approved",
      "job_sent_to_qc",
      "job_started",
      "job_created",
    ]);
  });

  test("skipping a status is a 409", async ({ company }) => {
    const { worker, job } = await createStaffedJob(company);
    await expectRefusal(sendJobToQc(worker, job), 409, "invalid_state");
  });

  test("Send to QC by an admin outside the team is a 403", async ({ company, admin }) => {
    const { job } = await createStaffedJob(company, { status: "in_progress" });
    await expectRefusal(sendJobToQc(admin, job), 403, "forbidden");
  });

  test("deleting a completed job is a 409", async ({ company, admin }) => {
    const { job } = await createStaffedJob(company, { status: "completed" });
    await expectRefusal(deleteJob(admin, job), 409, "completed_job_not_deletable");
  });

  test("deleting a job with material out is a 422", async ({ company, admin }) => {
    const setup = await createStockedJob(company);
    await pullMaterial(setup.worker, setup, "1");
    await expectRefusal(deleteJob(admin, setup.job), 422, "job_has_unreturned_materials");
  });

  test("the dashboard has Overall Cost only with reports.view", async ({ company, admin }) => {
    const setup = await createStockedJob(company);
    await pullMaterial(setup.worker, setup, "40");
    expect(await admin.call(dashboardRoutes.getDashboard)).toMatchObject({
      totalJobs: 1,
      activeJobs: 1,
      completedJobs: 0,
      overallCost: "500.00",
    });
    expect(await setup.worker.call(dashboardRoutes.getDashboard)).not.toHaveProperty("overallCost");
  });
});
