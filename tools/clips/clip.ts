import type {Markup} from '../rig/svg';

export interface Cue {
  startSec: number;
  text: string;
}

/**
 * The timeline of one clip. Stage coordinates are rig units with the origin on the floor at the
 * center of the frame, so everything above the floor has a negative y.
 */
export interface Clip {
  id: string;
  title: string;
  durationSec: number;
  /** The captions, which the app can also speak. */
  cues: Cue[];
  /** The time of the frame that becomes the poster. */
  posterSec: number;
  /** Pixels per rig unit. */
  zoom: number;
  /** Draws the stage from back to front. It is a pure function of `timeSec`. */
  drawStage(timeSec: number): Markup;
}

/** The largest zoom at which a standing adult fits the frame. */
export const ADULT_ZOOM = 0.93;
export const CHILD_ZOOM = 1.12;
