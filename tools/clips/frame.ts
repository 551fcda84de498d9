/** Composes the SVG of a video frame: the stage above a caption band. */
import {COLORS} from '../rig/colors';
import {createDocument, fillRect, placeGroup, type Markup} from '../rig/svg';
import type {Clip} from './clip';
import {drawText} from './overlays';

export const FRAME_WIDTH = 1280;
export const FRAME_HEIGHT = 720;

const STAGE_HEIGHT = 596;
const FLOOR_Y = 566;
const CAPTION_FONT_SIZE = 58;
const CAPTION_BASELINE_Y = 686;
const STEP_BAR_HEIGHT = 12;
const STEP_BAR_GAP = 6;
const STEP_COLORS = {reached: '#0077b6', ahead: '#d5dfe8'};
const POSTER_FLOOR_Y = 630;

/** Draws the caption under a bar with one segment for each step. */
function drawCaptionBand({cues}: Clip, timeSec: number): Markup {
  const cueIndex = cues.findLastIndex(({startSec}) => startSec <= timeSec);
  const pitch = (FRAME_WIDTH + STEP_BAR_GAP) / cues.length;
  return [
    fillRect(
      0,
      STAGE_HEIGHT,
      FRAME_WIDTH,
      FRAME_HEIGHT - STAGE_HEIGHT,
      COLORS.white,
    ),
    cues.map((_, index) =>
      fillRect(
        index * pitch,
        STAGE_HEIGHT,
        pitch - STEP_BAR_GAP,
        STEP_BAR_HEIGHT,
        index <= cueIndex ? STEP_COLORS.reached : STEP_COLORS.ahead,
      ),
    ),
    drawText(
      cues[cueIndex].text,
      FRAME_WIDTH / 2,
      CAPTION_BASELINE_Y,
      CAPTION_FONT_SIZE,
    ),
  ];
}

export function renderFrameSvg(clip: Clip, timeSec: number): string {
  return createDocument(FRAME_WIDTH, FRAME_HEIGHT, [
    placeGroup(
      {x: FRAME_WIDTH / 2, y: FLOOR_Y, scale: clip.zoom},
      clip.drawStage(timeSec),
    ),
    drawCaptionBand(clip, timeSec),
  ]);
}

/** Renders the stage without a caption. */
export function renderPosterSvg(clip: Clip): string {
  const {posterSec, zoom} = clip;
  return createDocument(
    FRAME_WIDTH,
    FRAME_HEIGHT,
    placeGroup(
      {x: FRAME_WIDTH / 2, y: POSTER_FLOOR_Y, scale: zoom},
      clip.drawStage(posterSec),
    ),
  );
}
