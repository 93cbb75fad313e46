import { buildPage, getPageOffset, type Page } from "@ridgeboard/domain/api/pagination";
import type { Material, materialRoutes } from "@ridgeboard/domain/inventory/material-routes";
import { type Expression, sql, type SqlBool } from "kysely";

import { matchesIndexedSearchWords } from "../../platform/database/conditions";
import { CUSTOM_PLAN } from "../../platform/database/prepared-statements";
import type { RequestContext } from "../../platform/http/endpoint";
import { MATERIAL_COLUMNS } from "./get-material";

type ListContext = RequestContext<typeof materialRoutes.listMaterials>;
type ListQuery = ListContext["query"];

const SORT_EXPRESSIONS: Readonly<Record<ListQuery["sort"], Expression<unknown>>> = {
  name: sql`search_text`,
  sku: sql`lower(sku)`,
  unitPrice: sql`unit_price`,
  quantity: sql`total.quantity`,
};

const COLUMN_LIST = sql.join(
  MATERIAL_COLUMNS.map((column) => (typeof column === "string" ? sql.ref(column) : column)),
);

export async function listMaterials({
  database,
  actor,
  query,
}: ListContext): Promise<Page<Material>> {
  const direction = query.order === "asc" ? sql`asc` : sql`desc`;
  // The page is cut in a subquery, so that rejected and skipped rows are read from an index only.
  const { rows } = await sql<Material>`
    select ${COLUMN_LIST}
    from (
      select id, ${SORT_EXPRESSIONS[query.sort]} as sort_value
      from materials ${joinTotalQuantity(actor.companyId, query)}
      where company_id = ${actor.companyId} and not archived
        and ${matchesIndexedSearchWords("search_text", query.q)}
        and ${matchesStockFilters(actor.companyId, query)}
      order by sort_value ${direction}, id ${direction}
      limit ${query.limit + 1} offset ${getPageOffset(query)}
    ) page
    join materials on materials.id = page.id
    order by page.sort_value ${direction}, page.id ${direction}
  `.execute(database);
  return buildPage(rows, query);
}

function joinTotalQuantity(
  companyId: string,
  { sort, warehouseId }: ListQuery,
): Expression<unknown> {
  if (sort !== "quantity") return sql``;
  const quantities = warehouseId
    ? sql`select material_id, quantity from stock_levels where warehouse_id = ${warehouseId}`
    : sql`select material_id, quantity from material_totals where company_id = ${companyId}`;
  return sql`${CUSTOM_PLAN} join (${quantities}) total on total.material_id = materials.id`;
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
