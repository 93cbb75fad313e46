import type { tokenRoutes, Tokens } from "@ridgeboard/domain/accounts/token-routes";
import { ApiError } from "@ridgeboard/domain/errors/api-error";
import { sql } from "kysely";

import { computeHash } from "../../../platform/cryptography";
import {
  runTransaction,
  type TransactionContext,
} from "../../../platform/database/run-transaction";
import type { RequestContext } from "../../../platform/http/endpoint";
import { getPastInstant, SESSION_IDLE_TIMEOUT_SECONDS } from "../lifetimes";
import { issueTokens } from "./create-session";
import { endSession } from "./end-sessions";
import { deliverTokens, readRefreshCookie } from "./token-transport";

export async function refreshTokens(
  context: RequestContext<typeof tokenRoutes.refreshTokens>,
): Promise<Tokens> {
  const refreshToken = context.body.refreshToken ?? readRefreshCookie(context.request);
  if (!refreshToken) throw new ApiError("unauthenticated");

  const tokens = await runTransaction(context.services, (transactionContext) =>
    exchangeRefreshToken(transactionContext, refreshToken),
  );
  if (!tokens) throw new ApiError("unauthenticated");
  return deliverTokens(context, tokens);
}

/**
 * Accepts the token that was exchanged last, whose response may have been lost, and its
 * successors. Any other token of the session has been copied, so the session ends. A refusal
 * returns null instead of throwing, so that the deletion commits.
 */
export async function exchangeRefreshToken(
  context: TransactionContext,
  refreshToken: string,
): Promise<Required<Tokens> | null> {
  const { transaction } = context;
  const tokenHash = computeHash(refreshToken);
  const session = await transaction
    .selectFrom("refreshTokens")
    .innerJoin("sessions", "sessions.id", "refreshTokens.sessionId")
    .select((eb) => [
      "sessionId",
      "userId",
      eb
        .or([
          eb("lastExchangedTokenHash", "is not distinct from", eb.ref("tokenHash")),
          eb("lastExchangedTokenHash", "is not distinct from", eb.ref("predecessorHash")),
        ])
        .as("isTokenCurrent"),
    ])
    .where("tokenHash", "=", tokenHash)
    .where("lastUsedAt", ">", getPastInstant(SESSION_IDLE_TIMEOUT_SECONDS))
    .forUpdate("sessions")
    .executeTakeFirst();
  if (!session) return null;
  if (!session.isTokenCurrent) {
    await endSession(context, session.userId, session.sessionId);
    return null;
  }

  await transaction
    .updateTable("sessions")
    .set({ lastExchangedTokenHash: tokenHash, lastUsedAt: sql`now()` })
    .where("id", "=", session.sessionId)
    .execute();
  return issueTokens(transaction, session, tokenHash);
}
