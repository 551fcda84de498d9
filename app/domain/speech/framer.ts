import {Decimator} from './decimator';

/** 64 ms at 4 kHz. */
export const FRAME_SIZE = 256;
/** 20 ms at 4 kHz, for 50 frames a second. */
export const HOP_SIZE = 80;

/** The mean power of one hop, before and after decimation. */
export interface HopPower {
  fullBand: number;
  lowBand: number;
}

export interface AudioFrame {
  /** The time of the frame's center. */
  timeS: number;
  /** `FRAME_SIZE` decimated samples, overwritten by the next frame. */
  samples: Float64Array;
  /** The hop at the frame's center, and its two neighbors. */
  previousHop: HopPower;
  centerHop: HopPower;
  nextHop: HopPower;
}

const SILENT_HOP: HopPower = {fullBand: 0, lowBand: 0};

/** Cuts a stream of buffers of any length into overlapping frames near 4 kHz. */
export class Framer {
  /** The sample rate of the frames. */
  readonly sampleRate: number;
  /** The number of input samples per hop. */
  readonly inputHopSize: number;
  private readonly decimator: Decimator;
  private readonly samples = new Float64Array(FRAME_SIZE);
  private readonly pendingInput: Float32Array;
  private pendingCount = 0;
  private hopCount = 0;
  private previousHop = SILENT_HOP;
  private centerHop = SILENT_HOP;

  constructor(inputRate: number) {
    this.decimator = new Decimator(inputRate);
    this.sampleRate = this.decimator.outputRate;
    this.inputHopSize = HOP_SIZE * this.decimator.factor;
    this.pendingInput = new Float32Array(this.inputHopSize);
  }

  /** Calls `onFrame` for each frame that `input` completes. */
  push(input: Float32Array, onFrame: (frame: AudioFrame) => void): void {
    let offset = 0;
    while (offset < input.length) {
      const part = input.subarray(
        offset,
        offset + this.inputHopSize - this.pendingCount,
      );
      this.pendingInput.set(part, this.pendingCount);
      this.pendingCount += part.length;
      offset += part.length;
      if (this.pendingCount === this.inputHopSize) {
        this.pendingCount = 0;
        const frame = this.advanceFrame();
        // The center of the first frame precedes the stream.
        if (frame.timeS >= 0) {
          onFrame(frame);
        }
      }
    }
  }

  private advanceFrame(): AudioFrame {
    const {samples, previousHop, centerHop} = this;
    const hop = this.decimator.decimate(this.pendingInput);
    const nextHop = {
      fullBand: hop.inputEnergy / this.inputHopSize,
      lowBand: hop.outputEnergy / HOP_SIZE,
    };
    samples.copyWithin(0, HOP_SIZE);
    samples.set(hop.samples, FRAME_SIZE - HOP_SIZE);
    this.hopCount++;
    this.previousHop = centerHop;
    this.centerHop = nextHop;
    const timeS = (this.hopCount * HOP_SIZE - FRAME_SIZE / 2) / this.sampleRate;
    return {timeS, samples, previousHop, centerHop, nextHop};
  }
}
