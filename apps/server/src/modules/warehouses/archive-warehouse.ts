import { ApiError } from "@ridgeboard/domain/errors/api-error";
import type { Warehouse, warehouseRoutes } from "@ridgeboard/domain/warehouses/warehouse-routes";

import type { CommandContext } from "../../platform/http/command";
import { hasLiveEquipment } from "../equipment/equipment-queries";
import { clearMinimumQuantities } from "../inventory/clear-minimum-quantities";
import { findRemainingStock } from "../inventory/find-remaining-stock";
import { lockWarehouse } from "./lock-warehouse";

export async function archiveWarehouse(
  context: CommandContext<typeof warehouseRoutes.archiveWarehouse>,
): Promise<Warehouse> {
  const warehouse = await lockWarehouse(context, context.params.id);
  const remainingStock = await findRemainingStock(context, "warehouseId", warehouse.id);
  if (remainingStock === "in_warehouse") throw new ApiError("warehouse_has_stock");
  if (remainingStock === "returnable") throw new ApiError("warehouse_has_returnable_stock");
  if (await hasLiveEquipment(context.transaction, warehouse.id)) {
    throw new ApiError("warehouse_has_equipment");
  }
  await clearMinimumQuantities(context, "warehouseId", warehouse.id);
  return context.transaction
    .updateTable("warehouses")
    .set({ archived: true })
    .where("id", "=", warehouse.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
