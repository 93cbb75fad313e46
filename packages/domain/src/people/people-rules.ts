import { getJobVisibility } from "../jobs/job-rules";
import { compareGrids } from "../permissions/grid-rules";
import { hasPermission, type RoleRights } from "../permissions/permissions";

export function canChangeMemberRole(actorRole: RoleRights): boolean {
  return actorRole.kind === "admin";
}

/** Covers sending an invitation again. */
export function canInviteWithRole(actorRole: RoleRights, role: RoleRights): boolean {
  return hasPermission(actorRole, "users", "create") && isWithinRights(actorRole, role);
}

export function canRevokeInvitation(actorRole: RoleRights, role: RoleRights): boolean {
  return hasPermission(actorRole, "users", "delete") && isWithinRights(actorRole, role);
}

/** Covers deactivating and reactivating a member who has `role`. */
export function canChangeMemberStatus(actorRole: RoleRights, role: RoleRights): boolean {
  return hasPermission(actorRole, "users", "edit") && isWithinRights(actorRole, role);
}

function isWithinRights(actorRole: RoleRights, role: RoleRights): boolean {
  if (actorRole.kind === "admin") return true;
  if (role.kind !== "worker" && role.kind !== "custom") return false;
  // With equal grids, a custom role can see every job while the worker role sees assigned jobs.
  if (getJobVisibility(role) === "all" && getJobVisibility(actorRole) !== "all") return false;
  return compareGrids(actorRole.permissions, role.permissions).granted.length === 0;
}
