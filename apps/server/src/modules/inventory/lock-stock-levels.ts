import { ApiError } from "@ridgeboard/domain/errors/api-error";
import {
  indexByStockKey,
  serializeStockKey,
  type StockKey,
} from "@ridgeboard/domain/inventory/ledger";
import { sql } from "kysely";

import { isOneOf } from "../../platform/database/conditions";
import { bindIdArray } from "../../platform/database/prepared-statements";
import type { CompanyTransactionContext } from "../../platform/http/command";

// Every write takes its locks in one order: job, warehouses, materials, stock levels; each by id.
// Appending to the ledger then locks the material totals, so lock every level before the first append.

export interface LockedStockLevel extends StockKey {
  readonly quantity: string;
  readonly minimumQuantity: string;
  readonly materialName: string;
  readonly sku: string;
  readonly unit: string;
  readonly unitPrice: string;
  readonly warehouseName: string;
}

/** Keyed by `serializeStockKey`. */
export type LockedStockLevels = ReadonlyMap<string, LockedStockLevel>;

/** Locks the stock levels that exist. A material that a warehouse never held has none. */
export async function lockStockLevels(
  context: CompanyTransactionContext,
  keys: readonly StockKey[],
): Promise<LockedStockLevels> {
  const { transaction, actor } = context;
  const { rows } = await sql<LockedStockLevel & { wasRestocked: boolean }>`
    select level.material_id, level.warehouse_id, trim_scale(level.quantity) as quantity,
      level.minimum_quantity,
      material.name as material_name, material.sku, material.unit, material.unit_price,
      warehouse.name as warehouse_name,
      level.quantity > (
        select quantity from stock_levels
        where material_id = level.material_id and warehouse_id = level.warehouse_id
      ) as was_restocked
    from unnest(${bindIdArray(keys.map((key) => key.materialId))},
      ${bindIdArray(keys.map((key) => key.warehouseId))}) as requested (material_id, warehouse_id)
    join stock_levels level using (material_id, warehouse_id)
    join materials material on material.id = level.material_id
    join warehouses warehouse on warehouse.id = level.warehouse_id
    where level.company_id = ${actor.companyId}
    order by level.material_id, level.warehouse_id
    for no key update of level
  `.execute(transaction);
  // After a lock wait only the locked row is current; the rest comes from the earlier snapshot.
  // A receipt that committed during the wait may have changed the price, so read it again.
  if (rows.some((row) => row.wasRestocked)) return lockStockLevels(context, keys);
  return indexByStockKey(rows);
}

/** Locks every stock level of one material or one warehouse. */
export function lockAllStockLevels(
  { transaction }: CompanyTransactionContext,
  column: keyof StockKey,
  id: string,
): Promise<{ quantity: string }[]> {
  return transaction
    .selectFrom("stockLevels")
    .select("quantity")
    .where(column, "=", id)
    .orderBy("materialId")
    .orderBy("warehouseId")
    .forNoKeyUpdate()
    .execute();
}

/**
 * For writes that can add stock: creates the missing levels at zero, then locks them all. Throws
 * `not_found` unless every material and warehouse is the company's and is not archived.
 */
export async function createAndLockStockLevels(
  context: CompanyTransactionContext,
  keys: readonly StockKey[],
): Promise<LockedStockLevels> {
  const materialIds = keys.map((key) => key.materialId);
  const warehouseIds = keys.map((key) => key.warehouseId);
  await preventArchiving(context, "warehouses", warehouseIds);
  await preventArchiving(context, "materials", materialIds);
  await sql`
    insert into stock_levels (company_id, material_id, warehouse_id)
    select ${context.actor.companyId}, material_id, warehouse_id
    from unnest(${materialIds}::uuid[], ${warehouseIds}::uuid[]) as requested (material_id, warehouse_id)
    order by material_id, warehouse_id
    on conflict do nothing
  `.execute(context.transaction);
  return lockStockLevels(context, keys);
}

/** Runs `createAndLockStockLevels`, and returns each of `lines` with its level. */
export async function attachLockedLevels<Line extends StockKey>(
  context: CompanyTransactionContext,
  lines: readonly Line[],
): Promise<(Line & { readonly level: LockedStockLevel })[]> {
  if (lines.length === 0) return [];
  const levels = await createAndLockStockLevels(context, lines);
  return lines.map((line) => ({ ...line, level: getLockedLevel(levels, line) }));
}

/** `key` must be one of the keys that were passed to `createAndLockStockLevels`. */
export function getLockedLevel(levels: LockedStockLevels, key: StockKey): LockedStockLevel {
  const level = levels.get(serializeStockKey(key));
  if (!level) throw new Error(`Stock level ${serializeStockKey(key)} is not locked`);
  return level;
}

/**
 * Throws `not_found` unless every id is a live row of the company. Archiving takes FOR UPDATE on
 * the row, so it waits for the lock taken here.
 */
export async function preventArchiving(
  { transaction, actor }: CompanyTransactionContext,
  table: "warehouses" | "materials",
  ids: readonly string[],
): Promise<void> {
  const rows = await transaction
    .selectFrom(table)
    .select("id")
    .where("companyId", "=", actor.companyId)
    .where(isOneOf("id", ids))
    .where("archived", "=", sql.lit(false))
    .orderBy("id")
    .forKeyShare()
    .execute();
  if (rows.length !== new Set(ids).size) throw new ApiError("not_found");
}
