import { buildPage, getPageOffset, type Page } from "@ridgeboard/domain/api/pagination";
import type { Material, materialRoutes } from "@ridgeboard/domain/inventory/material-routes";
import { type Expression, sql, type SqlBool } from "kysely";

import { matchesSearchWords } from "../../platform/database/conditions";
import { CUSTOM_PLAN } from "../../platform/database/prepared-statements";
import type { RequestContext } from "../../platform/http/endpoint";
import { MATERIAL_COLUMNS } from "./get-material";

type ListContext = RequestContext<typeof materialRoutes.listMaterials>;
type ListQuery = ListContext["query"];

export async function listMaterials({
  database,
  actor,
  query,
}: ListContext): Promise<Page<Material>> {
  // The page is cut in a subquery, so that rejected and skipped rows are read from an index only.
  const page = database
    .selectFrom("materials")
    .select("id")
    .select(sql`${getSortExpression(query)}`.as("sortValue"))
    .where("companyId", "=", actor.companyId)
    .where("archived", "=", sql.lit(false))
    .where(matchesSearchWords("searchText", query.q))
    .where(matchesStockFilters(actor.companyId, query))
    .orderBy("sortValue", query.order)
    .orderBy("id", query.order)
    .limit(query.limit + 1)
    .offset(getPageOffset(query));
  const rows = await database
    .selectFrom(page.as("page"))
    .innerJoin("materials", "materials.id", "page.id")
    .select(MATERIAL_COLUMNS)
    .orderBy("page.sortValue", query.order)
    .orderBy("page.id", query.order)
    .execute();
  return buildPage(rows, query);
}

function getSortExpression({ sort, warehouseId }: ListQuery): Expression<unknown> {
  switch (sort) {
    case "name":
      return sql`search_text`;
    case "sku":
      return sql`lower(sku)`;
    case "unitPrice":
      return sql`unit_price`;
    case "quantity":
      return sql`(
        select coalesce(sum(quantity), 0) from stock_levels
        where material_id = materials.id and ${isInWarehouse(warehouseId)}
      )`;
  }
}

function matchesStockFilters(
  companyId: string,
  { warehouseId, lowStock }: ListQuery,
): Expression<SqlBool> {
  if (!warehouseId && !lowStock) return sql.lit(true);
  const isLow = lowStock ? sql`company_id = ${companyId} and is_low` : sql.lit(true);
  return sql`${CUSTOM_PLAN} id in (
    select material_id from stock_levels where ${isInWarehouse(warehouseId)} and ${isLow}
  )`;
}

function isInWarehouse(warehouseId: string | undefined): Expression<SqlBool> {
  return warehouseId ? sql`warehouse_id = ${warehouseId}` : sql.lit(true);
}
