import type { TransactionContext } from "../../../platform/database/run-transaction";
import { queueMail } from "../../../platform/mail/mail-queue";
import { resetRateLimit } from "../../../platform/rate-limit";
import type { Settings } from "../../../platform/settings";
import { buildNoticeMail } from "../account-mails";
import type { Account } from "../account-queries";
import { getCodeMailLimit, getWrongCodeLimits, WRONG_PASSWORD_LIMIT } from "../rate-limits";
import { endAllSessions } from "../sessions/end-sessions";
import { hashPassword } from "./password-hashes";

const SIGN_IN_LIMITS = [
  WRONG_PASSWORD_LIMIT,
  getCodeMailLimit("sign_in"),
  ...getWrongCodeLimits("sign_in"),
];

interface PasswordReplacement {
  readonly account: Account;
  readonly newPassword: string;
  readonly retainedSessionId?: string;
}

/**
 * Also revokes the sessions and codes obtained with the old password, and lifts the sign-in limits
 * that someone else may have exhausted. The caller holds `lockEmail`.
 */
export async function replacePassword(
  context: TransactionContext,
  settings: Settings,
  { account, newPassword, retainedSessionId }: PasswordReplacement,
): Promise<void> {
  const { transaction } = context;
  await transaction
    .updateTable("users")
    .set({ passwordHash: await hashPassword(newPassword) })
    .where("id", "=", account.id)
    .execute();
  await transaction.deleteFrom("challenges").where("email", "=", account.email).execute();
  await endAllSessions(context, account.id, retainedSessionId);
  for (const limit of SIGN_IN_LIMITS) await resetRateLimit(transaction, limit, account.email);
  await queueMail(
    transaction,
    settings,
    buildNoticeMail(account, "passwordChanged", settings.PUBLIC_URL),
  );
}
