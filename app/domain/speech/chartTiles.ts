import type {VoiceFrame} from './analyzer';
import {getQuantile} from './statistics';

export const TILE_COLUMN_COUNT = 10;

/** Four seconds. One more tile is partly scrolled out. */
export const VISIBLE_TILE_COUNT = 20;

/** How many pitches of the previous tile a tile redraws, to join the line across their edge. */
const LEAD_IN_COUNT = 4;

/** Up to ten columns of the pitch chart. A full tile never changes, so it is drawn once. */
export interface ChartTile {
  /** The tile's position in the stream. */
  index: number;
  frames: VoiceFrame[];
  /** The last pitches of the previous tile. */
  leadInHz: number[];
}

/** Appends `frames` and drops the tiles that have scrolled out. Full tiles keep their identity. */
export function appendFrames(
  tiles: ChartTile[],
  frames: VoiceFrame[],
): ChartTile[] {
  const result = [...tiles];
  for (const frame of frames) {
    const last: ChartTile | undefined = result[result.length - 1];
    if (last && last.frames.length < TILE_COLUMN_COUNT) {
      result[result.length - 1] = {...last, frames: [...last.frames, frame]};
    } else {
      result.push({
        index: last ? last.index + 1 : 0,
        frames: [frame],
        leadInHz:
          last?.frames.slice(-LEAD_IN_COUNT).map(({f0Hz}) => f0Hz) ?? [],
      });
    }
  }
  return result.slice(-(VISIBLE_TILE_COUNT + 1));
}

/** Returns the median pitch of the last full tile, which changes slowly enough to read, or 0. */
export function getCurrentPitchHz(tiles: ChartTile[]): number {
  const tile = tiles.findLast(
    ({frames}) => frames.length === TILE_COLUMN_COUNT,
  );
  const voicedHz = (tile?.frames ?? [])
    .map(frame => frame.f0Hz)
    .filter(f0Hz => f0Hz > 0);
  return voicedHz.length === 0 ? 0 : Math.round(getQuantile(voicedHz, 0.5));
}
