import { getToday } from "@ridgeboard/domain/dates/calendar-date";
import { JOB_STATUSES, type JobStatus } from "@ridgeboard/domain/jobs/job-rules";
import {
  type Overview,
  RANKING_SIZE,
  type reportRoutes,
} from "@ridgeboard/domain/reports/report-routes";
import { type RawBuilder, sql } from "kysely";

import type { RequestContext } from "../../platform/http/endpoint";
import { isJobVisibleTo } from "../jobs/job-access";
import { fillMonths } from "./fill-months";
import {
  ENTRY_COST,
  isMovementInRange,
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
  const costChanges = sql`
    select job_id, sum(exact_change) as exact_change from job_months group by job_id
  `;
  return sql`(
    with job_months as (${selectJobMonths(scope)}),
      range_jobs as (${selectRangeJobs(scope, costChanges)})
    select
      count(*)::integer as total_jobs,
      coalesce(sum(cost), 0.00) as overall_cost,
      json_build_object(
        'approved', count(*) filter (where first_review = 'approved'),
        'rejected', count(*) filter (where first_review = 'rejected')
      ) as first_reviews,
      (
        select json_object_agg(status, job_count)
        from (select status, count(*) as job_count from range_jobs group by status) statuses
      ) as job_counts,
      ${aggregateRows(selectMonthCosts())} as cost_by_month,
      ${aggregateRows(selectCostliestJobs())} as costliest_jobs,
      ${aggregateRows(selectCostliestMaterials(scope))} as costliest_materials,
      ${aggregateRows(selectStockValues(scope))} as stock_by_warehouse,
      (${selectEquipmentCounts(scope, today)}) as equipment
    from range_jobs
  )`;
}

function aggregateRows(query: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(select coalesce(json_agg(result), '[]') from (${query}) result)`;
}

function selectJobMonths(scope: ReportScope): RawBuilder<unknown> {
  return sql`
    select entry.job_id, date_trunc('month', entry.at at time zone ${scope.actor.timeZone}) as month,
      sum(${ENTRY_COST}) as exact_change
    from ledger_entries entry where ${isMovementInRange(scope)}
    group by 1, 2
  `;
}

function selectMonthCosts(): RawBuilder<unknown> {
  return sql`
    select month::date, sum(round(exact_cost, 2) - round(exact_cost - exact_change, 2))::text as cost
    from (
      select month, exact_change,
        opening_exact_cost + sum(exact_change) over (partition by job_id order by month) as exact_cost
      from job_months join range_jobs on range_jobs.id = job_months.job_id
    ) running_totals
    group by month order by month
  `;
}

function selectCostliestJobs(): RawBuilder<unknown> {
  return sql`
    select id, number, title, customer_name as "customerName", status, cost::text
    from range_jobs where cost > 0
    order by range_jobs.cost desc, number desc limit ${RANKING_SIZE}
  `;
}

function selectCostliestMaterials(scope: ReportScope): RawBuilder<unknown> {
  return sql`
    select materials.id, materials.name, materials.unit, used.quantity::text, used.cost::text
    from (
      select entry.material_id, -sum(entry.quantity_change) as quantity,
        round(sum(${ENTRY_COST}), 2) as cost
      from ledger_entries entry join jobs on jobs.id = entry.job_id
      where ${isMovementInRange(scope)} and ${isJobVisibleTo(scope.actor)}
      group by entry.material_id
      order by cost desc, entry.material_id limit ${RANKING_SIZE}
    ) used
    join materials on materials.id = used.material_id
    where used.cost > 0
    order by used.cost desc, materials.id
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
