import { buildDonutPaths, buildValueAxis, getColumnPage } from "../charts/chart-geometry";

test("the axis starts at zero and ends on a round value", () => {
  expect(buildValueAxis([310, 385], 0, 200).ticks).toEqual([0, 100, 200, 300, 400]);
});

test("a month of net returns extends the axis below zero", () => {
  expect(buildValueAxis([-40, 290], 0, 200).ticks).toEqual([-100, 0, 100, 200, 300]);
});

test.each([
  { pageIndex: 0, columns: [5, 6, 7], hasEarlier: true, hasLater: false },
  { pageIndex: 1, columns: [2, 3, 4], hasEarlier: true, hasLater: true },
  { pageIndex: 2, columns: [1, 2, 3], hasEarlier: false, hasLater: true },
])("page $pageIndex of seven columns holds $columns", ({ pageIndex, ...expectedPage }) => {
  expect(getColumnPage([1, 2, 3, 4, 5, 6, 7], 3, pageIndex)).toEqual(expectedPage);
});

test("columns that fit have one page", () => {
  expect(getColumnPage([1, 2], 3, 0)).toEqual({
    columns: [1, 2],
    hasEarlier: false,
    hasLater: false,
  });
});

test.each([
  { direction: "clockwise", isRtl: false, expectedArc: "A 10 10 0 0 1 10.00" },
  { direction: "counterclockwise", isRtl: true, expectedArc: "A 10 10 0 0 0 -10.00" },
])("the ring runs $direction when isRtl is $isRtl", ({ isRtl, expectedArc }) => {
  expect(buildDonutPaths([1, 1], 10, isRtl)[0]).toContain(expectedArc);
});
