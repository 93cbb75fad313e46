import { type Job, jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { Banner } from "@ridgeboard/ui/components/banner";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useWriteGuard } from "../../../api/use-write-guard";
import { openScreen } from "../../../navigation/open-screen";
import { useCanCall, useCompany } from "../../../state/use-session";
import { openJobEditor } from "../job-navigation";
import { RejectionBanner } from "./rejection-banner";

/** The conditions that block a job's completion, each with its action for the roles that have it. */
export function JobNotices({ job }: { readonly job: Job }): ReactElement {
  const { t } = useTranslation();
  const { role } = useCompany();
  const { getWriteProps } = useWriteGuard();
  const canEdit = useCanCall(jobRoutes.updateJob);
  const needsTeam = job.status === "created" || job.status === "in_progress";
  const needsInspector = job.status === "in_progress" || job.status === "qc";

  const addTeamAction = {
    label: t("jobs.detail.addTeam"),
    ...getWriteProps(() => openJobEditor(job.id, "team")),
  };
  const inviteAction = {
    label: t("jobs.detail.inviteInspector"),
    ...getWriteProps(() => openScreen("/settings/people?invite=1")),
  };

  return (
    <>
      {job.status === "in_progress" && <RejectionBanner job={job} />}
      {needsTeam && !job.members.some((member) => member.active) && (
        <Banner
          tone="warning"
          message={t("jobs.detail.noTeam")}
          action={canEdit ? addTeamAction : undefined}
        />
      )}
      {needsInspector && !job.companyHasInspector && (
        <Banner
          tone="warning"
          message={t("jobs.detail.noInspector")}
          action={role.kind === "admin" ? inviteAction : undefined}
        />
      )}
    </>
  );
}
