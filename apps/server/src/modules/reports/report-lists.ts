import { buildPage, getPageOffset, type Page } from "@ridgeboard/domain/api/pagination";
import type {
  ReportJob,
  ReportJobSortKey,
  ReportMovement,
  reportRoutes,
} from "@ridgeboard/domain/reports/report-routes";
import { sql } from "kysely";

import type { RequestContext } from "../../platform/http/endpoint";
import { hasJobStatus } from "../jobs/list-jobs";
import { isMovementInScope, MOVEMENT_NAME_JOINS, selectRangeJobs } from "./report-scope";

const DIRECTIONS = { asc: sql`asc`, desc: sql`desc` };
const JOB_SORT_COLUMNS: Readonly<Record<ReportJobSortKey, string>> = {
  number: "number",
  title: "search_text",
  cost: "cost",
};

export async function listReportJobs(
  context: RequestContext<typeof reportRoutes.listJobs>,
): Promise<Page<ReportJob>> {
  const { services, query } = context;
  const direction = DIRECTIONS[query.order];
  const { rows } = await sql<ReportJob>`
    select * from (${selectRangeJobs(context)}) jobs
    where ${query.status ? sql`not is_deleted and ${hasJobStatus(query.status)}` : sql`true`}
      and ${query.firstReview ? sql`not is_deleted and first_review = ${query.firstReview}` : sql`true`}
    order by ${sql.ref(JOB_SORT_COLUMNS[query.sort])} ${direction}, number ${direction}
    limit ${query.limit + 1} offset ${getPageOffset(query)}
  `.execute(services.reportDatabase);
  return buildPage(rows, query);
}

/** The page is selected first, so the rows that the offset skips are not joined to their names. */
export async function listReportMovements(
  context: RequestContext<typeof reportRoutes.listMovements>,
): Promise<Page<ReportMovement>> {
  const { services, query } = context;
  const order = sql`entry.at ${DIRECTIONS[query.order]}, entry.id ${DIRECTIONS[query.order]}`;
  const { rows } = await sql<ReportMovement>`
    select entry.*, abs(entry.quantity_change) as quantity, materials.name as material_name,
      materials.unit, warehouses.name as warehouse_name, users.display_name as performer_name,
      jobs.title as job_title
    from (
      select * from ledger_entries entry
      where ${isMovementInScope(context)}
        and ${query.materialId ? sql`entry.material_id = ${query.materialId}` : sql`true`}
      order by ${order} limit ${query.limit + 1} offset ${getPageOffset(query)}
    ) entry ${MOVEMENT_NAME_JOINS}
    join jobs on jobs.id = entry.job_id
    order by ${order}
  `.execute(services.reportDatabase);
  return buildPage(rows, query);
}
