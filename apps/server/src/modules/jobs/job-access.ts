import { ApiError } from "@ridgeboard/domain/errors/api-error";
import {
  canViewJob,
  getJobVisibility,
  type JobAccessFields,
} from "@ridgeboard/domain/jobs/job-rules";
import { type Expression, type RawBuilder, sql, type SqlBool } from "kysely";

import type { Database } from "../../platform/database/create-database";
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
  return sql`jobs.id in (${selectAssignedJobIds(member)})`;
}

/** Throws the same `not_found` for a missing, foreign, deleted or hidden job. */
export function getVisibleJob(
  database: Database,
  actor: CompanyActor,
  jobId: string,
): Promise<VisibleJob> {
  return readVisibleJob(database, actor, jobId, sql``);
}

/** Every write to a job or its children takes this lock first, and checks its rules afterwards. */
export function lockVisibleJob(
  { transaction, actor }: CompanyTransactionContext,
  jobId: string,
): Promise<VisibleJob> {
  return readVisibleJob(transaction, actor, jobId, sql`for no key update`);
}

function selectAssignedJobIds({ companyId, userId }: MemberKey): RawBuilder<unknown> {
  return sql`select job_id from job_members where company_id = ${companyId} and user_id = ${userId}`;
}

async function readVisibleJob(
  database: Database,
  actor: CompanyActor,
  jobId: string,
  lockClause: RawBuilder<unknown>,
): Promise<VisibleJob> {
  const { rows } = await sql<VisibleJob>`
    select id, title, status, member_ids, warehouse_ids, created_by, version from jobs
    where id = ${jobId} and company_id = ${actor.companyId} and not archived
    ${lockClause}
  `.execute(database);
  const [job] = rows;
  if (!job || !canViewJob(actor, job)) throw new ApiError("not_found");
  return job;
}
