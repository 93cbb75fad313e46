import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { WriteIconButton } from "../../../components/write-button";

interface WarehouseActionsProps {
  readonly name: string;
  readonly onEdit?: () => void;
  readonly onArchive?: () => void;
}

export function WarehouseActions({ name, onEdit, onArchive }: WarehouseActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row">
      {onEdit && (
        <WriteIconButton
          icon="edit-2"
          tone="accent"
          label={t("warehouses.editNamed", { name })}
          onPress={onEdit}
        />
      )}
      {onArchive && (
        <WriteIconButton
          icon="archive"
          tone="muted"
          label={t("warehouses.archiveNamed", { name })}
          onPress={onArchive}
        />
      )}
    </View>
  );
}
