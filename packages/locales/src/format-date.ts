import type { Locale } from "@ridgeboard/domain/accounts/preferences";

import { getDateFormatter } from "./intl-formatters";

const DATE_OPTIONS = { day: "numeric", month: "short", year: "numeric" } as const;
const TIME_OPTIONS = { hour: "numeric", minute: "2-digit" } as const;
const SPACE_BEFORE_LAST_WORD = /\s(?=\S+$)/;

/** A YYYY-MM-DD date has no time zone: it is parsed and formatted in UTC, so it never shifts. */
export function formatCalendarDate(calendarDate: string, locale: Locale): string {
  return formatDate(calendarDate, "UTC", locale);
}

export function formatMonth(calendarDate: string, locale: Locale): string {
  return formatCalendarFields(calendarDate, locale, { month: "long", year: "numeric" });
}

export function formatMonthName(calendarDate: string, locale: Locale): string {
  return formatCalendarFields(calendarDate, locale, { month: "short" });
}

export function formatYear(calendarDate: string, locale: Locale): string {
  return formatCalendarFields(calendarDate, locale, { year: "numeric" });
}

export function formatDate(instant: string, timeZone: string, locale: Locale): string {
  return getDateFormatter(locale, { ...DATE_OPTIONS, timeZone }).format(new Date(instant));
}

export function formatDateTime(instant: string, timeZone: string, locale: Locale): string {
  const options = { ...DATE_OPTIONS, ...TIME_OPTIONS, timeZone };
  const text = getDateFormatter(locale, options).format(new Date(instant));
  // A no-break space keeps "PM" on the same line as its time.
  return text.replace(SPACE_BEFORE_LAST_WORD, "\u00A0");
}

export function formatTime(instant: string, timeZone: string, locale: Locale): string {
  return getDateFormatter(locale, { ...TIME_OPTIONS, timeZone }).format(new Date(instant));
}

function formatCalendarFields(
  calendarDate: string,
  locale: Locale,
  fields: Intl.DateTimeFormatOptions,
): string {
  return getDateFormatter(locale, { ...fields, timeZone: "UTC" }).format(new Date(calendarDate));
}
