import type { Material } from "@ridgeboard/domain/inventory/material-routes";
import { getStockQuantity } from "@ridgeboard/domain/inventory/stock-rules";
import { Badge } from "@ridgeboard/ui/components/badge";
import { ListRow } from "@ridgeboard/ui/components/list-row";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../i18n/use-format";
import { getStockAlert } from "../stock-presentation";

interface MaterialRowProps {
  readonly material: Material;
  /** Shows this warehouse's stock instead of the total. */
  readonly warehouseId?: string;
  readonly isAdded?: boolean;
  readonly onPress?: () => void;
}

export function MaterialRow({
  material,
  warehouseId,
  isAdded = false,
  onPress,
}: MaterialRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormat();
  const { name, sku, unit, unitPrice } = material;
  const alert = getStockAlert(t, material, warehouseId);
  const quantity = formatQuantity(getStockQuantity(material, warehouseId), unit);
  return (
    <ListRow
      title={name}
      subtitle={sku}
      badges={alert && <Badge {...alert} />}
      value={isAdded ? t("inventory.picker.added") : quantity}
      valueTone={isAdded ? "success" : undefined}
      valueCaption={formatMoney(unitPrice)}
      onPress={onPress}
    />
  );
}
