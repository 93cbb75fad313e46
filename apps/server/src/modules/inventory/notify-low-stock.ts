import { indexByStockKey, type StockKey } from "@ridgeboard/domain/inventory/ledger";
import { isBelowMinimum } from "@ridgeboard/domain/inventory/stock-rules";
import { normalizeQuantity } from "@ridgeboard/domain/numbers/decimal";

import type { CompanyTransactionContext } from "../../platform/http/command";
import { createNotifications } from "../notifications/create-notifications";
import type { LockedStockLevel } from "./lock-stock-levels";

interface StockBalance extends StockKey {
  readonly balanceAfter: string;
  readonly performedBy: string;
}

/**
 * Notifies inventory editors of each level that `balances`, in ledger order, took below its
 * minimum. `lockedLevels` hold the figures from before the write. Runs no query when none crossed.
 */
export async function notifyLowStock(
  context: CompanyTransactionContext,
  lockedLevels: readonly LockedStockLevel[],
  balances: readonly StockBalance[],
): Promise<void> {
  const finalBalances = indexByStockKey(balances);
  for (const [key, level] of indexByStockKey(lockedLevels)) {
    const finalBalance = finalBalances.get(key);
    const quantity = finalBalance?.balanceAfter ?? level.quantity;
    const { minimumQuantity } = level;
    if (!isBelowMinimum({ quantity, minimumQuantity }) || isBelowMinimum(level)) continue;
    const actor = { companyId: context.actor.companyId, userId: finalBalance?.performedBy };
    await createNotifications(
      { ...context, actor },
      {
        event: "stock_low",
        targetId: level.materialId,
        payload: {
          targetName: level.materialName,
          warehouseName: level.warehouseName,
          quantity: normalizeQuantity(quantity),
          unit: level.unit,
        },
        recipients: { editors: true },
      },
    );
  }
}
