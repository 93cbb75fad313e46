import type { EquipmentCondition } from "@ridgeboard/domain/equipment/equipment-schemas";
import type { ImportField } from "@ridgeboard/domain/imports/import-rules";
import type {
  ImportChange,
  ImportError,
  ImportItem,
} from "@ridgeboard/domain/imports/import-schemas";
import { ListRow } from "@ridgeboard/ui/components/list-row";
import { Text } from "@ridgeboard/ui/components/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getFieldErrorText } from "../../../i18n/error-text";
import { useFormat } from "../../../i18n/use-format";

export function ItemRow({ item }: { readonly item: ImportItem }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity, isolateText } = useFormat();
  const changes = item.changes.filter(({ field, previous }) => field !== "name" || previous);

  function formatValue(field: ImportField, value: string): string {
    if (field === "unitPrice") return formatMoney(value);
    if (field === "quantity" || field === "minimumQuantity") return formatQuantity(value);
    if (field === "condition") return t(`equipment.conditions.${value as EquipmentCondition}`);
    return isolateText(value);
  }

  function formatChange({ field, previous, value }: ImportChange): string {
    if (previous === undefined) return formatValue(field, value);
    return t("imports.preview.change", {
      previous: formatValue(field, previous),
      value: formatValue(field, value),
    });
  }

  return (
    <ListRow
      title={item.name}
      subtitle={[isolateText(item.key), t("imports.preview.row", { row: item.row })].join(
        t("common.separator"),
      )}
    >
      <View className="flex-row flex-wrap gap-x-6 gap-y-1 pt-1">
        {changes.map((change) => (
          <View key={change.field} className="max-w-full">
            <Text variant="caption" tone="muted">
              {t(`imports.fields.${change.field}`)}
            </Text>
            <Text variant="strong" isTabular>
              {formatChange(change)}
            </Text>
          </View>
        ))}
      </View>
    </ListRow>
  );
}

export function ErrorRow({ error }: { readonly error: ImportError }): ReactElement {
  const { t } = useTranslation();
  const { isolateText } = useFormat();
  const { row, column, field, value } = error;
  const subtitleParts = [field && t(`imports.fields.${field}`), value && isolateText(value)];

  return (
    <ListRow
      title={
        column ? t("imports.preview.cell", { row, column }) : t("imports.preview.row", { row })
      }
      subtitle={subtitleParts.filter(Boolean).join(": ")}
    >
      <Text variant="caption" tone="danger">
        {getFieldErrorText(t, error)}
      </Text>
    </ListRow>
  );
}
