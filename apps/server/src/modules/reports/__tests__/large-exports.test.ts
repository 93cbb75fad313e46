import { finished } from "node:stream/promises";

import { MAX_XLSX_ROW_COUNT } from "@ridgeboard/domain/reports/export-routes";
import { sql } from "kysely";
import { beforeAll, expect, test } from "vitest";

import {
  fetchExport,
  getOverview,
  readCsvExport,
} from "../../../../../../test/support/report-fixtures";
import { createTestCompany } from "../../../../../../test/support/test-company";
import { setUpTestServer } from "../../../../../../test/support/test-server";
import { copyToStream } from "../../../platform/database/copy-to-stream";
import { createCsvStream } from "../exports/create-csv-stream";

const ROW_COUNT = MAX_XLSX_ROW_COUNT + 1;

const server = setUpTestServer({ DATABASE_POOL_SIZE: "2" });
let admin, largeFileAdmin;

beforeAll(async () => {
  admin = await createAdminWithMaterials({ rowCount: ROW_COUNT, nameLength: 20 });
  // At 100 MB the file exceeds the socket buffers between PostgreSQL and the client, which Linux
  // grows to 72 MB in all, so an unread response stays unfinished.
  largeFileAdmin = await createAdminWithMaterials({ rowCount: 1000, nameLength: 50_000 });
});

test("XLSX is refused past its row limit", async () => {
  const response = await fetchExport(admin, "materials.xlsx");

  expect(response.status).toBe(422);
  expect(await response.json()).toMatchObject({
    code: "export_too_large",
    values: { max: MAX_XLSX_ROW_COUNT },
  });
});

test("CSV has no row limit", async () => {
  expect(await readCsvExport(admin, "materials")).toHaveLength(ROW_COUNT);
});

test("other requests are served while exports wait for their clients", async () => {
  const responses = [await openUnreadExport(), await openUnreadExport()];
  const otherCompany = await createTestCompany(server);

  expect(await getOverview(largeFileAdmin)).toMatchObject({ totalJobs: 0 });
  expect(await readCsvExport(otherCompany.admin, "materials")).toEqual([]);
  await Promise.all(responses.map((response) => response.body.cancel()));
});

test.each(["identity", "gzip"])(
  "a client that disconnects frees its connection (%s)",
  async (encoding) => {
    const response = await openUnreadExport(encoding);

    await response.body.cancel();

    await expect.poll(listExportProcessIds).toEqual([]);
  },
);

test("a lost database connection fails the download instead of ending it early", async () => {
  const response = await openUnreadExport();
  await expect.poll(listExportProcessIds).toHaveLength(1);
  const [processId] = await listExportProcessIds();

  await sql`select pg_terminate_backend(${processId})`.execute(server.database);

  await expect(response.body.pipeTo(new WritableStream())).rejects.toThrow();
});

test("a reader that stalls frees its connection", async () => {
  const statement = sql`copy (select generate_series(1, 100000000)) to stdout`;
  const columns = [{ key: "quantity", header: "Quantity", type: "number" }];

  const stalledExport = copyToStream(server.services.exportPool, statement, (csvRows) => {
    const stream = createCsvStream(columns, csvRows, 50);
    stream.read();
    return finished(stream);
  });

  await expect(stalledExport).rejects.toThrow("made no progress");
  await expect.poll(listExportProcessIds).toEqual([]);
});

async function createAdminWithMaterials({ rowCount, nameLength }) {
  const company = await createTestCompany(server);
  await sql`
    insert into materials (company_id, name, sku, unit, unit_price, search_text)
    select ${company.id}, repeat('ع', ${nameLength}::integer), index, 'box', 1, ''
    from generate_series(1, ${rowCount}::integer) index
  `.execute(server.database);
  return company.admin;
}

function openUnreadExport(encoding = "identity") {
  const headers = { "Accept-Encoding": encoding };
  return fetchExport(largeFileAdmin, "materials.csv", {}, { headers });
}

async function listExportProcessIds() {
  const { rows } = await sql`
    select pid from pg_stat_activity
    where datname = current_database() and backend_type = 'client backend'
      and state = 'active' and query ~ '^[[:space:]]*copy'
  `.execute(server.database);
  return rows.map((row) => row.pid);
}
