import { ApiError } from "@ridgeboard/domain/errors/api-error";
import type { Job, jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { canViewJob } from "@ridgeboard/domain/jobs/job-rules";
import { sql } from "kysely";

import type { Database } from "../../platform/database/create-database";
import type { RequestContext } from "../../platform/http/endpoint";

export const DOCUMENT_IDS = sql<string[]>`array(
  select documents.id from documents where documents.job_id = jobs.id
  order by documents.created_at, documents.id
)`;

export async function getJob({
  database,
  actor,
  params,
}: RequestContext<typeof jobRoutes.getJob>): Promise<Job> {
  const job = await readJob(database, actor.companyId, params.id);
  if (!canViewJob(actor, job)) throw new ApiError("not_found");
  return job;
}

/** Reads a job and its related names in one statement. The caller checks visibility. */
export async function readJob(database: Database, companyId: string, jobId: string): Promise<Job> {
  const { rows } = await sql<Job>`
    select jobs.*,
      (
        select coalesce(json_agg(json_build_object(
          'id', users.id, 'displayName', users.display_name,
          'roleKind', roles.kind, 'roleName', roles.name, 'active', memberships.active
        ) order by users.search_text, users.id), '[]')
        from memberships
        join users on users.id = memberships.user_id
        join roles on roles.id = memberships.role_id
        where memberships.company_id = jobs.company_id and memberships.user_id = any(jobs.member_ids)
      ) as members,
      (
        select coalesce(json_agg(json_build_object(
          'id', warehouses.id, 'name', warehouses.name, 'archived', warehouses.archived
        ) order by warehouses.search_text, warehouses.id), '[]')
        from warehouses where warehouses.id = any(jobs.warehouse_ids)
      ) as warehouses,
      ${DOCUMENT_IDS} as document_ids,
      (
        select json_build_object(
          'notes', qc_reviews.notes, 'reviewerName', users.display_name,
          'at', to_char(qc_reviews.at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
        )
        from qc_reviews join users on users.id = qc_reviews.reviewer_id
        where qc_reviews.job_id = jobs.id and qc_reviews.decision = 'rejected'
        order by qc_reviews.at desc limit 1
      ) as latest_rejection,
      exists (
        select from roles join memberships on memberships.role_id = roles.id
        where roles.company_id = jobs.company_id and roles.kind = 'qc' and memberships.active
          and (roles.permissions -> 'jobs' -> 'view')::boolean
      ) as company_has_inspector
    from jobs where jobs.id = ${jobId} and jobs.company_id = ${companyId} and not jobs.archived
  `.execute(database);
  const [job] = rows;
  if (!job) throw new ApiError("not_found");
  return job;
}
