import type { RouteOutput } from "@ridgeboard/domain/api/route";
import { ApiError } from "@ridgeboard/domain/errors/api-error";
import type { roleRoutes } from "@ridgeboard/domain/people/role-routes";

import type { Database } from "../../../platform/database/create-database";
import type { CommandContext } from "../../../platform/http/command";
import { lockActorCompany } from "../lock-company";
import { recordAuditEntries } from "../record-audit-entries";
import { getRole } from "./role-queries";

export async function deleteRole(
  context: CommandContext<typeof roleRoutes.deleteRole>,
): Promise<RouteOutput<typeof roleRoutes.deleteRole>> {
  const { transaction, params } = context;
  const company = await lockActorCompany(context);
  const role = await getRole(transaction, company.id, params.id);
  if (role.kind !== "custom") throw new ApiError("role_built_in");
  if (await isRoleInUse(transaction, role.id)) throw new ApiError("role_in_use");

  await transaction.deleteFrom("roles").where("id", "=", role.id).execute();
  await recordAuditEntries(context, [{ kind: "role_deleted", payload: { role } }]);
  return {};
}

async function isRoleInUse(database: Database, roleId: string): Promise<boolean> {
  const reference = await database
    .selectFrom("memberships")
    .select("roleId")
    .where("roleId", "=", roleId)
    .union(database.selectFrom("invitations").select("roleId").where("roleId", "=", roleId))
    .executeTakeFirst();
  return reference !== undefined;
}
