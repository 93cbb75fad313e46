import type { Dashboard } from "@ridgeboard/domain/dashboard/dashboard-routes";
import { StatGrid } from "@ridgeboard/ui/components/stat-grid";
import { StatTile } from "@ridgeboard/ui/components/stat-tile";
import { type Href, router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../i18n/use-format";
import { openScreen } from "../../../navigation/open-screen";

interface JobTilesProps {
  readonly dashboard: Dashboard;
  readonly canViewJobs: boolean;
}

export function JobTiles({ dashboard, canViewJobs }: JobTilesProps): ReactElement {
  const { t } = useTranslation();
  const { formatInteger, formatMoney } = useFormat();
  const isCompact = dashboard.overallCost === undefined;

  function createPressHandler(path: Href): (() => void) | undefined {
    return canViewJobs ? () => router.navigate(path) : undefined;
  }

  return (
    <StatGrid>
      <StatTile
        icon="briefcase"
        tone="neutral"
        label={t("dashboard.totalJobs")}
        value={formatInteger(dashboard.totalJobs)}
        isCompact={isCompact}
        onPress={createPressHandler("/jobs")}
      />
      <StatTile
        icon="activity"
        tone="accent"
        label={t("dashboard.activeJobs")}
        value={formatInteger(dashboard.activeJobs)}
        isCompact={isCompact}
        onPress={createPressHandler("/jobs?status=active")}
      />
      <StatTile
        icon="check-circle"
        tone="success"
        label={t("dashboard.completedJobs")}
        value={formatInteger(dashboard.completedJobs)}
        isCompact={isCompact}
        onPress={createPressHandler("/jobs?status=completed")}
      />
      {dashboard.overallCost !== undefined && (
        <StatTile
          icon="pie-chart"
          tone="warning"
          label={t("dashboard.overallCost")}
          value={formatMoney(dashboard.overallCost)}
          onPress={() => openScreen("/settings/reports")}
        />
      )}
    </StatGrid>
  );
}
