import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { QueryClient } from "@tanstack/react-query";
import { persistQueryClient } from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import { createStore, type StoreApi } from "zustand";

import { serializeCache } from "../api/cache-serialization";
import { createIdempotencyKeys, type IdempotencyKeys } from "../api/idempotency-keys";
import { createQueryClient } from "../api/query-cache";
import { getByteLength, readJson, writeJson } from "./json-storage";

const STORAGE_PREFIX = "ridgeboard.data:";
const MAX_DRAFT_BYTES = 500_000;

/** Everything that belongs to one user in one company. A sign-out or a switch replaces it whole. */
export interface DataScope {
  readonly queryClient: QueryClient;
  readonly drafts: StoreApi<Readonly<Record<string, unknown>>>;
  readonly idempotencyKeys: IdempotencyKeys;
  /** Aborted by `close`: cancels the scope's requests and stops its writes to storage. */
  readonly signal: AbortSignal;
  readonly close: () => void;
}

export function createDataScope(): DataScope {
  const controller = new AbortController();
  const queryClient = createQueryClient();
  return {
    queryClient,
    drafts: createStore(() => ({})),
    idempotencyKeys: createIdempotencyKeys(),
    signal: controller.signal,
    close() {
      controller.abort();
      queryClient.clear();
    },
  };
}

export function buildScopeKey(serverUrl: string, userId: string, companyId: string): string {
  return `${STORAGE_PREFIX}${serverUrl}:${userId}:${companyId}`;
}

/** Creates a scope from the cache and drafts stored under `scopeKey`, and keeps storing them. */
export async function restoreDataScope(scopeKey: string): Promise<DataScope> {
  const scope = createDataScope();
  await Promise.all([
    persistCache(scope, `${scopeKey}:cache`),
    persistDrafts(scope, `${scopeKey}:drafts`),
  ]);
  return scope;
}

/** Removes the stored cache and drafts of every scope except `keptScopeKey`. */
export async function deleteStoredScopes(keptScopeKey?: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const staleKeys = keys.filter(
    (key) => key.startsWith(STORAGE_PREFIX) && !(keptScopeKey && key.startsWith(keptScopeKey)),
  );
  if (staleKeys.length > 0) await AsyncStorage.multiRemove(staleKeys);
}

async function persistCache({ queryClient, signal }: DataScope, key: string): Promise<void> {
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    maxAge: Infinity,
    // Response shapes may differ between versions of the app.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersisted === true && state.data !== undefined,
    },
    persister: createAsyncStoragePersister({
      key,
      serialize: serializeCache,
      storage: {
        getItem: () => AsyncStorage.getItem(key),
        removeItem: () => AsyncStorage.removeItem(key),
        // Writes are throttled, so one can fire after the scope was closed and wiped.
        setItem: (_key, json) => (signal.aborted ? undefined : AsyncStorage.setItem(key, json)),
      },
    }),
  });
  signal.addEventListener("abort", unsubscribe);
  await restoration.catch((error) => console.warn(`Failed to restore the cache ${key}`, error));
}

async function persistDrafts({ drafts, signal }: DataScope, key: string): Promise<void> {
  drafts.setState((await readJson<Record<string, unknown>>(key)) ?? {});
  const unsubscribe = drafts.subscribe((state) => {
    if (getByteLength(JSON.stringify(state)) <= MAX_DRAFT_BYTES) void writeJson(key, state);
  });
  signal.addEventListener("abort", unsubscribe);
}
