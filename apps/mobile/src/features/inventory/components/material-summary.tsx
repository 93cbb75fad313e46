import type { Material } from "@ridgeboard/domain/inventory/material-routes";
import { getStockQuantity, getStockValue } from "@ridgeboard/domain/inventory/stock-rules";
import { Badge } from "@ridgeboard/ui/components/badge";
import { Card } from "@ridgeboard/ui/components/card";
import { DetailRow } from "@ridgeboard/ui/components/detail-row";
import { Divider } from "@ridgeboard/ui/components/divider";
import { Text } from "@ridgeboard/ui/components/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "../../../i18n/use-format";
import { getStockAlert } from "../stock-presentation";

export function MaterialSummary({ material }: { readonly material: Material }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormat();
  const alert = getStockAlert(t, material);
  return (
    <View className="gap-3">
      <Text variant="heading" selectable>
        {material.name}
      </Text>
      <Card>
        <View role="group" aria-label={t("inventory.inStock")}>
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <Text tone="muted">{t("inventory.inStock")}</Text>
            {alert && <Badge {...alert} />}
          </View>
          <Text variant="figure" isTabular>
            {formatQuantity(getStockQuantity(material), material.unit)}
          </Text>
        </View>
        <Divider />
        <DetailRow label={t("inventory.sku")} value={material.sku} />
        <DetailRow label={t("inventory.unitPrice")} value={formatMoney(material.unitPrice)} />
        <DetailRow label={t("inventory.stockValue")} value={formatMoney(getStockValue(material))} />
      </Card>
    </View>
  );
}
