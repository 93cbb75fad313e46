import { type ReportMovement, reportRoutes } from "@ridgeboard/domain/reports/report-routes";
import type { Column } from "@ridgeboard/ui/components/data-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useApiList } from "../../api/use-api-list";
import { useUrlFilters } from "../../navigation/use-url-filters";
import { useUrlSort } from "../../navigation/use-url-sort";
import { MovementCard, useMovementColumns } from "../job-materials";
import { openJob } from "../jobs";
import { ReportRows } from "./components/report-rows";

export function ReportMovementsScreen(): ReactElement {
  const { t } = useTranslation();
  const { filters, setFilters } = useUrlFilters(reportRoutes.listMovements.query);
  const { sort, setSort } = useUrlSort(reportRoutes.listMovements.query);
  const list = useApiList(reportRoutes.listMovements, { query: filters });
  const movementColumns = useMovementColumns();
  const materialName = list.data?.[0]?.materialName ?? t("reports.rows.selectedMaterial");

  const columns: Column<ReportMovement>[] = [
    { key: "job", title: t("reports.columns.job"), flex: 2, render: (row) => row.jobTitle },
    // The job's own movement log has room for the other columns.
    ...movementColumns
      .filter(({ key }) => key !== "warehouse" && key !== "performer")
      .map((column) => ({
        ...column,
        flex: column.key === "material" ? 2.4 : column.flex,
        isSortable: column.key === "at",
      })),
  ];

  return (
    <ReportRows
      title={t("reports.datasets.movements")}
      dataset="movements"
      list={list}
      range={{ from: filters.from, to: filters.to }}
      onRangeChange={setFilters}
      filterLabel={filters.materialId && materialName}
      onFilterRemove={() => setFilters({ materialId: undefined })}
      emptyIcon="clock"
      emptyTitle={t("reports.rows.noMovements")}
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
    />
  );
}
