import { EMPTY_GRID } from "@ridgeboard/domain/permissions/default-grids";

export const DISPLAY_NAMES = {
  admin: "Dana Whitfield",
  worker: "Omar Haddad",
  qc: "Priya Nair",
  warehouse_manager: "Marcus Bell",
  custom: "Lena Fischer",
};

/** `permissionNames` is a list such as ["jobs.view", "jobs.edit"]. */
export function buildPermissionGrid(permissionNames) {
  const permissions = { ...EMPTY_GRID };
  for (const permissionName of permissionNames) {
    const [module, action] = permissionName.split(".");
    permissions[module] = { ...permissions[module], view: true, [action]: true };
  }
  return permissions;
}
