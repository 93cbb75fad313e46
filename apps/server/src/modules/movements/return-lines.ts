import {
  indexByStockKey,
  serializeStockKey,
  type StockKey,
} from "@ridgeboard/domain/inventory/ledger";
import { allocateReturn, type PastMovement } from "@ridgeboard/domain/movements/allocate-return";
import { assertWithinNet, type RequestedLine } from "@ridgeboard/domain/movements/line-checks";
import type { Movement } from "@ridgeboard/domain/movements/movement-schemas";
import { sql } from "kysely";

import type { DatabaseTransaction } from "../../platform/database/create-database";
import type { CompanyTransactionContext } from "../../platform/http/command";
import { getLockedLevel } from "../inventory/lock-stock-levels";
import type { VisibleJob } from "../jobs/job-access";
import { lockLineLevels, lockReferencedRows } from "./lock-line-levels";
import { recordMovements } from "./record-movements";

interface LineHistory extends StockKey {
  /** The net of `movements`. */
  readonly quantity: string;
  /** Oldest first. */
  readonly movements: readonly PastMovement[];
}

/** Returns every line from the locked `job` at the prices of the pulls it reverses, or throws. */
export async function returnLines(
  context: CompanyTransactionContext,
  job: VisibleJob,
  lines: readonly RequestedLine[],
): Promise<Movement[]> {
  // A return at several prices updates its level once per price.
  await lockReferencedRows(context, lines);
  const levels = await lockLineLevels(context, lines);
  const histories = await readLineHistories(context.transaction, job.id, lines);
  assertWithinNet(lines, histories);

  const returns = lines.flatMap((line) => {
    const level = getLockedLevel(levels, line);
    const pastMovements = histories.get(serializeStockKey(line))?.movements ?? [];
    return allocateReturn(pastMovements, line.quantity).map((part) => ({
      ...part,
      level,
      actor: context.actor,
      jobId: job.id,
    }));
  });
  return recordMovements(context, "return", returns);
}

async function readLineHistories(
  transaction: DatabaseTransaction,
  jobId: string,
  lines: readonly StockKey[],
): Promise<ReadonlyMap<string, LineHistory>> {
  const { rows } = await sql<LineHistory>`
    select material_id, warehouse_id, -sum(quantity_change) as quantity,
      json_agg(json_build_object(
        'type', type, 'quantity', abs(quantity_change)::text, 'unitPrice', unit_price::text
      ) order by id) as movements
    from ledger_entries
    where job_id = ${jobId} and material_id = any(${lines.map((line) => line.materialId)})
    group by material_id, warehouse_id
  `.execute(transaction);
  return indexByStockKey(rows);
}
