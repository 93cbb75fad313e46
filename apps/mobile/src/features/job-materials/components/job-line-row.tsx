import type { JobLine } from "@ridgeboard/domain/movements/movement-schemas";
import { isPositive, isZero } from "@ridgeboard/domain/numbers/decimal";
import { Badge } from "@ridgeboard/ui/components/badge";
import { ListRow } from "@ridgeboard/ui/components/list-row";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../i18n/use-format";

interface JobLineRowProps {
  readonly line: JobLine;
  /** Whether the job has a plan, so that a line outside it is flagged. */
  readonly hasPlan?: boolean;
  readonly actions?: ReactNode;
}

export function JobLineRow({ line, hasPlan = false, actions }: JobLineRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormat();
  const { unit, warehouseName, plannedQuantity, overrunQuantity, supply } = line;

  function renderBadge(): ReactElement | null {
    if (supply && isPositive(supply.shortageQuantity)) {
      const quantity = formatQuantity(supply.shortageQuantity, unit);
      return <Badge tone="danger" label={t("movements.line.shortage", { quantity })} />;
    }
    if (isPositive(overrunQuantity)) {
      const amount = formatQuantity(overrunQuantity, unit);
      return <Badge tone="warning" label={t("movements.line.overrun", { amount })} />;
    }
    if (plannedQuantity !== null) return null;
    if (isZero(line.netQuantity)) return <Badge label={t("movements.line.allReturned")} />;
    return hasPlan ? <Badge tone="warning" label={t("movements.line.unplanned")} /> : null;
  }

  return (
    <ListRow
      title={line.materialName}
      subtitle={
        plannedQuantity === null
          ? warehouseName
          : t("movements.line.planned", {
              warehouseName,
              quantity: formatQuantity(plannedQuantity, unit),
            })
      }
      value={formatQuantity(line.netQuantity, unit)}
      valueCaption={formatMoney(line.cost)}
      badges={renderBadge()}
      actions={actions}
    />
  );
}
