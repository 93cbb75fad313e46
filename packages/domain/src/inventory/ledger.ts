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
