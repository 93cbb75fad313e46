import type { PricedQuantity } from "@ridgeboard/domain/movements/allocate-return";
import { buildMovementEvent } from "@ridgeboard/domain/movements/build-movement-event";
import type { Movement, MovementType } from "@ridgeboard/domain/movements/movement-schemas";
import { negateDecimal } from "@ridgeboard/domain/numbers/decimal";

import type { CompanyActor } from "../../platform/http/authenticate";
import type { CompanyTransactionContext } from "../../platform/http/command";
import { appendLedgerEntries } from "../inventory/append-ledger-entries";
import type { LockedStockLevel } from "../inventory/lock-stock-levels";
import { buildActivityInsert } from "../jobs/record-job-activity";

interface NewMovement extends PricedQuantity {
  readonly actor: CompanyActor;
  readonly jobId: string;
  readonly level: LockedStockLevel;
}

/** Writes checked movements to the ledger, which changes stock and cost, and to the activity log. */
export async function recordMovements(
  context: CompanyTransactionContext,
  type: MovementType,
  newMovements: readonly NewMovement[],
): Promise<Movement[]> {
  const movements = newMovements.map(({ actor, jobId, level, quantity, unitPrice }) => ({
    jobId,
    type,
    materialId: level.materialId,
    materialName: level.materialName,
    unit: level.unit,
    warehouseId: level.warehouseId,
    warehouseName: level.warehouseName,
    quantity,
    unitPrice,
    performedBy: actor.userId,
    performerName: actor.displayName,
  }));
  const activityEntries = movements.map((movement) => ({
    ...buildMovementEvent(movement),
    jobId: movement.jobId,
    actorId: movement.performedBy,
  }));
  const entries = await appendLedgerEntries(
    context,
    newMovements.map(({ actor, jobId, level, quantity, unitPrice }) => {
      const quantityChange = type === "pull" ? negateDecimal(quantity) : quantity;
      return { type, level, quantityChange, unitPrice, jobId, actor };
    }),
    buildActivityInsert(context.actor.companyId, activityEntries),
  );
  return movements.map((movement, index) => {
    const entry = entries[index];
    if (!entry) throw new Error(`appendLedgerEntries returned no entry at index ${index}`);
    return { ...movement, id: entry.id, at: entry.at };
  });
}
