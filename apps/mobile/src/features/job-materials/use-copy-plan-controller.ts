import { jobRoutes, type JobSummary } from "@ridgeboard/domain/jobs/job-routes";
import { movementRoutes } from "@ridgeboard/domain/movements/movement-routes";
import type { JobLine, JobMaterials } from "@ridgeboard/domain/movements/movement-schemas";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { type ApiList, useApiList } from "../../api/use-api-list";
import { useDebouncedSearch } from "../../api/use-debounced-search";
import { getErrorText } from "../../i18n/error-text";
import { useServices } from "../../state/services-context";
import { getOutstandingLines } from "./job-lines";

export interface CopyPlanOptions {
  readonly onCopy: (sourceLines: readonly JobLine[]) => void;
  readonly onClose: () => void;
}

interface CopyPlanController {
  readonly list: ApiList<JobSummary>;
  readonly searchText: string;
  readonly setSearchText: (text: string) => void;
  readonly pendingJobId: string | null;
  readonly errorText: string | null;
  readonly copyFromJob: (job: JobSummary) => void;
}

export function useCopyPlanController({ onCopy, onClose }: CopyPlanOptions): CopyPlanController {
  const { t } = useTranslation();
  const { api } = useServices();
  const [searchText, setSearchText] = useState("");
  const [pendingJobId, setPendingJobId] = useState<string | null>(null);
  const [errorText, setErrorText] = useState<string | null>(null);
  const query = { q: useDebouncedSearch(searchText) || undefined };
  const list = useApiList(jobRoutes.listJobs, { query });

  function handleMaterials(job: JobSummary, { items, plannedCost }: JobMaterials): void {
    if (plannedCost === null && getOutstandingLines(items).length === 0) {
      setErrorText(t("movements.plan.nothingToCopy", { name: job.title }));
      return;
    }
    onCopy(items);
    onClose();
  }

  function copyFromJob(job: JobSummary): void {
    if (pendingJobId !== null) return;
    setPendingJobId(job.id);
    setErrorText(null);
    void api
      .send(movementRoutes.getJobMaterials, { params: { id: job.id }, query: {} })
      .then((materials) => handleMaterials(job, materials))
      .catch((error: unknown) => setErrorText(getErrorText(t, error)))
      .finally(() => setPendingJobId(null));
  }

  return { list, searchText, setSearchText, pendingJobId, errorText, copyFromJob };
}
