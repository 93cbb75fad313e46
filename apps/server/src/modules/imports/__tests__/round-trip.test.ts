import { read, utils, write } from "@e965/xlsx";
import { importRoutes } from "@ridgeboard/domain/imports/import-routes";
import { createEquipment } from "@ridgeboard/test/support/equipment-fixtures";
import { importFile } from "@ridgeboard/test/support/import-fixtures";
import { createStockedMaterial } from "@ridgeboard/test/support/inventory-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { createWarehouse } from "@ridgeboard/test/support/warehouse-fixtures";
import { beforeAll, describe, expect, test } from "vitest";

const NAMES_BY_KEY = {
  "004410": "=1+1",
  4410: "'=1+1",
  "1E+5": 'Pancake screw 3/4", zinc; 5\u00a0kg',
  "ع-١٢": "ألواح عزل",
  "-3": "Total",
  "A;-1": "a;=1+1;",
  "A;'-1": "a;'=1+1;",
};
const ROW_COUNT = Object.keys(NAMES_BY_KEY).length;
const EXPORTED_FIELDS = {
  materials: ["name", "sku", "unit", "unitPrice", "quantity"],
  equipment: ["name", "serial", "condition", "warehouse"],
};

const server = setUpTestServer();
let admin, yard;

beforeAll(async () => {
  ({ admin } = await createTestCompany(server));
  yard = await createWarehouse(admin);
  await createWarehouse(admin, { name: yard.name });
  for (const [key, name] of Object.entries(NAMES_BY_KEY)) {
    await createStockedMaterial(admin, yard, "1.255", { name, sku: key, unitPrice: "1250" });
    await createEquipment(admin, { name, serial: key, condition: "fair", warehouseId: yard.id });
  }
});

async function downloadFile(route, input) {
  return Buffer.from(await (await admin.fetch(route, input)).arrayBuffer());
}

describe.each(["en", "ar"])("in %s", (locale) => {
  describe.each([
    ["materials", "csv"],
    ["materials", "xlsx"],
    ["equipment", "csv"],
    ["equipment", "xlsx"],
  ])("the export %s.%s", (kind, format) => {
    const exportRoute = { method: "GET", path: `/exports/${kind}.${format}` };

    test("of all warehouses imports back unchanged", async () => {
      const bytes = await downloadFile(exportRoute, { query: { locale } });
      const { unchangedCount, layout } = await importFile(admin, kind, bytes);
      expect(layout.columns.flatMap(({ field }) => field ?? [])).toEqual(EXPORTED_FIELDS[kind]);
      expect(unchangedCount).toBe(ROW_COUNT);
    });

    test("of one warehouse is unchanged even as a count", async () => {
      const bytes = await downloadFile(exportRoute, { query: { locale, warehouseId: yard.id } });
      const query = { warehouseId: yard.id, countExisting: true, preview: true };
      expect((await importFile(admin, kind, bytes, query)).unchangedCount).toBe(ROW_COUNT);
    });
  });

  test.each([
    ["materials", ["Felt", "F-1", "roll", 12.5, 10, 2]],
    ["equipment", ["Drill", "D-1", "good"]],
  ])("every column of the filled %s template is read", async (kind, row) => {
    const workbook = read(
      await downloadFile(importRoutes.getImportTemplate, { params: { kind }, query: { locale } }),
    );
    utils.sheet_add_aoa(workbook.Sheets[workbook.SheetNames[0]], [row], { origin: "A2" });
    const report = await importFile(admin, kind, write(workbook, { type: "buffer" }), {
      warehouseId: yard.id,
      preview: true,
    });
    expect(report.layout.columns.filter(({ field }) => field)).toHaveLength(row.length);
    expect(report.createdCount).toBe(1);
  });
});

test("the template's SKU column is formatted as text", async () => {
  const bytes = await downloadFile(importRoutes.getImportTemplate, {
    params: { kind: "materials" },
  });
  const { Sheets, SheetNames } = read(bytes, { cellNF: true, sheetStubs: true });
  expect(Sheets[SheetNames[0]].B2.z).toBe("@");
});
