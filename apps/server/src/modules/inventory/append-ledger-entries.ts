import type { LedgerEntryType, StockKey } from "@ridgeboard/domain/inventory/ledger";
import { type RawBuilder, sql } from "kysely";

import type { CompanyActor } from "../../platform/http/authenticate";
import type { CompanyTransactionContext } from "../../platform/http/command";
import type { LockedStockLevel } from "./lock-stock-levels";
import { notifyLowStock } from "./notify-low-stock";

export interface NewLedgerEntry {
  readonly type: LedgerEntryType;
  readonly level: LockedStockLevel;
  /** Signed from the warehouse's side: a pull is negative. */
  readonly quantityChange: string;
  /** Defaults to the material's current price. */
  readonly unitPrice?: string;
  readonly jobId?: string;
  readonly note?: string;
  /** Defaults to the actor of the context. */
  readonly actor?: CompanyActor;
}

export interface AppendedLedgerEntry extends StockKey {
  readonly id: string;
  readonly quantityChange: string;
  readonly balanceAfter: string;
  readonly performedBy: string;
  readonly at: string;
}

/**
 * The only way to change stock or a job's cost: a trigger derives both from these rows. The caller
 * has locked the job and the levels, and checked its rules. Results are in the order of `entries`.
 * `relatedInsert` runs in the same statement, which saves a round trip while the locks are held.
 */
export async function appendLedgerEntries(
  context: CompanyTransactionContext,
  entries: readonly NewLedgerEntry[],
  relatedInsert?: RawBuilder<unknown>,
): Promise<AppendedLedgerEntry[]> {
  if (entries.length === 0) return [];
  const { transaction, actor } = context;
  const withClause = relatedInsert ? sql`with related as (${relatedInsert})` : sql``;
  const { rows } = await sql<AppendedLedgerEntry>`
    ${withClause}
    insert into ledger_entries (
      company_id, performed_by,
      type, material_id, warehouse_id, job_id, quantity_change, unit_price, note
    )
    select ${actor.companyId}, entry.*
    from unnest(
      ${entries.map((entry) => (entry.actor ?? actor).userId)}::uuid[],
      ${entries.map((entry) => entry.type)}::text[],
      ${entries.map((entry) => entry.level.materialId)}::uuid[],
      ${entries.map((entry) => entry.level.warehouseId)}::uuid[],
      ${entries.map((entry) => entry.jobId ?? null)}::uuid[],
      ${entries.map((entry) => entry.quantityChange)}::numeric[],
      ${entries.map((entry) => entry.unitPrice ?? entry.level.unitPrice)}::numeric[],
      ${entries.map((entry) => entry.note ?? "")}::text[]
    ) as entry
    returning id, material_id, warehouse_id, quantity_change, balance_after, performed_by, at
  `.execute(transaction);
  await notifyLowStock(
    context,
    entries.map((entry) => entry.level),
    rows,
  );
  return rows;
}
