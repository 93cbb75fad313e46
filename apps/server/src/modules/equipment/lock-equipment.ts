import { ApiError } from "@ridgeboard/domain/errors/api-error";
import { type Expression, sql } from "kysely";

import type { CompanyTransactionContext } from "../../platform/http/command";
import { publishHolderChange } from "./publish-holder-change";
import type { EquipmentRow, UsageRow } from "./tables";

export interface LockedUsage {
  readonly equipment: EquipmentRow;
  readonly usage: UsageRow;
}

/**
 * Every command takes this lock before it checks the state of the equipment or its usages. If the
 * command commits, the current holder receives a change event.
 */
export async function lockEquipment(
  context: CompanyTransactionContext,
  equipmentId: string | Expression<string>,
): Promise<EquipmentRow> {
  const equipment = await context.transaction
    .selectFrom("equipment")
    .selectAll()
    .where("id", "=", equipmentId)
    .where("companyId", "=", context.actor.companyId)
    .where("archived", "=", sql.lit(false))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError("not_found"));
  publishHolderChange(context, equipment.holderId);
  return equipment;
}

/** Also locks the usage row, because `declineOpenRequests` writes it without the equipment lock. */
export async function lockUsage(
  context: CompanyTransactionContext,
  usageId: string,
): Promise<LockedUsage> {
  const equipmentId = sql<string>`(select equipment_id from equipment_usages where id = ${usageId})`;
  const equipment = await lockEquipment(context, equipmentId);
  const usage = await context.transaction
    .selectFrom("equipmentUsages")
    .selectAll()
    .where("id", "=", usageId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  return { equipment, usage };
}
