/** x grows to the right and y grows downward, as in SVG. */
export type Point = readonly [x: number, y: number];

const DEGREES_PER_RADIAN = 180 / Math.PI;

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function interpolateNumber(
  from: number,
  to: number,
  progress: number,
): number {
  return from + (to - from) * progress;
}

export function interpolatePoint(
  from: Point,
  to: Point,
  progress: number,
): Point {
  return [
    interpolateNumber(from[0], to[0], progress),
    interpolateNumber(from[1], to[1], progress),
  ];
}

/** Interpolates degrees along the shorter arc. */
export function interpolateAngle(
  from: number,
  to: number,
  progress: number,
): number {
  const difference = to - from;
  return from + (difference - 360 * Math.round(difference / 360)) * progress;
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

/** Returns degrees clockwise from straight up, the convention of every angle in the rig. */
export function getAngle(from: Point, to: Point): number {
  return Math.atan2(to[0] - from[0], from[1] - to[1]) * DEGREES_PER_RADIAN;
}

export function movePoint(
  [x, y]: Point,
  angle: number,
  distance: number,
): Point {
  const radians = angle / DEGREES_PER_RADIAN;
  return [x + Math.sin(radians) * distance, y - Math.cos(radians) * distance];
}

/** Rotates `point` clockwise about the origin. */
export function rotatePoint(point: Point, angle: number): Point {
  const origin: Point = [0, 0];
  return movePoint(
    origin,
    getAngle(origin, point) + angle,
    getDistance(origin, point),
  );
}
