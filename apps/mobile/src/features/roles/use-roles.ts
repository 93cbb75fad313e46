import { MAX_ROLE_COUNT, type RoleDetail, roleRoutes } from "@ridgeboard/domain/people/role-routes";

import { type ApiList, useApiList } from "../../api/use-api-list";

/** All roles of the active company, in one page. */
export function useRoles(): ApiList<RoleDetail> {
  return useApiList(roleRoutes.listRoles, { query: { limit: MAX_ROLE_COUNT } });
}
