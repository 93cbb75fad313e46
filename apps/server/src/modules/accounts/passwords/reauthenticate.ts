import { createFieldError } from "@ridgeboard/domain/errors/api-error";

import {
  runTransaction,
  type TransactionContext,
} from "../../../platform/database/run-transaction";
import type { AccountActor } from "../../../platform/http/authenticate";
import type { Services } from "../../../platform/services";
import { type Account, getAccount, lockAccount } from "../account-queries";
import { lockEmail } from "../lock-email";
import { verifyPassword } from "./password-hashes";

interface ReauthenticationContext {
  readonly services: Services;
  readonly actor: AccountActor;
  readonly body: { readonly currentPassword: string };
}

/** Verifies `currentPassword`, then runs `callback` in a transaction with the account locked. */
export async function runReauthenticated(
  { services, actor, body }: ReauthenticationContext,
  callback: (context: TransactionContext, account: Account) => Promise<void>,
): Promise<void> {
  const wrongPasswordError = createFieldError("currentPassword", "wrong_password");
  const { id, email, passwordHash } = await getAccount(services.database, actor.userId);
  // Counted by user id, so that others' failed sign-ins cannot block a signed-in user.
  const attempt = { subject: id, password: body.currentPassword, passwordHash };
  if (!(await verifyPassword(services.database, attempt))) throw wrongPasswordError;

  await runTransaction(services, async (context) => {
    await lockEmail(context.transaction, email);
    const account = await lockAccount(context.transaction, id);
    if (account.passwordHash !== passwordHash) throw wrongPasswordError;
    await callback(context, account);
  });
}
