import type { Page } from "@ridgeboard/domain/api/pagination";
import type {
  MaterialHistoryEntry,
  materialRoutes,
} from "@ridgeboard/domain/inventory/material-routes";
import { sql } from "kysely";

import { fetchPage } from "../../platform/database/fetch-page";
import type { RequestContext } from "../../platform/http/endpoint";
import { isJobVisibleTo } from "../jobs/job-access";
import { assertMaterialExists } from "./get-material";

export async function listMaterialHistory({
  database,
  actor,
  params,
  query,
}: RequestContext<typeof materialRoutes.listMaterialHistory>): Promise<Page<MaterialHistoryEntry>> {
  await assertMaterialExists(database, actor.companyId, params.id);
  const visibleJob = sql<MaterialHistoryEntry["job"]>`(
    select json_build_object('id', jobs.id, 'title', jobs.title)
    from jobs where jobs.id = entry.job_id and ${isJobVisibleTo(actor)}
  )`;
  let entries = database
    .selectFrom("ledgerEntries as entry")
    .innerJoin("warehouses", "warehouses.id", "entry.warehouseId")
    .innerJoin("users", "users.id", "entry.performedBy")
    .selectAll("entry")
    .select(["warehouses.name as warehouseName", "users.displayName as performedByName"])
    .select(visibleJob.as("job"))
    .where("entry.materialId", "=", params.id)
    .orderBy("entry.id", "desc");
  if (query.warehouseId) entries = entries.where("entry.warehouseId", "=", query.warehouseId);
  return fetchPage(entries, query);
}
