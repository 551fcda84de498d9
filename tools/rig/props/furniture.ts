/** Furniture at the scale of the figures. */
import {COLORS, getShadowColor} from '../colors';
import {
  createEllipsePath,
  createRectPath,
  drawCircle,
  drawFlatPath,
  drawRect,
  drawSymmetric,
  drawTube,
  fillCircle,
  fillRect,
  placeGroup,
  strokePath,
  type Markup,
  type Placement,
} from '../svg';

/** The distances from the hips of a seated child down to the seat and to the floor. */
const SEAT_Y = 22;
export const SEATED_FLOOR_Y = 102;

/** A child's chair that faces right, about the hips of its sitter. */
export function drawSideChair(color: string): Markup {
  return [
    drawTube(
      `M-54 -96V${SEATED_FLOOR_Y - 6}M34 30V${SEATED_FLOOR_Y - 6}`,
      getShadowColor(color),
      12,
    ),
    drawRect(-64, -112, 22, 76, color, 10),
    drawRect(-62, SEAT_Y - 2, 110, 16, color, 7),
  ];
}

/** A child's chair that faces the viewer, about the hips of its sitter. */
export function drawFrontChair(color: string): Markup {
  return [
    drawSymmetric(
      drawTube(`M60 -60V${SEATED_FLOOR_Y - 10}`, getShadowColor(color), 11),
    ),
    drawRect(-70, -112, 140, 70, color, 16),
    drawRect(-72, SEAT_Y - 6, 144, 18, color, 8),
  ];
}

/** A table, about the middle of its top edge. */
export function drawTable(
  width: number,
  height: number,
  placement: Placement = {},
): string {
  const legX = width / 2 - 26;
  return placeGroup(
    placement,
    drawSymmetric(drawRect(legX, 8, 15, height - 8, COLORS.brown)),
    drawRect(-width / 2, 0, width, 18, COLORS.wood, 8),
  );
}

/** A table top that fills the frame below `top`. */
export function drawTabletop(top: number, color: string = COLORS.wood): string {
  return drawFlatPath(createRectPath(-400, top, 800, 400), color);
}

export function drawChalkboard(
  width: number,
  height: number,
  placement: Placement,
  ...content: Markup[]
): string {
  return placeGroup(
    placement,
    drawRect(-width / 2, -height / 2, width, height, COLORS.wood, 10),
    fillRect(
      10 - width / 2,
      10 - height / 2,
      width - 20,
      height - 20,
      '#2f6b55',
      5,
    ),
    content,
  );
}

/** A bed 340 long from the side, about the middle of the top of its mattress. */
export function drawSideBed(): Markup {
  return [
    drawRect(-176, -92, 24, 190, COLORS.brown, 11),
    drawRect(-154, 0, 310, 44, COLORS.porcelain, 14),
    drawRect(-154, 42, 310, 26, COLORS.wood),
    drawRect(152, -24, 24, 122, COLORS.brown, 11),
    placeGroup(
      {x: -102, y: -20, angle: 12},
      drawRect(-50, -22, 104, 44, COLORS.porcelain, 21),
    ),
  ];
}

export function drawClock(color: string, placement: Placement): string {
  return placeGroup(
    placement,
    drawCircle(0, 0, 42, color),
    fillCircle(0, 0, 33, COLORS.white),
    strokePath('M0 -28v3M28 0h-3M0 28v-3M-28 0h3', COLORS.gray, 3),
    strokePath('M0 -19V0L13 9', COLORS.charcoal, 5),
  );
}

/** A wheelchair that faces right, about the hips of a seated child. The wheel goes over the sitter. */
export function drawWheelchair(): {frame: Markup; wheel: Markup} {
  const spokes = [0, 45, 90, 135].map(angle =>
    placeGroup({angle}, strokePath('M0 -50V50', COLORS.steel, 3)),
  );
  return {
    frame: [
      drawTube('M-78 -92H-52V26H52L62 106H112M58 84V112', COLORS.blue, 9),
      drawRect(-58, -84, 18, 100, COLORS.charcoal, 8),
      drawCircle(54, 116, 13, COLORS.charcoal),
      fillCircle(54, 116, 5, COLORS.steel),
    ],
    wheel: placeGroup(
      {x: -20, y: 66},
      spokes,
      strokePath(createEllipsePath(0, 0, 59), COLORS.charcoal, 12),
      strokePath(createEllipsePath(0, 0, 48), COLORS.blue, 5),
      drawCircle(0, 0, 9, COLORS.blue),
    ),
  };
}
