import type { Page } from "@ridgeboard/domain/api/pagination";
import type {
  Warehouse,
  WarehouseOption,
  warehouseRoutes,
} from "@ridgeboard/domain/warehouses/warehouse-routes";
import { type SelectQueryBuilder, sql } from "kysely";

import { matchesSearchWords } from "../../platform/database/conditions";
import type { Database } from "../../platform/database/create-database";
import { fetchPage } from "../../platform/database/fetch-page";
import type { RequestContext } from "../../platform/http/endpoint";
import type { DatabaseSchema } from "../database-schema";

export function listWarehouses({
  database,
  actor,
  query,
}: RequestContext<typeof warehouseRoutes.listWarehouses>): Promise<Page<Warehouse>> {
  const warehouses = selectWarehouses(database, actor.companyId);
  return fetchPage(warehouses.where(matchesSearchWords("searchText", query.q)), query);
}

export async function listWarehouseOptions({
  database,
  actor,
}: RequestContext<typeof warehouseRoutes.listWarehouseOptions>): Promise<{
  items: WarehouseOption[];
}> {
  return { items: await selectWarehouses(database, actor.companyId).execute() };
}

function selectWarehouses(
  database: Database,
  companyId: string,
): SelectQueryBuilder<DatabaseSchema, "warehouses", Warehouse> {
  return database
    .selectFrom("warehouses")
    .select(["id", "companyId", "name", "location", "archived"])
    .where("companyId", "=", companyId)
    .where("archived", "=", sql.lit(false))
    .orderBy("searchText")
    .orderBy("id");
}
