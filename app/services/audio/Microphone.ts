export interface PcmBuffer {
  /** Mono samples from -1 to 1. The listener may keep the array. */
  samples: Float32Array;
  sampleRate: number;
}

export interface MicrophoneListener {
  onBuffer(buffer: PcmBuffer): void;
  /** The stream failed to start or was interrupted, and is now stopped. */
  onError(error: Error): void;
}

export interface MicrophoneStream {
  /** Idempotent. The listener receives no call afterwards. */
  stop(): void;
}

/**
 * Request the microphone permission first. Streams keep running in the
 * background, so the caller stops them on blur and on backgrounding.
 */
export interface Microphone {
  startStream(listener: MicrophoneListener): MicrophoneStream;
}
