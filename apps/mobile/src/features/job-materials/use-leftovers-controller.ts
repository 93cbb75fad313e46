import type { JobSummary } from "@ridgeboard/domain/jobs/job-routes";
import { movementRoutes } from "@ridgeboard/domain/movements/movement-routes";
import { canMoveMaterials } from "@ridgeboard/domain/movements/movement-rules";
import type { JobLine } from "@ridgeboard/domain/movements/movement-schemas";
import { useToast } from "@ridgeboard/ui/components/toast";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { playSuccessHaptic } from "../../device/haptics";
import { type ApiForm, useApiForm } from "../../forms/use-api-form";
import { useViewer } from "../../state/use-session";
import { toRequestLine } from "./draft-lines";
import { findLine, getOutstandingLines, haveLinesChanged } from "./job-lines";
import { useFormSync } from "./use-form-sync";

interface LeftoverLine extends JobLine {
  /** The unused quantity, as typed. */
  readonly quantity: string;
}

interface LeftoverValues {
  readonly version: number;
  readonly lines: LeftoverLine[];
}

interface LeftoversController {
  readonly form: ApiForm<LeftoverValues>;
  readonly lines: readonly LeftoverLine[];
  readonly canReturn: boolean;
  /** The job or its lines have changed since the user began to enter quantities. */
  readonly isOutdated: boolean;
  /** Takes over the current job and lines, and keeps the typed quantities. */
  readonly updateLines: () => void;
}

export function useLeftoversController(
  job: JobSummary,
  jobLines: readonly JobLine[],
  onSent: () => void,
): LeftoversController {
  const { t } = useTranslation();
  const toast = useToast();
  const viewer = useViewer();
  const outstandingLines = getOutstandingLines(jobLines);
  const currentValues = createLeftoverValues(job, outstandingLines, []);
  const form = useApiForm(movementRoutes.returnLeftovers, {
    defaultValues: currentValues,
    toInput: ({ version, lines }) => ({
      params: { id: job.id },
      body: {
        version,
        lines: lines.map((line) => ({
          ...toRequestLine(line),
          quantity: line.quantity || "0",
          expectedNetQuantity: line.netQuantity,
        })),
      },
    }),
    onSuccess: () => {
      playSuccessHaptic();
      toast.show({ tone: "success", message: t("movements.leftovers.sent") });
      onSent();
    },
  });
  const [version, lines] = useWatch({ control: form.control, name: ["version", "lines"] });
  const hasJobChanged = version !== job.version || haveLinesChanged(lines, outstandingLines);
  const isOutdated = useFormSync(form, currentValues, hasJobChanged);

  function updateLines(): void {
    form.reset(createLeftoverValues(job, outstandingLines, lines), { keepDefaultValues: true });
  }

  return { form, lines, canReturn: canMoveMaterials(viewer, job), isOutdated, updateLines };
}

function createLeftoverValues(
  { version }: JobSummary,
  outstandingLines: readonly JobLine[],
  typedLines: readonly LeftoverLine[],
): LeftoverValues {
  const lines = outstandingLines.map((line) => ({
    ...line,
    quantity: findLine(typedLines, line)?.quantity ?? "0",
  }));
  return { version, lines };
}
