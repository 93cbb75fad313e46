import { randomUUID } from "node:crypto";

import { normalizeQuantity } from "@ridgeboard/domain/numbers/decimal";
import { foldSearchText } from "@ridgeboard/domain/text/search";

import type { CellError, ParsedRow } from "../parsed-file";
import { createMissingValueError, listChanges, type RowPlan } from "../plan-import";
import type { ImportRequest } from "../run-import";
import type { WarehouseResolver } from "../warehouse-resolver";
import type { ExistingMaterial } from "./read-materials";

interface MaterialFields {
  readonly name: string;
  readonly unit: string;
  readonly unitPrice: string;
}

interface StockFigures {
  readonly quantity: string;
  readonly minimumQuantity: string;
}

interface StockPlan {
  readonly warehouseId: string;
  readonly warehouseName: string;
  readonly current: StockFigures;
  readonly target: Partial<StockFigures>;
  readonly changes: RowPlan["changes"];
}

export interface MaterialPlan extends RowPlan, MaterialFields {
  readonly id: string;
  readonly sku: string;
  readonly existing: ExistingMaterial | undefined;
  readonly hasFieldChanges: boolean;
  /** Null when the row changes no stock level. */
  readonly stock: StockPlan | null;
}

/** An empty cell leaves an existing material's value as it is. */
export function planMaterial(
  request: ImportRequest,
  resolveWarehouse: WarehouseResolver,
  row: ParsedRow,
  existing: ExistingMaterial | undefined,
): MaterialPlan | CellError[] {
  const fields = existing ? mergeFields(row, existing) : readNewFields(row, request);
  const stock = planStock(request, resolveWarehouse, row, existing);
  if (Array.isArray(fields) || Array.isArray(stock)) {
    return [fields, stock].flatMap((result) => (Array.isArray(result) ? result : []));
  }
  const fieldChanges = listChanges(fields, existing);
  return {
    id: existing?.id ?? randomUUID(),
    sku: existing?.key ?? row.key,
    existing,
    stock,
    hasFieldChanges: fieldChanges.length > 0,
    changes: [...fieldChanges, ...(stock?.changes ?? [])],
    ...fields,
  };
}

export function getStockFigures(
  material: ExistingMaterial | undefined,
  warehouseId: string,
): StockFigures {
  const level = material?.stock.find((candidate) => candidate.warehouseId === warehouseId);
  if (!level) return { quantity: "0", minimumQuantity: "0" };
  return {
    quantity: normalizeQuantity(level.quantity),
    minimumQuantity: normalizeQuantity(level.minimumQuantity),
  };
}

function readNewFields(
  { values }: ParsedRow,
  { file, options }: ImportRequest,
): MaterialFields | CellError[] {
  const { name, unit = options.defaultUnit, unitPrice } = values;
  if (name && unit && unitPrice) return { name, unit, unitPrice };
  const errors: CellError[] = [];
  if (!name) errors.push(createMissingValueError(file, "name"));
  if (!unit) errors.push({ code: "default_unit_required", field: "unit" });
  if (!unitPrice) errors.push(createMissingValueError(file, "unitPrice"));
  return errors;
}

function mergeFields(
  { values }: ParsedRow,
  existing: ExistingMaterial,
): MaterialFields | CellError[] {
  const { name = existing.name, unit = existing.unit, unitPrice = existing.unitPrice } = values;
  const isSameUnit =
    unit === existing.unit || foldSearchText(unit) === foldSearchText(existing.unit);
  if (isSameUnit) return { name, unit: existing.unit, unitPrice };
  return existing.isUnitFixed ? [{ code: "unit_fixed", field: "unit" }] : { name, unit, unitPrice };
}

function planStock(
  { options }: ImportRequest,
  resolveWarehouse: WarehouseResolver,
  row: ParsedRow,
  existing: ExistingMaterial | undefined,
): StockPlan | CellError[] | null {
  const quantity = existing && !options.countExisting ? undefined : row.values.quantity;
  const target = { quantity, minimumQuantity: row.values.minimumQuantity };
  // A new material's zero is the same in every warehouse.
  const needsWarehouse = Object.values(target).some(
    (figure) => figure && (existing || figure !== "0"),
  );
  if (!needsWarehouse) return null;

  const warehouse = resolveWarehouse(row);
  if ("code" in warehouse) return [warehouse];
  const current = getStockFigures(existing, warehouse.id);
  const changes = listChanges(target, existing && current);
  if (changes.length === 0) return null;
  if (row.values.warehouse) changes.push({ field: "warehouse", value: warehouse.name });
  return { warehouseId: warehouse.id, warehouseName: warehouse.name, current, target, changes };
}
