import { type DateRange, dateRangeQuery } from "@ridgeboard/domain/reports/date-range";
import { Button } from "@ridgeboard/ui/components/button";
import { Dialog } from "@ridgeboard/ui/components/dialog";
import { FilterChips } from "@ridgeboard/ui/components/filter-chips";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../i18n/use-format";
import {
  describeRange,
  findPreset,
  getPresetRange,
  RANGE_PRESETS,
  type RangePreset,
} from "../range-presets";
import { RangeFields, type RangeInputProps } from "./range-fields";

export function RangeFilter({ range, onChange }: RangeInputProps): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate, getToday } = useFormat();
  /** The dates in the open dialog. */
  const [draftRange, setDraftRange] = useState<DateRange | null>(null);
  const selectedPreset = findPreset(range, getToday());

  const presetOptions = RANGE_PRESETS.map((preset) => ({
    value: preset,
    label: t(`reports.range.presets.${preset}`),
  }));
  // A custom range comes first, so that a phone shows its dates without scrolling.
  const options = selectedPreset
    ? [...presetOptions, { value: "custom" as const, label: t("reports.range.presets.custom") }]
    : [
        { value: "custom" as const, label: describeRange(t, range, formatCalendarDate) },
        ...presetOptions,
      ];

  function selectOption(option: RangePreset | "custom"): void {
    if (option === "custom") setDraftRange(range);
    else onChange(getPresetRange(option, getToday()));
  }

  function applyRange(nextRange: DateRange): void {
    if (!dateRangeQuery.safeParse(nextRange).success) return;
    onChange(nextRange);
    setDraftRange(null);
  }

  return (
    <>
      <FilterChips
        label={t("reports.range.label")}
        options={options}
        value={selectedPreset ?? "custom"}
        onChange={selectOption}
      />
      {draftRange && (
        <Dialog
          title={t("reports.range.label")}
          onClose={() => setDraftRange(null)}
          footer={
            <Button label={t("reports.range.apply")} onPress={() => applyRange(draftRange)} />
          }
        >
          <RangeFields range={draftRange} onChange={setDraftRange} />
        </Dialog>
      )}
    </>
  );
}
