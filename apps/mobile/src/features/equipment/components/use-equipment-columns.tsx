import type { EquipmentSortKey } from "@ridgeboard/domain/equipment/equipment-routes";
import type { Equipment } from "@ridgeboard/domain/equipment/equipment-schemas";
import type { Column } from "@ridgeboard/ui/components/data-list";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useShowsAllColumns } from "../../../components/use-shows-all-columns";
import { useFormat } from "../../../i18n/use-format";
import { ConditionBadge, StatusBadges } from "./equipment-badges";

const SECONDARY_COLUMN_KEYS: readonly EquipmentSortKey[] = ["serial", "warehouse"];

export function useEquipmentColumns(): Column<Equipment>[] {
  const { t } = useTranslation();
  const format = useFormat();
  const showsAllColumns = useShowsAllColumns();
  const columns: (Column<Equipment> & { key: EquipmentSortKey })[] = [
    { key: "name", title: t("common.fields.name"), flex: 1.5, render: ({ name }) => name },
    {
      key: "serial",
      title: t("equipment.fields.serial"),
      render: ({ serial }) => serial,
    },
    {
      key: "warehouse",
      title: t("common.fields.warehouse"),
      render: ({ warehouseName }) => warehouseName,
    },
    {
      key: "status",
      title: t("common.fields.status"),
      width: 156,
      render: (equipment) => (
        <View className="flex-row flex-wrap gap-1">
          <StatusBadges equipment={equipment} />
        </View>
      ),
    },
    {
      key: "condition",
      title: t("equipment.fields.condition"),
      width: 116,
      render: ({ condition }) => <ConditionBadge condition={condition} />,
    },
    {
      key: "holder",
      title: t("equipment.fields.holder"),
      render: ({ holderName }) => holderName,
    },
    {
      key: "expectedReturn",
      title: t("equipment.fields.dueBack"),
      width: 120,
      render: ({ expectedReturn }) => expectedReturn && format.formatCalendarDate(expectedReturn),
    },
  ];
  return columns
    .filter(({ key }) => showsAllColumns || !SECONDARY_COLUMN_KEYS.includes(key))
    .map((column) => ({ ...column, isSortable: true }));
}
