import type { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import { assertReturnDateNotPast } from "@ridgeboard/domain/equipment/equipment-rules";
import type { Usage } from "@ridgeboard/domain/equipment/equipment-schemas";
import { ApiError } from "@ridgeboard/domain/errors/api-error";

import type { CommandContext, CompanyTransactionContext } from "../../platform/http/command";
import { createNotifications } from "../notifications/create-notifications";
import { lockEquipment } from "./lock-equipment";
import { insertSignature } from "./signatures";
import { getUsage } from "./usage-queries";

export async function requestCheckout(
  context: CommandContext<typeof equipmentRoutes.requestCheckout>,
): Promise<Usage> {
  const { transaction, actor, params, body } = context;
  await preventDeactivation(context);
  const equipment = await lockEquipment(context, params.id);
  if (equipment.status !== "available") throw new ApiError("equipment_unavailable");
  assertReturnDateNotPast(body.expectedReturn, actor.timeZone);

  const checkoutSignatureId = await insertSignature(context, body.signature);
  const { id } = await transaction
    .insertInto("equipmentUsages")
    .values({
      companyId: actor.companyId,
      equipmentId: equipment.id,
      requesterId: actor.userId,
      expectedReturn: body.expectedReturn,
      conditionOut: equipment.condition,
      checkoutSignatureId,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirstOrThrow(() => new ApiError("duplicate_request"));

  await createNotifications(context, {
    event: "equipment_requested",
    targetId: equipment.id,
    payload: { targetName: equipment.name, expectedReturn: body.expectedReturn },
    recipients: { editors: true },
  });
  return getUsage(transaction, id);
}

/** A concurrent deactivation waits for this lock, and then declines the new request too. */
async function preventDeactivation({
  transaction,
  actor,
}: CompanyTransactionContext): Promise<void> {
  await transaction
    .selectFrom("memberships")
    .select("userId")
    .where("companyId", "=", actor.companyId)
    .where("userId", "=", actor.userId)
    .where("active", "=", true)
    .forShare()
    .executeTakeFirstOrThrow(() => new ApiError("deactivated"));
}
