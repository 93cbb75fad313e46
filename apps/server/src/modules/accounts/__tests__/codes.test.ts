import { passwordRoutes } from "@ridgeboard/domain/accounts/password-routes";
import { signInRoutes } from "@ridgeboard/domain/accounts/sign-in-routes";
import {
  callSignedOut,
  getWrongCode,
  requestResetCode,
  requestSignInCode,
  signInWithCode,
  verifyCode,
} from "@ridgeboard/test/support/account-fixtures";
import { createTestUser } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { beforeEach, expect, test } from "vitest";

import { advanceClock } from "./advance-clock";

const server = setUpTestServer();
let user;
let challenge;

beforeEach(async () => {
  user = await createTestUser(server);
  challenge = await requestSignInCode(server, user);
});

/** Returns the sorted statuses of concurrent attempts. */
async function submitCode(body, attemptCount = 1) {
  const results = await Promise.allSettled(
    Array.from({ length: attemptCount }, () => verifyCode(server, body)),
  );
  return results.map(({ reason }) => reason?.status ?? 200).sort();
}

function submitWrongCode({ challengeId, code }, attemptCount) {
  return submitCode({ challengeId, code: getWrongCode(code) }, attemptCount);
}

async function failTwoFreshCodes() {
  await submitWrongCode(await requestSignInCode(server, user), 5);
  await submitWrongCode(await requestSignInCode(server, user), 5);
}

async function resendCode() {
  const { challengeId } = await callSignedOut(server, signInRoutes.resendCode, challenge);
  return { challengeId, code: await server.inbox.takeCode(user.email) };
}

test("mails six digits to sign in and eight to reset", async () => {
  const resetChallenge = await requestResetCode(server, user);

  expect([challenge.code.length, resetChallenge.code.length]).toEqual([6, 8]);
});

test("accepts a code in spaced Arabic-Indic digits", async () => {
  const code = [...challenge.code].map((digit) => "٠١٢٣٤٥٦٧٨٩"[digit]).join(" ");

  expect(await submitCode({ ...challenge, code })).toEqual([200]);
});

test("accepts a code once, also when it is submitted concurrently", async () => {
  expect(await submitCode(challenge, 4)).toEqual([200, 401, 401, 401]);
});

test("accepts the right code on the fifth attempt", async () => {
  await submitWrongCode(challenge, 4);

  expect(await submitCode(challenge)).toEqual([200]);
});

test("refuses the right code on the sixth attempt", async () => {
  await submitWrongCode(challenge, 5);

  await expect(verifyCode(server, challenge)).rejects.toMatchObject({
    status: 429,
    code: "code_locked",
  });
});

test("checks only 5 of 20 concurrent attempts", async () => {
  expect(await submitWrongCode(challenge, 20)).toEqual([
    ...Array(5).fill(401),
    ...Array(15).fill(429),
  ]);
});

test("accepts a code for 9 minutes", async () => {
  await advanceClock(server, "9 minutes");

  expect(await submitCode(challenge)).toEqual([200]);
});

test("refuses a code after 10 minutes", async () => {
  await advanceClock(server, "10 minutes");

  await expect(verifyCode(server, challenge)).rejects.toMatchObject({
    status: 401,
    code: "code_expired",
  });
});

test("checks only 10 attempts that are spread concurrently across fresh codes", async () => {
  const challenges = [challenge];
  while (challenges.length < 4) challenges.push(await requestSignInCode(server, user));

  const statuses = await Promise.all(challenges.map((entry) => submitWrongCode(entry, 4)));

  expect(statuses.flat().sort()).toEqual([...Array(10).fill(401), ...Array(6).fill(429)]);
});

test("refuses a right fresh code after 10 failures in an hour", async () => {
  await failTwoFreshCodes();

  await expect(signInWithCode(server, user)).rejects.toMatchObject({ code: "account_locked" });
});

test("accepts a code again an hour after 10 failures", async () => {
  await failTwoFreshCodes();
  await advanceClock(server, "1 hour");

  expect(await signInWithCode(server, user)).toHaveProperty("accessToken");
});

test("stays locked for the rest of the day after 20 failures", async () => {
  await failTwoFreshCodes();
  await advanceClock(server, "1 hour");
  await failTwoFreshCodes();
  await advanceClock(server, "22 hours");

  await expect(signInWithCode(server, user)).rejects.toMatchObject({ code: "account_locked" });
});

test("counts failures separately for each purpose", async () => {
  await failTwoFreshCodes();
  const body = { ...(await requestResetCode(server, user)), newPassword: "new shingles 2" };

  expect(await callSignedOut(server, passwordRoutes.resetPassword, body)).toEqual({});
});

test("does not reset a password with a sign-in code", async () => {
  const body = { ...challenge, newPassword: "new shingles 2" };

  await expect(callSignedOut(server, passwordRoutes.resetPassword, body)).rejects.toMatchObject({
    status: 401,
  });
});

test("does not sign in with a reset code", async () => {
  expect(await submitCode(await requestResetCode(server, user))).toEqual([401]);
});

test("a resend invalidates the previous code", async () => {
  await resendCode();

  expect(await submitCode(challenge)).toEqual([401]);
});

test("a resend replaces a locked code", async () => {
  await submitWrongCode(challenge, 6);

  expect(await submitCode(await resendCode())).toEqual([200]);
});

test("a resend replaces an expired code", async () => {
  await advanceClock(server, "20 minutes");

  expect(await submitCode(await resendCode())).toEqual([200]);
});

test("refuses a resend an hour after the password was checked", async () => {
  await advanceClock(server, "1 hour");

  await expect(resendCode()).rejects.toMatchObject({ code: "challenge_expired" });
});
