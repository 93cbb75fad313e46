import { z } from "zod";

import { PUBLIC_ACCESS } from "../api/access";
import { createStringField } from "../api/request-fields";
import { emptyResponse } from "../api/response-fields";
import { defineRoute } from "../api/route";

/**
 * A browser sends this header with the value "cookie". The server then keeps the refresh token in
 * an HttpOnly cookie and leaves it out of every response body.
 */
export const TOKEN_TRANSPORT_HEADER = "x-token-transport";

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional(),
});

export type Tokens = z.infer<typeof tokensSchema>;

const refreshTokenBody = z.object({ refreshToken: createStringField(500).optional() });

export const tokenRoutes = {
  refreshTokens: defineRoute({
    method: "POST",
    path: "/auth/refresh",
    summary: "Exchange a refresh token for new tokens",
    access: PUBLIC_ACCESS,
    topics: [],
    body: refreshTokenBody,
    response: tokensSchema,
  }),
  signOut: defineRoute({
    method: "POST",
    path: "/auth/logout",
    summary: "End the session that a refresh token belongs to",
    access: PUBLIC_ACCESS,
    topics: [],
    body: refreshTokenBody,
    response: emptyResponse,
  }),
};
