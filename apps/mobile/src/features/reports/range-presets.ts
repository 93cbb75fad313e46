import { addDays } from "@ridgeboard/domain/dates/calendar-date";
import { type DateRange, getMonthStart } from "@ridgeboard/domain/reports/date-range";
import type { TFunction } from "i18next";

export const RANGE_PRESETS = [
  "allTime",
  "thisMonth",
  "lastMonth",
  "last12Months",
  "thisYear",
  "lastYear",
] as const;

export type RangePreset = (typeof RANGE_PRESETS)[number];

/** Presets cover whole months, so a saved link to "This month" stays that month. */
export function getPresetRange(preset: RangePreset, today: string): DateRange {
  const yearStart = `${today.slice(0, 4)}-01-01`;
  switch (preset) {
    case "allTime":
      return { from: undefined, to: undefined };
    case "thisMonth":
      return buildMonthSpan(getMonthStart(today), 1);
    case "lastMonth":
      return buildMonthSpan(getMonthStart(today, -1), 1);
    case "last12Months":
      // It ends today, because in December whole months would equal `thisYear`.
      return { from: getMonthStart(today, -11), to: today };
    case "thisYear":
      return buildMonthSpan(yearStart, 12);
    case "lastYear":
      return buildMonthSpan(getMonthStart(yearStart, -12), 12);
  }
}

export function findPreset(range: DateRange, today: string): RangePreset | undefined {
  return RANGE_PRESETS.find((preset) => {
    const { from, to } = getPresetRange(preset, today);
    return from === range.from && to === range.to;
  });
}

/** The days of the month that starts on `monthStart` which are also in `range`. */
export function clipMonthToRange(monthStart: string, range: DateRange): DateRange {
  const { from, to } = buildMonthSpan(monthStart, 1);
  return {
    from: range.from && range.from > from ? range.from : from,
    to: range.to && range.to < to ? range.to : to,
  };
}

export function describeRange(
  t: TFunction,
  range: DateRange,
  formatCalendarDate: (calendarDate: string) => string,
): string {
  const from = range.from && formatCalendarDate(range.from);
  const to = range.to && formatCalendarDate(range.to);
  if (from && to) return t("reports.range.between", { from, to });
  if (from) return t("reports.range.since", { from });
  if (to) return t("reports.range.until", { to });
  return t("reports.range.presets.allTime");
}

function buildMonthSpan(monthStart: string, monthCount: number): Required<DateRange> {
  return { from: monthStart, to: addDays(getMonthStart(monthStart, monthCount), -1) };
}
