import { documentRoutes, GALLERY_QUERY } from "@ridgeboard/domain/documents/document-routes";
import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { movementRoutes } from "@ridgeboard/domain/movements/movement-routes";
import { qcRoutes } from "@ridgeboard/domain/qc/qc-routes";
import type { QueryClient } from "@tanstack/react-query";

import type { ApiClient } from "../../api/api-client";
import { buildListOptions } from "../../api/use-api-list";
import { buildQueryOptions } from "../../api/use-api-query";

/** Fills the cache entries that a job's tabs and punch list read. Never rejects. */
export async function prefetchJobTabs(
  queryClient: QueryClient,
  api: ApiClient,
  jobId: string,
): Promise<void> {
  const params = { id: jobId };
  await Promise.all([
    queryClient.prefetchQuery(buildQueryOptions(api, movementRoutes.getJobMaterials, { params })),
    queryClient.prefetchQuery(buildQueryOptions(api, qcRoutes.listQcReviews, { params })),
    queryClient.prefetchInfiniteQuery(
      buildListOptions(api, jobRoutes.listJobActivity, { params, query: {} }),
    ),
    queryClient.prefetchInfiniteQuery(
      buildListOptions(api, documentRoutes.listDocuments, { params, query: GALLERY_QUERY }),
    ),
  ]);
}
