import { roleRoutes } from "@ridgeboard/domain/people/role-routes";
import { DEFAULT_GRIDS } from "@ridgeboard/domain/permissions/default-grids";
import {
  createRole,
  sendInvitation,
  updateMember,
  updateRole,
} from "@ridgeboard/test/support/people-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { createWarehouse } from "@ridgeboard/test/support/warehouse-fixtures";
import { beforeEach, expect, test } from "vitest";

const server = setUpTestServer();
let company;
let admin;

beforeEach(async () => {
  company = await createTestCompany(server);
  admin = company.admin;
});

function deleteRole(id) {
  return admin.call(roleRoutes.deleteRole, { params: { id } });
}

test("lists the built-in roles before the custom roles, with their member counts", async () => {
  await createRole(admin, { name: "Accountant" });

  const { items } = await admin.call(roleRoutes.listRoles);

  expect(items.map(({ kind, memberCount }) => [kind, memberCount])).toEqual([
    ["worker", 0],
    ["qc", 0],
    ["warehouse_manager", 0],
    ["admin", 1],
    ["custom", 0],
  ]);
});

test("a granted permission applies on the next call", async () => {
  const worker = await company.addMember("worker");

  await updateRole(admin, worker.roleId, { permissions: { warehouses: { create: true } } });

  expect(await createWarehouse(worker, { name: "East Yard" })).toMatchObject({ name: "East Yard" });
});

test("a revoked permission applies on the next call", async () => {
  const manager = await company.addMember("warehouse_manager");

  await updateRole(admin, manager.roleId, { permissions: { warehouses: { create: false } } });

  await expect(createWarehouse(manager)).rejects.toMatchObject({ code: "forbidden" });
});

test("implied permissions are stored", async () => {
  const role = await createRole(admin, {
    permissions: { inventory: { edit: true }, reports: { view: true } },
  });

  expect(role.permissions).toMatchObject({ inventory: { view: true }, jobs: { view: true } });
});

test("a rename keeps the grid", async () => {
  const { id } = await createRole(admin, { permissions: DEFAULT_GRIDS.worker });

  expect(await updateRole(admin, id, { name: "Lead" })).toMatchObject({
    name: "Lead",
    permissions: DEFAULT_GRIDS.worker,
  });
});

test("the admin grid is locked", async () => {
  const permissions = { users: { delete: false } };

  await expect(
    updateRole(admin, await company.getRoleId("admin"), { permissions }),
  ).rejects.toMatchObject({ code: "admin_role_locked" });
});

test("role names are unique, ignoring case", async () => {
  await expect(createRole(admin, { name: " ADMIN " })).rejects.toMatchObject({
    status: 409,
    fields: { name: { code: "duplicate_role_name" } },
  });
});

test("an unused custom role can be deleted", async () => {
  const { id } = await createRole(admin);

  await deleteRole(id);

  await expect(admin.call(roleRoutes.getRole, { params: { id } })).rejects.toMatchObject({
    status: 404,
  });
});

test("a built-in role cannot be deleted", async () => {
  await expect(deleteRole(await company.getRoleId("qc"))).rejects.toMatchObject({
    code: "role_built_in",
  });
});

test("a deactivated member's role cannot be deleted", async () => {
  const member = await company.addMember(["jobs.view"]);
  await updateMember(admin, member.id, { active: false });

  await expect(deleteRole(member.roleId)).rejects.toMatchObject({ code: "role_in_use" });
});

test("a pending invitation's role cannot be deleted", async () => {
  const { id } = await createRole(admin);
  await sendInvitation(server, admin, { roleId: id });

  await expect(deleteRole(id)).rejects.toMatchObject({ code: "role_in_use" });
});
