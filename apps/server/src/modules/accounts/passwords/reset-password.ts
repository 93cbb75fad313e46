import type { passwordRoutes } from "@ridgeboard/domain/accounts/password-routes";
import { createFieldError } from "@ridgeboard/domain/errors/api-error";

import type { RequestContext } from "../../../platform/http/endpoint";
import { consumeRateLimit } from "../../../platform/rate-limit";
import { findAccountByEmail } from "../account-queries";
import { issueChallenge } from "../challenges/issue-challenge";
import { redeemChallenge } from "../challenges/redeem-challenge";
import { IP_ADDRESS_LIMIT } from "../rate-limits";
import { replacePassword } from "./replace-password";

export async function requestPasswordReset({
  database,
  services,
  request,
  body,
}: RequestContext<typeof passwordRoutes.requestPasswordReset>): Promise<{ challengeId: string }> {
  await consumeRateLimit(database, IP_ADDRESS_LIMIT, request.ip);
  return issueChallenge(services, { purpose: "password_reset", email: body.email });
}

export async function resetPassword({
  services,
  body: { challengeId, code, newPassword },
}: RequestContext<typeof passwordRoutes.resetPassword>): Promise<Record<string, never>> {
  await redeemChallenge(
    services,
    { challengeId, code, acceptedPurposes: ["password_reset"] },
    async (context, { email }) => {
      const account = await findAccountByEmail(context.transaction, email);
      if (!account) throw createFieldError("code", "wrong_code");
      await replacePassword(context, services.settings, { account, newPassword });
    },
  );
  return {};
}
