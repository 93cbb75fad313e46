import { jobRoutes, type JobSummary } from "@ridgeboard/domain/jobs/job-routes";
import { getNextJobAction, type JobAction } from "@ridgeboard/domain/jobs/job-transitions";
import type { ButtonProps } from "@ridgeboard/ui/components/button";
import type { IconName } from "@ridgeboard/ui/components/icon";
import { useToast } from "@ridgeboard/ui/components/toast";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useApiMutation } from "../../api/use-api-mutation";
import { useWriteGuard } from "../../api/use-write-guard";
import { useViewer } from "../../state/use-session";
import { openQcReview } from "./job-navigation";

const ACTION_ICONS: Readonly<Record<JobAction, IconName>> = {
  start: "play",
  send_to_qc: "send",
  review: "clipboard",
};

export interface JobActions {
  /** The button for the viewer's next step on `job`, or null when there is none. */
  readonly getNextStepButton: (job: JobSummary) => ButtonProps | null;
  /** The job for which the screen shows SendToQcDialog. */
  readonly jobToSend: JobSummary | undefined;
  readonly closeSendDialog: () => void;
}

/** The next-step actions of the `jobs` on screen. */
export function useJobActions(jobs: readonly JobSummary[]): JobActions {
  const { t } = useTranslation();
  const toast = useToast();
  const viewer = useViewer();
  const { getWriteProps } = useWriteGuard();
  const [jobIdToSend, setJobIdToSend] = useState<string | null>(null);
  const startMutation = useApiMutation(jobRoutes.transitionJob, {
    onSuccess: () => toast.show({ tone: "success", message: t("jobs.actions.started") }),
  });

  function runAction(action: JobAction, { id, version }: JobSummary): void {
    if (action === "review") openQcReview(id);
    else if (action === "send_to_qc") setJobIdToSend(id);
    else void startMutation.send({ params: { id }, body: { to: "in_progress", version } });
  }

  function getNextStepButton(job: JobSummary): ButtonProps | null {
    const action = getNextJobAction(viewer, job);
    if (action === null) return null;
    return {
      label: t(`jobs.actions.${action}`),
      icon: ACTION_ICONS[action],
      isBusy: startMutation.pendingInputs.some(({ params }) => params.id === job.id),
      ...getWriteProps(() => runAction(action, job)),
    };
  }

  return {
    getNextStepButton,
    jobToSend: jobs.find((job) => job.id === jobIdToSend),
    closeSendDialog: () => setJobIdToSend(null),
  };
}
