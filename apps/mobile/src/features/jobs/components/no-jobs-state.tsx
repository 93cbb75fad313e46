import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { getJobVisibility } from "@ridgeboard/domain/jobs/job-rules";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useWriteGuard } from "../../../api/use-write-guard";
import { useCanCall, useCompany } from "../../../state/use-session";
import { openNewJob } from "../job-navigation";

export function NoJobsState(): ReactElement {
  const { t } = useTranslation();
  const { role } = useCompany();
  const { getWriteProps } = useWriteGuard();
  const canCreate = useCanCall(jobRoutes.createJob);
  const viewerMessage =
    getJobVisibility(role) === "all"
      ? t("jobs.list.emptyViewerMessage")
      : t("jobs.list.emptyAssignedMessage");

  return (
    <EmptyState
      icon="clipboard"
      title={t("jobs.list.emptyTitle")}
      message={canCreate ? t("jobs.list.emptyMessage") : viewerMessage}
      action={
        canCreate ? { label: t("jobs.actions.create"), ...getWriteProps(openNewJob) } : undefined
      }
    />
  );
}
