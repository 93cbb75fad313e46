import { hasErrorCode } from "@ridgeboard/domain/errors/api-error";
import { type Job, jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { useToast } from "@ridgeboard/ui/components/toast";
import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useWarehouseOptions } from "../../api/use-warehouse-options";
import { useApiForm } from "../../forms/use-api-form";
import { getErrorText } from "../../i18n/error-text";
import { useServices } from "../../state/services-context";
import { useDraftUploads } from "../documents";
import { returnToJob } from "../jobs";
import {
  buildJobFields,
  type JobFormValues,
  mergeById,
  rebaseValues,
  type WarehouseChoice,
} from "./job-form";
import { buildEditBase, useJobDraft } from "./use-job-draft";
import { useWizardNavigation, type WizardNavigation } from "./use-wizard-navigation";
import type { WizardStepProps } from "./wizard-step-props";

interface JobWizardController extends WizardStepProps, WizardNavigation {
  readonly isDraftRestored: boolean;
  readonly discardChanges: () => void;
  /** "resolved" lasts from the reload until the next save. */
  readonly conflict: "none" | "open" | "reloading" | "resolved";
  readonly reloadJob: () => Promise<void>;
}

/** Drives the wizard for a new job, or for an edit when `job` is given. */
export function useJobWizardController(
  job: Job | undefined,
  requestedStepKey: string | undefined,
): JobWizardController {
  const { t } = useTranslation();
  const toast = useToast();
  const { api } = useServices();
  const { restoredDraft, currentBase, storeDraft, discardDraft } = useJobDraft(job);
  const [base, setBase] = useState(restoredDraft?.base ?? currentBase);
  const [conflict, setConflict] = useState<JobWizardController["conflict"]>("none");
  const [idempotencyKey, setIdempotencyKey] = useState(
    () => restoredDraft?.idempotencyKey ?? randomUUID(),
  );
  const [isSaved, setIsSaved] = useState(false);
  const attachments = useDraftUploads(`wizard:${job?.id ?? "new"}`);

  const liveWarehouses = useWarehouseOptions();
  const warehouseChoices =
    liveWarehouses.data && mergeById<WarehouseChoice>(liveWarehouses.data, job?.warehouses ?? []);

  const form = useApiForm(job ? jobRoutes.updateJob : jobRoutes.createJob, {
    defaultValues: restoredDraft?.values ?? base.values,
    idempotencyKey: job ? undefined : idempotencyKey,
    toInput: (values: JobFormValues) => {
      const fields = buildJobFields(values, warehouseChoices);
      if (!job) return { body: fields };
      return { params: { id: job.id }, body: { ...fields, version: base.version } };
    },
    onSuccess: (savedJob) => {
      setIsSaved(true);
      discardDraft();
      toast.show({
        tone: "success",
        message: t(job ? "common.forms.changesSaved" : "jobs.wizard.created"),
      });
      attachments.submitUploads(savedJob.id);
      returnToJob(savedJob.id, attachments.uploads.length > 0 ? "documents" : undefined);
    },
    onError: (error) => {
      setConflict(hasErrorCode(error, "version_conflict") ? "open" : "none");
      if (hasErrorCode(error, "idempotency_key_reused")) setIdempotencyKey(randomUUID());
    },
  });
  const navigation = useWizardNavigation(form, requestedStepKey ?? restoredDraft?.stepKey);

  const watchedValues = useWatch({ control: form.control });
  const stepKey = navigation.step.key;
  const storeCurrentDraft = useEffectEvent(() =>
    storeDraft({ base, values: form.getValues(), stepKey, idempotencyKey }),
  );
  useEffect(() => {
    if (!isSaved) storeCurrentDraft();
  }, [isSaved, base, watchedValues, stepKey, idempotencyKey]);

  function discardChanges(): void {
    discardDraft();
    attachments.discardUploads();
    setBase(currentBase);
    setIdempotencyKey(randomUUID());
    if (conflict === "open") setConflict("resolved");
    form.reset(currentBase.values);
    navigation.goToStep("details");
  }

  async function reloadJob(): Promise<void> {
    if (!job) return;
    setConflict("reloading");
    try {
      const latestBase = buildEditBase(
        await api.send(jobRoutes.getJob, { params: { id: job.id } }),
      );
      form.reset(rebaseValues(base.values, form.getValues(), latestBase.values));
      setBase(latestBase);
      setConflict("resolved");
    } catch (error) {
      toast.show({ tone: "danger", message: getErrorText(t, error) });
      setConflict("open");
    }
  }

  return {
    ...navigation,
    job,
    form,
    attachments,
    warehouses: { ...liveWarehouses, data: warehouseChoices },
    isDraftRestored: restoredDraft !== undefined,
    discardChanges,
    conflict,
    reloadJob,
  };
}
