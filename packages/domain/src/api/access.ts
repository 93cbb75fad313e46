import {
  hasPermission,
  type PermissionAction,
  type PermissionModule,
  type RoleRights,
} from "../permissions/permissions";

export interface PublicAccess {
  readonly level: "public";
}

/** Needs an access token, but no `X-Company-Id`. */
export interface AccountAccess {
  readonly level: "account";
}

/** Needs an active membership whose role passes `isAllowed`. Handlers add record-level rules. */
export interface CompanyAccess {
  readonly level: "company";
  /** The rule in words, for the OpenAPI document. */
  readonly description: string;
  readonly isAllowed: (role: RoleRights) => boolean;
}

export type Access = PublicAccess | AccountAccess | CompanyAccess;

export const PUBLIC_ACCESS: PublicAccess = { level: "public" };
export const ACCOUNT_ACCESS: AccountAccess = { level: "account" };
export const MEMBER_ACCESS = requireRole("any active member", () => true);
export const ADMIN_ACCESS = requireRole("the admin role", (role) => role.kind === "admin");

export function requireRole(
  description: string,
  isAllowed: (role: RoleRights) => boolean,
): CompanyAccess {
  return { level: "company", description, isAllowed };
}

export function requirePermission(
  module: PermissionModule,
  action: PermissionAction,
): CompanyAccess {
  return requireRole(`${module}.${action}`, (role) => hasPermission(role, module, action));
}
