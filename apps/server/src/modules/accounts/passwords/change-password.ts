import type { passwordRoutes } from "@ridgeboard/domain/accounts/password-routes";

import type { RequestContext } from "../../../platform/http/endpoint";
import { runReauthenticated } from "./reauthenticate";
import { replacePassword } from "./replace-password";

export async function changePassword(
  context: RequestContext<typeof passwordRoutes.changePassword>,
): Promise<Record<string, never>> {
  await runReauthenticated(context, (transactionContext, account) =>
    replacePassword(transactionContext, context.services.settings, {
      account,
      newPassword: context.body.newPassword,
      retainedSessionId: context.actor.sessionId,
    }),
  );
  return {};
}
