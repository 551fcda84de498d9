/** Signs and effects. Each is drawn about the origin unless it takes coordinates. */
import {COLORS} from '../colors';
import {
  createCirclesPath,
  createEllipsePath,
  createRectPath,
  drawCircle,
  drawFlatPath,
  drawPath,
  drawSymmetric,
  fadeGroup,
  fillCircle,
  fillEllipse,
  fillPath,
  OUTLINE_WIDTH,
  placeGroup,
  strokePath,
  type Circle,
  type Markup,
  type Placement,
} from '../svg';
import {STAR_PATH} from '../torso';

/** Glyphs as strokes 40 tall, so that no picture depends on an installed font. */
const GLYPH_PATHS = {
  '1': 'M-8 -12L3 -20V20',
  '2': 'M-11 -11C-9 -25 14 -23 11 -7C9 2 -4 10 -12 20H13',
  '3': 'M-11 -15C-2 -26 16 -18 9 -6Q6 -1 -2 -1C20 -1 14 30 -12 16',
  '+': 'M-12 0H12M0 -12V12',
  '=': 'M-11 -7H11M-11 7H11',
  '?': 'M-11 -11C-9 -25 14 -23 11 -8C9 -1 0 -1 0 7M0 20v0.1',
  '!': 'M0 -20V6M0 20v0.1',
  A: 'M-15 20L0 -20L15 20M-10 8H10',
  B: 'M-11 -1H1C16 -1 16 -20 1 -20H-11V20H2C19 20 19 -1 1 -1',
  C: 'M13 -14C2 -27 -15 -18 -15 0S2 27 13 14',
  Z: 'M-14 -16H14L-14 16H14',
} as const;

export function drawGlyph(
  glyph: keyof typeof GLYPH_PATHS,
  color: string,
  placement: Placement = {},
): string {
  return placeGroup(placement, strokePath(GLYPH_PATHS[glyph], color, 7));
}

/** Points up until it is rotated. */
export function drawArrow(color: string, placement: Placement): string {
  return placeGroup(
    placement,
    drawPath('M0 -42L32 -4H13V40H-13V-4H-32Z', color),
  );
}

/** Arcs clockwise over the origin. */
export function drawCurvedArrow(color: string, placement: Placement): string {
  return placeGroup(
    placement,
    drawPath(
      'M-58 10C-40 -32 16 -40 42 -14L54 -26L60 22L12 16L25 3C6 -14 -26 -10 -38 18Z',
      color,
    ),
  );
}

export function drawStar(color: string, placement: Placement): string {
  return placeGroup(placement, drawFlatPath(STAR_PATH, color));
}

export function drawSparkle(x: number, y: number, scale = 1): string {
  return placeGroup(
    {x, y, scale},
    fillPath('M0 -18Q3 -3 18 0Q3 3 0 18Q-3 3 -18 0Q-3 -3 0 -18Z', '#ffb81f'),
  );
}

export function drawHeart(placement: Placement): string {
  return placeGroup(
    placement,
    drawPath('M0 24C-44 -4 -20 -36 0 -13C20 -36 44 -4 0 24Z', COLORS.red),
  );
}

export function drawMusicNote(color: string, placement: Placement): string {
  return placeGroup(
    placement,
    strokePath('M-8 16V-20L20 -26V10', color, 5),
    strokePath('M-7 -16L19 -22', color, 9),
    fillEllipse(-16, 17, 10.5, 8.5, color),
    fillEllipse(12, 11, 10.5, 8.5, color),
  );
}

/** Three arcs that spread to the right. */
export function drawSoundWaves(color: string, placement: Placement): string {
  return placeGroup(
    placement,
    strokePath('M0 -12Q8 0 0 12M14 -23Q30 0 14 23M28 -34Q52 0 28 34', color, 6),
  );
}

/** Three short rays that spread upward. */
export function drawEmphasis(color: string, placement: Placement): string {
  return placeGroup(
    placement,
    strokePath('M0 -8V-28M-17 -2L-29 -18M17 -2L29 -18', color, 6),
  );
}

export function drawBolt(color: string, placement: Placement): string {
  return placeGroup(
    placement,
    drawFlatPath('M4 -30L-15 4H-2L-7 30L16 -8H3L14 -30Z', color),
  );
}

export function drawCheckBadge(placement: Placement): string {
  return placeGroup(
    placement,
    drawCircle(0, 0, 44, COLORS.green),
    strokePath('M-21 1L-6 16L21 -15', COLORS.white, 12),
  );
}

export function drawCrossBadge(placement: Placement): string {
  return placeGroup(
    placement,
    drawCircle(0, 0, 44, COLORS.red),
    strokePath('M-17 -17L17 17M17 -17L-17 17', COLORS.white, 12),
  );
}

/** A bubble 120 by 92 whose tail points down and to the left. */
export function drawSpeechBubble(
  placement: Placement,
  ...content: Markup[]
): string {
  const bubble = `${createRectPath(-60, -46, 120, 92, 34)}M-40 30L-8 40L-50 66Z`;
  return placeGroup(
    placement,
    drawFlatPath(bubble, COLORS.porcelain),
    placeGroup({isMirrored: placement.isMirrored}, content),
  );
}

/** A cloud about 130 by 110 that trails down and to the left. */
export function drawThoughtBubble(
  placement: Placement,
  ...content: Markup[]
): string {
  const cloud = createCirclesPath([
    [-36, -18, 30],
    [0, -28, 30],
    [36, -16, 30],
    [38, 16, 28],
    [2, 26, 30],
    [-36, 16, 28],
    [0, 0, 30],
    [-42, 60, 9],
    [-56, 76, 5],
  ]);
  return placeGroup(placement, drawFlatPath(cloud, COLORS.porcelain), content);
}

export function drawDrop(placement: Placement): string {
  return placeGroup(
    placement,
    drawFlatPath(
      'M0 -15C4 -7 10 -1 10 5A10 10 0 0 1 -10 5C-10 -1 -4 -7 0 -15Z',
      COLORS.water,
    ),
    fillCircle(-3, 5, 2.6, COLORS.white),
  );
}

export function drawFoam(circles: readonly Circle[]): Markup {
  const path = createCirclesPath(circles);
  return [
    strokePath(path, '#7fc3ea', 2 * OUTLINE_WIDTH),
    fillPath(path, '#dcf0fc'),
    circles.map(([x, y, radius]) =>
      fillCircle(
        x - radius * 0.1,
        y - radius * 0.12,
        radius * 0.84,
        COLORS.white,
      ),
    ),
  ];
}

export function drawSoapBubble([x, y, radius]: Circle): Markup {
  const circle = createEllipsePath(x, y, radius);
  return [
    fillPath(circle, '#d3eefd'),
    strokePath(circle, COLORS.water, 3),
    strokePath(
      `M${x - radius * 0.62} ${y - radius * 0.1}Q${x - radius * 0.55} ${y - radius * 0.55} ${x - radius * 0.1} ${y - radius * 0.62}`,
      COLORS.white,
      radius * 0.2,
    ),
  ];
}

export function drawFloorShadow(x: number, y: number, radius: number): string {
  return fadeGroup(0.12, fillEllipse(x, y, radius, 11, COLORS.navy));
}

/** In head coordinates, for the `onHead` layer of a figure. */
export const FLUSHED_CHEEKS = fadeGroup(
  0.45,
  drawSymmetric(fillEllipse(-44, 30, 19, 14, COLORS.red)),
);
