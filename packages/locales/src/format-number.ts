import type { Locale } from "@ridgeboard/domain/accounts/preferences";
import { normalizeQuantity, roundMoney } from "@ridgeboard/domain/numbers/decimal";

import { getNumberFormatter } from "./intl-formatters";

/**
 * Cairo draws the Arabic thousands separator almost like the decimal mark, so Arabic groups with a
 * no-break space. A plain space would reverse the groups in right-to-left text, and Cairo has no
 * glyph for the narrow no-break space.
 */
const NUMBER_SYMBOLS = {
  en: { digits: "0123456789", decimalMark: ".", groupMark: ",", minusSign: "-" },
  ar: { digits: "٠١٢٣٤٥٦٧٨٩", decimalMark: "٫", groupMark: "\u00a0", minusSign: "\u061c-" },
} as const;

const ARABIC_THOUSANDS_SEPARATOR = /\u066c/g;

export function formatInteger(value: number, locale: Locale): string {
  const text = getNumberFormatter(locale).format(value);
  return text.replace(ARABIC_THOUSANDS_SEPARATOR, NUMBER_SYMBOLS[locale].groupMark);
}

/** `ratio` runs from 0 to 1. */
export function formatPercent(ratio: number, locale: Locale): string {
  return getNumberFormatter(locale, { style: "percent" }).format(ratio);
}

export function formatQuantity(value: string, locale: Locale): string {
  const quantity = normalizeQuantity(value);
  const sign = quantity.startsWith("-") ? NUMBER_SYMBOLS[locale].minusSign : "";
  return sign + formatMagnitude(quantity, locale);
}

/**
 * Hermes converts a decimal string to a float before formatting it, so Intl only places the sign
 * and the currency symbol around a placeholder "1", and the digits come from the string.
 */
export function formatMoney(value: string, currency: string, locale: Locale): string {
  const amount = roundMoney(value);
  const template = getNumberFormatter(locale, {
    style: "currency",
    currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  }).format(amount.startsWith("-") ? -1 : 1);
  const text = template.replace(/[1١]/, formatMagnitude(amount, locale));
  // Without a left-to-right mark after it, "US$" is displayed as "$US" in right-to-left text.
  return locale === "ar" ? text.replace(/[A-Z]\p{Sc}/u, "$&\u200e") : text;
}

/** For the initial value of an input: no group marks, so that parsing it back is unambiguous. */
export function formatEditableNumber(value: string, locale: Locale): string {
  const { digits, decimalMark } = NUMBER_SYMBOLS[locale];
  return value.replace(".", decimalMark).replace(/\d/g, (digit) => digits.charAt(Number(digit)));
}

function formatMagnitude(value: string, locale: Locale): string {
  const groupedValue = value
    .replace("-", "")
    .replace(/^\d+/, (integerPart) =>
      integerPart.replace(/\B(?=(\d{3})+$)/g, NUMBER_SYMBOLS[locale].groupMark),
    );
  return formatEditableNumber(groupedValue, locale);
}
