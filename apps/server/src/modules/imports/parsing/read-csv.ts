import { ApiError } from "@ridgeboard/domain/errors/api-error";
import {
  type ImportEncoding,
  type ImportKind,
  MAX_IMPORT_COLUMNS,
} from "@ridgeboard/domain/imports/import-rules";
import Papa from "papaparse";

import { unescapeFormula } from "../../reports/exports/formula-escaping";
import { findHeader, HEADER_SEARCH_ROWS } from "./find-header";
import {
  type Cell,
  createTooManyRowsError,
  EMPTY_CELL,
  isFilled,
  MAX_TABLE_ROWS,
  type TableRow,
} from "./table";

const DELIMITERS = [",", ";", "\t", "|", "\u061b"];
/** Excel reads the delimiter from this first line, and does not number it as a row. */
const SEPARATOR_LINE = /^"?sep=([^\n"])"?[,;\t ]*\n/i;
/** `="004410"`, which keeps leading zeros in Excel, or a quoted cell after a space. */
const WRAPPED_TEXT = /^(?:=| +=?)"((?:[^"]|""){0,1000})" *$/;
const FORMULA_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|SPILL)!|#{3,})$/;

/** Returns null when `bytes` are not text in `encoding`. */
export function decodeText(bytes: Uint8Array, encoding: ImportEncoding = "utf-8"): string | null {
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    // Without `stream`, Node 20 decodes windows-1252 as Latin-1, which lacks € and curly quotes.
    const text = decoder.decode(bytes, { stream: true }) + decoder.decode();
    return text.includes("\0") ? null : text;
  } catch {
    return null;
  }
}

export function readCsv(fileText: string, kind: ImportKind): TableRow[] {
  const normalizedText = fileText.replace(/\r\n?/g, "\n");
  const [separatorLine = "", declaredDelimiter] = SEPARATOR_LINE.exec(normalizedText) ?? [];
  const text = normalizedText.slice(separatorLine.length);
  const delimiter = declaredDelimiter ?? chooseDelimiter(text, kind);
  const { rows, malformedRow } = parseRows(text, delimiter, MAX_TABLE_ROWS + 1);
  if (malformedRow) throw new ApiError("unbalanced_quote", { values: { row: malformedRow } });
  if (rows.length > MAX_TABLE_ROWS) throw createTooManyRowsError();
  return rows;
}

/** The delimiter that yields the best header. Titles and decimal commas mislead a frequency count. */
function chooseDelimiter(text: string, kind: ImportKind): string {
  const scores = DELIMITERS.map((delimiter) => {
    const { rows } = parseRows(text, delimiter, HEADER_SEARCH_ROWS);
    return findHeader(rows, kind)?.score ?? 0;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ",";
}

function parseRows(
  text: string,
  delimiter: string,
  maxRowCount: number,
): { rows: TableRow[]; malformedRow?: number } {
  const rows: TableRow[] = [];
  let rowNumber = 0;
  let malformedRow: number | undefined;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
    // Fast mode splits the whole text before the first step.
    fastMode: false,
    step({ data, errors }, parser) {
      rowNumber += 1;
      if (errors.length > 0) malformedRow ??= rowNumber;
      const cells = data.slice(0, MAX_IMPORT_COLUMNS).map(createCell);
      if (cells.some(isFilled)) rows.push({ rowNumber, cells });
      if (rows.length === maxRowCount) parser.abort();
    },
  });
  return { rows, malformedRow };
}

function createCell(rawText: string): Cell {
  if (rawText === "") return EMPTY_CELL;
  const unwrappedText = WRAPPED_TEXT.exec(rawText)?.[1]?.replaceAll('""', '"') ?? rawText;
  const text = unescapeFormula(unwrappedText.trim());
  return FORMULA_ERROR.test(text) ? { text, error: "formula_error" } : { text };
}
