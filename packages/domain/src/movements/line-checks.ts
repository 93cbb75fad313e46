import { assertLines, getLineFieldPath } from "../inventory/assert-lines";
import { serializeStockKey, type StockKey } from "../inventory/ledger";
import { assertStockAvailable } from "../inventory/stock-rules";
import { compareDecimals, normalizeQuantity } from "../numbers/decimal";
import type { MovementJob } from "./movement-rules";

export interface RequestedLine extends StockKey {
  readonly quantity: string;
  readonly expectedNetQuantity?: string;
  /** The request field that this line's error is reported under. */
  readonly fieldPath: string;
}

/** Keyed by `serializeStockKey`. A missing key stands for a quantity of 0. */
export type QuantitiesByKey = ReadonlyMap<string, { readonly quantity: string }>;

export function addFieldPaths(lines: readonly Omit<RequestedLine, "fieldPath">[]): RequestedLine[] {
  return lines.map((line, index) => ({ ...line, fieldPath: getLineFieldPath(line, index) }));
}

export function assertWarehousesOnJob(job: MovementJob, lines: readonly RequestedLine[]): void {
  assertLines("warehouse_not_on_job", getFieldPath, lines, (line) =>
    job.warehouseIds.includes(line.warehouseId) ? null : {},
  );
}

export function assertNoArchivedMaterials(
  lines: readonly RequestedLine[],
  archivedMaterialIds: readonly string[],
): void {
  assertLines("planned_material_deleted", getFieldPath, lines, (line) =>
    archivedMaterialIds.includes(line.materialId) ? {} : null,
  );
}

export function assertEnoughStock(lines: readonly RequestedLine[], stock: QuantitiesByKey): void {
  assertStockAvailable(lines, (line) => getQuantity(stock, line), getFieldPath);
}

export function assertWithinNet(lines: readonly RequestedLine[], nets: QuantitiesByKey): void {
  assertLines("return_exceeds_net", getFieldPath, lines, (line) => {
    const available = getQuantity(nets, line);
    return compareDecimals(line.quantity, available) > 0 ? { available } : null;
  });
}

/** A line without `expectedNetQuantity` is not checked. */
export function assertExpectedNets(lines: readonly RequestedLine[], nets: QuantitiesByKey): void {
  assertLines("net_quantity_changed", getFieldPath, lines, (line) => {
    if (line.expectedNetQuantity === undefined) return null;
    const current = getQuantity(nets, line);
    return compareDecimals(line.expectedNetQuantity, current) === 0 ? null : { current };
  });
}

function getFieldPath(line: RequestedLine): string {
  return line.fieldPath;
}

function getQuantity(quantities: QuantitiesByKey, key: StockKey): string {
  return normalizeQuantity(quantities.get(serializeStockKey(key))?.quantity ?? "0");
}
