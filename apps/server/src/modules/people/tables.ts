import type { PermissionGrid, RoleKind } from "@ridgeboard/domain/permissions/permissions";
import type { Generated } from "kysely";

export interface PeopleTables {
  companies: {
    id: Generated<string>;
    name: string;
    currency: string;
    timeZone: string;
    createdAt: Generated<string>;
  };
  roles: {
    id: Generated<string>;
    companyId: string;
    name: string;
    kind: RoleKind;
    permissions: PermissionGrid;
  };
  memberships: {
    companyId: string;
    userId: string;
    roleId: string;
    active: Generated<boolean>;
    createdAt: Generated<string>;
  };
}
