import type { Material } from "@ridgeboard/domain/inventory/material-routes";
import { getStockQuantity, hasLowStock } from "@ridgeboard/domain/inventory/stock-rules";
import { isPositive, isZero } from "@ridgeboard/domain/numbers/decimal";
import type { TFunction } from "i18next";

import type { Formatters } from "../../i18n/use-format";

export type StockAlert = "outOfStock" | "lowStock";

/** For one warehouse, or for all of them without `warehouseId`. */
export function getStockAlert(
  material: Pick<Material, "stock">,
  warehouseId?: string,
): StockAlert | null {
  if (isZero(getStockQuantity(material, warehouseId))) return "outOfStock";
  return hasLowStock(material, warehouseId) ? "lowStock" : null;
}

/** Gives an increase its plus sign. */
export function formatQuantityChange(
  t: TFunction,
  { formatQuantity }: Formatters,
  change: string,
  unit: string,
): string {
  const quantity = formatQuantity(change, unit);
  return isPositive(change) ? t("inventory.increase", { quantity }) : quantity;
}
