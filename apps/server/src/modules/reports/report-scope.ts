import { addDays } from "@ridgeboard/domain/dates/calendar-date";
import { getJobVisibility } from "@ridgeboard/domain/jobs/job-rules";
import type { DateRange } from "@ridgeboard/domain/reports/date-range";
import { type Expression, type RawBuilder, sql, type SqlBool } from "kysely";

import { CUSTOM_PLAN } from "../../platform/database/prepared-statements";
import type { CompanyActor } from "../../platform/http/authenticate";
import { isJobHistoryVisibleTo } from "../jobs/job-access";

export interface ReportScope {
  readonly actor: CompanyActor;
  readonly query: DateRange;
}

export const MOVEMENT_NAME_JOINS = sql`
  join materials on materials.id = entry.material_id
  join warehouses on warehouses.id = entry.warehouse_id
  join users on users.id = entry.performed_by
`;

/** Rounded per material and warehouse, so that every grouping of stock has the same total. */
export const STOCK_LEVEL_VALUE = sql`round(stock_levels.quantity * materials.unit_price, 2)`;

/** A condition on the timestamp `column`: it is in the date range, in the company's time zone. */
function isInRange(column: string, { actor, query }: ReportScope): Expression<SqlBool> {
  const conditions = [sql`true`];
  if (query.from) conditions.push(sql`${sql.ref(column)} >= ${getDayStart(query.from, actor)}`);
  if (query.to) {
    conditions.push(sql`${sql.ref(column)} < ${getDayStart(addDays(query.to, 1), actor)}`);
  }
  return sql`${CUSTOM_PLAN} (${sql.join(conditions, sql` and `)})`;
}

/** A condition on the ledger row `entry`: a movement in the range, of a job that `actor` may see. */
export function isMovementInScope(scope: ReportScope): Expression<SqlBool> {
  const { actor } = scope;
  const isVisible = canViewAllJobs(scope)
    ? sql`true`
    : sql`entry.job_id in (select id from jobs where ${isJobHistoryVisibleTo(actor)})`;
  // Unlike job_id, job_cost_change is in the index by time, which allows an index-only scan.
  return sql`entry.company_id = ${actor.companyId} and entry.job_cost_change is not null
    and ${isInRange("entry.at", scope)} and ${isVisible}`;
}

export function canViewAllJobs({ actor }: ReportScope): boolean {
  return getJobVisibility(actor.role) === "all";
}

export function isAllTime({ query }: ReportScope): boolean {
  return query.from === undefined && query.to === undefined;
}

/**
 * The visible jobs that were created, moved material or were reviewed in the range. A deleted job
 * costs zero in all, but is listed for a range in which it has a cost, so past months never change.
 */
export function selectRangeJobs(scope: ReportScope): RawBuilder<unknown> {
  const cost = isAllTime(scope) ? sql`jobs.cost` : sql`coalesce(changes.cost, 0.00)`;
  return sql`
    select jobs.id, jobs.number, jobs.title, jobs.customer_name, jobs.status, jobs.search_text,
      jobs.archived as is_deleted, ${cost} as cost,
      case when ${isInRange("first_review.at", scope)} then first_review.decision end as first_review
    from jobs
    left join (
      select entry.job_id, sum(entry.job_cost_change) as cost
      from ledger_entries entry
      where ${isAllTime(scope) ? sql`false` : isMovementInScope(scope)}
      group by entry.job_id
    ) changes on changes.job_id = jobs.id
    left join (
      select distinct on (job_id) job_id, at, decision
      from qc_reviews where company_id = ${scope.actor.companyId}
      order by job_id, at
    ) first_review on first_review.job_id = jobs.id
    where ${isJobHistoryVisibleTo(scope.actor)} and (not jobs.archived or ${cost} <> 0) and (
      ${isInRange("jobs.created_at", scope)} or changes.job_id is not null or jobs.id in (
        select job_id from qc_reviews
        where company_id = ${scope.actor.companyId} and ${isInRange("at", scope)}
      )
    )
  `;
}

function getDayStart(calendarDate: string, { timeZone }: CompanyActor): RawBuilder<unknown> {
  return sql`(${calendarDate}::timestamp at time zone ${timeZone})`;
}
