export interface BundledClip {
  id: string;
  title: string;
  /** The Metro asset ids of the video and of its poster image. */
  source: number;
  poster: number;
  durationSec: number;
  /** What the clip shows from each time on, in ascending order. */
  cues: {startSec: number; text: string}[];
}

export const bundledClips: BundledClip[] = [];
