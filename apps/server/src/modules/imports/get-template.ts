import type { importRoutes } from "@ridgeboard/domain/imports/import-routes";
import { IMPORT_FIELDS, KEY_FIELDS } from "@ridgeboard/domain/imports/import-rules";
import { getTranslator } from "@ridgeboard/locales/create-i18n";
import writeXlsxFile, { type Row } from "write-excel-file/node";

import type { RequestContext } from "../../platform/http/endpoint";

const FORMATTED_ROW_COUNT = 1000;

/** It has no example row, which would be imported along with the user's own. */
export function getTemplate({
  route,
  actor,
  params: { kind },
  query: { locale = actor.locale },
  reply,
}: RequestContext<typeof importRoutes.getImportTemplate>): Promise<Buffer> {
  const t = getTranslator(locale);
  const fields = IMPORT_FIELDS[kind].filter((field) => field !== "warehouse");
  const header: Row = fields.map((field) => ({
    value: t(`imports.fields.${field}`),
    fontWeight: "bold",
  }));
  // The text format keeps Excel from turning a code into a number or a date.
  const emptyRow: Row = fields.map((field) =>
    field === KEY_FIELDS[kind] ? { type: String, value: "", format: "@" } : null,
  );
  reply.type(route.responseContentType);
  reply.header("Content-Disposition", `attachment; filename="${kind}-template.xlsx"`);
  return writeXlsxFile([header, ...Array<Row>(FORMATTED_ROW_COUNT).fill(emptyRow)], {
    columns: fields.map((field) => ({ width: field === "name" ? 40 : 18 })),
    stickyRowsCount: 1,
    rightToLeft: locale === "ar",
  }).toBuffer();
}
