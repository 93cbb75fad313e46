const MAX_SCALE = 8;

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Point {
  readonly x: number;
  readonly y: number;
}

/** A scale around the viewport's center, followed by a translation. */
export interface ZoomTransform extends Point {
  readonly scale: number;
}

/** Keeps the image point under `focus`, which is measured from the viewport's top left, in place. */
export function scaleAroundPoint(
  transform: ZoomTransform,
  factor: number,
  focus: Point,
  viewport: Size,
): ZoomTransform {
  "worklet";
  const scale = Math.min(Math.max(transform.scale * factor, 1), MAX_SCALE);
  const appliedFactor = scale / transform.scale;
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  return {
    scale,
    x: focusX - (focusX - transform.x) * appliedFactor,
    y: focusY - (focusY - transform.y) * appliedFactor,
  };
}

/** Stops the translation at the image's edges. At scale 1 the image fits inside the viewport. */
export function clampTranslation(
  { scale, x, y }: ZoomTransform,
  image: Size,
  viewport: Size,
): ZoomTransform {
  "worklet";
  const pixelScale = scale * Math.min(viewport.width / image.width, viewport.height / image.height);
  const maxX = Math.max(0, (image.width * pixelScale - viewport.width) / 2);
  const maxY = Math.max(0, (image.height * pixelScale - viewport.height) / 2);
  return { scale, x: Math.min(Math.max(x, -maxX), maxX), y: Math.min(Math.max(y, -maxY), maxY) };
}
