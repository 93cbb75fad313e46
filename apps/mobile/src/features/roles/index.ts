export { getPermissionName, listRoleOptions } from "./role-presentation";
export { useRoles } from "./use-roles";
