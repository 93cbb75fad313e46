import {
  buildPage,
  getPageOffset,
  type Page,
  type PageQuery,
} from "@ridgeboard/domain/api/pagination";
import type { SelectQueryBuilder, Simplify } from "kysely";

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
