import { getRandomBytes } from "expo-crypto";

/** After this long, entering the same input again is a new intent rather than a second attempt. */
const INTENT_LIFETIME_MS = 15 * 60_000;

export interface WriteRequest {
  /** The method and the URL path. */
  readonly endpoint: string;
  readonly bodyJson: string;
}

interface Intent extends WriteRequest {
  readonly key: string;
  readonly attemptedAt: number;
}

/** Holds the Idempotency-Key of each write that has not succeeded yet. */
export interface IdempotencyKeys {
  /** `isRetry` is true while the earlier failure is still on screen; the key then never expires. */
  readonly acquireKey: (request: WriteRequest, isRetry: boolean) => string;
  /** After a success the screen shows the server's state, so any later write is a new intent. */
  readonly releaseKeys: (endpoint: string) => void;
}

export function createIdempotencyKeys(): IdempotencyKeys {
  let intents: readonly Intent[] = [];

  return {
    acquireKey(request, isRetry) {
      const now = Date.now();
      const previous = intents.find((intent) => isSameRequest(intent, request));
      const isSameIntent = previous && (isRetry || now - previous.attemptedAt < INTENT_LIFETIME_MS);
      const key = isSameIntent ? previous.key : generateIdempotencyKey();
      const otherIntents = intents.filter((intent) => intent !== previous);
      intents = [...otherIntents, { ...request, key, attemptedAt: now }];
      return key;
    },
    releaseKeys(endpoint) {
      intents = intents.filter((intent) => intent.endpoint !== endpoint);
    },
  };
}

export function isSameRequest(first: WriteRequest, second: WriteRequest): boolean {
  return first.endpoint === second.endpoint && first.bodyJson === second.bodyJson;
}

/** Uses random bytes because browsers offer `randomUUID` only in secure contexts. */
export function generateIdempotencyKey(): string {
  return Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, "0")).join("");
}
