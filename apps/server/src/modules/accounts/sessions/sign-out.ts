import type { tokenRoutes } from "@ridgeboard/domain/accounts/token-routes";

import type { CommandContext } from "../../../platform/http/command";
import { endSession } from "./end-sessions";
import { findSessionByRefreshToken } from "./session-queries";
import { clearRefreshCookie, readRefreshCookie } from "./token-transport";

/** Succeeds for an unknown token too, so that a repeated sign-out is harmless. */
export async function signOut(
  context: CommandContext<typeof tokenRoutes.signOut>,
): Promise<Record<string, never>> {
  const refreshToken = context.body.refreshToken ?? readRefreshCookie(context.request);
  if (!refreshToken) return {};

  const session = await findSessionByRefreshToken(context.transaction, refreshToken);
  if (session) await endSession(context, session.userId, session.sessionId);
  clearRefreshCookie(context);
  return {};
}
