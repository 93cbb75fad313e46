import { ApiError } from "../errors/api-error";
import type { ErrorCode } from "../errors/error-catalog";
import type { ErrorValues } from "../errors/error-definition";
import type { FieldError } from "../errors/field-errors";
import { compareDecimals, sumDecimals } from "../numbers/decimal";
import type { Material, StockLevel } from "./material-routes";

type MaterialStock = Pick<Material, "stock">;

/** The stock in one warehouse, or in all of them without `warehouseId`. */
export function getStockQuantity(material: MaterialStock, warehouseId?: string): string {
  return sumDecimals(filterLevels(material, warehouseId).map((level) => level.quantity));
}

/** Whether one warehouse, or any of them without `warehouseId`, is below its minimum. */
export function hasLowStock(material: MaterialStock, warehouseId?: string): boolean {
  return filterLevels(material, warehouseId).some(isBelowMinimum);
}

export function isBelowMinimum(level: Pick<StockLevel, "quantity" | "minimumQuantity">): boolean {
  return compareDecimals(level.quantity, level.minimumQuantity) < 0;
}

/** Throws `insufficient_stock`, with `available` on `lines.<index>.quantity` of each short line. */
export function assertStockAvailable<Line extends { readonly quantity: string }>(
  lines: readonly Line[],
  getCurrentQuantity: (line: Line) => string,
): void {
  assertLines("insufficient_stock", "lines", lines, (line) => {
    const available = getCurrentQuantity(line);
    return compareDecimals(line.quantity, available) > 0 ? { available } : null;
  });
}

/**
 * Throws `stock_changed`, with `current` on `<arrayPath>.<index>.quantity` of each outdated line.
 * A line without `quantity` writes no stock and is not checked.
 */
export function assertStockUnchanged<
  Line extends { readonly quantity?: string; readonly expectedQuantity: string },
>(arrayPath: string, lines: readonly Line[], getCurrentQuantity: (line: Line) => string): void {
  assertLines("stock_changed", arrayPath, lines, (line) => {
    if (line.quantity === undefined) return null;
    const current = getCurrentQuantity(line);
    return compareDecimals(line.expectedQuantity, current) === 0 ? null : { current };
  });
}

function filterLevels({ stock }: MaterialStock, warehouseId?: string): readonly StockLevel[] {
  if (warehouseId === undefined) return stock;
  return stock.filter((level) => level.warehouseId === warehouseId);
}

function assertLines<Line>(
  code: ErrorCode,
  arrayPath: string,
  lines: readonly Line[],
  findViolation: (line: Line) => ErrorValues | null,
): void {
  const fields: Record<string, FieldError> = {};
  for (const [index, line] of lines.entries()) {
    const values = findViolation(line);
    if (values) fields[`${arrayPath}.${index}.quantity`] = { code, values };
  }
  const [firstError] = Object.values(fields);
  if (firstError) throw new ApiError(code, { fields, values: firstError.values });
}
