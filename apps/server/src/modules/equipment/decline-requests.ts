import type { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import type { DeclineReason, Usage } from "@ridgeboard/domain/equipment/equipment-schemas";
import { ApiError } from "@ridgeboard/domain/errors/api-error";
import { sql } from "kysely";

import type { CommandContext, CompanyTransactionContext } from "../../platform/http/command";
import { createNotifications } from "../notifications/create-notifications";
import { lockUsage } from "./lock-equipment";
import type { EquipmentRow } from "./tables";
import { getUsage } from "./usage-queries";

interface DeclineOptions {
  readonly reason: DeclineReason;
  readonly notes?: string;
  /** Limits the decline to one request. */
  readonly usageId?: string;
}

export async function declineRequest(
  context: CommandContext<typeof equipmentRoutes.declineRequest>,
): Promise<Usage> {
  const { equipment, usage } = await lockUsage(context, context.params.id);
  if (usage.state !== "requested") throw new ApiError("request_closed");
  const { notes } = context.body;
  await declineRequests(context, equipment, { reason: "refused", notes, usageId: usage.id });
  return getUsage(context.transaction, usage.id);
}

export async function withdrawRequest(
  context: CommandContext<typeof equipmentRoutes.withdrawRequest>,
): Promise<Usage> {
  const { equipment, usage } = await lockUsage(context, context.params.id);
  if (usage.requesterId !== context.actor.userId) throw new ApiError("forbidden");
  if (usage.state !== "requested") throw new ApiError("request_closed");
  await declineRequests(context, equipment, { reason: "withdrawn", usageId: usage.id });
  return getUsage(context.transaction, usage.id);
}

/** Declines the open requests for the locked `equipment`, and notifies their requesters. */
export async function declineRequests(
  context: CompanyTransactionContext,
  equipment: EquipmentRow,
  { reason, notes = "", usageId }: DeclineOptions,
): Promise<void> {
  let update = context.transaction
    .updateTable("equipmentUsages")
    .set({
      state: "declined",
      declineReason: reason,
      decidedBy: context.actor.userId,
      decidedAt: sql`clock_timestamp()`,
      notes,
    })
    .where("equipmentId", "=", equipment.id)
    .where("state", "=", sql.lit("requested"));
  if (usageId) update = update.where("id", "=", usageId);
  const declinedUsages = await update.returning("requesterId").execute();
  if (declinedUsages.length === 0) return;

  await createNotifications(context, {
    event: "equipment_declined",
    targetId: equipment.id,
    payload: { targetName: equipment.name, notes: notes || undefined },
    recipients: { userIds: declinedUsages.map((usage) => usage.requesterId) },
  });
}
