export const MAX_VIDEO_MINUTES = 3;
export const MAX_VIDEO_SEC = MAX_VIDEO_MINUTES * 60;

export interface Cue {
  startSec: number;
  text: string;
}

/** A bundled or own clip, as lists and the player see it. */
export interface VideoEntry {
  id: string;
  title: string;
  isBundled: boolean;
  /** A Metro asset id or a file URI. */
  source: number | string;
  poster: number | string | null;
  durationSec: number;
  cues: Cue[];
}

/** Ignores a fraction of a second, by which a camera overruns its limit. */
export function isVideoTooLong(durationSec: number): boolean {
  return Math.floor(durationSec) > MAX_VIDEO_SEC;
}

/** The last cue that starts at or before `positionSec`. */
export function findCue(cues: Cue[], positionSec: number): Cue | undefined {
  return cues.findLast(cue => cue.startSec <= positionSec);
}

/** Players choose a decoder by extension, so a stored clip keeps that of `uri`. */
export function getVideoExtension(uri: string): string {
  return /\.(mov|m4v|webm|3gp|mkv)$/i.exec(uri)?.[1].toLowerCase() ?? 'mp4';
}
