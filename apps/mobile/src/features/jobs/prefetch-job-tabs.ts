import { documentRoutes, GALLERY_QUERY } from "@ridgeboard/domain/documents/document-routes";
import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { movementRoutes } from "@ridgeboard/domain/movements/movement-routes";
import { qcRoutes } from "@ridgeboard/domain/qc/qc-routes";
import type { QueryClient } from "@tanstack/react-query";

import type { ApiClient } from "../../api/api-client";
import { buildListOptions } from "../../api/use-api-list";
import { buildQueryOptions } from "../../api/use-api-query";

/** Fills the cache entries that a job's tabs and punch list read. Resolves to false when one fails. */
export async function prefetchJobTabs(
  queryClient: QueryClient,
  api: ApiClient,
  jobId: string,
): Promise<boolean> {
  const params = { id: jobId };
  const results = await Promise.allSettled([
    queryClient.fetchQuery(
      buildQueryOptions(api, movementRoutes.getJobMaterials, { params, query: {} }),
    ),
    queryClient.fetchQuery(buildQueryOptions(api, qcRoutes.listQcReviews, { params, query: {} })),
    queryClient.fetchInfiniteQuery(
      buildListOptions(api, jobRoutes.listJobActivity, { params, query: {} }),
    ),
    queryClient.fetchInfiniteQuery(
      buildListOptions(api, documentRoutes.listDocuments, { params, query: GALLERY_QUERY }),
    ),
  ]);
  return results.every(({ status }) => status === "fulfilled");
}
