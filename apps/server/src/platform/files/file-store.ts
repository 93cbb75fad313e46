import type { Readable } from "node:stream";

import { ApiError } from "@ridgeboard/domain/errors/api-error";

/** Both offsets are inclusive, as in an HTTP Range header. */
export interface ByteRange {
  readonly start: number;
  readonly end: number;
}

/**
 * Immutable files under server-generated keys such as `<company id>/<document id>`. Every method
 * rejects with `service_unavailable` when the underlying storage fails.
 */
export interface FileStore {
  /** Copies the local file at `sourcePath`, and resolves once the copy is durable. */
  readonly writeFile: (key: string, sourcePath: string) => Promise<void>;
  /** Resolves to null when `key` does not exist. */
  readonly openFile: (key: string, range?: ByteRange) => Promise<Readable | null>;
  readonly hasFile: (key: string) => Promise<boolean>;
  /** Succeeds when `key` does not exist. */
  readonly deleteFile: (key: string) => Promise<void>;
  readonly close: () => void;
}

/** A `catch` callback. The client gets a 503, and the log gets `cause`. */
export function throwStorageError(cause: unknown): never {
  throw Object.assign(new ApiError("service_unavailable"), { cause });
}
