import { normalizeDigits, removeFormatCharacters } from "../text/digits";
import { isDecimal, normalizeQuantity } from "./decimal";

export type DecimalMark = "." | ",";

export type ParsedNumber =
  | { readonly kind: "number"; readonly value: string }
  | { readonly kind: "ambiguous"; readonly asDecimal: string; readonly asThousands: string }
  | { readonly kind: "invalid" };

const ARABIC_DECIMAL_MARK = "\u066b";
const ARABIC_COMMA = /\u060c/g;
/** Spaces, apostrophes and the Arabic thousands mark: never a decimal mark. */
const GROUP_MARKS = /[\s'\u2019\u066c]/g;
/** Groups of three, or the Indian 12,34,567, after every group mark has become an apostrophe. */
const GROUPED_INTEGER = /^-?[1-9](\d{0,2}('\d{3})+|\d?('\d{2})+'\d{3})$/;

/**
 * Parses a number as a user typed or pasted it. A lone "." is always the decimal mark, because the
 * app itself displays 1.25 that way. "1,250" has two readings and is reported as ambiguous.
 */
export function parseTypedNumber(text: string): ParsedNumber {
  const withPoint = parseNumberWithMark(text, ".");
  const withComma = parseNumberWithMark(text, ",");
  if (withPoint !== null && withComma !== null && withPoint !== withComma && !text.includes(".")) {
    return { kind: "ambiguous", asDecimal: withComma, asThousands: withPoint };
  }
  const value = withPoint ?? withComma;
  return value === null ? { kind: "invalid" } : { kind: "number", value };
}

/** Returns the canonical decimal string, or null when `text` is no number under `decimalMark`. */
export function parseNumberWithMark(text: string, decimalMark: DecimalMark): string | null {
  const groupMark = decimalMark === "." ? "," : ".";
  const normalizedText = normalizeDigits(removeFormatCharacters(text))
    .trim()
    .replace("\u2212", "-")
    .replace(ARABIC_COMMA, ",")
    .replace(GROUP_MARKS, "'")
    .replaceAll(groupMark, "'")
    .replaceAll(ARABIC_DECIMAL_MARK, decimalMark);
  const [integerPart = "", fractionPart = "", ...extraParts] = normalizedText.split(decimalMark);
  if (extraParts.length > 0 || !/\d/.test(normalizedText)) return null;

  const integerDigits = GROUPED_INTEGER.test(integerPart)
    ? integerPart.replaceAll("'", "")
    : integerPart;
  const value = `${integerDigits || "0"}.${fractionPart || "0"}`;
  return isDecimal(value) ? normalizeQuantity(value) : null;
}
