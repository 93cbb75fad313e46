/** The forms that change stock. Each path accepts `warehouseId` and `materialId` parameters. */
const STOCK_OPERATIONS = [
  { name: "receive", icon: "truck", path: "/inventory/receive", minWarehouseCount: 1 },
  { name: "transfer", icon: "repeat", path: "/inventory/transfer", minWarehouseCount: 2 },
  { name: "count", icon: "check-square", path: "/inventory/count", minWarehouseCount: 1 },
] as const;

type StockOperation = (typeof STOCK_OPERATIONS)[number];

export type StockOperationName = StockOperation["name"];

export function listStockOperations(warehouseCount: number): StockOperation[] {
  return STOCK_OPERATIONS.filter((operation) => warehouseCount >= operation.minWarehouseCount);
}
