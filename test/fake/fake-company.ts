import { randomUUID } from "node:crypto";

import { DEFAULT_GRIDS } from "@ridgeboard/domain/permissions/default-grids";

import { createTestClient } from "../support/test-client";
import { buildPermissionGrid, DISPLAY_NAMES } from "../support/test-roles";
import { createFakeSession } from "./fake-sessions";

/** The fake server's counterpart of createTestCompany, with the same result but synchronous. */
export function createFakeCompany(server, companyFields = {}) {
  const { database } = server;
  const fields = { name: "Summit Roofing", currency: "USD", timeZone: "UTC", ...companyFields };
  const companyId = database.insert("companies", fields).id;
  for (const [kind, permissions] of Object.entries(DEFAULT_GRIDS)) {
    database.insert("roles", { companyId, name: kind, kind, permissions });
  }

  function getRoleId(kind) {
    return database.find("roles", { companyId, kind }).id;
  }

  function insertCustomRole(permissionNames) {
    const permissions = buildPermissionGrid(permissionNames);
    return database.insert("roles", { companyId, name: "Custom", kind: "custom", permissions }).id;
  }

  /** `role` is a built-in kind or a list of permissions. `user` is an existing user or fields. */
  function addMember(role, user = {}) {
    const kind = Array.isArray(role) ? "custom" : role;
    const roleId = kind === "custom" ? insertCustomRole(role) : getRoleId(kind);
    const member = user.id
      ? user
      : createFakeUser(server, { displayName: DISPLAY_NAMES[kind], ...user });
    database.insert("memberships", { companyId, userId: member.id, roleId, active: true });
    const client = createTestClient(server, { accessToken: member.accessToken, companyId });
    return { ...member, companyId, roleId, ...client };
  }

  return { id: companyId, ...fields, admin: addMember("admin"), addMember, getRoleId };
}

/** A signed-in user who belongs to no company. */
function createFakeUser(server, userFields = {}) {
  const user = server.database.insert("users", {
    email: `user-${randomUUID().slice(0, 8)}@roofing.test`,
    displayName: "Sam Carter",
    password: `${randomUUID()}1`,
    locale: "en",
    theme: "system",
    ...userFields,
  });
  const tokens = createFakeSession(server.database, user.id);
  return { ...user, ...tokens, ...createTestClient(server, { accessToken: tokens.accessToken }) };
}
