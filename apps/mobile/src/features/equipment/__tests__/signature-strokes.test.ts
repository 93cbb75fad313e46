import { buildSignaturePath, convertToSignaturePoint, hasSignature } from "../signature-strokes";

test("the same relative position on pads of different widths is the same point", () => {
  expect(convertToSignaturePoint({ x: 150, y: 30 }, 300)).toEqual({ x: 300, y: 60 });
  expect(convertToSignaturePoint({ x: 200, y: 40 }, 400)).toEqual({ x: 300, y: 60 });
});

test("a touch outside the pad is clamped to its edge", () => {
  expect(convertToSignaturePoint({ x: -20, y: 900 }, 300)).toEqual({ x: 0, y: 300 });
});

test("taps are not a signature, however far apart", () => {
  expect(hasSignature([[{ x: 10, y: 10 }], [{ x: 500, y: 200 }]])).toBe(false);
});

test("a stroke curves through the midpoints and ends at its last point", () => {
  const stroke = [
    { x: 0, y: 0 },
    { x: 40, y: 20 },
  ];

  expect(buildSignaturePath([stroke])).toBe("M0.0 0.0Q0.0 0.0 20.0 10.0Q40.0 20.0 40.0 20.0");
});
