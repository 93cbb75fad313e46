import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import {
  createJob,
  createStaffedJob,
  deleteJob,
  getJob,
} from "@ridgeboard/test/support/job-fixtures";
import {
  createStockedJob,
  pullMaterial,
  returnMaterial,
} from "@ridgeboard/test/support/movement-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { expect, test } from "vitest";

const server = setUpTestServer();

test("a job whose material is all returned can be deleted", async () => {
  const target = await createStockedJob(await createTestCompany(server));
  const { admin, job } = target;
  await pullMaterial(admin, target, "5");
  await returnMaterial(admin, target, "5");

  await deleteJob(admin, job);

  await expect(getJob(admin, job)).rejects.toMatchObject({ status: 404 });
  expect((await admin.call(jobRoutes.listJobs)).items).toEqual([]);
});

test("a job with material out cannot be deleted", async () => {
  const target = await createStockedJob(await createTestCompany(server));
  await pullMaterial(target.admin, target, "0.001");

  await expect(deleteJob(target.admin, target.job)).rejects.toMatchObject({
    code: "job_has_unreturned_materials",
  });
});

test("a completed job cannot be deleted", async () => {
  const { admin, job } = await createStaffedJob(await createTestCompany(server), {
    status: "completed",
  });

  await expect(deleteJob(admin, job)).rejects.toMatchObject({
    code: "completed_job_not_deletable",
  });
});

test("deleting needs jobs.delete", async () => {
  const { worker, job } = await createStaffedJob(await createTestCompany(server));

  await expect(deleteJob(worker, job)).rejects.toMatchObject({ code: "forbidden" });
});

test("the number of a deleted job is not reused", async () => {
  const { admin } = await createTestCompany(server);
  await deleteJob(admin, await createJob(admin));

  expect((await createJob(admin)).number).toBe(2);
});
