import { type Options, stringify } from "csv-stringify/sync";

import type { ExportColumn, ExportRow } from "./export-columns";
import { escapeFormula } from "./formula-escaping";

/** Spreadsheets in some regions also split a line at a semicolon or a tab. */
const CSV_OPTIONS: Options = { record_delimiter: "windows", quoted_match: /[;\t\r\n]/ };

/** Starts with a byte-order mark, without which Excel does not read the file as UTF-8. */
export function writeCsvHeader(columns: readonly ExportColumn[]): string {
  const headers = columns.map(({ header }) => escapeFormula(header));
  return stringify([headers], { ...CSV_OPTIONS, bom: true });
}

export function writeCsvRows(columns: readonly ExportColumn[], rows: readonly ExportRow[]): string {
  const records = rows.map((row) =>
    columns.map(({ key, type }) => {
      const value = row[key] ?? "";
      return type === "text" ? escapeFormula(value) : value;
    }),
  );
  return stringify(records, CSV_OPTIONS);
}
