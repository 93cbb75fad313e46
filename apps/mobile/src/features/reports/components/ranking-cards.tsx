import { materialRoutes } from "@ridgeboard/domain/inventory/material-routes";
import { isZero, sumDecimals } from "@ridgeboard/domain/numbers/decimal";
import { RANKING_SIZE } from "@ridgeboard/domain/reports/report-routes";
import { Button } from "@ridgeboard/ui/components/button";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../i18n/use-format";
import { openScreen } from "../../../navigation/open-screen";
import { useCanCall } from "../../../state/use-session";
import { openJob } from "../../jobs";
import { BarChart } from "../charts/bar-chart";
import { describeRange } from "../range-presets";
import { openReportMovements } from "../report-navigation";
import { type OverviewProps, type RangedOverviewProps, ReportCard } from "./report-card";

export function CostliestJobsCard({ overview, range }: RangedOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatCalendarDate } = useFormat();
  return (
    <ReportCard
      title={t("reports.costliestJobs")}
      description={describeRange(t, range, formatCalendarDate)}
    >
      <BarChart
        emptyMessage={t("reports.noMaterialCost")}
        figures={overview.costliestJobs.map((job) => ({
          key: job.id,
          label: job.title,
          caption: job.customerName,
          text: formatMoney(job.cost),
          magnitude: Number(job.cost),
          onPress: () => openJob(job.id),
        }))}
      />
    </ReportCard>
  );
}

export function CostliestMaterialsCard({ overview, range }: RangedOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity, formatCalendarDate } = useFormat();
  return (
    <ReportCard
      title={t("reports.costliestMaterials")}
      description={describeRange(t, range, formatCalendarDate)}
    >
      <BarChart
        emptyMessage={t("reports.noMaterialCost")}
        figures={overview.costliestMaterials.map((material) => ({
          key: material.id,
          label: material.name,
          caption: formatQuantity(material.quantity, material.unit),
          text: formatMoney(material.cost),
          magnitude: Number(material.cost),
          onPress: () => openReportMovements({ ...range, materialId: material.id }),
        }))}
      />
    </ReportCard>
  );
}

export function StockValueCard({ overview }: OverviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormat();
  const canViewInventory = useCanCall(materialRoutes.listMaterials);
  const [isExpanded, setIsExpanded] = useState(false);
  const warehouses = overview.stockByWarehouse;
  const visibleWarehouses = isExpanded ? warehouses : warehouses.slice(0, RANKING_SIZE);
  const total = sumDecimals(warehouses.map(({ value }) => value));

  function describeShare(value: string): string | undefined {
    if (isZero(total)) return undefined;
    return t("reports.stock.share", { percent: formatPercent(Number(value) / Number(total)) });
  }

  return (
    <ReportCard
      title={t("reports.stock.title")}
      description={t("reports.stock.description", { total: formatMoney(total) })}
    >
      <BarChart
        emptyMessage={t("reports.stock.empty")}
        figures={visibleWarehouses.map(({ id, name, value }) => ({
          key: id,
          label: name,
          caption: describeShare(value),
          text: formatMoney(value),
          magnitude: Number(value),
          onPress: canViewInventory ? () => openScreen(`/inventory?warehouseId=${id}`) : undefined,
        }))}
      />
      {visibleWarehouses.length < warehouses.length && (
        <Button
          variant="ghost"
          label={t("common.actions.showMore")}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ReportCard>
  );
}
