import {
  assertEnoughStock,
  assertWarehousesOnJob,
  type RequestedLine,
} from "@ridgeboard/domain/movements/line-checks";
import type { Movement } from "@ridgeboard/domain/movements/movement-schemas";

import type { CompanyTransactionContext } from "../../platform/http/command";
import { getLockedLevel } from "../inventory/lock-stock-levels";
import type { VisibleJob } from "../jobs/job-access";
import { lockLineLevels } from "./lock-line-levels";
import { recordMovements } from "./record-movements";

/** Pulls every line into the locked `job` at the material's current price, or throws. */
export async function pullLines(
  context: CompanyTransactionContext,
  job: VisibleJob,
  lines: readonly RequestedLine[],
): Promise<Movement[]> {
  const levels = await lockLineLevels(context, lines);
  assertWarehousesOnJob(job, lines);
  assertEnoughStock(lines, levels);

  const pulls = lines.map((line) => {
    const level = getLockedLevel(levels, line);
    return { level, quantity: line.quantity, unitPrice: level.unitPrice };
  });
  return recordMovements(context, job.id, "pull", pulls);
}
