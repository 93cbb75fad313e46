import type { QcResult } from "@ridgeboard/domain/qc/qc-schemas";
import { ProgressBar } from "@ridgeboard/ui/components/progress-bar";
import { Text } from "@ridgeboard/ui/components/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getOpenItems } from "../qc-presentation";

export function PunchListProgress({
  punchList,
}: {
  readonly punchList: readonly QcResult[];
}): ReactElement {
  const { t } = useTranslation();
  const fixedCount = punchList.length - getOpenItems(punchList).length;
  return (
    <View className="gap-1">
      <Text variant="caption" tone="muted">
        {t("qc.punchList.progress", { fixed: fixedCount, total: punchList.length })}
      </Text>
      <ProgressBar
        label={t("qc.punchList.fixed")}
        ratio={fixedCount / punchList.length}
        tone="success"
      />
    </View>
  );
}
