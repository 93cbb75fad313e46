export const MAX_IMPORT_MEGABYTES = 10;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_UNPACKED_MEGABYTES = 64;
export const MAX_IMPORT_ROWS = 50_000;
export const MAX_IMPORT_COLUMNS = 200;
/** The length of each list in a report. Its counts cover the whole file. */
export const MAX_REPORTED_ROWS = 100;

export const DEFAULT_IMPORT_CONDITION = "good";

/** Labels that `TextDecoder` accepts. */
export const IMPORT_ENCODINGS = [
  "windows-1252",
  "windows-1256",
  "utf-16",
  "utf-16be",
  "utf-8",
] as const;

export const IMPORT_FIELDS = {
  materials: ["name", "sku", "unit", "unitPrice", "quantity", "minimumQuantity", "warehouse"],
  equipment: ["name", "serial", "condition", "warehouse"],
} as const;

/** The field on which a row matches an existing record. */
export const KEY_FIELDS = { materials: "sku", equipment: "serial" } as const;

export const PERMISSION_MODULE_BY_KIND = {
  materials: "inventory",
  equipment: "equipment",
} as const;

export type ImportKind = keyof typeof IMPORT_FIELDS;
export type ImportField = (typeof IMPORT_FIELDS)[ImportKind][number];
export type ImportEncoding = (typeof IMPORT_ENCODINGS)[number];

/** The zero-based column of each field. Null leaves the field out of the import. */
export type ColumnMapping = Partial<Record<ImportField, number | null>>;

/** The value of the `columns` query parameter, such as `sku:0,quantity:none`. */
export function serializeColumnMapping(mapping: ColumnMapping): string {
  return Object.entries(mapping)
    .map(([field, columnIndex]) => `${field}:${columnIndex ?? "none"}`)
    .join(",");
}

export function parseColumnMapping(text = ""): ColumnMapping {
  const entries = text === "" ? [] : text.split(",").map((entry) => entry.split(":"));
  return Object.fromEntries(
    entries.map(([field, column]) => [field, column === "none" ? null : Number(column)]),
  );
}

/** The letters that a spreadsheet shows: 0 is A, and 26 is AA. */
export function getColumnLetter(columnIndex: number): string {
  const letter = String.fromCharCode("A".charCodeAt(0) + (columnIndex % 26));
  return columnIndex < 26 ? letter : getColumnLetter(Math.floor(columnIndex / 26) - 1) + letter;
}
