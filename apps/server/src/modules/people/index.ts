import { auditRoutes } from "@ridgeboard/domain/people/audit-routes";
import { companyRoutes } from "@ridgeboard/domain/people/company-routes";
import { invitationRoutes } from "@ridgeboard/domain/people/invitation-routes";
import { memberRoutes } from "@ridgeboard/domain/people/member-routes";
import { roleRoutes } from "@ridgeboard/domain/people/role-routes";

import { implementCommand } from "../../platform/http/command";
import { implementRoute } from "../../platform/http/endpoint";
import type { ServerModule } from "../../platform/server-module";
import { createCompany } from "./companies/create-company";
import { updateCompany } from "./companies/update-company";
import { acceptInvitation } from "./invitations/accept-invitation";
import { listInvitations, previewInvitation } from "./invitations/invitation-queries";
import { revokeInvitation } from "./invitations/revoke-invitations";
import { createInvitation, resendInvitation } from "./invitations/send-invitation";
import { listAuditEntries } from "./list-audit-entries";
import { getMember, listMembers } from "./members/member-queries";
import { updateMember } from "./members/update-member";
import { createRole } from "./roles/create-role";
import { deleteRole } from "./roles/delete-role";
import { getRole, listRoles } from "./roles/role-queries";
import { updateRole } from "./roles/update-role";

export const peopleModule: ServerModule = {
  endpoints: [
    implementRoute(memberRoutes.listMembers, listMembers),
    implementRoute(memberRoutes.getMember, ({ database, actor, params }) =>
      getMember(database, actor.companyId, params.id),
    ),
    implementCommand(memberRoutes.updateMember, updateMember),

    implementRoute(roleRoutes.listRoles, listRoles),
    implementRoute(roleRoutes.getRole, ({ database, actor, params }) =>
      getRole(database, actor.companyId, params.id),
    ),
    implementCommand(roleRoutes.createRole, createRole),
    implementCommand(roleRoutes.updateRole, updateRole),
    implementCommand(roleRoutes.deleteRole, deleteRole),

    implementRoute(invitationRoutes.listInvitations, listInvitations),
    implementRoute(invitationRoutes.previewInvitation, previewInvitation),
    implementCommand(invitationRoutes.createInvitation, createInvitation),
    implementCommand(invitationRoutes.resendInvitation, resendInvitation),
    implementCommand(invitationRoutes.revokeInvitation, revokeInvitation),
    implementCommand(invitationRoutes.acceptInvitation, acceptInvitation),

    implementCommand(companyRoutes.createCompany, createCompany),
    implementCommand(companyRoutes.updateCompany, updateCompany),

    implementRoute(auditRoutes.listAuditEntries, listAuditEntries),
  ],
};
