import type { sessionRoutes } from "@ridgeboard/domain/accounts/session-routes";
import type { Tokens } from "@ridgeboard/domain/accounts/token-routes";
import { ApiError } from "@ridgeboard/domain/errors/api-error";
import { sql } from "kysely";

import { computeHash, generateToken } from "../../../platform/cryptography";
import type { CommandContext } from "../../../platform/http/command";
import { getFutureInstant, WEB_LINK_LIFETIME_SECONDS } from "../lifetimes";
import { exchangeRefreshToken } from "./refresh-tokens";
import { findSessionByRefreshToken } from "./session-queries";
import { startSession } from "./start-session";
import { deliverTokens, readRefreshCookie } from "./token-transport";

type RedemptionContext = CommandContext<typeof sessionRoutes.redeemWebLink>;

/** The token is in the fragment, which browsers send neither to servers nor as a referrer. */
export async function createWebLink({
  transaction,
  services,
  actor: { sessionId, companyId },
}: CommandContext<typeof sessionRoutes.createWebLink>): Promise<{ url: string }> {
  // A concurrent sign-out would otherwise violate the link's foreign key.
  await transaction
    .selectFrom("sessions")
    .select("id")
    .where("id", "=", sessionId)
    .forKeyShare()
    .executeTakeFirstOrThrow(() => new ApiError("unauthenticated"));

  const token = generateToken();
  const expiresAt = getFutureInstant(WEB_LINK_LIFETIME_SECONDS);
  await transaction
    .insertInto("webLinks")
    .values({ tokenHash: computeHash(token), sessionId, companyId, expiresAt })
    .execute();
  return { url: `${services.settings.PUBLIC_URL}/web-link#${token}` };
}

export async function redeemWebLink(
  context: RedemptionContext,
): Promise<Tokens & { companyId: string }> {
  const link = await context.transaction
    .deleteFrom("webLinks")
    .using("sessions")
    .whereRef("sessions.id", "=", "webLinks.sessionId")
    .where("tokenHash", "=", computeHash(context.body.token))
    .where("expiresAt", ">", sql<string>`now()`)
    .returning(["userId", "companyId"])
    .executeTakeFirstOrThrow(() => new ApiError("web_link_expired"));
  const tokens =
    (await resumeBrowserSession(context, link.userId)) ??
    (await startSession(context, link.userId));
  return { ...tokens, companyId: link.companyId };
}

/** Keeps one entry in the device list for a browser that opens many links. */
async function resumeBrowserSession(
  context: RedemptionContext,
  userId: string,
): Promise<Tokens | null> {
  const refreshToken = readRefreshCookie(context.request);
  if (!refreshToken) return null;
  const session = await findSessionByRefreshToken(context.transaction, refreshToken);
  if (session?.userId !== userId) return null;
  const tokens = await exchangeRefreshToken(context, refreshToken);
  return tokens && deliverTokens(context, tokens);
}
