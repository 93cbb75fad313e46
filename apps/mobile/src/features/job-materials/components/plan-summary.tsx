import { computeExcess } from "@ridgeboard/domain/movements/summarize-job-materials";
import { isPositive } from "@ridgeboard/domain/numbers/decimal";
import { Badge } from "@ridgeboard/ui/components/badge";
import { Card } from "@ridgeboard/ui/components/card";
import { ProgressBar } from "@ridgeboard/ui/components/progress-bar";
import { Text } from "@ridgeboard/ui/components/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "../../../i18n/use-format";

interface PlanSummaryProps {
  readonly cost: string;
  readonly plannedCost: string;
}

export function PlanSummary({ cost, plannedCost }: PlanSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const overrun = computeExcess(cost, plannedCost);
  const isOverPlan = isPositive(overrun);
  const summary = t("movements.tab.costSummary", {
    cost: formatMoney(cost),
    plannedCost: formatMoney(plannedCost),
  });

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="strong" isTabular className="shrink">
          {summary}
        </Text>
        {isOverPlan && (
          <Badge
            tone="warning"
            label={t("movements.line.overrun", { amount: formatMoney(overrun) })}
          />
        )}
      </View>
      <ProgressBar
        label={summary}
        ratio={Number(cost) / Number(plannedCost)}
        tone={isOverPlan ? "warning" : "accent"}
      />
    </Card>
  );
}
