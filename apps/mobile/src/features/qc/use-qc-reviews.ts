import { qcRoutes } from "@ridgeboard/domain/qc/qc-routes";
import { getPunchList } from "@ridgeboard/domain/qc/qc-rules";
import type { QcResult, QcReview } from "@ridgeboard/domain/qc/qc-schemas";

import { type QueryStatus, useApiQuery } from "../../api/use-api-query";

export function useQcReviews(jobId: string): QueryStatus<{ items: QcReview[] }> {
  return useApiQuery(qcRoutes.listQcReviews, { params: { id: jobId }, query: {} });
}

/** Empty until the job's reviews have loaded. */
export function usePunchList(jobId: string): QcResult[] {
  const { data } = useQcReviews(jobId);
  return getPunchList(data?.items ?? []);
}
