import { buildPage, getPageOffset, type Page } from "@ridgeboard/domain/api/pagination";
import type {
  jobRoutes,
  JobSortKey,
  JobSummary,
  ListedJob,
} from "@ridgeboard/domain/jobs/job-routes";
import type { JobStatus } from "@ridgeboard/domain/jobs/job-rules";
import { parseJobNumber } from "@ridgeboard/domain/jobs/job-search";
import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from "kysely";

import { matchesSearchWords } from "../../platform/database/conditions";
import type { Database } from "../../platform/database/create-database";
import type { CompanyActor } from "../../platform/http/authenticate";
import type { RequestContext } from "../../platform/http/endpoint";
import type { DatabaseSchema } from "../database-schema";
import { isJobAssignedTo, isJobVisibleTo } from "./job-access";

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

export async function listJobs({
  database,
  actor,
  query,
}: RequestContext<typeof jobRoutes.listJobs>): Promise<Page<ListedJob>> {
  let jobs = selectVisibleJobs(database, actor).where(matchesJobSearch(query.q));
  if (query.status) jobs = jobs.where(hasJobStatus(query.status));
  if (query.memberId) {
    jobs = jobs.where(isJobAssignedTo({ companyId: actor.companyId, userId: query.memberId }));
  }
  // The page is cut in a subquery, so that skipped rows are read from an index only.
  const pageNumbers = jobs
    .clearSelect()
    .select("number")
    .orderBy(SORT_EXPRESSIONS[query.sort], query.order)
    .orderBy("number", query.order)
    .limit(query.limit + 1)
    .offset(getPageOffset(query));
  const rows = await database
    .selectFrom("jobs")
    .selectAll()
    .select(LAST_ACTIVITY_ID.as("lastActivityId"))
    .where("companyId", "=", actor.companyId)
    .where(sql<boolean>`number = any(array${pageNumbers})`)
    .orderBy(SORT_EXPRESSIONS[query.sort], query.order)
    .orderBy("number", query.order)
    .execute();
  return buildPage(rows, query);
}

export function selectVisibleJobs(
  database: Database,
  actor: CompanyActor,
): SelectQueryBuilder<DatabaseSchema, "jobs", JobSummary> {
  return database.selectFrom("jobs").selectAll().where(isJobVisibleTo(actor));
}

/** The status is a literal in the statement, so that the partial indexes apply. */
export function hasJobStatus(status: JobStatus | "active"): Expression<SqlBool> {
  return status === "active"
    ? sql`jobs.status <> 'completed'`
    : sql`jobs.status = ${sql.lit(status)}`;
}

function matchesJobSearch(query: string): Expression<SqlBool> {
  const matchesText = matchesSearchWords("jobs.searchText", query);
  const jobNumber = parseJobNumber(query);
  return jobNumber === null ? matchesText : sql`(jobs.number = ${jobNumber} or ${matchesText})`;
}
