import { randomUUID } from "node:crypto";

import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { movementRoutes } from "@ridgeboard/domain/movements/movement-routes";
import { expect, test } from "vitest";

import { getStock } from "../support/inventory-fixtures";
import { getJob } from "../support/job-fixtures";
import { buildLine, createStockedJob, pullMaterial } from "../support/movement-fixtures";
import { createTestClient } from "../support/test-client";
import { describeContract, expectFieldError, expectRefusal } from "./describe-contract";

describeContract("requests", () => {
  test("refusals carry their HTTP status", async ({ server, company, admin }) => {
    const { worker, job, material, warehouse } = await createStockedJob(company, "10");
    const params = { id: job.id };
    const pull = { type: "pull", ...buildLine(material, warehouse, "11") };
    const responses = await Promise.all([
      createTestClient(server).fetch(jobRoutes.listJobs),
      worker.fetch(jobRoutes.deleteJob, { params }),
      admin.fetch(jobRoutes.updateJob, { params, body: { version: job.version + 1 } }),
      worker.fetch(movementRoutes.createMovement, { params, body: pull }),
    ]);
    expect(responses.map(({ status }) => status)).toEqual([401, 403, 409, 422]);
  });

  test("a missing X-Company-Id is a 400", async ({ admin }) => {
    const request = admin.call(jobRoutes.listJobs, {}, { companyId: undefined });
    await expectFieldError(request, 400, "X-Company-Id", "required");
  });

  test("another company's X-Company-Id is a 403", async ({ admin, createCompany }) => {
    const companyId = (await createCompany()).id;
    await expectRefusal(admin.call(jobRoutes.listJobs, {}, { companyId }), 403, "forbidden");
  });

  test("foreign, missing and malformed ids are 404s", async ({ admin, createCompany }) => {
    const { job } = await createStockedJob(await createCompany());
    for (const id of [job.id, randomUUID(), "not-an-id"]) {
      await expectRefusal(getJob(admin, { id }), 404, "not_found");
    }
  });

  test("a repeated key gets the first response and writes once", async ({ company, admin }) => {
    const setup = await createStockedJob(company, "100");
    const options = { idempotencyKey: randomUUID() };
    const firstResponse = await pullMaterial(setup.worker, setup, "40", options);
    expect(await pullMaterial(setup.worker, setup, "40", options)).toEqual(firstResponse);
    expect(await getStock(admin, setup.material)).toBe("60");
  });

  test("a repeated key with another body is a 422", async ({ company }) => {
    const setup = await createStockedJob(company);
    const options = { idempotencyKey: randomUUID() };
    await pullMaterial(setup.worker, setup, "40", options);
    await expectRefusal(
      pullMaterial(setup.worker, setup, "41", options),
      422,
      "idempotency_key_reused",
    );
  });
});
