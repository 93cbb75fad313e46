import { stockRoutes } from "@ridgeboard/domain/inventory/stock-routes";
import { advanceTime, renderApp } from "@ridgeboard/test/app/render-app";
import { createFakeCompany } from "@ridgeboard/test/fake/fake-company";
import { createFakeServer } from "@ridgeboard/test/fake/fake-server";
import {
  createStockedMaterial,
  getStock,
  updateMaterial,
} from "@ridgeboard/test/support/inventory-fixtures";
import { createWarehouse } from "@ridgeboard/test/support/warehouse-fixtures";
import { fireEvent, screen } from "@testing-library/react-native";

let server, admin, material;

beforeEach(async () => {
  server = createFakeServer();
  ({ admin } = createFakeCompany(server));
  material = await createStockedMaterial(admin, await createWarehouse(admin), "10");
});

function openForm(operation) {
  return renderApp(server, {
    member: admin,
    url: `/inventory/${operation}?materialId=${material.id}`,
  });
}

async function saveDelivery(quantityText) {
  fireEvent.changeText(await screen.findByLabelText("Quantity"), quantityText);
  fireEvent.press(screen.getByRole("button", { name: "Save delivery" }));
}

test.each(["2,5", "2.5", "٢٫٥"])("a quantity typed as %s is 2.5", async (quantityText) => {
  await openForm("receive");

  await saveDelivery(quantityText);

  await screen.findByText("Delivery received");
  expect(await getStock(admin, material)).toBe("12.5");
});

test("a delivery that is edited after a lost reply is not booked again", async () => {
  await openForm("receive");
  server.network.dropNextReply(stockRoutes.receiveStock);
  await saveDelivery("5");
  await screen.findByRole("button", { name: "Retry" });

  await saveDelivery("6");

  expect(await screen.findByText(/Your earlier attempt was saved/)).toBeOnTheScreen();
  expect(await getStock(admin, material)).toBe("15");
});

describe("a draft that is restored after the stock and price changed", () => {
  async function restoreDraft(operation, fieldLabel) {
    const app = await openForm(operation);
    fireEvent.changeText(await screen.findByLabelText(fieldLabel), "2");
    await advanceTime(2000);
    app.unmount();
    const stock = [{ ...material.stock[0], quantity: "7" }];
    await updateMaterial(admin, material, { unitPrice: "20.00", stock });
    await renderApp(server, { url: `/inventory/${operation}` });
    await screen.findByDisplayValue("2");
    await advanceTime(100);
  }

  test("shows the current figures in a delivery", async () => {
    await restoreDraft("receive", "Quantity");

    expect(screen.getByText(/7 m² in stock/)).toBeOnTheScreen();
    expect(screen.getByText("$40.00")).toBeOnTheScreen();
  });

  test("keeps the stock that a count was made against", async () => {
    await restoreDraft("count", "Counted");

    expect(screen.getByText(/10 m² in stock/)).toBeOnTheScreen();
  });
});

test("a count without differences needs no reason", async () => {
  await openForm("count");

  fireEvent.changeText(await screen.findByLabelText("Counted"), "10.0");
  fireEvent.press(screen.getByRole("button", { name: "Save count" }));

  expect(await screen.findByText("Count saved")).toBeOnTheScreen();
});

test("a transfer asks for a second warehouse first", async () => {
  await openForm("transfer");

  expect(await screen.findByText("A transfer needs a second warehouse.")).toBeOnTheScreen();
});
