import { type Job, jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { useToast } from "@ridgeboard/ui/components/toast";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useApiMutation } from "../../../api/use-api-mutation";
import { WriteConfirmDialog } from "../../../components/write-confirm-dialog";

interface DeleteJobDialogProps {
  readonly job: Job;
  readonly onClose: () => void;
}

export function DeleteJobDialog({ job, onClose }: DeleteJobDialogProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const mutation = useApiMutation(jobRoutes.deleteJob, {
    errorDisplay: "inline",
    onSuccess: () => {
      toast.show({ tone: "success", message: t("jobs.deletion.done") });
      onClose();
      router.dismissTo("/jobs");
    },
  });

  return (
    <WriteConfirmDialog
      mutation={mutation}
      title={t("jobs.deletion.title", { title: job.title })}
      message={t("jobs.deletion.message")}
      confirmLabel={t("common.actions.delete")}
      isDestructive
      onConfirm={() => void mutation.send({ params: { id: job.id } })}
      onClose={onClose}
    />
  );
}
