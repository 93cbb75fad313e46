import type { ImportProgress } from "@ridgeboard/domain/notifications/event-routes";
import { ProgressBar } from "@ridgeboard/ui/components/progress-bar";
import { Text } from "@ridgeboard/ui/components/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "../../../i18n/use-format";

/** The rest of the bar stands for the rows that the server writes. */
const UPLOAD_SHARE = 0.3;

interface ImportProgressBarProps {
  readonly sentRatio: number;
  readonly writeProgress: ImportProgress | null;
}

export function ImportProgressBar({
  sentRatio,
  writeProgress,
}: ImportProgressBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();

  function describePhase(): { label: string; ratio: number } {
    if (writeProgress) {
      const { writtenRowCount, totalRowCount } = writeProgress;
      return {
        label: t("imports.progress.saving", { writtenRowCount, totalRowCount }),
        ratio: UPLOAD_SHARE + ((1 - UPLOAD_SHARE) * writtenRowCount) / Math.max(totalRowCount, 1),
      };
    }
    if (sentRatio >= 1) return { label: t("imports.progress.checking"), ratio: UPLOAD_SHARE };
    return {
      label: t("imports.progress.sending", { percent: formatPercent(sentRatio) }),
      ratio: sentRatio * UPLOAD_SHARE,
    };
  }

  const { label, ratio } = describePhase();
  return (
    <View className="w-full gap-1">
      <Text variant="caption" tone="muted" isTabular>
        {label}
      </Text>
      <ProgressBar label={label} ratio={ratio} />
    </View>
  );
}
