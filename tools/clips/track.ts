/** The paths along which props move. */
import {interpolatePoint, type Point} from '../rig/geometry';
import type {Actor} from './actor';
import {getEasedProgress, getProgress} from './easing';

/** Returns a position on the stage at a time. */
export type Track = (timeSec: number) => {x: number; y: number};

export interface Transfer {
  atSec: number;
  durationSec?: number;
  to: Track;
  /** Makes the transfer a throw: a parabola that rises this far above the straight line. */
  arcHeight?: number;
}

const DEFAULT_TRANSFER_SEC = 0.15;

export function restAt(x: number, y: number): Track {
  return () => ({x, y});
}

/** Follows the palm of one arm of `actor`, displaced by `offset`. */
export function followHand(
  actor: Actor,
  arm: 'leftArm' | 'rightArm',
  offset: Point,
): Track {
  return timeSec => {
    const {hips, pose} = actor(timeSec);
    const [x, y] = pose[arm].target;
    return {x: hips[0] + x + offset[0], y: hips[1] + y + offset[1]};
  };
}

/** Follows the point midway between the palms of `actor`. */
export function followBothHands(actor: Actor): Track {
  return timeSec => {
    const {hips, pose} = actor(timeSec);
    const [x, y] = interpolatePoint(
      pose.leftArm.target,
      pose.rightArm.target,
      0.5,
    );
    return {x: hips[0] + x, y: hips[1] + y};
  };
}

/** Follows `initial`, then the track of each transfer. `transfers` ascend by `atSec`. */
export function createTrack(initial: Track, transfers: Transfer[]): Track {
  return timeSec =>
    transfers.reduce(
      (
        from,
        {atSec, durationSec = DEFAULT_TRANSFER_SEC, to, arcHeight = 0},
      ) => {
        const interval = {atSec, durationSec};
        const progress =
          arcHeight > 0
            ? getProgress(interval, timeSec)
            : getEasedProgress(interval, timeSec);
        const end = to(timeSec);
        if (progress === 1) {
          return end;
        }
        const [x, y] = interpolatePoint(
          [from.x, from.y],
          [end.x, end.y],
          progress,
        );
        return {x, y: y - 4 * arcHeight * progress * (1 - progress)};
      },
      initial(timeSec),
    );
}
