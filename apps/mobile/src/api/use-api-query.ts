import type { RouteDefinition, RouteInput, RouteOutput } from "@ridgeboard/domain/api/route";
import { buildRequestPath } from "@ridgeboard/domain/api/send-request";
import {
  type FetchQueryOptions,
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useServices } from "../state/services-context";
import type { ApiClient } from "./api-client";
import { useReportDataAge } from "./data-age";

export type ReadRoute = RouteDefinition & { readonly method: "GET" };

export interface ApiQueryOptions {
  readonly enabled?: boolean;
  /** Shows the previous input's data while the next loads. For filters, never for record ids. */
  readonly keepsPreviousData?: boolean;
  /** false keeps the data only while it is on screen, and out of the offline cache. */
  readonly isCached?: boolean;
}

/** What QueryState needs to know about a read. */
export interface QueryStatus<Data = unknown> {
  readonly data: Data | undefined;
  readonly error: Error | null;
  readonly isFetching: boolean;
  readonly dataUpdatedAt: number;
  readonly refetch: () => Promise<unknown>;
}

export function useApiQuery<Route extends ReadRoute>(
  route: Route,
  input: RouteInput<Route>,
  { enabled = true, keepsPreviousData = false, isCached = true }: ApiQueryOptions = {},
): UseQueryResult<RouteOutput<Route>> {
  const { api } = useServices();
  const query = useQuery({
    ...buildQueryOptions(api, route, input),
    ...(!isCached && { gcTime: 0, meta: { topics: route.topics, isPersisted: false } }),
    enabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
  useReportDataAge(query.dataUpdatedAt);
  return query;
}

/** The cache entry behind useApiQuery, for `queryClient.prefetchQuery` and `setQueryData`. */
export function buildQueryOptions<Route extends ReadRoute>(
  api: ApiClient,
  route: Route,
  input: RouteInput<Route>,
): FetchQueryOptions<RouteOutput<Route>> {
  return {
    queryKey: [buildRequestPath(route, input)],
    queryFn: ({ signal }) => api.send(route, input, { signal }),
    meta: { topics: route.topics, isPersisted: route.access.level !== "public" },
  };
}
