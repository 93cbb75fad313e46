import { warehouseRoutes } from "@ridgeboard/domain/warehouses/warehouse-routes";
import { advanceTime, renderApp } from "@ridgeboard/test/app/render-app";
import { createFakeCompany } from "@ridgeboard/test/fake/fake-company";
import { createFakeServer } from "@ridgeboard/test/fake/fake-server";
import { createWarehouse } from "@ridgeboard/test/support/warehouse-fixtures";
import { fireEvent, screen } from "@testing-library/react-native";
import { addNetworkStateListener } from "expo-network";

import { createConnectionMonitor } from "../connection-monitor";
import { DEFAULT_TIMEOUT_MS } from "../run-request";

const url = "/settings/warehouses";
let server;
let company;

beforeEach(() => {
  jest.useFakeTimers();
  server = createFakeServer();
  company = createFakeCompany(server);
});

async function openListAndQuit() {
  await createWarehouse(company.admin, { name: "North Yard" });
  const app = await renderApp(server, { member: company.admin, url });
  await screen.findByText("North Yard");
  await advanceTime(2_000);
  app.unmount();
}

test("a cold start without a network shows the cached list and its age", async () => {
  await openListAndQuit();
  jest.setSystemTime(Date.now() + 3 * 86_400_000);
  server.network.setOffline(true);

  await renderApp(server, { url });

  expect(await screen.findByText("North Yard")).toBeOnTheScreen();
  expect(screen.getByText("Offline")).toBeOnTheScreen();
  expect(screen.getByText("Updated 3 days ago")).toBeOnTheScreen();
});

test("the cache survives a second cold start without a network", async () => {
  await openListAndQuit();
  server.network.setOffline(true);
  const offlineApp = await renderApp(server, { url });
  await advanceTime(5_000);
  offlineApp.unmount();

  await renderApp(server, { url });

  expect(await screen.findByText("North Yard")).toBeOnTheScreen();
});

test.each([
  [
    "no route to the server",
    (_url, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener("abort", reject)),
  ],
  ["a captive portal", async () => new Response("<html>Hotel Wi-Fi</html>")],
])("Wi-Fi with %s counts as offline", async (_name, fetch) => {
  await openListAndQuit();

  await renderApp({ ...server, fetch }, { url });
  await advanceTime(7_000);

  expect(screen.getByText("Offline")).toBeOnTheScreen();
});

test("the company picker says that it is offline", async () => {
  await openListAndQuit();
  server.network.setOffline(true);

  await renderApp(server, { url: "/companies" });

  expect(await screen.findByText("Offline")).toBeOnTheScreen();
});

test("the sign-in screen says that it is offline", async () => {
  server.network.setOffline(true);

  await renderApp(server, { url: "/sign-in" });

  expect(await screen.findByText(/You're offline. You can continue/)).toBeOnTheScreen();
});

test("Export explains that it is offline instead of opening its dialog", async () => {
  await openListAndQuit();
  server.network.setOffline(true);
  await renderApp(server, { url: "/settings/reports" });
  await screen.findByText("Offline");

  fireEvent.press(screen.getByRole("button", { name: "Export" }));

  expect(await screen.findByText(/Nothing was sent/)).toBeOnTheScreen();
  expect(screen.queryByText("File type")).toBeNull();
});

test("reconnecting refreshes the screen by itself", async () => {
  await openListAndQuit();
  await createWarehouse(company.admin, { name: "Truck 7" });
  server.network.setOffline(true);
  await renderApp(server, { url });
  await advanceTime(2_000);

  server.network.setOffline(false);
  await advanceTime(3_000);

  expect(screen.getByText("Truck 7")).toBeOnTheScreen();
  expect(screen.queryByText("Offline")).toBeNull();
});

test("a read that times out offers Retry", async () => {
  server.network.holdNextReply(warehouseRoutes.listWarehouses);
  await renderApp(server, { member: company.admin, url });
  await advanceTime(DEFAULT_TIMEOUT_MS);

  fireEvent.press(await screen.findByRole("button", { name: "Retry" }));

  expect(await screen.findByText("No warehouses yet")).toBeOnTheScreen();
});

test("a change during the first load is not lost", async () => {
  const releaseReply = server.network.holdNextReply(warehouseRoutes.listWarehouses);
  const { services } = await renderApp(server, { member: company.admin, url });
  await createWarehouse(company.admin, { name: "Truck 7" });

  void services.invalidateTopics(["warehouses"]);
  releaseReply();

  expect(await screen.findByText("Truck 7")).toBeOnTheScreen();
});

test("goes offline when the last probe succeeded just after the device lost its network", async () => {
  const fetch = jest.fn(server.fetch);
  const monitor = createConnectionMonitor({ serverUrl: server.url, fetch });
  const stopMonitor = monitor.start();
  const [notifyNetworkState] = addNetworkStateListener.mock.lastCall;
  notifyNetworkState({ isConnected: false });
  await advanceTime(100);

  fetch.mockRejectedValue(new TypeError("Network request failed"));
  await advanceTime(3_000);
  stopMonitor();

  expect(monitor.store.getState().isOnline).toBe(false);
});
