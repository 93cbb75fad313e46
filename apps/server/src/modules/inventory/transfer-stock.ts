import type { StockChanges, stockRoutes } from "@ridgeboard/domain/inventory/stock-routes";
import { assertStockAvailable } from "@ridgeboard/domain/inventory/stock-rules";
import { negateDecimal } from "@ridgeboard/domain/numbers/decimal";

import type { CommandContext } from "../../platform/http/command";
import { appendLedgerEntries, type NewLedgerEntry } from "./append-ledger-entries";
import { createAndLockStockLevels, getLockedLevel } from "./lock-stock-levels";

export async function transferStock(
  context: CommandContext<typeof stockRoutes.transferStock>,
): Promise<StockChanges> {
  const { fromWarehouseId, toWarehouseId, note, lines } = context.body;
  // Both sides are locked in one ordered statement, so opposite transfers cannot deadlock.
  const levels = await createAndLockStockLevels(
    context,
    lines.flatMap(({ materialId }) => [
      { materialId, warehouseId: fromWarehouseId },
      { materialId, warehouseId: toWarehouseId },
    ]),
  );
  const transfers = lines.map(({ materialId, quantity }) => ({
    quantity,
    source: getLockedLevel(levels, { materialId, warehouseId: fromWarehouseId }),
    destination: getLockedLevel(levels, { materialId, warehouseId: toWarehouseId }),
  }));
  assertStockAvailable(transfers, (transfer) => transfer.source.quantity);

  const entries = transfers.flatMap(({ quantity, source, destination }): NewLedgerEntry[] => [
    { type: "transfer_out", level: source, quantityChange: negateDecimal(quantity), note },
    { type: "transfer_in", level: destination, quantityChange: quantity, note },
  ]);
  return { changes: await appendLedgerEntries(context, entries) };
}
