import { ApiError } from "@ridgeboard/domain/errors/api-error";
import type { StockKey } from "@ridgeboard/domain/inventory/ledger";
import { sql } from "kysely";

import type { CompanyTransactionContext } from "../../platform/http/command";

/** Throws `not_found` unless the material and the warehouse of every line are the company's. */
export async function assertLinesInCompany(
  { transaction, actor }: CompanyTransactionContext,
  lines: readonly StockKey[],
): Promise<void> {
  const { rows } = await sql`
    select from unnest(${lines.map((line) => line.materialId)}::uuid[],
      ${lines.map((line) => line.warehouseId)}::uuid[]) as line (material_id, warehouse_id)
    join materials on materials.id = line.material_id
    join warehouses on warehouses.id = line.warehouse_id
    where materials.company_id = ${actor.companyId} and warehouses.company_id = ${actor.companyId}
  `.execute(transaction);
  if (rows.length < lines.length) throw new ApiError("not_found");
}
