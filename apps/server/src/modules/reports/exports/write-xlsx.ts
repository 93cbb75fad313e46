import writeXlsxFile, { type Cell } from "write-excel-file/node";

import type { CellType, ExportColumn, ExportRow } from "./export-columns";

export interface XlsxInput {
  readonly sheetName: string;
  readonly isRightToLeft: boolean;
  readonly columns: readonly ExportColumn[];
  /** JSON arrays of ExportRow. Copying strings to a worker is far cheaper than cloning objects. */
  readonly serializedBatches: readonly string[];
}

/** CPU-bound: for more than a few rows, run it in the worker pool. */
export function writeXlsx(input: XlsxInput): Promise<Uint8Array> {
  const { columns } = input;
  const headerRow = columns.map(({ header }): Cell => ({ value: header, fontWeight: "bold" }));
  const dataRows = input.serializedBatches
    .flatMap((batch) => JSON.parse(batch) as ExportRow[])
    .map((row) => columns.map(({ key, type }) => buildCell(row[key], type)));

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

function buildCell(value: string | null | undefined, type: CellType): Cell {
  if (!value) return null;
  switch (type) {
    case "text":
      // With the Text format the cell also stays text after it is edited in Excel.
      return { type: String, value, format: "@" };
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
