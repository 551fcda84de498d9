import {RealFft} from './fft';

/**
 * Computes a frame's circular autocorrelation from its power spectrum.
 *
 * The spectrum is real and even, so its inverse transform is a type-I discrete
 * cosine transform, which needs a real FFT of only half the frame size.
 */
export class Autocorrelator {
  private readonly halfSize: number;
  private readonly fft: RealFft;
  private readonly folded: Float64Array;
  private readonly values: Float64Array;
  /** cos and sin of `pi * bin / halfSize`. */
  private readonly cosines: Float64Array;
  private readonly sines: Float64Array;

  /** `lagCount` must be even and at most `frameSize / 2`. */
  constructor(frameSize: number, lagCount: number) {
    this.halfSize = frameSize / 2;
    const angles = Array.from(
      {length: this.halfSize},
      (_, bin) => (Math.PI * bin) / this.halfSize,
    );
    this.fft = new RealFft(this.halfSize);
    this.folded = new Float64Array(this.halfSize);
    this.values = new Float64Array(lagCount);
    this.cosines = Float64Array.from(angles, Math.cos);
    this.sines = Float64Array.from(angles, Math.sin);
  }

  /**
   * Takes bins 0 to `frameSize / 2` and returns lags 0 to `lagCount - 1`,
   * scaled by `frameSize`. The next call overwrites the result.
   */
  correlate(power: Float64Array): Float64Array {
    const {halfSize, fft, folded, values, cosines, sines} = this;
    let oddLagValue = power[0] - power[halfSize];
    folded[0] = power[0] + power[halfSize];
    for (let low = 1, high = halfSize - 1; low <= high; low++, high--) {
      const lowPower = power[low];
      const highPower = power[high];
      const sum = lowPower + highPower;
      const difference = 2 * (lowPower - highPower);
      const correction = sines[low] * difference;
      folded[low] = sum - correction;
      folded[high] = sum + correction;
      oddLagValue += cosines[low] * difference;
    }
    fft.transform(folded);

    // Even lags are the real parts. Odd lags follow by recurrence from lag 1.
    const {real, imaginary} = fft;
    const lagCount = values.length;
    for (let lag = 0, bin = 0; lag < lagCount; lag += 2, bin++) {
      oddLagValue -= imaginary[bin];
      values[lag] = real[bin];
      values[lag + 1] = oddLagValue;
    }
    return values;
  }
}
