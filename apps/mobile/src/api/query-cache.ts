import type { Topic } from "@ridgeboard/domain/api/topics";
import { hasErrorCode } from "@ridgeboard/domain/errors/api-error";
import { type Query, QueryCache, QueryClient } from "@tanstack/react-query";

import { isNetworkError } from "./network-error";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { readonly topics: readonly Topic[]; readonly isPersisted: boolean };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      // A record that the user may no longer see must leave the screen and the offline cache.
      onError: (error, query) => {
        const isRefused = hasErrorCode(error, "not_found") || hasErrorCode(error, "forbidden");
        if (isRefused) query.setState({ data: undefined, dataUpdatedAt: 0 });
      },
    }),
    defaultOptions: {
      queries: {
        // The connection monitor decides what "online" means and refetches after a reconnect.
        networkMode: "always",
        refetchOnReconnect: false,
        refetchOnWindowFocus: false,
        // A collected query would also disappear from the offline cache.
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount === 0 && isNetworkError(error, "unreachable"),
        retryDelay: 500,
      },
      // The default mode would queue an offline write and replay it later.
      mutations: { networkMode: "always" },
    },
  });
}

/** Refetches the mounted queries that read any of `topics`, and marks the others stale. */
export async function invalidateQueriesByTopic(
  queryClient: QueryClient,
  topics: readonly Topic[],
): Promise<void> {
  const predicate = (query: Query): boolean =>
    query.meta?.topics.some((topic) => topics.includes(topic)) ?? false;
  const fetchingQueries = queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: "fetching" });

  // Cancelling would starve a slow connection during a burst of changes. A fetch in flight may
  // predate the change, so it finishes and then runs again.
  await queryClient.invalidateQueries({ predicate }, { cancelRefetch: false });
  await queryClient.invalidateQueries(
    { predicate: (query) => fetchingQueries.includes(query) },
    { cancelRefetch: false },
  );
}
