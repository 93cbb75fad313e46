import { ApiError } from "@ridgeboard/domain/errors/api-error";
import {
  canViewJob,
  getJobVisibility,
  type JobAccessFields,
} from "@ridgeboard/domain/jobs/job-rules";
import { type Expression, type RawBuilder, sql, type SqlBool } from "kysely";

import type { Database } from "../../platform/database/create-database";
import { bindIdArray } from "../../platform/database/prepared-statements";
import type { CompanyActor } from "../../platform/http/authenticate";
import type { CompanyTransactionContext } from "../../platform/http/command";

export interface VisibleJob extends JobAccessFields {
  readonly id: string;
  readonly title: string;
  readonly warehouseIds: readonly string[];
  readonly version: number;
}

export type CompanyViewer = Pick<CompanyActor, "companyId" | "userId" | "role">;

type MemberKey = Pick<CompanyActor, "companyId" | "userId">;

/** A condition on the `jobs` table: the company's, not archived, and visible to `actor`. */
export function isJobVisibleTo(actor: CompanyViewer): Expression<SqlBool> {
  return sql`(not jobs.archived and ${isJobHistoryVisibleTo(actor)})`;
}

/** As `isJobVisibleTo`, but with archived jobs, whose movements stay in the reports. */
export function isJobHistoryVisibleTo(actor: CompanyViewer): Expression<SqlBool> {
  const isInCompany = sql`jobs.company_id = ${actor.companyId}`;
  switch (getJobVisibility(actor.role)) {
    case "none":
      return sql.lit(false);
    case "assigned":
      return sql`(${isInCompany} and ${isJobAssignedTo(actor)})`;
    case "assigned_or_created":
      return sql`(${isInCompany} and jobs.id in (
        ${selectAssignedJobIds(actor)}
        union all
        select id from jobs where company_id = ${actor.companyId} and created_by = ${actor.userId}
      ))`;
    case "all":
      return sql`(${isInCompany})`;
  }
}

/** A condition on the `jobs` table: `member` is on the job's team. */
export function isJobAssignedTo(member: MemberKey): Expression<SqlBool> {
  // With IN, the planner can walk all of the company's jobs and test each one for membership.
  return sql`jobs.id = any(array(${selectAssignedJobIds(member)}))`;
}

/** Throws the same `not_found` for a missing, foreign, deleted or hidden job. */
export function assertJobVisible(actor: CompanyActor, job: VisibleJob | undefined): asserts job {
  if (!job || !canViewJob(actor, job)) throw new ApiError("not_found");
}

export async function getVisibleJob(
  database: Database,
  actor: CompanyActor,
  jobId: string,
): Promise<VisibleJob> {
  const { rows } = await selectJobs(actor.companyId, [jobId]).execute(database);
  const [job] = rows;
  assertJobVisible(actor, job);
  return job;
}

/** Every write to a job or its children takes this lock first, and checks its rules afterwards. */
export async function lockVisibleJob(
  context: CompanyTransactionContext,
  jobId: string,
): Promise<VisibleJob> {
  const job = (await lockJobs(context, [jobId])).get(jobId);
  assertJobVisible(context.actor, job);
  return job;
}

/** Returns the company's jobs among `jobIds`, by id. The caller checks each with `assertJobVisible`. */
export async function lockJobs(
  { transaction, actor }: CompanyTransactionContext,
  jobIds: readonly string[],
): Promise<ReadonlyMap<string, VisibleJob>> {
  const { rows } = await sql<VisibleJob>`
    ${selectJobs(actor.companyId, jobIds)} order by id for no key update of jobs
  `.execute(transaction);
  return new Map(rows.map((job) => [job.id, job]));
}

function selectAssignedJobIds({ companyId, userId }: MemberKey): RawBuilder<unknown> {
  return sql`select job_id from job_members where company_id = ${companyId} and user_id = ${userId}`;
}

function selectJobs(companyId: string, jobIds: readonly string[]): RawBuilder<VisibleJob> {
  return sql`
    select id, title, status, member_ids, warehouse_ids, created_by, version
    from unnest(${bindIdArray(jobIds)}) as requested (id)
    join jobs using (id)
    where company_id = ${companyId} and not archived
  `;
}
