import { finished } from "node:stream/promises";

import { type CellObject, read, SSF, type WorkSheet } from "@e965/xlsx";
import { ApiError } from "@ridgeboard/domain/errors/api-error";
import {
  MAX_IMPORT_COLUMNS,
  MAX_UNPACKED_MEGABYTES,
} from "@ridgeboard/domain/imports/import-rules";
import { normalizeQuantity } from "@ridgeboard/domain/numbers/decimal";
import { fromBufferPromise } from "yauzl";

import {
  type Cell,
  createTooManyRowsError,
  EMPTY_CELL,
  isFilled,
  MAX_TABLE_ROWS,
  type TableRow,
} from "./table";

/** Excel keeps this many digits of a number, and replaces the rest with zeros. */
const SIGNIFICANT_DIGITS = 15;
/** Past this decimal place, a formula's result is floating-point noise: 100.1 - 100. */
const MAX_DECIMAL_PLACES = 9;
/** Zeros with optional literals, such as 000000, 00-000 or "RF-"0000. */
const CODE_FORMAT = /^(?:[0 -]|\\.|"[^"]*")+$/;

/** The rows of each visible sheet that has any, by the sheet's name. */
export async function readXlsx(bytes: Buffer): Promise<Map<string, TableRow[]>> {
  try {
    await assertUnpackedSize(bytes);
    const workbook = read(bytes, { dense: true, cellNF: true, cellHTML: false, sheetStubs: true });
    const sheets = workbook.SheetNames.filter(
      (_name, index) => !workbook.Workbook?.Sheets?.[index]?.Hidden,
    ).map((name) => [name, readSheet(workbook.Sheets[name])] as const);
    return new Map(sheets.filter(([, rows]) => rows.length > 0));
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError("import_format_unsupported");
  }
}

async function assertUnpackedSize(bytes: Buffer): Promise<void> {
  const archive = await fromBufferPromise(bytes);
  let unpackedBytes = 0;
  for await (const entry of archive.eachEntry()) {
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > MAX_UNPACKED_MEGABYTES * 1024 * 1024) {
      const values = { maxMegabytes: MAX_UNPACKED_MEGABYTES };
      throw new ApiError("import_unpacked_too_large", { values });
    }
    // The stream fails as soon as an entry exceeds its declared size.
    await finished((await archive.openReadStreamPromise(entry)).resume());
  }
}

function readSheet(sheet: WorkSheet | undefined): TableRow[] {
  if (!sheet) throw new ApiError("import_format_unsupported");
  const cellsByRow = new Map<number, Cell[]>();
  for (const [rowIndex, row] of Object.entries(sheet["!data"] ?? [])) {
    const cells = Array.from(row.slice(0, MAX_IMPORT_COLUMNS), convertCell);
    if (cells.some(isFilled)) cellsByRow.set(Number(rowIndex), cells);
    if (cellsByRow.size > MAX_TABLE_ROWS) throw createTooManyRowsError();
  }
  fillMergedCells(sheet, cellsByRow);
  return Array.from(cellsByRow, ([rowIndex, cells]) => ({ rowNumber: rowIndex + 1, cells }));
}

/** A cell that is merged over several rows applies to each, but only the first stores the value. */
function fillMergedCells(sheet: WorkSheet, cellsByRow: ReadonlyMap<number, Cell[]>): void {
  for (const { s: start, e: end } of sheet["!merges"] ?? []) {
    const cell = cellsByRow.get(start.r)?.[start.c];
    if (!cell?.text) continue;
    for (let rowIndex = start.r + 1; rowIndex <= end.r; rowIndex++) {
      const cells = cellsByRow.get(rowIndex);
      if (!cells || cells[start.c]?.text) break;
      while (cells.length < start.c) cells.push(EMPTY_CELL);
      cells[start.c] = cell;
    }
  }
}

function convertCell(cell: CellObject | undefined): Cell {
  if (!cell) return EMPTY_CELL;
  const { t: type, v: value, f: formula, z: format = "General" } = cell;
  const displayedText = (cell.w ?? String(value)).trim();
  if (type === "e") return { text: displayedText, error: "formula_error" };
  if (type === "z" || value === undefined) {
    return formula ? { text: `=${formula}`, error: "formula_error" } : EMPTY_CELL;
  }
  if (typeof value !== "number") return { text: String(value).trim() };
  return convertNumber(value, String(format), displayedText);
}

function convertNumber(value: number, format: string, displayedText: string): Cell {
  if (!Number.isFinite(value)) return { text: displayedText, error: "formula_error" };
  if (SSF.is_date(format)) return { text: displayedText || String(value), error: "date_cell" };
  if (displayedText.endsWith("%")) return { text: displayedText };

  const roundedValue = Number(value.toFixed(MAX_DECIMAL_PLACES));
  const number = normalizeQuantity(roundedValue.toPrecision(SIGNIFICANT_DIGITS));
  if (value >= 10 ** SIGNIFICANT_DIGITS)
    return { number, text: value.toExponential().toUpperCase() };
  const isFormattedCode = Number.isInteger(value)
    ? CODE_FORMAT.test(format)
    : Number(displayedText) === value;
  return { number, text: (isFormattedCode && displayedText) || number };
}
