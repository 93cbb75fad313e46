import type { StockKey } from "@ridgeboard/domain/inventory/ledger";

import type { CompanyTransactionContext } from "../../platform/http/command";
import { type LockedStockLevels, lockStockLevels } from "../inventory/lock-stock-levels";
import { assertLinesInCompany } from "./assert-lines-in-company";

/** Locks the stock levels of `lines`. Throws `not_found` for a foreign or unknown id. */
export async function lockLineLevels(
  context: CompanyTransactionContext,
  lines: readonly StockKey[],
): Promise<LockedStockLevels> {
  const levels = await lockStockLevels(context, lines);
  // An existing level proves both ids, so a movement that succeeds never runs this query.
  if (levels.size < lines.length) await assertLinesInCompany(context, lines);
  return levels;
}
