import {RealFft} from './fft';
import {FRAME_SIZE} from './framer';

/** Bins 0 to the Nyquist frequency. */
export const BIN_COUNT = FRAME_SIZE / 2 + 1;

/** The bin at 1,500 Hz. Higher bins, which the decimator attenuates, read 0. */
export const MAX_BIN = 96;

/** Computes the power spectrum of Hann-windowed frames. */
export class PowerSpectrum {
  private readonly fft = new RealFft(FRAME_SIZE);
  private readonly windowed = new Float64Array(FRAME_SIZE);
  private readonly power = new Float64Array(BIN_COUNT);
  /** The first half of the symmetric window, scaled so that a sine wave's bin holds its mean power. */
  private readonly halfWindow = Float64Array.from(
    {length: FRAME_SIZE / 2},
    (_, index) =>
      ((1 - Math.cos((2 * Math.PI * (index + 0.5)) / FRAME_SIZE)) *
        Math.SQRT2) /
      FRAME_SIZE,
  );

  /** The next call overwrites the result. */
  compute(samples: Float64Array): Float64Array {
    const {fft, windowed, power, halfWindow} = this;
    for (let low = 0, high = FRAME_SIZE - 1; low < high; low++, high--) {
      const weight = halfWindow[low];
      windowed[low] = samples[low] * weight;
      windowed[high] = samples[high] * weight;
    }
    fft.transform(windowed);

    const {real, imaginary} = fft;
    for (let bin = 0; bin <= MAX_BIN; bin++) {
      const x = real[bin];
      const y = imaginary[bin];
      power[bin] = x * x + y * y;
    }
    return power;
  }
}
