import type { ImportField } from "@ridgeboard/domain/imports/import-rules";
import type { ImportItem } from "@ridgeboard/domain/imports/import-schemas";
import type { Column } from "@ridgeboard/ui/components/data-list";
import { ListRow } from "@ridgeboard/ui/components/list-row";
import { Table } from "@ridgeboard/ui/components/table";
import { Text } from "@ridgeboard/ui/components/text";
import { useIsWide } from "@ridgeboard/ui/theme";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "../../../i18n/use-format";
import { describeItemSource, formatChange, listShownChanges } from "../import-presentation";

const NUMERIC_FIELDS: readonly ImportField[] = ["unitPrice", "quantity", "minimumQuantity"];

interface PreviewItemsProps {
  readonly items: readonly ImportItem[];
}

/** The new or changed records of a preview. */
export function PreviewItems({ items }: PreviewItemsProps): ReactNode {
  if (useIsWide()) return <ItemTable items={items} />;
  return items.map((item) => <ItemRow key={item.row} item={item} />);
}

function ItemRow({ item }: { readonly item: ImportItem }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormat();
  return (
    <ListRow title={item.name} subtitle={describeItemSource(t, formatters, item)}>
      <View className="flex-row flex-wrap gap-x-6 gap-y-1 pt-1">
        {listShownChanges(item).map((change) => (
          <View key={change.field} className="max-w-full min-w-32">
            <Text variant="caption" tone="muted">
              {t(`imports.fields.${change.field}`)}
            </Text>
            <Text variant="strong" isTabular>
              {formatChange(t, formatters, change)}
            </Text>
          </View>
        ))}
      </View>
    </ListRow>
  );
}

/** Has a column for each field that any of `items` changes. */
function ItemTable({ items }: PreviewItemsProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormat();
  const changedFields = new Set(items.flatMap(listShownChanges).map(({ field }) => field));

  function createFieldColumn(field: ImportField): Column<ImportItem> {
    const align = NUMERIC_FIELDS.includes(field) ? "end" : "start";
    return {
      key: field,
      title: t(`imports.fields.${field}`),
      align,
      render: (item) => {
        const change = listShownChanges(item).find((candidate) => candidate.field === field);
        return (
          <Text align={align} isTabular>
            {change && formatChange(t, formatters, change)}
          </Text>
        );
      },
    };
  }

  const recordColumn: Column<ImportItem> = {
    key: "record",
    title: t("imports.preview.columns.record"),
    flex: 2,
    render: (item) => (
      <>
        <Text variant="strong">{item.name}</Text>
        <Text variant="caption" tone="muted">
          {describeItemSource(t, formatters, item)}
        </Text>
      </>
    ),
  };
  const columns = [recordColumn, ...[...changedFields].map(createFieldColumn)];
  return <Table columns={columns} items={items} getKey={({ row }) => row} />;
}
