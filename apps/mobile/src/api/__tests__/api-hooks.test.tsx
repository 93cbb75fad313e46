import { warehouseRoutes } from "@ridgeboard/domain/warehouses/warehouse-routes";
import { advanceTime, createAppWrapper, createTestServices } from "@ridgeboard/test/app/render-app";
import { createFakeCompany } from "@ridgeboard/test/fake/fake-company";
import { createFakeServer } from "@ridgeboard/test/fake/fake-server";
import { createWarehouse } from "@ridgeboard/test/support/warehouse-fixtures";
import { act, fireEvent, renderHook, screen } from "@testing-library/react-native";

import { useApiList } from "../use-api-list";
import { useApiMutation } from "../use-api-mutation";

let server;
let company;

beforeEach(() => {
  jest.useFakeTimers();
  server = createFakeServer();
  company = createFakeCompany(server);
});

async function renderApiHook(useHook) {
  const wrapper = createAppWrapper(await createTestServices(server, company.admin));
  const { result } = renderHook(useHook, { wrapper });
  await advanceTime(0);
  return result;
}

describe("useApiMutation", () => {
  const route = warehouseRoutes.createWarehouse;
  const getNames = () => server.database.select("warehouses").map(({ name }) => name);

  test("a toast's Retry keeps its key after another write has succeeded", async () => {
    const mutation = await renderApiHook(() => useApiMutation(route));
    server.network.dropNextReply(route);
    await act(() => mutation.current.send({ body: { name: "North Yard" } }));
    await act(() => mutation.current.send({ body: { name: "Truck 7" } }));

    fireEvent.press(screen.getByRole("button", { name: "Retry" }));
    await advanceTime(0);

    expect(server.network.getRequests(route)).toHaveLength(3);
    expect(getNames()).toEqual(["North Yard", "Truck 7"]);
  });

  test("the same input an hour after a lost reply is a new write", async () => {
    const mutation = await renderApiHook(() => useApiMutation(route));
    server.network.dropNextReply(route);
    await act(() => mutation.current.send({ body: { name: "Truck" } }));
    jest.setSystemTime(Date.now() + 3_600_000);

    await act(() => mutation.current.send({ body: { name: "Truck" } }));

    expect(getNames()).toEqual(["Truck", "Truck"]);
  });
});

describe("useApiList", () => {
  const useWarehouses = () => useApiList(warehouseRoutes.listWarehouses, { query: {} });

  test("a row that an insert pushes onto the next page appears once", async () => {
    for (let number = 10; number < 35; number += 1) {
      await createWarehouse(company.admin, { name: `Yard ${number}` });
    }
    const list = await renderApiHook(useWarehouses);
    expect(list.current.data).toHaveLength(20);
    await createWarehouse(company.admin, { name: "Annex" });

    act(() => list.current.loadMore());
    await advanceTime(10);

    expect(list.current.data).toHaveLength(25);
  });

  test("rows disappear once the role may no longer view them", async () => {
    await createWarehouse(company.admin);
    const list = await renderApiHook(useWarehouses);
    server.database.find("memberships", { userId: company.admin.id }).roleId =
      company.getRoleId("qc");

    await act(() => list.current.refetch());
    await advanceTime(10);

    expect(list.current).toMatchObject({ data: undefined, error: { code: "forbidden" } });
  });
});
