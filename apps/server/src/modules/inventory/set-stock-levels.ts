import type { LedgerEntryType } from "@ridgeboard/domain/inventory/ledger";
import { isZero, subtractDecimals } from "@ridgeboard/domain/numbers/decimal";
import { sql } from "kysely";

import type { CompanyTransactionContext } from "../../platform/http/command";
import { type AppendedLedgerEntry, appendLedgerEntries } from "./append-ledger-entries";
import type { LockedStockLevel } from "./lock-stock-levels";

/** A figure that is left out stays as it is. */
export interface StockTarget {
  readonly level: LockedStockLevel;
  readonly quantity?: string;
  readonly minimumQuantity?: string;
}

/** Brings each level to its target, with one ledger entry per quantity that differs. */
export async function setStockLevels(
  context: CompanyTransactionContext,
  type: Extract<LedgerEntryType, "opening" | "adjustment" | "count">,
  targets: readonly StockTarget[],
  note = "",
): Promise<AppendedLedgerEntry[]> {
  await updateMinimumQuantities(context, targets);
  const entries = targets.map(
    ({ level, quantity = level.quantity, minimumQuantity = level.minimumQuantity }) => ({
      type,
      level: { ...level, minimumQuantity },
      quantityChange: subtractDecimals(quantity, level.quantity),
      note,
    }),
  );
  return appendLedgerEntries(
    context,
    entries.filter((entry) => !isZero(entry.quantityChange)),
  );
}

async function updateMinimumQuantities(
  { transaction }: CompanyTransactionContext,
  targets: readonly StockTarget[],
): Promise<void> {
  const changes = targets.filter((target) => target.minimumQuantity !== undefined);
  if (changes.length === 0) return;
  await sql`
    update stock_levels level set minimum_quantity = change.minimum_quantity
    from unnest(
      ${changes.map((change) => change.level.materialId)}::uuid[],
      ${changes.map((change) => change.level.warehouseId)}::uuid[],
      ${changes.map((change) => change.minimumQuantity)}::numeric[]
    ) as change (material_id, warehouse_id, minimum_quantity)
    where level.material_id = change.material_id and level.warehouse_id = change.warehouse_id
  `.execute(transaction);
}
