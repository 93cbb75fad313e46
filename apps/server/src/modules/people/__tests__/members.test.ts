import { profileRoutes } from "@ridgeboard/domain/accounts/profile-routes";
import { memberRoutes } from "@ridgeboard/domain/people/member-routes";
import { warehouseRoutes } from "@ridgeboard/domain/warehouses/warehouse-routes";
import {
  createEquipment,
  listUsages,
  requestCheckout,
} from "@ridgeboard/test/support/equipment-fixtures";
import { updateMember } from "@ridgeboard/test/support/people-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { createWarehouse } from "@ridgeboard/test/support/warehouse-fixtures";
import { beforeEach, describe, expect, test } from "vitest";

const server = setUpTestServer();
let company;
let admin;

beforeEach(async () => {
  company = await createTestCompany(server);
  admin = company.admin;
});

async function listNames(query) {
  const { items } = await admin.call(memberRoutes.listMembers, { query });
  return items.map((member) => member.displayName);
}

test("search ignores alef forms and word order", async () => {
  await company.addMember("worker", { displayName: "أحمد سالم" });

  expect(await listNames({ q: "سالم احمد" })).toEqual(["أحمد سالم"]);
});

test.each([
  ["name", ["Adam", "Dana Whitfield", "Zoe"]],
  ["email", ["Zoe", "Adam", "Dana Whitfield"]],
  ["role", ["Dana Whitfield", "Zoe", "Adam"]],
  ["joinedAt", ["Dana Whitfield", "Adam", "Zoe"]],
])("the list sorts by %s in both directions", async (sort, expectedNames) => {
  await company.addMember("worker", { displayName: "Adam", email: `b-${company.id}@roofing.test` });
  await company.addMember("qc", { displayName: "Zoe", email: `a-${company.id}@roofing.test` });

  expect(await listNames({ sort })).toEqual(expectedNames);
  expect(await listNames({ sort, order: "desc" })).toEqual(expectedNames.toReversed());
});

test("the status filter separates active and deactivated members", async () => {
  const worker = await company.addMember("worker");
  await updateMember(admin, worker.id, { active: false });

  expect(await listNames({ status: "active" })).toEqual([admin.displayName]);
  expect(await listNames({ status: "deactivated" })).toEqual([worker.displayName]);
});

test("a role change applies on the member's next call", async () => {
  const worker = await company.addMember("worker");

  await updateMember(admin, worker.id, { roleId: await company.getRoleId("warehouse_manager") });

  expect(await createWarehouse(worker, { name: "East Yard" })).toMatchObject({ name: "East Yard" });
});

test("another company's role cannot be assigned", async () => {
  const worker = await company.addMember("worker");
  const otherCompany = await createTestCompany(server);
  const roleId = await otherCompany.getRoleId("admin");

  await expect(updateMember(admin, worker.id, { roleId })).rejects.toMatchObject({ status: 404 });
});

test("deactivation declines the member's open equipment requests", async () => {
  const worker = await company.addMember("worker");
  const equipment = await createEquipment(admin);
  await requestCheckout(worker, equipment);

  await updateMember(admin, worker.id, { active: false });

  expect(await listUsages(admin, equipment)).toMatchObject([{ state: "declined" }]);
});

describe("deactivation", () => {
  let worker;

  beforeEach(async () => {
    worker = await company.addMember("worker");
    await updateMember(admin, worker.id, { active: false });
  });

  test("refuses the member's next call", async () => {
    await expect(worker.call(warehouseRoutes.listWarehouseOptions)).rejects.toMatchObject({
      status: 403,
      code: "deactivated",
    });
  });

  test("leaves the member's other companies open", async () => {
    const otherCompany = await createTestCompany(server);
    await otherCompany.addMember("qc", worker);

    const { companies } = await worker.call(profileRoutes.getProfile);

    expect(companies).toMatchObject([{ id: otherCompany.id, role: { kind: "qc" } }]);
  });

  test("is undone by reactivation", async () => {
    await updateMember(admin, worker.id, { active: true });

    expect(await worker.call(warehouseRoutes.listWarehouseOptions)).toEqual({ items: [] });
  });
});

describe.each([
  ["demote", async () => ({ roleId: await company.getRoleId("worker") })],
  ["deactivate", async () => ({ active: false })],
])("the last admin: %s", (_action, buildBody) => {
  async function countSuccesses(requests) {
    const results = await Promise.allSettled(requests);
    return results.filter(({ status }) => status === "fulfilled").length;
  }

  test("is refused when the only other admin is deactivated", async () => {
    const otherAdmin = await company.addMember("admin");
    await updateMember(admin, otherAdmin.id, { active: false });

    await expect(updateMember(admin, admin.id, await buildBody())).rejects.toMatchObject({
      status: 422,
      code: "last_admin",
    });
  });

  test("succeeds once when two admins act on each other concurrently", async () => {
    const otherAdmin = await company.addMember("admin");
    const body = await buildBody();

    const requests = [
      updateMember(admin, otherAdmin.id, body),
      updateMember(otherAdmin, admin.id, body),
    ];

    expect(await countSuccesses(requests)).toBe(1);
  });

  test("succeeds once when two admins act on themselves concurrently", async () => {
    const otherAdmin = await company.addMember("admin");
    const body = await buildBody();

    const requests = [admin, otherAdmin].map((member) => updateMember(member, member.id, body));

    expect(await countSuccesses(requests)).toBe(1);
  });
});
