import type { WaitingItem } from "@ridgeboard/domain/dashboard/dashboard-routes";
import { getToday } from "@ridgeboard/domain/dates/calendar-date";
import { hasPermission } from "@ridgeboard/domain/permissions/permissions";
import { type RawBuilder, sql } from "kysely";

import type { CompanyActor } from "../../platform/http/authenticate";

const USAGE_TABLES = sql`
  equipment_usages usage
  join equipment on equipment.id = usage.equipment_id
  left join users requester on requester.id = usage.requester_id
`;

export function selectOpenRequests({ companyId }: CompanyActor): RawBuilder<WaitingItem> {
  return sql`
    select usage.id, equipment.name as title, requester.display_name as detail
    from ${USAGE_TABLES}
    where usage.company_id = ${companyId} and usage.state = 'requested'
    order by usage.requested_at, usage.id`;
}

/** With equipment.edit, all overdue equipment; otherwise only what `actor` holds. */
export function selectOverdueEquipment(actor: CompanyActor): RawBuilder<WaitingItem> {
  return sql`
    select equipment.id, equipment.name as title, requester.display_name as detail,
      usage.expected_return as date
    from ${USAGE_TABLES}
    where usage.company_id = ${actor.companyId} and usage.state = 'approved'
      and usage.expected_return < ${getToday(actor.timeZone)}
      and ${hasPermission(actor.role, "equipment", "edit") ? sql`true` : isHeldBy(actor)}
    order by usage.expected_return, usage.equipment_id`;
}

/** Leaves out what `selectOverdueEquipment` lists. */
export function selectHeldEquipment(actor: CompanyActor): RawBuilder<WaitingItem> {
  return sql`
    select equipment.id, equipment.name as title, equipment.serial as detail,
      usage.expected_return as date
    from ${USAGE_TABLES}
    where ${isHeldBy(actor)} and usage.state = 'approved'
      and usage.expected_return >= ${getToday(actor.timeZone)}
    order by usage.expected_return, usage.equipment_id`;
}

function isHeldBy({ companyId, userId }: CompanyActor): RawBuilder<boolean> {
  return sql`equipment.company_id = ${companyId} and equipment.holder_id = ${userId}`;
}
