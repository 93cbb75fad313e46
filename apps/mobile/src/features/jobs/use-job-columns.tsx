import type { JobSummary } from "@ridgeboard/domain/jobs/job-routes";
import type { Column } from "@ridgeboard/ui/components/data-list";
import { Text } from "@ridgeboard/ui/components/text";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../i18n/use-format";
import { usePreferences } from "../../state/use-preferences";
import { JobBadges } from "./components/job-badges";
import { formatJobNumber } from "./job-presentation";

export function useJobColumns(): Column<JobSummary>[] {
  const { t } = useTranslation();
  const { locale } = usePreferences();
  const { formatCalendarDate, formatMoney } = useFormat();

  return [
    {
      key: "number",
      title: t("jobs.fields.number"),
      width: 80,
      isSortable: true,
      render: (job) => formatJobNumber(job, locale),
    },
    {
      key: "title",
      title: t("jobs.fields.title"),
      flex: 3,
      isSortable: true,
      render: (job) => (
        <>
          <Text variant="strong" numberOfLines={2}>
            {job.title}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {job.address}
          </Text>
        </>
      ),
    },
    {
      key: "customerName",
      title: t("jobs.fields.customerName"),
      flex: 1.8,
      render: (job) => job.customerName,
    },
    {
      key: "plannedStart",
      title: t("jobs.fields.plannedStart"),
      flex: 1.5,
      isSortable: true,
      render: (job) => formatCalendarDate(job.plannedStart),
    },
    {
      key: "status",
      title: t("common.fields.status"),
      flex: 1.7,
      render: (job) => <JobBadges job={job} />,
    },
    {
      key: "cost",
      title: t("jobs.fields.cost"),
      width: 136,
      align: "end",
      isSortable: true,
      render: (job) => formatMoney(job.cost),
    },
  ];
}
