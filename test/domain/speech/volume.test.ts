import * as fc from 'fast-check';

import {joinSamples} from '../../../app/domain/audio/level';
import {LevelMeter} from '../../../app/domain/speech/levelMeter';
import {
  calibrateThresholds,
  DEFAULT_THRESHOLDS,
  getMeterRatio,
  getVolumeZone,
  MAX_THRESHOLD_DB,
  MIN_THRESHOLD_DB,
  setHighThreshold,
  setLowThreshold,
  SteadyZoneTracker,
} from '../../../app/domain/speech/volume';
import {
  createSilence,
  createTone,
  SAMPLE_RATE,
  splitSamples,
} from '../../support/signals';

/** Expands `[levelDb, durationMs]` spans into one level per 20 ms. */
function createLevels(...spans: [number, number][]): number[] {
  return spans.flatMap(([levelDb, durationMs]) =>
    new Array(durationMs / 20).fill(levelDb),
  );
}

describe('LevelMeter', () => {
  const measureLastLevel = (...parts: Float32Array[]) =>
    new LevelMeter().push(joinSamples(parts), SAMPLE_RATE).at(-1);

  test('reads the level of a steady tone', () => {
    expect(measureLastLevel(createTone(200, {levelDb: -25}))).toBeCloseTo(-25);
  });

  test('averages power, not decibels', () => {
    const levelDb = measureLastLevel(
      createTone(200, {levelDb: -20}),
      createSilence({durationS: 0.1}),
    );

    expect(levelDb).toBeCloseTo(-23, 1);
  });

  test('excludes a sound that ended 200 ms ago', () => {
    expect(
      measureLastLevel(createTone(200), createSilence({durationS: 0.2})),
    ).toBe(-100);
  });

  test('does not depend on the buffer length', () => {
    const samples = createTone(130);
    const meter = new LevelMeter();

    const levelsDb = splitSamples(samples, 77).flatMap(buffer =>
      meter.push(buffer, SAMPLE_RATE),
    );

    expect(levelsDb).toEqual(new LevelMeter().push(samples, SAMPLE_RATE));
  });
});

describe('zones and thresholds', () => {
  test.each([
    [-40.1, 'tooQuiet'],
    [-40, 'justRight'],
    [-15, 'justRight'],
    [-14.9, 'tooLoud'],
  ])('%d dBFS is %s by default', (levelDb, zone) => {
    expect(getVolumeZone(levelDb, DEFAULT_THRESHOLDS)).toBe(zone);
  });

  test('any sequence of changes keeps the thresholds in range and 5 dB apart', () => {
    const change = fc.tuple(
      fc.constantFrom(setLowThreshold, setHighThreshold),
      fc.integer({min: -120, max: 20}),
    );

    fc.assert(
      fc.property(fc.array(change), changes => {
        const {lowDb, highDb} = changes.reduce(
          (thresholds, [setThreshold, valueDb]) =>
            setThreshold(thresholds, valueDb),
          DEFAULT_THRESHOLDS,
        );
        return (
          lowDb >= MIN_THRESHOLD_DB &&
          highDb <= MAX_THRESHOLD_DB &&
          highDb - lowDb >= 5
        );
      }),
      {seed: 1},
    );
  });

  test.each([
    [-100, 0],
    [-40, 0.25],
    [-15, 0.75],
    [0, 1],
  ])('%d dBFS fills the meter to %d', (levelDb, ratio) => {
    expect(getMeterRatio(levelDb, DEFAULT_THRESHOLDS)).toBeCloseTo(ratio);
  });
});

describe('SteadyZoneTracker', () => {
  function getSteadyZone(...spans: [number, number][]) {
    const tracker = new SteadyZoneTracker();
    createLevels(...spans).forEach(levelDb => tracker.addLevel(levelDb));
    return tracker.getZone(DEFAULT_THRESHOLDS);
  }

  test('holds the zone through a gap between syllables', () => {
    expect(getSteadyZone([-60, 1000], [-25, 200], [-60, 400])).toBe(
      'justRight',
    );
  });

  test('has no zone 500 ms after the voice stops', () => {
    expect(getSteadyZone([-60, 1000], [-25, 200], [-58, 500])).toBeNull();
  });

  test('a whisper above the room noise is too quiet', () => {
    expect(getSteadyZone([-60, 1000], [-48, 200])).toBe('tooQuiet');
  });

  test('a held note is not mistaken for room noise', () => {
    expect(getSteadyZone([-25, 20_000])).toBe('justRight');
  });
});

describe('calibrateThresholds', () => {
  test('places the thresholds around the voice and ignores its pauses', () => {
    const levelsDb = createLevels([-65, 2000], [-32, 1400], [-28, 600]);

    expect(calibrateThresholds(levelsDb)).toEqual({lowDb: -42, highDb: -23});
  });

  test.each([-100, -45])(
    'finds no voice in a room at a steady %i dBFS',
    levelDb => {
      expect(calibrateThresholds(createLevels([levelDb, 4000]))).toBeNull();
    },
  );

  test('keeps the thresholds of a very loud voice in range', () => {
    expect(calibrateThresholds(createLevels([-2, 4000]))?.highDb).toBe(
      MAX_THRESHOLD_DB,
    );
  });
});
