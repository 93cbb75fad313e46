import { qcRoutes } from "@ridgeboard/domain/qc/qc-routes";
import type { QcResult } from "@ridgeboard/domain/qc/qc-schemas";
import { useToast } from "@ridgeboard/ui/components/toast";
import { useTranslation } from "react-i18next";

import { useApiMutation } from "../../api/use-api-mutation";
import { type ApiForm, useApiForm } from "../../forms/use-api-form";
import { useDraft } from "../../state/use-draft";
import { useFormChanges } from "./use-form-changes";
import { useHasUnsentPhotos } from "./use-unsent-photos";

interface FixValues {
  note: string;
  photoIds: string[];
}

interface FixController {
  readonly form: ApiForm<FixValues>;
  readonly groupKey: string;
  readonly submitFix: () => void;
}

interface ReopenController {
  readonly isReopening: boolean;
  readonly reopenItem: () => void;
}

const EMPTY_VALUES: FixValues = { note: "", photoIds: [] };

export function useFixController(jobId: string, resultId: string): FixController {
  const { t } = useTranslation();
  const toast = useToast();
  const fixKey = buildFixKey(resultId);
  const hasUnsentPhotos = useHasUnsentPhotos(jobId, [fixKey]);
  const { draft, saveDraft, clearDraft } = useDraft<FixValues>(fixKey);
  const form = useApiForm(qcRoutes.createFix, {
    defaultValues: draft ?? EMPTY_VALUES,
    toInput: (body) => ({ params: { id: jobId, resultId }, body }),
    onSuccess: clearDraft,
  });
  useFormChanges(form, saveDraft);

  function submitFix(): void {
    if (hasUnsentPhotos) toast.show({ tone: "warning", message: t("qc.unsentPhotos") });
    else form.submit();
  }

  return { form, groupKey: fixKey, submitFix };
}

/** Reopening moves the fix's note and photos into the form's draft, so it can be undone. */
export function useReopenController(
  jobId: string,
  { id: resultId, fix }: QcResult,
): ReopenController {
  const { saveDraft } = useDraft<FixValues>(buildFixKey(resultId));
  const mutation = useApiMutation(qcRoutes.deleteFix);

  function reopenItem(): void {
    if (fix) saveDraft({ note: fix.note, photoIds: fix.photos.map(({ id }) => id) });
    void mutation.send({ params: { id: jobId, resultId } });
  }

  return { isReopening: mutation.isPending, reopenItem };
}

function buildFixKey(resultId: string): string {
  return `qc-fix:${resultId}`;
}
