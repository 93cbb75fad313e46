import { jobRoutes, type ListedJob } from "@ridgeboard/domain/jobs/job-routes";
import { type QueryClient, useInfiniteQuery, useQueryClient } from "@tanstack/react-query";
import { type ReactElement, useEffect } from "react";

import type { ApiClient } from "../../api/api-client";
import { buildListOptions } from "../../api/use-api-list";
import { buildQueryOptions } from "../../api/use-api-query";
import { useIsOnline } from "../../api/use-is-online";
import { useServices } from "../../state/services-context";
import { useCanCall, useSession, useViewer } from "../../state/use-session";
import { getChipFilters, getOwnJobsChip } from "./job-filters";
import { prefetchJobTabs } from "./prefetch-job-tabs";

const MAX_PAGE_COUNT = 3;

/** Keeps the user's own active jobs in the cache, so that they open offline. */
export function OwnJobsPrefetcher(): ReactElement | null {
  const { company } = useSession();
  const canListJobs = useCanCall(jobRoutes.listJobs);
  const isOnline = useIsOnline();
  return canListJobs && isOnline ? <ActivePrefetcher key={company?.id} /> : null;
}

function ActivePrefetcher(): null {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const viewer = useViewer();
  const query = getChipFilters(getOwnJobsChip(viewer), viewer);
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = useInfiniteQuery(
    buildListOptions(api, jobRoutes.listJobs, { query }),
  );
  const pages = data?.pages;
  const needsNextPage =
    hasNextPage && !isFetching && !isError && (pages?.length ?? 0) < MAX_PAGE_COUNT;

  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  useEffect(() => {
    const controller = new AbortController();
    const jobs = pages?.flatMap((page) => page.items) ?? [];
    if (jobs.length > 0) void prefetchJobs(queryClient, api, jobs, controller.signal);
    return () => controller.abort();
  }, [queryClient, api, pages]);

  return null;
}

/** Fetches one job at a time, to leave a weak connection to the screen in use. */
async function prefetchJobs(
  queryClient: QueryClient,
  api: ApiClient,
  jobs: readonly ListedJob[],
  signal: AbortSignal,
): Promise<void> {
  await queryClient.prefetchInfiniteQuery(buildListOptions(api, jobRoutes.listJobs, { query: {} }));
  for (const job of jobs) {
    if (signal.aborted) return;
    await prefetchJob(queryClient, api, job);
  }
}

async function prefetchJob(
  queryClient: QueryClient,
  api: ApiClient,
  job: ListedJob,
): Promise<void> {
  const jobOptions = buildQueryOptions(api, jobRoutes.getJob, { params: { id: job.id } });
  // An open screen refreshes only its own tab, so a separate entry records a complete prefetch.
  const markerKey = ["prefetched-activity-id", job.id];
  const isCached = queryClient.getQueryData(jobOptions.queryKey) !== undefined;
  if (isCached && queryClient.getQueryData(markerKey) === job.lastActivityId) return;

  if (!(await prefetchJobTabs(queryClient, api, job.id))) return;
  await queryClient.prefetchQuery({
    queryKey: markerKey,
    queryFn: async () => {
      await queryClient.fetchQuery(jobOptions);
      return job.lastActivityId;
    },
    meta: { topics: [], isPersisted: true },
  });
}
