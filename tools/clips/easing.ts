import {clampNumber} from '../rig/geometry';

/** A span of a timeline. */
export interface Interval {
  atSec: number;
  durationSec: number;
}

const FADE_SEC = 0.25;

/** Returns 0 before `interval`, 1 after it, and rises linearly within it. */
export function getProgress(
  {atSec, durationSec}: Interval,
  timeSec: number,
): number {
  return clampNumber((timeSec - atSec) / durationSec, 0, 1);
}

/** Like `getProgress`, but starts and ends at zero velocity. */
export function getEasedProgress(interval: Interval, timeSec: number): number {
  const progress = getProgress(interval, timeSec);
  return progress * progress * (3 - 2 * progress);
}

/** Returns 0 outside `interval` and 1 inside it, with an eased ramp of `rampSec` at each end. */
export function getEnvelope(
  {atSec, durationSec}: Interval,
  timeSec: number,
  rampSec = FADE_SEC,
): number {
  return (
    getEasedProgress({atSec, durationSec: rampSec}, timeSec) -
    getEasedProgress(
      {atSec: atSec + durationSec - rampSec, durationSec: rampSec},
      timeSec,
    )
  );
}
