import { ApiError } from "@ridgeboard/domain/errors/api-error";
import {
  MAX_ROLE_COUNT,
  type RoleDetail,
  type roleRoutes,
} from "@ridgeboard/domain/people/role-routes";
import { EMPTY_GRID } from "@ridgeboard/domain/permissions/default-grids";
import { applyGridPatch, compareGrids } from "@ridgeboard/domain/permissions/grid-rules";

import { mapConstraintViolation } from "../../../platform/database/database-errors";
import type { CommandContext } from "../../../platform/http/command";
import { lockActorCompany } from "../lock-company";
import { recordAuditEntries } from "../record-audit-entries";

export async function createRole(
  context: CommandContext<typeof roleRoutes.createRole>,
): Promise<RoleDetail> {
  const { transaction, body } = context;
  const { id: companyId } = await lockActorCompany(context);
  const existingRoles = await transaction
    .selectFrom("roles")
    .select("id")
    .where("companyId", "=", companyId)
    .execute();
  if (existingRoles.length >= MAX_ROLE_COUNT) {
    throw new ApiError("too_many_roles", { values: { max: MAX_ROLE_COUNT } });
  }

  const permissions = applyGridPatch(EMPTY_GRID, body.permissions);
  const role = await transaction
    .insertInto("roles")
    .values({ companyId, name: body.name, kind: "custom", permissions })
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(mapConstraintViolation("roles_name_unique", "name", "duplicate_role_name"));
  await recordAuditEntries(context, [
    { kind: "role_created", payload: { role, ...compareGrids(EMPTY_GRID, permissions) } },
  ]);
  return { ...role, memberCount: 0 };
}
