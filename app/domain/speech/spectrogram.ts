export const MAX_FREQUENCY_HZ = 1000;

/** One row per spectrum bin of 15.6 Hz. Row `n` is centered on bin `n`. */
export const ROW_COUNT = 64;

/** Intensities run from 0 (not drawn) to this value. */
export const MAX_INTENSITY = 4;

/** Each intensity spans 8 dB, so the chart shows 32 dB below the recent peak. */
const POWER_RATIO_PER_INTENSITY = 10 ** (8 / 10);
const MIN_POWER_RATIO = POWER_RATIO_PER_INTENSITY ** -MAX_INTENSITY;

/** The peak falls by 5 dB a second to -36 dBFS, which keeps a quiet room blank. */
const PEAK_DECAY_PER_FRAME = 10 ** (-0.1 / 10);
const MIN_PEAK_POWER = 10 ** (-36 / 10);

/** Turns power spectra into spectrogram columns, with automatic gain. */
export class SpectrogramQuantizer {
  private peakPower = MIN_PEAK_POWER;

  /** Returns the intensity of each row, from the lowest frequency up. */
  quantize(power: ArrayLike<number>): Uint8Array {
    const intensities = new Uint8Array(ROW_COUNT);
    const minPower = this.peakPower * MIN_POWER_RATIO;
    let peakPower = Math.max(
      MIN_PEAK_POWER,
      this.peakPower * PEAK_DECAY_PER_FRAME,
    );
    for (let row = 0; row < ROW_COUNT; row++) {
      const rowPower = power[row];
      if (rowPower > minPower) {
        let intensity = 1;
        let threshold = minPower * POWER_RATIO_PER_INTENSITY;
        while (intensity < MAX_INTENSITY && rowPower > threshold) {
          intensity++;
          threshold *= POWER_RATIO_PER_INTENSITY;
        }
        intensities[row] = intensity;
        if (rowPower > peakPower) {
          peakPower = rowPower;
        }
      }
    }
    this.peakPower = peakPower;
    return intensities;
  }
}
