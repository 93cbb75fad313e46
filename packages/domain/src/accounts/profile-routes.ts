import { z } from "zod";

import { ACCOUNT_ACCESS } from "../api/access";
import { createTextField } from "../api/request-fields";
import { idValue, instantValue } from "../api/response-fields";
import { defineRoute } from "../api/route";
import { permissionGridSchema, roleKindSchema } from "../permissions/permissions";
import { localeSchema, themeSchema } from "./preferences";

export const displayNameField = createTextField(100);

export const roleSchema = z.object({
  id: idValue,
  companyId: idValue,
  name: z.string(),
  kind: roleKindSchema,
  permissions: permissionGridSchema,
});

export const companySchema = z.object({
  id: idValue,
  name: z.string(),
  currency: z.string(),
  timeZone: z.string(),
  createdAt: instantValue,
  role: roleSchema,
});

export const userSchema = z.object({
  id: idValue,
  email: z.string(),
  displayName: z.string(),
  locale: localeSchema,
  theme: themeSchema,
  companyIds: z.array(idValue),
  roleByCompany: z.record(idValue, idValue).describe("Role ids, keyed by company id"),
  active: z.boolean(),
});

/** `user` covers the active memberships only, and `user.active` is false when there is none. */
const profileSchema = z.object({ user: userSchema, companies: z.array(companySchema) });

export type Role = z.infer<typeof roleSchema>;
export type Company = z.infer<typeof companySchema>;
export type Profile = z.infer<typeof profileSchema>;

export const profileRoutes = {
  getProfile: defineRoute({
    method: "GET",
    path: "/me",
    summary: "Get the caller's account and active memberships",
    access: ACCOUNT_ACCESS,
    topics: ["account", "people"],
    response: profileSchema,
  }),
  updateProfile: defineRoute({
    method: "PATCH",
    path: "/me",
    summary: "Change the caller's name, language or theme",
    access: ACCOUNT_ACCESS,
    topics: ["account", "people"],
    body: z
      .object({ displayName: displayNameField, locale: localeSchema, theme: themeSchema })
      .partial(),
    response: profileSchema,
  }),
};
