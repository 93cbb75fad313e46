import { TOKEN_TRANSPORT_HEADER, tokenRoutes } from "@ridgeboard/domain/accounts/token-routes";
import {
  callSignedOut,
  isAccessTokenValid,
  requestSignInCode,
} from "@ridgeboard/test/support/account-fixtures";
import { createTestUser } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { beforeEach, describe, expect, test } from "vitest";

import { deleteExpiredCredentialsTask } from "../delete-expired-credentials";
import { advanceClock } from "./advance-clock";

const UNAUTHENTICATED = { status: 401, code: "unauthenticated" };

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await createTestUser(server);
});

function refreshTokens({ refreshToken }, headers) {
  return callSignedOut(server, tokenRoutes.refreshTokens, { refreshToken }, { headers });
}

test("an access token expires after 15 minutes", async () => {
  await advanceClock(server, "15 minutes");

  expect(await isAccessTokenValid(server, user)).toBe(false);
});

test("a refresh leaves the earlier access token valid", async () => {
  await refreshTokens(user);

  expect(await isAccessTokenValid(server, user)).toBe(true);
});

test("the session continues after lost refresh responses", async () => {
  await refreshTokens(user);
  await refreshTokens(user);

  const tokens = await refreshTokens(await refreshTokens(user));

  expect(await isAccessTokenValid(server, tokens)).toBe(true);
});

test.each([0, 1])(
  "the session continues with response %i of two concurrent refreshes",
  async (index) => {
    const responses = await Promise.all([refreshTokens(user), refreshTokens(user)]);

    expect(await isAccessTokenValid(server, await refreshTokens(responses[index]))).toBe(true);
  },
);

test("reusing a token after its successor was used ends the session", async () => {
  const latestTokens = await refreshTokens(await refreshTokens(user));

  await expect(refreshTokens(user)).rejects.toMatchObject(UNAUTHENTICATED);

  await expect(refreshTokens(latestTokens)).rejects.toMatchObject(UNAUTHENTICATED);
  expect(await isAccessTokenValid(server, latestTokens)).toBe(false);
});

test("a copied token cannot fork the session", async () => {
  const firstBranch = await refreshTokens(user);
  const secondBranch = await refreshTokens(user);
  await refreshTokens(firstBranch);

  await expect(refreshTokens(secondBranch)).rejects.toMatchObject(UNAUTHENTICATED);
});

test("a session ends after 30 idle days", async () => {
  await advanceClock(server, "30 days");

  await expect(refreshTokens(user)).rejects.toMatchObject(UNAUTHENTICATED);
});

test("a session that is used every 29 days survives the clean-up task", async () => {
  let tokens = user;
  for (let count = 0; count < 4; count++) {
    await advanceClock(server, "29 days");
    await deleteExpiredCredentialsTask.run(server.services);
    tokens = await refreshTokens(tokens);
  }

  expect(await isAccessTokenValid(server, tokens)).toBe(true);
});

test("the clean-up task deletes expired rows", async () => {
  await requestSignInCode(server, user);
  await advanceClock(server, "31 days");

  await deleteExpiredCredentialsTask.run(server.services);

  for (const table of ["challenges", "sessions", "refreshTokens", "accessTokens"]) {
    expect(await server.database.selectFrom(table).selectAll().execute()).toEqual([]);
  }
});

test("an access token is not a refresh token", async () => {
  await expect(refreshTokens({ refreshToken: user.accessToken })).rejects.toMatchObject(
    UNAUTHENTICATED,
  );
});

test("signing out revokes both tokens", async () => {
  await callSignedOut(server, tokenRoutes.signOut, { refreshToken: user.refreshToken });

  expect(await isAccessTokenValid(server, user)).toBe(false);
  await expect(refreshTokens(user)).rejects.toMatchObject(UNAUTHENTICATED);
});

test("signing out publishes an account change", async () => {
  const changes = [];
  server.services.changeBus.on("change", (change) => changes.push(change));

  await callSignedOut(server, tokenRoutes.signOut, { refreshToken: user.refreshToken });

  await expect
    .poll(() => changes, { timeout: 10_000 })
    .toContainEqual({ topics: ["account"], userId: user.id });
});

describe("cookie transport", () => {
  const headers = { [TOKEN_TRANSPORT_HEADER]: "cookie" };
  let response;
  let cookie;

  beforeEach(async () => {
    const body = { refreshToken: user.refreshToken };
    response = await user.fetch(tokenRoutes.refreshTokens, { body }, { headers });
    [cookie] = response.headers.get("Set-Cookie").split(";");
  });

  test("hides the refresh token from scripts", async () => {
    expect(await response.json()).toEqual({ accessToken: expect.any(String) });
    expect(response.headers.get("Set-Cookie")).toMatch(
      /Path=\/api\/auth; HttpOnly; SameSite=Strict/,
    );
  });

  test("refreshes with the cookie", async () => {
    expect(await refreshTokens({}, { ...headers, cookie })).toHaveProperty("accessToken");
  });

  test("ignores the cookie without the transport header", async () => {
    await expect(refreshTokens({}, { cookie })).rejects.toMatchObject(UNAUTHENTICATED);
  });
});
