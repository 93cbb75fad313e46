import {
  type ColumnMapping,
  IMPORT_FIELDS,
  type ImportKind,
  KEY_FIELDS,
} from "@ridgeboard/domain/imports/import-rules";
import type { DecimalMark } from "@ridgeboard/domain/numbers/parse-number";

import type { ParsedRow } from "../parsed-file";
import { foldCode } from "../record-keys";
import { parseCell } from "./parse-cell";
import { inferNumberFormat, type NumberFormat } from "./parse-numbers";
import { createExcerpt, describeRow, getCell, isFilled, type TableRow } from "./table";

interface RowFormat {
  readonly kind: ImportKind;
  readonly header: TableRow | undefined;
  readonly mapping: ColumnMapping;
  /** In delimited text, a stray or missing delimiter shifts the cells after it. */
  readonly isDelimited: boolean;
  readonly decimalMark: DecimalMark | undefined;
  readonly excerptSeparator: string;
}

export function parseItemRows(rows: readonly TableRow[], format: RowFormat): ParsedRow[] {
  const { mapping, header } = format;
  const numberColumns = [mapping.unitPrice, mapping.quantity, mapping.minimumQuantity];
  const inferred = inferNumberFormat(
    rows.flatMap((row) => numberColumns.map((index) => getCell(row, index))),
  );
  const numberFormat = { ...inferred, decimalMark: format.decimalMark ?? inferred.decimalMark };
  const medianWidth = getMedianWidth(rows);
  const headerWidth = header?.cells.length ?? medianWidth;
  const titles = new Set(header?.cells.filter(isFilled).map((cell) => cell.text.toLowerCase()));

  const parsedRows = rows.map((row) => {
    if (format.isDelimited && isMisaligned(row, mapping, headerWidth, medianWidth)) {
      return rejectRow(row, "cell_count_mismatch", format);
    }
    if (row.cells.every(({ text }) => text === "" || titles.has(text.toLowerCase()))) {
      return rejectRow(row, "header_changed", format);
    }
    return parseRow(row, format, numberFormat);
  });
  markDuplicates(parsedRows, format.kind);
  return parsedRows;
}

function parseRow(row: TableRow, { kind, mapping }: RowFormat, format: NumberFormat): ParsedRow {
  const values: ParsedRow["values"] = {};
  const errors: ParsedRow["errors"] = [];
  for (const field of IMPORT_FIELDS[kind]) {
    const cell = getCell(row, mapping[field]);
    if (!isFilled(cell) && field !== KEY_FIELDS[kind]) continue;
    const result = parseCell(cell, field, kind, format);
    if (typeof result === "string") values[field] = result;
    else errors.push({ ...result, field, value: createExcerpt(cell.text) });
  }
  return { rowNumber: row.rowNumber, key: values[KEY_FIELDS[kind]] ?? "", values, errors };
}

/** Some programs end every row with a delimiter, and some omit a row's last cells when empty. */
function isMisaligned(
  row: TableRow,
  mapping: ColumnMapping,
  headerWidth: number,
  medianWidth: number,
): boolean {
  const width = row.cells.length;
  if (width < headerWidth) return /^[\p{N}\p{Sc}., ]+$/u.test(getCell(row, mapping.unit).text);
  return row.cells.slice(headerWidth).some(isFilled) || width > Math.max(headerWidth, medianWidth);
}

function getMedianWidth(rows: readonly TableRow[]): number {
  const widths = rows.map((row) => row.cells.length).sort((first, second) => first - second);
  return widths[Math.floor((widths.length - 1) / 2)] ?? 0;
}

function rejectRow(
  row: TableRow,
  code: "cell_count_mismatch" | "header_changed",
  { excerptSeparator }: RowFormat,
): ParsedRow {
  return {
    rowNumber: row.rowNumber,
    key: "",
    values: {},
    errors: [{ code, value: describeRow(row, excerptSeparator) }],
  };
}

function markDuplicates(rows: readonly ParsedRow[], kind: ImportKind): void {
  const firstRows = new Map<string, number>();
  for (const { key, rowNumber, errors } of rows) {
    if (key === "") continue;
    const foldedKey = foldCode(key);
    const firstRow = firstRows.get(foldedKey);
    if (firstRow === undefined) firstRows.set(foldedKey, rowNumber);
    else errors.push({ code: "duplicate_row", field: KEY_FIELDS[kind], values: { firstRow } });
  }
}
