import { advanceTime, renderApp } from "@ridgeboard/test/app/render-app";
import { createFakeCompany } from "@ridgeboard/test/fake/fake-company";
import { createFakeServer } from "@ridgeboard/test/fake/fake-server";
import { fireEvent, screen } from "@testing-library/react-native";
import { reloadAppAsync } from "expo";
import { I18nManager } from "react-native";

let server;
let company;

beforeEach(() => {
  jest.useFakeTimers();
  server = createFakeServer();
  company = createFakeCompany(server);
});

async function chooseArabicAndQuit() {
  const app = await renderApp(server, { member: company.admin, url: "/settings" });
  fireEvent.press(await screen.findByRole("button", { name: /Language/ }));
  fireEvent.press(await screen.findByRole("radio", { name: "العربية" }));
  await advanceTime(50);
  app.unmount();
}

test("choosing Arabic forces right-to-left and reloads once", async () => {
  const forceRtl = jest.spyOn(I18nManager, "forceRTL");

  await chooseArabicAndQuit();

  expect(forceRtl).toHaveBeenLastCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test("the open screen returns in Arabic after the reload", async () => {
  await chooseArabicAndQuit();
  I18nManager.isRTL = true;

  const app = await renderApp(server);
  await advanceTime(50);

  expect(app.getPathname()).toBe("/settings");
  expect(screen.getByText("اللغة")).toBeOnTheScreen();
});

test("a reload that fails to change the direction is not repeated", async () => {
  await chooseArabicAndQuit();

  await renderApp(server);
  await advanceTime(50);

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test("Arabic has all six plural forms", () => {
  const pluralRules = new Intl.PluralRules("ar");

  expect([0, 1, 2, 3, 11, 100].map((count) => pluralRules.select(count))).toEqual([
    "zero",
    "one",
    "two",
    "few",
    "many",
    "other",
  ]);
});
