import { materialRoutes } from "@ridgeboard/domain/inventory/material-routes";
import { advanceTime, renderApp } from "@ridgeboard/test/app/render-app";
import { createFakeCompany } from "@ridgeboard/test/fake/fake-company";
import { createFakeServer } from "@ridgeboard/test/fake/fake-server";
import { createMaterial } from "@ridgeboard/test/support/inventory-fixtures";
import { createWarehouse } from "@ridgeboard/test/support/warehouse-fixtures";
import { fireEvent, screen } from "@testing-library/react-native";

let server;
let company;

beforeEach(() => {
  server = createFakeServer();
  company = createFakeCompany(server);
});

test("a total names the warehouse that is low", async () => {
  const yard = await createWarehouse(company.admin);
  const truck = await createWarehouse(company.admin, { name: "Truck 7" });
  await createMaterial(company.admin, {
    stock: [
      { warehouseId: yard.id, quantity: "900" },
      { warehouseId: truck.id, quantity: "2", minimumQuantity: "5" },
    ],
  });

  await renderApp(server, { member: company.admin, url: "/inventory" });

  expect(await screen.findByText(/Low in .?Truck 7/)).toBeOnTheScreen();
});

test("the search is sent after 300 ms without typing", async () => {
  await renderApp(server, { member: company.admin, url: "/inventory" });
  const searchField = await screen.findByLabelText("Search name or SKU");

  for (const text of ["n", "nail"]) {
    fireEvent.changeText(searchField, text);
    await advanceTime(299);
  }
  await advanceTime(1);

  const requests = server.network.getRequests(materialRoutes.listMaterials);
  expect(requests.flatMap(({ url }) => url.searchParams.getAll("q"))).toEqual(["nail"]);
});

test("a duplicate SKU is explained beside its field", async () => {
  await createMaterial(company.admin, { sku: "TPO-60" });
  const { id } = await createMaterial(company.admin);
  await renderApp(server, { member: company.admin, url: `/inventory/${id}/edit` });

  fireEvent.changeText(await screen.findByLabelText("SKU"), "tpo-60");
  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(await screen.findByText("Another item already has this SKU.")).toBeOnTheScreen();
});

test("a link to the add form does not open it for a worker", async () => {
  await renderApp(server, { member: company.addMember("worker"), url: "/inventory/new" });

  expect(await screen.findByText("Not permitted")).toBeOnTheScreen();
});
