import { randomUUID } from "node:crypto";

import { advanceTime, renderApp } from "@ridgeboard/test/app/render-app";
import { createFakeCompany } from "@ridgeboard/test/fake/fake-company";
import { createFakeServer } from "@ridgeboard/test/fake/fake-server";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { I18nManager } from "react-native";
import { Tabs } from "react-native-screens";

import { openScreen } from "../open-screen";

let server;
let company;

beforeEach(() => {
  jest.useFakeTimers();
  server = createFakeServer();
  company = createFakeCompany(server);
});

async function runAction(action) {
  await act(async () => action());
  await advanceTime(50);
}

function getTabState(app) {
  return app.getRouterState().routes[0].state.routes[0].state;
}

function getTabNames(app) {
  return getTabState(app).routeNames;
}

function getOpenTabName(app) {
  const { routes, index = 0 } = getTabState(app);
  return routes[index].name;
}

test("a link opens after sign-in, with its query", async () => {
  const app = await renderApp(server, { url: "/settings/warehouses?q=yard" });
  expect(app.getPathname()).toBe("/sign-in");

  await runAction(() => app.services.session.signIn(company.admin));

  expect(screen.getByLabelText("Search warehouses")).toHaveDisplayValue("yard");
});

test("a link that arrives on the sign-in screen opens after sign-in", async () => {
  const app = await renderApp(server);
  const path = `/jobs/${randomUUID()}`;
  await runAction(() => router.navigate(path));
  expect(app.getPathname()).toBe("/sign-in");

  await runAction(() => app.services.session.signIn(company.admin));

  expect(app.getPathname()).toBe(path);
});

test("a remembered root URL opens the dashboard after sign-in", async () => {
  const app = await renderApp(server);
  await runAction(() => app.services.session.setReturnPath("/"));

  await runAction(() => app.services.session.signIn(company.admin));

  expect(app.getPathname()).toBe("/dashboard");
});

test("a link opens after the company picker", async () => {
  createFakeCompany(server).addMember("worker", company.admin);
  const app = await renderApp(server, { url: "/settings/warehouses" });
  await runAction(() => app.services.session.signIn(company.admin));
  expect(app.getPathname()).toBe("/companies");

  await runAction(() => app.services.session.selectCompany(company.id));

  expect(app.getPathname()).toBe("/settings/warehouses");
});

test("the user who signs in after a sign-out starts on the dashboard", async () => {
  const app = await renderApp(server, { member: company.admin, url: "/settings" });
  await runAction(() => app.services.session.signOut());

  await runAction(() => app.services.session.signIn(company.addMember("worker")));

  expect(app.getPathname()).toBe("/dashboard");
  expect(router.canGoBack()).toBe(false);
});

test("a sign-out while a dialog is open closes it", async () => {
  const app = await renderApp(server, {
    member: company.admin,
    url: "/settings/warehouses?create=1",
  });
  fireEvent.changeText(await screen.findByLabelText("Name"), "North Yard");

  await runAction(() => app.services.session.endSession("deactivated"));

  expect(app.getPathname()).toBe("/sign-in");
  expect(screen.queryByDisplayValue("North Yard")).toBeNull();
});

test("a company switch discards the open screens", async () => {
  const app = await renderApp(server, { member: company.admin, url: "/settings/warehouses" });
  const otherCompany = createFakeCompany(server);
  otherCompany.addMember("admin", company.admin);

  await runAction(() => app.services.session.selectCompany(otherCompany.id));

  expect(app.getPathname()).toBe("/dashboard");
  expect(screen.queryByLabelText("Search warehouses", { includeHiddenElements: true })).toBeNull();
});

test("the system back action leads from a deep link to the tab's first screen", async () => {
  const app = await renderApp(server, { url: "/settings/warehouses" });
  await runAction(() => app.services.session.signIn(company.admin));

  await runAction(() => router.back());

  expect(app.getPathname()).toBe("/settings");
});

test("the tabs follow a role change", async () => {
  const member = company.addMember("qc");
  const app = await renderApp(server, { member });
  expect(getTabNames(app)).toEqual(["dashboard", "jobs", "settings"]);
  server.database.find("memberships", { userId: member.id }).roleId = company.getRoleId("worker");

  await runAction(() => app.services.invalidateTopics(["people"]));

  expect(getTabNames(app)).toEqual(["dashboard", "jobs", "inventory", "equipment", "settings"]);
});

test("the native tab bar mirrors in a right-to-left layout", async () => {
  I18nManager.isRTL = true;

  await renderApp(server, { member: company.addMember("worker", { locale: "ar" }) });

  expect(screen.UNSAFE_getByType(Tabs.Host).props.direction).toBe("rtl");
});

describe("a link into a hidden tab", () => {
  test("opens on a cold start", async () => {
    const app = await renderApp(server, { member: company.addMember("qc"), url: "/equipment" });

    expect(getOpenTabName(app)).toBe("equipment");
  });

  test("opens after sign-in", async () => {
    const app = await renderApp(server, { url: "/equipment" });

    await runAction(() => app.services.session.signIn(company.addMember("qc")));

    expect(getOpenTabName(app)).toBe("equipment");
  });

  test("keeps its whole path while the app is running", async () => {
    const app = await renderApp(server, { member: company.addMember("qc") });
    const path = `/equipment/${randomUUID()}`;

    await runAction(() => openScreen(path));

    expect(app.getPathname()).toBe(path);
  });

  test("shows the tab only until the user leaves it", async () => {
    const app = await renderApp(server, { member: company.addMember("qc") });

    await runAction(() => router.push("/equipment"));
    expect(getOpenTabName(app)).toBe("equipment");

    await runAction(() => router.navigate("/dashboard"));
    expect(getTabNames(app)).not.toContain("equipment");
  });
});
