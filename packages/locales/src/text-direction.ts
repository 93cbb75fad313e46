import type { Locale } from "@ridgeboard/domain/accounts/preferences";

export type TextDirection = "ltr" | "rtl";

const FIRST_STRONG_ISOLATE = "\u2068";
const POP_DIRECTIONAL_ISOLATE = "\u2069";
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

export function getTextDirection(locale: Locale): TextDirection {
  return locale === "ar" ? "rtl" : "ltr";
}

/** Stops a name, SKU or address from reordering the sentence around it. */
export function isolateText(text: string, locale: Locale): string {
  if (getTextDirection(locale) === "ltr" && !RIGHT_TO_LEFT_CHARACTER.test(text)) return text;
  return FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
}
