import type { Page } from "@ridgeboard/domain/api/pagination";
import type {
  equipmentRoutes,
  RequestSortKey,
} from "@ridgeboard/domain/equipment/equipment-routes";
import type { CheckoutRequest, Usage } from "@ridgeboard/domain/equipment/equipment-schemas";
import { hasPermission } from "@ridgeboard/domain/permissions/permissions";
import { type RawBuilder, type SelectQueryBuilder, sql } from "kysely";

import type { Database } from "../../platform/database/create-database";
import { fetchMatchingPage, fetchPage } from "../../platform/database/fetch-page";
import type { RequestContext } from "../../platform/http/endpoint";
import type { DatabaseSchema } from "../database-schema";
import { getEquipment } from "./equipment-queries";

const REQUEST_SORT_EXPRESSIONS: Readonly<Record<RequestSortKey, RawBuilder<unknown>>> = {
  equipment: sql`equipment.search_text`,
  requestedAt: sql`requested_at`,
  expectedReturn: sql`expected_return`,
};

export async function listUsages({
  database,
  actor,
  params,
  query,
}: RequestContext<typeof equipmentRoutes.listUsages>): Promise<Page<Usage>> {
  const equipment = await getEquipment(database, actor, params.id);
  const canViewAll = hasPermission(actor.role, "equipment", "view");
  const usages = selectUsages(database)
    .where("equipmentId", "=", equipment.id)
    .$if(!canViewAll, (builder) => builder.where("requesterId", "=", actor.userId))
    .orderBy("requestedAt", "desc")
    .orderBy("id", "desc");
  return fetchMatchingPage(usages, query, (row) => [row.requesterName, row.notes]);
}

export function listCheckoutRequests({
  database,
  actor,
  query,
}: RequestContext<typeof equipmentRoutes.listCheckoutRequests>): Promise<Page<CheckoutRequest>> {
  const openRequestCount = sql<number>`(
    select count(*)::integer from equipment_usages request
    where request.equipment_id = equipment.id and request.state = 'requested'
  )`;
  const requests = selectUsages(database)
    .innerJoin("equipment", "equipment.id", "equipmentUsages.equipmentId")
    .select([
      "equipment.name as equipmentName",
      "equipment.serial as equipmentSerial",
      openRequestCount.as("openRequestCount"),
    ])
    .where("equipmentUsages.companyId", "=", actor.companyId)
    .where("state", "=", sql.lit("requested"))
    .orderBy(REQUEST_SORT_EXPRESSIONS[query.sort], query.order)
    .orderBy("requestedAt")
    .orderBy("equipmentUsages.id");
  return fetchPage(requests, query);
}

/** `usageId` must already be known to belong to the caller's company. */
export function getUsage(database: Database, usageId: string): Promise<Usage> {
  return selectUsages(database).where("id", "=", usageId).executeTakeFirstOrThrow();
}

function selectUsages(
  database: Database,
): SelectQueryBuilder<DatabaseSchema, "equipmentUsages", Usage> {
  return database
    .selectFrom("equipmentUsages")
    .selectAll("equipmentUsages")
    .select([
      selectDisplayName<string>("requesterId").as("requesterName"),
      selectDisplayName<string | null>("decidedBy").as("decidedByName"),
      selectDisplayName<string | null>("returnedBy").as("returnedByName"),
    ]);
}

function selectDisplayName<Name>(userIdColumn: string): RawBuilder<Name> {
  return sql`(select display_name from users where users.id = ${sql.ref(userIdColumn)})`;
}
