import { z } from "zod";

import { ACCOUNT_ACCESS, ADMIN_ACCESS, PUBLIC_ACCESS } from "../api/access";
import { createPageSchema, pageQuery } from "../api/pagination";
import { createStringField, idParams } from "../api/request-fields";
import { emptyResponse, idValue, instantValue } from "../api/response-fields";
import { defineRoute } from "../api/route";
import { tokensSchema } from "./token-routes";

const deviceSessionSchema = z.object({
  id: idValue,
  deviceName: z.string().nullable(),
  isBrowser: z.boolean(),
  isCurrent: z.boolean(),
  createdAt: instantValue,
  lastUsedAt: instantValue,
});

export type DeviceSession = z.infer<typeof deviceSessionSchema>;

export const sessionRoutes = {
  listSessions: defineRoute({
    method: "GET",
    path: "/me/sessions",
    summary: "List the caller's signed-in devices, the current one first",
    access: ACCOUNT_ACCESS,
    topics: ["account"],
    query: pageQuery,
    response: createPageSchema(deviceSessionSchema),
  }),
  revokeSession: defineRoute({
    method: "DELETE",
    path: "/me/sessions/:id",
    summary: "Sign one of the caller's devices out",
    access: ACCOUNT_ACCESS,
    topics: ["account"],
    params: idParams,
    response: emptyResponse,
  }),
  createWebLink: defineRoute({
    method: "POST",
    path: "/auth/web-link",
    summary: "Create a single-use link that signs a browser in to the web overview",
    access: ADMIN_ACCESS,
    topics: [],
    response: z.object({ url: z.string() }),
  }),
  redeemWebLink: defineRoute({
    method: "POST",
    path: "/auth/web-link/redeem",
    summary: "Exchange the token in a web link's fragment for tokens",
    access: PUBLIC_ACCESS,
    topics: [],
    body: z.object({ token: createStringField(500) }),
    response: tokensSchema.extend({ companyId: idValue }),
  }),
};
