import { randomInt, randomUUID } from "node:crypto";

import {
  CODE_LENGTHS,
  CODE_LIFETIME_SECONDS,
  MAX_CODE_ATTEMPTS,
} from "@ridgeboard/domain/accounts/code-rules";
import { passwordRoutes } from "@ridgeboard/domain/accounts/password-routes";
import { sessionRoutes } from "@ridgeboard/domain/accounts/session-routes";
import { signInRoutes } from "@ridgeboard/domain/accounts/sign-in-routes";
import { ApiError, createFieldError } from "@ridgeboard/domain/errors/api-error";

import { defineHandler } from "../define-handler";
import { createFakeSession } from "../fake-sessions";

/** No mail is sent: a test reads the code from the `challenges` table. */
export const signInHandlers = [
  defineHandler(signInRoutes.getSignInOptions, () => ({ isSignUpAllowed: true })),

  defineHandler(signInRoutes.signIn, ({ database, body: { email, password } }) => {
    if (!database.find("users", { email, password })) throw new ApiError("invalid_credentials");
    return issueCode(database.insert("challenges", { email, purpose: "sign_in" }));
  }),

  defineHandler(signInRoutes.verifyCode, ({ database, body }) =>
    createFakeSession(database, redeemCode(database, "sign_in", body).id),
  ),

  defineHandler(signInRoutes.resendCode, ({ database, body }) => {
    const challenge = database.find("challenges", { id: body.challengeId });
    if (!challenge) throw new ApiError("challenge_expired");
    return issueCode(challenge);
  }),

  defineHandler(passwordRoutes.requestPasswordReset, ({ database, body: { email } }) =>
    issueCode(database.insert("challenges", { email, purpose: "password_reset" })),
  ),

  defineHandler(passwordRoutes.resetPassword, ({ database, body }) => {
    replacePassword(database, redeemCode(database, "password_reset", body), body.newPassword);
  }),

  defineHandler(passwordRoutes.changePassword, ({ database, actor, body }) => {
    const user = database.find("users", { id: actor.userId, password: body.currentPassword });
    if (!user) throw createFieldError("currentPassword", "wrong_password");
    replacePassword(database, user, body.newPassword, actor.sessionId);
  }),

  defineHandler(sessionRoutes.createWebLink, () => ({
    url: `https://ridgeboard.test/web-link#${randomUUID()}`,
  })),
];

function issueCode(challenge) {
  challenge.code = Array.from({ length: CODE_LENGTHS[challenge.purpose] }, () =>
    randomInt(10),
  ).join("");
  challenge.failureCount = 0;
  challenge.expiryTime = Date.now() + CODE_LIFETIME_SECONDS * 1000;
  return { challengeId: challenge.id };
}

/** Returns the user whom the code was sent to. */
function redeemCode(database, purpose, { challengeId, code }) {
  const challenge = database.find("challenges", { id: challengeId, purpose });
  if (!challenge || challenge.expiryTime <= Date.now()) throw new ApiError("code_expired");
  if (challenge.failureCount >= MAX_CODE_ATTEMPTS) throw new ApiError("code_locked");
  if (code !== challenge.code) {
    challenge.failureCount += 1;
    throw createFieldError("code", "wrong_code");
  }
  database.remove("challenges", { id: challengeId });
  return database.find("users", { email: challenge.email });
}

function replacePassword(database, user, password, retainedSessionId?) {
  user.password = password;
  for (const { id } of database.select("sessions", { userId: user.id })) {
    if (id !== retainedSessionId) database.remove("sessions", { id });
  }
}
