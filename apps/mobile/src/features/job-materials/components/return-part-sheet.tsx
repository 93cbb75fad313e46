import type { JobLine } from "@ridgeboard/domain/movements/movement-schemas";
import { computeExcess } from "@ridgeboard/domain/movements/summarize-job-materials";
import { getSmallerDecimal, isDecimal } from "@ridgeboard/domain/numbers/decimal";
import { DetailRow } from "@ridgeboard/ui/components/detail-row";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../i18n/use-format";
import { useMovementForm } from "../use-movement-form";
import { MovementSheet } from "./movement-sheet";

interface ReturnPartSheetProps {
  readonly jobId: string;
  readonly line: JobLine;
  readonly onClose: () => void;
}

export function ReturnPartSheet({ jobId, line, onClose }: ReturnPartSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const { netQuantity, unit } = line;
  const form = useMovementForm({
    jobId,
    type: "return",
    line,
    defaultQuantity: getSmallerDecimal("1", netQuantity),
    onSaved: onClose,
  });
  const quantity = useWatch({ control: form.control, name: "quantity" });
  const keptQuantity = computeExcess(netQuantity, isDecimal(quantity) ? quantity : "0");

  return (
    <MovementSheet
      form={form}
      line={line}
      subtitle={t("movements.return.to", { name: line.warehouseName })}
      submitLabel={t("movements.return.submit")}
      maximumQuantity={netQuantity}
      onClose={onClose}
    >
      <DetailRow label={t("movements.return.out")} value={formatQuantity(netQuantity, unit)} />
      <DetailRow label={t("movements.return.kept")} value={formatQuantity(keptQuantity, unit)} />
    </MovementSheet>
  );
}
