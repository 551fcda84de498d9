/** What appears over the stage: text, bubbles and the marker of the main character. */
import type {Character} from '../rig/character';
import {COLORS} from '../rig/colors';
import {FACES} from '../rig/face';
import {movePoint} from '../rig/geometry';
import {drawHand} from '../rig/hand';
import {drawHead} from '../rig/head';
import type {Side} from '../rig/pose';
import {drawArrow} from '../rig/props/symbols';
import {
  createRectPath,
  drawFlatPath,
  fadeGroup,
  placeGroup,
  type Markup,
} from '../rig/svg';
import type {ActorState} from './actor';
import {getEnvelope, type Interval} from './easing';

const TEXT_COLOR = '#1f2a3d';
const BUBBLE_FONT_SIZE = 46;
/** The approximate mean advance of a Lexend glyph, in em. */
const GLYPH_WIDTH_EM = 0.54;
const LINE_HEIGHT = 54;
const BUBBLE_PADDING = 22;
const TAIL_HEIGHT = 28;
const ICON_WIDTH = 84;
const MARKER_HEIGHT = 330;

export interface Speech extends Interval {
  /** A newline breaks the line. */
  text: string;
  /** About 70 wide. It carries the meaning for a viewer who does not read. */
  icon: Markup;
  /** The tip of the tail, beside the speaker's head. */
  x: number;
  y: number;
  /** The side of the tip on which the bubble lies. */
  side: Side;
}

/** Draws one line of text, centered on `x`, with its baseline at `y`. */
export function drawText(
  text: string,
  x: number,
  y: number,
  fontSize: number,
): string {
  const escapedText = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<text x="${x}" y="${y}" font-family="Lexend" font-weight="600" font-size="${fontSize}" text-anchor="middle" fill="${TEXT_COLOR}">${escapedText}</text>`;
}

/** Fades `content` in at the start of `interval` and out at its end. */
export function showDuring(
  interval: Interval,
  timeSec: number,
  ...content: Markup[]
): Markup {
  const opacity = getEnvelope(interval, timeSec);
  return opacity > 0 && fadeGroup(opacity, content);
}

export function drawSpeech(speech: Speech, timeSec: number): Markup {
  const {text, icon, x, y, side} = speech;
  const lines = text.split('\n');
  const columnCount = Math.max(...lines.map(line => line.length)) + 1;
  const textWidth = columnCount * GLYPH_WIDTH_EM * BUBBLE_FONT_SIZE;
  const width = ICON_WIDTH + textWidth + 2 * BUBBLE_PADDING;
  const height = lines.length * LINE_HEIGHT + 2 * BUBBLE_PADDING;
  const top = -TAIL_HEIGHT - height;
  const iconX = (side < 0 ? -width : 0) + BUBBLE_PADDING + ICON_WIDTH / 2;
  const textX = iconX + (ICON_WIDTH + textWidth) / 2;
  const outline = `${createRectPath(0, top, width, height, 36)}M18 -50L70 -32L0 0Z`;
  return showDuring(
    speech,
    timeSec,
    placeGroup(
      {x, y},
      placeGroup(
        {isMirrored: side < 0},
        drawFlatPath(outline, COLORS.porcelain),
      ),
      placeGroup({x: iconX, y: top + height / 2}, icon),
      lines.map((line, index) =>
        drawText(
          line,
          textX,
          top + BUBBLE_PADDING + (index + 0.8) * LINE_HEIGHT,
          BUBBLE_FONT_SIZE,
        ),
      ),
    ),
  );
}

export function drawFaceIcon(character: Character): Markup {
  return placeGroup({y: 6, scale: 0.37}, drawHead(character, FACES.content));
}

export function drawOpenHandIcon(skinColor: string): Markup {
  return placeGroup(
    {x: 2, y: 11, scale: 1.4, angle: 10},
    drawHand('open', skinColor),
  );
}

/** Points down at a child, to show whom the captions are about. */
export function drawMarker({hips, pose}: ActorState): Markup {
  const [x, y] = movePoint(hips, pose.lean, MARKER_HEIGHT);
  return drawArrow(COLORS.yellow, {x, y, angle: 180, scale: 0.6});
}
