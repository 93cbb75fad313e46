import { ApiError } from "@ridgeboard/domain/errors/api-error";
import { ERROR_CATALOG } from "@ridgeboard/domain/errors/error-catalog";
import { isQuestion } from "@ridgeboard/domain/imports/import-errors";
import { getColumnLetter, MAX_REPORTED_ROWS } from "@ridgeboard/domain/imports/import-rules";
import type { ImportItem, ImportReport } from "@ridgeboard/domain/imports/import-schemas";

import type { CellError, ParsedFile, ParsedRow } from "./parsed-file";
import { createExcerpt } from "./parsing/table";

export function createReport({ layout, skipped, questions }: ParsedFile): ImportReport {
  const report: ImportReport = {
    isApplied: false,
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 0,
    skippedCount: skipped.length,
    errorCount: 0,
    created: [],
    updated: [],
    skipped: skipped.slice(0, MAX_REPORTED_ROWS),
    errors: [],
    layout,
  };
  for (const question of questions) addError(report, question);
  return report;
}

export function addItem(report: ImportReport, list: "created" | "updated", item: ImportItem): void {
  report[`${list}Count`] += 1;
  if (report[list].length < MAX_REPORTED_ROWS) report[list].push(item);
}

/** A question is listed once, at the first row that raises it, even when the list is full. */
export function addError(report: ImportReport, error: CellError, row?: ParsedRow): void {
  const { code, field } = error;
  const isRepeatedQuestion =
    isQuestion(error) &&
    report.errors.some((other) => other.code === code && other.field === field);
  if (isRepeatedQuestion) return;
  report.errorCount += 1;
  if (report.errors.length >= MAX_REPORTED_ROWS && !isQuestion(error)) return;

  const column = report.layout.columns.find((candidate) => candidate.field === field);
  const value = error.value ?? (field && row?.values[field]);
  report.errors.push({
    ...error,
    row: row?.rowNumber,
    column: column && getColumnLetter(column.index),
    value: value ? createExcerpt(value) : undefined,
    message: ERROR_CATALOG[code].message,
  });
}

/** Throws `import_has_errors`, with each error under `rows.<row>.<field>` or `file.<field>`. */
export function assertNoErrors({ errors, errorCount }: ImportReport): void {
  if (errorCount === 0) return;
  if (errors.some(({ code }) => code === "create_forbidden" || code === "edit_forbidden")) {
    throw new ApiError("forbidden");
  }
  const fields = errors.map(({ row, column, field, value, code, values, message }) => [
    (row ? `rows.${row}` : "file") + (field ? `.${field}` : ""),
    { code, values: { ...values, ...(column && { column }), ...(value && { value }), message } },
  ]);
  throw new ApiError("import_has_errors", {
    fields: Object.fromEntries(fields),
    values: { errorCount },
  });
}
