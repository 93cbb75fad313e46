import type { Locale } from "@ridgeboard/domain/accounts/preferences";
import type { AuditEvent } from "@ridgeboard/domain/people/audit-events";
import type { AuditCategory } from "@ridgeboard/domain/people/audit-routes";
import type { PermissionGrid, RoleKind } from "@ridgeboard/domain/permissions/permissions";
import type { Generated, GeneratedAlways } from "kysely";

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
  invitations: {
    id: Generated<string>;
    companyId: string;
    email: string;
    roleId: string;
    locale: Locale;
    invitedBy: string;
    tokenHash: Buffer;
    expiresAt: string;
  };
  auditEntries: {
    id: GeneratedAlways<string>;
    companyId: string;
    actorId: string;
    kind: AuditEvent["kind"];
    category: GeneratedAlways<AuditCategory>;
    payload: AuditEvent["payload"];
    at: Generated<string>;
  };
}
