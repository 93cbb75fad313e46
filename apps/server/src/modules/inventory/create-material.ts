import type { MaterialDetail, materialRoutes } from "@ridgeboard/domain/inventory/material-routes";
import { hasStockFigures } from "@ridgeboard/domain/inventory/stock-rules";

import { mapConstraintViolation } from "../../platform/database/database-errors";
import type { CommandContext } from "../../platform/http/command";
import { buildMaterialSearchText } from "./build-material-search-text";
import { getMaterial } from "./get-material";
import { attachLockedLevels } from "./lock-stock-levels";
import { setStockLevels } from "./set-stock-levels";

export async function createMaterial(
  context: CommandContext<typeof materialRoutes.createMaterial>,
): Promise<MaterialDetail> {
  const { transaction, actor } = context;
  const { stock, ...fields } = context.body;
  const { id: materialId } = await transaction
    .insertInto("materials")
    .values({ ...fields, companyId: actor.companyId, searchText: buildMaterialSearchText(fields) })
    .returning("id")
    .executeTakeFirstOrThrow()
    .catch(mapConstraintViolation("materials_sku_unique", "sku", "duplicate_sku"));
  const targets = await attachLockedLevels(
    context,
    stock.filter(hasStockFigures).map((line) => ({ ...line, materialId })),
  );
  await setStockLevels(context, "opening", targets);
  return getMaterial(transaction, actor.companyId, materialId);
}
