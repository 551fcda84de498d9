import {Autocorrelator} from './autocorrelation';
import {FRAME_SIZE} from './framer';
import {BIN_COUNT, MAX_BIN} from './spectrum';
import {clampValue} from './statistics';

export interface PitchCandidate {
  f0Hz: number;
  /** log2 of `f0Hz`. */
  octave: number;
  /** The normalized autocorrelation at this period: 1 for a periodic signal. */
  periodicity: number;
  /** `periodicity` with a bias toward higher pitch. */
  score: number;
}

/** At 4 kHz, lags 4 to 61 cover 1,000 Hz down to 65 Hz. */
const MIN_LAG = 4;
const MAX_LAG = 61;
const LAG_COUNT = 64;
const MAX_CANDIDATE_COUNT = 4;
const MIN_CORRELATION = 0.15;

/** Each multiple of the period correlates as well as the period, so ties go to the higher pitch. */
const BONUS_PER_OCTAVE = 0.042;
const NEUTRAL_OCTAVE = Math.log2(256);

/** First-order corners of a weighting that reduces rumble and the first formant. */
const HIGH_PASS_HZ = 120;
const LOW_PASS_HZ = 670;

/** The autocorrelation of a Hann window, normalized to 1 at lag 0 (Boersma, 1993). */
function correlateHannWindow(lag: number): number {
  const ratio = lag / FRAME_SIZE;
  const angle = 2 * Math.PI * ratio;
  return (
    ((1 - ratio) * (2 + Math.cos(angle))) / 3 + Math.sin(angle) / (2 * Math.PI)
  );
}

/** Finds the likely pitches of a frame as the peaks of its autocorrelation. */
export class PitchCandidateFinder {
  private readonly sampleRate: number;
  private readonly weights: Float64Array;
  private readonly weightedPower = new Float64Array(BIN_COUNT);
  private readonly autocorrelator = new Autocorrelator(FRAME_SIZE, LAG_COUNT);
  private readonly windowCorrelation = Float64Array.from(
    {length: LAG_COUNT},
    (_, lag) => correlateHannWindow(lag),
  );

  constructor(sampleRate: number) {
    this.sampleRate = sampleRate;
    this.weights = Float64Array.from({length: MAX_BIN + 1}, (_, bin) => {
      const hz = (bin * sampleRate) / FRAME_SIZE;
      return (
        1 / ((1 + (HIGH_PASS_HZ / hz) ** 2) * (1 + (hz / LOW_PASS_HZ) ** 2))
      );
    });
  }

  /** Returns up to `MAX_CANDIDATE_COUNT` candidates, by descending score. */
  findCandidates(power: Float64Array): PitchCandidate[] {
    const {weights, weightedPower} = this;
    for (let bin = 0; bin <= MAX_BIN; bin++) {
      weightedPower[bin] = power[bin] * weights[bin];
    }
    const correlation = this.autocorrelator.correlate(weightedPower);

    const candidates: PitchCandidate[] = [];
    const minValue = MIN_CORRELATION * correlation[0];
    let previous = correlation[MIN_LAG - 1];
    let value = correlation[MIN_LAG];
    for (let lag = MIN_LAG; lag <= MAX_LAG; lag++) {
      const next = correlation[lag + 1];
      if (value > minValue && value > previous && value >= next) {
        candidates.push(this.interpolatePeak(correlation, lag));
      }
      previous = value;
      value = next;
    }
    return candidates
      .sort((a, b) => b.score - a.score)
      .slice(0, MAX_CANDIDATE_COUNT);
  }

  /**
   * Fits a cosine through the peak at `lag` and its neighbors. A parabola
   * underestimates the narrow peaks above 700 Hz, which causes octave errors.
   */
  private interpolatePeak(
    correlation: Float64Array,
    lag: number,
  ): PitchCandidate {
    const {windowCorrelation} = this;
    const previous = correlation[lag - 1] / windowCorrelation[lag - 1];
    const value = correlation[lag] / windowCorrelation[lag];
    const next = correlation[lag + 1] / windowCorrelation[lag + 1];

    const cosine = (previous + next) / (2 * value);
    const angleStep = Math.acos(clampValue(cosine, -0.9, 0.999));
    const phase = Math.atan2(next - previous, 2 * value * Math.sin(angleStep));
    const height = value / Math.cos(phase) / correlation[0];

    const f0Hz = this.sampleRate / (lag + phase / angleStep);
    const octave = Math.log2(f0Hz);
    const periodicity = Math.min(1, height);
    const score = periodicity + BONUS_PER_OCTAVE * (octave - NEUTRAL_OCTAVE);
    return {f0Hz, octave, periodicity, score};
  }
}
