import type { RouteOutput } from "@ridgeboard/domain/api/route";
import type { movementRoutes } from "@ridgeboard/domain/movements/movement-routes";
import { paginateJobMaterials } from "@ridgeboard/domain/movements/paginate-job-materials";
import {
  type JobLineRecord,
  summarizeJobMaterials,
} from "@ridgeboard/domain/movements/summarize-job-materials";
import { sql } from "kysely";

import type { Database } from "../../platform/database/create-database";
import type { RequestContext } from "../../platform/http/endpoint";
import { getVisibleJob } from "../jobs/job-access";

type Route = typeof movementRoutes.getJobMaterials;

export async function getJobMaterials({
  database,
  actor,
  params,
  query,
}: RequestContext<Route>): Promise<RouteOutput<Route>> {
  const job = await getVisibleJob(database, actor, params.id);
  const lines = await readJobLines(database, job.id);
  return paginateJobMaterials(summarizeJobMaterials(actor.role, job, lines), query);
}

/** Every line that is planned or has had a movement, by material name. */
export async function readJobLines(database: Database, jobId: string): Promise<JobLineRecord[]> {
  const { rows } = await sql<JobLineRecord>`
    select material_id, warehouse_id,
      materials.name as material_name, materials.sku, materials.unit, materials.unit_price,
      warehouses.name as warehouse_name,
      coalesce(stock_levels.quantity, 0) as stock_quantity,
      coalesce(used.net_quantity, 0) as net_quantity,
      coalesce(used.exact_cost, 0) as exact_cost,
      planned.quantity as planned_quantity,
      planned.unit_price as planned_unit_price
    from (select * from job_lines where job_id = ${jobId}) as used
    full join (select * from job_plan_lines where job_id = ${jobId}) as planned
      using (material_id, warehouse_id)
    left join stock_levels using (material_id, warehouse_id)
    join materials on materials.id = material_id
    join warehouses on warehouses.id = warehouse_id
    order by materials.search_text, material_id, warehouses.search_text, warehouse_id
  `.execute(database);
  return rows;
}
