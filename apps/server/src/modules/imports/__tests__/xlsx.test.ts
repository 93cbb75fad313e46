import { utils, write } from "@e965/xlsx";
import { expect, test } from "vitest";

import { parseFile, readRows } from "./parse-file";

const HEADER = ["SKU", "Price"];
const CENTRAL_DIRECTORY_SIGNATURE = "PK\x01\x02";
const UNPACKED_SIZE_OFFSET = 24;

function buildWorkbook(rowsBySheet, sheetProperties = {}) {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(rowsBySheet)) {
    utils.book_append_sheet(workbook, { ...utils.aoa_to_sheet(rows), ...sheetProperties }, name);
  }
  return write(workbook, { type: "buffer", compression: true });
}

function buildWorkbookDeclaring(unpackedBytes) {
  const bytes = buildWorkbook({ Items: [HEADER, ["A", 1]] });
  bytes.writeUInt32LE(
    unpackedBytes,
    bytes.indexOf(CENTRAL_DIRECTORY_SIGNATURE) + UNPACKED_SIZE_OFFSET,
  );
  return bytes;
}

test.each([
  ["float noise", ["A", 1.1 * 3], { unitPrice: "3.30" }],
  ["a formula's result", ["A", { t: "n", v: 100.1 - 100, f: "100.1-100" }], { unitPrice: "0.10" }],
  ["a price stored as text", ["A", "12,50"], { unitPrice: "12.50" }],
  ["a zero-padded SKU", [{ t: "n", v: 4410, z: "000000" }, 1], { sku: "004410" }],
  ["a 13-digit SKU", [4006381333931, 1], { sku: "4006381333931" }],
  ["a SKU past Excel's precision", [1234567890123450000, 1], { sku: "1.23456789012345E+18" }],
  ["decimals that the format hides", ["A", { t: "n", v: 1.255, z: "0.00" }], ["price_too_precise"]],
  ["a date", [{ t: "n", v: 46085, z: "d-mmm" }, 1], ["date_cell"]],
  ["a percentage", ["A", { t: "n", v: 0.15, z: "0%" }], ["invalid_number"]],
  ["a failed formula", ["A", { t: "e", v: 0x2a }], ["formula_error"]],
  ["a formula without a result", ["A", { t: "n", f: "1+1" }], ["formula_error"]],
])("reads %s", async (_title, row, expected) => {
  expect(await readRows(buildWorkbook({ Items: [HEADER, row] }))).toMatchObject([expected]);
});

test("a cell that is merged over two rows applies to both", async () => {
  const merges = { "!merges": [utils.decode_range("B2:B3")] };
  const rows = await readRows(buildWorkbook({ Items: [HEADER, ["A", 5], ["B"]] }, merges));
  expect(rows.map((row) => row.unitPrice)).toEqual(["5.00", "5.00"]);
});

test("the only sheet with a table is chosen", async () => {
  const { layout } = await parseFile(
    buildWorkbook({ Cover: [["Prices"]], Items: [HEADER, ["A", 1]] }),
  );
  expect(layout).toMatchObject({ sheets: ["Cover", "Items"], sheet: "Items" });
});

test("two sheets with tables raise a question that `sheet` answers", async () => {
  const bytes = buildWorkbook({ Old: [HEADER, ["A", 1]], New: [HEADER, ["A", 2]] });
  expect((await parseFile(bytes)).questions).toEqual([{ code: "sheet_required" }]);
  expect(await readRows(bytes, { sheet: "New" })).toEqual([{ sku: "A", unitPrice: "2.00" }]);
});

test.each([
  [
    "past the unpacked limit",
    buildWorkbookDeclaring(65 * 1024 * 1024),
    "import_unpacked_too_large",
  ],
  ["larger than it declares", buildWorkbookDeclaring(1), "import_format_unsupported"],
  ["truncated", buildWorkbook({ Items: [HEADER] }).subarray(0, 900), "import_format_unsupported"],
  ["in the .xls format", Buffer.from("d0cf11e0a1b11ae1", "hex"), "import_format_unsupported"],
])("a workbook that is %s is refused", async (_title, bytes, code) => {
  await expect(parseFile(bytes)).rejects.toMatchObject({ code });
});
