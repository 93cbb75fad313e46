import type { FieldError } from "@ridgeboard/domain/errors/field-errors";
import type { ImportField } from "@ridgeboard/domain/imports/import-rules";
import type { ImportLayout, ImportReport } from "@ridgeboard/domain/imports/import-schemas";

export interface CellError extends FieldError {
  readonly field?: ImportField;
  /** Defaults to the row's value of `field`. */
  readonly value?: string;
}

export type FieldValues = Partial<Record<ImportField, string>>;

export interface ParsedRow {
  readonly rowNumber: number;
  /** The SKU or serial. Empty only when the row has errors. */
  readonly key: string;
  /** Validated and canonical. An empty cell has no entry. */
  readonly values: FieldValues;
  readonly errors: CellError[];
}

export interface ParsedFile {
  readonly layout: ImportLayout;
  /** What must be answered before any row can be read. */
  readonly questions: readonly CellError[];
  readonly rows: readonly ParsedRow[];
  readonly skipped: ImportReport["skipped"];
}
