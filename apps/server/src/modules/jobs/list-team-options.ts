import type { Page } from "@ridgeboard/domain/api/pagination";
import type { jobRoutes, TeamMember } from "@ridgeboard/domain/jobs/job-routes";
import { sql } from "kysely";

import { matchesSearchWords } from "../../platform/database/conditions";
import { fetchPage } from "../../platform/database/fetch-page";
import type { RequestContext } from "../../platform/http/endpoint";
import { USER_NAME_ORDER } from "../people/members/member-queries";

export function listTeamOptions({
  database,
  actor,
  query,
}: RequestContext<typeof jobRoutes.listTeamOptions>): Promise<Page<TeamMember>> {
  const members = database
    .selectFrom("memberships")
    .innerJoin("users", "users.id", "memberships.userId")
    .innerJoin("roles", "roles.id", "memberships.roleId")
    .select([
      "users.id",
      "users.displayName",
      "roles.kind as roleKind",
      "roles.name as roleName",
      "memberships.active",
      USER_NAME_ORDER.as("sortKey"),
      // search_text ends in the email address, which a caller without users.view must not probe.
      sql<string>`left(users.search_text, -length(users.email))`.as("nameSearchText"),
    ])
    .where("memberships.companyId", "=", actor.companyId)
    .where("roles.companyId", "=", actor.companyId)
    .where("memberships.active", "=", sql.lit(true))
    .where(sql<boolean>`(roles.permissions -> 'jobs' -> 'view')::boolean`);
  const matchingMembers = database
    .selectFrom(members.as("members"))
    .selectAll()
    .where(matchesSearchWords("nameSearchText", query.q))
    .orderBy("sortKey")
    .orderBy("id");
  return fetchPage(matchingMembers, query);
}
