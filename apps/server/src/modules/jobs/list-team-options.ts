import type { Page } from "@ridgeboard/domain/api/pagination";
import type { jobRoutes, TeamMember } from "@ridgeboard/domain/jobs/job-routes";
import { sql } from "kysely";

import { matchesSearchWords } from "../../platform/database/conditions";
import { fetchPage } from "../../platform/database/fetch-page";
import { CUSTOM_PLAN } from "../../platform/database/prepared-statements";
import type { RequestContext } from "../../platform/http/endpoint";
import { USER_NAME_ORDER } from "../people/members/member-queries";

export function listTeamOptions({
  database,
  actor,
  query,
}: RequestContext<typeof jobRoutes.listTeamOptions>): Promise<Page<TeamMember>> {
  // A filter on the joined roles is underestimated, which leads to a plan that sorts every member.
  const canViewJobs = sql<boolean>`${CUSTOM_PLAN} (
    select (permissions -> 'jobs' -> 'view')::boolean from roles where id = memberships.role_id
  )`;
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
    .where("memberships.active", "=", sql.lit(true))
    .where(canViewJobs);
  const matchingMembers = database
    .selectFrom(members.as("members"))
    .selectAll()
    .where(matchesSearchWords("nameSearchText", query.q))
    .orderBy("sortKey")
    .orderBy("id");
  return fetchPage(matchingMembers, query);
}
