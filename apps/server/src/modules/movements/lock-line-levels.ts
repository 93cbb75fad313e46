import { serializeStockKey, type StockKey } from "@ridgeboard/domain/inventory/ledger";
import { sql } from "kysely";

import { bindIdArray } from "../../platform/database/prepared-statements";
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
  const isLevelMissing = lines.some((line) => !levels.has(serializeStockKey(line)));
  if (isLevelMissing) await assertLinesInCompany(context, lines);
  return levels;
}

/**
 * Call this first when a stock level can be updated more than once. PostgreSQL then checks the
 * level's foreign keys again, which would take these locks after the level's, against the lock order.
 */
export async function lockReferencedRows(
  { transaction, actor }: CompanyTransactionContext,
  lines: readonly StockKey[],
): Promise<void> {
  await sql`
    with locked_warehouses as (
      select from unnest(${bindIdArray(lines.map((line) => line.warehouseId))}) as requested (id)
      join warehouses using (id)
      where company_id = ${actor.companyId} order by id for key share of warehouses
    ), locked_materials as (
      select from unnest(${bindIdArray(lines.map((line) => line.materialId))}) as requested (id)
      join materials using (id)
      where company_id = ${actor.companyId} order by id for key share of materials
    )
    select from locked_warehouses union all select from locked_materials
  `.execute(transaction);
}
