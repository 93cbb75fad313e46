import { type RawBuilder, sql } from "kysely";

import type { Database } from "../../../platform/database/create-database";
import { CUSTOM_PLAN } from "../../../platform/database/prepared-statements";
import type { ExportRow } from "./export-columns";

/** Bounds the rows in memory, and the time that one batch holds the event loop. */
const BATCH_ROW_COUNT = 100;

export type RowBatches = AsyncIterable<readonly ExportRow[]>;

/**
 * Passes the rows of `rowQuery` to `consume`, which fetches each batch from a cursor by iterating.
 * The connection is released when `consume` settles, whether or not it read every batch.
 */
export function readExportRows<Result>(
  database: Database,
  rowQuery: RawBuilder<ExportRow>,
  consume: (batches: RowBatches) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    // By default a cursor is planned for its first rows, and an export reads all of them.
    await sql`set local cursor_tuple_fraction = 1`.execute(transaction);
    await sql`${CUSTOM_PLAN} declare export_rows no scroll cursor for ${rowQuery}`.execute(
      transaction,
    );
    // The camel-case plugin would copy every row, so `rowQuery` quotes its camel-case names.
    return consume(fetchBatches(transaction.withoutPlugins()));
  });
}

export async function exceedsRowCount(
  database: Database,
  query: RawBuilder<unknown>,
  maxRowCount: number,
): Promise<boolean> {
  const { rows } = await sql`
    ${CUSTOM_PLAN} select 1 from (${query}) counted limit 1 offset ${maxRowCount}
  `.execute(database);
  return rows.length > 0;
}

async function* fetchBatches(transaction: Database): RowBatches {
  const fetchStatement = sql<ExportRow>`fetch ${sql.lit(BATCH_ROW_COUNT)} from export_rows`;
  while (true) {
    const { rows } = await fetchStatement.execute(transaction);
    yield rows;
    if (rows.length < BATCH_ROW_COUNT) return;
  }
}
