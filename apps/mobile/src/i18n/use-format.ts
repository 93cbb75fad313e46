import { getToday } from "@ridgeboard/domain/dates/calendar-date";
import {
  formatCalendarDate,
  formatDate,
  formatDateTime,
  formatTime,
} from "@ridgeboard/locales/format-date";
import {
  formatInteger,
  formatMoney,
  formatPercent,
  formatQuantity,
} from "@ridgeboard/locales/format-number";
import { inflectUnit } from "@ridgeboard/locales/inflect-unit";
import { isolateText } from "@ridgeboard/locales/text-direction";

import { usePreferences } from "../state/use-preferences";
import { useCompany } from "../state/use-session";
import { getSupportedTimeZone } from "./supported-time-zone";

export interface Formatters {
  readonly formatMoney: (value: string) => string;
  readonly formatQuantity: (value: string, unit?: string) => string;
  readonly formatInteger: (value: number) => string;
  readonly formatPercent: (ratio: number) => string;
  /** Takes a YYYY-MM-DD date. */
  readonly formatCalendarDate: (calendarDate: string) => string;
  readonly formatDate: (instant: string) => string;
  readonly formatDateTime: (instant: string) => string;
  readonly formatTime: (instant: string) => string;
  readonly isolateText: (text: string) => string;
  /** Today as YYYY-MM-DD in the company's time zone. */
  readonly getToday: () => string;
}

/** Formatters for the user's language and the active company's currency and time zone. */
export function useFormat(): Formatters {
  const { locale } = usePreferences();
  const { currency, timeZone: companyTimeZone } = useCompany();
  const timeZone = getSupportedTimeZone(companyTimeZone);
  return {
    formatMoney: (value) => formatMoney(value, currency, locale),
    formatQuantity: (value, unit) => {
      const quantity = formatQuantity(value, locale);
      return unit ? `${quantity} ${isolateText(inflectUnit(unit, value), locale)}` : quantity;
    },
    formatInteger: (value) => formatInteger(value, locale),
    formatPercent: (ratio) => formatPercent(ratio, locale),
    formatCalendarDate: (calendarDate) => formatCalendarDate(calendarDate, locale),
    formatDate: (instant) => formatDate(instant, timeZone, locale),
    formatDateTime: (instant) => formatDateTime(instant, timeZone, locale),
    formatTime: (instant) => formatTime(instant, timeZone, locale),
    isolateText: (text) => isolateText(text, locale),
    getToday: () => getToday(timeZone),
  };
}
