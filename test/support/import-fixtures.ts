import { IMPORT_ROUTE_BY_KIND } from "@ridgeboard/domain/imports/import-routes";

/** `content` is a string or a Buffer. `options` may hold an `idempotencyKey`. */
export function importFile(member, kind, content, query = {}, options = {}) {
  const formData = new FormData();
  formData.append("file", new Blob([content]), "price-list");
  return member.call(IMPORT_ROUTE_BY_KIND[kind], { query }, { formData, ...options });
}
