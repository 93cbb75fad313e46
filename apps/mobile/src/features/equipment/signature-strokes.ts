/** Strokes use these units at every pad size, so a drawing survives a rotation unchanged. */
export const SIGNATURE_WIDTH = 600;
export const SIGNATURE_HEIGHT = 300;

/** A shorter stroke is a tap, even with the jitter of a gloved touch. */
const MIN_STROKE_SPAN = 30;

export interface Point {
  readonly x: number;
  readonly y: number;
}

export type Stroke = readonly Point[];

/** Converts a touch on a pad that is `padWidth` points wide, and clamps it to the pad. */
export function convertToSignaturePoint(touch: Point, padWidth: number): Point {
  const convert = (value: number, max: number): number =>
    Math.min(Math.max((value * SIGNATURE_WIDTH) / padWidth, 0), max);
  return { x: convert(touch.x, SIGNATURE_WIDTH), y: convert(touch.y, SIGNATURE_HEIGHT) };
}

export function extendLastStroke(strokes: readonly Stroke[], point: Point): Stroke[] {
  return strokes.map((stroke, index) =>
    index === strokes.length - 1 ? [...stroke, point] : stroke,
  );
}

export function hasSignature(strokes: readonly Stroke[]): boolean {
  return strokes.some(
    (stroke) => Math.max(measureSpan(stroke, "x"), measureSpan(stroke, "y")) >= MIN_STROKE_SPAN,
  );
}

export function buildSignaturePath(strokes: readonly Stroke[]): string {
  return strokes.map(buildStrokePath).join("");
}

/** Smooths the stroke: each point is the control point of a curve between two midpoints. */
function buildStrokePath(stroke: Stroke): string {
  const commands = stroke.map((point, index) => {
    const nextPoint = stroke[index + 1] ?? point;
    const midpoint = { x: (point.x + nextPoint.x) / 2, y: (point.y + nextPoint.y) / 2 };
    const curve = `Q${formatPoint(point)} ${formatPoint(midpoint)}`;
    return index === 0 ? `M${formatPoint(point)}${curve}` : curve;
  });
  return commands.join("");
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function measureSpan(stroke: Stroke, axis: keyof Point): number {
  const coordinates = stroke.map((point) => point[axis]);
  return Math.max(...coordinates) - Math.min(...coordinates);
}
