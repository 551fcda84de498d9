import type {PlaybackEndReason, PlaybackListener} from './AudioPlayer';

export interface Playback {
  isActive(): boolean;
  /** Does nothing once the playback has ended. */
  end(reason: PlaybackEndReason): void;
}

/** Tracks the current playback, so that each listener gets exactly one `onEnd`. */
export class PlaybackTracker {
  private current: {listener: PlaybackListener} | null = null;

  get isActive(): boolean {
    return this.current !== null;
  }

  /** Ends the current playback as `stopped` and starts another. */
  startPlayback(listener: PlaybackListener = {}): Playback {
    this.endPlayback('stopped');
    const entry = {listener};
    this.current = entry;
    return {
      isActive: () => this.current === entry,
      end: reason => {
        if (this.current === entry) {
          this.endPlayback(reason);
        }
      },
    };
  }

  endPlayback(reason: PlaybackEndReason): void {
    const entry = this.current;
    this.current = null;
    entry?.listener.onEnd?.(reason);
  }
}
