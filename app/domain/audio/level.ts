/** The lowest reported level. Digital silence reads as this, not -Infinity. */
export const SILENCE_DB = -100;

/** Converts mean power (1 at full scale) to dBFS. */
export function convertPowerToDb(power: number): number {
  return Math.max(SILENCE_DB, 10 * Math.log10(power));
}

/** Returns the mean of the squared samples, or 0 for an empty buffer. */
export function measurePower(samples: Float32Array): number {
  const sampleCount = samples.length;
  let energy = 0;
  for (let index = 0; index < sampleCount; index++) {
    const sample = samples[index];
    energy += sample * sample;
  }
  return sampleCount === 0 ? 0 : energy / sampleCount;
}

/** Returns the RMS level in dBFS. A full-scale sine wave reads -3 dB. */
export function measureLevelDb(samples: Float32Array): number {
  return convertPowerToDb(measurePower(samples));
}

/** Concatenates `buffers` into a new array. */
export function joinSamples(buffers: Float32Array[]): Float32Array {
  const joined = new Float32Array(
    buffers.reduce((sampleCount, buffer) => sampleCount + buffer.length, 0),
  );
  let offset = 0;
  for (const buffer of buffers) {
    joined.set(buffer, offset);
    offset += buffer.length;
  }
  return joined;
}

const TARGET_PEAK = 0.9;
/** 24 dB. More would turn a nearly silent room into loud noise. */
const MAX_GAIN = 16;

/** Returns `samples` scaled so that their peak is just under full scale. */
export function normalizePeak(samples: Float32Array): Float32Array {
  let peak = 0;
  for (let index = 0; index < samples.length; index++) {
    peak = Math.max(peak, Math.abs(samples[index]));
  }
  const gain = Math.min(TARGET_PEAK / peak, MAX_GAIN);
  return samples.map(sample => sample * gain);
}
