import {LEVEL_INTERVAL_MS} from './levelMeter';
import {RunningMinimum} from './runningMinimum';
import {clampValue, getQuantile} from './statistics';

export type VolumeZone = 'tooQuiet' | 'justRight' | 'tooLoud';

export interface VolumeThresholds {
  lowDb: number;
  highDb: number;
}

export const DEFAULT_THRESHOLDS: VolumeThresholds = {lowDb: -40, highDb: -15};
export const MIN_THRESHOLD_DB = -70;
export const MAX_THRESHOLD_DB = -5;
export const MIN_THRESHOLD_GAP_DB = 5;

export function getVolumeZone(
  levelDb: number,
  {lowDb, highDb}: VolumeThresholds,
): VolumeZone {
  if (levelDb < lowDb) {
    return 'tooQuiet';
  }
  return levelDb > highDb ? 'tooLoud' : 'justRight';
}

/** Sets `lowDb`, and raises `highDb` if the gap would be too small. */
export function setLowThreshold(
  thresholds: VolumeThresholds,
  valueDb: number,
): VolumeThresholds {
  const lowDb = clampValue(
    Math.round(valueDb),
    MIN_THRESHOLD_DB,
    MAX_THRESHOLD_DB - MIN_THRESHOLD_GAP_DB,
  );
  const highDb = Math.max(thresholds.highDb, lowDb + MIN_THRESHOLD_GAP_DB);
  return {lowDb, highDb};
}

/** Sets `highDb`, and lowers `lowDb` if the gap would be too small. */
export function setHighThreshold(
  thresholds: VolumeThresholds,
  valueDb: number,
): VolumeThresholds {
  const highDb = clampValue(
    Math.round(valueDb),
    MIN_THRESHOLD_DB + MIN_THRESHOLD_GAP_DB,
    MAX_THRESHOLD_DB,
  );
  const lowDb = Math.min(thresholds.lowDb, highDb - MIN_THRESHOLD_GAP_DB);
  return {lowDb, highDb};
}

/** Each zone's share of the meter's height. */
export const ZONE_SHARES: Record<VolumeZone, number> = {
  tooQuiet: 0.25,
  justRight: 0.5,
  tooLoud: 0.25,
};
const QUIET_ZONE_RANGE_DB = 20;
const LOUD_ZONE_RANGE_DB = 12;

/**
 * Maps a level to the meter, from 0 to 1. A zone's share does not depend on the
 * thresholds, so the top of the bar is always beside the zone that it is in.
 */
export function getMeterRatio(
  levelDb: number,
  {lowDb, highDb}: VolumeThresholds,
): number {
  const getFill = (fromDb: number, toDb: number) =>
    clampValue((levelDb - fromDb) / (toDb - fromDb), 0, 1);
  const maxDb = Math.min(0, highDb + LOUD_ZONE_RANGE_DB);
  return (
    ZONE_SHARES.tooQuiet * getFill(lowDb - QUIET_ZONE_RANGE_DB, lowDb) +
    ZONE_SHARES.justRight * getFill(lowDb, highDb) +
    ZONE_SHARES.tooLoud * getFill(highDb, maxDb)
  );
}

const HOLD_MS = 500;
const ROOM_NOISE_BLOCK_MS = 2500;
const ROOM_NOISE_MARGIN_DB = 6;
/** A steady sound above this level is a held note, not the room. */
const MAX_ROOM_LEVEL_DB = -36;

/** Returns the level from which a sound stands out from the room's noise. */
function getMinSoundDb(roomNoiseDb: number): number {
  return Math.min(roomNoiseDb + ROOM_NOISE_MARGIN_DB, MAX_ROOM_LEVEL_DB);
}

/** Classifies levels for "Steady feedback", which ignores the gaps between syllables. */
export class SteadyZoneTracker {
  private readonly recentLevelsDb: number[] = [];
  private readonly roomNoise = new RunningMinimum(
    ROOM_NOISE_BLOCK_MS / LEVEL_INTERVAL_MS,
  );
  private minSoundDb = MAX_ROOM_LEVEL_DB;

  addLevel(levelDb: number): void {
    this.recentLevelsDb.push(levelDb);
    if (this.recentLevelsDb.length > HOLD_MS / LEVEL_INTERVAL_MS) {
      this.recentLevelsDb.shift();
    }
    this.minSoundDb = getMinSoundDb(this.roomNoise.addValue(levelDb));
  }

  /** Returns the zone of the highest recent level, or null while that is room noise. */
  getZone(thresholds: VolumeThresholds): VolumeZone | null {
    const heldDb = Math.max(...this.recentLevelsDb);
    return heldDb < this.minSoundDb ? null : getVolumeZone(heldDb, thresholds);
  }
}

/** How long "Set from a voice" listens. */
export const CALIBRATION_MS = 4000;
const MIN_VOICE_DB = -60;
/** Levels further below the voice's peak are pauses. */
const SPEECH_RANGE_DB = 15;
const LOW_MARGIN_DB = 10;
const HIGH_MARGIN_DB = 5;

/** Places both thresholds around a voice, or returns null if `levelsDb` holds none. */
export function calibrateThresholds(
  levelsDb: number[],
): VolumeThresholds | null {
  const peakDb = getQuantile(levelsDb, 0.95);
  const minSoundDb = getMinSoundDb(getQuantile(levelsDb, 0.1));
  if (peakDb < Math.max(MIN_VOICE_DB, minSoundDb)) {
    return null;
  }
  const minSpeechDb = Math.max(peakDb - SPEECH_RANGE_DB, minSoundDb);
  const medianDb = getQuantile(
    levelsDb.filter(levelDb => levelDb >= minSpeechDb),
    0.5,
  );
  return setHighThreshold(
    setLowThreshold(DEFAULT_THRESHOLDS, medianDb - LOW_MARGIN_DB),
    peakDb + HIGH_MARGIN_DB,
  );
}
