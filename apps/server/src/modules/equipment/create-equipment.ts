import type { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import type { Equipment } from "@ridgeboard/domain/equipment/equipment-schemas";
import { buildSearchText } from "@ridgeboard/domain/text/search";

import { mapConstraintViolation } from "../../platform/database/database-errors";
import type { CommandContext } from "../../platform/http/command";
import { preventArchiving } from "../inventory/lock-stock-levels";
import { getEquipment } from "./equipment-queries";

export async function createEquipment(
  context: CommandContext<typeof equipmentRoutes.createEquipment>,
): Promise<Equipment> {
  const { transaction, actor, body } = context;
  await preventArchiving(context, "warehouses", [body.warehouseId]);
  const { id } = await transaction
    .insertInto("equipment")
    .values({
      ...body,
      companyId: actor.companyId,
      searchText: buildSearchText(body.name, body.serial),
    })
    .returning("id")
    .executeTakeFirstOrThrow()
    .catch(mapConstraintViolation("equipment_serial_unique", "serial", "duplicate_serial"));
  return getEquipment(transaction, actor, id);
}
