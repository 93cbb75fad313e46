import { sql } from "kysely";

import type { Database } from "../../../platform/database/create-database";

interface MemberCounts {
  readonly memberCount: number;
  readonly adminCount: number;
}

/** Counts the active members other than `userId`. The caller holds the company's lock. */
export function countOtherMembers(
  database: Database,
  companyId: string,
  userId: string,
): Promise<MemberCounts> {
  return database
    .selectFrom("memberships")
    .innerJoin("roles", "roles.id", "memberships.roleId")
    .select([
      sql<number>`count(*)::int`.as("memberCount"),
      sql<number>`(count(*) filter (where roles.kind = 'admin'))::int`.as("adminCount"),
    ])
    .where("memberships.companyId", "=", companyId)
    .where("memberships.userId", "<>", userId)
    .where("memberships.active", "=", true)
    .executeTakeFirstOrThrow();
}
