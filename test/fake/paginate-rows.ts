import { buildPage, getPageOffset } from "@ridgeboard/domain/api/pagination";

export function paginateRows(rows, query) {
  return buildPage(rows.slice(getPageOffset(query)), query);
}
