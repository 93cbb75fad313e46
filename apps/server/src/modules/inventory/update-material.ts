import { createFieldError } from "@ridgeboard/domain/errors/api-error";
import type { MaterialDetail, materialRoutes } from "@ridgeboard/domain/inventory/material-routes";
import { assertStockUnchanged, hasStockFigures } from "@ridgeboard/domain/inventory/stock-rules";

import { mapConstraintViolation } from "../../platform/database/database-errors";
import type { CommandContext, CompanyTransactionContext } from "../../platform/http/command";
import { buildMaterialSearchText } from "./build-material-search-text";
import { getMaterial } from "./get-material";
import { lockMaterialExclusively } from "./lock-materials";
import { attachLockedLevels, lockAllStockLevels, preventArchiving } from "./lock-stock-levels";
import { setStockLevels } from "./set-stock-levels";
import { updatePrices } from "./update-prices";

export async function updateMaterial(
  context: CommandContext<typeof materialRoutes.updateMaterial>,
): Promise<MaterialDetail> {
  const { transaction, actor, body } = context;
  const materialId = context.params.id;
  const stockEdits = body.stock.filter(hasStockFigures);
  await preventArchiving(
    context,
    "warehouses",
    stockEdits.map((line) => line.warehouseId),
  );
  const material = await lockMaterialExclusively(context, materialId);
  const { name = material.name, sku = material.sku, unit = material.unit } = body;
  if (unit !== material.unit) await assertUnitEditable(context, materialId);

  const targets = await attachLockedLevels(
    context,
    stockEdits.map((line) => ({ ...line, materialId })),
  );
  const quantities = new Map(targets.map(({ level }) => [level.warehouseId, level.quantity]));
  assertStockUnchanged("stock", body.stock, (line) => quantities.get(line.warehouseId) ?? "0");

  await transaction
    .updateTable("materials")
    .set({ name, sku, unit, searchText: buildMaterialSearchText({ name, sku }) })
    .where("id", "=", materialId)
    .execute()
    .catch(mapConstraintViolation("materials_sku_unique", "sku", "duplicate_sku"));
  await updatePrices(context, [material], new Map([[materialId, body.unitPrice]]));
  await setStockLevels(context, "adjustment", targets);
  return getMaterial(transaction, actor.companyId, materialId);
}

async function assertUnitEditable(
  context: CompanyTransactionContext,
  materialId: string,
): Promise<void> {
  // A pull locks only its stock level, so this waits for a first movement that is in flight.
  await lockAllStockLevels(context, "materialId", materialId);
  const material = await getMaterial(context.transaction, context.actor.companyId, materialId);
  if (material.isUnitFixed) throw createFieldError("unit", "unit_fixed");
}
