import { hasErrorCode } from "@ridgeboard/domain/errors/api-error";
import { getLineFieldPath } from "@ridgeboard/domain/inventory/assert-lines";
import { movementRoutes } from "@ridgeboard/domain/movements/movement-routes";
import type { JobLine } from "@ridgeboard/domain/movements/movement-schemas";
import { useToast } from "@ridgeboard/ui/components/toast";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { playErrorHaptic, playSuccessHaptic } from "../../device/haptics";
import { type ApiForm, useApiForm } from "../../forms/use-api-form";
import { computeDraftCost, type DraftValues } from "./draft-lines";
import { haveLinesChanged } from "./job-lines";
import {
  applyCurrentSupply,
  buildLoadInput,
  createLoadValues,
  isShortLine,
  limitToAvailable,
  rebaseLoadValues,
  type ShortLine,
} from "./load-form";
import { type DraftLines, useDraftLines } from "./use-draft-lines";
import { useFormSync } from "./use-form-sync";

interface LoadController {
  readonly draft: DraftLines;
  readonly cost: string | null;
  readonly shortLines: readonly ShortLine[];
  readonly acceptAvailable: () => void;
  /** The job's lines have changed since the user began to edit the list. */
  readonly isOutdated: boolean;
  readonly updateLines: () => void;
}

export function useLoadController(jobId: string, jobLines: JobLine[]): LoadController {
  const { t } = useTranslation();
  const toast = useToast();
  const currentValues = createLoadValues(jobLines);
  const form: ApiForm<DraftValues> = useApiForm(movementRoutes.createLoad, {
    defaultValues: currentValues,
    toInput: (values) => buildLoadInput(jobId, values),
    onSuccess: ({ movements }) => {
      playSuccessHaptic();
      toast.show({
        tone: "success",
        message: t("movements.load.done", { count: movements.length }),
      });
      router.dismissTo(`/jobs/${jobId}`);
    },
    onError: (error) => {
      playErrorHaptic();
      storeAvailableQuantities(form, error);
    },
  });
  const draft = useDraftLines(form);
  const isOutdated = useFormSync(form, currentValues, haveLinesChanged(draft.snapshot, jobLines));
  const lines = draft.lines.map((line) => applyCurrentSupply(line, jobLines));

  function updateLines(): void {
    const values = rebaseLoadValues(form.getValues(), jobLines);
    form.setValue("snapshot", values.snapshot);
    draft.replaceLines(values.lines);
  }

  return {
    draft: { ...draft, lines },
    cost: computeDraftCost(lines),
    shortLines: lines.filter(isShortLine),
    acceptAvailable: () => draft.replaceLines(limitToAvailable(lines)),
    isOutdated,
    updateLines,
  };
}

/** A refusal is the only source of current stock for a line that the job does not have yet. */
function storeAvailableQuantities(form: ApiForm<DraftValues>, error: Error): void {
  if (!hasErrorCode(error, "insufficient_stock")) return;
  form.getValues("lines").forEach((line, index) => {
    const available = error.fields?.[getLineFieldPath(line, index)]?.values?.available;
    if (available !== undefined)
      form.setValue(`lines.${index}.availableQuantity`, String(available));
  });
}
