import { warehouseRoutes } from "@ridgeboard/domain/warehouses/warehouse-routes";
import { advanceTime, renderApp } from "@ridgeboard/test/app/render-app";
import { createFakeCompany } from "@ridgeboard/test/fake/fake-company";
import { createFakeServer } from "@ridgeboard/test/fake/fake-server";
import { createWarehouse } from "@ridgeboard/test/support/warehouse-fixtures";
import { fireEvent, screen } from "@testing-library/react-native";

const url = "/settings/warehouses";
let server;
let company;

beforeEach(() => {
  server = createFakeServer();
  company = createFakeCompany(server);
});

test("an added warehouse appears in the list", async () => {
  await renderApp(server, { member: company.admin, url: `${url}?create=1` });

  fireEvent.changeText(await screen.findByLabelText("Name"), "North Yard");
  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(await screen.findByText("North Yard")).toBeOnTheScreen();
});

test("a refused archive explains why in its dialog", async () => {
  const warehouse = await createWarehouse(company.admin);
  server.database.insert("stock", { warehouseId: warehouse.id, quantity: "4" });
  await renderApp(server, { member: company.admin, url });

  fireEvent.press(await screen.findByRole("button", { name: "Archive Main Yard" }));
  fireEvent.press(await screen.findByRole("button", { name: "Archive" }));

  expect(await screen.findByText(/still holds stock/)).toBeOnTheScreen();
});

test("a view-only role gets no write actions", async () => {
  await createWarehouse(company.admin);
  await renderApp(server, { member: company.addMember(["warehouses.view"]), url });

  await screen.findByText("Main Yard");

  expect(screen.queryByRole("button", { name: /Add warehouse|Edit|Archive/ })).toBeNull();
});

test("typing sends one search after 300 ms", async () => {
  await renderApp(server, { member: company.admin, url });
  const searchField = await screen.findByLabelText("Search warehouses");

  for (const text of ["t", "tr", "truck"]) {
    fireEvent.changeText(searchField, text);
    await advanceTime(299);
  }
  await advanceTime(1);

  const requests = server.network.getRequests(warehouseRoutes.listWarehouses);
  expect(requests.map((request) => request.url.searchParams.get("q"))).toEqual([null, "truck"]);
});
