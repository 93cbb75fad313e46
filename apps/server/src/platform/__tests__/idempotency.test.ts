import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { memberRoutes } from "@ridgeboard/domain/people/member-routes";
import { warehouseRoutes } from "@ridgeboard/domain/warehouses/warehouse-routes";
import { createStaffedJob } from "@ridgeboard/test/support/job-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { sql } from "kysely";
import { expect, test } from "vitest";

import { deleteExpiredIdempotencyKeysTask } from "../http/idempotency";

const server = setUpTestServer();

function createWithKey(member, name = "Main Yard") {
  return member.call(warehouseRoutes.createWarehouse, { body: { name } }, { idempotencyKey: "1" });
}

test("concurrent requests with one key write once and get the same response", async () => {
  const { admin } = await createTestCompany(server);

  const responses = await Promise.all(Array.from({ length: 10 }, () => createWithKey(admin)));

  const { items } = await admin.call(warehouseRoutes.listWarehouses);
  expect(items).toHaveLength(1);
  expect(responses).toEqual(Array(10).fill(items[0]));
});

test("the same key with another body is refused", async () => {
  const { admin } = await createTestCompany(server);
  await createWithKey(admin, "Main Yard");

  await expect(createWithKey(admin, "East Yard")).rejects.toMatchObject({
    status: 422,
    code: "idempotency_key_reused",
  });
});

test("a key belongs to its user", async () => {
  const company = await createTestCompany(server);
  const manager = await company.addMember("warehouse_manager");
  await createWithKey(company.admin, "Main Yard");

  expect(await createWithKey(manager, "East Yard")).toMatchObject({ name: "East Yard" });
});

test("a key belongs to its company", async () => {
  const { admin } = await createTestCompany(server);
  const otherCompany = await createTestCompany(server);
  await createWithKey(admin);

  const warehouse = await createWithKey(await otherCompany.addMember("admin", admin));

  expect(warehouse.companyId).toBe(otherCompany.id);
});

test("permissions are checked before a response is replayed", async () => {
  const company = await createTestCompany(server);
  const manager = await company.addMember("warehouse_manager");
  await createWithKey(manager);
  await server.database
    .updateTable("memberships")
    .set({ roleId: await company.getRoleId("worker") })
    .where("userId", "=", manager.id)
    .execute();

  await expect(createWithKey(manager)).rejects.toMatchObject({ code: "forbidden" });
});

test("a repeated DELETE gets the first response", async () => {
  const { admin } = await createTestCompany(server);
  const input = { params: { id: (await createWithKey(admin)).id } };
  const options = { idempotencyKey: "2" };
  const response = await admin.call(warehouseRoutes.archiveWarehouse, input, options);

  expect(await admin.call(warehouseRoutes.archiveWarehouse, input, options)).toEqual(response);
});

test("a key can be used again after 7 days", async () => {
  const { admin } = await createTestCompany(server);
  await createWithKey(admin, "Main Yard");
  await sql`update idempotency_keys set created_at = now() - interval '7 days 1 minute'`.execute(
    server.database,
  );

  await deleteExpiredIdempotencyKeysTask.run(server.services);

  expect(await createWithKey(admin, "East Yard")).toMatchObject({ name: "East Yard" });
});

test("only a replayed response has the Idempotent-Replayed header", async () => {
  const { admin } = await createTestCompany(server);
  const input = { body: { name: "Main Yard" } };
  const options = { idempotencyKey: "1" };

  const firstResponse = await admin.fetch(warehouseRoutes.createWarehouse, input, options);
  const secondResponse = await admin.fetch(warehouseRoutes.createWarehouse, input, options);

  expect(firstResponse.headers.get("Idempotent-Replayed")).toBeNull();
  expect(secondResponse.headers.get("Idempotent-Replayed")).toBe("true");
});

test("a repeat gets the first response after a record in its body became unavailable", async () => {
  const { admin, addMember } = await createTestCompany(server);
  const worker = await addMember("worker");
  const body = {
    title: "Reroof",
    address: "12 Mill Lane",
    customerName: "Dana Ortiz",
    plannedStart: "2027-03-01",
    warehouseIds: [(await createWithKey(admin)).id],
    memberIds: [worker.id],
  };
  const job = await admin.call(jobRoutes.createJob, { body }, { idempotencyKey: "2" });
  await admin.call(memberRoutes.updateMember, {
    params: { id: worker.id },
    body: { active: false },
  });

  expect(await admin.call(jobRoutes.createJob, { body }, { idempotencyKey: "2" })).toEqual(job);
});

test("a response is not replayed once its job is hidden from the caller", async () => {
  const company = await createTestCompany(server);
  const { job, worker } = await createStaffedJob(company);
  const params = { id: job.id };
  const input = { params, body: { to: "in_progress", version: job.version } };
  const { version } = await worker.call(jobRoutes.transitionJob, input, { idempotencyKey: "1" });
  await company.admin.call(jobRoutes.updateJob, { params, body: { memberIds: [], version } });

  await expect(
    worker.call(jobRoutes.transitionJob, input, { idempotencyKey: "1" }),
  ).rejects.toMatchObject({ status: 404 });
});
