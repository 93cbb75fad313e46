import { clampCalendarDate, toCalendarDate, toLocalDate } from "../local-date";

describe("picker dates", () => {
  it("opens the picker on the stored day", () => {
    expect(toLocalDate("2027-03-01").toDateString()).toBe("Mon Mar 01 2027");
  });

  it.each([0, 23])("stores the day that was picked at hour %i", (hour) => {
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
