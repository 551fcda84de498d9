import {setAudioModeAsync, type AudioMode} from 'expo-audio';
import pLimit from 'p-limit';

import type {
  MicrophoneListener,
  MicrophoneStream,
  PcmBuffer,
} from './Microphone';

/** Starts a native PCM source, and resolves with the function that stops it. */
export type StartCapture = (
  onBuffer: (buffer: PcmBuffer) => void,
) => Promise<() => void>;

/** `setAudioModeAsync` resets every omitted field, so this lists them all. */
const PLAYBACK_MODE: AudioMode = {
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
  allowsRecording: false,
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
};

/** Neither PCM library reports an interruption, such as a phone call. */
export const BUFFER_TIMEOUT_MS = 2000;

/**
 * expo-audio deactivates the session 100 ms after a stream stops, which would
 * also end a stream or an utterance that started in between.
 */
export const CAPTURE_SHUTDOWN_MS = 150;

/**
 * The only owner of the iOS audio session. Both PCM libraries and expo-video
 * change the session and leave it changed. This class runs those changes one at
 * a time and restores playback mode after each.
 */
export class AudioSession {
  private readonly enqueue = pLimit(1);
  private interruptStream: ((error: Error) => void) | null = null;

  /** Resolves when all earlier changes have been applied. */
  waitUntilIdle(): Promise<void> {
    return this.enqueue(() => {});
  }

  /** Ends the current stream with an error, because iOS has no output while it records. */
  interruptCapture(): void {
    this.interruptStream?.(
      new Error('Playback interrupted the microphone stream'),
    );
  }

  /** Does nothing during a stream, which restores the mode when it stops. */
  restorePlaybackMode(): void {
    this.enqueue(async () => {
      if (!this.interruptStream) {
        await setAudioModeAsync(PLAYBACK_MODE);
      }
    }).catch(logSessionError);
  }

  /** One stream runs at a time: a new stream interrupts the current one. */
  startStream(
    startCapture: StartCapture,
    listener: MicrophoneListener,
  ): MicrophoneStream {
    let isStopped = false;
    let stopCapture: (() => void) | undefined;
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    const stop = () => {
      if (isStopped) {
        return;
      }
      isStopped = true;
      clearTimeout(timeoutId);
      this.interruptStream = null;
      this.enqueue(async () => {
        if (stopCapture) {
          stopCapture();
          await new Promise(resolve =>
            setTimeout(resolve, CAPTURE_SHUTDOWN_MS),
          );
        }
      }).catch(logSessionError);
      this.restorePlaybackMode();
    };

    const interrupt = (error: Error) => {
      if (!isStopped) {
        stop();
        listener.onError(error);
      }
    };

    const restartTimeout = () => {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(
        () => interrupt(new Error(`No PCM buffer for ${BUFFER_TIMEOUT_MS} ms`)),
        BUFFER_TIMEOUT_MS,
      );
    };

    const forwardBuffer = (buffer: PcmBuffer) => {
      if (!isStopped) {
        restartTimeout();
        listener.onBuffer(buffer);
      }
    };

    this.interruptStream?.(new Error('Another microphone stream started'));
    this.interruptStream = interrupt;
    this.enqueue(async () => {
      if (!isStopped) {
        restartTimeout();
        stopCapture = await startCapture(forwardBuffer);
      }
    }).catch(interrupt);

    return {stop};
  }
}

function logSessionError(error: unknown): void {
  console.warn('Failed to change the audio session', error);
}
