import type { Job } from "@ridgeboard/domain/jobs/job-routes";
import { qcRoutes } from "@ridgeboard/domain/qc/qc-routes";
import type { QcDecision } from "@ridgeboard/domain/qc/qc-schemas";
import { useToast } from "@ridgeboard/ui/components/toast";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { type ApiForm, useApiForm } from "../../forms/use-api-form";
import { returnToJob } from "../jobs";

interface QcReviewValues {
  decision: QcDecision;
  notes: string;
}

interface QcReviewController {
  readonly form: ApiForm<QcReviewValues>;
  readonly pendingDecision: QcDecision | null;
  readonly submitDecision: (decision: QcDecision) => void;
  readonly isConfirmingApproval: boolean;
  readonly setIsConfirmingApproval: (isConfirming: boolean) => void;
}

const DEFAULT_VALUES: QcReviewValues = { decision: "approved", notes: "" };

export function useQcReviewController(job: Job): QcReviewController {
  const { t } = useTranslation();
  const toast = useToast();
  const [isConfirmingApproval, setIsConfirmingApproval] = useState(false);
  const form = useApiForm(qcRoutes.createQcReview, {
    defaultValues: DEFAULT_VALUES,
    toInput: (values) => ({ params: { id: job.id }, body: { ...values, version: job.version } }),
    onSuccess: ({ decision }) => {
      toast.show({ tone: "success", message: t(`qc.${decision}`) });
      returnToJob(job.id);
    },
  });
  const chosenDecision = useWatch({ control: form.control, name: "decision" });

  function submitDecision(decision: QcDecision): void {
    setIsConfirmingApproval(false);
    form.setValue("decision", decision);
    form.submit();
  }

  return {
    form,
    pendingDecision: form.isSubmitting ? chosenDecision : null,
    submitDecision,
    isConfirmingApproval,
    setIsConfirmingApproval,
  };
}
