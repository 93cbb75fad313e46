import type { Material } from "@ridgeboard/domain/inventory/material-routes";
import { isBelowMinimum } from "@ridgeboard/domain/inventory/stock-rules";
import { isZero } from "@ridgeboard/domain/numbers/decimal";
import { Badge } from "@ridgeboard/ui/components/badge";
import { ListRow } from "@ridgeboard/ui/components/list-row";
import { Section } from "@ridgeboard/ui/components/section";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../i18n/use-format";

export function StockLevelsSection({ material }: { readonly material: Material }): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const { stock, unit } = material;

  function describeMinimum(minimumQuantity: string): string | undefined {
    if (isZero(minimumQuantity)) return undefined;
    return t("inventory.detail.minimum", { quantity: formatQuantity(minimumQuantity, unit) });
  }

  return (
    <Section
      title={t("inventory.stockByWarehouse")}
      description={stock.length === 0 ? t("inventory.detail.notStocked") : undefined}
    >
      {stock.map((level) => (
        <ListRow
          key={level.warehouseId}
          title={level.warehouseName}
          subtitle={describeMinimum(level.minimumQuantity)}
          badges={isBelowMinimum(level) && <Badge tone="warning" label={t("inventory.lowStock")} />}
          value={formatQuantity(level.quantity, unit)}
        />
      ))}
    </Section>
  );
}
