import { ApiError, createFieldError } from "@ridgeboard/domain/errors/api-error";
import type { RoleDetail, roleRoutes } from "@ridgeboard/domain/people/role-routes";
import {
  applyGridPatch,
  compareGrids,
  type GridPatch,
} from "@ridgeboard/domain/permissions/grid-rules";

import { mapConstraintViolation } from "../../../platform/database/database-errors";
import type { CommandContext, CompanyTransactionContext } from "../../../platform/http/command";
import { revokeUnauthorizedInvitations } from "../invitations/revoke-invitations";
import { lockActorCompany } from "../lock-company";
import { recordAuditEntries } from "../record-audit-entries";
import { getRole } from "./role-queries";

export async function updateRole(
  context: CommandContext<typeof roleRoutes.updateRole>,
): Promise<RoleDetail> {
  const { name, permissions } = context.body;
  const company = await lockActorCompany(context);
  let role = await getRole(context.transaction, company.id, context.params.id);
  if (name !== undefined && name !== role.name) role = await renameRole(context, role, name);
  if (permissions !== undefined) role = await changePermissions(context, role, permissions);
  return role;
}

async function renameRole(
  context: CompanyTransactionContext,
  role: RoleDetail,
  name: string,
): Promise<RoleDetail> {
  if (role.kind !== "custom") throw createFieldError("name", "role_built_in");
  await context.transaction
    .updateTable("roles")
    .set({ name })
    .where("id", "=", role.id)
    .execute()
    .catch(mapConstraintViolation("roles_name_unique", "name", "duplicate_role_name"));
  await recordAuditEntries(context, [
    { kind: "role_renamed", payload: { previousValue: role.name, value: name } },
  ]);
  return { ...role, name };
}

async function changePermissions(
  context: CompanyTransactionContext,
  role: RoleDetail,
  patch: GridPatch,
): Promise<RoleDetail> {
  const permissions = applyGridPatch(role.permissions, patch);
  const { granted, revoked } = compareGrids(role.permissions, permissions);
  if (granted.length === 0 && revoked.length === 0) return role;
  if (role.kind === "admin") throw new ApiError("admin_role_locked");

  await context.transaction
    .updateTable("roles")
    .set({ permissions })
    .where("id", "=", role.id)
    .execute();
  await recordAuditEntries(context, [
    { kind: "role_permissions_changed", payload: { role, granted, revoked } },
  ]);
  await revokeUnauthorizedInvitations(context);
  return { ...role, permissions };
}
