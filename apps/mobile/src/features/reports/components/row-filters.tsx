import type { DateRange } from "@ridgeboard/domain/reports/date-range";
import { Button } from "@ridgeboard/ui/components/button";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RangeFilter } from "./range-filter";

interface RowFiltersProps {
  readonly range: DateRange;
  readonly onRangeChange: (range: DateRange) => void;
  /** Names the figure of the overview that the rows are narrowed to. */
  readonly filterLabel: string | undefined;
  readonly onFilterRemove: () => void;
}

export function RowFilters({
  range,
  onRangeChange,
  filterLabel,
  onFilterRemove,
}: RowFiltersProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <RangeFilter range={range} onChange={onRangeChange} />
      {filterLabel !== undefined && (
        <Button
          variant="secondary"
          size="compact"
          icon="x"
          className="max-w-full self-start"
          label={filterLabel}
          aria-label={t("reports.rows.removeFilter", { name: filterLabel })}
          onPress={onFilterRemove}
        />
      )}
    </>
  );
}
