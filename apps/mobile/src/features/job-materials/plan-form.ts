import { serializeStockKey } from "@ridgeboard/domain/inventory/ledger";
import type { JobLine } from "@ridgeboard/domain/movements/movement-schemas";
import { addDecimals } from "@ridgeboard/domain/numbers/decimal";
import type { WarehouseOption } from "@ridgeboard/domain/warehouses/warehouse-routes";

import { createLineFromJobLine, type DraftLine, type DraftValues } from "./draft-lines";
import { findLine, getOutstandingLines } from "./job-lines";

export function createPlanValues(jobLines: JobLine[]): DraftValues {
  return { lines: createPlannedLines(jobLines), snapshot: jobLines };
}

/** A line that is already in the saved plan keeps the price that it was planned at. */
export function applyPlannedPrice(line: DraftLine, jobLines: readonly JobLine[]): DraftLine {
  return { ...line, unitPrice: findLine(jobLines, line)?.plannedUnitPrice ?? line.unitPrice };
}

/**
 * Copies another job's plan, or what it used if it has no plan. A line from a warehouse that is not
 * in `warehouses` moves to the first of them.
 */
export function copyJobLines(
  sourceLines: readonly JobLine[],
  warehouses: readonly WarehouseOption[],
): DraftLine[] {
  const plannedLines = createPlannedLines(sourceLines);
  const usedLines = getOutstandingLines(sourceLines).map((line) =>
    createLineFromJobLine(line, line.netQuantity),
  );
  const lines = plannedLines.length > 0 ? plannedLines : usedLines;
  return mergeLines(lines.map((line) => assignWarehouse(line, warehouses)));
}

function createPlannedLines(jobLines: readonly JobLine[]): DraftLine[] {
  return jobLines.flatMap((line) =>
    line.plannedQuantity === null ? [] : createLineFromJobLine(line, line.plannedQuantity),
  );
}

function assignWarehouse(line: DraftLine, warehouses: readonly WarehouseOption[]): DraftLine {
  const [fallback] = warehouses;
  if (!fallback || warehouses.some(({ id }) => id === line.warehouseId)) return line;
  return {
    ...line,
    warehouseId: fallback.id,
    warehouseName: fallback.name,
    availableQuantity: null,
  };
}

function mergeLines(lines: readonly DraftLine[]): DraftLine[] {
  const linesByKey = new Map<string, DraftLine>();
  for (const line of lines) {
    const key = serializeStockKey(line);
    const quantity = addDecimals(linesByKey.get(key)?.quantity ?? "0", line.quantity);
    linesByKey.set(key, { ...line, quantity });
  }
  return [...linesByKey.values()];
}
