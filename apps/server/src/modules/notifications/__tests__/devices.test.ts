import { randomUUID } from "node:crypto";

import { tokenRoutes } from "@ridgeboard/domain/accounts/token-routes";
import { notificationRoutes } from "@ridgeboard/domain/notifications/notification-routes";
import { createTestUser } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { beforeEach, expect, test } from "vitest";

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await createTestUser(server);
});

function registerDevice(owner, fields = {}) {
  const body = { token: randomUUID(), platform: "android", ...fields };
  return owner.call(notificationRoutes.registerDevice, { body });
}

function listTokens({ id }) {
  return server.database
    .selectFrom("deviceTokens")
    .select("token")
    .where("userId", "=", id)
    .execute();
}

test("a new token replaces the session's previous one", async () => {
  await registerDevice(user);

  const { token } = await registerDevice(user);

  expect(await listTokens(user)).toEqual([{ token }]);
});

test("concurrent registrations of one session leave one token", async () => {
  await Promise.all(Array.from({ length: 5 }, () => registerDevice(user)));

  expect(await listTokens(user)).toHaveLength(1);
});

test("a shared phone's token moves to its latest user", async () => {
  const { token } = await registerDevice(user);
  const nextUser = await createTestUser(server);

  await registerDevice(nextUser, { token });

  expect(await listTokens(user)).toEqual([]);
  expect(await listTokens(nextUser)).toEqual([{ token }]);
});

test("signing out removes the token", async () => {
  await registerDevice(user);

  await user.call(tokenRoutes.signOut, { body: { refreshToken: user.refreshToken } });

  expect(await listTokens(user)).toEqual([]);
});

test("an unknown platform is refused", async () => {
  await expect(registerDevice(user, { platform: "web" })).rejects.toMatchObject({ status: 400 });
});
