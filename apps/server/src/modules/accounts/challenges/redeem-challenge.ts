import { type CodePurpose, MAX_CODE_ATTEMPTS } from "@ridgeboard/domain/accounts/code-rules";
import { ApiError, createFieldError } from "@ridgeboard/domain/errors/api-error";

import type { DatabaseTransaction } from "../../../platform/database/create-database";
import {
  runTransaction,
  type TransactionContext,
} from "../../../platform/database/run-transaction";
import {
  assertBelowRateLimit,
  consumeRateLimit,
  resetRateLimit,
} from "../../../platform/rate-limit";
import type { Services } from "../../../platform/services";
import { getCodeMailLimit, getWrongCodeLimits } from "../rate-limits";
import { type Challenge, matchesCode } from "./codes";
import { lockChallenge } from "./lock-challenge";

interface CodeAttempt {
  readonly challengeId: string;
  readonly code: string;
  readonly acceptedPurposes: readonly CodePurpose[];
}

/** Consumes the challenge and runs `onRedeemed` in the same transaction. */
export async function redeemChallenge<Result>(
  services: Services,
  attempt: CodeAttempt,
  onRedeemed: (context: TransactionContext, challenge: Challenge) => Promise<Result>,
): Promise<Result> {
  const redemption = await runTransaction(services, async (context) => {
    const { transaction } = context;
    const challenge = await lockOpenChallenge(transaction, attempt);
    if (!matchesCode(services.settings.APP_SECRET, challenge, attempt.code)) {
      await recordFailure(transaction, challenge);
      // Throwing here would roll the counters back.
      return null;
    }
    await transaction.deleteFrom("challenges").where("id", "=", challenge.id).execute();
    await resetRateLimit(transaction, getCodeMailLimit(challenge.purpose), challenge.email);
    return { result: await onRedeemed(context, challenge) };
  });
  if (!redemption) throw createFieldError("code", "wrong_code");
  return redemption.result;
}

async function lockOpenChallenge(
  transaction: DatabaseTransaction,
  { challengeId, acceptedPurposes }: CodeAttempt,
): Promise<Challenge> {
  const challenge = await lockChallenge(transaction, challengeId);
  if (!challenge || challenge.isExpired || !acceptedPurposes.includes(challenge.purpose)) {
    throw new ApiError("code_expired");
  }
  for (const limit of getWrongCodeLimits(challenge.purpose)) {
    await assertBelowRateLimit(transaction, limit, challenge.email);
  }
  if (challenge.failureCount >= MAX_CODE_ATTEMPTS) throw new ApiError("code_locked");
  return challenge;
}

async function recordFailure(
  transaction: DatabaseTransaction,
  challenge: Challenge,
): Promise<void> {
  await transaction
    .updateTable("challenges")
    .set({ failureCount: challenge.failureCount + 1 })
    .where("id", "=", challenge.id)
    .execute();
  for (const limit of getWrongCodeLimits(challenge.purpose)) {
    await consumeRateLimit(transaction, limit, challenge.email);
  }
}
