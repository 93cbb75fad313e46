import { ApiError } from "@ridgeboard/domain/errors/api-error";
import type { AuditEvent } from "@ridgeboard/domain/people/audit-events";
import type { Member, memberRoutes } from "@ridgeboard/domain/people/member-routes";
import { canChangeMemberRole, canChangeMemberStatus } from "@ridgeboard/domain/people/people-rules";

import type { CommandContext } from "../../../platform/http/command";
import { declineOpenRequests } from "../../equipment/decline-open-requests";
import { revokeUnauthorizedInvitations } from "../invitations/revoke-invitations";
import { lockActorCompany } from "../lock-company";
import { recordAuditEntries } from "../record-audit-entries";
import { getRole } from "../roles/role-queries";
import { countOtherMembers } from "./count-other-members";
import { getMember } from "./member-queries";

export async function updateMember(
  context: CommandContext<typeof memberRoutes.updateMember>,
): Promise<Member> {
  const { transaction, params, body } = context;
  const company = await lockActorCompany(context);
  const previous = await getMember(transaction, company.id, params.id);
  const { roleId = previous.roleId, active = previous.active } = body;
  const role = await getRole(transaction, company.id, roleId);
  const member = { ...previous, roleId, role, active };

  const isAllowed =
    roleId === previous.roleId
      ? canChangeMemberStatus(company.role, role)
      : canChangeMemberRole(company.role);
  if (!isAllowed) throw new ApiError("forbidden");
  if (isActiveAdmin(previous) && !isActiveAdmin(member)) {
    const { adminCount } = await countOtherMembers(transaction, company.id, member.id);
    if (adminCount === 0) {
      throw new ApiError("last_admin", { values: { companyName: company.name } });
    }
  }

  await transaction
    .updateTable("memberships")
    .set({ roleId, active })
    .where("companyId", "=", company.id)
    .where("userId", "=", member.id)
    .execute();
  await recordAuditEntries(context, describeChanges(previous, member));
  await revokeUnauthorizedInvitations(context);
  if (!active) await declineOpenRequests(context, { companyId: company.id, userId: member.id });
  return member;
}

function isActiveAdmin({ active, role }: Member): boolean {
  return active && role.kind === "admin";
}

function describeChanges(
  previous: Member,
  { displayName: memberName, role, active }: Member,
): AuditEvent[] {
  const events: AuditEvent[] = [];
  if (role.id !== previous.roleId) {
    const payload = { memberName, previousRole: previous.role, role };
    events.push({ kind: "member_role_changed", payload });
  }
  if (active !== previous.active) {
    const kind = active ? "member_reactivated" : "member_deactivated";
    events.push({ kind, payload: { memberName } });
  }
  return events;
}
