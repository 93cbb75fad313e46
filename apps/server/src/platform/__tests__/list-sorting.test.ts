import { movementRoutes } from "@ridgeboard/domain/movements/movement-routes";
import { invitationRoutes } from "@ridgeboard/domain/people/invitation-routes";
import { warehouseRoutes } from "@ridgeboard/domain/warehouses/warehouse-routes";
import { createStockedMaterial } from "@ridgeboard/test/support/inventory-fixtures";
import { createStockedJob } from "@ridgeboard/test/support/movement-fixtures";
import { sendInvitation } from "@ridgeboard/test/support/people-fixtures";
import { insertMovement } from "@ridgeboard/test/support/report-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { createWarehouse } from "@ridgeboard/test/support/warehouse-fixtures";
import { beforeAll, describe, expect, test } from "vitest";

const server = setUpTestServer();

describe("warehouses", () => {
  let admin;

  beforeAll(async () => {
    ({ admin } = await createTestCompany(server));
    await createWarehouse(admin, { name: "Yard", location: "Bay Road" });
    await createWarehouse(admin, { name: "annex", location: "Cedar Lane" });
    await createWarehouse(admin, { name: "Depot", location: "airport" });
  });

  test.each([
    [{}, ["annex", "Depot", "Yard"]],
    [{ order: "desc" }, ["Yard", "Depot", "annex"]],
    [{ sort: "location" }, ["Depot", "Yard", "annex"]],
    [{ sort: "location", limit: 2, page: 2 }, ["annex"]],
  ])("are sorted by %j", async (query, expectedNames) => {
    const { items } = await admin.call(warehouseRoutes.listWarehouses, { query });
    expect(items.map(({ name }) => name)).toEqual(expectedNames);
  });

  test("refuse an unknown sort key", async () => {
    const response = await admin.fetch(warehouseRoutes.listWarehouses, { query: { sort: "id" } });
    expect(response.status).toBe(400);
  });
});

describe("invitations", () => {
  let admin;

  beforeAll(async () => {
    const company = await createTestCompany(server);
    admin = company.admin;
    for (const [name, kind] of Object.entries({ bea: "worker", cal: "admin", abe: "worker" })) {
      const roleId = await company.getRoleId(kind);
      await sendInvitation(server, admin, { email: `${name}@roofing.test`, roleId });
    }
  });

  test.each([
    [{}, ["abe", "cal", "bea"]],
    [{ sort: "expiresAt", order: "asc" }, ["bea", "cal", "abe"]],
    [{ sort: "email", order: "asc" }, ["abe", "bea", "cal"]],
    [{ sort: "role", order: "asc" }, ["cal", "abe", "bea"]],
  ])("are sorted by %j", async (query, expectedNames) => {
    const { items } = await admin.call(invitationRoutes.listInvitations, { query });
    expect(items.map(({ email }) => email.split("@")[0])).toEqual(expectedNames);
  });
});

describe("a job's movements", () => {
  let admin, job;

  beforeAll(async () => {
    const company = await createTestCompany(server);
    admin = company.admin;
    const felt = await createStockedJob(company, "100", { name: "Felt", unitPrice: "9" });
    job = felt.job;
    const warehouse = await createWarehouse(admin, { name: "Truck" });
    const material = await createStockedMaterial(admin, warehouse, "100", {
      name: "Adhesive",
      unitPrice: "100",
    });
    const worker = await company.addMember("worker", { displayName: "Aaron Abbot" });
    await insertMovement(server, felt, "10", "2026-01-01T08:00:00Z");
    await insertMovement(server, { job, warehouse, material, worker }, "2", "2026-01-02T08:00:00Z");
    await insertMovement(server, felt, "-3", "2026-01-03T08:00:00Z");
  });

  test.each([
    [{}, [3, 2, 10]],
    [{ sort: "at", order: "asc" }, [10, 2, 3]],
    [{ sort: "material", order: "asc" }, [2, 10, 3]],
    [{ sort: "type", order: "desc" }, [3, 2, 10]],
    [{ sort: "warehouse", order: "asc" }, [10, 3, 2]],
    [{ sort: "performer", order: "asc" }, [2, 10, 3]],
    [{ sort: "quantity", order: "asc" }, [2, 3, 10]],
    [{ sort: "unitPrice", order: "asc" }, [10, 3, 2]],
    [{ sort: "cost", order: "asc" }, [3, 10, 2]],
  ])("are sorted by %j", async (query, expectedQuantities) => {
    const params = { id: job.id };
    const { items } = await admin.call(movementRoutes.listMovements, { params, query });
    expect(items.map(({ quantity }) => Number(quantity))).toEqual(expectedQuantities);
  });
});
