import {
  hasPermission,
  type PermissionModule,
  type RoleRights,
} from "@ridgeboard/domain/permissions/permissions";

/** The tabs, in order. `icon` is a Feather glyph and `sfSymbol` its iOS counterpart. */
export const TABS = [
  { name: "dashboard", path: "/dashboard", icon: "home", sfSymbol: "house", module: null },
  { name: "jobs", path: "/jobs", icon: "clipboard", sfSymbol: "list.clipboard", module: "jobs" },
  {
    name: "inventory",
    path: "/inventory",
    icon: "package",
    sfSymbol: "shippingbox",
    module: "inventory",
  },
  { name: "equipment", path: "/equipment", icon: "tool", sfSymbol: "wrench", module: "equipment" },
  {
    name: "settings",
    path: "/settings",
    icon: "more-horizontal",
    sfSymbol: "ellipsis",
    module: null,
  },
] as const;

/** Screens of the settings tab that the sidebar lists beside the tabs. */
export const OFFICE_SECTIONS = [
  { name: "reports", path: "/settings/reports", icon: "bar-chart-2", module: "reports" },
  { name: "warehouses", path: "/settings/warehouses", icon: "map-pin", module: "warehouses" },
  { name: "people", path: "/settings/people", icon: "users", module: "users" },
] as const;

export type Section = (typeof TABS | typeof OFFICE_SECTIONS)[number];

export function canViewSection(
  role: RoleRights,
  { module }: { readonly module: PermissionModule | null },
): boolean {
  return module === null || hasPermission(role, module, "view");
}
