import type { ExportColumn, ExportRow } from "./export-columns";
import { escapeFormula } from "./formula-escaping";

/** Without it Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = "\ufeff";
/** Spreadsheets in some regions also split a line at a semicolon or a tab. */
const NEEDS_QUOTES = /[",;\t\r\n]/;

export function writeCsvHeader(columns: readonly ExportColumn[]): string {
  return BYTE_ORDER_MARK + writeLine(columns.map(({ header }) => writeText(header)));
}

export function writeCsvRows(columns: readonly ExportColumn[], rows: readonly ExportRow[]): string {
  return rows.map((row) => writeLine(columns.map((column) => writeCell(row, column)))).join("");
}

function writeLine(cells: readonly string[]): string {
  return `${cells.join(",")}\r\n`;
}

function writeCell(row: ExportRow, { key, type }: ExportColumn): string {
  const value = row[key] ?? "";
  return type === "text" ? writeText(value) : value;
}

function writeText(text: string): string {
  const cell = escapeFormula(text);
  return NEEDS_QUOTES.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell;
}
