import type { Tokens } from "@ridgeboard/domain/accounts/token-routes";
import Bowser from "bowser";

import type { TransactionContext } from "../../../platform/database/run-transaction";
import { createSession } from "./create-session";
import { deliverTokens, type HttpContext, usesCookieTransport } from "./token-transport";

const MAX_USER_AGENT_LENGTH = 300;

/** Signs the requesting device in and returns the response body. A phone names itself. */
export async function startSession(
  context: HttpContext & TransactionContext,
  userId: string,
  phoneName?: string,
): Promise<Tokens> {
  const isBrowser = usesCookieTransport(context.request);
  const deviceName = isBrowser ? describeBrowser(context.request.headers["user-agent"]) : phoneName;
  const tokens = await createSession(context.transaction, userId, {
    deviceName: deviceName || null,
    isBrowser,
  });
  context.publishChange({ topics: ["account"], userId });
  return deliverTokens(context, tokens);
}

/** The name is stored, so it has no words or separator of one language. */
function describeBrowser(userAgent: string | undefined): string | undefined {
  if (!userAgent) return undefined;
  const { browser, os } = Bowser.parse(userAgent.slice(0, MAX_USER_AGENT_LENGTH));
  return browser.name && os.name ? `${browser.name} (${os.name})` : browser.name || os.name;
}
