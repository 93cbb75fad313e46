import { afterEach, describe, expect, it, vi } from "vitest";

import { clampCalendarDate, toCalendarDate, toLocalDate } from "../local-date";

describe.each(["America/Los_Angeles", "Asia/Riyadh", "Pacific/Kiritimati"])("in %s", (timeZone) => {
  afterEach(() => vi.unstubAllEnvs());

  it("opens the picker on the stored day", () => {
    vi.stubEnv("TZ", timeZone);
    expect(toLocalDate("2027-03-01").toDateString()).toBe("Mon Mar 01 2027");
  });

  it.each([0, 23])("stores the day that was picked at hour %i", (hour) => {
    vi.stubEnv("TZ", timeZone);
    expect(toCalendarDate(new Date(2027, 2, 1, hour))).toBe("2027-03-01");
  });
});

describe("clampCalendarDate", () => {
  it.each([
    ["2027-02-28", "2027-03-01"],
    ["2027-03-15", "2027-03-15"],
    ["2027-04-01", "2027-03-31"],
  ])("limits %s to March", (calendarDate, expected) => {
    expect(clampCalendarDate(calendarDate, "2027-03-01", "2027-03-31")).toBe(expected);
  });
});
