import { randomUUID } from "node:crypto";

import { passwordRoutes } from "@ridgeboard/domain/accounts/password-routes";
import { profileRoutes } from "@ridgeboard/domain/accounts/profile-routes";
import { sessionRoutes } from "@ridgeboard/domain/accounts/session-routes";
import { signInRoutes } from "@ridgeboard/domain/accounts/sign-in-routes";
import { tokenRoutes } from "@ridgeboard/domain/accounts/token-routes";
import { systemRoutes } from "@ridgeboard/domain/api/system-routes";

import {
  buildRegistration,
  requestResetCode,
  requestSignInCode,
} from "../../support/account-fixtures";
import { createTestUser } from "../../support/test-company";
import { ADMIN, ALL_CALLERS, PUBLIC } from "../support/route-company";
import { buildInput, defineCase } from "./define-case";

const NEW_CALLER = { needsNewCaller: true };
const newPassword = `${randomUUID()}1`;

export const accountCases = [
  defineCase(systemRoutes.getHealth, PUBLIC),
  defineCase(systemRoutes.getOpenApiDocument, PUBLIC),

  defineCase(signInRoutes.getSignInOptions, PUBLIC),
  defineCase(signInRoutes.register, PUBLIC, () => ({ body: buildRegistration() })),
  defineCase(signInRoutes.signIn, PUBLIC, async ({ server }) => {
    const { email, password } = await createTestUser(server);
    return { body: { email, password } };
  }),
  defineCase(signInRoutes.verifyCode, PUBLIC, async ({ server }) => ({
    body: await requestSignInCode(server, await createTestUser(server)),
  })),
  defineCase(signInRoutes.resendCode, PUBLIC, async ({ server }) => {
    const { challengeId } = await requestResetCode(server, await createTestUser(server));
    return { body: { challengeId } };
  }),
  defineCase(tokenRoutes.refreshTokens, PUBLIC, arrangeRefreshToken),
  defineCase(tokenRoutes.signOut, PUBLIC, arrangeRefreshToken),

  defineCase(passwordRoutes.requestPasswordReset, PUBLIC, async ({ server }) => ({
    body: { email: (await createTestUser(server)).email },
  })),
  defineCase(passwordRoutes.resetPassword, PUBLIC, async ({ server }) => ({
    body: { ...(await requestResetCode(server, await createTestUser(server))), newPassword },
  })),
  defineCase(
    passwordRoutes.changePassword,
    ALL_CALLERS,
    (_company, { password }) => ({ body: { currentPassword: password, newPassword } }),
    NEW_CALLER,
  ),
  defineCase(
    passwordRoutes.deleteAccount,
    ALL_CALLERS,
    (_company, { password }) => ({ body: { currentPassword: password } }),
    NEW_CALLER,
  ),

  defineCase(profileRoutes.getProfile, ALL_CALLERS),
  defineCase(profileRoutes.updateProfile, ALL_CALLERS, () => ({ body: { theme: "dark" } })),
  defineCase(sessionRoutes.listSessions, ALL_CALLERS),
  defineCase(sessionRoutes.revokeSession, ALL_CALLERS, arrangeOwnSession, NEW_CALLER),
  defineCase(sessionRoutes.createWebLink, ADMIN),
  defineCase(sessionRoutes.redeemWebLink, PUBLIC, async ({ admin }) => {
    const { url } = await admin.call(sessionRoutes.createWebLink);
    return { body: { token: new URL(url).hash.slice(1) } };
  }),
];

async function arrangeRefreshToken({ server }) {
  return { body: { refreshToken: (await createTestUser(server)).refreshToken } };
}

async function arrangeOwnSession(_company, caller) {
  return buildInput((await caller.call(sessionRoutes.listSessions)).items[0]);
}
