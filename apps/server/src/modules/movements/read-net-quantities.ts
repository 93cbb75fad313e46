import { indexByStockKey } from "@ridgeboard/domain/inventory/ledger";
import type { QuantitiesByKey } from "@ridgeboard/domain/movements/line-checks";

import type { DatabaseTransaction } from "../../platform/database/create-database";

/** The caller holds the job's lock, so the result stays current until the transaction ends. */
export async function readNetQuantities(
  transaction: DatabaseTransaction,
  jobId: string,
): Promise<QuantitiesByKey> {
  const rows = await transaction
    .selectFrom("jobLines")
    .select(["materialId", "warehouseId", "netQuantity as quantity"])
    .where("jobId", "=", jobId)
    .execute();
  return indexByStockKey(rows);
}
