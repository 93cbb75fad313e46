import type { RouteOutput } from "@ridgeboard/domain/api/route";
import { ApiError } from "@ridgeboard/domain/errors/api-error";
import type { Invitation, invitationRoutes } from "@ridgeboard/domain/people/invitation-routes";
import { canInviteWithRole, canRevokeInvitation } from "@ridgeboard/domain/people/people-rules";

import { isOneOf } from "../../../platform/database/conditions";
import type { CommandContext } from "../../../platform/http/command";
import { lockActorCompany } from "../lock-company";
import { type AuditContext, recordAuditEntries } from "../record-audit-entries";
import { getInvitation, selectInvitations } from "./invitation-queries";

export async function revokeInvitation(
  context: CommandContext<typeof invitationRoutes.revokeInvitation>,
): Promise<RouteOutput<typeof invitationRoutes.revokeInvitation>> {
  const company = await lockActorCompany(context);
  const invitation = await getInvitation(context.transaction, company.id, context.params.id);
  if (!canRevokeInvitation(company.role, invitation.role)) throw new ApiError("forbidden");
  await deleteInvitations(context, [invitation]);
  return {};
}

/**
 * Revokes the invitations that their senders may no longer send. Otherwise a demoted or deactivated
 * member could regain access through an invitation to a second address of their own.
 */
export async function revokeUnauthorizedInvitations(context: AuditContext): Promise<void> {
  const invitations = await selectInvitations(context.transaction)
    .innerJoin("memberships as sender", (join) =>
      join
        .onRef("sender.companyId", "=", "invitations.companyId")
        .onRef("sender.userId", "=", "invitations.invitedBy"),
    )
    .innerJoin("roles as senderRole", "senderRole.id", "sender.roleId")
    .select(["sender.active", "senderRole.kind", "senderRole.permissions"])
    .where("invitations.companyId", "=", context.actor.companyId)
    .execute();
  const unauthorizedInvitations = invitations.filter(
    ({ active, kind, permissions, role }) =>
      !active || !canInviteWithRole({ kind, permissions }, role),
  );
  if (unauthorizedInvitations.length > 0) await deleteInvitations(context, unauthorizedInvitations);
}

async function deleteInvitations(
  context: AuditContext,
  invitations: readonly Invitation[],
): Promise<void> {
  const invitationIds = invitations.map(({ id }) => id);
  await context.transaction.deleteFrom("invitations").where(isOneOf("id", invitationIds)).execute();
  await recordAuditEntries(
    context,
    invitations.map((invitation) => ({ kind: "invitation_revoked", payload: invitation })),
  );
}
