import { z } from "zod";

import { calendarDateField } from "../api/request-fields";
import { createIssue } from "../errors/field-errors";

/** Inclusive dates in the company's time zone. A missing bound is open. */
export interface DateRange {
  readonly from?: string;
  readonly to?: string;
}

export const dateRangeQuery = z
  .object({
    from: calendarDateField.optional().describe("The first day, in the company's time zone"),
    to: calendarDateField.optional().describe("The last day, in the company's time zone"),
  })
  .refine((range) => !isRangeReversed(range), {
    ...createIssue("date_range_reversed"),
    path: ["to"],
  });

function isRangeReversed({ from, to }: DateRange): boolean {
  return from !== undefined && to !== undefined && to < from;
}

/** The first day of the month that is `monthOffset` months after the month of `calendarDate`. */
export function getMonthStart(calendarDate: string, monthOffset = 0): string {
  const date = new Date(calendarDate);
  date.setUTCMonth(date.getUTCMonth() + monthOffset, 1);
  return date.toISOString().slice(0, 10);
}
