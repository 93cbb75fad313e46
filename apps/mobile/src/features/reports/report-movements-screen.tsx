import { type ReportMovement, reportRoutes } from "@ridgeboard/domain/reports/report-routes";
import type { Column } from "@ridgeboard/ui/components/data-list";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useApiList } from "../../api/use-api-list";
import { PagedList } from "../../components/paged-list";
import { ScreenHeader } from "../../navigation/screen-header";
import { useUrlFilters } from "../../navigation/use-url-filters";
import { useUrlSort } from "../../navigation/use-url-sort";
import { MovementCard, useMovementColumns } from "../job-materials";
import { openJob } from "../jobs";
import { ExportButton } from "./components/export-button";
import { RowFilters } from "./components/row-filters";

export function ReportMovementsScreen(): ReactElement {
  const { t } = useTranslation();
  const { filters, setFilters } = useUrlFilters(reportRoutes.listMovements.query);
  const { sort, setSort } = useUrlSort(reportRoutes.listMovements.query);
  const list = useApiList(reportRoutes.listMovements, { query: filters });
  const movementColumns = useMovementColumns();
  const range = { from: filters.from, to: filters.to };
  const materialName = list.data?.[0]?.materialName ?? t("reports.rows.selectedMaterial");

  const columns: Column<ReportMovement>[] = [
    { key: "job", title: t("reports.columns.job"), flex: 2, render: (row) => row.jobTitle },
    // The job's own movement log has room for the other columns.
    ...movementColumns
      .filter(({ key }) => key !== "warehouse" && key !== "performer")
      .map((column) => ({ ...column, isSortable: column.key === "at" })),
  ];

  return (
    <>
      <ScreenHeader
        title={t("reports.datasets.movements")}
        actions={
          filters.materialId === undefined && <ExportButton dataset="movements" range={range} />
        }
      />
      <PagedList
        list={list}
        header={
          <RowFilters
            range={range}
            onRangeChange={setFilters}
            filterLabel={filters.materialId && materialName}
            onFilterRemove={() => setFilters({ materialId: undefined })}
          />
        }
        columns={columns}
        sort={sort}
        onSortChange={setSort}
        onRowPress={(movement) => openJob(movement.jobId)}
        renderCard={(movement) => (
          <MovementCard
            movement={movement}
            jobTitle={movement.jobTitle}
            onPress={() => openJob(movement.jobId)}
          />
        )}
        empty={
          <EmptyState
            icon="clock"
            title={t("reports.rows.noMovements")}
            message={t("reports.rows.emptyMessage")}
          />
        }
      />
    </>
  );
}
