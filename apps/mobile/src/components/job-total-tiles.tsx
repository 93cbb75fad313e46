import type { Dashboard } from "@ridgeboard/domain/dashboard/dashboard-routes";
import { StatGrid } from "@ridgeboard/ui/components/stat-grid";
import { StatTile } from "@ridgeboard/ui/components/stat-tile";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../i18n/use-format";

type StatusFilter = "active" | "completed";

interface JobTotalTilesProps {
  readonly totals: Pick<Dashboard, "totalJobs" | "activeJobs" | "completedJobs" | "overallCost">;
  readonly onJobsPress?: (status?: StatusFilter) => void;
  readonly onCostPress: () => void;
}

/** The four tiles of the dashboard and of the overview. */
export function JobTotalTiles({
  totals,
  onJobsPress,
  onCostPress,
}: JobTotalTilesProps): ReactElement {
  const { t } = useTranslation();
  const { formatInteger, formatMoney } = useFormat();
  const costText = totals.overallCost && formatMoney(totals.overallCost);
  const isCompact = costText === undefined;

  function createPressHandler(status?: StatusFilter): (() => void) | undefined {
    return onJobsPress && (() => onJobsPress(status));
  }

  return (
    <StatGrid longestValue={costText ?? formatInteger(totals.totalJobs)}>
      <StatTile
        icon="clipboard"
        tone="neutral"
        label={t("dashboard.totalJobs")}
        value={formatInteger(totals.totalJobs)}
        isCompact={isCompact}
        onPress={createPressHandler()}
      />
      <StatTile
        icon="activity"
        tone="accent"
        label={t("dashboard.activeJobs")}
        value={formatInteger(totals.activeJobs)}
        isCompact={isCompact}
        onPress={createPressHandler("active")}
      />
      <StatTile
        icon="check-circle"
        tone="success"
        label={t("dashboard.completedJobs")}
        value={formatInteger(totals.completedJobs)}
        isCompact={isCompact}
        onPress={createPressHandler("completed")}
      />
      {costText !== undefined && (
        <StatTile
          icon="pie-chart"
          tone="warning"
          label={t("dashboard.overallCost")}
          value={costText}
          onPress={onCostPress}
        />
      )}
    </StatGrid>
  );
}
