import type { ErrorDefinitions } from "../errors/error-definition";

/** Errors that a query parameter resolves. A report holds each at most once per field. */
const importQuestions = {
  encoding_required: {
    status: 422,
    message:
      "The text is not UTF-8, or not in `encoding`; pass windows-1252, windows-1256, utf-16 or utf-16be",
  },
  sheet_required: { status: 422, message: "Several sheets hold a table; pass `sheet`" },
  column_required: {
    status: 422,
    message: "No header names this field; rename its column or pass `columns`",
  },
  column_ambiguous: { status: 422, message: "Several headers name this field; pass `columns`" },
  decimal_mark_required: {
    status: 422,
    message: "The separator may be a decimal or a thousands mark; pass `decimalMark`",
  },
  default_unit_required: { status: 422, message: "A new material has no unit; pass `defaultUnit`" },
  warehouse_required: { status: 422, message: "The row names no warehouse; pass `warehouseId`" },
} satisfies ErrorDefinitions;

export const importErrors = {
  ...importQuestions,

  import_has_errors: { status: 422, message: "Nothing was imported; see `fields`" },
  import_stock_changed: { status: 409, message: "Stock has changed since the preview" },
  import_conflict: { status: 409, message: "A SKU or serial of the file was just added elsewhere" },
  import_format_unsupported: {
    status: 415,
    message: "The file is neither CSV text nor an unencrypted, intact XLSX workbook",
  },
  import_unpacked_too_large: {
    status: 413,
    message: "The workbook unpacks to more than `maxMegabytes` MiB",
  },
  import_too_many_rows: { status: 413, message: "The file has more than `max` rows" },
  import_empty: { status: 422, message: "The file has no rows below its header" },
  unbalanced_quote: { status: 422, message: "A quoted cell in `row` is not closed properly" },

  cell_count_mismatch: {
    status: 422,
    message: "The cells do not line up with the header; quote values that contain the delimiter",
  },
  header_changed: { status: 422, message: "A repeated header has another column order" },
  date_cell: { status: 422, message: "The spreadsheet turned the value into a date" },
  formula_error: { status: 422, message: "The formula failed or has no saved result" },
  garbled_text: { status: 422, message: "The text was damaged by an earlier encoding conversion" },
  scientific_notation: {
    status: 422,
    message: "The spreadsheet rounded the code to scientific notation; format the column as text",
  },
  leading_zeros_lost: {
    status: 422,
    message: "The code differs from the existing `key` only by leading zeros",
  },
  mixed_currencies: { status: 422, message: "The prices have different currency symbols" },
  duplicate_row: { status: 422, message: "The SKU or serial is also in row `firstRow`" },
  condition_unknown: {
    status: 422,
    message: "The condition is not excellent, good, normal, fair or damaged",
  },
  warehouse_unknown: { status: 422, message: "No warehouse, or more than one, has this name" },
  create_forbidden: { status: 403, message: "A new row needs the module's create permission" },
  edit_forbidden: { status: 403, message: "A changed row needs the module's edit permission" },
} satisfies ErrorDefinitions;

export type QuestionCode = keyof typeof importQuestions;

export function isQuestion({ code }: { readonly code: string }): boolean {
  return code in importQuestions;
}
