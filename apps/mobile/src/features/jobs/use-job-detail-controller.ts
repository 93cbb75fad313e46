import { type Job, jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { canDeleteJob } from "@ridgeboard/domain/jobs/job-rules";
import { useToast } from "@ridgeboard/ui/components/toast";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../state/services-context";
import { useCanCall, useCompany } from "../../state/use-session";
import { shareLink } from "./share-link";
import { type JobActions, useJobActions } from "./use-job-actions";

interface JobDetailController extends JobActions {
  readonly canEdit: boolean;
  readonly canDelete: boolean;
  readonly isDeleteDialogOpen: boolean;
  readonly setIsDeleteDialogOpen: (isOpen: boolean) => void;
  readonly shareJob: () => Promise<void>;
  readonly refreshJob: () => Promise<void>;
}

export function useJobDetailController(job: Job): JobDetailController {
  const { t } = useTranslation();
  const toast = useToast();
  const { serverUrl, invalidateTopics } = useServices();
  const { role } = useCompany();
  const actions = useJobActions([job]);
  const canEdit = useCanCall(jobRoutes.updateJob);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  async function shareJob(): Promise<void> {
    const outcome = await shareLink(job.title, `${serverUrl}/jobs/${job.id}`).catch(() => "failed");
    if (outcome === "copied")
      toast.show({ tone: "success", message: t("jobs.actions.linkCopied") });
    if (outcome === "failed") toast.show({ tone: "danger", message: t("common.unexpectedError") });
  }

  return {
    ...actions,
    canEdit,
    canDelete: canDeleteJob(role, job),
    isDeleteDialogOpen,
    setIsDeleteDialogOpen,
    shareJob,
    refreshJob: () => invalidateTopics(["jobs"]),
  };
}
