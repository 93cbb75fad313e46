import type { DateRange } from "@ridgeboard/domain/reports/date-range";
import { Button } from "@ridgeboard/ui/components/button";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import type { IconName } from "@ridgeboard/ui/components/icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PagedList, type PagedListProps } from "../../../components/paged-list";
import { ScreenHeader } from "../../../navigation/screen-header";
import { ExportButton } from "./export-button";
import { RangeFilter } from "./range-filter";

interface ReportRowsProps<Item> extends Omit<PagedListProps<Item>, "empty" | "header"> {
  readonly title: string;
  readonly dataset: "jobs" | "movements";
  readonly range: DateRange;
  readonly onRangeChange: (range: DateRange) => void;
  /** Names the figure of the overview that the rows are narrowed to. */
  readonly filterLabel: string | undefined;
  readonly onFilterRemove: () => void;
  readonly emptyIcon: IconName;
  readonly emptyTitle: string;
}

/** The page of rows behind a figure of the overview. */
export function ReportRows<Item extends { readonly id: string }>({
  title,
  dataset,
  range,
  onRangeChange,
  filterLabel,
  onFilterRemove,
  emptyIcon,
  emptyTitle,
  ...listProps
}: ReportRowsProps<Item>): ReactElement {
  const { t } = useTranslation();
  // An export takes only the range, so it would not match filtered rows.
  const canExport = filterLabel === undefined;
  const canWidenRange = range.from !== undefined || range.to !== undefined;

  return (
    <>
      <ScreenHeader
        title={title}
        actions={canExport && <ExportButton dataset={dataset} range={range} />}
      />
      <PagedList
        {...listProps}
        header={
          <>
            <RangeFilter range={range} onChange={onRangeChange} />
            {filterLabel !== undefined && (
              <Button
                variant="secondary"
                size="compact"
                icon="x"
                className="self-start"
                label={filterLabel}
                aria-label={t("reports.rows.removeFilter", { name: filterLabel })}
                onPress={onFilterRemove}
              />
            )}
          </>
        }
        empty={
          <EmptyState
            icon={emptyIcon}
            title={emptyTitle}
            message={t(
              canWidenRange ? "reports.rows.emptyMessage" : "reports.rows.nothingRecorded",
            )}
          />
        }
      />
    </>
  );
}
