import {
  type ColumnMapping,
  IMPORT_FIELDS,
  type ImportField,
  type ImportKind,
  MAX_IMPORT_COLUMNS,
} from "@ridgeboard/domain/imports/import-rules";

import { isFilled, type TableRow } from "./table";
import { matchTitle } from "./vocabulary";

export const HEADER_SEARCH_ROWS = 50;
/** One known title can be a coincidence, such as "Warehouse:" in a line above the table. */
const MIN_RECOGNIZED_FIELDS = 2;

export interface Header {
  readonly row: TableRow;
  readonly isRecognized: boolean;
  /** Any recognized header outranks all others, which rank by their number of filled cells. */
  readonly score: number;
}

/** The first row that names the most fields or, without one, the first of the widest rows. */
export function findHeader(rows: readonly TableRow[], kind: ImportKind): Header | undefined {
  const candidates = rows.slice(0, HEADER_SEARCH_ROWS).map((row) => {
    const namedFields = new Set(row.cells.map((cell) => matchTitle(cell.text)?.field));
    const fieldCount = IMPORT_FIELDS[kind].filter((field) => namedFields.has(field)).length;
    const isRecognized = fieldCount >= MIN_RECOGNIZED_FIELDS;
    const score = isRecognized
      ? MAX_IMPORT_COLUMNS + fieldCount
      : row.cells.filter(isFilled).length;
    return { row, isRecognized, score };
  });
  return candidates.sort((first, second) => second.score - first.score)[0];
}

/** Gives each field that `overrides` omits the column with its best title, unless two are tied. */
export function mapColumns(
  header: TableRow | undefined,
  kind: ImportKind,
  overrides: ColumnMapping,
): { mapping: ColumnMapping; ambiguousFields: ImportField[] } {
  const assignedIndexes = Object.values(overrides);
  const matches = (header?.cells ?? [])
    .flatMap((cell, index) => {
      const match = matchTitle(cell.text);
      return match && !assignedIndexes.includes(index) ? { ...match, index } : [];
    })
    .sort((first, second) => first.rank - second.rank);

  const mapping = { ...overrides };
  const ambiguousFields: ImportField[] = [];
  for (const field of IMPORT_FIELDS[kind]) {
    const [best, secondBest] = matches.filter((match) => match.field === field);
    if (field in overrides || !best) continue;
    if (best.rank === secondBest?.rank) ambiguousFields.push(field);
    else mapping[field] = best.index;
  }
  return { mapping, ambiguousFields };
}
