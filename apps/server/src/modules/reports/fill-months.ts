import { type DateRange, getMonthStart } from "@ridgeboard/domain/reports/date-range";
import type { MonthCost } from "@ridgeboard/domain/reports/report-routes";

const MIN_MONTH_COUNT = 6;

/**
 * Adds the months without movements to `monthCosts`, which is in ascending order. The result stays
 * inside `range`, ends no later than the current month, and omits a long empty start.
 */
export function fillMonths(
  monthCosts: readonly MonthCost[],
  range: DateRange,
  today: string,
): MonthCost[] {
  const endDate = range.to && range.to < today ? range.to : today;
  const defaultStart = getMonthStart(endDate, 1 - MIN_MONTH_COUNT);
  const dataStart = monthCosts[0]?.month ?? defaultStart;
  const dataEnd = monthCosts.at(-1)?.month ?? endDate;
  const costsByMonth = new Map(monthCosts.map(({ month, cost }) => [month, cost]));

  const months: MonthCost[] = [];
  let month = dataStart < defaultStart ? dataStart : defaultStart;
  while (month <= endDate || month <= dataEnd) {
    const isInRange = !range.from || month >= getMonthStart(range.from);
    if (isInRange) months.push({ month, cost: costsByMonth.get(month) ?? "0.00" });
    month = getMonthStart(month, 1);
  }
  return months;
}
