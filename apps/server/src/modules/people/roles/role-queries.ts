import type { Role } from "@ridgeboard/domain/accounts/profile-routes";
import { buildPage, getPageOffset, type Page } from "@ridgeboard/domain/api/pagination";
import { ApiError } from "@ridgeboard/domain/errors/api-error";
import type { RoleDetail, roleRoutes } from "@ridgeboard/domain/people/role-routes";
import { BUILT_IN_ROLE_KINDS } from "@ridgeboard/domain/permissions/permissions";
import { matchesSearch } from "@ridgeboard/domain/text/search";
import { type SelectQueryBuilder, sql } from "kysely";

import type { Database } from "../../../platform/database/create-database";
import type { RequestContext } from "../../../platform/http/endpoint";
import type { DatabaseSchema } from "../../database-schema";

/** The `role` column of a query that joins `roles`. */
export const ROLE_COLUMN = sql<Role>`json_build_object(
  'id', roles.id, 'companyId', roles.company_id, 'name', roles.name, 'kind', roles.kind,
  'permissions', roles.permissions
)`.as("role");

/** A company has at most MAX_ROLE_COUNT roles, so the search and the paging run in memory. */
export async function listRoles({
  database,
  actor,
  query,
}: RequestContext<typeof roleRoutes.listRoles>): Promise<Page<RoleDetail>> {
  const roles = await selectRoles(database, actor.companyId)
    .orderBy(sql`array_position(${BUILT_IN_ROLE_KINDS}::text[], kind)`)
    .orderBy(sql`lower(name)`)
    .execute();
  const matchingRoles = roles.filter((role) => matchesSearch(role.name, query.q));
  return buildPage(matchingRoles.slice(getPageOffset(query)), query);
}

export function getRole(
  database: Database,
  companyId: string,
  roleId: string,
): Promise<RoleDetail> {
  return selectRoles(database, companyId)
    .where("id", "=", roleId)
    .executeTakeFirstOrThrow(() => new ApiError("not_found"));
}

function selectRoles(
  database: Database,
  companyId: string,
): SelectQueryBuilder<DatabaseSchema, "roles", RoleDetail> {
  const memberCount = sql<number>`(
    select count(*)::int from memberships where role_id = roles.id and active
  )`;
  return database
    .selectFrom("roles")
    .select(["id", "companyId", "name", "kind", "permissions", memberCount.as("memberCount")])
    .where("companyId", "=", companyId);
}
