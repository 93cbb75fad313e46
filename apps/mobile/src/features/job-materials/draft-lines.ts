import type { Material } from "@ridgeboard/domain/inventory/material-routes";
import { getStockQuantity } from "@ridgeboard/domain/inventory/stock-rules";
import type { JobLine } from "@ridgeboard/domain/movements/movement-schemas";
import type { PlanLine } from "@ridgeboard/domain/movements/plan-lines";
import { isDecimal, multiplyDecimals, sumDecimals } from "@ridgeboard/domain/numbers/decimal";
import type { WarehouseOption } from "@ridgeboard/domain/warehouses/warehouse-routes";

/** A line of a pull, a load or a plan that is being entered. `quantity` may be any typed text. */
export interface DraftLine extends PlanLine {
  readonly materialName: string;
  readonly unit: string;
  readonly warehouseName: string;
  /** Null when unknown. */
  readonly unitPrice: string | null;
  /** Null when unknown. */
  readonly availableQuantity: string | null;
}

export interface DraftValues {
  readonly lines: DraftLine[];
  /** The job's lines that the draft is based on. The server refuses the draft if they changed. */
  readonly snapshot: JobLine[];
}

export function createLineFromMaterial(material: Material, warehouse: WarehouseOption): DraftLine {
  return {
    materialId: material.id,
    materialName: material.name,
    unit: material.unit,
    warehouseId: warehouse.id,
    warehouseName: warehouse.name,
    unitPrice: material.unitPrice,
    availableQuantity: getStockQuantity(material, warehouse.id),
    quantity: "1",
  };
}

export function createLineFromJobLine(jobLine: JobLine, quantity: string): DraftLine {
  const { materialId, materialName, unit, warehouseId, warehouseName, supply } = jobLine;
  return {
    materialId,
    materialName,
    unit,
    warehouseId,
    warehouseName,
    unitPrice: supply?.unitPrice ?? null,
    availableQuantity: supply?.availableQuantity ?? null,
    quantity,
  };
}

export function toRequestLine({ materialId, warehouseId, quantity }: PlanLine): PlanLine {
  return { materialId, warehouseId, quantity };
}

/** The unrounded cost of `lines`, or null while a quantity is no number or a price is unknown. */
export function computeDraftCost(
  lines: readonly Pick<DraftLine, "quantity" | "unitPrice">[],
): string | null {
  const costs = lines.flatMap(({ quantity, unitPrice }) =>
    unitPrice !== null && isDecimal(quantity) ? multiplyDecimals(quantity, unitPrice) : [],
  );
  return costs.length === lines.length ? sumDecimals(costs) : null;
}
