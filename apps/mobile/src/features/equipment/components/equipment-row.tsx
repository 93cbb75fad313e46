import type { Equipment } from "@ridgeboard/domain/equipment/equipment-schemas";
import { ListRow } from "@ridgeboard/ui/components/list-row";
import { Text } from "@ridgeboard/ui/components/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../i18n/use-format";
import { describeDueDate } from "../equipment-presentation";
import { ConditionBadge, StatusBadges } from "./equipment-badges";

interface EquipmentRowProps {
  readonly equipment: Equipment;
  readonly onPress: () => void;
}

export function EquipmentRow({ equipment, onPress }: EquipmentRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { holderName, expectedReturn } = equipment;
  return (
    <ListRow
      title={equipment.name}
      subtitle={[equipment.serial, equipment.warehouseName]
        .map(format.isolateText)
        .join(t("common.separator"))}
      badges={
        <>
          <StatusBadges equipment={equipment} />
          <ConditionBadge condition={equipment.condition} />
        </>
      }
      onPress={onPress}
    >
      {holderName !== null && expectedReturn !== null && (
        <Text variant="caption">
          {t("equipment.list.holderLine", {
            name: holderName,
            due: describeDueDate(t, format, expectedReturn),
          })}
        </Text>
      )}
    </ListRow>
  );
}
