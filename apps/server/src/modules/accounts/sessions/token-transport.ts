import type { CookieSerializeOptions } from "@fastify/cookie";
import { TOKEN_TRANSPORT_HEADER, type Tokens } from "@ridgeboard/domain/accounts/token-routes";
import type { FastifyReply, FastifyRequest } from "fastify";

import type { Services } from "../../../platform/services";
import { SESSION_IDLE_TIMEOUT_SECONDS } from "../lifetimes";

const COOKIE_NAME = "ridgeboard_refresh_token";

export interface HttpContext {
  readonly request: FastifyRequest;
  readonly reply: FastifyReply;
  readonly services: Services;
}

/** Another origin cannot send the custom header without a CORS preflight, which prevents CSRF. */
export function usesCookieTransport(request: FastifyRequest): boolean {
  return request.headers[TOKEN_TRANSPORT_HEADER] === "cookie";
}

export function readRefreshCookie(request: FastifyRequest): string | undefined {
  return usesCookieTransport(request) ? request.cookies[COOKIE_NAME] : undefined;
}

/** Returns the response body. For a browser, the refresh token goes into the cookie instead. */
export function deliverTokens(context: HttpContext, tokens: Required<Tokens>): Tokens {
  if (!usesCookieTransport(context.request)) return tokens;
  context.reply.setCookie(COOKIE_NAME, tokens.refreshToken, {
    ...getCookieOptions(context.services),
    maxAge: SESSION_IDLE_TIMEOUT_SECONDS,
  });
  return { accessToken: tokens.accessToken };
}

export function clearRefreshCookie({ request, reply, services }: HttpContext): void {
  if (usesCookieTransport(request)) reply.clearCookie(COOKIE_NAME, getCookieOptions(services));
}

function getCookieOptions({ settings }: Services): CookieSerializeOptions {
  return {
    path: "/api/auth",
    httpOnly: true,
    sameSite: "strict",
    secure: settings.PUBLIC_URL.startsWith("https:"),
  };
}
