import type { StockChanges, stockRoutes } from "@ridgeboard/domain/inventory/stock-routes";
import { assertStockUnchanged } from "@ridgeboard/domain/inventory/stock-rules";

import type { CommandContext } from "../../platform/http/command";
import { attachLockedLevels } from "./lock-stock-levels";
import { setStockLevels } from "./set-stock-levels";

export async function countStock(
  context: CommandContext<typeof stockRoutes.countStock>,
): Promise<StockChanges> {
  const { warehouseId, reason, lines } = context.body;
  const targets = await attachLockedLevels(
    context,
    lines.map((line) => ({ ...line, warehouseId })),
  );
  assertStockUnchanged("lines", targets, (target) => target.level.quantity);
  return { changes: await setStockLevels(context, "count", targets, reason) };
}
