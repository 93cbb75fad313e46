import { splitSearchWords } from "@ridgeboard/domain/text/search";
import { type Expression, sql, type SqlBool } from "kysely";

import { CUSTOM_PLAN } from "./prepared-statements";

/** pg_trgm builds trigrams from letters and digits only. */
const TRIGRAM_PATTERN = /[\p{L}\p{N}]{3}/u;

/** Matches when `column`, filled by `buildSearchText`, contains every word of `query` literally. */
export function matchesSearchWords(column: string, query: string): Expression<SqlBool> {
  const patterns = splitSearchWords(query).map((word) => `%${word.replace(/[\\%_]/g, "\\$&")}%`);
  if (patterns.length === 0) return sql.lit(true);
  const conditions = patterns.map((pattern) => sql`${sql.ref(column)} like ${pattern}`);
  // A generic plan reads the whole trigram index for a word of one or two letters.
  return sql`${CUSTOM_PLAN} (${sql.join(conditions, sql` and `)})`;
}

/**
 * `matchesSearchWords` for a column with a trigram index and an index on its characters. A `query`
 * that has no trigram gets a redundant condition, which the index on the characters can answer.
 */
export function matchesIndexedSearchWords(column: string, query: string): Expression<SqlBool> {
  const words = splitSearchWords(query);
  const matchesWords = matchesSearchWords(column, query);
  if (words.length === 0 || words.some((word) => TRIGRAM_PATTERN.test(word))) return matchesWords;
  return sql`(${matchesWords}
    and string_to_array(${sql.ref(column)}, null) @> string_to_array(${words.join("")}, null))`;
}

/** Use this instead of `in`: it accepts an empty list and keeps the statement's text constant. */
export function isOneOf(column: string, values: readonly string[]): Expression<SqlBool> {
  return sql`${sql.ref(column)} = any(${values})`;
}
