import { clipMonthToRange, findPreset, getPresetRange, RANGE_PRESETS } from "../range-presets";

test.each([
  ["thisMonth", "2028-02-10", "2028-02-01", "2028-02-29"],
  ["lastMonth", "2027-03-31", "2027-02-01", "2027-02-28"],
  ["lastMonth", "2027-01-08", "2026-12-01", "2026-12-31"],
  ["last12Months", "2027-01-08", "2026-02-01", "2027-01-08"],
  ["lastYear", "2027-01-08", "2026-01-01", "2026-12-31"],
])("%s on %s runs from %s to %s", (preset, today, from, to) => {
  expect(getPresetRange(preset, today)).toEqual({ from, to });
});

test.each(RANGE_PRESETS)("the range of %s selects that preset", (preset) => {
  expect(findPreset(getPresetRange(preset, "2026-12-15"), "2026-12-15")).toBe(preset);
});

test("a partly covered month leads only to its days in the range", () => {
  const range = { from: "2026-01-20", to: "2026-03-05" };

  expect(clipMonthToRange("2026-01-01", range)).toEqual({ from: "2026-01-20", to: "2026-01-31" });
});
