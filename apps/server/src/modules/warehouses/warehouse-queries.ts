import type { Page } from "@ridgeboard/domain/api/pagination";
import type {
  Warehouse,
  WarehouseOption,
  warehouseRoutes,
  WarehouseSortKey,
} from "@ridgeboard/domain/warehouses/warehouse-routes";
import { type Expression, type SelectQueryBuilder, sql } from "kysely";

import { matchesSearchWords } from "../../platform/database/conditions";
import type { Database } from "../../platform/database/create-database";
import { fetchPage } from "../../platform/database/fetch-page";
import type { RequestContext } from "../../platform/http/endpoint";
import type { DatabaseSchema } from "../database-schema";

const SORT_EXPRESSIONS: Readonly<Record<WarehouseSortKey, Expression<unknown>>> = {
  name: sql`search_text`,
  location: sql`(lower(location), search_text)`,
};

export function listWarehouses({
  database,
  actor,
  query,
}: RequestContext<typeof warehouseRoutes.listWarehouses>): Promise<Page<Warehouse>> {
  const warehouses = selectWarehouses(database, actor.companyId)
    .where(matchesSearchWords("searchText", query.q))
    .orderBy(SORT_EXPRESSIONS[query.sort], query.order)
    .orderBy("id", query.order);
  return fetchPage(warehouses, query);
}

export async function listWarehouseOptions({
  database,
  actor,
}: RequestContext<typeof warehouseRoutes.listWarehouseOptions>): Promise<{
  items: WarehouseOption[];
}> {
  const warehouses = selectWarehouses(database, actor.companyId);
  return { items: await warehouses.orderBy("searchText").orderBy("id").execute() };
}

function selectWarehouses(
  database: Database,
  companyId: string,
): SelectQueryBuilder<DatabaseSchema, "warehouses", Warehouse> {
  return database
    .selectFrom("warehouses")
    .select(["id", "companyId", "name", "location", "archived"])
    .where("companyId", "=", companyId)
    .where("archived", "=", sql.lit(false));
}
