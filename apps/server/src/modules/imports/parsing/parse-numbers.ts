import type { FieldError } from "@ridgeboard/domain/errors/field-errors";
import { normalizeQuantity } from "@ridgeboard/domain/numbers/decimal";
import { type DecimalMark, parseNumberWithMark } from "@ridgeboard/domain/numbers/parse-number";
import { removeFormatCharacters } from "@ridgeboard/domain/text/digits";

import type { Cell } from "./table";
import { CURRENCY_CODES } from "./vocabulary";

const MAX_NUMBER_LENGTH = 60;
const CURRENCY = [
  // 50¢ is not 50 of the currency.
  "[A-Z]{0,2}(?![¢￠])\\p{Sc}",
  ...CURRENCY_CODES,
  "(?:SR|QR|KD|BD|JD|L\\.?E|Dhs?|Rs|Fr|kr|zł|Kč)\\.?",
  "[ردجل]\\. ?[سقعيإاأكبمتجل]\\.?",
  // The name may have its country's adjective, as in جنيه مصري.
  "(?:ريال|درهم|دينار|جني[هة]|دولار|يورو|ليرة)(?: \\p{Script=Arabic}+[يى]ة?)?",
  "جم?",
].join("|");
const CURRENCY_AFFIX = new RegExp(`^(?:${CURRENCY})|(?:${CURRENCY})$`, "giu");
/** Excel's Accounting format saves zero as "$ -", and German prices omit zero cents as "12,-". */
const DASH_AMOUNT = /^\s*-\s*$/;
const DASH_FRACTION = /(?<=\d[.,])[-–]{1,2}\s*$/;
/** The mark in 1.25E+03 can only be a decimal mark. */
const EXPONENT_FORM = /^\d([.,]\d{1,20})?E[+-]\d{1,2}$/i;

export interface NumberFormat {
  readonly decimalMark: DecimalMark | undefined;
  /** The first currency sign, code or name in the file. */
  readonly currency: string | undefined;
}

/** `decimalMark` is set when some of `cells` are numbers under only one mark, and all those agree. */
export function inferNumberFormat(cells: readonly Cell[]): NumberFormat {
  const marks = new Set<DecimalMark>();
  let currency: string | undefined;
  for (const { text, number } of cells) {
    if (number !== undefined || /^\d*$/.test(text)) continue;
    currency ??= findCurrency(text);
    const { withPoint, withComma } = parseWithBothMarks(text);
    if (withPoint !== null && withComma === null) marks.add(".");
    if (withComma !== null && withPoint === null) marks.add(",");
  }
  return { decimalMark: marks.size === 1 ? [...marks][0] : undefined, currency };
}

/** Returns the cell's decimal string, or the reason why it has none. */
export function parseNumberCell({ text, number }: Cell, format: NumberFormat): string | FieldError {
  if (number !== undefined) return number;
  if (EXPONENT_FORM.test(text)) return normalizeQuantity(text.replace(",", "."));
  const { withPoint, withComma } = parseWithBothMarks(text);
  const value = withPoint ?? withComma;
  if (value === null) return { code: "invalid_number" };
  const currency = findCurrency(text);
  if (currency && currency !== format.currency) return { code: "mixed_currencies" };

  if (withComma === null || withComma === value) return value;
  if (format.decimalMark) return format.decimalMark === "." ? value : withComma;
  return { code: "decimal_mark_required", values: { withPoint: value, withComma } };
}

function parseWithBothMarks(text: string): { withPoint: string | null; withComma: string | null } {
  if (text.length > MAX_NUMBER_LENGTH) return { withPoint: null, withComma: null };
  const amount = removeFormatCharacters(text)
    .trim()
    .replace(CURRENCY_AFFIX, "")
    .replace(DASH_FRACTION, "00");
  if (DASH_AMOUNT.test(amount) && findCurrency(text)) return { withPoint: "0", withComma: "0" };
  return {
    withPoint: parseNumberWithMark(amount, "."),
    withComma: parseNumberWithMark(amount, ","),
  };
}

function findCurrency(text: string): string | undefined {
  if (text.length > MAX_NUMBER_LENGTH) return undefined;
  const [affix] = removeFormatCharacters(text).trim().match(CURRENCY_AFFIX) ?? [];
  return affix?.replace(/[. ]/g, "").toUpperCase();
}
