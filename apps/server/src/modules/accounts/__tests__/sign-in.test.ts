import { passwordRoutes } from "@ridgeboard/domain/accounts/password-routes";
import { signInRoutes } from "@ridgeboard/domain/accounts/sign-in-routes";
import {
  callSignedOut,
  isAccessTokenValid,
  signInWithCode,
} from "@ridgeboard/test/support/account-fixtures";
import { createTestClient } from "@ridgeboard/test/support/test-client";
import { createTestUser } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";

import { advanceClock } from "./advance-clock";

const server = setUpTestServer();

function submitPassword(email, password) {
  return createTestClient(server).fetch(signInRoutes.signIn, { body: { email, password } });
}

async function submitWrongPasswords(email, attemptCount) {
  const responses = await Promise.all(
    Array.from({ length: attemptCount }, () => submitPassword(email, "wrong password 1")),
  );
  return responses.map(({ status }) => status).sort();
}

test("issues a working access token for the password and the mailed code", async () => {
  const tokens = await signInWithCode(server, await createTestUser(server));

  expect(await isAccessTokenValid(server, tokens)).toBe(true);
});

test("ignores the case and outer spaces of an email address", async () => {
  const { email, password } = await createTestUser(server);

  expect((await submitPassword(` ${email.toUpperCase()} `, password)).status).toBe(200);
});

test("does not trim a password", async () => {
  const { email, password } = await createTestUser(server);

  expect((await submitPassword(email, `${password} `)).status).toBe(401);
});

test("answers an unknown address like a wrong password", async () => {
  const { email } = await createTestUser(server);

  const knownResponse = await submitPassword(email, "wrong password 1");
  const unknownResponse = await submitPassword("nobody@roofing.test", "wrong password 1");

  expect([knownResponse.status, unknownResponse.status]).toEqual([401, 401]);
  expect(await unknownResponse.text()).toBe(await knownResponse.text());
});

test("refuses the right password after 10 wrong ones", async () => {
  const { email, password } = await createTestUser(server);
  await submitWrongPasswords(email, 10);

  const response = await submitPassword(email, password);

  expect(response.status).toBe(429);
  expect(Number(response.headers.get("Retry-After"))).toBeGreaterThan(14 * 60);
});

test("accepts the right password again after 15 minutes", async () => {
  const { email, password } = await createTestUser(server);
  await submitWrongPasswords(email, 10);

  await advanceClock(server, "15 minutes");

  expect((await submitPassword(email, password)).status).toBe(200);
});

test("limits concurrent attempts on an unknown address in the same way", async () => {
  const statuses = await submitWrongPasswords("unknown@roofing.test", 12);

  expect(statuses).toEqual([...Array(10).fill(401), 429, 429]);
});

test("does not limit completed sign-ins", async () => {
  const user = await createTestUser(server);
  for (let count = 0; count < 30; count++) await signInWithCode(server, user);

  expect(await signInWithCode(server, user)).toHaveProperty("accessToken");
});

test("limits one IP address to 3,000 requests", async () => {
  const body = { email: "yard@roofing.test" };
  onTestFinished(() => advanceClock(server, "10 minutes"));
  await callSignedOut(server, passwordRoutes.requestPasswordReset, body);
  await sql`update rate_counters set event_count = 2999 where name = 'auth_requests'`.execute(
    server.database,
  );

  expect(await submitWrongPasswords(body.email, 2)).toEqual([401, 429]);
});
