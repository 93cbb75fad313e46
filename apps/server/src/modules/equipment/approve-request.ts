import type { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import { assertReturnDateNotPast } from "@ridgeboard/domain/equipment/equipment-rules";
import type { Usage } from "@ridgeboard/domain/equipment/equipment-schemas";
import { ApiError } from "@ridgeboard/domain/errors/api-error";
import { sql } from "kysely";

import type { CommandContext } from "../../platform/http/command";
import { createNotifications } from "../notifications/create-notifications";
import { declineRequests } from "./decline-requests";
import { lockUsage } from "./lock-equipment";
import { publishHolderChange } from "./publish-holder-change";
import { getUsage } from "./usage-queries";

export async function approveRequest(
  context: CommandContext<typeof equipmentRoutes.approveRequest>,
): Promise<Usage> {
  const { transaction, actor, params, body } = context;
  const { equipment, usage } = await lockUsage(context, params.id);
  if (usage.state !== "requested") throw new ApiError("request_closed");
  if (equipment.status !== "available") throw new ApiError("equipment_unavailable");
  const { expectedReturn = usage.expectedReturn } = body;
  assertReturnDateNotPast(expectedReturn, actor.timeZone);

  await transaction
    .updateTable("equipmentUsages")
    .set({
      state: "approved",
      expectedReturn,
      conditionOut: equipment.condition,
      decidedBy: actor.userId,
      decidedAt: sql`clock_timestamp()`,
    })
    .where("id", "=", usage.id)
    .execute();
  await transaction
    .updateTable("equipment")
    .set({ status: "assigned", holderId: usage.requesterId })
    .where("id", "=", equipment.id)
    .execute();
  publishHolderChange(context, usage.requesterId);
  await declineRequests(context, equipment, { reason: "assigned_elsewhere" });

  await createNotifications(context, {
    event: "equipment_approved",
    targetId: equipment.id,
    payload: { targetName: equipment.name, expectedReturn },
    recipients: { holderId: usage.requesterId },
  });
  return getUsage(transaction, usage.id);
}
