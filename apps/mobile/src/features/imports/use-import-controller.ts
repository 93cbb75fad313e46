import { ApiError } from "@ridgeboard/domain/errors/api-error";
import { IMPORT_ROUTE_BY_KIND } from "@ridgeboard/domain/imports/import-routes";
import type { ImportKind } from "@ridgeboard/domain/imports/import-rules";
import type { ImportOptions, ImportReport } from "@ridgeboard/domain/imports/import-schemas";
import type { ImportProgress } from "@ridgeboard/domain/notifications/event-routes";
import { useEffect, useRef, useState } from "react";

import { generateIdempotencyKey } from "../../api/idempotency-keys";
import { useWriteGuard } from "../../api/use-write-guard";
import type { LocalFile } from "../../device/local-file";
import { pickFiles } from "../../device/pick-files";
import { useServices } from "../../state/services-context";
import { useImportUpload } from "./use-import-upload";

/** File providers label a CSV file with many types, so the server judges it by its content. */
const PICKER_MIME_TYPES = ["*/*"];
const OUTDATED_PREVIEW_STATUSES = [409, 422];

interface Selection {
  readonly file: LocalFile;
  readonly options: ImportOptions;
  /** One per preview, so that Retry repeats the same import. */
  readonly idempotencyKey: string;
}

type ImportStatus = "previewing" | "previewFailed" | "previewed" | "applying" | "applied";

export interface ImportController {
  readonly kind: ImportKind;
  readonly status: ImportStatus;
  readonly file: LocalFile | undefined;
  readonly options: ImportOptions;
  /** While a changed option is being previewed, this is still the previous report. */
  readonly report: ImportReport | null;
  readonly error: Error | null;
  readonly sentRatio: number;
  readonly writeProgress: ImportProgress | null;
  readonly chooseFile: () => void;
  readonly changeOptions: (changes: ImportOptions, delayMs?: number) => void;
  readonly applyImport: () => void;
  readonly retry: () => void;
}

export function useImportController(
  kind: ImportKind,
  defaultWarehouseId: string | undefined,
): ImportController {
  const { invalidateTopics } = useServices();
  const { checkOnline } = useWriteGuard();
  const { sendFile, sentRatio, writeProgress } = useImportUpload(kind);
  const [selection, setSelection] = useState<Selection | null>(null);
  const [status, setStatus] = useState<ImportStatus>("previewing");
  const [report, setReport] = useState<ImportReport | null>(null);
  const [error, setError] = useState<Error | null>(null);
  const previewAbortController = useRef<AbortController | null>(null);

  useEffect(() => () => previewAbortController.current?.abort(), []);

  async function previewImport(
    file: LocalFile,
    options: ImportOptions,
    delayMs = 0,
  ): Promise<void> {
    previewAbortController.current?.abort();
    previewAbortController.current = new AbortController();
    const { signal } = previewAbortController.current;
    setSelection({ file, options, idempotencyKey: generateIdempotencyKey() });
    setStatus("previewing");
    setError(null);
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (signal.aborted) return;
    try {
      const preview = await sendFile(file, { ...options, preview: true }, { signal });
      if (signal.aborted) return;
      setReport(preview);
      setStatus("previewed");
    } catch (failure) {
      if (signal.aborted) return;
      setError(failure as Error);
      setStatus("previewFailed");
    }
  }

  async function chooseFile(): Promise<void> {
    const [file] = await pickFiles({ mimeTypes: PICKER_MIME_TYPES });
    if (!file) return;
    setReport(null);
    // The other answers describe the previous file, and could make this one misread.
    await previewImport(file, {
      warehouseId: selection?.options.warehouseId ?? defaultWarehouseId,
    });
  }

  async function applyImport(): Promise<void> {
    if (!selection || !report || status !== "previewed" || !checkOnline()) return;
    const { file, options, idempotencyKey } = selection;
    const query = { ...options, stockFingerprint: report.stockFingerprint };
    setStatus("applying");
    setError(null);
    try {
      setReport(await sendFile(file, query, { idempotencyKey }));
      setStatus("applied");
    } catch (failure) {
      if (isPreviewOutdated(failure)) void previewImport(file, options);
      else setStatus("previewed");
      setError(failure as Error);
    }
    // An import without a reply may have been committed too.
    void invalidateTopics(IMPORT_ROUTE_BY_KIND[kind].topics);
  }

  function changeOptions(changes: ImportOptions, delayMs?: number): void {
    if (!selection || status === "applying") return;
    void previewImport(selection.file, { ...selection.options, ...changes }, delayMs);
  }

  return {
    kind,
    status,
    file: selection?.file,
    options: selection?.options ?? {},
    report,
    error,
    sentRatio,
    writeProgress,
    chooseFile: () => void chooseFile().catch(setError),
    changeOptions,
    applyImport: () => void applyImport(),
    retry: () => (status === "previewFailed" ? changeOptions({}) : void applyImport()),
  };
}

function isPreviewOutdated(error: unknown): boolean {
  return error instanceof ApiError && OUTDATED_PREVIEW_STATUSES.includes(error.status);
}
