import type { JobAccessFields } from "@ridgeboard/domain/jobs/job-rules";
import type { RoleRights } from "@ridgeboard/domain/permissions/permissions";
import { sql } from "kysely";

import type { Database } from "../database/create-database";

interface SessionKey {
  readonly sessionId: string;
  readonly companyId: string;
}

/** One entry per key, in order: null when the session has ended or the membership is inactive. */
export async function readCurrentRoles(
  database: Database,
  keys: readonly SessionKey[],
): Promise<(RoleRights | null)[]> {
  if (keys.length === 0) return [];
  const { rows } = await sql<{ role: RoleRights | null }>`
    select (
      select json_build_object('kind', role.kind, 'permissions', role.permissions)
      from sessions session
      join memberships membership on membership.user_id = session.user_id
      join roles role on role.id = membership.role_id
      where session.id = key.session_id
        and membership.company_id = key.company_id
        and membership.active
    ) as role
    from unnest(
      ${keys.map((key) => key.sessionId)}::uuid[], ${keys.map((key) => key.companyId)}::uuid[]
    ) with ordinality as key (session_id, company_id, position)
    order by key.position
  `.execute(database);
  return rows.map((row) => row.role);
}

/** Includes archived jobs: those who could see a job must learn of its deletion. */
export async function readJobsById(
  database: Database,
  jobIds: readonly string[],
): Promise<Map<string, JobAccessFields>> {
  if (jobIds.length === 0) return new Map();
  const { rows } = await sql<JobAccessFields & { id: string }>`
    select id, status, member_ids, created_by from jobs where id = any(${jobIds})
  `.execute(database);
  return new Map(rows.map((job) => [job.id, job]));
}
