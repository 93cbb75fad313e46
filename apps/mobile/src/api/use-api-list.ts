import { DEFAULT_PAGE_SIZE, type Page } from "@ridgeboard/domain/api/pagination";
import type { RouteInput, RouteOutput } from "@ridgeboard/domain/api/route";
import { buildRequestPath } from "@ridgeboard/domain/api/send-request";
import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
} from "@tanstack/react-query";
import type { z } from "zod";

import { useServices } from "../state/services-context";
import type { ApiClient } from "./api-client";
import { useReportDataAge } from "./data-age";
import type { QueryStatus, ReadRoute } from "./use-api-query";
import { useIsOnline } from "./use-is-online";

const SEARCH_RESULT_LIFETIME_MS = 5 * 60_000;

type ListRoute = ReadRoute & {
  readonly query: z.ZodType;
  readonly response: z.ZodType<Page<{ readonly id: string }>>;
};
type ListItem<Route extends ListRoute> = RouteOutput<Route>["items"][number];
type ListOptions<ListPage> = UseInfiniteQueryOptions<
  ListPage,
  Error,
  InfiniteData<ListPage>,
  QueryKey,
  number
>;

/** `data` holds the rows of all loaded pages. */
export interface ApiList<Item, ListPage = unknown> extends QueryStatus<readonly Item[]> {
  /** For the fields that a list adds beside `items`. */
  readonly firstPage: ListPage | undefined;
  readonly hasMore: boolean;
  readonly isLoadingMore: boolean;
  readonly isLoadMoreError: boolean;
  readonly loadMore: () => void;
}

/** Reads a paginated route. The previous rows stay on screen while a new search or filter loads. */
export function useApiList<Route extends ListRoute>(
  route: Route,
  input: RouteInput<Route>,
  { enabled = true }: { readonly enabled?: boolean } = {},
): ApiList<ListItem<Route>, RouteOutput<Route>> {
  const { api } = useServices();
  const isOnline = useIsOnline();
  const query = useInfiniteQuery({
    ...buildListOptions(api, route, input),
    enabled,
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
  useReportDataAge(query.dataUpdatedAt);
  const pages = query.data?.pages;
  const hasMore = query.hasNextPage && !query.isPlaceholderData;

  async function loadNextPage(): Promise<void> {
    // fetchNextPage would cancel a refetch in flight and leave the earlier pages stale.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return {
    data: pages && mergePages<ListItem<Route>>(pages),
    firstPage: pages?.[0],
    error: query.error,
    isFetching: query.isFetching,
    dataUpdatedAt: query.dataUpdatedAt,
    refetch: query.refetch,
    hasMore,
    isLoadingMore: query.isFetchingNextPage,
    isLoadMoreError: query.isFetchNextPageError,
    loadMore: () => {
      if (hasMore) void loadNextPage();
    },
  };
}

/** The cache entry behind useApiList, for `queryClient.prefetchInfiniteQuery`. */
export function buildListOptions<Route extends ListRoute>(
  api: ApiClient,
  route: Route,
  input: RouteInput<Route>,
): ListOptions<RouteOutput<Route>> {
  const { query } = input as { readonly query?: { readonly q?: string } };
  return {
    queryKey: [buildRequestPath(route, input), "pages"],
    queryFn: ({ pageParam, signal }) => {
      const pageQuery = { page: pageParam, limit: DEFAULT_PAGE_SIZE, ...query };
      return api.send(route, { ...input, query: pageQuery }, { signal });
    },
    initialPageParam: 1,
    getNextPageParam: (lastPage) => (lastPage.hasMore ? lastPage.page + 1 : undefined),
    meta: { topics: route.topics, isPersisted: true },
    ...(query?.q ? { gcTime: SEARCH_RESULT_LIFETIME_MS } : {}),
  };
}

/** An insert between two page requests shifts the offsets, so a row can arrive twice. */
function mergePages<Item extends { readonly id: string }>(pages: readonly Page<Item>[]): Item[] {
  const items = pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}
