import type { StockChanges, stockRoutes } from "@ridgeboard/domain/inventory/stock-routes";

import type { CommandContext } from "../../platform/http/command";
import { appendLedgerEntries } from "./append-ledger-entries";
import { lockMaterials } from "./lock-materials";
import { attachLockedLevels, preventArchiving } from "./lock-stock-levels";
import { updatePrices } from "./update-prices";

export async function receiveStock(
  context: CommandContext<typeof stockRoutes.receiveStock>,
): Promise<StockChanges> {
  const { warehouseId, reference, lines } = context.body;
  if (lines.some((line) => line.unitPrice !== undefined)) {
    const prices = new Map(lines.map((line) => [line.materialId, line.unitPrice]));
    await preventArchiving(context, "warehouses", [warehouseId]);
    await updatePrices(context, await lockMaterials(context, [...prices.keys()]), prices);
  }
  const lockedLines = await attachLockedLevels(
    context,
    lines.map((line) => ({ ...line, warehouseId })),
  );
  const changes = await appendLedgerEntries(
    context,
    lockedLines.map(({ level, quantity }) => ({
      type: "receipt",
      level,
      quantityChange: quantity,
      note: reference,
    })),
  );
  return { changes };
}
