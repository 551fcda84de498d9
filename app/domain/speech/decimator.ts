const TARGET_SAMPLE_RATE = 4000;
const MIN_SAMPLE_RATE = 8000;
const PASSBAND_EDGE_HZ = 1200;
const DC_CUTOFF_HZ = 50;

/** A second-order analog section. Frequencies are relative to the passband edge. */
interface AnalogSection {
  poleFrequency: number;
  poleQ: number;
  zeroFrequency: number;
}

/**
 * A fourth-order elliptic low-pass filter with 0.5 dB of passband ripple and
 * 56 dB of attenuation from 2.41 times the passband edge (2,900 Hz). Only
 * frequencies above 3,000 Hz alias into the range of 0 to 1,000 Hz.
 */
const LOW_PASS_SECTIONS: [AnalogSection, AnalogSection] = [
  {poleFrequency: 0.625395, poleQ: 0.717323, zeroFrequency: 6.063325},
  {poleFrequency: 1.031037, poleQ: 3.245407, zeroFrequency: 2.59548},
];

/** H(z) = gain * (1 + b1 z^-1 + z^-2) / (1 + a1 z^-1 + a2 z^-2), in direct form II. */
interface Biquad {
  gain: number;
  b1: number;
  a1: number;
  a2: number;
  delay1: number;
  delay2: number;
}

/** Applies the bilinear transform, prewarped at the passband edge. The DC gain is 1. */
function createBiquad(section: AnalogSection, sampleRate: number): Biquad {
  const edge = Math.tan((Math.PI * PASSBAND_EDGE_HZ) / sampleRate);
  const pole = section.poleFrequency * edge;
  const zero = section.zeroFrequency * edge;
  const a0 = 1 + pole / section.poleQ + pole ** 2;
  const a1 = (2 * (pole ** 2 - 1)) / a0;
  const a2 = (1 - pole / section.poleQ + pole ** 2) / a0;
  const b1 = (2 * (zero ** 2 - 1)) / (zero ** 2 + 1);
  return {gain: (1 + a1 + a2) / (2 + b1), b1, a1, a2, delay1: 0, delay2: 0};
}

/** Rounds a decayed filter state to 0, because subnormal arithmetic is slow. */
function flushToZero(value: number): number {
  return Math.abs(value) < 1e-20 ? 0 : value;
}

export interface DecimatedBuffer {
  samples: Float64Array;
  /** The sums of the squared input samples and of the squared output samples. */
  inputEnergy: number;
  outputEnergy: number;
}

/**
 * Low-passes a stream, keeps every nth sample for a rate near 4 kHz, and
 * removes its DC offset. The output does not depend on the buffer lengths.
 */
export class Decimator {
  /** 4,000 Hz for 16 and 48 kHz input, and 4,009 Hz for 44.1 kHz. */
  readonly outputRate: number;
  /** The number of input samples per output sample. */
  readonly factor: number;
  private readonly first: Biquad;
  private readonly second: Biquad;
  private readonly dcSmoothing: number;
  private dcOffset = 0;
  /** The input index of the next kept sample, relative to the next buffer. */
  private keptIndex = 0;

  constructor(sampleRate: number) {
    if (!(sampleRate >= MIN_SAMPLE_RATE)) {
      throw new RangeError(
        `sampleRate must be at least ${MIN_SAMPLE_RATE}, got ${sampleRate}`,
      );
    }
    this.factor = Math.floor(sampleRate / TARGET_SAMPLE_RATE);
    this.outputRate = sampleRate / this.factor;
    this.first = createBiquad(LOW_PASS_SECTIONS[0], sampleRate);
    this.second = createBiquad(LOW_PASS_SECTIONS[1], sampleRate);
    this.dcSmoothing = (2 * Math.PI * DC_CUTOFF_HZ) / this.outputRate;
  }

  decimate(samples: Float32Array): DecimatedBuffer {
    // Hermes has no JIT, so the loop keeps coefficients and state in locals.
    const {factor, first, second, dcSmoothing} = this;
    const {b1: firstB1, a1: firstA1, a2: firstA2} = first;
    const {b1: secondB1, a1: secondA1, a2: secondA2} = second;
    const gain = first.gain * second.gain;
    const sampleCount = samples.length;
    let {delay1: firstDelay1, delay2: firstDelay2} = first;
    let {delay1: secondDelay1, delay2: secondDelay2} = second;
    let {dcOffset, keptIndex} = this;

    const output = new Float64Array(
      Math.max(0, Math.ceil((sampleCount - keptIndex) / factor)),
    );
    let outputIndex = 0;
    let inputEnergy = 0;
    let outputEnergy = 0;
    for (let index = 0; index < sampleCount; index++) {
      const input = samples[index];
      inputEnergy += input * input;
      const firstState = input - firstA1 * firstDelay1 - firstA2 * firstDelay2;
      const firstOutput = firstState + firstB1 * firstDelay1 + firstDelay2;
      const secondState =
        firstOutput - secondA1 * secondDelay1 - secondA2 * secondDelay2;
      if (index === keptIndex) {
        const sample =
          gain * (secondState + secondB1 * secondDelay1 + secondDelay2) -
          dcOffset;
        dcOffset += dcSmoothing * sample;
        outputEnergy += sample * sample;
        output[outputIndex++] = sample;
        keptIndex += factor;
      }
      firstDelay2 = firstDelay1;
      firstDelay1 = firstState;
      secondDelay2 = secondDelay1;
      secondDelay1 = secondState;
    }

    first.delay1 = flushToZero(firstDelay1);
    first.delay2 = flushToZero(firstDelay2);
    second.delay1 = flushToZero(secondDelay1);
    second.delay2 = flushToZero(secondDelay2);
    this.dcOffset = flushToZero(dcOffset);
    this.keptIndex = keptIndex - sampleCount;
    return {samples: output, inputEnergy, outputEnergy};
  }
}
