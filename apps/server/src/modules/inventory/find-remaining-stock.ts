import { isPositive } from "@ridgeboard/domain/numbers/decimal";

import type { CompanyTransactionContext } from "../../platform/http/command";
import { lockAllStockLevels } from "./lock-stock-levels";

export type RemainingStock = "in_warehouse" | "returnable" | "none";

/**
 * Returns the stock that blocks archiving a material or warehouse. It locks the stock levels first,
 * so that a pull or return in flight is counted.
 */
export async function findRemainingStock(
  context: CompanyTransactionContext,
  column: "materialId" | "warehouseId",
  id: string,
): Promise<RemainingStock> {
  const { transaction, actor } = context;
  const levels = await lockAllStockLevels(context, column, id);
  if (levels.some((level) => isPositive(level.quantity))) return "in_warehouse";

  const returnableLine = await transaction
    .selectFrom("jobLines")
    .innerJoin("jobs", "jobs.id", "jobLines.jobId")
    .select("jobLines.jobId")
    .where(`jobLines.${column}`, "=", id)
    .where("jobLines.netQuantity", ">", "0")
    .where("jobs.companyId", "=", actor.companyId)
    .where("jobs.status", "<>", "completed")
    .limit(1)
    .executeTakeFirst();
  return returnableLine ? "returnable" : "none";
}
