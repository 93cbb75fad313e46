import { passwordRoutes } from "@ridgeboard/domain/accounts/password-routes";
import {
  callSignedOut,
  getWrongCode,
  isAccessTokenValid,
  requestResetCode,
  requestSignInCode,
  signInWithCode,
  verifyCode,
} from "@ridgeboard/test/support/account-fixtures";
import { createTestUser } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { beforeEach, describe, expect, test } from "vitest";

const newPassword = "new shingles 2";

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await createTestUser(server);
});

function requestReset(email) {
  return callSignedOut(server, passwordRoutes.requestPasswordReset, { email });
}

function submitReset(body) {
  return callSignedOut(server, passwordRoutes.resetPassword, { newPassword, ...body });
}

/** Returns the confirmation mail. */
async function resetPassword() {
  await submitReset(await requestResetCode(server, user));
  return server.inbox.takeMessage(user.email);
}

/** Returns the confirmation mail. */
async function changePassword(currentPassword = user.password) {
  await user.call(passwordRoutes.changePassword, { body: { currentPassword, newPassword } });
  return server.inbox.takeMessage(user.email);
}

describe.each([
  ["a reset", resetPassword],
  ["a change", changePassword],
])("%s", (_name, replacePassword) => {
  test("replaces the password", async () => {
    await replacePassword();

    await expect(signInWithCode(server, user)).rejects.toMatchObject({ status: 401 });
    expect(await signInWithCode(server, { ...user, password: newPassword })).toHaveProperty(
      "accessToken",
    );
  });

  test("mails a confirmation", async () => {
    expect((await replacePassword()).subject).toBe("Your Ridgeboard password was changed");
  });

  test("revokes a code that was requested with the old password", async () => {
    const challenge = await requestSignInCode(server, user);

    await replacePassword();

    await expect(verifyCode(server, challenge)).rejects.toMatchObject({ status: 401 });
  });
});

test("a reset ends every session", async () => {
  await resetPassword();

  expect(await isAccessTokenValid(server, user)).toBe(false);
});

test("a reset lifts the lock that wrong passwords caused", async () => {
  const wrongCredentials = { ...user, password: "wrong password 1" };
  await Promise.allSettled(
    Array.from({ length: 10 }, () => signInWithCode(server, wrongCredentials)),
  );

  await resetPassword();

  expect(await signInWithCode(server, { ...user, password: newPassword })).toHaveProperty(
    "accessToken",
  );
});

test("a weak new password does not consume the reset code", async () => {
  const challenge = await requestResetCode(server, user);

  await expect(submitReset({ ...challenge, newPassword: "short" })).rejects.toMatchObject({
    fields: { newPassword: { code: "weak_password" } },
  });

  expect(await submitReset(challenge)).toEqual({});
});

test("the challenge of an unknown address answers like a real one", async () => {
  const knownChallenge = await requestResetCode(server, user);
  const unknownChallenge = await requestReset("nobody@roofing.test");
  const code = getWrongCode(knownChallenge.code);

  for (const expectedCode of [...Array(5).fill("wrong_code"), "code_locked"]) {
    for (const { challengeId } of [knownChallenge, unknownChallenge]) {
      await expect(submitReset({ challengeId, code })).rejects.toMatchObject({
        code: expectedCode,
      });
    }
  }
});

test("limits reset mail to 10 an hour, for known and unknown addresses alike", async () => {
  for (const email of [user.email, "unknown@roofing.test"]) {
    await Promise.all(Array.from({ length: 10 }, () => requestReset(email)));

    await expect(requestReset(email)).rejects.toMatchObject({ status: 429, code: "rate_limited" });
  }
});

test("a change ends only the other sessions", async () => {
  const otherDevice = await signInWithCode(server, user);

  await changePassword();

  expect(await isAccessTokenValid(server, user)).toBe(true);
  expect(await isAccessTokenValid(server, otherDevice)).toBe(false);
});

test("a wrong current password is a field error, not a 401", async () => {
  await expect(changePassword("wrong password 1")).rejects.toMatchObject({
    status: 400,
    fields: { currentPassword: { code: "wrong_password" } },
  });
});

test("refuses a change after 10 wrong current passwords", async () => {
  await Promise.allSettled(Array.from({ length: 10 }, () => changePassword("wrong password 1")));

  await expect(changePassword()).rejects.toMatchObject({ status: 429 });
});
