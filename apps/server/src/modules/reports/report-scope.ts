import { addDays } from "@ridgeboard/domain/dates/calendar-date";
import type { DateRange } from "@ridgeboard/domain/reports/date-range";
import { type Expression, type RawBuilder, sql, type SqlBool } from "kysely";

import { CUSTOM_PLAN } from "../../platform/database/prepared-statements";
import type { CompanyActor } from "../../platform/http/authenticate";
import { isJobVisibleTo } from "../jobs/job-access";

export interface ReportScope {
  readonly actor: CompanyActor;
  readonly query: DateRange;
}

/** The exact change of its job's cost by the ledger row `entry`. */
export const ENTRY_COST = sql`(-entry.quantity_change * entry.unit_price)`;

export const MOVEMENT_NAME_JOINS = sql`
  join materials on materials.id = entry.material_id
  join warehouses on warehouses.id = entry.warehouse_id
  join users on users.id = entry.performed_by
`;

/** Rounded per material and warehouse, so that every grouping of stock has the same total. */
export const STOCK_LEVEL_VALUE = sql`round(stock_levels.quantity * materials.unit_price, 2)`;

/** A condition on the timestamp `column`: it is in the date range, in the company's time zone. */
export function isInRange(column: string, { actor, query }: ReportScope): Expression<SqlBool> {
  const conditions = [sql`true`];
  if (query.from) conditions.push(sql`${sql.ref(column)} >= ${getDayStart(query.from, actor)}`);
  if (query.to) {
    conditions.push(sql`${sql.ref(column)} < ${getDayStart(addDays(query.to, 1), actor)}`);
  }
  return sql`${CUSTOM_PLAN} (${sql.join(conditions, sql` and `)})`;
}

/** A condition on the ledger row `entry`. The caller adds job visibility. */
export function isMovementInRange(scope: ReportScope): Expression<SqlBool> {
  return sql`entry.company_id = ${scope.actor.companyId}
    and entry.job_id is not null and ${isInRange("entry.at", scope)}`;
}

/**
 * The visible jobs that were created, moved material or were reviewed in the range. `cost` is the
 * change in the rounded running total, so adjacent ranges add up. The running total is derived
 * backwards from the job's current cost, which avoids reading the ledger before the range.
 * `costChanges` replaces `selectCostChanges` for a statement that has already summed the range.
 */
export function selectRangeJobs(
  scope: ReportScope,
  costChanges: RawBuilder<unknown> = selectCostChanges(scope),
): RawBuilder<unknown> {
  return sql`
    select jobs.id, jobs.number, jobs.title, jobs.customer_name, jobs.status, jobs.search_text,
      closing.exact_cost - changes.exact_change as opening_exact_cost,
      coalesce(
        round(closing.exact_cost, 2) - round(closing.exact_cost - changes.exact_change, 2), 0.00
      ) as cost,
      case when ${isInRange("reviews.first_at", scope)} then reviews.first_decision end as first_review
    from jobs
    left join (${costChanges}) changes on changes.job_id = jobs.id
    left join (
      select job_id, min(at) as first_at, (array_agg(decision order by at))[1] as first_decision,
        bool_or(${isInRange("at", scope)}) as is_in_range
      from qc_reviews where company_id = ${scope.actor.companyId}
      group by job_id
    ) reviews on reviews.job_id = jobs.id
    cross join lateral (${selectClosingCost(scope)}) closing
    where ${isJobVisibleTo(scope.actor)}
      and (${isInRange("jobs.created_at", scope)} or changes.job_id is not null or reviews.is_in_range)
  `;
}

/** Each job's exact cost in the range, as `job_id` and `exact_change`. */
function selectCostChanges(scope: ReportScope): RawBuilder<unknown> {
  return sql`
    select entry.job_id, sum(${ENTRY_COST}) as exact_change
    from ledger_entries entry where ${isMovementInRange(scope)}
    group by entry.job_id
  `;
}

function selectClosingCost({ actor, query }: ReportScope): RawBuilder<unknown> {
  if (!query.to) return sql`select jobs.exact_cost`;
  return sql`
    select jobs.exact_cost - coalesce(sum(${ENTRY_COST}), 0) as exact_cost
    from ledger_entries entry
    where entry.job_id = changes.job_id and entry.at >= ${getDayStart(addDays(query.to, 1), actor)}
  `;
}

function getDayStart(calendarDate: string, { timeZone }: CompanyActor): RawBuilder<unknown> {
  return sql`(${calendarDate}::timestamp at time zone ${timeZone})`;
}
