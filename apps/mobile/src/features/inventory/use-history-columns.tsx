import type { MaterialHistoryEntry } from "@ridgeboard/domain/inventory/material-routes";
import type { Column } from "@ridgeboard/ui/components/data-list";
import { Pressable } from "@ridgeboard/ui/components/pressable";
import { Text } from "@ridgeboard/ui/components/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../i18n/use-format";
import { openScreen } from "../../navigation/open-screen";
import { QuantityChange } from "./components/history-entry-row";
import { describeEntryType } from "./stock-presentation";

export function useHistoryColumns(unit: string): Column<MaterialHistoryEntry>[] {
  const { t } = useTranslation();
  const formatters = useFormat();
  return [
    {
      key: "type",
      title: t("inventory.history.columns.type"),
      flex: 1.6,
      render: (entry) => <EntryDescription entry={entry} />,
    },
    {
      key: "warehouse",
      title: t("common.fields.warehouse"),
      render: ({ warehouseName }) => warehouseName,
    },
    {
      key: "performedBy",
      title: t("inventory.history.columns.performedBy"),
      render: ({ performedByName }) => performedByName,
    },
    {
      key: "at",
      title: t("inventory.history.columns.at"),
      flex: 1.4,
      render: ({ at }) => formatters.formatDateTime(at),
    },
    {
      key: "quantityChange",
      title: t("inventory.quantity"),
      align: "end",
      render: (entry) => <QuantityChange entry={entry} unit={unit} />,
    },
    {
      key: "balance",
      title: t("inventory.history.columns.balance"),
      flex: 0.7,
      align: "end",
      render: ({ balanceAfter }) => formatters.formatQuantity(balanceAfter),
    },
  ];
}

function EntryDescription({ entry }: { readonly entry: MaterialHistoryEntry }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormat();
  const { job, note } = entry;
  const lines = (
    <>
      <Text variant="strong">{describeEntryType(t, formatters, entry)}</Text>
      {job && (
        <Text variant="caption" tone="accent">
          {job.title}
        </Text>
      )}
      {note !== "" && (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      )}
    </>
  );
  if (!job) return lines;
  return (
    <Pressable
      role="link"
      className="justify-center rounded-lg"
      onPress={() => openScreen(`/jobs/${job.id}`)}
    >
      {lines}
    </Pressable>
  );
}
