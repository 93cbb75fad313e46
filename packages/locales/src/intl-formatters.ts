import type { Locale } from "@ridgeboard/domain/accounts/preferences";

/** Plain "ar" has different default digits and calendars across ICU versions, so both are named. */
const LANGUAGE_TAGS: Readonly<Record<Locale, string>> = {
  en: "en-US",
  ar: "ar-EG-u-ca-gregory-nu-arab",
};

const numberFormatters = new Map<string, Intl.NumberFormat>();
const dateFormatters = new Map<string, Intl.DateTimeFormat>();

export function getNumberFormatter(
  locale: Locale,
  options: Intl.NumberFormatOptions = {},
): Intl.NumberFormat {
  const cacheKey = locale + JSON.stringify(options);
  const formatter =
    numberFormatters.get(cacheKey) ?? new Intl.NumberFormat(LANGUAGE_TAGS[locale], options);
  numberFormatters.set(cacheKey, formatter);
  return formatter;
}

export function getDateFormatter(
  locale: Locale,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  const cacheKey = locale + JSON.stringify(options);
  const formatter =
    dateFormatters.get(cacheKey) ?? new Intl.DateTimeFormat(LANGUAGE_TAGS[locale], options);
  dateFormatters.set(cacheKey, formatter);
  return formatter;
}
