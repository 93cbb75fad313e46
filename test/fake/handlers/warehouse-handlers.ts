import { ApiError } from "@ridgeboard/domain/errors/api-error";
import { isPositive } from "@ridgeboard/domain/numbers/decimal";
import { matchesSearch } from "@ridgeboard/domain/text/search";
import { warehouseRoutes } from "@ridgeboard/domain/warehouses/warehouse-routes";

import { defineHandler } from "../define-handler";
import { hasReturnableStock } from "../fake-movements";
import { paginateRows } from "../paginate-rows";

export const warehouseHandlers = [
  defineHandler(warehouseRoutes.listWarehouses, ({ database, actor, query }) => {
    const matches = selectWarehouses(database, actor).filter(({ name, location }) =>
      matchesSearch(`${name} ${location}`, query.q),
    );
    matches.sort((first, second) => first[query.sort].localeCompare(second[query.sort]));
    return paginateRows(query.order === "asc" ? matches : matches.reverse(), query);
  }),

  defineHandler(warehouseRoutes.listWarehouseOptions, ({ database, actor }) => ({
    items: selectWarehouses(database, actor),
  })),

  defineHandler(warehouseRoutes.createWarehouse, ({ database, actor, body }) =>
    database.insert("warehouses", { companyId: actor.companyId, archived: false, ...body }),
  ),

  defineHandler(warehouseRoutes.updateWarehouse, ({ database, actor, params, body }) =>
    Object.assign(findWarehouse(database, actor, params.id), body),
  ),

  defineHandler(warehouseRoutes.archiveWarehouse, ({ database, actor, params }) => {
    const warehouse = findWarehouse(database, actor, params.id);
    const stockRows = database.select("stock", { warehouseId: warehouse.id });
    if (stockRows.some((row) => isPositive(row.quantity)))
      throw new ApiError("warehouse_has_stock");
    if (hasReturnableStock(database, { warehouseId: warehouse.id }))
      throw new ApiError("warehouse_has_returnable_stock");
    if (database.find("equipment", { warehouseId: warehouse.id }))
      throw new ApiError("warehouse_has_equipment");
    return Object.assign(warehouse, { archived: true });
  }),
];

export function findWarehouse(database, { companyId }, id) {
  return database.findOrThrow("warehouses", { id, companyId, archived: false });
}

function selectWarehouses(database, { companyId }) {
  return database
    .select("warehouses", { companyId, archived: false })
    .sort((first, second) => first.name.localeCompare(second.name));
}
