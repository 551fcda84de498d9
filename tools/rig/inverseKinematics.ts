import {
  clampNumber,
  getAngle,
  getDistance,
  interpolatePoint,
  movePoint,
  type Point,
} from './geometry';

/** Above 1, so that a limb bends fully unless it points almost along `bendAngle`. */
const BEND_GAIN = 1.6;

export interface TwoBoneChain {
  root: Point;
  target: Point;
  upperLength: number;
  lowerLength: number;
  /** The direction toward which the middle joint bends. */
  bendAngle: number;
}

/**
 * Returns the middle joint (elbow or knee) of a chain that ends on `target`.
 *
 * A chain stretches to a target beyond its reach. As it lines up with `bendAngle`, the joint
 * swings through the depth of the picture, so a moving limb never flips between two solutions.
 */
export function solveMiddleJoint({
  root,
  target,
  upperLength,
  lowerLength,
  bendAngle,
}: TwoBoneChain): Point {
  const distance = getDistance(root, target);
  const reach = upperLength + lowerLength;
  if (distance >= reach) {
    return interpolatePoint(root, target, upperLength / reach);
  }
  if (distance <= Math.abs(upperLength - lowerLength)) {
    return movePoint(root, bendAngle, upperLength);
  }
  const axialOffset =
    (upperLength ** 2 - lowerLength ** 2 + distance ** 2) / (2 * distance);
  const lateralOffset = Math.sqrt(upperLength ** 2 - axialOffset ** 2);
  const axisAngle = getAngle(root, target);
  const bend = clampNumber(
    BEND_GAIN * Math.sin(((bendAngle - axisAngle) * Math.PI) / 180),
    -1,
    1,
  );
  return movePoint(
    movePoint(root, axisAngle, axialOffset),
    axisAngle + 90,
    lateralOffset * bend,
  );
}
