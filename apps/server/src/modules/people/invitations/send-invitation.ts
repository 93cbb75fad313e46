import { ApiError, createFieldError } from "@ridgeboard/domain/errors/api-error";
import type { Invitation, invitationRoutes } from "@ridgeboard/domain/people/invitation-routes";
import { canInviteWithRole } from "@ridgeboard/domain/people/people-rules";
import { sql } from "kysely";

import { computeHash, generateToken } from "../../../platform/cryptography";
import type { CommandContext, CompanyTransactionContext } from "../../../platform/http/command";
import { queueMail } from "../../../platform/mail/mail-queue";
import { consumeRateLimit, type RateLimit } from "../../../platform/rate-limit";
import type { Services } from "../../../platform/services";
import { findAccountByEmail } from "../../accounts/account-queries";
import { lockActorCompany } from "../lock-company";
import { findMemberByEmail } from "../members/member-queries";
import { recordAuditEntries } from "../record-audit-entries";
import { getRole } from "../roles/role-queries";
import { findInvitationByEmail, getInvitation, type InvitationRow } from "./invitation-queries";
import { renderInvitationMail } from "./render-invitation-mail";

const RECIPIENT_LIMIT: RateLimit = {
  name: "invitations_per_recipient",
  maxCount: 5,
  windowSeconds: 3600,
};
const SENDER_LIMIT: RateLimit = {
  name: "invitations_per_sender",
  maxCount: 500,
  windowSeconds: 86_400,
};

export async function createInvitation(
  context: CommandContext<typeof invitationRoutes.createInvitation>,
): Promise<Invitation> {
  const { transaction, actor } = context;
  const { email, roleId, locale = actor.locale } = context.body;
  const company = await lockActorCompany(context);
  const role = await getRole(transaction, company.id, roleId);
  if (!canInviteWithRole(company.role, role)) throw new ApiError("forbidden");

  const member = await findMemberByEmail(transaction, company.id, email);
  if (member) {
    throw createFieldError("email", member.active ? "already_member" : "member_deactivated");
  }
  const replacedInvitation = await findInvitationByEmail(transaction, company.id, email);
  if (replacedInvitation && !canInviteWithRole(company.role, replacedInvitation.role)) {
    throw new ApiError("forbidden");
  }
  return sendInvitation(context, { email, roleId, locale });
}

export async function resendInvitation(
  context: CommandContext<typeof invitationRoutes.resendInvitation>,
): Promise<Invitation> {
  const company = await lockActorCompany(context);
  const invitation = await getInvitation(context.transaction, company.id, context.params.id);
  if (!canInviteWithRole(company.role, invitation.role)) throw new ApiError("forbidden");
  return sendInvitation(context, invitation);
}

async function sendInvitation(
  context: CompanyTransactionContext & { readonly services: Services },
  { email, roleId, locale }: Pick<InvitationRow, "email" | "roleId" | "locale">,
): Promise<Invitation> {
  const { transaction, actor } = context;
  const { settings } = context.services;
  await consumeRateLimit(transaction, RECIPIENT_LIMIT, `${actor.companyId} ${email}`);
  await consumeRateLimit(transaction, SENDER_LIMIT, actor.userId);

  const token = generateToken();
  const columns = {
    roleId,
    locale,
    invitedBy: actor.userId,
    tokenHash: computeHash(token),
    expiresAt: sql<string>`now() + interval '7 days'`,
  };
  const { id } = await transaction
    .insertInto("invitations")
    .values({ companyId: actor.companyId, email, ...columns })
    .onConflict((conflict) => conflict.columns(["companyId", "email"]).doUpdateSet(columns))
    .returning("id")
    .executeTakeFirstOrThrow();
  const invitation = await getInvitation(transaction, actor.companyId, id);

  const account = await findAccountByEmail(transaction, email);
  const url = `${settings.PUBLIC_URL}/invite/${token}`;
  const message = renderInvitationMail(invitation, url, account?.locale ?? locale);
  await queueMail(transaction, settings, message);
  await recordAuditEntries(context, [{ kind: "invitation_sent", payload: invitation }]);
  return invitation;
}
