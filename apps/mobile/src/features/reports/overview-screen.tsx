import { reportRoutes } from "@ridgeboard/domain/reports/report-routes";
import { Screen } from "@ridgeboard/ui/components/screen";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useApiQuery } from "../../api/use-api-query";
import { useIsOnline } from "../../api/use-is-online";
import { JobTotalTiles } from "../../components/job-total-tiles";
import { QueryState } from "../../components/query-state";
import { ScreenHeader } from "../../navigation/screen-header";
import { useUrlFilters } from "../../navigation/use-url-filters";
import { JobStatusCard, QualityCard, ToolsCard } from "./components/donut-cards";
import { ExportButton } from "./components/export-button";
import { MonthlyCostCard } from "./components/monthly-cost-card";
import { OverviewSkeleton } from "./components/overview-skeleton";
import { RangeFilter } from "./components/range-filter";
import {
  CostliestJobsCard,
  CostliestMaterialsCard,
  StockValueCard,
} from "./components/ranking-cards";
import { CardRow } from "./components/report-card";
import { openReportJobs } from "./report-navigation";

export function OverviewScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { filters: range, setFilters: setRange } = useUrlFilters(reportRoutes.getOverview.query);
  const query = useApiQuery(
    reportRoutes.getOverview,
    { query: range },
    { keepsPreviousData: isOnline },
  );

  return (
    <>
      <ScreenHeader
        title={t("common.navigation.reports")}
        actions={<ExportButton range={range} />}
      />
      <Screen width="full" onRefresh={() => query.refetch()}>
        <View className="gap-4">
          <RangeFilter range={range} onChange={setRange} />
          <QueryState query={query} skeleton={<OverviewSkeleton />}>
            {(overview) => (
              <View
                aria-busy={query.isPlaceholderData}
                className={query.isPlaceholderData ? "gap-2 opacity-50" : "gap-2"}
              >
                <JobTotalTiles
                  totals={overview}
                  onJobsPress={(status) => openReportJobs({ ...range, status, sort: "number" })}
                  onCostPress={() => openReportJobs(range)}
                />
                <MonthlyCostCard overview={overview} range={range} />
                <CardRow>
                  <JobStatusCard overview={overview} range={range} />
                  <QualityCard overview={overview} range={range} />
                  <ToolsCard overview={overview} />
                </CardRow>
                <CardRow>
                  <CostliestJobsCard overview={overview} range={range} />
                  <CostliestMaterialsCard overview={overview} range={range} />
                  <StockValueCard overview={overview} />
                </CardRow>
              </View>
            )}
          </QueryState>
        </View>
      </Screen>
    </>
  );
}
