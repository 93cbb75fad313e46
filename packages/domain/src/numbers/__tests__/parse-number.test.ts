import fc from "fast-check";
import { expect, test } from "vitest";

import { normalizeQuantity } from "../decimal";
import { parseNumberWithMark, parseTypedNumber } from "../parse-number";

test.each([
  ["2.5", "2.5"],
  ["2,5", "2.5"],
  ["٢٫٥", "2.5"],
  ["۲٫۵", "2.5"],
  ["٢،٥", "2.5"],
  [" 12 ", "12"],
  [".5", "0.5"],
  ["5.", "5"],
  ["0,125", "0.125"],
  ["1.125", "1.125"],
  ["1234,567", "1234.567"],
  ["1,234.50", "1234.5"],
  ["1.234,50", "1234.5"],
  ["1 234,5", "1234.5"],
  ["1,234,567", "1234567"],
  ["12,34,567", "1234567"],
  ["١٬٢٥٠", "1250"],
  ["١٫٢٥٠", "1.25"],
  ["\u200f12.50", "12.5"],
  ["-3", "-3"],
])("parses %j as %s", (text, value) => {
  expect(parseTypedNumber(text)).toEqual({ kind: "number", value });
});

test.each([
  ["1,250", "1.25", "1250"],
  ["12,000", "12", "12000"],
])("reports both readings of %j", (text, asDecimal, asThousands) => {
  expect(parseTypedNumber(text)).toEqual({ kind: "ambiguous", asDecimal, asThousands });
});

test.each(["", ".", "abc", "1e3", "1 2", "1,2,3", "1.2.3", "3/4", "12 kg", "Infinity"])(
  "rejects %j",
  (text) => {
    expect(parseTypedNumber(text)).toEqual({ kind: "invalid" });
  },
);

test.each([
  ["en-US", "."],
  ["en-IN", "."],
  ["de-CH", "."],
  ["ar-EG", "."],
  ["de-DE", ","],
  ["fr-FR", ","],
])("parses every quantity as %s formats it", (languageTag, decimalMark) => {
  const formatter = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 3 });
  fc.assert(
    fc.property(fc.nat(999_999_999), fc.nat(999), (integerPart, fractionPart) => {
      const value = normalizeQuantity(`${integerPart}.${fractionPart}`);
      expect(parseNumberWithMark(formatter.format(value), decimalMark)).toBe(value);
    }),
  );
});
