import type { Material } from "@ridgeboard/domain/inventory/material-routes";
import { Card } from "@ridgeboard/ui/components/card";
import { Icon } from "@ridgeboard/ui/components/icon";
import { Text } from "@ridgeboard/ui/components/text";
import { useHasLargeText } from "@ridgeboard/ui/theme";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { listStockOperations } from "../stock-operations";

interface StockOperationButtonsProps {
  readonly material: Material;
  readonly warehouseCount: number;
}

export function StockOperationButtons({
  material,
  warehouseCount,
}: StockOperationButtonsProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const onlyWarehouseId = material.stock.length === 1 ? material.stock[0]?.warehouseId : undefined;
  const params = { materialId: material.id, warehouseId: onlyWarehouseId };
  return (
    <View className="flex-row flex-wrap gap-2">
      {listStockOperations(warehouseCount).map(({ name, icon, path }) => (
        <Card
          key={name}
          className={`grow items-center py-3 ${hasLargeText ? "basis-full flex-row gap-3" : "basis-20 gap-1 px-2"}`}
          onPress={() => router.push({ pathname: path, params })}
        >
          <Icon name={icon} tone="accent" />
          <Text variant="label" tone="accent" align="center">
            {t(`stock.${name}.action`)}
          </Text>
        </Card>
      ))}
    </View>
  );
}
