import {convertPowerToDb} from '../audio/level';
import type {AudioFrame} from './framer';
import {RunningMinimum} from './runningMinimum';
import {clampValue} from './statistics';

// The weights below were fitted together on recorded speech: see docs/speech.md.
const BASE_SCORE = 0.2;

/** The voice level is the recent peak of periodic frames. */
const MIN_VOICE_PERIODICITY = 0.6;
const MIN_VOICE_DB = -40;
const VOICE_DECAY_DB_PER_FRAME = 0.1;

const QUIET_MARGIN_DB = 15;
const QUIET_SCORE_PER_DB = 0.064;

const EDGE_SCORE_PER_DB = 0.027;

const NOISE_SHARE_SCORE = 0.17;
/** The noise floor is the lowest power of the last 1.5 to 3 s. */
const NOISE_BLOCK_FRAME_COUNT = 75;

const HIGH_BAND_SHARE_SCORE = 0.55;
/** High-band power counts from this signal-to-noise ratio, and in full from `CLEAN_SNR_DB`. */
const NOISY_SNR_DB = 6;
const CLEAN_SNR_DB = 35;

/** Avoids division by zero in digital silence. */
const MIN_POWER = 1e-12;

/**
 * Scores the hypothesis that a frame is unvoiced, on the scale of a pitch
 * candidate's score: a frame is voiced where a candidate exceeds it.
 */
export class UnvoicedScorer {
  private voiceDb = MIN_VOICE_DB;
  private readonly noiseFloor = new RunningMinimum(NOISE_BLOCK_FRAME_COUNT);

  /** `periodicity` is that of the frame's best candidate, or 0. */
  scoreFrame(frame: AudioFrame, periodicity: number): number {
    const power = frame.centerHop.lowBand + MIN_POWER;
    const levelDb = convertPowerToDb(power);
    const voiceDb = this.trackVoiceDb(levelDb, periodicity);
    const noisePower = this.noiseFloor.addValue(power);

    // Reverberation and background hum are periodic, but far below the voice.
    const quietDb = Math.max(0, voiceDb - levelDb - QUIET_MARGIN_DB);

    // Just before and after a vowel, the periodicity comes from the frame's edge.
    const surroundingPower =
      power / 2 + (frame.previousHop.lowBand + frame.nextHop.lowBand) / 4;
    const edgeDb = Math.max(0, convertPowerToDb(surroundingPower / power));

    // Fricatives have most of their power above the low band, but so does noise.
    const highBandShare = Math.max(0, 1 - power / frame.centerHop.fullBand);
    const snrDb = voiceDb - convertPowerToDb(noisePower);
    const highBandWeight = clampValue(
      (snrDb - NOISY_SNR_DB) / (CLEAN_SNR_DB - NOISY_SNR_DB),
      0,
      1,
    );

    return (
      BASE_SCORE +
      QUIET_SCORE_PER_DB * quietDb +
      EDGE_SCORE_PER_DB * edgeDb +
      NOISE_SHARE_SCORE * (noisePower / power) +
      HIGH_BAND_SHARE_SCORE * highBandShare * highBandWeight
    );
  }

  private trackVoiceDb(levelDb: number, periodicity: number): number {
    this.voiceDb = Math.max(
      this.voiceDb - VOICE_DECAY_DB_PER_FRAME,
      periodicity > MIN_VOICE_PERIODICITY ? levelDb : MIN_VOICE_DB,
      MIN_VOICE_DB,
    );
    return this.voiceDb;
  }
}
