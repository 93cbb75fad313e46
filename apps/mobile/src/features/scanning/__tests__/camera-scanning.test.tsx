import { buildLabelCode } from "@ridgeboard/domain/scanning/label-code";
import { scanningRoutes } from "@ridgeboard/domain/scanning/scanning-routes";
import { advanceTime, pressButton, renderApp } from "@ridgeboard/test/app/render-app";
import { createFakeCompany } from "@ridgeboard/test/fake/fake-company";
import { createFakeServer } from "@ridgeboard/test/fake/fake-server";
import { createMaterial, createStockedMaterial } from "@ridgeboard/test/support/inventory-fixtures";
import { linkBarcode, UPC_A } from "@ridgeboard/test/support/scanning-fixtures";
import { createWarehouse } from "@ridgeboard/test/support/warehouse-fixtures";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { Linking } from "react-native";

import { REPEAT_TIMEOUT_MS } from "../repeat-filter";

let mockPermission, server, admin, material;

jest.mock("expo-camera", () => ({
  CameraView: "CameraView",
  useCameraPermissions: jest.requireActual("expo").createPermissionHook({
    getMethod: async () => mockPermission,
    requestMethod: async () => mockPermission,
  }),
}));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(async () => undefined),
}));

beforeEach(async () => {
  mockPermission = { granted: true };
  server = createFakeServer();
  ({ admin } = createFakeCompany(server));
  material = await createStockedMaterial(admin, await createWarehouse(admin), "10");
});

async function scanCodes(...codes) {
  const camera = await screen.findByTestId("camera");
  for (const data of codes) fireEvent(camera, "barcodeScanned", { data });
  await advanceTime(0);
}

function openScanScreen(member = admin) {
  return renderApp(server, { member, url: "/scan" });
}

async function openDeliveryScanner() {
  await renderApp(server, { member: admin, url: "/inventory/receive" });
  await pressButton("Add items");
  await pressButton("Scan");
}

function countLookups() {
  return server.network.getRequests(scanningRoutes.lookUpCode).length;
}

test("a label opens its item in the existing tabs", async () => {
  const app = await renderApp(server, { member: admin, url: "/dashboard" });
  // Under Jest every tab is on screen, and the dashboard comes first.
  fireEvent.press((await screen.findAllByRole("button", { name: "Scan" }))[0]);

  await scanCodes(buildLabelCode(server.url, { type: "material", id: material.id }));

  await screen.findByText("Barcodes");
  expect(app.getPathname()).toBe(`/inventory/${material.id}`);
  expect(app.getRouterState().routes[0].state.routes).toMatchObject([{ name: "(tabs)" }]);
});

test("a match is confirmed by a haptic", async () => {
  await openScanScreen();

  await scanCodes(material.sku);

  expect(notificationAsync.mock.calls).toEqual([["success"]]);
});

test("the screen says that a scan needs a connection while offline", async () => {
  const app = await openScanScreen();
  await screen.findByTestId("camera");

  server.network.setOffline(true);
  await act(() => app.services.connection.probeServer());

  expect(await screen.findByText(/can't be looked up until you have signal/)).toBeOnTheScreen();
});

test("codes that stay in view are looked up once each", async () => {
  await openScanScreen();

  for (let reportCount = 0; reportCount < 4; reportCount++) {
    await scanCodes("LOT-1", "LOT-2");
    await advanceTime(REPEAT_TIMEOUT_MS / 2);
  }

  expect(countLookups()).toBe(2);
});

test("a code that returns to view is looked up again", async () => {
  await openScanScreen();
  await scanCodes("LOT-1");
  await advanceTime(REPEAT_TIMEOUT_MS);

  await scanCodes("LOT-1");

  expect(countLookups()).toBe(2);
});

test("two codes of one item in the same frame add one line", async () => {
  await linkBarcode(admin, material);
  await openDeliveryScanner();

  await scanCodes(material.sku, UPC_A);

  await screen.findByText("Already on the list");
  await pressButton("Done");
  expect(screen.getAllByLabelText("Quantity")).toHaveLength(1);
});

test("a failed lookup can be retried after a later scan", async () => {
  const nails = await createMaterial(admin, { name: "Nails" });
  await openDeliveryScanner();
  server.network.dropNextReply(scanningRoutes.lookUpCode);
  await scanCodes(material.sku, nails.sku);
  await screen.findByText("Added");

  await pressButton("Retry");

  expect(screen.getAllByText("Added")).toHaveLength(2);
});

test("a worker is not offered to link an unknown code", async () => {
  await openScanScreen(await createFakeCompany(server).addMember("worker"));

  await scanCodes(UPC_A);

  await screen.findByText("No item or tool has this code.");
  expect(screen.queryByRole("button", { name: "Link to an item" })).toBeNull();
});

test("an oversized QR code is refused without a request", async () => {
  await openScanScreen();

  await scanCodes("x".repeat(1000));

  expect(screen.getByText(/This isn't a label/)).toBeOnTheScreen();
  expect(countLookups()).toBe(0);
});

test("the light button enables the torch", async () => {
  await openScanScreen();

  await pressButton("Turn the light on");

  expect(screen.getByTestId("camera")).toHaveProp("enableTorch", true);
});

test("a camera that fails to start can be retried", async () => {
  await openScanScreen();
  fireEvent(await screen.findByTestId("camera"), "mountError");

  await pressButton("Retry");

  expect(screen.getByTestId("camera")).toBeOnTheScreen();
});

test("a denied permission can be requested again", async () => {
  mockPermission = { granted: false, canAskAgain: true };
  await openScanScreen();
  await screen.findByText("Camera access is off");
  mockPermission = { granted: true };

  await pressButton("Allow camera");

  expect(screen.getByTestId("camera")).toBeOnTheScreen();
});

test("a permanently denied permission leads to the system settings", async () => {
  mockPermission = { granted: false, canAskAgain: false };
  await openScanScreen();

  await pressButton("Open settings");

  expect(Linking.openSettings).toHaveBeenCalled();
});

test("a typed code works without the camera permission", async () => {
  mockPermission = { granted: false, canAskAgain: false };
  const app = await openScanScreen();

  fireEvent.changeText(screen.getByLabelText("Barcode, SKU or serial number"), material.sku);
  await pressButton("Use this code");

  expect(app.getPathname()).toBe(`/inventory/${material.id}`);
});
