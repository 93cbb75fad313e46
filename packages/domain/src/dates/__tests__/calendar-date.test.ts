import { expect, test } from "vitest";

import { addDays, getCalendarDate, isCalendarDate } from "../calendar-date";

test.each([
  ["America/Los_Angeles", "2027-02-28"],
  ["Asia/Riyadh", "2027-03-01"],
])("the date in %s at 22:00 UTC on 28 February is %s", (timeZone, expected) => {
  expect(getCalendarDate(new Date("2027-02-28T22:00:00Z"), timeZone)).toBe(expected);
});

test("adding a day reaches a leap day", () => {
  expect(addDays("2028-02-28", 1)).toBe("2028-02-29");
});

test.each(["2027-02-29", "2027-13-01", "0000-01-01", "2027-3-1", "2027-03-01T00:00:00Z"])(
  "%j is not a calendar date",
  (text) => {
    expect(isCalendarDate(text)).toBe(false);
  },
);
