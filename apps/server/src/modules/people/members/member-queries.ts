import type { Page } from "@ridgeboard/domain/api/pagination";
import { ApiError } from "@ridgeboard/domain/errors/api-error";
import type { Member, memberRoutes, MemberSortKey } from "@ridgeboard/domain/people/member-routes";
import { type Expression, type NotNull, type SelectQueryBuilder, sql } from "kysely";

import { matchesSearchWords } from "../../../platform/database/conditions";
import type { Database } from "../../../platform/database/create-database";
import { fetchPage } from "../../../platform/database/fetch-page";
import type { RequestContext } from "../../../platform/http/endpoint";
import type { DatabaseSchema } from "../../database-schema";
import { ROLE_COLUMN } from "../roles/role-queries";

/** Matches users_by_name, which indexes a prefix because an index entry has a size limit. */
export const USER_NAME_ORDER = sql<string>`left(users.search_text, 100)`;

const SORT_EXPRESSIONS: Readonly<Record<MemberSortKey, Expression<unknown>>> = {
  name: USER_NAME_ORDER,
  email: sql`users.email`,
  role: sql`(lower(roles.name), ${USER_NAME_ORDER})`,
  joinedAt: sql`memberships.created_at`,
};

const ROLE_BY_COMPANY = sql<Member["roleByCompany"]>`json_build_object(
  memberships.company_id, memberships.role_id
)`;

export function listMembers({
  database,
  actor,
  query,
}: RequestContext<typeof memberRoutes.listMembers>): Promise<Page<Member>> {
  let members = selectMembers(database, actor.companyId)
    .where(matchesSearchWords("users.searchText", query.q))
    .orderBy(SORT_EXPRESSIONS[query.sort], query.order)
    .orderBy("users.id", query.order);
  if (query.status) members = members.where("memberships.active", "=", query.status === "active");
  return fetchPage(members, query);
}

export function getMember(database: Database, companyId: string, userId: string): Promise<Member> {
  return selectMembers(database, companyId)
    .where("users.id", "=", userId)
    .executeTakeFirstOrThrow(() => new ApiError("not_found"));
}

export function findMemberByEmail(
  database: Database,
  companyId: string,
  email: string,
): Promise<Member | undefined> {
  return selectMembers(database, companyId).where("users.email", "=", email).executeTakeFirst();
}

/** Leaves out deleted accounts, whose memberships remain only for the company's history. */
function selectMembers(
  database: Database,
  companyId: string,
): SelectQueryBuilder<DatabaseSchema, "memberships" | "users" | "roles", Member> {
  return database
    .selectFrom("memberships")
    .innerJoin("users", "users.id", "memberships.userId")
    .innerJoin("roles", "roles.id", "memberships.roleId")
    .select([
      "users.id",
      "users.email",
      "users.displayName",
      "users.locale",
      "users.theme",
      sql<string[]>`array[memberships.company_id]`.as("companyIds"),
      ROLE_BY_COMPANY.as("roleByCompany"),
      "memberships.active",
      "memberships.roleId",
      "memberships.createdAt as joinedAt",
      ROLE_COLUMN,
    ])
    .where("memberships.companyId", "=", companyId)
    .where("users.email", "is not", null)
    .$narrowType<{ email: NotNull }>();
}
