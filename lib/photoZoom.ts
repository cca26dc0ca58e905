// These functions are worklets: gesture callbacks call them on the UI thread.

const MAX_SCALE = 5;

export type Size = { width: number; height: number };
type Point = { x: number; y: number };
/** A scale about the frame's centre, followed by a translation. */
type Transform = Point & { scale: number };

export const IDENTITY_TRANSFORM: Transform = { x: 0, y: 0, scale: 1 };

function clampValue(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

/** Moves by `distance`, as far as the scaled content still covers `frame`. */
export function panTransform(
  { x, y, scale }: Transform,
  distance: Point,
  frame: Size,
): Transform {
  "worklet";
  const maxX = (frame.width * (scale - 1)) / 2;
  const maxY = (frame.height * (scale - 1)) / 2;
  return {
    x: clampValue(x + distance.x, -maxX, maxX),
    y: clampValue(y + distance.y, -maxY, maxY),
    scale,
  };
}

/** Multiplies the scale by `factor`, and keeps the content under `focalPoint` (from the frame's corner) in position. */
export function zoomTransform(
  transform: Transform,
  factor: number,
  focalPoint: Point,
  frame: Size,
): Transform {
  "worklet";
  const scale = clampValue(transform.scale * factor, 1, MAX_SCALE);
  const shiftRatio = 1 - scale / transform.scale;
  const distance = {
    x: (focalPoint.x - frame.width / 2 - transform.x) * shiftRatio,
    y: (focalPoint.y - frame.height / 2 - transform.y) * shiftRatio,
  };
  return panTransform({ ...transform, scale }, distance, frame);
}
