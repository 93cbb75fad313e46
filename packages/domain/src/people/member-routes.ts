import { z } from "zod";

import { roleSchema, userSchema } from "../accounts/profile-routes";
import { requirePermission } from "../api/access";
import { createPageSchema, searchPageQuery } from "../api/pagination";
import { idField, idParams } from "../api/request-fields";
import { idValue, instantValue } from "../api/response-fields";
import { defineRoute } from "../api/route";
import { createSortFields } from "../api/sorting";

/** A user as one company sees them: it names that membership and no other company. */
const memberSchema = userSchema.extend({
  roleId: idValue,
  role: roleSchema,
  joinedAt: instantValue,
});

const MEMBER_SORT_KEYS = ["name", "email", "role", "joinedAt"] as const;

export type Member = z.infer<typeof memberSchema>;
export type MemberSortKey = (typeof MEMBER_SORT_KEYS)[number];

export const memberRoutes = {
  listMembers: defineRoute({
    method: "GET",
    path: "/users",
    summary: "List the company's members",
    access: requirePermission("users", "view"),
    topics: ["people"],
    query: searchPageQuery.extend({
      status: z.enum(["active", "deactivated"]).optional(),
      ...createSortFields(MEMBER_SORT_KEYS, "name", "asc"),
    }),
    response: createPageSchema(memberSchema),
  }),
  getMember: defineRoute({
    method: "GET",
    path: "/users/:id",
    summary: "Get a member",
    access: requirePermission("users", "view"),
    topics: ["people"],
    params: idParams,
    response: memberSchema,
  }),
  updateMember: defineRoute({
    method: "PATCH",
    path: "/users/:id",
    summary: "Deactivate or reactivate a member or, as an admin, change their role",
    access: requirePermission("users", "edit"),
    topics: ["account", "people", "jobs", "equipment"],
    params: idParams,
    body: z.object({ roleId: idField, active: z.boolean() }).partial(),
    response: memberSchema,
  }),
};
