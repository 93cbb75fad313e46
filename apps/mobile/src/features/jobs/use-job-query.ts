import { type Job, jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";

import { useApiQuery } from "../../api/use-api-query";
import { useServices } from "../../state/services-context";
import { prefetchJobTabs } from "./prefetch-job-tabs";

/** Reads a job, and its tabs in parallel, so that the screen waits for one round trip. */
export function useJobQuery(jobId: string): UseQueryResult<Job> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const query = useApiQuery(jobRoutes.getJob, { params: { id: jobId } });

  useEffect(() => {
    void prefetchJobTabs(queryClient, api, jobId);
  }, [queryClient, api, jobId]);

  return query;
}
