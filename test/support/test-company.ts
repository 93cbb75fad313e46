import { randomUUID } from "node:crypto";

import { insertUser } from "@ridgeboard/server/modules/accounts/insert-user";
import { hashPassword } from "@ridgeboard/server/modules/accounts/passwords/password-hashes";
import { createSession } from "@ridgeboard/server/modules/accounts/sessions/create-session";
import { insertCompany } from "@ridgeboard/server/modules/people/insert-company";

import { createTestClient } from "./test-client";
import { buildPermissionGrid, DISPLAY_NAMES } from "./test-roles";

const password = `${randomUUID()}1`;
const passwordHash = hashPassword(password);

/**
 * Creates an empty company with a signed-in admin, without the emailed code. A member has `id`,
 * `email`, `password`, `displayName`, `companyId`, tokens, and the test client's `call` and `fetch`.
 */
export async function createTestCompany(server, companyFields = {}) {
  const adminUser = await createTestUser(server, { displayName: DISPLAY_NAMES.admin });
  const fields = { name: "Summit Roofing", currency: "USD", timeZone: "UTC", ...companyFields };
  const companyId = await server.database
    .transaction()
    .execute((transaction) => insertCompany(transaction, fields, adminUser.id));

  function attachClient(user) {
    const client = createTestClient(server, { accessToken: user.accessToken, companyId });
    return { ...user, companyId, ...client };
  }

  /**
   * `role` is a built-in kind, or a custom role's permissions, such as ["jobs.view", "jobs.edit"].
   * `user` is an existing user, or the fields of a new one.
   */
  async function addMember(role, user = {}) {
    const kind = Array.isArray(role) ? "custom" : role;
    const roleId = kind === "custom" ? await insertCustomRole(role) : await getRoleId(kind);
    const member = user.id
      ? user
      : await createTestUser(server, { displayName: DISPLAY_NAMES[kind], ...user });
    await server.database
      .insertInto("memberships")
      .values({ companyId, userId: member.id, roleId })
      .execute();
    return attachClient({ ...member, roleId });
  }

  async function getRoleId(kind) {
    const role = await server.database
      .selectFrom("roles")
      .select("id")
      .where("companyId", "=", companyId)
      .where("kind", "=", kind)
      .executeTakeFirstOrThrow();
    return role.id;
  }

  async function insertCustomRole(permissionNames) {
    const permissions = buildPermissionGrid(permissionNames);
    const name = `Custom ${randomUUID().slice(0, 8)}`;
    const role = await server.database
      .insertInto("roles")
      .values({ companyId, name, kind: "custom", permissions })
      .returning("id")
      .executeTakeFirstOrThrow();
    return role.id;
  }

  return { id: companyId, ...fields, admin: attachClient(adminUser), addMember, getRoleId };
}

/** A signed-in user who belongs to no company. */
export async function createTestUser(server, userFields = {}) {
  const fields = {
    email: `user-${randomUUID().slice(0, 8)}@roofing.test`,
    displayName: "Sam Carter",
    ...userFields,
  };
  const id = await insertUser(server.database, { ...fields, passwordHash: await passwordHash });
  const { accessToken, refreshToken } = await createSession(server.database, id);
  const client = createTestClient(server, { accessToken });
  return { id, ...fields, password, accessToken, refreshToken, ...client };
}
