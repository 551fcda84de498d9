/** Toys and school things, each drawn about its center. */
import {COLORS, getOutlineColor, getShadowColor, lightenColor} from '../colors';
import {
  createEllipsePath,
  drawCircle,
  drawEllipse,
  drawFlatPath,
  drawPath,
  drawRect,
  drawSymmetric,
  drawTube,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  placeGroup,
  strokePath,
  type Markup,
  type Placement,
} from '../svg';
import {drawStar} from './symbols';

export function drawBall(placement: Placement): string {
  return placeGroup(
    placement,
    drawPath(
      createEllipsePath(0, 0, 40),
      COLORS.porcelain,
      fillPath('M-8 -14Q-34 -14 -46 12V-46H-14Z', COLORS.red),
      fillPath('M-8 -14Q2 -38 26 -44L50 -6Q22 -24 -8 -14Z', COLORS.yellow),
      fillPath('M-8 -14Q24 0 32 40L-14 48Q-22 14 -8 -14Z', COLORS.blue),
      fillCircle(-8, -14, 7, COLORS.white),
    ),
  );
}

/** A cube 48 wide. */
export function drawBlock(
  color: string,
  placement: Placement,
  ...content: Markup[]
): string {
  return placeGroup(
    placement,
    drawRect(-24, -24, 48, 48, color, 6),
    fillRect(-17, -17, 32, 32, lightenColor(color, 0.28), 4),
    content,
  );
}

export function drawTeddy(placement: Placement): string {
  const fur = '#c98a4b';
  return placeGroup(
    placement,
    drawSymmetric(
      drawCircle(-25, -50, 12, fur),
      fillCircle(-25, -50, 6, COLORS.cream),
      drawTube('M-18 4L-38 16', fur, 17),
    ),
    drawEllipse(0, 20, 27, 30, fur),
    fillEllipse(0, 23, 15, 18, COLORS.cream),
    drawCircle(0, -26, 30, fur),
    fillEllipse(0, -16, 13, 10, COLORS.cream),
    fillEllipse(0, -20, 5, 3.6, COLORS.ink),
    drawSymmetric(
      fillCircle(-12, -31, 3.6, COLORS.ink),
      drawCircle(-24, 44, 13, fur),
      fillCircle(-25, 44, 7, COLORS.cream),
    ),
  );
}

export function drawToyCar(color: string, placement: Placement): string {
  return placeGroup(
    placement,
    drawPath(
      'M-48 14V0Q-48 -10 -34 -10L-24 -30H14L28 -10Q50 -8 50 4V14Z',
      color,
    ),
    fillPath(
      'M-26 -10L-19 -24H-7V-10ZM-1 -10V-24H10L20 -10Z',
      COLORS.lightBlue,
    ),
    drawSymmetric(
      drawCircle(27, 16, 12, COLORS.charcoal),
      fillCircle(27, 16, 5, COLORS.steel),
    ),
  );
}

/** An open book 150 wide, seen from its cover. */
export function drawOpenBook(color: string, placement: Placement): string {
  return placeGroup(
    placement,
    drawSymmetric(
      drawFlatPath('M0 -32Q-26 -58 -68 -54V0H0Z', COLORS.porcelain),
    ),
    drawPath('M0 -32L76 -46V38L0 52L-76 38V-46Z', color),
    strokePath('M0 -31V51', getOutlineColor(color), 4),
    drawStar(COLORS.yellow, {x: 36, y: 2, scale: 0.95}),
    strokePath('M-54 -14L-20 -8M-54 2L-20 8', lightenColor(color, 0.6), 5),
  );
}

export function drawClosedBook(color: string, placement: Placement): string {
  return placeGroup(
    placement,
    drawRect(-28, -36, 62, 78, COLORS.porcelain),
    drawRect(-34, -42, 62, 78, color),
    fillRect(-33, -41, 9, 76, getShadowColor(color)),
    fillRect(-16, -26, 34, 18, COLORS.white, 3),
  );
}

export function drawBackpack(color: string, placement: Placement): string {
  return placeGroup(
    placement,
    drawTube('M-16 -58C-16 -82 16 -82 16 -58', getShadowColor(color), 7),
    drawSymmetric(drawRect(-64, 2, 24, 48, getShadowColor(color), 9)),
    drawPath(
      'M-52 -14C-52 -78 52 -78 52 -14V44Q52 60 36 60H-36Q-52 60 -52 44Z',
      color,
    ),
    drawRect(-34, 2, 68, 44, COLORS.yellow, 11),
    strokePath('M-24 16H24M16 16v9', getOutlineColor(COLORS.yellow), 3.5),
  );
}

/** A pencil 110 long that stands on its tip, at the origin. */
export function drawPencil(placement: Placement): string {
  return placeGroup(
    placement,
    drawRect(-8, -112, 16, 24, COLORS.pink, 6),
    drawFlatPath('M-8 -22H8L0 0Z', COLORS.cream),
    fillPath('M-4 -8H4L0 2Z', COLORS.charcoal),
    drawRect(-8, -96, 16, 74, COLORS.yellow, 0),
  );
}

export function drawBalloon(color: string, placement: Placement): string {
  return placeGroup(
    placement,
    strokePath('M0 40q-10 30 0 56t0 50', COLORS.gray, 2.5),
    drawFlatPath('M0 34L7 46H-7Z', color),
    drawEllipse(0, 0, 31, 38, color),
    strokePath('M-19 -8Q-18 -22 -7 -26', lightenColor(color, 0.6), 5),
  );
}

/** Open scissors about their pivot, with the blades on the left. */
export function drawScissors(placement: Placement): string {
  const drawHalf = (angle: number) =>
    placeGroup(
      {angle},
      drawPath('M-72 0Q-30 -13 14 -5V5Q-30 9 -72 0Z', COLORS.steel),
      drawTube(`M14 0H26${createEllipsePath(42, 0, 16, 11)}`, COLORS.red, 7),
    );
  return placeGroup(
    placement,
    drawHalf(-22),
    drawHalf(22),
    fillCircle(0, 0, 4, COLORS.charcoal),
  );
}

/** A slide that descends to the right, about the ground below its platform. */
export function drawSlide(placement: Placement): string {
  return placeGroup(
    placement,
    drawTube('M-62 -36H-6M-56 -82H-6M-50 -128H-6', COLORS.yellow, 9),
    drawTube('M-68 0L-44 -206Q-40 -232 -22 -232T-4 -206V0', COLORS.blue, 11),
    drawTube('M206 -20V0', COLORS.blue, 11),
    drawTube('M-42 -170H10C70 -170 120 -24 196 -24H236', COLORS.red, 24),
  );
}
