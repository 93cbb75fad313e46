import {
  type ColumnMapping,
  type ImportKind,
  KEY_FIELDS,
} from "@ridgeboard/domain/imports/import-rules";

import { getCell, isFilled, type TableRow } from "./table";
import { isTotalLabel } from "./vocabulary";

/** An item whose line uses another delimiter than the rest of the file. */
const UNSPLIT_ROW = /[;\t|]|,.*,/;

interface TableStructure {
  readonly kind: ImportKind;
  readonly header: TableRow | undefined;
  readonly mapping: ColumnMapping;
}

/** Sets repeated headers, totals, headings and notes aside. An ambiguous row stays an item. */
export function separateItemRows(
  rows: readonly TableRow[],
  structure: TableStructure,
): { itemRows: TableRow[]; skippedRows: TableRow[] } {
  const itemRows: TableRow[] = [];
  const skippedRows: TableRow[] = [];
  const footerIndex = findFooterIndex(rows);
  for (const [index, row] of rows.entries()) {
    const isSkipped =
      index >= footerIndex ||
      isRepeatedHeader(row, structure) ||
      isTotalRow(row, structure) ||
      isHeading(row, structure);
    (isSkipped ? skippedRows : itemRows).push(row);
  }
  return { itemRows, skippedRows };
}

/** The footer is the single-cell rows at the end that an empty row separates from the table. */
function findFooterIndex(rows: readonly TableRow[]): number {
  const lastItemIndex = rows.findLastIndex((row) => row.cells.filter(isFilled).length > 1);
  const footerIndex = rows.findIndex(
    (row, index) =>
      index > lastItemIndex && row.rowNumber - 1 > (rows[index - 1]?.rowNumber ?? Infinity),
  );
  return footerIndex === -1 ? rows.length : footerIndex;
}

function isRepeatedHeader(row: TableRow, { header }: TableStructure): boolean {
  if (!header) return false;
  return header.cells.every(
    (title, index) => title.text.toLowerCase() === getCell(row, index).text.toLowerCase(),
  );
}

/** An item may itself be called "Total", but then it has both a name and a code. */
function isTotalRow(row: TableRow, { kind, mapping }: TableStructure): boolean {
  const key = getCell(row, mapping[KEY_FIELDS[kind]]).text;
  const name = getCell(row, mapping.name).text;
  if (key && name) return false;
  return isTotalLabel(key || name || (row.cells.find(isFilled)?.text ?? ""));
}

/** A comment line, or a lone text such as "Shingles" in a table whose items fill several cells. */
function isHeading(row: TableRow, { mapping }: TableStructure): boolean {
  const [cell, secondCell] = row.cells.filter(isFilled);
  if (!cell || secondCell) return false;
  if (cell.text.startsWith("# ")) return true;
  const isPriceList = typeof mapping.name === "number" && typeof mapping.unitPrice === "number";
  const isCode = /^\S*$/.test(cell.text) && /\p{N}/u.test(cell.text);
  return isPriceList && !isCode && !UNSPLIT_ROW.test(cell.text);
}
