import { text } from "node:stream/consumers";

import { read as readWorkbook } from "@e965/xlsx";
import { reportRoutes } from "@ridgeboard/domain/reports/report-routes";
import fc from "fast-check";
import { sql } from "kysely";
import Papa from "papaparse";
import { beforeEach, describe, expect, test } from "vitest";

import {
  assignEquipment,
  createEquipment,
} from "../../../../../../test/support/equipment-fixtures";
import { createMaterial } from "../../../../../../test/support/inventory-fixtures";
import { createStockedJob } from "../../../../../../test/support/movement-fixtures";
import {
  fetchExport,
  insertMovement,
  readCsvExport,
} from "../../../../../../test/support/report-fixtures";
import { createTestCompany } from "../../../../../../test/support/test-company";
import { setUpTestServer } from "../../../../../../test/support/test-server";
import { createWarehouse } from "../../../../../../test/support/warehouse-fixtures";
import { copyToStream } from "../../../platform/database/copy-to-stream";
import { buildCopyStatement } from "../exports/build-copy-statement";
import { unescapeFormula } from "../exports/formula-escaping";

const server = setUpTestServer();
let admin;
let target;

beforeEach(async () => {
  const company = await createTestCompany(server, { timeZone: "Asia/Riyadh" });
  admin = company.admin;
  target = await createStockedJob(company, "100", { name: "=1+1", sku: "004410", unit: "لفة" });
  await insertMovement(server, target, "10", "2026-01-31T08:00:00Z");
  await insertMovement(server, target, "-3", "2026-01-31T22:30:00Z");
});

test("in CSV a name is never a formula, and a return stays a number", async () => {
  const rows = await readCsvExport(admin, "movements");

  expect(rows[1]).toMatchObject({
    Material: "'=1+1",
    SKU: "004410",
    Quantity: "-3",
    Cost: "-37.50",
  });
});

test.each(['Screw 3/4"', "Nails, coil", "Tape; 50 mm", "ألواح عزل"])(
  "CSV keeps the name %s",
  async (name) => {
    await createEquipment(admin, { name });

    expect(await readCsvExport(admin, "equipment")).toMatchObject([{ Name: name }]);
  },
);

test.each([
  ["a;=1+1;", "a;'=1+1;"],
  ['a;"=1+1', `a;'"=1+1`],
  ["a;+1; @2", "a;'+1;' @2"],
])("CSV escapes the formula after a semicolon in %s", async (name, expectedName) => {
  await createEquipment(admin, { name });

  expect(await readCsvExport(admin, "equipment")).toMatchObject([{ Name: expectedName }]);
});

test("a CSV header escapes the formula after a semicolon in a warehouse name", async () => {
  await createWarehouse(admin, { name: "a;=1+1;" });

  expect(await (await fetchExport(admin, "materials.csv")).text()).toContain("a;'=1+1;");
});

test("CSV is compressed, and a small JSON response is not", async () => {
  const csvResponse = await fetchExport(admin, "movements.csv");
  const jsonResponse = await admin.fetch(reportRoutes.listMovements);

  expect(csvResponse.headers.get("Content-Encoding")).toBe("gzip");
  expect(jsonResponse.headers.get("Content-Encoding")).toBeNull();
});

test("CSV starts with a byte-order mark", async () => {
  const response = await fetchExport(admin, "materials.csv");

  expect(Buffer.from(await response.arrayBuffer()).toString()).toMatch(/^\ufeffName,SKU,/);
});

test("XLSX cells have the type of their column", async () => {
  const { Movements: sheet } = (await readXlsxExport("movements")).Sheets;

  expect(sheet).toMatchObject({
    A3: { t: "n", w: "2026-02-01 01:30" },
    E3: { t: "s", v: "=1+1" },
    F3: { t: "s", v: "004410" },
    H3: { t: "n", v: -3 },
    I3: { t: "s", v: "لفة" },
    K3: { t: "n", v: -37.5 },
  });
  expect(sheet.E3.f).toBeUndefined();
});

