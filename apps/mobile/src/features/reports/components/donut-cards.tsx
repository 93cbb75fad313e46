import { JOB_STATUS_TONES } from "@ridgeboard/domain/jobs/job-status-tones";
import { hasPermission } from "@ridgeboard/domain/permissions/permissions";
import type { Tone } from "@ridgeboard/ui/theme";
import type { Href } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../i18n/use-format";
import { openScreen } from "../../../navigation/open-screen";
import { useViewer } from "../../../state/use-session";
import { DonutChart, type DonutFigure } from "../charts/donut-chart";
import { openReportJobs } from "../report-navigation";
import { type OverviewProps, type RangedOverviewProps, ReportCard } from "./report-card";

const DECISIONS = ["approved", "rejected"] as const;

export function JobStatusCard({ overview, range }: RangedOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatInteger } = useFormat();
  return (
    <ReportCard title={t("reports.statuses.title")} description={t("reports.statuses.description")}>
      <DonutChart
        headline={formatInteger(overview.totalJobs)}
        caption={t("reports.statuses.caption")}
        figures={overview.jobsByStatus.map(({ status, jobCount }) => ({
          key: status,
          label: t(`jobs.statuses.${status}`),
          text: formatInteger(jobCount),
          magnitude: jobCount,
          tone: JOB_STATUS_TONES[status],
          onPress: () => openReportJobs({ ...range, status }),
        }))}
      />
    </ReportCard>
  );
}

export function QualityCard({ overview, range }: RangedOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatInteger, formatPercent } = useFormat();
  const { firstReviews } = overview;
  const reviewCount = firstReviews.approved + firstReviews.rejected;
  return (
    <ReportCard title={t("reports.quality.title")} description={t("reports.quality.description")}>
      <DonutChart
        headline={reviewCount > 0 ? formatPercent(firstReviews.approved / reviewCount) : undefined}
        caption={t(reviewCount > 0 ? "reports.quality.caption" : "reports.quality.noReviews")}
        figures={DECISIONS.map((decision) => ({
          key: decision,
          label: t(`reports.quality.${decision}`),
          text: formatInteger(firstReviews[decision]),
          magnitude: firstReviews[decision],
          tone: decision === "approved" ? "success" : "danger",
          onPress: () => openReportJobs({ ...range, firstReview: decision }),
        }))}
      />
    </ReportCard>
  );
}

export function ToolsCard({ overview }: OverviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatInteger } = useFormat();
  const canViewEquipment = hasPermission(useViewer().role, "equipment", "view");
  const { assigned, overdue, available, underMaintenance } = overview.equipment;

  function buildFigure(label: string, count: number, tone: Tone, path: Href): DonutFigure {
    const onPress = canViewEquipment ? () => openScreen(path) : undefined;
    return { key: label, label, text: formatInteger(count), magnitude: count, tone, onPress };
  }

  const figures = [
    {
      ...buildFigure(
        t("equipment.statuses.assigned"),
        assigned,
        "accent",
        "/equipment?status=assigned",
      ),
      // The overdue tools are assigned too, and have their own segment.
      magnitude: assigned - overdue,
    },
    buildFigure(t("reports.tools.overdue"), overdue, "danger", "/equipment?overdue=true"),
    buildFigure(
      t("equipment.statuses.under_maintenance"),
      underMaintenance,
      "warning",
      "/equipment?status=under_maintenance",
    ),
    buildFigure(
      t("equipment.statuses.available"),
      available,
      "success",
      "/equipment?status=available",
    ),
  ];

  return (
    <ReportCard title={t("reports.tools.title")} description={t("reports.now")}>
      <DonutChart
        headline={formatInteger(assigned)}
        caption={t("reports.tools.caption")}
        figures={figures}
      />
    </ReportCard>
  );
}
