import type { Role } from "@ridgeboard/domain/accounts/profile-routes";
import { getJobVisibility } from "@ridgeboard/domain/jobs/job-rules";
import type { Permission } from "@ridgeboard/domain/permissions/grid-rules";
import {
  hasPermission,
  PERMISSION_MODULES,
  type RoleKind,
  type RoleRights,
} from "@ridgeboard/domain/permissions/permissions";
import type { IconName } from "@ridgeboard/ui/components/icon";
import type { RadioOption } from "@ridgeboard/ui/components/radio-group";
import type { TFunction } from "i18next";

import { getRoleName } from "../../i18n/role-name";

export const ROLE_ICONS: Readonly<Record<RoleKind, IconName>> = {
  worker: "tool",
  qc: "check-circle",
  warehouse_manager: "package",
  admin: "shield",
  custom: "sliders",
};

export function listRoleOptions(t: TFunction, roles: readonly Role[]): RadioOption<string>[] {
  return roles.map((role) => ({
    value: role.id,
    label: getRoleName(t, role),
    description: describeRole(t, role),
  }));
}

/** A custom role is described by the modules that it can view. */
export function describeRole(t: TFunction, role: RoleRights): string {
  if (role.kind !== "custom") return t(`people.roles.kinds.${role.kind}`);
  const modules = PERMISSION_MODULES.filter((module) => hasPermission(role, module, "view"));
  if (modules.length === 0) return t("people.roles.noPermissions");
  return modules
    .map((module) => t(`people.roles.modules.${module}.title`))
    .join(t("common.separator"));
}

export function getPermissionName(t: TFunction, { module, action }: Permission): string {
  return t("people.roles.permission", {
    module: t(`people.roles.modules.${module}.title`),
    action: t(`people.roles.actions.${action}`),
  });
}

/** What the permission lets `role` do. The reach of jobs.view depends on the rest of the role. */
export function describePermission(
  t: TFunction,
  role: RoleRights,
  { module, action }: Permission,
): string | undefined {
  if (action !== "view") {
    return module === "reports" ? undefined : t(`people.roles.modules.${module}.${action}`);
  }
  if (module === "jobs") return t(`people.roles.jobVisibility.${getJobVisibility(role)}`);
  return t(`people.roles.modules.${module}.view`);
}
