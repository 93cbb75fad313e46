import type { EquipmentSortKey } from "@ridgeboard/domain/equipment/equipment-routes";
import type { Equipment } from "@ridgeboard/domain/equipment/equipment-schemas";
import type { Column } from "@ridgeboard/ui/components/data-list";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "../../../i18n/use-format";
import { ConditionBadge, StatusBadges } from "./equipment-badges";

export function useEquipmentColumns(): Column<Equipment>[] {
  const { t } = useTranslation();
  const format = useFormat();
  const columns: (Column<Equipment> & { key: EquipmentSortKey })[] = [
    { key: "name", title: t("equipment.fields.name"), flex: 2, render: ({ name }) => name },
    {
      key: "serial",
      title: t("equipment.fields.serial"),
      flex: 1.2,
      render: ({ serial }) => serial,
    },
    {
      key: "warehouse",
      title: t("equipment.fields.warehouse"),
      flex: 1.1,
      render: ({ warehouseName }) => warehouseName,
    },
    {
      key: "status",
      title: t("equipment.fields.status"),
      flex: 1.5,
      render: (equipment) => (
        <View className="flex-row flex-wrap gap-1">
          <StatusBadges equipment={equipment} />
        </View>
      ),
    },
    {
      key: "condition",
      title: t("equipment.fields.condition"),
      flex: 1.1,
      render: ({ condition }) => <ConditionBadge condition={condition} />,
    },
    {
      key: "holder",
      title: t("equipment.fields.holder"),
      flex: 1.2,
      render: ({ holderName }) => holderName,
    },
    {
      key: "expectedReturn",
      title: t("equipment.fields.dueBack"),
      flex: 1.1,
      render: ({ expectedReturn }) => expectedReturn && format.formatCalendarDate(expectedReturn),
    },
  ];
  return columns.map((column) => ({ ...column, isSortable: true }));
}
