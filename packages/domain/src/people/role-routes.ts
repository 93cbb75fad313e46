import { z } from "zod";

import { roleSchema } from "../accounts/profile-routes";
import { ADMIN_ACCESS, requirePermission } from "../api/access";
import { createPageSchema, MAX_PAGE_SIZE, searchPageQuery } from "../api/pagination";
import { createTextField, idParams } from "../api/request-fields";
import { emptyResponse } from "../api/response-fields";
import { defineRoute } from "../api/route";
import { gridPatchSchema } from "../permissions/grid-rules";

/** A role picker reads all of a company's roles as one page. */
export const MAX_ROLE_COUNT = MAX_PAGE_SIZE;

/** `memberCount` counts active members. */
const roleDetailSchema = roleSchema.extend({ memberCount: z.number() });

export type RoleDetail = z.infer<typeof roleDetailSchema>;

const nameField = createTextField(60);

export const roleRoutes = {
  listRoles: defineRoute({
    method: "GET",
    path: "/roles",
    summary: "List the built-in roles, then the custom roles by name",
    access: requirePermission("users", "view"),
    topics: ["people"],
    query: searchPageQuery,
    response: createPageSchema(roleDetailSchema),
  }),
  getRole: defineRoute({
    method: "GET",
    path: "/roles/:id",
    summary: "Get a role",
    access: requirePermission("users", "view"),
    topics: ["people"],
    params: idParams,
    response: roleDetailSchema,
  }),
  createRole: defineRoute({
    method: "POST",
    path: "/roles",
    summary: "Create a custom role; implied permissions are added",
    access: ADMIN_ACCESS,
    topics: ["people"],
    body: z.object({ name: nameField, permissions: gridPatchSchema }),
    response: roleDetailSchema,
  }),
  updateRole: defineRoute({
    method: "PATCH",
    path: "/roles/:id",
    summary: "Rename a custom role or change a role's grid; omitted permissions keep their value",
    access: ADMIN_ACCESS,
    topics: ["account", "people", "jobs"],
    params: idParams,
    body: z.object({ name: nameField, permissions: gridPatchSchema }).partial(),
    response: roleDetailSchema,
  }),
  deleteRole: defineRoute({
    method: "DELETE",
    path: "/roles/:id",
    summary: "Delete a custom role that no member or invitation has",
    access: ADMIN_ACCESS,
    topics: ["people"],
    params: idParams,
    response: emptyResponse,
  }),
};
