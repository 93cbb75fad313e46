import { buildSearchText } from "@ridgeboard/domain/text/search";
import type { Warehouse, warehouseRoutes } from "@ridgeboard/domain/warehouses/warehouse-routes";

import type { CommandContext } from "../../platform/http/command";

export function createWarehouse({
  transaction,
  actor,
  body,
}: CommandContext<typeof warehouseRoutes.createWarehouse>): Promise<Warehouse> {
  return transaction
    .insertInto("warehouses")
    .values({
      ...body,
      companyId: actor.companyId,
      searchText: buildSearchText(body.name, body.location),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
