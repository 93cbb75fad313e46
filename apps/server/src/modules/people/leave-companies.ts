import { ApiError } from "@ridgeboard/domain/errors/api-error";

import type { TransactionContext } from "../../platform/database/run-transaction";
import { declineOpenRequests } from "../equipment/decline-open-requests";
import { revokeUnauthorizedInvitations } from "./invitations/revoke-invitations";
import { lockCompany } from "./lock-company";
import { countOtherMembers } from "./members/count-other-members";
import { recordAuditEntries } from "./record-audit-entries";

/**
 * Ends every membership of an account that is being deleted. Throws `last_admin` when a company
 * would keep active members but no admin. A company with no other active member closes.
 */
export async function leaveCompanies(context: TransactionContext, userId: string): Promise<void> {
  const memberships = await context.transaction
    .selectFrom("memberships")
    .select("companyId")
    .where("userId", "=", userId)
    .orderBy("companyId")
    .execute();
  for (const { companyId } of memberships) await leaveCompany(context, companyId, userId);
}

async function leaveCompany(
  { transaction, publishChange }: TransactionContext,
  companyId: string,
  userId: string,
): Promise<void> {
  const company = await lockCompany(transaction, companyId);
  const { memberCount, adminCount } = await countOtherMembers(transaction, companyId, userId);
  if (memberCount > 0 && adminCount === 0) {
    throw new ApiError("last_admin", { values: { companyName: company.name } });
  }

  // The membership remains for the history. On a custom role it would block that role's deletion.
  const workerRoleId = transaction
    .selectFrom("roles")
    .select("id")
    .where("companyId", "=", companyId)
    .where("kind", "=", "worker");
  await transaction
    .updateTable("memberships")
    .set({ active: false, roleId: workerRoleId })
    .where("companyId", "=", companyId)
    .where("userId", "=", userId)
    .execute();

  const context = { transaction, publishChange, actor: { companyId, userId } };
  await recordAuditEntries(context, [{ kind: "member_left", payload: {} }]);
  await revokeUnauthorizedInvitations(context);
  await declineOpenRequests(context, { companyId, userId });
  publishChange({ topics: ["people", "jobs", "equipment"], companyId });
}
