import { ApiError } from "../errors/api-error";
import { serializeStockKey, type StockKey } from "../inventory/ledger";
import { normalizeQuantity } from "../numbers/decimal";

export interface PlanLine extends StockKey {
  readonly quantity: string;
}

export function getPlanLines(
  jobLines: readonly (StockKey & { readonly plannedQuantity: string | null })[],
): PlanLine[] {
  return jobLines.flatMap(({ materialId, warehouseId, plannedQuantity }) =>
    plannedQuantity === null ? [] : { materialId, warehouseId, quantity: plannedQuantity },
  );
}

/** The order of lines does not matter. */
export function arePlansEqual(first: readonly PlanLine[], second: readonly PlanLine[]): boolean {
  return serializePlan(first) === serializePlan(second);
}

export function assertExpectedPlan(
  expectedLines: readonly PlanLine[] | undefined,
  currentLines: readonly PlanLine[],
): void {
  if (expectedLines && !arePlansEqual(expectedLines, currentLines)) {
    throw new ApiError("plan_changed");
  }
}

function serializePlan(lines: readonly PlanLine[]): string {
  return lines
    .map((line) => `${serializeStockKey(line)}=${normalizeQuantity(line.quantity)}`)
    .sort()
    .join();
}
