import type { MaterialHistoryEntry } from "@ridgeboard/domain/inventory/material-routes";
import { isPositive } from "@ridgeboard/domain/numbers/decimal";
import { Card } from "@ridgeboard/ui/components/card";
import { Text } from "@ridgeboard/ui/components/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "../../../i18n/use-format";
import { openScreen } from "../../../navigation/open-screen";
import { describeEntryType, formatQuantityChange } from "../stock-presentation";

const LINE_CLASSES = "flex-row flex-wrap items-center justify-between gap-x-3";

interface HistoryEntryRowProps {
  readonly entry: MaterialHistoryEntry;
  readonly unit: string;
}

export function HistoryEntryRow({ entry, unit }: HistoryEntryRowProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormat();
  const { job, note } = entry;
  const balance = formatters.formatQuantity(entry.balanceAfter);
  const title = describeEntryType(t, formatters, entry);

  return (
    <View role="group" aria-label={title}>
      <Card
        className="gap-0.5 py-3"
        onPress={job ? () => openScreen(`/jobs/${job.id}`) : undefined}
      >
        <View className={LINE_CLASSES}>
          <Text variant="rowTitle">{title}</Text>
          <QuantityChange entry={entry} unit={unit} />
        </View>
        {job && <Text tone="accent">{job.title}</Text>}
        {note !== "" && <Text>{note}</Text>}
        <CaptionLine
          start={entry.warehouseName}
          end={t("inventory.history.balance", { quantity: balance })}
        />
        <CaptionLine start={entry.performedByName} end={formatters.formatDateTime(entry.at)} />
      </Card>
    </View>
  );
}

export function QuantityChange({ entry, unit }: HistoryEntryRowProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormat();
  const { quantityChange } = entry;
  return (
    <Text
      variant="strong"
      tone={isPositive(quantityChange) ? "success" : "neutral"}
      align="end"
      isTabular
    >
      {formatQuantityChange(t, formatters, quantityChange, unit)}
    </Text>
  );
}

function CaptionLine({
  start,
  end,
}: {
  readonly start: string;
  readonly end: string;
}): ReactElement {
  return (
    <View className={LINE_CLASSES}>
      <Text variant="caption" tone="muted">
        {start}
      </Text>
      <Text variant="caption" tone="muted" isTabular>
        {end}
      </Text>
    </View>
  );
}
