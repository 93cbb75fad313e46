import { ApiError } from "@ridgeboard/domain/errors/api-error";
import type { Warehouse } from "@ridgeboard/domain/warehouses/warehouse-routes";
import { sql } from "kysely";

import type { CompanyTransactionContext } from "../../platform/http/command";

export function lockWarehouse(
  { transaction, actor }: CompanyTransactionContext,
  warehouseId: string,
): Promise<Warehouse> {
  return transaction
    .selectFrom("warehouses")
    .selectAll()
    .where("id", "=", warehouseId)
    .where("companyId", "=", actor.companyId)
    .where("archived", "=", sql.lit(false))
    .forUpdate()
    .executeTakeFirstOrThrow(() => new ApiError("not_found"));
}
