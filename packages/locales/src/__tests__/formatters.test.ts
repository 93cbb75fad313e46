import { parseTypedNumber } from "@ridgeboard/domain/numbers/parse-number";
import { afterEach, expect, test, vi } from "vitest";

import { formatCalendarDate, formatDate, formatDateTime } from "../format-date";
import { formatInteger, formatMoney, formatQuantity } from "../format-number";
import { inflectUnit } from "../inflect-unit";

afterEach(() => vi.unstubAllEnvs());

test.each([
  ["500", "USD", "$500.00"],
  ["-75", "USD", "-$75.00"],
  ["1250.5", "JPY", "¥1,250.50"],
  ["999999999989000000.01", "USD", "$999,999,999,989,000,000.01"],
])("formats %s %s as %s", (value, currency, expected) => {
  expect(formatMoney(value, currency, "en")).toBe(expected);
});

test("a Latin currency symbol keeps its order in Arabic", () => {
  expect(formatMoney("500", "USD", "ar")).toContain("US$\u200e");
});

test("Arabic quantities use Arabic-Indic digits and marks", () => {
  expect(formatQuantity("250.500", "ar")).toBe("٢٥٠٫٥");
});

test("Arabic groups digits with a no-break space", () => {
  const expected = "١\u00a0٢٥٠\u00a0٠٠٠";
  expect(formatInteger(1_250_000, "ar")).toBe(expected);
  expect(formatQuantity("1250000", "ar")).toBe(expected);
  expect(formatMoney("1250000", "SAR", "ar")).toContain(`${expected}٫٠٠`);
});

test.each(["0.005", "1.255", "1250", "-1250", "12345678.901"])(
  "%s formatted in Arabic parses back without ambiguity",
  (value) => {
    expect(parseTypedNumber(formatQuantity(value, "ar"))).toEqual({ kind: "number", value });
  },
);

test.each(["America/Los_Angeles", "Asia/Riyadh"])(
  "a calendar date does not shift on a device in %s",
  (deviceTimeZone) => {
    vi.stubEnv("TZ", deviceTimeZone);
    expect(formatCalendarDate("2027-03-01", "en")).toBe("Mar 1, 2027");
  },
);

test("Arabic dates use the Gregorian calendar", () => {
  expect(formatCalendarDate("2027-03-01", "ar")).toBe("١ مارس ٢٠٢٧");
});

test("an instant is shown on the company's date", () => {
  expect(formatDate("2027-02-28T22:00:00Z", "Asia/Riyadh", "en")).toBe("Mar 1, 2027");
});

test.each([
  ["1", "box", "box"],
  ["2.5", "box", "boxes"],
  ["40", "m²", "m²"],
])("the unit of %s %s is displayed as %s", (quantity, unit, expected) => {
  expect(inflectUnit(unit, quantity)).toBe(expected);
});

test.each([
  ["en", "2:19\u00A0PM"],
  ["ar", "٢:١٩\u00A0م"],
])("a time in %s cannot wrap before its day period", (locale, expectedTime) => {
  expect(formatDateTime("2027-03-01T14:19:00Z", "UTC", locale)).toContain(expectedTime);
});
