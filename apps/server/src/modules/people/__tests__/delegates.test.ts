import { invitationRoutes } from "@ridgeboard/domain/people/invitation-routes";
import {
  createRole,
  sendInvitation,
  updateMember,
  updateRole,
} from "@ridgeboard/test/support/people-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { beforeEach, expect, test } from "vitest";

const FORBIDDEN = { status: 403, code: "forbidden" };
const WORKER_PERMISSIONS = ["jobs.view", "inventory.view", "equipment.view"];

const server = setUpTestServer();
let company;
let delegate;

beforeEach(async () => {
  company = await createTestCompany(server);
  delegate = await company.addMember([
    ...WORKER_PERMISSIONS,
    "users.create",
    "users.edit",
    "users.delete",
  ]);
});

async function inviteAdmin() {
  return sendInvitation(server, company.admin, { roleId: await company.getRoleId("admin") });
}

test("a delegate invites a worker", async () => {
  const roleId = await company.getRoleId("worker");

  expect(await sendInvitation(server, delegate, { roleId })).toMatchObject({ roleId });
});

test("a delegate deactivates a worker", async () => {
  const worker = await company.addMember("worker");

  expect(await updateMember(delegate, worker.id, { active: false })).toMatchObject({
    active: false,
  });
});

test("a delegate cannot change their own role", async () => {
  const roleId = await company.getRoleId("admin");

  await expect(updateMember(delegate, delegate.id, { roleId })).rejects.toMatchObject(FORBIDDEN);
});

test("a delegate cannot edit their own grid", async () => {
  const permissions = { reports: { view: true } };

  await expect(updateRole(delegate, delegate.roleId, { permissions })).rejects.toMatchObject(
    FORBIDDEN,
  );
});

test("a delegate cannot create a role", async () => {
  await expect(createRole(delegate)).rejects.toMatchObject(FORBIDDEN);
});

test.each(["admin", "qc", "warehouse_manager"])(
  "a delegate cannot invite with the %s role",
  async (kind) => {
    const roleId = await company.getRoleId(kind);

    await expect(sendInvitation(server, delegate, { roleId })).rejects.toMatchObject(FORBIDDEN);
  },
);

test("a delegate cannot invite with a custom role that exceeds their own", async () => {
  const role = await createRole(company.admin, { permissions: { inventory: { edit: true } } });

  await expect(sendInvitation(server, delegate, { roleId: role.id })).rejects.toMatchObject(
    FORBIDDEN,
  );
});

test.each(["admin", "qc"])(
  "a delegate cannot deactivate a member with the %s role",
  async (kind) => {
    const member = await company.addMember(kind);

    await expect(updateMember(delegate, member.id, { active: false })).rejects.toMatchObject(
      FORBIDDEN,
    );
  },
);

test.each(["resendInvitation", "revokeInvitation"])(
  "a delegate cannot call %s on an admin's invitation",
  async (routeName) => {
    const { id } = await inviteAdmin();

    await expect(
      delegate.call(invitationRoutes[routeName], { params: { id } }),
    ).rejects.toMatchObject(FORBIDDEN);
  },
);

test("a delegate cannot replace an admin's invitation", async () => {
  const { email } = await inviteAdmin();
  const roleId = await company.getRoleId("worker");

  await expect(sendInvitation(server, delegate, { email, roleId })).rejects.toMatchObject(
    FORBIDDEN,
  );
});

test("a delegate's invitation is revoked when its role comes to exceed their own", async () => {
  const role = await createRole(company.admin);
  await sendInvitation(server, delegate, { roleId: role.id });

  await updateRole(company.admin, role.id, { permissions: { reports: { view: true } } });

  expect(await company.admin.call(invitationRoutes.listInvitations)).toMatchObject({ items: [] });
});
