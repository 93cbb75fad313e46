import type { Material } from "@ridgeboard/domain/inventory/material-routes";
import { getStockQuantity, hasLowStock } from "@ridgeboard/domain/inventory/stock-rules";
import { isZero } from "@ridgeboard/domain/numbers/decimal";

export type StockAlert = "outOfStock" | "lowStock";

/** For one warehouse, or for all of them without `warehouseId`. */
export function getStockAlert(
  material: Pick<Material, "stock">,
  warehouseId?: string,
): StockAlert | null {
  if (isZero(getStockQuantity(material, warehouseId))) return "outOfStock";
  return hasLowStock(material, warehouseId) ? "lowStock" : null;
}
