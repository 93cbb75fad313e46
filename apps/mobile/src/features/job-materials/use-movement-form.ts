import type { StockKey } from "@ridgeboard/domain/inventory/ledger";
import { movementRoutes } from "@ridgeboard/domain/movements/movement-routes";
import type { MovementType } from "@ridgeboard/domain/movements/movement-schemas";

import { playErrorHaptic } from "../../device/haptics";
import { type ApiForm, useApiForm } from "../../forms/use-api-form";
import { useMovementFeedback } from "./use-movement-feedback";

interface MovementFormOptions {
  readonly jobId: string;
  readonly type: MovementType;
  readonly line: StockKey;
  readonly defaultQuantity: string;
  readonly onSaved: () => void;
}

export type MovementForm = ApiForm<{ quantity: string }>;

/** The form of one pull or one partial return. */
export function useMovementForm({
  jobId,
  type,
  line: { materialId, warehouseId },
  defaultQuantity,
  onSaved,
}: MovementFormOptions): MovementForm {
  const confirmMovement = useMovementFeedback();
  return useApiForm(movementRoutes.createMovement, {
    defaultValues: { quantity: defaultQuantity },
    toInput: ({ quantity }) => ({
      params: { id: jobId },
      body: { type, materialId, warehouseId, quantity },
    }),
    onSuccess: (result) => {
      confirmMovement(result);
      onSaved();
    },
    onError: playErrorHaptic,
  });
}
