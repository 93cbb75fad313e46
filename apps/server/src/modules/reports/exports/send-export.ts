import { text } from "node:stream/consumers";
import { finished } from "node:stream/promises";

import { getToday } from "@ridgeboard/domain/dates/calendar-date";
import {
  type ExportDataset,
  type ExportFormat,
  MAX_XLSX_ROW_COUNT,
} from "@ridgeboard/domain/reports/export-routes";
import { getTranslator } from "@ridgeboard/locales/create-i18n";
import { create as createContentDisposition } from "content-disposition";
import type { FastifyReply } from "fastify";
import pLimit, { type LimitFunction } from "p-limit";

import { copyToStream } from "../../../platform/database/copy-to-stream";
import { buildCopyStatement } from "./build-copy-statement";
import { createCsvStream } from "./create-csv-stream";
import { buildExportSource, type ExportContext, type ExportSource } from "./export-sources";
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
  return copyToStream(services.exportPool, buildCopyStatement(source), async (csvRows) => {
    const stream = createCsvStream(source.columns, csvRows, STALL_TIMEOUT_MS);
    void reply.type("text/csv; charset=utf-8").send(stream);
    // Fastify logs a failed stream and drops the connection, so a partial file never looks complete.
    await Promise.allSettled([finished(stream)]);
  });
}

async function sendXlsx(
  { services, route, reply }: ExportContext,
  source: ExportSource,
  sheet: Pick<XlsxInput, "sheetName" | "isRightToLeft">,
): Promise<void> {
  const statement = buildCopyStatement(source, MAX_XLSX_ROW_COUNT + 1);
  const csvRows = await copyToStream(services.exportPool, statement, text);
  const input = { ...sheet, columns: source.columns, csvRows };
  const workbook = await services.workerPool.runTask("writeXlsx", input);
  void reply.type(route.responseContentType).send(workbook);
}
