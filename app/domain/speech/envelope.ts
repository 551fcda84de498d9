import {convertPowerToDb, measurePower} from '../audio/level';

const ENVELOPE_WINDOW_MS = 20;

/** Speech starts and ends with this many windows at or above this share of the peak. */
const SPEECH_RUN_LENGTH = 3;
const SPEECH_PEAK_RATIO = 0.1;

/** A clip whose loudest window is below this level holds no speech. */
const MIN_PEAK_DB = -55;

export interface SpeechEnvelope {
  /** The RMS of each window from the start to the end of speech, with a peak of 1. */
  values: number[];
  /** The sample range of the speech. `endIndex` is exclusive. */
  startIndex: number;
  endIndex: number;
}

/** Returns the envelope without leading and trailing silence, or null for a silent clip. */
export function computeSpeechEnvelope(
  samples: Float32Array,
  sampleRate: number,
): SpeechEnvelope | null {
  const windowSize = Math.round((sampleRate * ENVELOPE_WINDOW_MS) / 1000);
  const rmsValues = Array.from(
    {length: Math.floor(samples.length / windowSize)},
    (_, index) =>
      Math.sqrt(
        measurePower(
          samples.subarray(index * windowSize, (index + 1) * windowSize),
        ),
      ),
  );
  const runStarts = findRunStarts(
    rmsValues,
    SPEECH_PEAK_RATIO * Math.max(...rmsValues),
  );
  if (runStarts.length === 0) {
    return null;
  }
  const startWindow = runStarts[0];
  const endWindow = runStarts[runStarts.length - 1] + SPEECH_RUN_LENGTH;
  const speechValues = rmsValues.slice(startWindow, endWindow);
  const peak = Math.max(...speechValues);
  if (convertPowerToDb(peak * peak) < MIN_PEAK_DB) {
    return null;
  }
  return {
    values: speechValues.map(value => value / peak),
    startIndex: startWindow * windowSize,
    endIndex: endWindow * windowSize,
  };
}

/** Returns each index at which `SPEECH_RUN_LENGTH` values in a row reach `threshold`. */
function findRunStarts(values: number[], threshold: number): number[] {
  const runStarts: number[] = [];
  let runLength = 0;
  values.forEach((value, index) => {
    runLength = value >= threshold ? runLength + 1 : 0;
    if (runLength >= SPEECH_RUN_LENGTH) {
      runStarts.push(index - SPEECH_RUN_LENGTH + 1);
    }
  });
  return runStarts;
}

/** Resamples `values` to `length` values by linear interpolation. */
export function stretchEnvelope(values: number[], length: number): number[] {
  const step = (values.length - 1) / Math.max(1, length - 1);
  return Array.from({length}, (_, index) => {
    const position = index * step;
    const before = Math.min(Math.floor(position), values.length - 1);
    const after = Math.min(before + 1, values.length - 1);
    return (
      values[before] + (values[after] - values[before]) * (position - before)
    );
  });
}

/** Reduces `values` to `barCount` bars, each the highest value of its span. */
export function computeBarHeights(
  values: number[],
  barCount: number,
): number[] {
  const valuesPerBar = Math.ceil(values.length / barCount);
  const stretched = stretchEnvelope(values, barCount * valuesPerBar);
  return Array.from({length: barCount}, (_, index) =>
    Math.max(
      ...stretched.slice(index * valuesPerBar, (index + 1) * valuesPerBar),
    ),
  );
}
