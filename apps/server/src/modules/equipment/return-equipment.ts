import type { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import { getStatusAfterReturn } from "@ridgeboard/domain/equipment/equipment-rules";
import type { Usage } from "@ridgeboard/domain/equipment/equipment-schemas";
import { ApiError } from "@ridgeboard/domain/errors/api-error";
import { sql } from "kysely";

import type { CommandContext } from "../../platform/http/command";
import { createNotifications } from "../notifications/create-notifications";
import { type LockedUsage, lockUsage } from "./lock-equipment";
import { insertMaintenanceEntry } from "./maintenance";
import { insertSignature } from "./signatures";
import { getUsage } from "./usage-queries";

type ReturnContext = CommandContext<typeof equipmentRoutes.returnEquipment>;
type CheckInContext = CommandContext<typeof equipmentRoutes.checkInEquipment>;

export async function returnEquipment(context: ReturnContext): Promise<Usage> {
  const lockedUsage = await lockUsage(context, context.params.id);
  if (lockedUsage.usage.requesterId !== context.actor.userId) throw new ApiError("forbidden");
  return recordReturn(context, lockedUsage);
}

export async function checkInEquipment(context: CheckInContext): Promise<Usage> {
  const { equipment, usage } = await lockUsage(context, context.params.id);
  const returnedUsage = await recordReturn(context, { equipment, usage });
  await createNotifications(context, {
    event: "equipment_checked_in",
    targetId: equipment.id,
    payload: { targetName: equipment.name, notes: context.body.notes },
    recipients: { userIds: [usage.requesterId] },
  });
  return returnedUsage;
}

async function recordReturn(
  context: ReturnContext | CheckInContext,
  { equipment, usage }: LockedUsage,
): Promise<Usage> {
  const { transaction, actor } = context;
  const { condition, signature, notes } = context.body;
  if (usage.state !== "approved") throw new ApiError("invalid_state");

  const returnSignatureId = await insertSignature(context, signature);
  await transaction
    .updateTable("equipmentUsages")
    .set({
      state: "returned",
      conditionIn: condition,
      returnedBy: actor.userId,
      returnedAt: sql`clock_timestamp()`,
      returnSignatureId,
      notes,
    })
    .where("id", "=", usage.id)
    .execute();

  const status = getStatusAfterReturn(condition);
  await transaction
    .updateTable("equipment")
    .set({ status, condition, holderId: null })
    .where("id", "=", equipment.id)
    .execute();
  if (status === "under_maintenance") {
    await insertMaintenanceEntry(context, equipment.id, {
      kind: "returned_damaged",
      condition,
      notes,
    });
    await createNotifications(context, {
      event: "equipment_returned_damaged",
      targetId: equipment.id,
      payload: { targetName: equipment.name, notes },
      recipients: { editors: true },
    });
  }
  return getUsage(transaction, usage.id);
}
