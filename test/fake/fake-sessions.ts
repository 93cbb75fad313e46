import { randomUUID } from "node:crypto";

import { ApiError, createFieldError } from "@ridgeboard/domain/errors/api-error";

export function createFakeSession(database, userId) {
  return issueTokens(database, database.insert("sessions", { userId }));
}

export function issueTokens(database, session, predecessor?) {
  const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
  database.insert("accessTokens", { token: tokens.accessToken, sessionId: session.id });
  database.insert("refreshTokens", {
    token: tokens.refreshToken,
    sessionId: session.id,
    predecessor,
  });
  return tokens;
}

export function authenticateRequest(database, access, headers) {
  if (access.level === "public") return null;

  const token = headers.get("Authorization")?.replace("Bearer ", "");
  const sessionId = database.find("accessTokens", { token })?.sessionId;
  const session = database.find("sessions", { id: sessionId });
  if (!session) throw new ApiError("unauthenticated");

  const { userId } = session;
  const { displayName } = database.find("users", { id: userId });
  if (access.level === "account") return { userId, sessionId, displayName };

  const companyId = headers.get("X-Company-Id");
  if (!companyId) throw createFieldError("X-Company-Id", "required");
  const membership = database.find("memberships", { companyId, userId });
  if (membership?.active === false) throw new ApiError("deactivated");
  const role = database.find("roles", { id: membership?.roleId });
  if (!role || !access.isAllowed(role)) throw new ApiError("forbidden");

  const { currency, timeZone } = database.find("companies", { id: companyId });
  return { userId, sessionId, displayName, companyId, currency, timeZone, role };
}
