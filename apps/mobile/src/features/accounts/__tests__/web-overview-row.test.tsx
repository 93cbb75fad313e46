import { advanceTime, renderApp } from "@ridgeboard/test/app/render-app";
import { createFakeCompany } from "@ridgeboard/test/fake/fake-company";
import { createFakeServer } from "@ridgeboard/test/fake/fake-server";
import { fireEvent, screen } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";

jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

test("an admin's link opens in the system browser", async () => {
  const server = createFakeServer();
  await renderApp(server, { member: createFakeCompany(server).admin, url: "/settings" });

  fireEvent.press(await screen.findByText("Open web overview"));
  await advanceTime(0);

  expect(openBrowserAsync).toHaveBeenCalledWith(expect.stringContaining("/web-link#"));
});

test("other roles do not see the row", async () => {
  const server = createFakeServer();
  const member = createFakeCompany(server).addMember(["reports.view"]);
  await renderApp(server, { member, url: "/settings" });

  await screen.findByText("Profile");

  expect(screen.queryByText("Open web overview")).toBeNull();
});