test("an Arabic reader gets Arabic headers and labels on a right-to-left sheet", async () => {
  await server.database
    .updateTable("users")
    .set({ locale: "ar" })
    .where("id", "=", admin.id)
    .execute();

  const workbook = await readXlsxExport("jobs");

  expect(workbook.Sheets["المشاريع"]).toMatchObject({ E1: { v: "الحالة" }, E2: { v: "جديد" } });
  expect(workbook.Workbook.Views[0].RTL).toBe(true);
});

test("materials have one row per SKU, with a column per warehouse", async () => {
  const truck = await createWarehouse(admin, { name: "Truck 2" });
  const stock = [
    { warehouseId: target.warehouse.id, quantity: "4" },
    { warehouseId: truck.id, quantity: "1.5" },
  ];
  await createMaterial(admin, { name: "Primer", stock });

  expect(await readCsvExport(admin, "materials")).toMatchObject([
    { SKU: "004410", Quantity: "93", "At Main Yard": "93", "At Truck 2": "" },
    { Name: "Primer", Quantity: "5.5", "At Main Yard": "4", "At Truck 2": "1.5" },
  ]);
});

test("equipment lists its holder and due date", async () => {
  const equipment = await createEquipment(admin, { serial: "0071" });
  const usage = await assignEquipment(admin, target.worker, equipment);

  expect(await readCsvExport(admin, "equipment")).toEqual([
    {
      Name: "Hot-air welder",
      Serial: "0071",
      Condition: "Good",
      Warehouse: "Main Yard",
      Status: "Assigned",
      Holder: target.worker.displayName,
      "Expected return": usage.expectedReturn,
    },
  ]);
});

test.each(["materials", "equipment", "jobs", "movements"])(
  "warehouseId filters %s",
  async (dataset) => {
    await createEquipment(admin, { warehouseId: target.warehouse.id });
    const unusedWarehouse = await createWarehouse(admin, { name: "Truck 2" });

    expect(await readCsvExport(admin, dataset, { warehouseId: target.warehouse.id })).not.toEqual(
      [],
    );
    expect(await readCsvExport(admin, dataset, { warehouseId: unusedWarehouse.id })).toEqual([]);
  },
);

test("another company's warehouse is not found", async () => {
  const { admin: foreignAdmin } = await createTestCompany(server);

  const response = await fetchExport(foreignAdmin, "materials.csv", {
    warehouseId: target.warehouse.id,
  });

  expect(response.status).toBe(404);
});

test("an empty XLSX export still has its headers", async () => {
  const { Equipment: sheet } = (await readXlsxExport("equipment")).Sheets;

  expect(sheet.A1.v).toBe("Name");
});

describe("any text, passed to COPY as a parameter", () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(..."'=+-@＝ \t\r\n1aب\\\",;$.") });
  const texts = fc.sample(textArbitrary, { numRuns: 1000, seed: 1 });

  function exportCsv() {
    const source = {
      columns: [{ key: "name", type: "text" }],
      rowQuery: sql`select unnest(array[${sql.join(texts)}]) as name`,
    };
    return copyToStream(server.services.exportPool, buildCopyStatement(source), text);
  }

  async function exportTexts() {
    const csv = await exportCsv();
    return Papa.parse<string[]>(csv.trimEnd(), { delimiter: ",", newline: "\n" }).data.flat();
  }

  test("never starts a formula", async () => {
    expect((await exportTexts()).filter((cell) => /^\s*[=+\-@＝]/.test(cell))).toEqual([]);
  });

  test("never starts a formula when the file is split at semicolons", async () => {
    const cells = (await exportCsv()).replaceAll('"', "").split(";");

    expect(cells.filter((cell) => /^ *[=+\-@＝]/.test(cell))).toEqual([]);
  });

  test("is restored by unescaping", async () => {
    expect((await exportTexts()).map(unescapeFormula)).toEqual(texts);
  });
});

async function readXlsxExport(dataset) {
  const response = await fetchExport(admin, `${dataset}.xlsx`);
  return readWorkbook(await response.arrayBuffer());
}
