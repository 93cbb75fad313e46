import type { Job } from "@ridgeboard/domain/jobs/job-routes";
import { movementRoutes } from "@ridgeboard/domain/movements/movement-routes";
import type { JobLine } from "@ridgeboard/domain/movements/movement-schemas";
import { arePlansEqual, getPlanLines } from "@ridgeboard/domain/movements/plan-lines";
import { useToast } from "@ridgeboard/ui/components/toast";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useApiForm } from "../../forms/use-api-form";
import { computeDraftCost, toRequestLine } from "./draft-lines";
import { getLiveWarehouses } from "./job-lines";
import { applyPlannedPrice, copyJobLines, createPlanValues } from "./plan-form";
import { type DraftLines, useDraftLines } from "./use-draft-lines";
import { useFormSync } from "./use-form-sync";

interface PlanController {
  readonly draft: DraftLines;
  readonly cost: string | null;
  readonly copyLines: (sourceLines: readonly JobLine[]) => void;
  /** Someone else has saved the plan since the user began to edit it. */
  readonly hasConflict: boolean;
  readonly keepOwnPlan: () => void;
  readonly takeSavedPlan: () => void;
}

export function usePlanController(job: Job, jobLines: JobLine[]): PlanController {
  const { t } = useTranslation();
  const toast = useToast();
  const currentValues = createPlanValues(jobLines);
  const form = useApiForm(movementRoutes.replacePlan, {
    defaultValues: currentValues,
    toInput: ({ lines, snapshot }) => ({
      params: { id: job.id },
      body: { lines: lines.map(toRequestLine), expectedLines: getPlanLines(snapshot) },
    }),
    onSuccess: () => {
      toast.show({ tone: "success", message: t("movements.plan.saved") });
      router.dismissTo(`/jobs/${job.id}`);
    },
  });
  const draft = useDraftLines(form);
  const hasPlanChanged = !arePlansEqual(getPlanLines(draft.snapshot), getPlanLines(jobLines));
  const hasConflict = useFormSync(form, currentValues, hasPlanChanged);

  return {
    draft,
    cost: computeDraftCost(draft.lines.map((line) => applyPlannedPrice(line, jobLines))),
    copyLines: (sourceLines) => draft.addLines(copyJobLines(sourceLines, getLiveWarehouses(job))),
    hasConflict,
    keepOwnPlan: () => form.setValue("snapshot", jobLines),
    takeSavedPlan: () => form.reset(currentValues),
  };
}
