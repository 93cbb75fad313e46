import { createFieldError } from "@ridgeboard/domain/errors/api-error";
import { warehouseRoutes } from "@ridgeboard/domain/warehouses/warehouse-routes";
import { advanceTime, renderApp } from "@ridgeboard/test/app/render-app";
import { createFakeCompany } from "@ridgeboard/test/fake/fake-company";
import { createFakeServer } from "@ridgeboard/test/fake/fake-server";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { DEFAULT_TIMEOUT_MS } from "../run-request";

const { createWarehouse } = warehouseRoutes;
let server;
let app;

beforeEach(async () => {
  server = createFakeServer();
  app = await renderApp(server, {
    member: createFakeCompany(server).admin,
    url: "/settings/warehouses",
  });
  await fillAddDialog();
});

const countWarehouses = () => server.database.select("warehouses").length;

async function pressButtonAndWait(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
  await advanceTime(50);
}

async function fillAddDialog() {
  await pressButtonAndWait("Add warehouse");
  fireEvent.changeText(await screen.findByLabelText("Name"), "North Yard");
}

async function dropReplyAndCloseDialog() {
  server.network.dropNextReply(createWarehouse);
  await pressButtonAndWait("Save");
  await pressButtonAndWait("Cancel");
  await pressButtonAndWait("Discard");
}

test("ten submits on a stalled connection send one request", async () => {
  server.network.holdNextReply(createWarehouse);

  for (let count = 0; count < 10; count += 1)
    fireEvent(screen.getByLabelText("Name"), "submitEditing");
  await advanceTime(50);

  expect(server.network.getRequests(createWarehouse)).toHaveLength(1);
});

test("Retry after a timeout writes once", async () => {
  server.network.holdNextReply(createWarehouse);
  await pressButtonAndWait("Save");
  await advanceTime(DEFAULT_TIMEOUT_MS);

  await pressButtonAndWait("Retry");

  expect(screen.getByText("Warehouse added")).toBeOnTheScreen();
  expect(countWarehouses()).toBe(1);
});

test("Retry an hour after a lost reply writes once", async () => {
  server.network.dropNextReply(createWarehouse);
  await pressButtonAndWait("Save");
  jest.setSystemTime(Date.now() + 3_600_000);

  await pressButtonAndWait("Retry");

  expect(countWarehouses()).toBe(1);
});

describe("entering the same input again after a lost reply", () => {
  beforeEach(async () => {
    await dropReplyAndCloseDialog();
    await fillAddDialog();
    await pressButtonAndWait("Save");
  });

  test("writes nothing new and says so", () => {
    expect(countWarehouses()).toBe(1);
    expect(screen.getByText(/earlier attempt had been saved/)).toBeOnTheScreen();
    expect(screen.queryByText("Warehouse added")).toBeNull();
  });

  test("makes the next tap a new write", async () => {
    await pressButtonAndWait("Save");

    expect(countWarehouses()).toBe(2);
  });
});

test("a lost reply refetches the list", async () => {
  await dropReplyAndCloseDialog();

  expect(await screen.findByText("North Yard")).toBeOnTheScreen();
});

test("the same input after a success is a new write", async () => {
  await pressButtonAndWait("Save");

  await fillAddDialog();
  await pressButtonAndWait("Save");

  expect(countWarehouses()).toBe(2);
});

test("a write attempted offline is not sent, even after reconnecting", async () => {
  server.network.setOffline(true);
  await act(() => app.services.connection.probeServer());

  fireEvent(screen.getByLabelText("Name"), "submitEditing");
  await screen.findByText(/You're offline/);
  server.network.setOffline(false);
  await advanceTime(30_000);

  expect(server.network.getRequests(createWarehouse)).toHaveLength(0);
});

test.each(["name", "unknownField"])("a server error for %s is shown once", async (fieldPath) => {
  const error = createFieldError(fieldPath, "too_long", { max: 5 });
  server.network.interceptNextRequest(createWarehouse, () => Response.json(error, { status: 400 }));

  await pressButtonAndWait("Save");

  expect(screen.getByText("Use at most 5 characters.")).toBeOnTheScreen();
});
