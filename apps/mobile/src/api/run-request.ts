import { ApiError } from "@ridgeboard/domain/errors/api-error";

import { NetworkError } from "./network-error";

export const DEFAULT_TIMEOUT_MS = 15_000;

export interface ServerConnection {
  /** The server's origin, without `/api`. */
  readonly serverUrl: string;
  readonly fetch: (url: string, init: RequestInit) => Promise<Response>;
}

interface RunOptions {
  /** null disables the timeout. */
  readonly timeoutMs?: number | null;
  readonly signals?: readonly (AbortSignal | undefined)[];
}

/** Runs `request` with a timeout and cancellation. Rejects with an ApiError or a NetworkError. */
export async function runRequest<Result>(
  request: (signal: AbortSignal) => Promise<Result>,
  { timeoutMs = DEFAULT_TIMEOUT_MS, signals = [] }: RunOptions = {},
): Promise<Result> {
  const isCancelled = (): boolean => signals.some((signal) => signal?.aborted);
  if (isCancelled()) throw new NetworkError("cancelled");

  const controller = new AbortController();

  function abortRequest(): void {
    controller.abort();
    removeAbortListeners();
  }

  function removeAbortListeners(): void {
    for (const signal of signals) signal?.removeEventListener("abort", abortRequest);
  }

  for (const signal of signals) signal?.addEventListener("abort", abortRequest);
  const timer = timeoutMs === null ? null : setTimeout(abortRequest, timeoutMs);
  try {
    const result = await request(controller.signal);
    if (isCancelled()) throw new NetworkError("cancelled");
    return result;
  } catch (error) {
    if (isCancelled()) throw new NetworkError("cancelled");
    if (error instanceof ApiError || error instanceof NetworkError) throw error;
    throw new NetworkError(controller.signal.aborted ? "timeout" : "unreachable", error);
  } finally {
    // A request without a timeout may return an open stream, which `signals` must still abort.
    if (timer !== null) {
      clearTimeout(timer);
      removeAbortListeners();
    }
  }
}
