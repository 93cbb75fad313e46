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

type UpdateContext = CommandContext<typeof materialRoutes.updateMaterial>;

export async function updateMaterial(context: UpdateContext): Promise<MaterialDetail> {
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
  assertStockUnchanged(
    "stock",
    await defaultExpectedQuantities(context),
    (line) => quantities.get(line.warehouseId) ?? "0",
  );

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

/**
 * Returns `body.stock`. A missing `expectedQuantity` defaults to the figure that the caller set, if
 * that is still the level's latest ledger entry. The stock levels must be locked.
 */
async function defaultExpectedQuantities({
  transaction,
  actor,
  params,
  body,
}: UpdateContext): Promise<UpdateContext["body"]["stock"]> {
  const needsDefault = body.stock.some(
    (line) => line.quantity !== undefined && line.expectedQuantity === undefined,
  );
  if (!needsDefault) return body.stock;

  const latestEntryIds = transaction
    .selectFrom("ledgerEntries")
    .select(({ fn }) => fn.max("id").as("id"))
    .where("materialId", "=", params.id)
    .groupBy("warehouseId");
  const ownEntries = await transaction
    .selectFrom("ledgerEntries")
    .select(["warehouseId", "balanceAfter"])
    .where("id", "in", latestEntryIds)
    .where("type", "in", ["opening", "adjustment", "count"])
    .where("performedBy", "=", actor.userId)
    .execute();
  const ownQuantities = new Map(ownEntries.map((entry) => [entry.warehouseId, entry.balanceAfter]));
  return body.stock.map((line) => ({
    ...line,
    expectedQuantity: line.expectedQuantity ?? ownQuantities.get(line.warehouseId),
  }));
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
