import AsyncStorage from "@react-native-async-storage/async-storage";
import { profileRoutes } from "@ridgeboard/domain/accounts/profile-routes";
import { tokenRoutes } from "@ridgeboard/domain/accounts/token-routes";
import { ApiError } from "@ridgeboard/domain/errors/api-error";
import { warehouseRoutes } from "@ridgeboard/domain/warehouses/warehouse-routes";
import { advanceTime, createTestServices } from "@ridgeboard/test/app/render-app";
import { secureStoreItems } from "@ridgeboard/test/app/secure-store-items";
import { createFakeCompany } from "@ridgeboard/test/fake/fake-company";
import { createFakeServer } from "@ridgeboard/test/fake/fake-server";
import { createWarehouse } from "@ridgeboard/test/support/warehouse-fixtures";

import { DEFAULT_TIMEOUT_MS } from "../../api/run-request";
import { buildQueryOptions } from "../../api/use-api-query";

const { listWarehouses } = warehouseRoutes;
let server;
let company;
let services;

beforeEach(async () => {
  jest.useFakeTimers();
  server = createFakeServer();
  company = createFakeCompany(server);
  services = await createTestServices(server, company.admin);
  await createWarehouse(company.admin, { name: "North Yard" });
});

const getSession = () => services.session.store.getState();
const requestWarehouses = () => services.api.send(listWarehouses, { query: {} });
const expireAccessTokens = () => server.database.remove("accessTokens", {});
const findMembership = () => server.database.find("memberships", { userId: company.admin.id });

function cacheWarehouses() {
  return getSession().scope.queryClient.prefetchQuery(
    buildQueryOptions(services.api, listWarehouses, { query: {} }),
  );
}

async function readAsyncStorage() {
  await advanceTime(2_000);
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

describe("tokens", () => {
  test("are kept in the secure store and not in AsyncStorage", async () => {
    const { accessToken, refreshToken } = company.admin;

    expect([...secureStoreItems.values()]).toEqual([JSON.stringify({ accessToken, refreshToken })]);
    expect(await readAsyncStorage()).not.toContain(accessToken);
    expect(await readAsyncStorage()).not.toContain(refreshToken);
  });

  test("are refreshed once for simultaneous 401s", async () => {
    expireAccessTokens();

    await Promise.all([requestWarehouses(), requestWarehouses(), requestWarehouses()]);

    expect(server.network.getRequests(tokenRoutes.refreshTokens)).toHaveLength(1);
  });

  test("still work after a lost refresh reply", async () => {
    expireAccessTokens();
    server.network.dropNextReply(tokenRoutes.refreshTokens);

    await expect(requestWarehouses()).rejects.toMatchObject({ kind: "unreachable" });

    expect((await requestWarehouses()).items).toHaveLength(1);
  });

  test("are not restored by a refresh that answers after sign-out", async () => {
    expireAccessTokens();
    const releaseReply = server.network.holdNextReply(tokenRoutes.refreshTokens);
    const request = requestWarehouses().catch((error) => error);
    await advanceTime(0);

    await services.session.signOut();
    releaseReply();

    expect(await request).toMatchObject({ kind: "cancelled" });
    expect(secureStoreItems.size).toBe(0);
  });
});

describe("the session", () => {
  test.each([
    ["a 500", () => Response.json(new ApiError("internal_error"), { status: 500 })],
    ["a proxy's 401", () => new Response("<html>Hotel Wi-Fi</html>", { status: 401 })],
    ["a timeout", () => new Promise(() => {})],
  ])("survives %s during a refresh", async (_name, respond) => {
    expireAccessTokens();
    server.network.interceptNextRequest(tokenRoutes.refreshTokens, respond);

    const request = requestWarehouses().catch((error) => error);
    await advanceTime(DEFAULT_TIMEOUT_MS);

    expect(await request).toBeInstanceOf(Error);
    expect(getSession().profile).not.toBeNull();
  });

  test("ends when the refresh is refused", async () => {
    server.database.remove("sessions", {});

    await expect(requestWarehouses()).rejects.toMatchObject({ status: 401 });

    expect(getSession()).toMatchObject({ profile: null, signOutReason: "unauthenticated" });
  });

  test.each([
    ["a company route", () => requestWarehouses().catch(() => {})],
    ["the profile", () => services.session.refreshProfile()],
  ])("ends with a reason when a deactivated user requests %s", async (_name, sendRequest) => {
    findMembership().active = false;

    await sendRequest();

    expect(getSession()).toMatchObject({ profile: null, signOutReason: "deactivated" });
  });

  test("picks up the new role after a 403 forbidden", async () => {
    findMembership().roleId = company.getRoleId("worker");

    await expect(requestWarehouses()).rejects.toMatchObject({ code: "forbidden" });
    await advanceTime(0);

    expect(getSession().company.role.kind).toBe("worker");
  });

  test("completes a sign-in whose profile request was lost", async () => {
    await services.session.signOut();
    const worker = company.addMember("worker");
    server.network.dropNextReply(profileRoutes.getProfile);
    await expect(services.session.signIn(worker)).rejects.toMatchObject({ kind: "unreachable" });

    await services.session.refreshProfile();

    expect(getSession().profile.user.id).toBe(worker.id);
  });
});

describe("stored data", () => {
  beforeEach(async () => {
    getSession().scope.drafts.setState({ job: { title: "Maple Street" } });
    await cacheWarehouses();
  });

  async function switchCompany() {
    const otherCompany = createFakeCompany(server, { name: "Gulf Roofing" });
    otherCompany.addMember("admin", company.admin);
    await services.session.selectCompany(otherCompany.id);
  }

  test("restores drafts after a restart", async () => {
    services = await createTestServices(server);

    expect(getSession().scope.drafts.getState()).toEqual({ job: { title: "Maple Street" } });
  });

  test("is wiped by a sign-out, also when a throttled write is still due", async () => {
    expect(await readAsyncStorage()).toContain("North Yard");
    await cacheWarehouses();

    await services.session.signOut();

    expect(await readAsyncStorage()).not.toMatch(/North Yard|Maple Street|Summit|Dana/);
  });

  test("is wiped by a company switch", async () => {
    expect(await readAsyncStorage()).toContain("North Yard");

    await switchCompany();

    expect(await readAsyncStorage()).not.toMatch(/North Yard|Maple Street/);
  });

  test("ignores a reply that arrives after a company switch", async () => {
    const releaseReply = server.network.holdNextReply(listWarehouses);
    const request = requestWarehouses().catch((error) => error);

    await switchCompany();
    releaseReply();

    expect(await request).toMatchObject({ kind: "cancelled" });
  });

  test("is not used with another server", async () => {
    services = await createTestServices({ ...createFakeServer(), url: "https://other.test" });

    expect(getSession().profile).toBeNull();
  });
});
