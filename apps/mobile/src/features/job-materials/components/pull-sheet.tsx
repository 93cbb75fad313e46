import { materialRoutes } from "@ridgeboard/domain/inventory/material-routes";
import { DetailRow } from "@ridgeboard/ui/components/detail-row";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useApiQuery } from "../../../api/use-api-query";
import { useFormat } from "../../../i18n/use-format";
import { computeDraftCost, createLineFromMaterial, type DraftLine } from "../draft-lines";
import { useMovementForm } from "../use-movement-form";
import { MovementSheet } from "./movement-sheet";

interface PullSheetProps {
  readonly jobId: string;
  readonly line: DraftLine;
  readonly onClose: () => void;
}

export function PullSheet({ jobId, line, onClose }: PullSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormat();
  const form = useMovementForm({
    jobId,
    type: "pull",
    line,
    defaultQuantity: line.quantity,
    onSaved: onClose,
  });
  const quantity = useWatch({ control: form.control, name: "quantity" });
  const { availableQuantity, unitPrice } = useCurrentLine(line);
  const cost = computeDraftCost([{ quantity: quantity || "0", unitPrice }]);

  return (
    <MovementSheet
      form={form}
      line={line}
      subtitle={t("movements.pull.from", { name: line.warehouseName })}
      submitLabel={t("movements.pull.submit")}
      maximumQuantity={availableQuantity ?? undefined}
      onClose={onClose}
    >
      {availableQuantity !== null && (
        <DetailRow
          label={t("movements.pull.inStock")}
          value={formatQuantity(availableQuantity, line.unit)}
        />
      )}
      {unitPrice !== null && (
        <DetailRow label={t("inventory.unitPrice")} value={formatMoney(unitPrice)} />
      )}
      {cost !== null && (
        <DetailRow label={t("movements.pull.addedCost")} value={formatMoney(cost)} />
      )}
    </MovementSheet>
  );
}

/** Follows the material's stock and price while the sheet is open. */
function useCurrentLine(line: DraftLine): DraftLine {
  const { data: material } = useApiQuery(materialRoutes.getMaterial, {
    params: { id: line.materialId },
  });
  const warehouse = { id: line.warehouseId, name: line.warehouseName };
  return material ? createLineFromMaterial(material, warehouse) : line;
}
