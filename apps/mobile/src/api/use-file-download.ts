import type { RouteInput } from "@ridgeboard/domain/api/route";
import { useToast } from "@ridgeboard/ui/components/toast";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { saveFile } from "../device/save-file";
import { getErrorText } from "../i18n/error-text";
import { useServices } from "../state/services-context";
import { isNetworkError, NetworkError } from "./network-error";
import { type FileRoute, openDownload } from "./open-download";

/** File systems allow 255 bytes, and a character takes up to 4. */
const MAX_BASE_NAME_LENGTH = 60;
const UNSAFE_NAME_CHARACTERS = /[^\p{L}\p{M}\p{N}()_-]+/gu;

interface FileDownloadOptions {
  /** Use `inline` when the caller renders `error` itself, as a dialog does. */
  readonly errorDisplay?: "toast" | "inline";
}

export interface FileDownload {
  /** `fileName` includes the extension. Resolves to true on success, and never rejects. */
  readonly downloadFile: <Route extends FileRoute>(
    route: Route,
    input: RouteInput<Route>,
    fileName: string,
  ) => Promise<boolean>;
  readonly isBusy: boolean;
  readonly error: Error | null;
}

/** Fetches a file route, one at a time: a download on the web, the share sheet on phones. */
export function useFileDownload({
  errorDisplay = "toast",
}: FileDownloadOptions = {}): FileDownload {
  const { t } = useTranslation();
  const { api, connection } = useServices();
  const toast = useToast();
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<Error | null>(null);
  const isInFlightRef = useRef(false);

  async function fetchAndSave<Route extends FileRoute>(
    route: Route,
    input: RouteInput<Route>,
    fileName: string,
  ): Promise<true> {
    if (!connection.store.getState().isOnline) throw new NetworkError("unreachable");
    const content = await openDownload(api, route, input);
    await saveFile(content, sanitizeFileName(fileName), route.responseContentType);
    return true;
  }

  function reportFailure(failure: Error): false {
    if (isNetworkError(failure, "cancelled")) return false;
    setError(failure);
    if (errorDisplay === "toast") toast.show({ tone: "danger", message: getErrorText(t, failure) });
    return false;
  }

  function setInFlight(isInFlight: boolean): void {
    isInFlightRef.current = isInFlight;
    setIsBusy(isInFlight);
  }

  return {
    isBusy,
    error,
    downloadFile: async (route, input, fileName) => {
      if (isInFlightRef.current) return false;
      setError(null);
      setInFlight(true);
      const isSaved = await fetchAndSave(route, input, fileName).catch(reportFailure);
      setInFlight(false);
      return isSaved;
    },
  };
}

/** A name may hold a user's text, such as a job title with a slash in it. */
function sanitizeFileName(fileName: string): string {
  const extensionIndex = fileName.lastIndexOf(".");
  const baseName = fileName.slice(0, extensionIndex).replace(UNSAFE_NAME_CHARACTERS, " ").trim();
  return [...baseName].slice(0, MAX_BASE_NAME_LENGTH).join("") + fileName.slice(extensionIndex);
}
