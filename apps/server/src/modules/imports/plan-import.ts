import { setImmediate } from "node:timers/promises";

import {
  type ImportField,
  type ImportKind,
  KEY_FIELDS,
  PERMISSION_MODULE_BY_KIND,
} from "@ridgeboard/domain/imports/import-rules";
import type { ImportChange, ImportReport } from "@ridgeboard/domain/imports/import-schemas";
import { hasPermission, type RoleRights } from "@ridgeboard/domain/permissions/permissions";

import { splitIntoBatches } from "./batches";
import { addError, addItem, createReport } from "./import-report";
import type { CellError, FieldValues, ParsedFile, ParsedRow } from "./parsed-file";
import type { ExistingRecord, RecordIndex } from "./record-index";
import { normalizeSpaces } from "./record-keys";

/** What Excel saves for the codes 4006381333931 and 3-4 unless their column is formatted as text. */
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d+$/i;
const MONTH_NAME = [
  "Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec",
  "Mrz|Mär|Mai|Okt|Dez",
  "يناير|فبراير|مارس|أبريل|مايو|يوني[وه]|يولي[وه]|أغسطس|سبتمبر|أكتوبر|نوفمبر|ديسمبر",
].join("|");
const SHORT_DATE = new RegExp(`^(\\d{1,2}(-|\\. )(${MONTH_NAME})|(${MONTH_NAME})[- ]\\d{2})$`);
/** What LibreOffice saves for the code 3-15. */
const NUMERIC_DATE = /^[0-3]\d\/[0-3]\d\/(20)?\d\d$/;

export interface RowPlan {
  readonly name: string;
  readonly changes: ImportChange[];
}

interface PlanRequest<Existing, Plan> {
  readonly kind: ImportKind;
  readonly file: ParsedFile;
  readonly role: RoleRights;
  readonly records: RecordIndex<Existing>;
  readonly planRow: (row: ParsedRow, existing: Existing | undefined) => Plan | CellError[];
}

export interface ImportPlan<Plan> {
  readonly report: ImportReport;
  readonly created: Plan[];
  readonly updated: Plan[];
}

/** Classifies each row as new, changed, unchanged or wrong. Writes nothing. */
export async function planImport<Existing extends ExistingRecord, Plan extends RowPlan>(
  request: PlanRequest<Existing, Plan>,
): Promise<ImportPlan<Plan>> {
  const plan: ImportPlan<Plan> = { report: createReport(request.file), created: [], updated: [] };
  for (const rows of splitIntoBatches(request.file.rows)) {
    for (const row of rows) {
      const errors = row.errors.length > 0 ? row.errors : addRowToPlan(plan, row, request);
      for (const error of errors) addError(plan.report, error, row);
    }
    await setImmediate();
  }
  return plan;
}

/** The entries of `values` that are set and differ from `previousValues`. */
export function listChanges(values: FieldValues, previousValues: FieldValues = {}): ImportChange[] {
  return (Object.keys(values) as ImportField[]).flatMap((field) => {
    const value = values[field];
    const previous = previousValues[field];
    const isUnchanged = value === previous || value === normalizeSpaces(previous ?? "");
    return value === undefined || isUnchanged ? [] : { field, previous, value };
  });
}

/** The error of a new record that lacks `field`: an empty cell, or no such column at all. */
export function createMissingValueError({ layout }: ParsedFile, field: ImportField): CellError {
  const hasColumn = layout.columns.some((column) => column.field === field);
  return { code: hasColumn ? "required" : "column_required", field };
}

/** Returns the errors that keep the row out of the plan. */
function addRowToPlan<Existing extends ExistingRecord, Plan extends RowPlan>(
  plan: ImportPlan<Plan>,
  row: ParsedRow,
  { kind, role, records, planRow }: PlanRequest<Existing, Plan>,
): CellError[] {
  const existing = records.findRecord(row.key);
  const keyError = existing ? undefined : detectDamagedKey(row, records);
  if (keyError) return [{ ...keyError, field: KEY_FIELDS[kind] }];

  const rowPlan = planRow(row, existing);
  if (Array.isArray(rowPlan)) return rowPlan;
  const { name, changes } = rowPlan;
  if (changes.length === 0) {
    plan.report.unchangedCount += 1;
    return [];
  }

  const action = existing ? "edit" : "create";
  if (!hasPermission(role, PERMISSION_MODULE_BY_KIND[kind], action)) {
    return [{ code: `${action}_forbidden`, field: KEY_FIELDS[kind] }];
  }
  const list = existing ? "updated" : "created";
  plan[list].push(rowPlan);
  addItem(plan.report, list, { row: row.rowNumber, key: existing?.key ?? row.key, name, changes });
  return [];
}

/** A code that a spreadsheet has rewritten would add a duplicate under the wrong SKU or serial. */
function detectDamagedKey(
  { key, values: { name } }: ParsedRow,
  records: RecordIndex<ExistingRecord>,
): CellError | undefined {
  if (SCIENTIFIC_NOTATION.test(key)) return { code: "scientific_notation" };
  if (SHORT_DATE.test(key) || NUMERIC_DATE.test(key)) return { code: "date_cell" };
  const original = records
    .findSimilarRecords(key)
    .find((record) => name === undefined || name.toLowerCase() === record.name.toLowerCase());
  return original && { code: "leading_zeros_lost", values: { key: original.key } };
}
