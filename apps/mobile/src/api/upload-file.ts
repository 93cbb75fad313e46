import type { RouteDefinition, RouteInput, RouteOutput } from "@ridgeboard/domain/api/route";
import { parseErrorResponse } from "@ridgeboard/domain/errors/api-error";

import { buildFileFormData } from "../device/file-content";
import type { LocalFile } from "../device/local-file";
import type { ApiClient, AuthorizedRequest, CallOptions } from "./api-client";
import { NetworkError, type NetworkErrorKind } from "./network-error";

/** Restarts on every progress event, so a slow upload continues for as long as it advances. */
const STALL_TIMEOUT_MS = 60_000;

type UploadRoute = RouteDefinition & { readonly method: "POST"; readonly isMultipart: true };

interface UploadOptions extends Pick<CallOptions, "idempotencyKey" | "signal"> {
  /** Receives the fraction sent, from 0 to 1. */
  readonly onProgress?: (ratio: number) => void;
}

/** Sends `file` as the multipart part `file`. Rejects with an ApiError or a NetworkError. */
export function uploadFile<Route extends UploadRoute>(
  api: ApiClient,
  route: Route,
  input: RouteInput<Route>,
  file: LocalFile,
  { onProgress, ...callOptions }: UploadOptions = {},
): Promise<RouteOutput<Route>> {
  async function sendFile(request: AuthorizedRequest): Promise<RouteOutput<Route>> {
    const formData = await buildFileFormData(file);
    const { status, responseText } = await postFormData(request, formData, onProgress);
    if (status !== 200) throw parseErrorResponse(status, responseText);
    return JSON.parse(responseText) as RouteOutput<Route>;
  }
  return api.sendWithTransport(route, input, sendFile, callOptions);
}

/** Uses XMLHttpRequest because fetch reports no upload progress. */
function postFormData(
  { url, headers, signal }: AuthorizedRequest,
  formData: FormData,
  onProgress: UploadOptions["onProgress"],
): Promise<XMLHttpRequest> {
  if (signal.aborted) return Promise.reject(new NetworkError("cancelled"));
  const request = new XMLHttpRequest();
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  let cancelUpload: () => void;

  return new Promise<XMLHttpRequest>((resolve, reject) => {
    function abortUpload(kind: NetworkErrorKind): void {
      reject(new NetworkError(kind));
      request.abort();
    }

    function restartStallTimer(): void {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(() => abortUpload("timeout"), STALL_TIMEOUT_MS);
    }

    request.upload.onprogress = ({ loaded, total }) => {
      restartStallTimer();
      if (total > 0) onProgress?.(loaded / total);
    };
    request.onload = () => resolve(request);
    request.onerror = () => reject(new NetworkError("unreachable"));
    request.ontimeout = () => reject(new NetworkError("timeout"));
    cancelUpload = () => abortUpload("cancelled");
    signal.addEventListener("abort", cancelUpload);

    request.open("POST", url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    restartStallTimer();
    request.send(formData);
  }).finally(() => {
    clearTimeout(stallTimer);
    signal.removeEventListener("abort", cancelUpload);
  });
}
