import type { Job } from "@ridgeboard/domain/jobs/job-routes";
import { qcRoutes } from "@ridgeboard/domain/qc/qc-routes";
import { isFailure } from "@ridgeboard/domain/qc/qc-rules";
import type { ChecklistItem, QcDecision, QcResult } from "@ridgeboard/domain/qc/qc-schemas";
import { useToast } from "@ridgeboard/ui/components/toast";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { type ApiForm, useApiForm } from "../../forms/use-api-form";
import { useFormField } from "../../forms/use-form-field";
import { useDraft } from "../../state/use-draft";
import { returnToJob } from "../jobs";
import {
  buildReviewRows,
  passRemainingRows,
  replaceResult,
  type ResultValues,
  type ReviewRow,
  type ReviewValues,
} from "./review-form";
import { useFormChanges } from "./use-form-changes";
import { type ResultError, useResultError } from "./use-result-error";
import { buildResultGroupKey, useHasUnsentPhotos } from "./use-unsent-photos";

export interface QcReviewData {
  readonly job: Job;
  readonly checklistItems: readonly ChecklistItem[];
  readonly punchList: readonly QcResult[];
}

interface ReviewDraft {
  /** The time of the job's latest rejection. A draft from before another rejection is ignored. */
  readonly rejectedAt: string | null;
  readonly values: ReviewValues;
}

export interface QcReviewController {
  readonly form: ApiForm<ReviewValues>;
  readonly rows: readonly ReviewRow[];
  readonly resultError: ResultError | undefined;
  readonly setResult: (result: ResultValues) => void;
  readonly passRemainingItems: () => void;
  readonly pendingDecision: QcDecision | null;
  /** Submits a rejection, or asks to confirm an approval. */
  readonly requestDecision: (decision: QcDecision) => void;
  readonly isConfirmingApproval: boolean;
  readonly confirmApproval: () => void;
  readonly cancelApproval: () => void;
  /** The job was edited after the review opened. The server refuses a decision until `reloadJob`. */
  readonly hasJobChanged: boolean;
  readonly reloadJob: () => void;
}

const EMPTY_VALUES: ReviewValues = { decision: "approved", notes: "", results: [] };

export function useQcReviewController({
  job,
  checklistItems,
  punchList,
}: QcReviewData): QcReviewController {
  const { t } = useTranslation();
  const toast = useToast();
  const [isConfirmingApproval, setIsConfirmingApproval] = useState(false);
  // `job` refreshes live, so its version can be one that the inspector has not looked at.
  const [version, setVersion] = useState(job.version);
  const { draft, saveDraft, clearDraft } = useDraft<ReviewDraft>(`qc-review:${job.id}`);
  const rejectedAt = job.latestRejection?.at ?? null;
  const form = useApiForm(qcRoutes.createQcReview, {
    defaultValues: draft?.rejectedAt === rejectedAt ? draft.values : EMPTY_VALUES,
    toInput: (values) => ({ params: { id: job.id }, body: { ...values, version } }),
    onSuccess: ({ decision }) => {
      clearDraft();
      toast.show({ tone: "success", message: t(`qc.${decision}`) });
      returnToJob(job.id);
    },
  });
  useFormChanges(form, (values) => saveDraft({ rejectedAt, values }));

  const chosenDecision = useWatch({ control: form.control, name: "decision" });
  const { value: results, onChange: setResults } = useFormField(form, "results");
  const resultError = useResultError(form, results);
  const rows = buildReviewRows(checklistItems, punchList, results);
  const groupKeys = results.map(({ itemId }) => buildResultGroupKey(itemId));
  const hasUnsentPhotos = useHasUnsentPhotos(job.id, groupKeys);

  function setResult(result: ResultValues): void {
    // Two photo fields can report a change before the next render, so `rows` may be stale.
    const currentRows = buildReviewRows(checklistItems, punchList, form.getValues("results"));
    setResults(replaceResult(currentRows, result));
  }

  function requestDecision(decision: QcDecision): void {
    if (hasUnsentPhotos) toast.show({ tone: "warning", message: t("qc.unsentPhotos") });
    else if (decision === "rejected") submitDecision(decision);
    else if (results.some(isFailure))
      toast.show({ tone: "warning", message: t("errors.approval_has_failures") });
    else setIsConfirmingApproval(true);
  }

  function submitDecision(decision: QcDecision): void {
    setIsConfirmingApproval(false);
    form.setValue("decision", decision);
    form.submit();
  }

  function reloadJob(): void {
    setVersion(job.version);
    form.clearError();
  }

  return {
    form,
    rows,
    resultError,
    setResult,
    passRemainingItems: () => setResults(passRemainingRows(rows)),
    pendingDecision: form.isSubmitting ? chosenDecision : null,
    requestDecision,
    isConfirmingApproval,
    confirmApproval: () => submitDecision("approved"),
    cancelApproval: () => setIsConfirmingApproval(false),
    hasJobChanged: job.version !== version,
    reloadJob,
  };
}
