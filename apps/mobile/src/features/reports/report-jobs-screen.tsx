import { JOB_STATUS_TONES } from "@ridgeboard/domain/jobs/job-status-tones";
import { type ReportJob, reportRoutes } from "@ridgeboard/domain/reports/report-routes";
import { Badge } from "@ridgeboard/ui/components/badge";
import type { Column } from "@ridgeboard/ui/components/data-list";
import { ListRow } from "@ridgeboard/ui/components/list-row";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useApiList } from "../../api/use-api-list";
import { useFormat } from "../../i18n/use-format";
import { useUrlFilters } from "../../navigation/use-url-filters";
import { useUrlSort } from "../../navigation/use-url-sort";
import { usePreferences } from "../../state/use-preferences";
import { formatJobNumber, openJob } from "../jobs";
import { ReportRows } from "./components/report-rows";

export function ReportJobsScreen(): ReactElement {
  const { t } = useTranslation();
  const { locale } = usePreferences();
  const { formatMoney } = useFormat();
  const { filters, setFilters } = useUrlFilters(reportRoutes.listJobs.query);
  const { sort, setSort } = useUrlSort(reportRoutes.listJobs.query);
  const list = useApiList(reportRoutes.listJobs, { query: filters });

  function getFilterLabel(): string | undefined {
    if (filters.firstReview) return t(`reports.quality.${filters.firstReview}`);
    if (filters.status === "active") return t("dashboard.activeJobs");
    return filters.status && t(`jobs.statuses.${filters.status}`);
  }

  function renderStatus({ status, isDeleted }: ReportJob): ReactElement {
    if (isDeleted) return <Badge tone="neutral" label={t("reports.deletedJob")} />;
    return <Badge tone={JOB_STATUS_TONES[status]} label={t(`jobs.statuses.${status}`)} />;
  }

  const columns: Column<ReportJob>[] = [
    {
      key: "title",
      title: t("reports.columns.job"),
      flex: 2,
      isSortable: true,
      render: (job) => job.title,
    },
    {
      key: "number",
      title: t("jobs.fields.number"),
      width: 96,
      isSortable: true,
      render: (job) => formatJobNumber(job, locale),
    },
    {
      key: "customer",
      title: t("reports.columns.customer"),
      flex: 1.5,
      render: (job) => job.customerName,
    },
    { key: "status", title: t("reports.columns.status"), render: renderStatus },
    {
      key: "cost",
      title: t("reports.columns.cost"),
      align: "end",
      isSortable: true,
      render: (job) => formatMoney(job.cost),
    },
  ];

  return (
    <ReportRows
      title={t("reports.rows.jobsTitle")}
      dataset="jobs"
      list={list}
      range={{ from: filters.from, to: filters.to }}
      onRangeChange={setFilters}
      filterLabel={getFilterLabel()}
      onFilterRemove={() => setFilters({ status: undefined, firstReview: undefined })}
      emptyIcon="clipboard"
      emptyTitle={t("reports.rows.noJobs")}
      columns={columns}
      sort={sort}
      onSortChange={setSort}
      onRowPress={(job) => openJob(job.id)}
      renderCard={(job) => (
        <ListRow
          title={job.title}
          subtitle={job.customerName}
          value={formatMoney(job.cost)}
          badges={renderStatus(job)}
          onPress={() => openJob(job.id)}
        />
      )}
    />
  );
}
