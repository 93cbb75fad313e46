import type { signInRoutes } from "@ridgeboard/domain/accounts/sign-in-routes";
import { ApiError } from "@ridgeboard/domain/errors/api-error";

import { executeCommand } from "../../../platform/http/command";
import type { RequestContext } from "../../../platform/http/endpoint";
import { consumeRateLimit } from "../../../platform/rate-limit";
import { IP_ADDRESS_LIMIT } from "../rate-limits";
import { issueCode } from "./issue-challenge";
import { lockChallenge } from "./lock-challenge";

/** The challenge keeps its id, so a lost response leaves the client's id valid. */
export async function resendCode(
  context: RequestContext<typeof signInRoutes.resendCode>,
): Promise<{ challengeId: string }> {
  await consumeRateLimit(context.database, IP_ADDRESS_LIMIT, context.request.ip);
  return executeCommand(context, async ({ transaction, services, body }) => {
    const challenge = await lockChallenge(transaction, body.challengeId);
    if (!challenge?.canResend) throw new ApiError("challenge_expired");
    const { id, purpose, email, registration } = challenge;
    await issueCode(transaction, services.settings, { id, purpose, email, registration });
    return { challengeId: id };
  });
}
