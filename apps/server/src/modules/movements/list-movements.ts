import type { Page } from "@ridgeboard/domain/api/pagination";
import type { movementRoutes, MovementSortKey } from "@ridgeboard/domain/movements/movement-routes";
import type { Movement, MovementType } from "@ridgeboard/domain/movements/movement-schemas";
import { type Expression, sql } from "kysely";

import { fetchMatchingPage } from "../../platform/database/fetch-page";
import type { RequestContext } from "../../platform/http/endpoint";
import { getVisibleJob } from "../jobs/job-access";

const SORT_EXPRESSIONS: Readonly<Record<MovementSortKey, Expression<unknown>>> = {
  at: sql`entry.id`,
  material: sql`materials.search_text`,
  type: sql`entry.type`,
  warehouse: sql`warehouses.search_text`,
  performer: sql`users.search_text`,
  quantity: sql`abs(entry.quantity_change)`,
  unitPrice: sql`entry.unit_price`,
  cost: sql`-entry.quantity_change * entry.unit_price`,
};

export async function listMovements({
  database,
  actor,
  params,
  query,
}: RequestContext<typeof movementRoutes.listMovements>): Promise<Page<Movement>> {
  const job = await getVisibleJob(database, actor, params.id);
  const movements = database
    .selectFrom("ledgerEntries as entry")
    .innerJoin("materials", "materials.id", "entry.materialId")
    .innerJoin("warehouses", "warehouses.id", "entry.warehouseId")
    .innerJoin("users", "users.id", "entry.performedBy")
    .selectAll("entry")
    .select([
      sql<string>`abs(entry.quantity_change)`.as("quantity"),
      "materials.name as materialName",
      "materials.sku",
      "materials.unit",
      "warehouses.name as warehouseName",
      "users.displayName as performerName",
    ])
    .where("entry.jobId", "=", job.id)
    .orderBy(SORT_EXPRESSIONS[query.sort], query.order)
    .orderBy("entry.id", query.order)
    .$narrowType<{ jobId: string; type: MovementType }>();
  return fetchMatchingPage(movements, query, (row) => [
    row.materialName,
    row.sku,
    row.warehouseName,
    row.performerName,
  ]);
}
