import type {PlaybackEndReason, PlaybackListener} from './AudioPlayer';

/** Tracks the current playback, so that each listener gets exactly one `onEnd`. */
export class PlaybackTracker {
  private current: {listener: PlaybackListener} | null = null;

  get isActive(): boolean {
    return this.current !== null;
  }

  /**
   * Ends the current playback as `stopped` and starts another. The returned
   * function ends the new playback, and does nothing once that has ended.
   */
  startPlayback(
    listener: PlaybackListener = {},
  ): (reason: PlaybackEndReason) => void {
    this.endPlayback('stopped');
    const playback = {listener};
    this.current = playback;
    return reason => {
      if (this.current === playback) {
        this.endPlayback(reason);
      }
    };
  }

  endPlayback(reason: PlaybackEndReason): void {
    const playback = this.current;
    this.current = null;
    playback?.listener.onEnd?.(reason);
  }
}
