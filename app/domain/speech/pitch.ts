import {VoiceAnalyzer} from './analyzer';

export interface PitchPoint {
  timeS: number;
  /** 0 when the frame is unvoiced. */
  f0Hz: number;
}

/** Returns the pitch of a whole clip, one point every 20 ms. */
export function trackPitch(
  samples: Float32Array,
  sampleRate: number,
): PitchPoint[] {
  const analyzer = new VoiceAnalyzer(sampleRate);
  return [...analyzer.push(samples), ...analyzer.flush()].map(
    ({timeS, f0Hz}) => ({timeS, f0Hz}),
  );
}
