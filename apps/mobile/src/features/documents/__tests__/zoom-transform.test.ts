import { clampTranslation, scaleAroundPoint } from "../zoom-transform";

const viewport = { width: 400, height: 800 };
const unzoomed = { scale: 1, x: 0, y: 0 };

test("zooming on the right edge keeps that edge in place", () => {
  expect(scaleAroundPoint(unzoomed, 3, { x: 400, y: 400 }, viewport)).toEqual({
    scale: 3,
    x: -400,
    y: 0,
  });
});

test.each([
  [0.1, 1],
  [100, 8],
])("a zoom factor of %d stops at scale %d", (factor, expectedScale) => {
  expect(scaleAroundPoint(unzoomed, factor, { x: 0, y: 0 }, viewport).scale).toBe(expectedScale);
});

test("panning stops at the image's edge, and an axis that fits stays centered", () => {
  const image = { width: 2000, height: 1000 };

  expect(clampTranslation({ scale: 2, x: 999, y: 999 }, image, viewport)).toEqual({
    scale: 2,
    x: 200,
    y: 0,
  });
});
