import { createFileTooLargeError } from "@ridgeboard/domain/documents/document-rules";
import { IMPORT_ROUTE_BY_KIND } from "@ridgeboard/domain/imports/import-routes";
import { type ImportKind, MAX_IMPORT_BYTES } from "@ridgeboard/domain/imports/import-rules";
import type { ImportOptions, ImportReport } from "@ridgeboard/domain/imports/import-schemas";
import type { ImportProgress } from "@ridgeboard/domain/notifications/event-routes";
import { useState } from "react";

import type { CallOptions } from "../../api/api-client";
import { uploadFile } from "../../api/upload-file";
import { getFileSize } from "../../device/file-content";
import type { LocalFile } from "../../device/local-file";
import { useServices } from "../../state/services-context";

interface ImportUpload {
  readonly sendFile: (
    file: LocalFile,
    query: ImportOptions,
    options: Pick<CallOptions, "idempotencyKey" | "signal">,
  ) => Promise<ImportReport>;
  /** The fraction of the latest upload that has been sent. */
  readonly sentRatio: number;
  /** null until the server starts to write the rows of the latest upload. */
  readonly writeProgress: ImportProgress | null;
}

export function useImportUpload(kind: ImportKind): ImportUpload {
  const { api, liveUpdates } = useServices();
  const [sentRatio, setSentRatio] = useState(0);
  const [writeProgress, setWriteProgress] = useState<ImportProgress | null>(null);
  return {
    sentRatio,
    writeProgress,
    sendFile: async (file, query, options) => {
      setSentRatio(0);
      setWriteProgress(null);
      if ((await getFileSize(file)) > MAX_IMPORT_BYTES) {
        throw createFileTooLargeError(MAX_IMPORT_BYTES);
      }
      const unsubscribe = liveUpdates.subscribeToImportProgress((progress) => {
        if (progress.idempotencyKey === options.idempotencyKey) setWriteProgress(progress);
      });
      const route = IMPORT_ROUTE_BY_KIND[kind];
      const uploadOptions = { ...options, onProgress: setSentRatio };
      return uploadFile(api, route, { query }, file, uploadOptions).finally(unsubscribe);
    },
  };
}
