import type { tokenRoutes } from "@ridgeboard/domain/accounts/token-routes";

import { computeHash } from "../../platform/cryptography";
import type { CommandContext } from "../../platform/http/command";
import { endSession } from "./end-sessions";
import { clearRefreshCookie, readRefreshCookie } from "./token-transport";

/** Succeeds for an unknown token too, so that a repeated sign-out is harmless. */
export async function signOut(
  context: CommandContext<typeof tokenRoutes.signOut>,
): Promise<Record<string, never>> {
  const refreshToken = context.body.refreshToken ?? readRefreshCookie(context.request);
  if (!refreshToken) return {};

  const session = await context.transaction
    .selectFrom("refreshTokens")
    .innerJoin("sessions", "sessions.id", "refreshTokens.sessionId")
    .select(["sessionId", "userId"])
    .where("tokenHash", "=", computeHash(refreshToken))
    .executeTakeFirst();
  if (session) await endSession(context, session.userId, session.sessionId);
  clearRefreshCookie(context);
  return {};
}
