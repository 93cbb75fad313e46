import { ApiError } from "@ridgeboard/domain/errors/api-error";
import {
  type ColumnMapping,
  IMPORT_FIELDS,
  type ImportKind,
  KEY_FIELDS,
  MAX_IMPORT_ROWS,
  parseColumnMapping,
} from "@ridgeboard/domain/imports/import-rules";
import type { ImportLayout, ImportOptions } from "@ridgeboard/domain/imports/import-schemas";

import type { CellError, ParsedFile } from "../parsed-file";
import { findHeader, HEADER_SEARCH_ROWS, mapColumns } from "./find-header";
import { parseItemRows } from "./parse-item-rows";
import { decodeText, readCsv } from "./read-csv";
import { separateItemRows } from "./separate-item-rows";
import {
  createExcerpt,
  createTooManyRowsError,
  describeRow,
  getCell,
  isFilled,
  type TableRow,
} from "./table";

const ZIP_SIGNATURE = "504b0304";
/** Files that users pick by mistake: an .xls or encrypted workbook, a PDF, a PNG or a JPEG. */
const UNSUPPORTED_SIGNATURE = /^(d0cf11e0|25504446|89504e47|ffd8ff)/;
const EMPTY_LAYOUT: ImportLayout = {
  sheets: [],
  sheet: null,
  isHeaderRecognized: false,
  columns: [],
};

interface ParseRequest {
  readonly bytes: Uint8Array;
  readonly kind: ImportKind;
  readonly options: ImportOptions;
  /** Joins the cells of a row that the report quotes. */
  readonly excerptSeparator: string;
}

/** Reads a CSV or XLSX file into validated rows. Uses no database, and runs in a worker thread. */
export async function parseImportFile(request: ParseRequest): Promise<ParsedFile> {
  const signature = Buffer.from(request.bytes.subarray(0, 4)).toString("hex");
  if (signature === ZIP_SIGNATURE) return parseWorkbook(request);
  if (UNSUPPORTED_SIGNATURE.test(signature)) throw new ApiError("import_format_unsupported");

  const text = decodeText(request.bytes, request.options.encoding);
  if (text === null) return createUnreadFile(EMPTY_LAYOUT, [{ code: "encoding_required" }]);
  return parseTable(readCsv(text, request.kind), EMPTY_LAYOUT, request);
}

async function parseWorkbook(request: ParseRequest): Promise<ParsedFile> {
  // Loading the XLSX library takes longer than parsing a typical CSV file.
  const { readXlsx } = await import("./read-xlsx");
  const rowsBySheet = await readXlsx(Buffer.from(request.bytes));
  const sheets = [...rowsBySheet.keys()];
  if (sheets.length === 0) throw new ApiError("import_empty");

  const sheet = request.options.sheet ?? findOnlyTable(rowsBySheet, request.kind) ?? "";
  const rows = rowsBySheet.get(sheet);
  if (!rows) return createUnreadFile({ ...EMPTY_LAYOUT, sheets }, [{ code: "sheet_required" }]);
  return parseTable(rows, { ...EMPTY_LAYOUT, sheets, sheet }, request);
}

function findOnlyTable(
  rowsBySheet: ReadonlyMap<string, TableRow[]>,
  kind: ImportKind,
): string | undefined {
  const candidates = [...rowsBySheet]
    .filter(([, rows]) => rowsBySheet.size === 1 || findHeader(rows, kind)?.isRecognized)
    .map(([name]) => name);
  return candidates.length === 1 ? candidates[0] : undefined;
}

function parseTable(
  rows: readonly TableRow[],
  source: ImportLayout,
  { kind, options, excerptSeparator }: ParseRequest,
): ParsedFile {
  const foundHeader = options.hasHeader === false ? undefined : findHeader(rows, kind);
  const header = foundHeader?.row;
  const isHeaderRecognized = foundHeader?.isRecognized ?? false;
  const headerRowNumber = header?.rowNumber ?? 0;
  const titleRows = rows.filter((row) => row.rowNumber < headerRowNumber);
  const bodyRows = rows.filter((row) => row.rowNumber > headerRowNumber);

  const { mapping, ambiguousFields } = mapColumns(
    header,
    kind,
    parseColumnMapping(options.columns),
  );
  const structure = { kind, header, mapping };
  const { itemRows, skippedRows } = separateItemRows(bodyRows, structure);
  if (itemRows.length === 0) throw new ApiError("import_empty");
  if (itemRows.length > MAX_IMPORT_ROWS) throw createTooManyRowsError();

  const columns = describeColumns(header, itemRows, kind, mapping);
  const layout = { ...source, isHeaderRecognized, columns };
  const questions = ambiguousFields.map((field): CellError => ({
    code: "column_ambiguous",
    field,
  }));
  const keyField = KEY_FIELDS[kind];
  if (typeof mapping[keyField] !== "number" && !ambiguousFields.includes(keyField)) {
    questions.push({ code: "column_required", field: keyField });
  }
  if (questions.length > 0) return createUnreadFile(layout, questions);

  const isDelimited = source.sheet === null;
  const { decimalMark } = options;
  return {
    layout,
    questions,
    rows: parseItemRows(itemRows, { ...structure, isDelimited, decimalMark, excerptSeparator }),
    skipped: [...titleRows, ...skippedRows].map((row) => ({
      row: row.rowNumber,
      text: describeRow(row, excerptSeparator),
    })),
  };
}

function describeColumns(
  header: TableRow | undefined,
  itemRows: readonly TableRow[],
  kind: ImportKind,
  mapping: ColumnMapping,
): ImportLayout["columns"] {
  const sampleRows = itemRows.slice(0, HEADER_SEARCH_ROWS);
  const width = Math.max(header?.cells.length ?? 0, ...sampleRows.map((row) => row.cells.length));
  return Array.from({ length: width }, (_value, index) => ({
    index,
    title: createExcerpt(header?.cells[index]?.text ?? ""),
    sample: createExcerpt(sampleRows.map((row) => getCell(row, index)).find(isFilled)?.text ?? ""),
    field: IMPORT_FIELDS[kind].find((field) => mapping[field] === index) ?? null,
  })).filter(({ title, sample, field }) => title || sample || field);
}

function createUnreadFile(layout: ImportLayout, questions: CellError[]): ParsedFile {
  return { layout, questions, rows: [], skipped: [] };
}
