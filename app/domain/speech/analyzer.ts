import {Framer, type AudioFrame} from './framer';
import {PitchCandidateFinder} from './pitchCandidates';
import {LOOK_AHEAD_FRAME_COUNT, PitchPath} from './pitchPath';
import {SpectrogramQuantizer} from './spectrogram';
import {PowerSpectrum} from './spectrum';
import {UnvoicedScorer} from './voicing';

/** One column of the pitch chart. */
export interface VoiceFrame {
  /** The time of the frame's center, from the start of the stream. */
  timeS: number;
  /** 0 when the frame is unvoiced. */
  f0Hz: number;
  intensities: Uint8Array;
}

/**
 * Computes the spectrogram and the pitch of a stream, 50 times a second and
 * from one spectrum per frame. Its memory does not grow with the stream.
 */
export class VoiceAnalyzer {
  private readonly framer: Framer;
  private readonly candidateFinder: PitchCandidateFinder;
  private readonly spectrum = new PowerSpectrum();
  private readonly quantizer = new SpectrogramQuantizer();
  private readonly unvoicedScorer = new UnvoicedScorer();
  private readonly pitchPath = new PitchPath();
  /** The frames whose pitch is undecided, oldest first. */
  private readonly pendingFrames: VoiceFrame[] = [];

  constructor(sampleRate: number) {
    this.framer = new Framer(sampleRate);
    this.candidateFinder = new PitchCandidateFinder(this.framer.sampleRate);
  }

  /** Takes a buffer of any length and returns the frames that it completes. */
  push(samples: Float32Array): VoiceFrame[] {
    const frames: VoiceFrame[] = [];
    this.framer.push(samples, audioFrame => {
      const frame = this.analyzeFrame(audioFrame);
      if (frame) {
        frames.push(frame);
      }
    });
    return frames;
  }

  /** Ends the stream with silence and returns the frames that were pending. */
  flush(): VoiceFrame[] {
    const hopCount = LOOK_AHEAD_FRAME_COUNT + 1;
    return this.push(new Float32Array(hopCount * this.framer.inputHopSize));
  }

  private analyzeFrame(audioFrame: AudioFrame): VoiceFrame | undefined {
    const power = this.spectrum.compute(audioFrame.samples);
    const candidates = this.candidateFinder.findCandidates(power);
    const unvoicedScore = this.unvoicedScorer.scoreFrame(
      audioFrame,
      candidates[0]?.periodicity ?? 0,
    );
    const decidedF0Hz = this.pitchPath.addFrame(candidates, unvoicedScore);

    this.pendingFrames.push({
      timeS: audioFrame.timeS,
      f0Hz: 0,
      intensities: this.quantizer.quantize(power),
    });
    if (this.pendingFrames.length <= LOOK_AHEAD_FRAME_COUNT) {
      return undefined;
    }
    this.pendingFrames[0].f0Hz = decidedF0Hz;
    return this.pendingFrames.shift();
  }
}
