import type { Equipment } from "@ridgeboard/domain/equipment/equipment-schemas";
import { IconTile } from "@ridgeboard/ui/components/icon-tile";
import { Text } from "@ridgeboard/ui/components/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { STATUS_TONES } from "../equipment-presentation";

export function EquipmentHeading({ equipment }: { readonly equipment: Equipment }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon="tool" tone={STATUS_TONES[equipment.status]} />
      <View className="flex-1">
        <Text variant="title">{equipment.name}</Text>
        <Text variant="caption" tone="muted" selectable>
          {t("equipment.serialValue", { serial: equipment.serial })}
        </Text>
      </View>
    </View>
  );
}
