import { ApiError } from "@ridgeboard/domain/errors/api-error";
import type {
  Material,
  MaterialDetail,
  StockLevel,
} from "@ridgeboard/domain/inventory/material-routes";
import { type SelectQueryBuilder, sql } from "kysely";

import type { Database } from "../../platform/database/create-database";
import type { DatabaseSchema } from "../database-schema";

export const MATERIAL_COLUMNS = [
  "materials.id",
  "materials.companyId",
  "materials.name",
  "materials.sku",
  "materials.unit",
  "materials.unitPrice",
  sql<StockLevel[]>`(
    select coalesce(json_agg(json_build_object(
      'warehouseId', level.warehouse_id,
      'warehouseName', warehouse.name,
      'quantity', level.quantity::text,
      'expectedQuantity', level.quantity::text,
      'minimumQuantity', level.minimum_quantity::text
    ) order by warehouse.search_text, warehouse.id), '[]')
    from stock_levels level
    join warehouses warehouse on warehouse.id = level.warehouse_id
    where level.material_id = materials.id and not warehouse.archived
  )`.as("stock"),
] as const;

/** Figures typed into the material's own form are no movement: a mistyped unit stays correctable. */
export const IS_UNIT_FIXED = sql<boolean>`exists (
  select from ledger_entries
  where material_id = materials.id and type not in ('opening', 'adjustment')
)`;

export function getMaterial(
  database: Database,
  companyId: string,
  materialId: string,
): Promise<MaterialDetail> {
  return selectMaterials(database, companyId)
    .select(IS_UNIT_FIXED.as("isUnitFixed"))
    .where("materials.id", "=", materialId)
    .executeTakeFirstOrThrow(() => new ApiError("not_found"));
}

/** The company's materials that are not archived, each with its stock. */
export function selectMaterials(
  database: Database,
  companyId: string,
): SelectQueryBuilder<DatabaseSchema, "materials", Material> {
  return database
    .selectFrom("materials")
    .select(MATERIAL_COLUMNS)
    .where("materials.companyId", "=", companyId)
    .where("materials.archived", "=", sql.lit(false));
}

export async function assertMaterialExists(
  database: Database,
  companyId: string,
  materialId: string,
): Promise<void> {
  await selectMaterials(database, companyId)
    .clearSelect()
    .select("id")
    .where("id", "=", materialId)
    .executeTakeFirstOrThrow(() => new ApiError("not_found"));
}
