import type { MovementResult } from "@ridgeboard/domain/movements/movement-schemas";
import { sumDecimals } from "@ridgeboard/domain/numbers/decimal";
import { useToast } from "@ridgeboard/ui/components/toast";
import { useTranslation } from "react-i18next";

import { playSuccessHaptic } from "../../device/haptics";
import { useFormat } from "../../i18n/use-format";

/** Returns a function that confirms a pull or a return with a haptic tick and a toast. */
export function useMovementFeedback(): (result: MovementResult) => void {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const toast = useToast();

  return ({ type, materialName, unit, movements }) => {
    const total = sumDecimals(movements.map((movement) => movement.quantity));
    const values = { name: materialName, quantity: formatQuantity(total, unit) };
    playSuccessHaptic();
    toast.show({ tone: "success", message: t(`movements.confirmations.${type}`, values) });
  };
}
