import { passwordRoutes } from "@ridgeboard/domain/accounts/password-routes";
import { profileRoutes } from "@ridgeboard/domain/accounts/profile-routes";
import { signInRoutes } from "@ridgeboard/domain/accounts/sign-in-routes";
import { tokenRoutes } from "@ridgeboard/domain/accounts/token-routes";
import { expect, test } from "vitest";

import {
  callSignedOut,
  getWrongCode,
  isAccessTokenValid,
  requestResetCode,
  requestSignInCode,
  signInWithCode,
  verifyCode,
} from "../support/account-fixtures";
import { createTestClient } from "../support/test-client";
import { describeContract, expectFieldError, expectRefusal } from "./describe-contract";

const newPassword = "new-password-1";

function refreshTokens(server, { refreshToken }) {
  return callSignedOut(server, tokenRoutes.refreshTokens, { refreshToken });
}

describeContract("sign-in", () => {
  test("a password and its code give a token for the profile", async ({
    server,
    company,
    admin,
  }) => {
    const { accessToken } = await signInWithCode(server, admin);
    const profile = await createTestClient(server, { accessToken }).call(profileRoutes.getProfile);
    expect(profile).toMatchObject({
      user: { id: admin.id, email: admin.email },
      companies: [{ id: company.id, currency: "USD", timeZone: "UTC", role: { kind: "admin" } }],
    });
  });

  test.for([{ password: "wrong-password-1" }, { email: "nobody@roofing.test" }])(
    "signing in with %o is a 401",
    async (fields, { server, admin }) => {
      await expectRefusal(
        requestSignInCode(server, { ...admin, ...fields }),
        401,
        "invalid_credentials",
      );
    },
  );

  test("five wrong codes are 401s, and the sixth try is a 429", async ({ server, admin }) => {
    const challenge = await requestSignInCode(server, admin);
    const wrongChallenge = { ...challenge, code: getWrongCode(challenge.code) };
    for (let attemptCount = 0; attemptCount < 5; attemptCount++) {
      await expectFieldError(verifyCode(server, wrongChallenge), 401, "code", "wrong_code");
    }
    await expectRefusal(verifyCode(server, challenge), 429, "code_locked");
  });

  test("a used code is a 401", async ({ server, admin }) => {
    const challenge = await requestSignInCode(server, admin);
    await verifyCode(server, challenge);
    await expectRefusal(verifyCode(server, challenge), 401, "code_expired");
  });

  test("a resent code signs in", async ({ server, admin }) => {
    const { challengeId } = await requestSignInCode(server, admin);
    const challenge = await callSignedOut(server, signInRoutes.resendCode, { challengeId });
    const code = await server.inbox.takeCode(admin.email);
    expect(await verifyCode(server, { ...challenge, code })).toHaveProperty("accessToken");
  });

  test("a refresh token works until its successor is used", async ({ server, admin }) => {
    await refreshTokens(server, admin);
    const successor = await refreshTokens(server, admin);
    await refreshTokens(server, successor);
    await expectRefusal(refreshTokens(server, admin), 401, "unauthenticated");
  });

  test("signing out ends the access token", async ({ server, admin }) => {
    await callSignedOut(server, tokenRoutes.signOut, { refreshToken: admin.refreshToken });
    await expectRefusal(admin.call(profileRoutes.getProfile), 401, "unauthenticated");
  });

  test("a password reset ends every session", async ({ server, admin }) => {
    const challenge = await requestResetCode(server, admin);
    await callSignedOut(server, passwordRoutes.resetPassword, { ...challenge, newPassword });
    expect(await isAccessTokenValid(server, admin)).toBe(false);
  });

  test("a password change ends only the other sessions", async ({ server, admin }) => {
    const otherSession = await signInWithCode(server, admin);
    await admin.call(passwordRoutes.changePassword, {
      body: { currentPassword: admin.password, newPassword },
    });
    expect(await isAccessTokenValid(server, admin)).toBe(true);
    expect(await isAccessTokenValid(server, otherSession)).toBe(false);
  });

  test("a wrong current password is a field error", async ({ admin }) => {
    const body = { currentPassword: "wrong-password-1", newPassword };
    await expectFieldError(
      admin.call(passwordRoutes.changePassword, { body }),
      400,
      "currentPassword",
      "wrong_password",
    );
  });
});
