import type { Direction } from "../theme/layout";

const ARABIC_CHARACTER = /[\u0600-\u06FF]/;
const ISOLATE_OR_RTL_MARK = /[\u200F\u2066-\u2068]/;
const LEADING_ARABIC_LETTER = /^[^A-Za-z\u2066-\u2068]*[\u0621-\u064A]/;

export function containsArabic(text: string): boolean {
  return ARABIC_CHARACTER.test(text);
}

/**
 * Returns the base direction that orders the words of `text`. It is the layout's direction unless
 * `text` is a value in the other script, such as an English item name in the Arabic layout. A
 * bidirectional isolate marks a translated sentence, which always follows the layout.
 */
export function getWritingDirection(text: string, isRtl: boolean): Direction {
  if (!isRtl) return LEADING_ARABIC_LETTER.test(text) ? "rtl" : "ltr";
  return containsArabic(text) || ISOLATE_OR_RTL_MARK.test(text) ? "rtl" : "ltr";
}
