import type { SetupProgress } from "@ridgeboard/domain/dashboard/dashboard-routes";
import { sql } from "kysely";

import type { Database } from "../../platform/database/create-database";
import type { CompanyActor } from "../../platform/http/authenticate";

export function getSetupProgress(
  database: Database,
  { companyId, userId }: CompanyActor,
): Promise<SetupProgress> {
  const hasWarehouse = sql<boolean>`exists (
    select from warehouses where company_id = ${companyId} and not archived
  )`;
  const hasMaterials = sql<boolean>`exists (
    select from materials where company_id = ${companyId} and not archived
  )`;
  const hasTeam = sql<boolean>`exists (
    select from memberships where company_id = ${companyId} and user_id <> ${userId} and active
    union all
    select from invitations where company_id = ${companyId} and expires_at > now()
  )`;
  return database
    .selectNoFrom([
      hasWarehouse.as("hasWarehouse"),
      hasMaterials.as("hasMaterials"),
      hasTeam.as("hasTeam"),
    ])
    .executeTakeFirstOrThrow();
}
