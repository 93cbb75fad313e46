import type { Company } from "@ridgeboard/domain/accounts/profile-routes";
import type { CompanyAccess } from "@ridgeboard/domain/api/access";
import { ApiError } from "@ridgeboard/domain/errors/api-error";

import type { DatabaseTransaction } from "../../platform/database/create-database";
import type { CompanyTransactionContext } from "../../platform/http/command";
import { getMember } from "./members/member-queries";

interface CompanyCommandContext extends CompanyTransactionContext {
  readonly route: { readonly access: CompanyAccess };
}

/**
 * Serializes changes to a company's settings, members, roles and invitations. FOR NO KEY UPDATE
 * does not block the foreign key checks of other writes.
 */
export function lockCompany(
  transaction: DatabaseTransaction,
  companyId: string,
): Promise<Omit<Company, "role">> {
  return transaction
    .selectFrom("companies")
    .selectAll()
    .where("id", "=", companyId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

/**
 * Locks the actor's company and applies the route's access rule again, because the previous holder
 * of the lock may have demoted the actor. The result's `role` is the actor's current role.
 */
export async function lockActorCompany({
  transaction,
  actor,
  route,
}: CompanyCommandContext): Promise<Company> {
  const company = await lockCompany(transaction, actor.companyId);
  const { active, role } = await getMember(transaction, actor.companyId, actor.userId);
  if (!active) throw new ApiError("deactivated");
  if (!route.access.isAllowed(role)) throw new ApiError("forbidden");
  return { ...company, role };
}
