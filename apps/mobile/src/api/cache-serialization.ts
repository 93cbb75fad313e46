import type { InfiniteData } from "@tanstack/react-query";
import type { PersistedClient } from "@tanstack/react-query-persist-client";

import { getByteLength } from "../state/json-storage";

/** Android cannot read an AsyncStorage entry larger than about 2 MB. */
export const MAX_CACHE_BYTES = 1_500_000;
const MAX_PERSISTED_PAGES = 10;

const SIGNED_URL_KEY = /^url$|Url$/;
const SIGNATURE_PROPERTY = '"pngBase64":';

type PersistedQuery = PersistedClient["clientState"]["queries"][number];

/**
 * Keeps the most recently fetched queries that fit in MAX_CACHE_BYTES. Signed URLs are stored as
 * empty strings, and a query that contains a signature is not stored.
 */
export function serializeCache(client: PersistedClient): string {
  const newestFirst = client.clientState.queries
    .map(toRestorableQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

  const queries: PersistedQuery[] = [];
  const boundedClient = { ...client, clientState: { mutations: [], queries } };
  let totalBytes = getByteLength(JSON.stringify(boundedClient));
  for (const query of newestFirst) {
    const json = JSON.stringify(query, redactSignedUrl);
    const queryBytes = getByteLength(`${json},`);
    if (json.includes(SIGNATURE_PROPERTY) || totalBytes + queryBytes > MAX_CACHE_BYTES) continue;
    queries.push(query);
    totalBytes += queryBytes;
  }
  return JSON.stringify(boundedClient, redactSignedUrl);
}

/** A query whose last refetch failed is restored with its earlier data and without the error. */
function toRestorableQuery(query: PersistedQuery): PersistedQuery {
  const data = truncatePages(query.state.data);
  return {
    ...query,
    state: { ...query.state, data, status: "success", error: null, fetchFailureReason: null },
  };
}

function truncatePages(data: unknown): unknown {
  if (typeof data !== "object" || data === null || !("pageParams" in data)) return data;
  const { pages, pageParams } = data as InfiniteData<unknown>;
  return {
    pages: pages.slice(0, MAX_PERSISTED_PAGES),
    pageParams: pageParams.slice(0, MAX_PERSISTED_PAGES),
  };
}

function redactSignedUrl(key: string, value: unknown): unknown {
  return typeof value === "string" && SIGNED_URL_KEY.test(key) ? "" : value;
}
