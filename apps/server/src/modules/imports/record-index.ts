import { type Expression, sql, type SqlBool } from "kysely";

import type { ParsedRow } from "./parsed-file";
import { foldCode, removeLeadingZeros } from "./record-keys";

export interface ExistingRecord {
  readonly id: string;
  /** The SKU or serial. */
  readonly key: string;
  readonly name: string;
}

export interface RecordIndex<Existing> {
  readonly findRecord: (key: string) => Existing | undefined;
  /** The records whose keys equal `key` but for leading zeros. */
  readonly findSimilarRecords: (key: string) => readonly Existing[];
}

export async function indexRecords<Existing extends ExistingRecord>(
  records: AsyncIterable<Existing>,
): Promise<RecordIndex<Existing>> {
  const groups = new Map<string, Existing[]>();
  for await (const record of records) {
    const groupKey = removeLeadingZeros(foldCode(record.key));
    groups.set(groupKey, [...(groups.get(groupKey) ?? []), record]);
  }

  function findSimilarRecords(key: string): Existing[] {
    return groups.get(removeLeadingZeros(foldCode(key))) ?? [];
  }

  return {
    findSimilarRecords,
    findRecord: (key) =>
      findSimilarRecords(key).find((record) => foldCode(record.key) === foldCode(key)),
  };
}

/**
 * Selects at least the records that `rows` can match. Only `foldCode` can compare a key that is
 * not ASCII, so those are always selected.
 */
export function mayMatchRows(column: string, rows: readonly ParsedRow[]): Expression<SqlBool> {
  const keys = rows.map((row) => row.key.replace(/^0+/, "")).join("\n");
  return sql`(
    ltrim(lower(${sql.ref(column)}), '0') = any(string_to_array(lower(${`${keys}\n`}), chr(10)))
    or octet_length(${sql.ref(column)}) > length(${sql.ref(column)})
  )`;
}
