import { getToday } from "@ridgeboard/domain/dates/calendar-date";
import { JOB_STATUSES, type JobStatus } from "@ridgeboard/domain/jobs/job-rules";
import {
  type Overview,
  RANKING_SIZE,
  type reportRoutes,
} from "@ridgeboard/domain/reports/report-routes";
import { type RawBuilder, sql } from "kysely";

import type { RequestContext } from "../../platform/http/endpoint";
import { fillMonths } from "./fill-months";
import {
  canViewAllJobs,
  isAllTime,
  isMovementInScope,
  type ReportScope,
  selectRangeJobs,
  STOCK_LEVEL_VALUE,
} from "./report-scope";

type OverviewRow = Omit<Overview, "activeJobs" | "completedJobs" | "jobsByStatus"> & {
  readonly jobCounts: Partial<Record<JobStatus, number>> | null;
};

/** One statement, so every figure comes from the same snapshot. */
export async function getOverview(
  context: RequestContext<typeof reportRoutes.getOverview>,
): Promise<Overview> {
  const today = getToday(context.actor.timeZone);
  const { jobCounts, costByMonth, ...figures } = await context.services.reportDatabase
    .selectFrom(selectOverview(context, today).as("overview"))
    .selectAll()
    .executeTakeFirstOrThrow();
  const completedJobs = jobCounts?.completed ?? 0;
  return {
    ...figures,
    completedJobs,
    activeJobs: figures.totalJobs - completedJobs,
    jobsByStatus: JOB_STATUSES.map((status) => ({ status, jobCount: jobCounts?.[status] ?? 0 })),
    costByMonth: fillMonths(costByMonth, context.query, today),
  };
}

function selectOverview(scope: ReportScope, today: string): RawBuilder<OverviewRow> {
  return sql`(
    with range_jobs as (
      select id, number, status, is_deleted, cost, first_review from (${selectRangeJobs(scope)}) jobs
    )
    select
      count(*)::integer as total_jobs,
      (select coalesce(sum(cost), 0.00) from range_jobs) as overall_cost,
      json_build_object(
        'approved', count(*) filter (where first_review = 'approved'),
        'rejected', count(*) filter (where first_review = 'rejected')
      ) as first_reviews,
      (
        select json_object_agg(status, job_count)
        from (
          select status, count(*) as job_count from range_jobs where not is_deleted group by status
        ) statuses
      ) as job_counts,
      ${aggregateRows(selectMonthCosts(scope))} as cost_by_month,
      ${aggregateRows(selectCostliestJobs())} as costliest_jobs,
      ${aggregateRows(selectCostliestMaterials(scope))} as costliest_materials,
      ${aggregateRows(selectStockValues(scope))} as stock_by_warehouse,
      (${selectEquipmentCounts(scope, today)}) as equipment
    from range_jobs where not is_deleted
  )`;
}

function aggregateRows(query: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(select coalesce(json_agg(result), '[]') from (${query}) result)`;
}

/** One index scan per month, which is faster than converting every row's time to the time zone. */
function selectMonthCosts(scope: ReportScope): RawBuilder<unknown> {
  const { timeZone } = scope.actor;
  // The series starts a day early: where clocks go back at midnight, a month starts at the second one.
  return sql`
    select month::date, total.cost::text
    from (
      select min(entry.at) - interval '1 day' as start_at, max(entry.at) as end_at
      from ledger_entries entry where ${isMovementInScope(scope)}
    ) bounds,
    generate_series(
      date_trunc('month', start_at at time zone ${timeZone}), end_at at time zone ${timeZone}, '1 month'
    ) month,
    lateral (
      select sum(entry.job_cost_change) as cost from ledger_entries entry
      where ${isMovementInScope(scope)} and entry.at >= month at time zone ${timeZone}
        and entry.at < (month + interval '1 month') at time zone ${timeZone}
    ) total
    where total.cost is not null
    order by month
  `;
}

function selectCostliestJobs(): RawBuilder<unknown> {
  return sql`
    select id, jobs.number, title, customer_name as "customerName", jobs.status,
      is_deleted as "isDeleted", costliest.cost::text
    from (
      select * from range_jobs where cost > 0 order by cost desc, number desc limit ${RANKING_SIZE}
    ) costliest
    join jobs using (id)
    order by costliest.cost desc, jobs.number desc
  `;
}

function selectCostliestMaterials(scope: ReportScope): RawBuilder<unknown> {
  return sql`
    select materials.id, materials.name, materials.unit, used.quantity::text, used.cost::text
    from (
      select material_id, sum(used_quantity) as quantity, round(sum(used_cost), 2) as cost
      from (${selectMaterialUsage(scope)}) usage
      group by material_id
      order by cost desc, material_id limit ${RANKING_SIZE}
    ) used
    join materials on materials.id = used.material_id
    where used.cost > 0
    order by used.cost desc, materials.id
  `;
}

function selectMaterialUsage(scope: ReportScope): RawBuilder<unknown> {
  if (isAllTime(scope) && canViewAllJobs(scope)) {
    return sql`
      select material_id, used_quantity, used_cost
      from warehouses join stock_levels on stock_levels.warehouse_id = warehouses.id
      where warehouses.company_id = ${scope.actor.companyId} and used_quantity > 0
    `;
  }
  return sql`
    select material_id, -quantity_change as used_quantity, -quantity_change * unit_price as used_cost
    from ledger_entries entry where ${isMovementInScope(scope)}
  `;
}

function selectStockValues({ actor }: ReportScope): RawBuilder<unknown> {
  return sql`
    select warehouses.id, warehouses.name, coalesce(stock.value, 0.00)::text as value
    from warehouses
    left join (
      select stock_levels.warehouse_id, sum(${STOCK_LEVEL_VALUE}) as value
      from materials join stock_levels on stock_levels.material_id = materials.id
      where materials.company_id = ${actor.companyId} and not materials.archived
      group by stock_levels.warehouse_id
    ) stock on stock.warehouse_id = warehouses.id
    where warehouses.company_id = ${actor.companyId} and not warehouses.archived
    order by coalesce(stock.value, 0) desc, warehouses.search_text, warehouses.id
  `;
}

function selectEquipmentCounts({ actor }: ReportScope, today: string): RawBuilder<unknown> {
  return sql`
    select json_build_object(
      'available', count(*) filter (where equipment.status = 'available'),
      'assigned', count(*) filter (where equipment.status = 'assigned'),
      'underMaintenance', count(*) filter (where equipment.status = 'under_maintenance'),
      'overdue', (
        select count(*) from equipment_usages
        where company_id = ${actor.companyId} and state = 'approved' and expected_return < ${today}
      )
    )
    from equipment where company_id = ${actor.companyId} and not archived
  `;
}
