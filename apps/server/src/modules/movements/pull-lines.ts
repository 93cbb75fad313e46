import { serializeStockKey } from "@ridgeboard/domain/inventory/ledger";
import {
  assertEnoughStock,
  assertWarehousesOnJob,
  type RequestedLine,
} from "@ridgeboard/domain/movements/line-checks";
import type { Movement } from "@ridgeboard/domain/movements/movement-schemas";

import type { CompanyActor } from "../../platform/http/authenticate";
import type { CompanyTransactionContext } from "../../platform/http/command";
import { getLockedLevel } from "../inventory/lock-stock-levels";
import type { VisibleJob } from "../jobs/job-access";
import { lockLineLevels, lockReferencedRows } from "./lock-line-levels";
import { recordMovements } from "./record-movements";

interface PullLine extends RequestedLine {
  readonly actor: CompanyActor;
  /** Locked by the caller. */
  readonly job: VisibleJob;
}

/** Pulls every line into its job at the material's current price, or throws. */
export async function pullLines(
  context: CompanyTransactionContext,
  lines: readonly PullLine[],
): Promise<Movement[]> {
  const hasRepeatedLevel = new Set(lines.map(serializeStockKey)).size < lines.length;
  if (hasRepeatedLevel) await lockReferencedRows(context, lines);
  const levels = await lockLineLevels(context, lines);

  for (const job of new Set(lines.map((line) => line.job))) {
    const jobLines = lines.filter((line) => line.job === job);
    assertWarehousesOnJob(job, jobLines);
  }
  // Lines that exceed a level only in sum violate the stock_not_negative constraint.
  assertEnoughStock(lines, levels);

  const pulls = lines.map(({ actor, job, quantity, ...stockKey }) => {
    const level = getLockedLevel(levels, stockKey);
    return { actor, jobId: job.id, level, quantity, unitPrice: level.unitPrice };
  });
  return recordMovements(context, "pull", pulls);
}
