import { createFieldError } from "@ridgeboard/domain/errors/api-error";
import type {
  InvitationAcceptance,
  invitationRoutes,
} from "@ridgeboard/domain/people/invitation-routes";

import { mapConstraintViolation } from "../../../platform/database/database-errors";
import type { CommandContext } from "../../../platform/http/command";
import { findAccountByEmail, lockAccount } from "../../accounts/account-queries";
import { insertUser } from "../../accounts/insert-user";
import { hashPassword } from "../../accounts/passwords/password-hashes";
import { startSession } from "../../accounts/sessions/start-session";
import { lockCompany } from "../lock-company";
import { recordAuditEntries } from "../record-audit-entries";
import { getInvitationByToken, type InvitationRow } from "./invitation-queries";

type AcceptContext = CommandContext<typeof invitationRoutes.acceptInvitation>;

/** The token never alters an existing account or signs it in. */
export async function acceptInvitation(context: AcceptContext): Promise<InvitationAcceptance> {
  const { transaction, body } = context;
  const invitation = await getInvitationByToken(transaction, body.token);
  const { companyId } = invitation;
  const account = await findAccountByEmail(transaction, invitation.email);

  // The lock order matches account deletion: the account, then the company.
  if (account) await lockAccount(transaction, account.id);
  await lockCompany(transaction, companyId);
  // The previous holder of the lock may have used, replaced or revoked the token.
  await getInvitationByToken(transaction, body.token);
  await transaction.deleteFrom("invitations").where("id", "=", invitation.id).execute();

  const userId = account?.id ?? (await createAccount(context, invitation));
  await addMember(context, invitation, userId);
  return account ? { companyId } : { companyId, tokens: await startSession(context, userId) };
}

async function createAccount(
  { transaction, body }: AcceptContext,
  invitation: InvitationRow,
): Promise<string> {
  const { displayName, password, locale = invitation.locale } = body;
  if (displayName === undefined) throw createFieldError("displayName", "required");
  if (password === undefined) throw createFieldError("password", "required");
  const passwordHash = await hashPassword(password);
  const user = { email: invitation.email, displayName, passwordHash, locale };
  return insertUser(transaction, user).catch(
    mapConstraintViolation("users_email_unique", "email", "invalid_state"),
  );
}

async function addMember(
  { transaction, publishChange }: AcceptContext,
  { companyId, role }: InvitationRow,
  userId: string,
): Promise<void> {
  await transaction
    .insertInto("memberships")
    .values({ companyId, userId, roleId: role.id })
    .execute();
  await recordAuditEntries({ transaction, actor: { companyId, userId } }, [
    { kind: "member_joined", payload: { role } },
  ]);
  publishChange({ topics: ["people"], companyId });
  publishChange({ topics: ["account"], userId });
}
