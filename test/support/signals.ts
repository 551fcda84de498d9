/** Synthetic audio for the speech tests, scenarios and benchmark. Every signal is deterministic. */
import {joinSamples, measureLevelDb} from '../../app/domain/audio/level';

export interface SignalOptions {
  durationS?: number;
  sampleRate?: number;
  /** The RMS level in dBFS. */
  levelDb?: number;
}

export const SAMPLE_RATE = 16_000;

function createSignal(
  {durationS = 1, sampleRate = SAMPLE_RATE, levelDb = -20}: SignalOptions,
  getSample: (timeS: number) => number,
): Float32Array {
  const samples = new Float32Array(Math.round(durationS * sampleRate)).map(
    (_, index) => getSample(index / sampleRate),
  );
  const gain = 10 ** ((levelDb - measureLevelDb(samples)) / 20);
  return samples.map(sample => sample * gain);
}

export function createSilence(options: SignalOptions = {}): Float32Array {
  return createSignal(options, () => 0);
}

export function createTone(
  frequencyHz: number,
  options: SignalOptions = {},
): Float32Array {
  return createSignal(options, timeS =>
    Math.sin(2 * Math.PI * frequencyHz * timeS),
  );
}

export type NoiseColor = 'white' | 'pink' | 'brown';

/** The cutoffs of the one-pole low-pass filters whose sum shapes each color. */
const NOISE_CUTOFFS_HZ: Record<NoiseColor, number[]> = {
  white: [1e6],
  pink: [50, 200, 800, 3200],
  brown: [20],
};

export function createNoise(
  color: NoiseColor,
  options: SignalOptions = {},
): Float32Array {
  const sampleRate = options.sampleRate ?? SAMPLE_RATE;
  const filters = NOISE_CUTOFFS_HZ[color].map(cutoffHz => ({
    smoothing: 1 - Math.exp((-2 * Math.PI * cutoffHz) / sampleRate),
    gain: 1 / Math.sqrt(cutoffHz),
    state: 0,
  }));
  let seed = 12345;
  return createSignal(options, () => {
    seed = (Math.imul(seed, 1664525) + 1013904223) >>> 0;
    const input = seed / 2 ** 32 - 0.5;
    let sum = 0;
    for (const filter of filters) {
      filter.state += filter.smoothing * (input - filter.state);
      sum += filter.gain * filter.state;
    }
    return sum;
  });
}

export interface VowelOptions extends SignalOptions {
  /** The pitch glides linearly to this value. */
  endHz?: number;
  /** The lowest harmonic: 2 leaves out the fundamental. */
  firstHarmonic?: number;
}

const FORMANT_HZ = 700;
const FORMANT_WIDTH_HZ = 200;
const MAX_HARMONIC_HZ = 3500;

/** Harmonics that fall by 9 dB an octave, with one formant. */
export function createVowel(
  f0Hz: number,
  options: VowelOptions = {},
): Float32Array {
  const {durationS = 1, endHz = f0Hz, firstHarmonic = 1} = options;
  const slope = (endHz - f0Hz) / durationS;
  return createSignal(options, timeS => {
    const pitchHz = f0Hz + slope * timeS;
    const phase = 2 * Math.PI * (f0Hz + (slope * timeS) / 2) * timeS;
    let sum = 0;
    for (
      let harmonic = firstHarmonic;
      harmonic * pitchHz < MAX_HARMONIC_HZ;
      harmonic++
    ) {
      const distance = (harmonic * pitchHz - FORMANT_HZ) / FORMANT_WIDTH_HZ;
      const gain = (1 + 3 / (1 + distance * distance)) / harmonic ** 1.5;
      sum += gain * Math.sin(harmonic * phase);
    }
    return sum;
  });
}

export interface Syllable extends VowelOptions {
  f0Hz: number;
}

/** Joins vowels that each fade in and out. */
export function createPhrase(
  syllables: Syllable[],
  sampleRate = SAMPLE_RATE,
): Float32Array {
  return joinSamples(
    syllables.map(({f0Hz, ...options}) =>
      createVowel(f0Hz, {durationS: 0.4, sampleRate, ...options}).map(
        (sample, index, {length}) =>
          sample * Math.sin((Math.PI * index) / length) ** 2,
      ),
    ),
  );
}

export function mixSignals(a: Float32Array, b: Float32Array): Float32Array {
  return a.map((sample, index) => sample + (b[index] ?? 0));
}

export function splitSamples(
  samples: Float32Array,
  bufferLength: number,
): Float32Array[] {
  return Array.from(
    {length: Math.ceil(samples.length / bufferLength)},
    (_, index) =>
      samples.subarray(index * bufferLength, (index + 1) * bufferLength),
  );
}
