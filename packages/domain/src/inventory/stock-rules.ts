import { ApiError } from "../errors/api-error";
import { compareDecimals, multiplyDecimals, sumDecimals } from "../numbers/decimal";
import { assertLines, type FieldPathGetter, getLineFieldPath } from "./assert-lines";
import type { Material, StockLevel } from "./material-routes";

type MaterialStock = Pick<Material, "stock">;

/** The stock in one warehouse, or in all of them without `warehouseId`. */
export function getStockQuantity(material: MaterialStock, warehouseId?: string): string {
  return sumDecimals(filterLevels(material, warehouseId).map((level) => level.quantity));
}

/** The stock at today's price, unrounded. */
export function getStockValue(
  material: Pick<Material, "stock" | "unitPrice">,
  warehouseId?: string,
): string {
  return multiplyDecimals(getStockQuantity(material, warehouseId), material.unitPrice);
}

/** Whether one warehouse, or any of them without `warehouseId`, is below its minimum. */
export function hasLowStock(material: MaterialStock, warehouseId?: string): boolean {
  return filterLevels(material, warehouseId).some(isBelowMinimum);
}

export function isBelowMinimum(level: Pick<StockLevel, "quantity" | "minimumQuantity">): boolean {
  return compareDecimals(level.quantity, level.minimumQuantity) < 0;
}

/** An entry of a material's `stock` that gives neither figure leaves its warehouse untouched. */
export function hasStockFigures(
  entry: Partial<Pick<StockLevel, "quantity" | "minimumQuantity">>,
): boolean {
  return entry.quantity !== undefined || entry.minimumQuantity !== undefined;
}

/** Throws `insufficient_stock`, with `available` on the field of each short line. */
export function assertStockAvailable<Line extends { readonly quantity: string }>(
  lines: readonly Line[],
  getCurrentQuantity: (line: Line) => string,
  getFieldPath: FieldPathGetter<Line> = getLineFieldPath,
): void {
  assertLines("insufficient_stock", getFieldPath, lines, (line) => {
    const available = getCurrentQuantity(line);
    return compareDecimals(line.quantity, available) > 0 ? { available } : null;
  });
}

/**
 * Throws `stock_changed`, with `current` on `<arrayPath>.<index>.quantity` of each outdated line.
 * A line without `quantity` writes no stock and is not checked. One without `expectedQuantity`
 * can only fill an empty level or repeat the current figure.
 */
export function assertStockUnchanged<
  Line extends { readonly quantity?: string; readonly expectedQuantity?: string },
>(arrayPath: string, lines: readonly Line[], getCurrentQuantity: (line: Line) => string): void {
  const getFieldPath: FieldPathGetter<Line> = (_line, index) => `${arrayPath}.${index}.quantity`;
  assertLines("stock_changed", getFieldPath, lines, (line) => {
    if (line.quantity === undefined) return null;
    const current = getCurrentQuantity(line);
    const acceptedQuantities =
      line.expectedQuantity === undefined ? ["0", line.quantity] : [line.expectedQuantity];
    const isUnchanged = acceptedQuantities.some((value) => compareDecimals(value, current) === 0);
    return isUnchanged ? null : { current };
  });
}

/** The stock that an error of the two assertions above reports, with the index of each line. */
export function readReportedStock(error: unknown): { index: number; quantity: string }[] {
  if (!(error instanceof ApiError)) return [];
  return Object.entries(error.fields ?? {}).flatMap(([path, { values }]) => {
    const quantity = values?.current ?? values?.available;
    return typeof quantity === "string" ? { index: Number(path.split(".")[1]), quantity } : [];
  });
}

function filterLevels({ stock }: MaterialStock, warehouseId?: string): readonly StockLevel[] {
  if (warehouseId === undefined) return stock;
  return stock.filter((level) => level.warehouseId === warehouseId);
}
