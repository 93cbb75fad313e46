import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { movementRoutes } from "@ridgeboard/domain/movements/movement-routes";
import { getStock } from "@ridgeboard/test/support/inventory-fixtures";
import { createJob } from "@ridgeboard/test/support/job-fixtures";
import { createStockedJob } from "@ridgeboard/test/support/movement-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { sql } from "kysely";
import { expect, test } from "vitest";

import { authenticateRequest } from "../../../platform/http/authenticate";
import { createBatchedCommand } from "../../../platform/http/batched-command";
import { createPulls } from "../create-pulls";

const server = setUpTestServer();
const executePull = createBatchedCommand(createPulls);

/** Two workers, each on a job of their own, and one material with a stock of 10. */
async function createTwoCrews() {
  const company = await createTestCompany(server);
  const first = await createStockedJob(company, "10");
  const worker = await company.addMember("worker");
  const job = await createJob(company.admin, {
    warehouseIds: [first.warehouse.id],
    memberIds: [worker.id],
  });
  return { first, second: { ...first, worker, job } };
}

async function buildRequest({ worker, job, material, warehouse, quantity, key }) {
  const route = movementRoutes.createMovement;
  const headers = {
    authorization: `Bearer ${worker.accessToken}`,
    "x-company-id": worker.companyId,
    "idempotency-key": key,
  };
  const actor = await authenticateRequest(server.database, route.access, headers);
  const params = { id: job.id };
  const body = { type: "pull", materialId: material.id, warehouseId: warehouse.id, quantity };
  const request = { method: route.method, headers, params, body };
  return { route, actor, params, body, request, reply: { header() {} }, services: server.services };
}

/** Starts the pulls in one turn of the event loop, which requests over HTTP cannot guarantee. */
async function executeTogether(pulls) {
  const requests = await Promise.all(pulls.map(buildRequest));
  return Promise.all(requests.map((request) => executePull(request).catch((error) => error)));
}

test("concurrent pulls of one company share a transaction", async () => {
  const { first, second } = await createTwoCrews();

  await executeTogether([
    { ...first, quantity: "1" },
    { ...second, quantity: "2" },
  ]);

  const { rows } = await sql`
    select count(*)::integer as pull_count from ledger_entries
    where material_id = ${first.material.id} and type = 'pull' group by xmin::text
  `.execute(server.database);
  expect(rows).toEqual([{ pullCount: 2 }]);
});

test("each pull of a batch is recorded for its own user and job", async () => {
  const { first, second } = await createTwoCrews();
  const { worker, job } = second;

  const [, response] = await executeTogether([
    { ...first, quantity: "1" },
    { ...second, quantity: "2" },
  ]);

  const input = { params: { id: job.id } };
  const movements = await worker.call(movementRoutes.listMovements, input);
  const activity = await worker.call(jobRoutes.listJobActivity, input);
  expect(movements.items).toMatchObject([
    { id: response.id, performedBy: worker.id, quantity: "2" },
  ]);
  expect(activity.items[0]).toMatchObject({ actorId: worker.id, payload: { quantity: "2" } });
});

test("pulls that exceed the stock only in sum get one refusal", async () => {
  const { first, second } = await createTwoCrews();

  const results = await executeTogether([
    { ...first, quantity: "6" },
    { ...second, quantity: "6" },
  ]);

  expect(results.filter((result) => result.code === "insufficient_stock")).toHaveLength(1);
  expect(await getStock(first.worker, first.material)).toBe("4");
});

test("a batch lends one user's access to a job to nobody else", async () => {
  const { first, second } = await createTwoCrews();

  const results = await executeTogether([
    { ...first, quantity: "1" },
    { ...second, job: first.job, quantity: "2" },
  ]);

  expect(results).toMatchObject([{ quantity: "1" }, { code: "not_found" }]);
});

test("a batch never spans two companies", async () => {
  const { first } = await createTwoCrews();
  const { admin: foreignAdmin } = await createTestCompany(server);

  const results = await executeTogether([
    { ...first, quantity: "1" },
    { ...first, worker: foreignAdmin, quantity: "2" },
  ]);

  expect(results).toMatchObject([{ quantity: "1" }, { code: "not_found" }]);
});

test("a key that is repeated within a batch pulls once", async () => {
  const { first } = await createTwoCrews();
  const pull = { ...first, quantity: "3", key: "1" };

  const [response, repeatedResponse] = await executeTogether([pull, pull]);

  expect(repeatedResponse).toEqual(response);
  expect(await getStock(first.worker, first.material)).toBe("7");
});
