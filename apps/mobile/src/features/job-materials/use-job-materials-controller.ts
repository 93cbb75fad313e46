import type { Job } from "@ridgeboard/domain/jobs/job-routes";
import { movementRoutes } from "@ridgeboard/domain/movements/movement-routes";
import { canEditPlan, canMoveMaterials } from "@ridgeboard/domain/movements/movement-rules";
import type { JobLine, JobMaterials } from "@ridgeboard/domain/movements/movement-schemas";
import { isPositive } from "@ridgeboard/domain/numbers/decimal";
import { useState } from "react";

import { useApiMutation } from "../../api/use-api-mutation";
import { type QueryStatus, useApiQuery } from "../../api/use-api-query";
import { useViewer } from "../../state/use-session";
import { createLineFromJobLine, type DraftLine } from "./draft-lines";
import { findLine } from "./job-lines";
import { useMovementFeedback } from "./use-movement-feedback";

type MaterialsSheet =
  | { readonly kind: "pick" }
  | { readonly kind: "pull"; readonly line: DraftLine }
  | { readonly kind: "returnPart"; readonly line: JobLine };

interface JobMaterialsController {
  readonly materials: QueryStatus<JobMaterials>;
  readonly canMove: boolean;
  readonly canPlan: boolean;
  readonly sheet: MaterialsSheet | null;
  readonly openSheet: (sheet: MaterialsSheet) => void;
  readonly closeSheet: () => void;
  readonly openPullSheet: (line: JobLine) => void;
  /** Returns the net quantity that is on screen. */
  readonly returnLine: (line: JobLine) => void;
  readonly isReturning: (line: JobLine) => boolean;
}

export function useJobMaterialsController(job: Job): JobMaterialsController {
  const viewer = useViewer();
  const params = { id: job.id };
  const materials = useApiQuery(movementRoutes.getJobMaterials, { params, query: {} });
  const confirmMovement = useMovementFeedback();
  const mutation = useApiMutation(movementRoutes.createMovement, { onSuccess: confirmMovement });
  const [sheet, setSheet] = useState<MaterialsSheet | null>(null);
  const pendingReturns = mutation.pendingInputs.map((input) => input.body);

  function returnLine({ materialId, warehouseId, netQuantity }: JobLine): void {
    void mutation.send({
      params,
      body: { type: "return", materialId, warehouseId, quantity: netQuantity },
    });
  }

  function openPullSheet(line: JobLine): void {
    const quantity = isPositive(line.remainingQuantity) ? line.remainingQuantity : "1";
    setSheet({ kind: "pull", line: createLineFromJobLine(line, quantity) });
  }

  return {
    materials,
    canMove: canMoveMaterials(viewer, job),
    canPlan: canEditPlan(viewer, job),
    sheet,
    openSheet: setSheet,
    closeSheet: () => setSheet(null),
    openPullSheet,
    returnLine,
    isReturning: (line) => findLine(pendingReturns, line) !== undefined,
  };
}
