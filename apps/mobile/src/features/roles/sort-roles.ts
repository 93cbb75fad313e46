import { createSortFields, type SortOrder } from "@ridgeboard/domain/api/sorting";
import type { RoleDetail } from "@ridgeboard/domain/people/role-routes";
import type { TFunction } from "i18next";

import { getRoleName } from "../../i18n/role-name";

const ROLE_SORT_KEYS = ["kind", "name", "memberCount"] as const;

/** `kind` is the server's order, with the built-in roles first. */
export const ROLE_SORT_FIELDS = createSortFields(ROLE_SORT_KEYS, "kind", "asc");

interface RoleSort {
  readonly sort: (typeof ROLE_SORT_KEYS)[number];
  readonly order: SortOrder;
}

/** The app sorts roles, not the server, because the names of built-in roles are translated. */
export function sortRoles(
  t: TFunction,
  roles: readonly RoleDetail[],
  { sort, order }: RoleSort,
): readonly RoleDetail[] {
  if (sort === "kind") return roles;

  function compareRoles(first: RoleDetail, second: RoleDetail): number {
    if (sort === "memberCount") return first.memberCount - second.memberCount;
    return getRoleName(t, first).localeCompare(getRoleName(t, second));
  }

  const sortedRoles = [...roles].sort(compareRoles);
  return order === "asc" ? sortedRoles : sortedRoles.reverse();
}
