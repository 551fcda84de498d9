// Synthesizes assets/sounds. Listeners may be sensitive to sound, so every note
// fades in and no partial lies above 3 kHz.
import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {encodeWav} from '../../app/domain/audio/wav';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/sounds');
const SAMPLE_RATE = 22_050;

interface Overtone {
  /** The frequency as a multiple of the note's frequency. */
  ratio: number;
  gain: number;
  /** The time constant of the exponential decay. */
  decaySec: number;
}

interface Sound {
  durationSec: number;
  attackSec: number;
  peak: number;
  overtones: Overtone[];
  notes: {startSec: number; frequencyHz: number}[];
}

const sounds: Record<string, Sound> = {
  chime: {
    durationSec: 3,
    attackSec: 0.03,
    peak: 0.6,
    overtones: [
      {ratio: 1, gain: 1, decaySec: 0.7},
      {ratio: 2, gain: 0.2, decaySec: 0.4},
      {ratio: 3, gain: 0.05, decaySec: 0.2},
    ],
    notes: [
      {startSec: 0, frequencyHz: 523.25},
      {startSec: 0.4, frequencyHz: 659.26},
      {startSec: 0.8, frequencyHz: 783.99},
    ],
  },
  bell: {
    durationSec: 3.5,
    attackSec: 0.03,
    peak: 0.6,
    overtones: [
      {ratio: 1, gain: 1, decaySec: 0.9},
      {ratio: 2.01, gain: 0.35, decaySec: 0.6},
      {ratio: 2.76, gain: 0.18, decaySec: 0.4},
      {ratio: 4.07, gain: 0.05, decaySec: 0.2},
    ],
    notes: [
      {startSec: 0, frequencyHz: 587.33},
      {startSec: 1.1, frequencyHz: 587.33},
    ],
  },
  marimba: {
    durationSec: 2.2,
    attackSec: 0.015,
    peak: 0.6,
    overtones: [
      {ratio: 1, gain: 1, decaySec: 0.25},
      {ratio: 4, gain: 0.15, decaySec: 0.05},
    ],
    notes: [
      {startSec: 0, frequencyHz: 392},
      {startSec: 0.24, frequencyHz: 523.25},
      {startSec: 0.48, frequencyHz: 659.26},
      {startSec: 0.72, frequencyHz: 587.33},
      {startSec: 0.96, frequencyHz: 523.25},
    ],
  },
  // The metronome's beat needs a short attack to be heard on time.
  click: {
    durationSec: 0.08,
    attackSec: 0.003,
    peak: 0.6,
    overtones: [
      {ratio: 1, gain: 1, decaySec: 0.016},
      {ratio: 2.1, gain: 0.25, decaySec: 0.008},
    ],
    notes: [{startSec: 0, frequencyHz: 880}],
  },
};

/** A raised-cosine ramp from 0 at `position` 0 to 1 at `position` 1. */
function computeRamp(position: number): number {
  const clamped = Math.min(Math.max(position, 0), 1);
  return (1 - Math.cos(Math.PI * clamped)) / 2;
}

function computeSample(sound: Sound, timeSec: number): number {
  let sample = 0;
  for (const {startSec, frequencyHz} of sound.notes) {
    const ageSec = Math.max(timeSec - startSec, 0);
    const attack = computeRamp(ageSec / sound.attackSec);
    for (const {ratio, gain, decaySec} of sound.overtones) {
      const wave = Math.sin(2 * Math.PI * frequencyHz * ratio * ageSec);
      sample += wave * gain * attack * Math.exp(-ageSec / decaySec);
    }
  }
  const fadeOutSec = sound.durationSec / 4;
  return sample * computeRamp((sound.durationSec - timeSec) / fadeOutSec);
}

function synthesizeSound(sound: Sound): Float32Array {
  const samples = Float32Array.from(
    {length: Math.round(sound.durationSec * SAMPLE_RATE)},
    (_, index) => computeSample(sound, index / SAMPLE_RATE),
  );
  const peak = samples.reduce(
    (max, value) => Math.max(max, Math.abs(value)),
    0,
  );
  return samples.map(value => (value * sound.peak) / peak);
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const [name, sound] of Object.entries(sounds)) {
  const wav = encodeWav(synthesizeSound(sound), SAMPLE_RATE);
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), wav);
}
