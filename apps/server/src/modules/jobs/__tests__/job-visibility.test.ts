import { randomUUID } from "node:crypto";

import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import {
  createJob,
  createStaffedJob,
  getJob,
  updateJob,
} from "@ridgeboard/test/support/job-fixtures";
import { updateMember } from "@ridgeboard/test/support/people-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { expect, test } from "vitest";

const server = setUpTestServer();

async function listTitles(member) {
  const { items } = await member.call(jobRoutes.listJobs);
  return items.map((job) => job.title);
}

test.each([
  ["worker", ["Assigned"]],
  [["jobs.view"], ["Assigned"]],
  ["qc", ["Other", "Assigned"]],
  ["warehouse_manager", ["Other", "Assigned"]],
  [["jobs.edit"], ["Other", "Assigned"]],
  [
    ["jobs.view", "reports.view"],
    ["Other", "Assigned"],
  ],
])("the role %j lists %j", async (role, expectedTitles) => {
  const company = await createTestCompany(server);
  const member = await company.addMember(role);
  await createJob(company.admin, { title: "Assigned", memberIds: [member.id] });
  await createJob(company.admin, { title: "Other" });

  expect(await listTitles(member)).toEqual(expectedTitles);
});

test("a custom role lists the jobs that it created", async () => {
  const company = await createTestCompany(server);
  const planner = await company.addMember(["jobs.create"]);
  const { warehouseIds } = await createJob(company.admin, { title: "Other" });
  await createJob(planner, { title: "Created", warehouseIds });
  await createJob(planner, { title: "Both", warehouseIds, memberIds: [planner.id] });

  expect(await listTitles(planner)).toEqual(["Both", "Created"]);
});

test.each(["getJob", "listJobActivity", "getJobCompany"])(
  "%s gives one response for hidden, foreign, missing and malformed ids",
  async (routeName) => {
    const company = await createTestCompany(server);
    const worker = await company.addMember("worker");
    const hiddenJob = await createJob(company.admin);
    const foreignJob = await createJob((await createTestCompany(server)).admin);

    for (const id of [hiddenJob.id, foreignJob.id, randomUUID(), "42"]) {
      const response = await worker.fetch(jobRoutes[routeName], { params: { id } });

      expect([response.status, await response.json()]).toEqual([
        404,
        { code: "not_found", message: "The record does not exist" },
      ]);
    }
  },
);

test("a worker who is taken off the team loses the job", async () => {
  const { admin, worker, job } = await createStaffedJob(await createTestCompany(server));

  await updateJob(admin, job, { memberIds: [] });

  await expect(getJob(worker, job)).rejects.toMatchObject({ status: 404 });
  expect(await listTitles(worker)).toEqual([]);
});

test("a job link names the other company of the user that the job is in", async () => {
  const { admin } = await createTestCompany(server);
  const otherCompany = await createTestCompany(server, { name: "Coastal Roofs" });
  await otherCompany.addMember("worker", admin);
  const job = await createJob(otherCompany.admin, { memberIds: [admin.id] });

  expect(await admin.call(jobRoutes.getJobCompany, { params: { id: job.id } })).toEqual({
    companyId: otherCompany.id,
    companyName: "Coastal Roofs",
  });
});

test("a job link reveals nothing to a deactivated member", async () => {
  const { admin, worker, job } = await createStaffedJob(await createTestCompany(server));
  await updateMember(admin, worker.id, { active: false });

  await expect(
    worker.call(jobRoutes.getJobCompany, { params: { id: job.id } }),
  ).rejects.toMatchObject({ status: 404 });
});
