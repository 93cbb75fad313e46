import { getTranslator } from "@ridgeboard/locales/create-i18n";
import { formatCalendarDate, formatDate, formatDateTime } from "@ridgeboard/locales/format-date";
import {
  formatEditableNumber,
  formatMoney,
  formatQuantity,
} from "@ridgeboard/locales/format-number";

import type { JobReport } from "../job-report";

export interface ReportFormat {
  readonly t: ReturnType<typeof getTranslator>;
  readonly formatJobNumber: (number: number) => string;
  readonly formatMoney: (value: string) => string;
  readonly formatQuantity: (value: string) => string;
  readonly formatCalendarDate: (calendarDate: string) => string;
  readonly formatDate: (instant: string) => string;
  readonly formatDateTime: (instant: string) => string;
}

export interface ReportProps {
  readonly report: JobReport;
  readonly format: ReportFormat;
}

export function createReportFormat({ locale, currency, timeZone }: JobReport): ReportFormat {
  return {
    t: getTranslator(locale),
    formatJobNumber: (number) => formatEditableNumber(String(number), locale),
    formatMoney: (value) => formatMoney(value, currency, locale),
    formatQuantity: (value) => formatQuantity(value, locale),
    formatCalendarDate: (calendarDate) => formatCalendarDate(calendarDate, locale),
    formatDate: (instant) => formatDate(instant, timeZone, locale),
    formatDateTime: (instant) => formatDateTime(instant, timeZone, locale),
  };
}
