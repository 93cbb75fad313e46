import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from "@ridgeboard/domain/imports/import-rules";
import { materialRoutes } from "@ridgeboard/domain/inventory/material-routes";
import { auditRoutes } from "@ridgeboard/domain/people/audit-routes";
import { importFile } from "@ridgeboard/test/support/import-fixtures";
import {
  getMaterial,
  getStock,
  listMaterialHistory,
} from "@ridgeboard/test/support/inventory-fixtures";
import { createStockedJob, pullMaterial } from "@ridgeboard/test/support/movement-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { createWarehouse } from "@ridgeboard/test/support/warehouse-fixtures";
import { beforeEach, describe, expect, test } from "vitest";

const HEADER = "Name,SKU,Unit,Unit price,Quantity\n";
const NAILS_LINE = "Nails,N-1,box,8.00,40\n";

const server = setUpTestServer();
let company, admin, target, felt;

beforeEach(async () => {
  company = await createTestCompany(server);
  admin = company.admin;
  target = await createStockedJob(company, "100", { name: "Felt", sku: "004410", unit: "roll" });
  felt = target.material;
});

function importLines(lines, query = {}, { member = admin, ...options } = {}) {
  return importFile(
    member,
    "materials",
    HEADER + lines,
    { warehouseId: target.warehouse.id, ...query },
    options,
  );
}

async function searchMaterials(q) {
  return (await admin.call(materialRoutes.listMaterials, { query: { q } })).items;
}

function buildLines(rowCount) {
  return Array.from({ length: rowCount }, (_value, index) => `Screw,S-${index},box,1,2\n`);
}

describe("a preview", () => {
  test("lists what is new, changed and wrong by row and column", async () => {
    const lines = `${NAILS_LINE}Felt,004410,roll,13,5\nTape,T-1,roll,free,1`;
    expect(await importLines(lines, { preview: true })).toMatchObject({
      created: [{ row: 2, key: "N-1" }],
      updated: [{ row: 3, changes: [{ field: "unitPrice", previous: "12.50", value: "13.00" }] }],
      errors: [{ row: 4, column: "D", value: "free", code: "invalid_number" }],
    });
  });

  test("saves nothing", async () => {
    await importLines(NAILS_LINE, { preview: true });
    expect(await searchMaterials("nails")).toEqual([]);
  });

  test("counts every row but lists only the first hundred", async () => {
    const report = await importLines(buildLines(150).join(""), { preview: true });
    expect([report.createdCount, report.created.length]).toEqual([150, 100]);
  });

  test.each([
    ["Tape,4.00638E+12,roll,1,1", "scientific_notation"],
    ["Tape,4-Mar,roll,1,1", "date_cell"],
    ["Tape,Mar-25,roll,1,1", "date_cell"],
    ["Tape,04. Mrz,roll,1,1", "date_cell"],
    ["Tape,04-مارس,roll,1,1", "date_cell"],
    ["Tape,03/15/27,roll,1,1", "date_cell"],
    ["Tape,15/03/2027,roll,1,1", "date_cell"],
    ["Felt,4410,roll,12.50,1", "leading_zeros_lost"],
    ["Tape,T-1,roll,,1", "required"],
    ["Tape,T-1,,1,1\nGlue,G-1,,1,1", "default_unit_required"],
  ])("reports %j as %s", async (lines, code) => {
    expect((await importLines(lines, { preview: true })).errors).toMatchObject([{ code }]);
  });

  test("accepts a size such as 3/4 as a new SKU", async () => {
    const { created } = await importLines("Tape,3/4,roll,1,1", { preview: true });
    expect(created).toMatchObject([{ key: "3/4" }]);
  });

  test.each([
    ["en", "Total · 40"],
    ["ar", "Total، 40"],
  ])("quotes a skipped row with the separator of the locale %s", async (locale, text) => {
    const member = await company.addMember("warehouse_manager", { locale });
    const lines = `${NAILS_LINE}Total,,,,40`;
    const { skipped } = await importLines(lines, { preview: true }, { member });
    expect(skipped).toEqual([{ row: 3, text }]);
  });
});

test("a new item's quantity is opening stock in the ledger", async () => {
  await importLines(NAILS_LINE);
  const [nails] = await searchMaterials("nails");
  expect(await getStock(admin, nails, target.warehouse)).toBe("40");
  expect(await listMaterialHistory(admin, nails)).toMatchObject([{ type: "opening" }]);
});

test("a row's warehouse and minimum and the default unit are saved", async () => {
  const truck = await createWarehouse(admin, { name: "Truck 7" });
  const text = "Name,SKU,Price,Qty,Min,Warehouse\nNails,N-1,8,40,5,TRUCK 7";
  await importFile(admin, "materials", text, { defaultUnit: "box" });
  expect(await searchMaterials("nails")).toMatchObject([
    { unit: "box", stock: [{ warehouseId: truck.id, quantity: "40", minimumQuantity: "5" }] },
  ]);
});

