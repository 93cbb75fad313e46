import { countBlockedStatements } from "@ridgeboard/test/support/count-blocked-statements";
import {
  createStockedMaterial,
  getStock,
  receiveStock,
  updateMaterial,
} from "@ridgeboard/test/support/inventory-fixtures";
import { advanceJob, createJob } from "@ridgeboard/test/support/job-fixtures";
import {
  buildLine,
  createStockedJob,
  listMovements,
  loadMaterials,
  pullMaterial,
  returnMaterial,
} from "@ridgeboard/test/support/movement-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { sql } from "kysely";
import { beforeEach, describe, expect, test } from "vitest";

const server = setUpTestServer();
let target, admin, worker, job, material, warehouse;

beforeEach(async () => {
  target = await createStockedJob(await createTestCompany(server), "20");
  ({ admin, worker, job, material, warehouse } = target);
});

/** Starts `callCount` calls at once and counts their outcomes by error code, or as "ok". */
async function countOutcomes(callCount, startCall) {
  const results = await Promise.allSettled(
    Array.from({ length: callCount }, (_value, index) => startCall(index)),
  );
  const counts = {};
  for (const result of results) {
    const outcome = result.status === "fulfilled" ? "ok" : result.reason.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

/** Queues the calls, in order, behind a lock on the stock level. Resolves with responses or errors. */
async function runInLockOrder(...startCalls) {
  const blocker = await server.database.startTransaction().execute();
  await sql`select from stock_levels where material_id = ${material.id} for no key update`.execute(
    blocker,
  );
  const outcomes = [];
  for (const startCall of startCalls) {
    outcomes.push(startCall().catch((error) => error));
    await expect
      .poll(() => countBlockedStatements(server), { timeout: 10_000 })
      .toBe(outcomes.length);
  }
  await blocker.commit().execute();
  return Promise.all(outcomes);
}

test("50 simultaneous pulls into five jobs on a stock of 20 give 20 movements", async () => {
  const jobs = await Promise.all(
    Array.from({ length: 5 }, () => createJob(admin, { warehouseIds: [warehouse.id] })),
  );

  const outcomes = await countOutcomes(50, (index) =>
    pullMaterial(admin, { ...target, job: jobs[index % jobs.length] }, "1"),
  );

  const movements = await Promise.all(jobs.map((eachJob) => listMovements(admin, eachJob)));
  expect(outcomes).toEqual({ ok: 20, insufficient_stock: 30 });
  expect(movements.flat()).toHaveLength(20);
  expect(await getStock(admin, material)).toBe("0");
});

test("simultaneous full returns return the line once", async () => {
  await pullMaterial(worker, target, "8");

  const outcomes = await countOutcomes(5, () => returnMaterial(worker, target, "8"));

  expect(outcomes).toEqual({ ok: 1, return_exceeds_net: 4 });
  expect(await getStock(admin, material)).toBe("20");
});

test("a pull that waits for a completion to commit is refused", async () => {
  await advanceJob(job, "qc", { teamMember: worker });
  const completion = await server.database.startTransaction().execute();
  await completion
    .updateTable("jobs")
    .set({ status: "completed" })
    .where("id", "=", job.id)
    .execute();

  const outcomes = countOutcomes(1, () => pullMaterial(worker, target, "1"));
  await expect.poll(() => countBlockedStatements(server), { timeout: 10_000 }).toBe(1);
  await completion.commit().execute();

  expect(await outcomes).toEqual({ job_materials_locked: 1 });
});

test("simultaneous loads of the same materials in opposite order do not deadlock", async () => {
  const materials = await Promise.all(
    Array.from({ length: 12 }, () => createStockedMaterial(admin, warehouse, "30")),
  );
  const lines = materials.map((eachMaterial) => buildLine(eachMaterial, warehouse, "1"));
  const otherJob = await createJob(admin, { warehouseIds: [warehouse.id] });

  const outcomes = await countOutcomes(30, (index) =>
    index % 2 === 0
      ? loadMaterials(admin, job, lines)
      : loadMaterials(admin, otherJob, lines.toReversed()),
  );

  expect(outcomes).toEqual({ ok: 30 });
});

test("two people who load the same plan at once load it once", async () => {
  const lines = [{ ...buildLine(material, warehouse, "5"), expectedNetQuantity: "0" }];

  const outcomes = await countOutcomes(2, (index) =>
    loadMaterials([worker, admin][index], job, lines),
  );

  expect(outcomes).toEqual({ ok: 1, net_quantity_changed: 1 });
  expect(await getStock(admin, material)).toBe("15");
});

test("a return at two prices does not deadlock with an edit of its material", async () => {
  await pullMaterial(worker, target, "1");
  await updateMaterial(admin, material, { unitPrice: "20.00" });
  await pullMaterial(worker, target, "1");
  const stock = [{ warehouseId: warehouse.id, minimumQuantity: "5" }];

  const outcomes = await runInLockOrder(
    () => returnMaterial(worker, target, "2"),
    () => updateMaterial(admin, material, { stock }),
  );

  expect(outcomes).toMatchObject([{ type: "return" }, { stock: [{ quantity: "20" }] }]);
});

test("a pull that waits for a delivery is charged the delivery's price", async () => {
  const lines = [{ materialId: material.id, quantity: "10", unitPrice: "20.00" }];

  const [, movement] = await runInLockOrder(
    () => receiveStock(admin, warehouse, lines),
    () => pullMaterial(worker, target, "30"),
  );

  expect(movement.unitPrice).toBe("20.00");
});

describe("a repeated Idempotency-Key", () => {
  const options = { idempotencyKey: "pull-1" };

  test.each(["5", "20"])("gets the first reply to a pull of %s", async (quantity) => {
    const firstReply = await pullMaterial(worker, target, quantity, options);

    expect(await pullMaterial(worker, target, quantity, options)).toEqual(firstReply);
    expect(await listMovements(worker, job)).toHaveLength(1);
  });

  test("gives one movement when ten requests arrive at once", async () => {
    const outcomes = await countOutcomes(10, () => pullMaterial(worker, target, "1", options));

    expect(outcomes).toEqual({ ok: 10 });
    expect(await getStock(admin, material)).toBe("19");
  });

  test("is refused with another body", async () => {
    await pullMaterial(worker, target, "1", options);

    await expect(pullMaterial(worker, target, "2", options)).rejects.toMatchObject({
      status: 422,
      code: "idempotency_key_reused",
    });
    expect(await getStock(admin, material)).toBe("19");
  });
});
