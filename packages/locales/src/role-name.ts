import type { Role } from "@ridgeboard/domain/accounts/profile-routes";
import type { TFunction } from "i18next";

/** Built-in roles are named in the reader's language; a custom role keeps the name it was given. */
export function getRoleName(t: TFunction, role: Pick<Role, "kind" | "name">): string {
  return role.kind === "custom" ? role.name : t(`common.roleKinds.${role.kind}`);
}