test("one wrong row stops the whole import", async () => {
  await expect(importLines(`${NAILS_LINE}Tape,T-1,roll,free,1`)).rejects.toMatchObject({
    status: 422,
    fields: { "rows.3.unitPrice": { code: "invalid_number", values: { value: "free" } } },
  });
  expect(await searchMaterials("nails")).toEqual([]);
});

test("a second import changes nothing, whatever the case of the SKU and unit", async () => {
  await importLines(NAILS_LINE);
  expect(await importLines("Nails,n-1,BOX,8,40")).toMatchObject({ unchangedCount: 1 });
});

test("a list of SKUs and prices changes the prices and is audited", async () => {
  await importFile(admin, "materials", "SKU,Price\n004410,14");
  expect(await getMaterial(admin, felt)).toMatchObject({ name: "Felt", unitPrice: "14.00" });
  const { items } = await admin.call(auditRoutes.listAuditEntries, { query: {} });
  expect(items[0].payload).toMatchObject({ previousPrice: "12.50", price: "14.00" });
});

test("the unit of an item that has moved cannot change", async () => {
  await pullMaterial(admin, target, "1");
  await expect(importLines("Felt,004410,m²,12.50,")).rejects.toMatchObject({
    fields: { "rows.2.unit": { code: "unit_fixed" } },
  });
});

describe("an existing item's stock", () => {
  const FELT_LINE = "Felt,004410,roll,12.50,90";

  async function previewCount(query = {}) {
    const countQuery = { countExisting: true, ...query };
    const { stockFingerprint } = await importLines(FELT_LINE, { ...countQuery, preview: true });
    return { ...countQuery, stockFingerprint };
  }

  test("stays as it is by default", async () => {
    await importLines(FELT_LINE);
    expect(await getStock(admin, felt)).toBe("100");
  });

  test("is counted on request", async () => {
    await importLines(FELT_LINE, await previewCount());
    const [entry] = await listMaterialHistory(admin, felt);
    expect(entry).toMatchObject({ type: "count", quantityChange: "-10", balanceAfter: "90" });
  });

  test("is counted into a warehouse that never held it", async () => {
    const truck = await createWarehouse(admin, { name: "Truck 7" });
    await importLines(FELT_LINE, await previewCount({ warehouseId: truck.id }));
    expect(await getStock(admin, felt, truck)).toBe("90");
  });

  test("is not counted after a pull that followed the preview", async () => {
    const query = await previewCount();
    await pullMaterial(admin, target, "30");
    await expect(importLines(FELT_LINE, query)).rejects.toMatchObject({ status: 409 });
    expect(await getStock(admin, felt)).toBe("70");
  });

  test("keeps a pull that runs at the same time as the count", async () => {
    const query = await previewCount();
    const [count] = await Promise.allSettled([
      importLines(FELT_LINE, query),
      pullMaterial(admin, target, "30"),
    ]);
    expect(await getStock(admin, felt)).toBe(count.status === "fulfilled" ? "60" : "70");
  });

  test("is not counted without a preview", async () => {
    await expect(importLines(FELT_LINE, { countExisting: true })).rejects.toMatchObject({
      fields: { stockFingerprint: { code: "required" } },
    });
  });

  test("gives a retried count its first reply", async () => {
    const query = await previewCount();
    const firstReply = await importLines(FELT_LINE, query, { idempotencyKey: "count" });
    expect(await importLines(FELT_LINE, query, { idempotencyKey: "count" })).toEqual(firstReply);
  });
});

test("an idempotency key cannot be reused for another file", async () => {
  await importLines(NAILS_LINE, {}, { idempotencyKey: "import" });
  await expect(
    importLines("Tape,T-1,roll,1,1", {}, { idempotencyKey: "import" }),
  ).rejects.toMatchObject({
    code: "idempotency_key_reused",
  });
});

test("two imports of the same SKUs at once create each once", async () => {
  const lines = buildLines(2100);
  const reports = await Promise.all([
    importLines(lines.join("")),
    importLines(lines.toReversed().join("")),
  ]);
  expect(reports.map((report) => report.createdCount).sort()).toEqual([0, 2100]);
});

test.each([
  ["inventory.view", NAILS_LINE],
  ["inventory.edit", NAILS_LINE],
  ["inventory.create", "Felt,004410,roll,13,"],
])("a role with only %s cannot import %j", async (permission, line) => {
  const member = await company.addMember([permission]);
  await expect(importLines(line, {}, { member })).rejects.toMatchObject({ code: "forbidden" });
});

test("another company's warehouse is not found", async () => {
  const { admin: member } = await createTestCompany(server);
  await expect(importLines(NAILS_LINE, {}, { member })).rejects.toMatchObject({ status: 404 });
});

test("another company's SKU is a new item", async () => {
  const { admin: member } = await createTestCompany(server);
  const report = await importFile(member, "materials", `${HEADER}Felt,004410,roll,1,`);
  expect(report.createdCount).toBe(1);
});

test.each([
  ["import_too_many_rows", buildLines(MAX_IMPORT_ROWS + 1).join("")],
  ["file_too_large", "x".repeat(MAX_IMPORT_BYTES)],
])("a file past a limit gets %s", async (code, lines) => {
  await expect(importLines(lines)).rejects.toMatchObject({ status: 413, code });
});
