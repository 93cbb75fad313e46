import { sessionRoutes } from "@ridgeboard/domain/accounts/session-routes";
import { TOKEN_TRANSPORT_HEADER, tokenRoutes } from "@ridgeboard/domain/accounts/token-routes";
import {
  callSignedOut,
  isAccessTokenValid,
  signInWithCode,
} from "@ridgeboard/test/support/account-fixtures";
import { createTestCompany, createTestUser } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { beforeEach, describe, expect, test } from "vitest";

import { advanceClock } from "./advance-clock";

const BROWSER_HEADERS = {
  [TOKEN_TRANSPORT_HEADER]: "cookie",
  "User-Agent": "Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0",
};

const server = setUpTestServer();
let company;
let admin;

beforeEach(async () => {
  company = await createTestCompany(server);
  admin = company.admin;
});

async function listSessions(user) {
  return (await user.call(sessionRoutes.listSessions)).items;
}

async function createLinkToken() {
  const { url } = await admin.call(sessionRoutes.createWebLink);
  return new URL(url).hash.slice(1);
}

function redeemLink(token, headers) {
  return callSignedOut(server, sessionRoutes.redeemWebLink, { token }, { headers });
}

describe("devices", () => {
  test("lists the current device first", async () => {
    await signInWithCode(server, admin, "Pixel 9");

    expect(await listSessions(admin)).toMatchObject([
      { isCurrent: true },
      { isCurrent: false, isBrowser: false, deviceName: "Pixel 9" },
    ]);
  });

  test("names a browser after its user agent", async () => {
    await redeemLink(await createLinkToken(), BROWSER_HEADERS);

    const [, browserSession] = await listSessions(admin);

    expect(browserSession).toMatchObject({ isBrowser: true, deviceName: "Firefox (Windows)" });
  });

  test("signs one device out", async () => {
    const lostPhone = await signInWithCode(server, admin);
    const [, { id }] = await listSessions(admin);

    await admin.call(sessionRoutes.revokeSession, { params: { id } });

    expect(await isAccessTokenValid(server, lostPhone)).toBe(false);
    expect(await isAccessTokenValid(server, admin)).toBe(true);
  });

  test("does not sign another user's device out", async () => {
    const [{ id }] = await listSessions(await createTestUser(server));

    await expect(admin.call(sessionRoutes.revokeSession, { params: { id } })).rejects.toMatchObject(
      { status: 404 },
    );
  });
});

describe("web links", () => {
  test("carries the token in the URL fragment only", async () => {
    const { url } = await admin.call(sessionRoutes.createWebLink);

    expect(url.split("#")).toEqual([
      `${server.url}/web-link`,
      expect.stringMatching(/^[\w-]{43}$/),
    ]);
  });

  test("signs in to the company that was active", async () => {
    const redemption = await redeemLink(await createLinkToken());

    expect(redemption.companyId).toBe(company.id);
    expect(await isAccessTokenValid(server, redemption)).toBe(true);
  });

  test("works once, also when it is redeemed concurrently", async () => {
    const token = await createLinkToken();

    const results = await Promise.allSettled([redeemLink(token), redeemLink(token)]);

    expect(results.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
  });

  test("expires after 60 seconds", async () => {
    const token = await createLinkToken();
    await advanceClock(server, "60 seconds");

    await expect(redeemLink(token)).rejects.toMatchObject({ code: "web_link_expired" });
  });

  test("is revoked with the session that created it", async () => {
    const token = await createLinkToken();
    await callSignedOut(server, tokenRoutes.signOut, { refreshToken: admin.refreshToken });

    await expect(redeemLink(token)).rejects.toMatchObject({ code: "web_link_expired" });
  });

  test("reuses the session of a browser that is already signed in", async () => {
    const cookie = `ridgeboard_refresh_token=${admin.refreshToken}`;

    await redeemLink(await createLinkToken(), { ...BROWSER_HEADERS, cookie });

    expect(await listSessions(admin)).toHaveLength(1);
  });

  test("is for admins only", async () => {
    const bookkeeper = await company.addMember(["reports.view"]);

    await expect(bookkeeper.call(sessionRoutes.createWebLink)).rejects.toMatchObject({
      code: "forbidden",
    });
  });
});
