import type { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import type { Equipment } from "@ridgeboard/domain/equipment/equipment-schemas";
import { buildSearchText } from "@ridgeboard/domain/text/search";

import { mapConstraintViolation } from "../../platform/database/database-errors";
import type { CommandContext } from "../../platform/http/command";
import { preventArchiving } from "../inventory/lock-stock-levels";
import { getEquipment } from "./equipment-queries";
import { lockEquipment } from "./lock-equipment";

export async function updateEquipment(
  context: CommandContext<typeof equipmentRoutes.updateEquipment>,
): Promise<Equipment> {
  const { transaction, actor, params, body } = context;
  if (body.warehouseId) await preventArchiving(context, "warehouses", [body.warehouseId]);
  const equipment = await lockEquipment(context, params.id);
  const { name = equipment.name, serial = equipment.serial } = body;
  await transaction
    .updateTable("equipment")
    .set({ ...body, searchText: buildSearchText(name, serial) })
    .where("id", "=", equipment.id)
    .execute()
    .catch(mapConstraintViolation("equipment_serial_unique", "serial", "duplicate_serial"));
  return getEquipment(transaction, actor, equipment.id);
}
