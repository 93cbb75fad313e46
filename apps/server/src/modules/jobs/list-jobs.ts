import { buildPage, getPageOffset, type Page } from "@ridgeboard/domain/api/pagination";
import type {
  jobRoutes,
  JobSortKey,
  JobSummary,
  ListedJob,
} from "@ridgeboard/domain/jobs/job-routes";
import { getJobVisibility, type JobStatus } from "@ridgeboard/domain/jobs/job-rules";
import { parseJobNumber } from "@ridgeboard/domain/jobs/job-search";
import {
  type Expression,
  type RawBuilder,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
} from "kysely";

import { matchesIndexedSearchWords, matchesSearchWords } from "../../platform/database/conditions";
import type { Database } from "../../platform/database/create-database";
import type { CompanyActor } from "../../platform/http/authenticate";
import type { RequestContext } from "../../platform/http/endpoint";
import type { DatabaseSchema } from "../database-schema";
import { DOCUMENT_IDS } from "./get-job";
import { isJobAssignedTo, isJobVisibleTo } from "./job-access";

type ListContext = RequestContext<typeof jobRoutes.listJobs>;
type JobQuery = SelectQueryBuilder<DatabaseSchema, "jobs", JobSummary>;

const SORT_EXPRESSIONS: Readonly<Record<JobSortKey, Expression<unknown>>> = {
  number: sql`jobs.number`,
  // Matches jobs_by_title, which indexes a prefix because an index entry has a size limit.
  title: sql`left(jobs.search_text, 100)`,
  plannedStart: sql`jobs.planned_start`,
  cost: sql`jobs.cost`,
};

const LAST_ACTIVITY_ID = sql<string | null>`(
  select max(job_activity.id)::text from job_activity where job_activity.job_id = jobs.id
)`;

export async function listJobs({ database, actor, query }: ListContext): Promise<Page<ListedJob>> {
  let jobs = selectVisibleJobs(database, actor).where(matchesJobSearch(actor, query));
  if (query.status) jobs = jobs.where(hasJobStatus(query.status));
  if (query.memberId) {
    jobs = jobs.where(isJobAssignedTo({ companyId: actor.companyId, userId: query.memberId }));
  }
  // The page is cut in a subquery, so that skipped rows are read from an index only.
  const pageNumbers = database
    .selectFrom(selectSortValues(jobs, query).as("candidates"))
    .select("number")
    .orderBy("sortValue", query.order)
    .orderBy("number", query.order)
    .limit(query.limit + 1)
    .offset(getPageOffset(query));
  const rows = await database
    .selectFrom("jobs")
    .selectAll()
    .select([DOCUMENT_IDS.as("documentIds"), LAST_ACTIVITY_ID.as("lastActivityId")])
    .where("companyId", "=", actor.companyId)
    .where(sql<boolean>`number = any(array${pageNumbers})`)
    .orderBy(SORT_EXPRESSIONS[query.sort], query.order)
    .orderBy("number", query.order)
    .execute();
  return buildPage(rows, query);
}

export function selectVisibleJobs(database: Database, actor: CompanyActor): JobQuery {
  return database.selectFrom("jobs").selectAll().where(isJobVisibleTo(actor));
}

/** The status is a literal in the statement, so that the partial indexes apply. */
export function hasJobStatus(status: JobStatus | "active"): Expression<SqlBool> {
  return status === "active"
    ? sql`jobs.status <> 'completed'`
    : sql`jobs.status = ${sql.lit(status)}`;
}

/** Selects the number and sort value of at least those `jobs` that sort up to the page's end. */
function selectSortValues(
  jobs: JobQuery,
  query: ListContext["query"],
): RawBuilder<{ number: number; sortValue: unknown }> {
  const numbers = jobs.clearSelect().select("number");
  if (query.sort !== "cost") {
    return sql`${numbers.select(sql`${SORT_EXPRESSIONS[query.sort]}`.as("sortValue"))}`;
  }
  // Only the cost of completed jobs has an index, so the active jobs are sorted apart and merged.
  const selectLeadingJobs = (
    status: "completed" | "active",
    cost: RawBuilder<unknown>,
  ): Expression<unknown> =>
    numbers
      .select(cost.as("sortValue"))
      .where(hasJobStatus(status))
      .orderBy("sortValue", query.order)
      .orderBy("number", query.order)
      .limit(getPageOffset(query) + query.limit + 1);
  return sql`(
    ${selectLeadingJobs("completed", sql`jobs.completed_cost`)}
    union all ${selectLeadingJobs("active", sql`jobs.cost`)}
  )`;
}

function matchesJobSearch(
  actor: CompanyActor,
  { q, memberId }: ListContext["query"],
): Expression<SqlBool> {
  // One member's jobs are found through job_members, where the redundant condition only costs time.
  const isCompanyWide = getJobVisibility(actor.role) === "all" && !memberId;
  const matchesText = isCompanyWide
    ? matchesIndexedSearchWords("jobs.searchText", q)
    : matchesSearchWords("jobs.searchText", q);
  const jobNumber = parseJobNumber(q);
  return jobNumber === null ? matchesText : sql`(jobs.number = ${jobNumber} or ${matchesText})`;
}
