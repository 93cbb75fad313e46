export const LEDGER_ENTRY_TYPES = [
  "opening",
  "adjustment",
  "receipt",
  "transfer_out",
  "transfer_in",
  "count",
  "pull",
  "return",
] as const;

export type LedgerEntryType = (typeof LEDGER_ENTRY_TYPES)[number];

/** One material in one warehouse. */
export interface StockKey {
  readonly materialId: string;
  readonly warehouseId: string;
}

export function serializeStockKey({ materialId, warehouseId }: StockKey): string {
  return `${materialId}:${warehouseId}`;
}

/** Keyed by `serializeStockKey`. The last row of each key wins. */
export function indexByStockKey<Row extends StockKey>(rows: readonly Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [serializeStockKey(row), row]));
}
