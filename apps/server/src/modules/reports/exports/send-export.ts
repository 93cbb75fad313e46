import { finished } from "node:stream/promises";

import { getToday } from "@ridgeboard/domain/dates/calendar-date";
import { ApiError } from "@ridgeboard/domain/errors/api-error";
import {
  type ExportDataset,
  type ExportFormat,
  MAX_XLSX_ROW_COUNT,
} from "@ridgeboard/domain/reports/export-routes";
import { getTranslator } from "@ridgeboard/locales/create-i18n";
import { create as createContentDisposition } from "content-disposition";
import type { FastifyReply } from "fastify";
import pLimit, { type LimitFunction } from "p-limit";

import { createCsvStream } from "./create-csv-stream";
import { buildExportSource, type ExportContext, type ExportSource } from "./export-sources";
import { exceedsRowCount, readExportRows } from "./read-export-rows";
import type { XlsxInput } from "./write-xlsx";

const STALL_TIMEOUT_MS = 60_000;
/** Further exports wait, so that one company's slow clients cannot hold every export connection. */
const MAX_CONCURRENT_EXPORTS_PER_COMPANY = 2;

const limitsByCompanyId = new Map<string, LimitFunction>();

export async function sendExport(
  context: ExportContext,
  dataset: ExportDataset,
  format: ExportFormat,
): Promise<FastifyReply> {
  const { actor, query, reply } = context;
  const locale = query.locale ?? actor.locale;
  const t = getTranslator(locale);
  const source = await buildExportSource(context, dataset, t);
  const sheet = { sheetName: t(`reports.datasets.${dataset}`), isRightToLeft: locale === "ar" };
  const fileName = `${dataset}-${getToday(actor.timeZone)}.${format}`;
  reply.header("Content-Disposition", createContentDisposition(fileName));

  await getCompanyLimit(actor.companyId)(async () => {
    const hasDisconnected = reply.raw.destroyed;
    if (hasDisconnected) return;
    await (format === "csv" ? sendCsv(context, source) : sendXlsx(context, source, sheet));
  });
  return reply;
}

function getCompanyLimit(companyId: string): LimitFunction {
  const limit = limitsByCompanyId.get(companyId) ?? pLimit(MAX_CONCURRENT_EXPORTS_PER_COMPANY);
  limitsByCompanyId.set(companyId, limit);
  return limit;
}

function sendCsv({ services, reply }: ExportContext, source: ExportSource): Promise<void> {
  return readExportRows(services.exportDatabase, source.rowQuery, async (batches) => {
    const stream = createCsvStream(source.columns, batches, STALL_TIMEOUT_MS);
    void reply.type("text/csv; charset=utf-8").send(stream);
    // Fastify logs a failed stream and drops the connection, so a partial file never looks complete.
    await Promise.allSettled([finished(stream)]);
  });
}

async function sendXlsx(
  { services, route, reply }: ExportContext,
  { columns, rowQuery, countQuery = rowQuery }: ExportSource,
  sheet: Pick<XlsxInput, "sheetName" | "isRightToLeft">,
): Promise<void> {
  if (await exceedsRowCount(services.exportDatabase, countQuery, MAX_XLSX_ROW_COUNT)) {
    throw new ApiError("export_too_large", { values: { max: MAX_XLSX_ROW_COUNT } });
  }
  const serializedBatches: string[] = [];
  await readExportRows(services.exportDatabase, rowQuery, async (batches) => {
    for await (const rows of batches) serializedBatches.push(JSON.stringify(rows));
  });
  const input = { ...sheet, columns, serializedBatches };
  const workbook = await services.workerPool.runTask("writeXlsx", input);
  void reply.type(route.responseContentType).send(workbook);
}
