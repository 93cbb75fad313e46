import { ApiError } from "@ridgeboard/domain/errors/api-error";

export type NetworkErrorKind = "unreachable" | "timeout" | "cancelled";

/** A request that got no reply. A write may or may not have been committed. */
export class NetworkError extends Error {
  readonly kind: NetworkErrorKind;

  constructor(kind: NetworkErrorKind, cause?: unknown) {
    super(`The request got no reply: ${kind}`, { cause });
    this.name = "NetworkError";
    this.kind = kind;
  }
}

export function isNetworkError(error: unknown, kind: NetworkErrorKind): boolean {
  return error instanceof NetworkError && error.kind === kind;
}

/** True when sending the same request again may succeed. */
export function isRetryableError(error: unknown): boolean {
  return error instanceof NetworkError || (error instanceof ApiError && error.status >= 500);
}
