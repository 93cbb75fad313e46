import { type RawBuilder, sql } from "kysely";

import type { ExportSource } from "./export-sources";
import { escapeFormula } from "./formula-escaping";

/**
 * Writes the rows of a source as CSV, without a header. Text is always quoted, because spreadsheets
 * in some regions also split a line at a semicolon or a tab.
 */
export function buildCopyStatement(
  { columns, rowQuery }: ExportSource,
  maxRowCount: number | null = null,
): RawBuilder<unknown> {
  const cells = columns.map(({ key, type }) =>
    type === "text" ? sql`${escapeFormula(sql.id(key))} as ${sql.id(key)}` : sql.id(key),
  );
  const textKeys = columns.filter(({ type }) => type === "text").map(({ key }) => sql.id(key));
  return sql`
    copy (select ${sql.join(cells)} from (${rowQuery}) export_rows limit ${sql.lit(maxRowCount)})
    to stdout (format csv, force_quote (${sql.join(textKeys)}))
  `;
}
