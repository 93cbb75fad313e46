import { z } from "zod";

export const PERMISSION_MODULES = [
  "jobs",
  "inventory",
  "equipment",
  "users",
  "warehouses",
  "reports",
] as const;
export const PERMISSION_ACTIONS = ["view", "create", "edit", "delete"] as const;
export const BUILT_IN_ROLE_KINDS = ["worker", "qc", "warehouse_manager", "admin"] as const;

export const roleKindSchema = z.enum([...BUILT_IN_ROLE_KINDS, "custom"]);

export const permissionGridSchema = z.record(
  z.enum(PERMISSION_MODULES),
  z.record(z.enum(PERMISSION_ACTIONS), z.boolean()),
);

export type PermissionModule = (typeof PERMISSION_MODULES)[number];
export type PermissionAction = (typeof PERMISSION_ACTIONS)[number];
export type BuiltInRoleKind = (typeof BUILT_IN_ROLE_KINDS)[number];
export type RoleKind = z.infer<typeof roleKindSchema>;
export type PermissionGrid = z.infer<typeof permissionGridSchema>;

export interface RoleRights {
  readonly kind: RoleKind;
  readonly permissions: PermissionGrid;
}

/** The user that a record-level rule is evaluated for. */
export interface Viewer {
  readonly userId: string;
  readonly role: RoleRights;
}

/** Stored grids already contain their implied permissions, so this is a plain lookup. */
export function hasPermission(
  role: RoleRights,
  module: PermissionModule,
  action: PermissionAction,
): boolean {
  return role.permissions[module][action];
}
