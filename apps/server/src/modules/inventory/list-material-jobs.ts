import { buildPage, getPageOffset } from "@ridgeboard/domain/api/pagination";
import type { RouteOutput } from "@ridgeboard/domain/api/route";
import { ApiError } from "@ridgeboard/domain/errors/api-error";
import type { MaterialJob, materialRoutes } from "@ridgeboard/domain/inventory/material-routes";
import { sql } from "kysely";

import { CUSTOM_PLAN } from "../../platform/database/prepared-statements";
import type { RequestContext } from "../../platform/http/endpoint";
import { isJobVisibleTo } from "../jobs/job-access";

type Route = typeof materialRoutes.listMaterialJobs;

interface MaterialJobsRow {
  readonly jobs: MaterialJob[];
  readonly totalQuantity: string;
  readonly hiddenQuantity: string;
}

export async function listMaterialJobs({
  database,
  actor,
  params,
  query,
}: RequestContext<Route>): Promise<RouteOutput<Route>> {
  // A much-used material is best found from the unfinished jobs, and any other from its lines.
  const { rows } = await sql<MaterialJobsRow>`
    ${CUSTOM_PLAN} with job_quantities as (
      select jobs.id, jobs.number, jobs.title, sum(line.net_quantity) as quantity,
        ${isJobVisibleTo(actor)} as is_visible
      from job_lines line
      join jobs on jobs.id = line.job_id
      where line.material_id = ${params.id} and line.net_quantity > 0
        and jobs.company_id = ${actor.companyId} and jobs.status <> 'completed' and not jobs.archived
      group by jobs.id
    ), page as (
      select id, number, title, quantity::text from job_quantities where is_visible
      order by number desc limit ${query.limit + 1} offset ${getPageOffset(query)}
    )
    select
      (select coalesce(json_agg(page order by number desc), '[]') from page) as jobs,
      (select coalesce(sum(quantity), 0) from job_quantities) as total_quantity,
      (select coalesce(sum(quantity), 0) from job_quantities where not is_visible) as hidden_quantity
    from materials
    where id = ${params.id} and company_id = ${actor.companyId} and not archived
  `.execute(database);
  if (!rows[0]) throw new ApiError("not_found");
  const { jobs, ...totals } = rows[0];
  return { ...buildPage(jobs, query), ...totals };
}
