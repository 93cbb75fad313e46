import { buildMovementEvent } from "@ridgeboard/domain/movements/build-movement-event";
import type { PricedQuantity } from "@ridgeboard/domain/movements/allocate-return";
import type { Movement, MovementType } from "@ridgeboard/domain/movements/movement-schemas";
import { negateDecimal } from "@ridgeboard/domain/numbers/decimal";

import type { CompanyTransactionContext } from "../../platform/http/command";
import { appendLedgerEntries } from "../inventory/append-ledger-entries";
import type { LockedStockLevel } from "../inventory/lock-stock-levels";
import { recordJobActivity } from "../jobs/record-job-activity";

interface NewMovement extends PricedQuantity {
  readonly level: LockedStockLevel;
}

/** Writes checked movements to the ledger, which changes stock and cost, and to the activity log. */
export async function recordMovements(
  context: CompanyTransactionContext,
  jobId: string,
  type: MovementType,
  newMovements: readonly NewMovement[],
): Promise<Movement[]> {
  const entries = await appendLedgerEntries(
    context,
    newMovements.map(({ level, quantity, unitPrice }) => {
      const quantityChange = type === "pull" ? negateDecimal(quantity) : quantity;
      return { type, level, quantityChange, unitPrice, jobId };
    }),
  );
  const movements = newMovements.map(({ level, quantity, unitPrice }, index): Movement => {
    const entry = entries[index];
    if (!entry) throw new Error(`appendLedgerEntries returned no entry at index ${index}`);
    return {
      id: entry.id,
      jobId,
      type,
      materialId: level.materialId,
      materialName: level.materialName,
      unit: level.unit,
      warehouseId: level.warehouseId,
      warehouseName: level.warehouseName,
      quantity,
      unitPrice,
      performedBy: context.actor.userId,
      performerName: context.actor.displayName,
      at: entry.at,
    };
  });
  await recordJobActivity(context, jobId, movements.map(buildMovementEvent));
  return movements;
}
