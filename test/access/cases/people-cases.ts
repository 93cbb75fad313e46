import { randomUUID } from "node:crypto";

import { auditRoutes } from "@ridgeboard/domain/people/audit-routes";
import { companyRoutes } from "@ridgeboard/domain/people/company-routes";
import { invitationRoutes } from "@ridgeboard/domain/people/invitation-routes";
import { memberRoutes } from "@ridgeboard/domain/people/member-routes";
import { roleRoutes } from "@ridgeboard/domain/people/role-routes";

import { createRole, generateEmail, sendInvitation } from "../../support/people-fixtures";
import { ADMIN, ALL_CALLERS, PUBLIC } from "../support/route-company";
import { buildInput, defineCase } from "./define-case";

export const peopleCases = [
  defineCase(memberRoutes.listMembers, ADMIN),
  defineCase(memberRoutes.getMember, ADMIN, ({ worker }) => buildInput(worker)),
  defineCase(memberRoutes.updateMember, ADMIN, async ({ addMember, getRoleId }) =>
    buildInput(await addMember("qc"), { roleId: await getRoleId("worker"), active: false }),
  ),

  defineCase(roleRoutes.listRoles, ADMIN),
  defineCase(roleRoutes.getRole, ADMIN, ({ worker }) => buildInput({ id: worker.roleId })),
  defineCase(roleRoutes.createRole, ADMIN, () => ({
    body: { name: randomUUID().slice(0, 8), permissions: {} },
  })),
  defineCase(roleRoutes.updateRole, ADMIN, async (company) =>
    buildInput(await addRole(company), { permissions: { jobs: { view: true } } }),
  ),
  defineCase(roleRoutes.deleteRole, ADMIN, async (company) => buildInput(await addRole(company))),

  defineCase(invitationRoutes.listInvitations, ADMIN),
  defineCase(invitationRoutes.createInvitation, ADMIN, ({ worker }) => ({
    body: { email: generateEmail(), roleId: worker.roleId },
  })),
  defineCase(invitationRoutes.resendInvitation, ADMIN, async (company) =>
    buildInput(await addInvitation(company)),
  ),
  defineCase(invitationRoutes.revokeInvitation, ADMIN, async (company) =>
    buildInput(await addInvitation(company)),
  ),
  defineCase(invitationRoutes.previewInvitation, PUBLIC, async (company) => ({
    body: { token: (await addInvitation(company)).token },
  })),
  defineCase(invitationRoutes.acceptInvitation, PUBLIC, async (company) => {
    const { token } = await addInvitation(company);
    return { body: { token, displayName: "Sam Carter", password: `${randomUUID()}1` } };
  }),

  defineCase(
    companyRoutes.createCompany,
    ALL_CALLERS,
    () => ({ body: { name: "Cedar Peak Roofing", currency: "USD", timeZone: "UTC" } }),
    { needsNewCaller: true },
  ),
  defineCase(companyRoutes.updateCompany, ADMIN, () => ({ body: { currency: "SAR" } })),
  defineCase(auditRoutes.listAuditEntries, ADMIN),
];

function addRole({ admin, marker }) {
  return createRole(admin, { name: `${marker} ${randomUUID().slice(0, 8)}` });
}

function addInvitation({ server, admin, worker }) {
  return sendInvitation(server, admin, { roleId: worker.roleId });
}
