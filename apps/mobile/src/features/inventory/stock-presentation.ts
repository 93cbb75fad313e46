import type { Material, MaterialHistoryEntry } from "@ridgeboard/domain/inventory/material-routes";
import {
  getStockQuantity,
  hasLowStock,
  isBelowMinimum,
} from "@ridgeboard/domain/inventory/stock-rules";
import { isPositive, isZero } from "@ridgeboard/domain/numbers/decimal";
import type { TFunction } from "i18next";

import type { Formatters } from "../../i18n/use-format";

interface StockAlert {
  readonly label: string;
  readonly tone: "danger" | "warning";
}

/** For one warehouse, or for all of them without `warehouseId`. */
export function getStockAlert(
  t: TFunction,
  material: Pick<Material, "stock">,
  warehouseId?: string,
): StockAlert | null {
  if (isZero(getStockQuantity(material, warehouseId))) {
    return { label: t("inventory.outOfStock"), tone: "danger" };
  }
  if (!hasLowStock(material, warehouseId)) return null;
  const isTotal = warehouseId === undefined && material.stock.length > 1;
  return {
    label: isTotal ? describeLowLevels(t, material.stock) : t("inventory.lowStock"),
    tone: "warning",
  };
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

export function describeEntryType(
  t: TFunction,
  { formatMoney }: Formatters,
  { type, unitPrice }: MaterialHistoryEntry,
): string {
  return t(`inventory.history.types.${type}`, { price: formatMoney(unitPrice) });
}

/** A total can be large while one warehouse runs low, so the label says where. */
function describeLowLevels(t: TFunction, levels: Material["stock"]): string {
  const [name = "", ...otherNames] = levels
    .filter(isBelowMinimum)
    .map((level) => level.warehouseName);
  if (otherNames.length === 0) return t("inventory.lowInWarehouse", { name });
  return t("inventory.lowInSeveralWarehouses");
}
