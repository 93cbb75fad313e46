import type { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import { assertReturnDateNotPast } from "@ridgeboard/domain/equipment/equipment-rules";
import type { Usage } from "@ridgeboard/domain/equipment/equipment-schemas";
import { ApiError } from "@ridgeboard/domain/errors/api-error";

import type { CommandContext } from "../../platform/http/command";
import { createNotifications } from "../notifications/create-notifications";
import { lockUsage } from "./lock-equipment";
import { getUsage } from "./usage-queries";

export async function changeReturnDate(
  context: CommandContext<typeof equipmentRoutes.changeReturnDate>,
): Promise<Usage> {
  const { transaction, actor, params, body } = context;
  const { equipment, usage } = await lockUsage(context, params.id);
  if (usage.state !== "approved") throw new ApiError("invalid_state");
  assertReturnDateNotPast(body.expectedReturn, actor.timeZone);
  await transaction.updateTable("equipmentUsages").set(body).where("id", "=", usage.id).execute();
  if (body.expectedReturn !== usage.expectedReturn) {
    await createNotifications(context, {
      event: "equipment_return_date_changed",
      targetId: equipment.id,
      payload: { targetName: equipment.name, expectedReturn: body.expectedReturn },
      recipients: { holderId: usage.requesterId },
    });
  }
  return getUsage(transaction, usage.id);
}
