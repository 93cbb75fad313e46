import { buildProfile } from "@ridgeboard/domain/accounts/build-profile";
import { profileRoutes } from "@ridgeboard/domain/accounts/profile-routes";
import { tokenRoutes } from "@ridgeboard/domain/accounts/token-routes";
import { ApiError } from "@ridgeboard/domain/errors/api-error";

import { defineHandler } from "../define-handler";
import { issueTokens } from "../fake-sessions";

export const sessionHandlers = [
  defineHandler(tokenRoutes.refreshTokens, ({ database, body }) => {
    const row = database.find("refreshTokens", { token: body.refreshToken });
    const session = database.find("sessions", { id: row?.sessionId });
    if (!session) throw new ApiError("unauthenticated");
    // A token stays valid until its successor is used. Reuse after that ends the session.
    if (![row.token, row.predecessor].includes(session.lastExchangedToken)) {
      database.remove("sessions", { id: session.id });
      throw new ApiError("unauthenticated");
    }
    session.lastExchangedToken = row.token;
    return issueTokens(database, session, row.token);
  }),

  defineHandler(tokenRoutes.signOut, ({ database, body }) => {
    const row = database.find("refreshTokens", { token: body.refreshToken });
    database.remove("sessions", { id: row?.sessionId });
  }),

  defineHandler(profileRoutes.getProfile, ({ database, actor }) =>
    getProfile(database, actor.userId),
  ),

  defineHandler(profileRoutes.updateProfile, ({ database, actor, body }) => {
    Object.assign(database.find("users", { id: actor.userId }), body);
    return getProfile(database, actor.userId);
  }),
];

function getProfile(database, userId) {
  const companies = database.select("memberships", { userId, active: true }).map((membership) => ({
    ...database.find("companies", { id: membership.companyId }),
    role: database.find("roles", { id: membership.roleId }),
  }));
  return buildProfile(database.find("users", { id: userId }), companies);
}
