import { randomUUID } from "node:crypto";

import { invitationRoutes } from "@ridgeboard/domain/people/invitation-routes";
import { memberRoutes } from "@ridgeboard/domain/people/member-routes";
import { roleRoutes } from "@ridgeboard/domain/people/role-routes";

export function generateEmail() {
  return `invitee-${randomUUID().slice(0, 8)}@roofing.test`;
}

/** Resolves with the invitation and the `token` of its mail. */
export async function sendInvitation(server, member, fields) {
  const body = { email: generateEmail(), ...fields };
  const invitation = await member.call(invitationRoutes.createInvitation, { body });
  return { ...invitation, token: await takeInvitationToken(server, invitation.email) };
}

export async function takeInvitationToken(server, email) {
  const { text } = await server.inbox.takeMessage(email);
  return /\/invite\/(\S+)/.exec(text)[1];
}

export function updateMember(member, id, body) {
  return member.call(memberRoutes.updateMember, { params: { id }, body });
}

export function createRole(member, fields = {}) {
  return member.call(roleRoutes.createRole, {
    body: { name: "Foreman", permissions: {}, ...fields },
  });
}

export function updateRole(member, id, body) {
  return member.call(roleRoutes.updateRole, { params: { id }, body });
}
