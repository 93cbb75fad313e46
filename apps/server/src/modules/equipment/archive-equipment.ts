import type { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import type { Equipment } from "@ridgeboard/domain/equipment/equipment-schemas";
import { ApiError } from "@ridgeboard/domain/errors/api-error";

import type { CommandContext } from "../../platform/http/command";
import { declineRequests } from "./decline-requests";
import { getEquipment } from "./equipment-queries";
import { lockEquipment } from "./lock-equipment";

export async function archiveEquipment(
  context: CommandContext<typeof equipmentRoutes.archiveEquipment>,
): Promise<Equipment> {
  const { transaction, actor, params } = context;
  const equipment = await lockEquipment(context, params.id);
  if (equipment.status === "assigned") throw new ApiError("equipment_assigned");
  await declineRequests(context, equipment, { reason: "out_of_service" });
  const response = await getEquipment(transaction, actor, equipment.id);
  await transaction
    .updateTable("equipment")
    .set({ archived: true })
    .where("id", "=", equipment.id)
    .execute();
  return response;
}
