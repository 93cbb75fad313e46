import { buildSearchText } from "@ridgeboard/domain/text/search";
import type { Warehouse, warehouseRoutes } from "@ridgeboard/domain/warehouses/warehouse-routes";

import type { CommandContext } from "../../platform/http/command";
import { lockWarehouse } from "./lock-warehouse";

export async function updateWarehouse(
  context: CommandContext<typeof warehouseRoutes.updateWarehouse>,
): Promise<Warehouse> {
  const warehouse = await lockWarehouse(context, context.params.id);
  const { name = warehouse.name, location = warehouse.location } = context.body;
  return context.transaction
    .updateTable("warehouses")
    .set({ name, location, searchText: buildSearchText(name, location) })
    .where("id", "=", warehouse.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
