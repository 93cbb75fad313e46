import { serializeStockKey, type StockKey } from "@ridgeboard/domain/inventory/ledger";
import type { Job } from "@ridgeboard/domain/jobs/job-routes";
import type { JobLine } from "@ridgeboard/domain/movements/movement-schemas";
import { isPositive } from "@ridgeboard/domain/numbers/decimal";
import type { WarehouseOption } from "@ridgeboard/domain/warehouses/warehouse-routes";

export function findLine<Line extends StockKey>(
  lines: readonly Line[],
  { materialId, warehouseId }: StockKey,
): Line | undefined {
  return lines.find((line) => line.materialId === materialId && line.warehouseId === warehouseId);
}

export function getOutstandingLines(lines: readonly JobLine[]): JobLine[] {
  return lines.filter((line) => isPositive(line.netQuantity));
}

export function getRemainingLines(lines: readonly JobLine[]): JobLine[] {
  return lines.filter((line) => isPositive(line.remainingQuantity));
}

/** Whether any line differs in its net or planned quantity. Stock and prices are ignored. */
export function haveLinesChanged(before: readonly JobLine[], after: readonly JobLine[]): boolean {
  return before.map(serializeQuantities).join() !== after.map(serializeQuantities).join();
}

export function getLiveWarehouses(job: Job): WarehouseOption[] {
  return job.warehouses.filter((warehouse) => !warehouse.archived);
}

function serializeQuantities(line: JobLine): string {
  return `${serializeStockKey(line)}=${line.netQuantity}/${line.plannedQuantity}`;
}
