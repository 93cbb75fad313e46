import { MAX_PAGE_SIZE } from "@ridgeboard/domain/api/pagination";
import { getToday } from "@ridgeboard/domain/dates/calendar-date";
import type { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import type { EquipmentSummary } from "@ridgeboard/domain/equipment/equipment-schemas";
import { hasPermission } from "@ridgeboard/domain/permissions/permissions";
import { sql } from "kysely";

import type { RequestContext } from "../../platform/http/endpoint";

export function getEquipmentSummary({
  database,
  actor,
}: RequestContext<typeof equipmentRoutes.getEquipmentSummary>): Promise<EquipmentSummary> {
  const countUsages = sql`
    select count(*)::integer from equipment_usages
    where ${hasPermission(actor.role, "equipment", "edit")} and company_id = ${actor.companyId}
  `;
  const heldEquipment = sql<EquipmentSummary["heldEquipment"]>`to_json(array(
    select json_build_object(
      'id', equipment.id, 'name', equipment.name, 'expectedReturn', usage.expected_return
    )
    from equipment
    join equipment_usages usage on usage.equipment_id = equipment.id and usage.state = 'approved'
    where equipment.company_id = ${actor.companyId} and equipment.holder_id = ${actor.userId}
    order by usage.expected_return, equipment.search_text, equipment.id
    limit ${sql.lit(MAX_PAGE_SIZE)}
  ))`;
  const today = getToday(actor.timeZone);
  return database
    .selectNoFrom([
      sql<number>`(${countUsages} and state = 'requested')`.as("openRequestCount"),
      sql<number>`(${countUsages} and state = 'approved' and expected_return < ${today})`.as(
        "overdueCount",
      ),
      heldEquipment.as("heldEquipment"),
    ])
    .executeTakeFirstOrThrow();
}
