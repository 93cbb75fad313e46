import { normalizeDigits, removeFormatCharacters } from "@ridgeboard/domain/text/digits";

/** Text copied from a web page has no-break spaces. */
export function normalizeSpaces(text: string): string {
  return text.replace(/\s/g, " ");
}

/** A SKU or serial as a scanner would type it: ASCII digits, and nothing invisible. */
export function normalizeCode(code: string): string {
  return normalizeSpaces(normalizeDigits(removeFormatCharacters(code))).trim();
}

/** Equal for two codes that name the same record. */
export function foldCode(code: string): string {
  return normalizeCode(code).toLowerCase();
}

export function removeLeadingZeros(code: string): string {
  return code.replace(/^0+(?=\d+$)/, "");
}
