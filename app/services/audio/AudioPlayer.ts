import type {MediaSource} from '../media/MediaSource';

export interface PlaybackListener {
  /**
   * Called exactly once: `finished` at the end of the sound, `stopped` when
   * `stop` or another sound cut it short, `failed` when it could not be played.
   */
  onEnd?(reason: PlaybackEndReason): void;
}

export type PlaybackEndReason = 'finished' | 'stopped' | 'failed';

export interface AudioPlayer {
  /** Stops the current sound and plays `source` from its start. */
  play(source: MediaSource, listener?: PlaybackListener): void;
  stop(): void;
  /** The position in the current sound, or 0 when none plays. */
  getPositionMs(): number;
  /** Plays the preloaded metronome click, independently of `play`. */
  playClick(): void;
}
