import { ApiError } from "@ridgeboard/domain/errors/api-error";
import { MAX_XLSX_ROW_COUNT } from "@ridgeboard/domain/reports/export-routes";
import Papa from "papaparse";
import writeXlsxFile, { type Cell } from "write-excel-file/node";

import type { CellType, ExportColumn } from "./export-columns";
import { unescapeFormula } from "./formula-escaping";

export interface XlsxInput {
  readonly sheetName: string;
  readonly isRightToLeft: boolean;
  readonly columns: readonly ExportColumn[];
  /** The output of `buildCopyStatement`. */
  readonly csvRows: string;
}

/** CPU-bound: for more than a few rows, run it in the worker pool. */
export function writeXlsx(input: XlsxInput): Promise<Uint8Array> {
  const { columns } = input;
  const { data: rows } = Papa.parse<string[]>(input.csvRows, {
    delimiter: ",",
    newline: "\n",
    skipEmptyLines: true,
  });
  if (rows.length > MAX_XLSX_ROW_COUNT) {
    throw new ApiError("export_too_large", { values: { max: MAX_XLSX_ROW_COUNT } });
  }

  const headerRow = columns.map(({ header }): Cell => ({ value: header, fontWeight: "bold" }));
  const dataRows = rows.map((row) => columns.map(({ type }, index) => buildCell(row[index], type)));

  return writeXlsxFile([headerRow, ...dataRows], {
    sheet: input.sheetName,
    rightToLeft: input.isRightToLeft,
    columns: columns.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
    autoFilter: {
      from: { row: 1, column: 1 },
      to: { row: dataRows.length + 1, column: columns.length },
    },
  }).toBuffer();
}

function buildCell(value: string | undefined, type: CellType): Cell {
  if (!value) return null;
  switch (type) {
    case "text":
      // With the Text format the cell also stays text after it is edited in Excel.
      return { type: String, value: unescapeFormula(value), format: "@" };
    case "number":
      return { type: Number, value: Number(value) };
    case "money":
      return { type: Number, value: Number(value), format: "#,##0.00" };
    case "date":
      return { type: Date, value: new Date(value), format: "yyyy-mm-dd" };
    case "dateTime":
      // A cell has no time zone, and the library writes a Date's UTC fields.
      return { type: Date, value: new Date(`${value}Z`), format: "yyyy-mm-dd hh:mm" };
  }
}
