import { z } from "zod";

import { booleanQueryField, createStringField, idField } from "../api/request-fields";
import { conditionSchema } from "../equipment/equipment-schemas";
import { isErrorCode } from "../errors/error-catalog";
import { createIssue } from "../errors/field-errors";
import { unitField } from "../inventory/material-fields";
import { IMPORT_ENCODINGS, IMPORT_FIELDS, parseColumnMapping } from "./import-rules";

const fieldSchema = z.enum([...IMPORT_FIELDS.materials, ...IMPORT_FIELDS.equipment]);

const fileOptions = z.object({
  preview: booleanQueryField.optional().describe("Report the changes without making them"),
  warehouseId: idField.optional().describe("The warehouse of rows that name none"),
  encoding: z.enum(IMPORT_ENCODINGS).optional().describe("Of a CSV file; the default is utf-8"),
  sheet: createStringField(100).optional().describe("The name of a workbook's sheet"),
  hasHeader: booleanQueryField.optional().describe("False when the first row is already an item"),
});

export const materialImportQuery = fileOptions.extend({
  columns: createColumnsField(IMPORT_FIELDS.materials).optional(),
  decimalMark: z.enum([".", ","]).optional().describe("Decides numbers such as 1,250"),
  defaultUnit: unitField.optional().describe("The unit of new materials that have none"),
  countExisting: booleanQueryField
    .optional()
    .describe("Set the stock of existing materials to the file's quantities, as a count"),
  stockFingerprint: createStringField(64)
    .optional()
    .describe("From the preview; required to apply `countExisting`"),
});

export const equipmentImportQuery = fileOptions.extend({
  columns: createColumnsField(IMPORT_FIELDS.equipment).optional(),
  defaultCondition: conditionSchema
    .optional()
    .describe("The condition of new equipment that has none; the default is good"),
});

const layoutSchema = z.object({
  sheets: z.array(z.string()),
  sheet: z.string().nullable(),
  /** False when the header was taken to be the first row, without a known column name. */
  isHeaderRecognized: z.boolean(),
  columns: z.array(
    z.object({
      index: z.number(),
      title: z.string(),
      sample: z.string(),
      field: fieldSchema.nullable(),
    }),
  ),
});

const changeSchema = z.object({
  field: fieldSchema,
  previous: z.string().optional(),
  value: z.string(),
});

const itemSchema = z.object({
  row: z.number(),
  /** The SKU or serial. */
  key: z.string(),
  name: z.string(),
  changes: z.array(changeSchema),
});

const errorSchema = z.object({
  /** As a spreadsheet numbers it. Absent when the error concerns the whole file. */
  row: z.number().optional(),
  column: z.string().optional(),
  field: fieldSchema.optional(),
  value: z.string().optional(),
  code: z.string().refine(isErrorCode),
  values: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  message: z.string(),
});

export const importReportSchema = z.object({
  isApplied: z.boolean(),
  createdCount: z.number(),
  updatedCount: z.number(),
  unchangedCount: z.number(),
  /** Totals, headings and notes. */
  skippedCount: z.number(),
  errorCount: z.number(),
  created: z.array(itemSchema),
  updated: z.array(itemSchema),
  skipped: z.array(z.object({ row: z.number(), text: z.string() })),
  errors: z.array(errorSchema),
  layout: layoutSchema,
  /** Identifies the current stock of the existing materials that have a quantity in the file. */
  stockFingerprint: z.string().optional(),
});

export type ImportOptions = z.output<typeof materialImportQuery> &
  z.output<typeof equipmentImportQuery>;
export type ImportReport = z.infer<typeof importReportSchema>;
export type ImportLayout = z.infer<typeof layoutSchema>;
export type ImportItem = z.infer<typeof itemSchema>;
export type ImportChange = z.infer<typeof changeSchema>;
export type ImportError = z.infer<typeof errorSchema>;

function createColumnsField(fields: readonly string[]): z.ZodString {
  const entry = `(${fields.join("|")}):(\\d{1,3}|none)`;
  return z
    .string()
    .regex(new RegExp(`^${entry}(,${entry})*$`))
    .refine(hasDistinctColumns, createIssue("duplicate_items"))
    .describe("Zero-based columns that override the header, such as `name:0,warehouse:none`");
}

function hasDistinctColumns(text: string): boolean {
  const indexes = Object.values(parseColumnMapping(text)).filter((index) => index !== null);
  return new Set(indexes).size === indexes.length;
}
