import { ApiError } from "@ridgeboard/domain/errors/api-error";
import type { materialRoutes } from "@ridgeboard/domain/inventory/material-routes";

import type { CommandContext } from "../../platform/http/command";
import { clearMinimumQuantities } from "./clear-minimum-quantities";
import { findRemainingStock } from "./find-remaining-stock";
import { lockMaterialExclusively } from "./lock-materials";

export async function deleteMaterial(
  context: CommandContext<typeof materialRoutes.deleteMaterial>,
): Promise<Record<string, never>> {
  const material = await lockMaterialExclusively(context, context.params.id);
  const remainingStock = await findRemainingStock(context, "materialId", material.id);
  if (remainingStock === "in_warehouse") throw new ApiError("material_has_stock");
  if (remainingStock === "returnable") throw new ApiError("material_has_returnable_stock");
  await context.transaction
    .updateTable("materials")
    .set({ archived: true })
    .where("id", "=", material.id)
    .execute();
  await clearMinimumQuantities(context, "materialId", material.id);
  return {};
}
