import { createFileTooLargeError } from "@ridgeboard/domain/documents/document-rules";
import { IMPORT_ROUTE_BY_KIND } from "@ridgeboard/domain/imports/import-routes";
import { type ImportKind, MAX_IMPORT_BYTES } from "@ridgeboard/domain/imports/import-rules";
import type { ImportOptions, ImportReport } from "@ridgeboard/domain/imports/import-schemas";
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
}

export function useImportUpload(kind: ImportKind): ImportUpload {
  const { api } = useServices();
  const [sentRatio, setSentRatio] = useState(0);
  return {
    sentRatio,
    sendFile: async (file, query, options) => {
      setSentRatio(0);
      if ((await getFileSize(file)) > MAX_IMPORT_BYTES) {
        throw createFileTooLargeError(MAX_IMPORT_BYTES);
      }
      const uploadOptions = { ...options, onProgress: setSentRatio };
      return uploadFile(api, IMPORT_ROUTE_BY_KIND[kind], { query }, file, uploadOptions);
    },
  };
}
