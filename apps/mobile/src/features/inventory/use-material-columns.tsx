import type { Material } from "@ridgeboard/domain/inventory/material-routes";
import { getStockQuantity, getStockValue } from "@ridgeboard/domain/inventory/stock-rules";
import { Badge } from "@ridgeboard/ui/components/badge";
import type { Column } from "@ridgeboard/ui/components/data-list";
import { Text } from "@ridgeboard/ui/components/text";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useShowsAllColumns } from "../../components/use-shows-all-columns";
import { useFormat } from "../../i18n/use-format";
import { getStockAlert } from "./stock-presentation";

/** The figures are for `warehouseId`, or for all warehouses without it. */
export function useMaterialColumns(warehouseId: string | undefined): Column<Material>[] {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormat();
  const showsAllColumns = useShowsAllColumns();
  const columns: Column<Material>[] = [
    {
      key: "name",
      title: t("common.fields.name"),
      flex: 2.6,
      isSortable: true,
      render: (material) => {
        const alert = getStockAlert(t, material, warehouseId);
        return (
          <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
            <Text variant="strong" numberOfLines={2}>
              {material.name}
            </Text>
            {alert && <Badge {...alert} />}
          </View>
        );
      },
    },
    {
      key: "sku",
      title: t("inventory.sku"),
      isSortable: true,
      render: ({ sku }) => sku,
    },
    {
      key: "quantity",
      title: t("inventory.inStock"),
      flex: 1.2,
      align: "end",
      isSortable: true,
      render: (material) => formatQuantity(getStockQuantity(material, warehouseId), material.unit),
    },
    {
      key: "unitPrice",
      title: t("inventory.unitPrice"),
      width: 124,
      align: "end",
      isSortable: true,
      render: ({ unitPrice }) => formatMoney(unitPrice),
    },
    {
      key: "value",
      title: t("inventory.stockValue"),
      width: 148,
      align: "end",
      render: (material) => formatMoney(getStockValue(material, warehouseId)),
    },
  ];
  return columns.filter(({ key }) => showsAllColumns || key !== "value");
}
