import { type Job, jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { movementRoutes } from "@ridgeboard/domain/movements/movement-routes";
import type { JobLine } from "@ridgeboard/domain/movements/movement-schemas";
import type { Viewer } from "@ridgeboard/domain/permissions/permissions";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import { Screen } from "@ridgeboard/ui/components/screen";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useApiQuery } from "../../../api/use-api-query";
import { JobUnavailable } from "../../../components/job-unavailable";
import { QueryPlaceholder } from "../../../components/query-state";
import { useViewer } from "../../../state/use-session";

export interface JobLinesProps {
  readonly job: Job;
  readonly jobLines: JobLine[];
}

interface JobLinesLoaderProps {
  readonly jobId: string;
  readonly isAllowed: (viewer: Viewer, job: Job) => boolean;
  readonly children: (props: JobLinesProps) => ReactElement;
}

/** Loads a job and its lines in parallel, and renders `children` if the viewer passes `isAllowed`. */
export function JobLinesLoader({ jobId, isAllowed, children }: JobLinesLoaderProps): ReactElement {
  const { t } = useTranslation();
  const viewer = useViewer();
  const input = { params: { id: jobId } };
  const jobQuery = useApiQuery(jobRoutes.getJob, input);
  const materialsQuery = useApiQuery(movementRoutes.getJobMaterials, { ...input, query: {} });
  const job = jobQuery.data;

  if (!job || !materialsQuery.data) {
    return (
      <Screen>
        <QueryPlaceholder
          query={job ? materialsQuery : jobQuery}
          unavailable={<JobUnavailable jobId={jobId} />}
        />
      </Screen>
    );
  }
  if (!isAllowed(viewer, job)) {
    return (
      <Screen>
        <EmptyState
          icon="lock"
          tone="neutral"
          title={t("common.states.forbiddenTitle")}
          message={
            job.status === "completed" ? t("errors.job_materials_locked") : t("errors.forbidden")
          }
        />
      </Screen>
    );
  }
  return children({ job, jobLines: materialsQuery.data.items });
}
