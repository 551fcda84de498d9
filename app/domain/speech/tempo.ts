export const MIN_BPM = 40;
export const MAX_BPM = 200;
export const DEFAULT_BPM = 80;

/** The reading resets after this long without a tap. */
export const TAP_TIMEOUT_MS = 3000;
/** A touch this soon after a tap is a second finger or a bounce. */
const MIN_TAP_INTERVAL_MS = 150;
const MAX_TAP_COUNT = 4;
const ON_BEAT_TOLERANCE = 0.05;
const MS_PER_MINUTE = 60_000;

export interface TempoReading {
  bpm: number;
  /** `bpm` minus the target. */
  deviationBpm: number;
  pace: 'slower' | 'onBeat' | 'faster';
}

/** Returns the last four taps after a touch at `timeMs`, or `tapTimesMs` itself if the touch is ignored. */
export function addTap(tapTimesMs: number[], timeMs: number): number[] {
  const intervalMs = timeMs - (tapTimesMs[tapTimesMs.length - 1] ?? -Infinity);
  if (intervalMs >= TAP_TIMEOUT_MS || intervalMs < 0) {
    return [timeMs];
  }
  if (intervalMs < MIN_TAP_INTERVAL_MS) {
    return tapTimesMs;
  }
  return [...tapTimesMs, timeMs].slice(-MAX_TAP_COUNT);
}

/** Returns null until there are two taps. */
export function getTempoReading(
  tapTimesMs: number[],
  targetBpm: number,
): TempoReading | null {
  const intervalCount = tapTimesMs.length - 1;
  if (intervalCount < 1) {
    return null;
  }
  const meanIntervalMs =
    (tapTimesMs[intervalCount] - tapTimesMs[0]) / intervalCount;
  const bpm = Math.round(MS_PER_MINUTE / meanIntervalMs);
  const deviationBpm = bpm - targetBpm;
  if (Math.abs(deviationBpm) <= ON_BEAT_TOLERANCE * targetBpm) {
    return {bpm, deviationBpm, pace: 'onBeat'};
  }
  return {bpm, deviationBpm, pace: deviationBpm > 0 ? 'faster' : 'slower'};
}

function getBeatIntervalMs(bpm: number): number {
  return MS_PER_MINUTE / bpm;
}

/**
 * Returns the time from a beat that fired `elapsedMs` after the first to the
 * next. Beats stay on the first beat's grid however early or late a timer is.
 */
export function getNextBeatDelayMs(elapsedMs: number, bpm: number): number {
  const intervalMs = getBeatIntervalMs(bpm);
  return (Math.round(elapsedMs / intervalMs) + 1) * intervalMs - elapsedMs;
}
