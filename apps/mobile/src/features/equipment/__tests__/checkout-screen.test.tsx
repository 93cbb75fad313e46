import { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import { advanceTime, renderApp } from "@ridgeboard/test/app/render-app";
import { createFakeCompany } from "@ridgeboard/test/fake/fake-company";
import { createFakeServer } from "@ridgeboard/test/fake/fake-server";
import { createWarehouse } from "@ridgeboard/test/support/warehouse-fixtures";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { PixelRatio, Platform } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { captureRef } from "react-native-view-shot";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

let server;

beforeEach(async () => {
  captureRef.mockReset().mockResolvedValue("cG5n");
  server = createFakeServer();
  const company = createFakeCompany(server);
  const warehouse = await createWarehouse(company.admin);
  const { id } = await company.admin.call(equipmentRoutes.createEquipment, {
    body: { name: "Hot-air welder", serial: "HW-1", condition: "good", warehouseId: warehouse.id },
  });
  await renderApp(server, {
    member: company.addMember("worker"),
    url: `/equipment/${id}/checkout`,
  });
  await screen.findByLabelText("Signature pad");
  act(() =>
    fireGestureHandler(
      getByGestureTestId("signature-gesture"),
      [20, 80, 140, 200].map((x) => ({ x, y: 60 })),
    ),
  );
});

async function pressSend() {
  fireEvent.press(screen.getByRole("button", { name: "Send request" }));
  await advanceTime(1000);
}

test("the pad is exported as a base64 PNG that is 600 pixels wide", async () => {
  await pressSend();

  const [, options] = captureRef.mock.calls[0];
  const pixelsPerUnit = Platform.OS === "ios" ? PixelRatio.get() : 1;
  expect(options).toMatchObject({ format: "png", result: "base64", width: 600 / pixelsPerUnit });
  expect(server.database.select("signatures")).toMatchObject([{ pngBase64: "cG5n" }]);
});

test("a retry after a lost reply replays the first request", async () => {
  captureRef.mockResolvedValueOnce("Zmlyc3Q=");
  server.network.dropNextReply(equipmentRoutes.requestCheckout);
  await pressSend();

  await pressSend();

  expect(await screen.findByText("Waiting for approval")).toBeOnTheScreen();
  expect(server.database.select("usages")).toHaveLength(1);
});

test("a failed export is reported at the pad and sends nothing", async () => {
  captureRef.mockRejectedValueOnce(new Error("Failed to capture view snapshot"));

  await pressSend();

  expect(screen.getByText("We couldn't read this signature. Try again.")).toBeOnTheScreen();
  expect(server.network.getRequests(equipmentRoutes.requestCheckout)).toEqual([]);
});
