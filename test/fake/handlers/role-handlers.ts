import { ApiError } from "@ridgeboard/domain/errors/api-error";
import { roleRoutes } from "@ridgeboard/domain/people/role-routes";
import { applyGridPatch } from "@ridgeboard/domain/permissions/grid-rules";

import { defineHandler } from "../define-handler";

export const roleHandlers = [
  defineHandler(roleRoutes.getRole, (context) =>
    addMemberCount(context.database, findRole(context)),
  ),

  defineHandler(roleRoutes.updateRole, (context) => {
    const role = findRole(context);
    if (role.kind === "admin") throw new ApiError("admin_role_locked");
    const { name = role.name, permissions = {} } = context.body;
    Object.assign(role, { name, permissions: applyGridPatch(role.permissions, permissions) });
    return addMemberCount(context.database, role);
  }),
];

function findRole({ database, actor, params }) {
  return database.findOrThrow("roles", { id: params.id, companyId: actor.companyId });
}

function addMemberCount(database, role) {
  const memberships = database.select("memberships", { roleId: role.id, active: true });
  return { ...role, memberCount: memberships.length };
}
