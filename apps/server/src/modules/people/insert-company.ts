import { DEFAULT_GRIDS } from "@ridgeboard/domain/permissions/default-grids";
import { BUILT_IN_ROLE_KINDS } from "@ridgeboard/domain/permissions/permissions";
import { common } from "@ridgeboard/locales/en/common";

import type { DatabaseTransaction } from "../../platform/database/create-database";

interface NewCompany {
  readonly name: string;
  readonly currency: string;
  readonly timeZone: string;
}

/** Creates a company with its built-in roles and its first admin, and returns its id. */
export async function insertCompany(
  transaction: DatabaseTransaction,
  company: NewCompany,
  adminUserId: string,
): Promise<string> {
  const { id: companyId } = await transaction
    .insertInto("companies")
    .values(company)
    .returning("id")
    .executeTakeFirstOrThrow();
  const roles = BUILT_IN_ROLE_KINDS.map((kind) => ({
    companyId,
    kind,
    name: common.roleKinds[kind],
    permissions: DEFAULT_GRIDS[kind],
  }));
  await transaction.insertInto("roles").values(roles).execute();
  const adminRoleId = transaction
    .selectFrom("roles")
    .select("id")
    .where("companyId", "=", companyId)
    .where("kind", "=", "admin");
  await transaction
    .insertInto("memberships")
    .values({ companyId, userId: adminUserId, roleId: adminRoleId })
    .execute();
  return companyId;
}
