import { ApiError } from "@ridgeboard/domain/errors/api-error";
import { MAX_IMPORT_ROWS } from "@ridgeboard/domain/imports/import-rules";

/** Titles, headers and totals do not count as items, so the readers stop only past this margin. */
export const MAX_TABLE_ROWS = MAX_IMPORT_ROWS + 2000;

const MAX_EXCERPT_LENGTH = 80;

export interface Cell {
  /** Trimmed. */
  readonly text: string;
  /** The decimal string of a workbook's numeric cell, to which no decimal mark applies. */
  readonly number?: string;
  readonly error?: "date_cell" | "formula_error";
}

/** A row with at least one filled cell. */
export interface TableRow {
  readonly rowNumber: number;
  readonly cells: readonly Cell[];
}

export const EMPTY_CELL: Cell = { text: "" };

export function getCell({ cells }: TableRow, columnIndex: number | null | undefined): Cell {
  return (typeof columnIndex === "number" && cells[columnIndex]) || EMPTY_CELL;
}

export function isFilled(cell: Cell): boolean {
  return cell.text !== "";
}

/** Shortens a cell's text for a report, without characters that a jsonb value cannot hold. */
export function createExcerpt(text: string): string {
  return text.slice(0, MAX_EXCERPT_LENGTH).replace(/[\p{Cc}\p{Cs}]/gu, " ");
}

export function createTooManyRowsError(): ApiError {
  return new ApiError("import_too_many_rows", { values: { max: MAX_IMPORT_ROWS } });
}

export function describeRow({ cells }: TableRow, separator: string): string {
  return createExcerpt(
    cells
      .filter(isFilled)
      .map((cell) => cell.text)
      .join(separator),
  );
}
