import cueFile from '../../assets/clips/cues.json';
import type {Cue} from '../domain/videos';

export interface BundledClip {
  id: string;
  title: string;
  /** The Metro asset ids of the video and of its poster image. */
  source: number;
  poster: number;
  durationSec: number;
  /** What the clip shows from each time on, in ascending order. */
  cues: Cue[];
}

function defineClip(
  id: keyof typeof cueFile,
  source: number,
  poster: number,
): BundledClip {
  return {id, source, poster, ...cueFile[id]};
}

/** The animations that tools/clips builds. Metro bundles only what a static `require` names. */
export const bundledClips: BundledClip[] = [
  defineClip(
    'raising-a-hand',
    require('../../assets/clips/raising-a-hand.mp4'),
    require('../../assets/clips/raising-a-hand.webp'),
  ),
  defineClip(
    'saying-hello',
    require('../../assets/clips/saying-hello.mp4'),
    require('../../assets/clips/saying-hello.webp'),
  ),
  defineClip(
    'asking-for-help',
    require('../../assets/clips/asking-for-help.mp4'),
    require('../../assets/clips/asking-for-help.webp'),
  ),
  defineClip(
    'asking-for-a-break',
    require('../../assets/clips/asking-for-a-break.mp4'),
    require('../../assets/clips/asking-for-a-break.webp'),
  ),
  defineClip(
    'taking-turns',
    require('../../assets/clips/taking-turns.mp4'),
    require('../../assets/clips/taking-turns.webp'),
  ),
  defineClip(
    'sharing-toys',
    require('../../assets/clips/sharing-toys.mp4'),
    require('../../assets/clips/sharing-toys.webp'),
  ),
  defineClip(
    'waiting-in-line',
    require('../../assets/clips/waiting-in-line.mp4'),
    require('../../assets/clips/waiting-in-line.webp'),
  ),
  defineClip(
    'joining-a-game',
    require('../../assets/clips/joining-a-game.mp4'),
    require('../../assets/clips/joining-a-game.webp'),
  ),
  defineClip(
    'joining-circle-time',
    require('../../assets/clips/joining-circle-time.mp4'),
    require('../../assets/clips/joining-circle-time.webp'),
  ),
  defineClip(
    'packing-a-bag',
    require('../../assets/clips/packing-a-bag.mp4'),
    require('../../assets/clips/packing-a-bag.webp'),
  ),
];
