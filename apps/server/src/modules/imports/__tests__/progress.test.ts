import { randomUUID } from "node:crypto";

import { importFile } from "@ridgeboard/test/support/import-fixtures";
import { openEventStream } from "@ridgeboard/test/support/notification-fixtures";
import { createTestClient } from "@ridgeboard/test/support/test-client";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { createWarehouse } from "@ridgeboard/test/support/warehouse-fixtures";
import { sql } from "kysely";
import { beforeEach, expect, onTestFinished, test } from "vitest";

import { readSettings } from "../../../platform/settings";
import { startServer } from "../../../start-server";
import { BATCH_SIZE } from "../batches";

const HEADERS = { materials: "Name,SKU,Unit,Price", equipment: "Name,Serial,Unit,Price" };
const POLL_OPTIONS = { timeout: 20_000 };

const server = setUpTestServer();
let company, warehouse;

beforeEach(async () => {
  company = await createTestCompany(server);
  warehouse = await createWarehouse(company.admin);
});

function importRows(kind, rowCount, { name = "Item", idempotencyKey = randomUUID() } = {}) {
  const rows = Array.from({ length: rowCount }, (_, index) => `${name},K-${index},roll,5`);
  const text = [HEADERS[kind], ...rows].join("\n");
  return importFile(company.admin, kind, text, { warehouseId: warehouse.id }, { idempotencyKey });
}

function pollWrittenRowCounts({ progressEvents }) {
  return expect.poll(() => progressEvents.map((event) => event.writtenRowCount), POLL_OPTIONS);
}

test.each(["materials", "equipment"])(
  "each batch of new or changed %s is reported",
  async (kind) => {
    await importRows(kind, 1, { name: "Old name" });
    const { progressEvents } = await openEventStream(company.admin);
    const idempotencyKey = randomUUID();
    const totalRowCount = BATCH_SIZE + 2;

    await importRows(kind, totalRowCount, { idempotencyKey });

    const expectedEvents = [0, BATCH_SIZE, BATCH_SIZE + 1, totalRowCount].map(
      (writtenRowCount) => ({
        idempotencyKey,
        writtenRowCount,
        totalRowCount,
      }),
    );
    await expect.poll(() => progressEvents.slice(-4), POLL_OPTIONS).toEqual(expectedEvents);
  },
);

test("progress arrives before the commit", async () => {
  const stream = await openEventStream(company.admin);
  let pendingImport;

  // The lock holds the import at its last statement.
  await server.database.transaction().execute(async (transaction) => {
    await sql`lock table idempotency_keys in exclusive mode`.execute(transaction);
    pendingImport = importRows("materials", 3);
    await pollWrittenRowCounts(stream).toEqual([0, 3]);
  });

  expect((await pendingImport).isApplied).toBe(true);
});

test("progress reaches a stream on another server", async () => {
  const otherServer = await startServer({ ...readSettings(server.settings), PORT: 0 });
  onTestFinished(() => otherServer.stop());
  const { accessToken, companyId } = company.admin;
  const stream = await openEventStream(createTestClient(otherServer, { accessToken, companyId }));

  await importRows("materials", 3);

  await pollWrittenRowCounts(stream).toEqual([0, 3]);
});

test("another member gets the change and no progress", async () => {
  const stream = await openEventStream(await company.addMember("admin"));

  await importRows("equipment", 3);

  await expect.poll(() => stream.topics, POLL_OPTIONS).toContain("equipment");
  expect(stream.progressEvents).toEqual([]);
});
