import { readFile } from "node:fs/promises";

import type { IMPORT_ROUTE_BY_KIND } from "@ridgeboard/domain/imports/import-routes";
import { type ImportKind, MAX_IMPORT_BYTES } from "@ridgeboard/domain/imports/import-rules";
import type { ImportOptions, ImportReport } from "@ridgeboard/domain/imports/import-schemas";
import { getTranslator } from "@ridgeboard/locales/create-i18n";
import { sql } from "kysely";

import type { Database } from "../../platform/database/create-database";
import { receiveUpload } from "../../platform/files/receive-upload";
import type { CompanyActor } from "../../platform/http/authenticate";
import { type CompanyTransactionContext, executeCommand } from "../../platform/http/command";
import type { RequestContext } from "../../platform/http/endpoint";
import { type BatchReporter, startImportProgress } from "./import-progress";
import type { ParsedFile } from "./parsed-file";
import { createExcerpt } from "./parsing/table";

export interface ImportRequest {
  /** The command's transaction, unless `options.preview` is set. */
  readonly database: Database;
  readonly actor: CompanyActor;
  readonly options: ImportOptions;
  readonly file: ParsedFile;
  readonly fileName: string;
  readonly startProgress: (totalRowCount: number) => BatchReporter;
}

export interface Importer {
  readonly kind: ImportKind;
  readonly previewImport: (request: ImportRequest) => Promise<ImportReport>;
  readonly applyImport: (
    request: ImportRequest,
    context: CompanyTransactionContext,
  ) => Promise<ImportReport>;
}

/** No transaction is open while the file is received and parsed. */
export function runImport(
  context: RequestContext<(typeof IMPORT_ROUTE_BY_KIND)[ImportKind]>,
  { kind, previewImport, applyImport }: Importer,
): Promise<ImportReport> {
  const { database, services, actor, query: options } = context;
  return receiveUpload(context.request, MAX_IMPORT_BYTES, async (upload) => {
    const bytes = await readFile(upload.path);
    const file = await services.workerPool.runTask("parseImportFile", {
      bytes,
      kind,
      options,
      excerptSeparator: getTranslator(actor.locale)("common.separator"),
    });
    const request: ImportRequest = {
      database,
      actor,
      options,
      file,
      fileName: createExcerpt(upload.name),
      startProgress: (totalRowCount) => startImportProgress(context, totalRowCount),
    };
    if (options.preview) return previewImport(request);

    return executeCommand(
      context,
      async (command) => {
        await lockImports(command, kind);
        const report = await applyImport({ ...request, database: command.transaction }, command);
        return { ...report, isApplied: true };
      },
      upload.hash,
    );
  });
}

/** Two imports that insert the same keys in different orders would deadlock on the unique index. */
async function lockImports(
  { transaction, actor }: CompanyTransactionContext,
  kind: ImportKind,
): Promise<void> {
  const lockName = `import:${kind}:${actor.companyId}`;
  await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(transaction);
}
