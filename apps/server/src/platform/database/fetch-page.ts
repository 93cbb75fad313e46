import {
  buildPage,
  getPageOffset,
  type Page,
  type PageQuery,
} from "@ridgeboard/domain/api/pagination";
import { matchesSearch } from "@ridgeboard/domain/text/search";
import type { SelectQueryBuilder, Simplify } from "kysely";

const SCAN_BATCH_SIZE = 2000;

/** The order of `query` must end in a unique column. One extra row decides `hasMore`. */
export async function fetchPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  pageQuery: PageQuery,
): Promise<Page<Simplify<Row>>> {
  const rows = await query
    .limit(pageQuery.limit + 1)
    .offset(getPageOffset(pageQuery))
    .execute();
  return buildPage(rows, pageQuery);
}

/**
 * Searches the history of one record, whose rows have no `search_text`, by reading them in order
 * until the page is full. `getSearchValues` returns a row's values; only its strings are searched.
 */
export async function fetchMatchingPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  pageQuery: PageQuery & { readonly q: string },
  getSearchValues: (row: Row) => readonly unknown[],
): Promise<Page<Row>> {
  if (pageQuery.q === "") return fetchPage(query, pageQuery);

  const pageOffset = getPageOffset(pageQuery);
  const matchingRows: Row[] = [];
  let scannedRowCount = 0;
  while (matchingRows.length <= pageOffset + pageQuery.limit) {
    const rows = await query.limit(SCAN_BATCH_SIZE).offset(scannedRowCount).execute();
    for (const row of rows) {
      const texts = getSearchValues(row).filter((value) => typeof value === "string");
      if (matchesSearch(texts.join(" "), pageQuery.q)) matchingRows.push(row);
    }
    if (rows.length < SCAN_BATCH_SIZE) break;
    scannedRowCount += rows.length;
  }
  return buildPage(matchingRows.slice(pageOffset), pageQuery);
}
