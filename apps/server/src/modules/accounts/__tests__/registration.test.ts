import { profileRoutes } from "@ridgeboard/domain/accounts/profile-routes";
import { signInRoutes } from "@ridgeboard/domain/accounts/sign-in-routes";
import {
  buildRegistration,
  callSignedOut,
  requestCode,
  signInWithCode,
  verifyCode,
} from "@ridgeboard/test/support/account-fixtures";
import { createTestClient } from "@ridgeboard/test/support/test-client";
import { createTestUser } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { describe, expect, test } from "vitest";

describe("with sign-up open", () => {
  const server = setUpTestServer();

  test("makes the verified user the admin of the new company", async () => {
    const registration = buildRegistration({ currency: "SAR", timeZone: "Asia/Riyadh" });
    const challenge = await requestCode(server, signInRoutes.register, registration);

    const tokens = await verifyCode(server, challenge);

    expect(await createTestClient(server, tokens).call(profileRoutes.getProfile)).toMatchObject({
      user: { email: registration.email },
      companies: [{ currency: "SAR", timeZone: "Asia/Riyadh", role: { kind: "admin" } }],
    });
  });

  test("creates nothing before the code is verified", async () => {
    const registration = buildRegistration({ companyName: "Unverified" });

    await callSignedOut(server, signInRoutes.register, registration);

    const users = server.database.selectFrom("users").where("email", "=", registration.email);
    const companies = server.database.selectFrom("companies").where("name", "=", "Unverified");
    expect(await users.select("id").execute()).toEqual([]);
    expect(await companies.select("id").execute()).toEqual([]);
  });

  test("mails a sign-in link, and no code, to an address that has an account", async () => {
    const { email } = await createTestUser(server);

    const response = await callSignedOut(
      server,
      signInRoutes.register,
      buildRegistration({ email }),
    );

    const { text } = await server.inbox.takeMessage(email);
    expect(response).toEqual({ challengeId: expect.any(String) });
    expect(text).toContain(`${server.url}/sign-in`);
    expect(text).not.toMatch(/\d{6}/);
  });

  test("does not alter an account that was created while the code was pending", async () => {
    const registration = buildRegistration();
    const challenge = await requestCode(server, signInRoutes.register, registration);
    const user = await createTestUser(server, { email: registration.email });

    await expect(verifyCode(server, challenge)).rejects.toMatchObject({ code: "account_exists" });

    expect(await signInWithCode(server, user)).toHaveProperty("accessToken");
  });

  test("reports each invalid field", async () => {
    const registration = buildRegistration({
      email: "nora",
      password: "shingles",
      timeZone: "Mars",
    });

    await expect(callSignedOut(server, signInRoutes.register, registration)).rejects.toMatchObject({
      status: 400,
      fields: {
        email: { code: "invalid_email" },
        password: { code: "weak_password" },
        timeZone: { code: "invalid_time_zone" },
      },
    });
  });
});

describe("with ALLOW_SIGN_UP=false", () => {
  const server = setUpTestServer({ ALLOW_SIGN_UP: "false" });

  test("refuses a registration", async () => {
    await expect(
      callSignedOut(server, signInRoutes.register, buildRegistration()),
    ).rejects.toMatchObject({ status: 403, code: "sign_up_closed" });
  });

  test("tells clients that sign-up is closed", async () => {
    expect(await callSignedOut(server, signInRoutes.getSignInOptions)).toEqual({
      isSignUpAllowed: false,
    });
  });
});
