/** Bathroom fixtures and toiletries. */
import {COLORS} from '../colors';
import {
  createEllipsePath,
  createRectPath,
  drawEllipse,
  drawFlatPath,
  drawPath,
  drawRect,
  drawTube,
  fillCircle,
  fillEllipse,
  fillRect,
  placeGroup,
  strokePath,
  type Markup,
  type Placement,
} from '../svg';

/** A faucet that comes from the left, about its outlet. Its handle is at (-70, -104). */
export function drawFaucet(placement: Placement): string {
  return placeGroup(
    placement,
    drawRect(-79, -100, 18, 40, COLORS.steel),
    drawPath(
      'M-300 -68H-30Q20 -68 20 -18V-6H-20V-14Q-20 -30 -36 -30H-300Z',
      COLORS.steel,
    ),
    drawRect(-96, -76, 52, 54, COLORS.steel, 16),
    drawRect(-25, -12, 50, 14, COLORS.steel),
    drawRect(-108, -114, 76, 20, COLORS.blue, 10),
    strokePath('M-34 -57Q2 -58 7 -28', COLORS.white, 5),
  );
}

export function drawWaterStream(
  x: number,
  top: number,
  bottom: number,
): Markup {
  return [
    drawFlatPath(
      `M${x - 14} ${top}H${x + 14}L${x + 21} ${bottom}Q${x} ${bottom + 16} ${x - 21} ${bottom}Z`,
      COLORS.water,
    ),
    strokePath(
      `M${x - 5} ${top + 14}V${(top + bottom) / 2}M${x + 7} ${(top + bottom) / 2 - 10}V${bottom - 12}`,
      COLORS.white,
      4,
    ),
  ];
}

/** A basin 260 wide, about the center of its rim. */
export function drawBasin(placement: Placement): string {
  return placeGroup(
    placement,
    drawPath('M-130 0C-126 90 126 90 130 0Z', COLORS.porcelain),
    drawFlatPath(createEllipsePath(0, 0, 134, 26), COLORS.porcelain),
    fillEllipse(0, 1, 114, 17, COLORS.lightBlue),
  );
}

/** A toilet that faces right, about the hips of a seated child. */
export function drawSideToilet(): Markup {
  return [
    drawPath(
      'M-104 30H62C62 66 38 80 20 86L30 122H-76L-66 80Q-104 70 -104 30Z',
      COLORS.porcelain,
    ),
    drawRect(-118, -84, 62, 116, COLORS.porcelain, 12),
    drawRect(-124, -98, 74, 18, COLORS.porcelain, 8),
    drawTube('M-104 -62h20', COLORS.steel, 7),
    drawRect(-58, 18, 126, 16, COLORS.water, 8),
  ];
}

export function drawToiletRoll(placement: Placement): string {
  return placeGroup(
    placement,
    drawPath('M-26 -32H24V32H-26A16 32 0 0 1 -26 -32Z', COLORS.porcelain),
    drawPath('M-42 0H8V68l-8 -6l-9 6l-8 -6l-8 6l-9 -6l-8 6Z', COLORS.porcelain),
    fillRect(-41, -6, 48, 12, COLORS.porcelain),
    strokePath('M-36 32h6M-20 32h6M-4 32h6', COLORS.steel, 2.5),
    drawEllipse(24, 0, 16, 32, COLORS.porcelain),
    fillEllipse(24, 0, 6, 13, COLORS.brown),
  );
}

/** A toothbrush 160 long with its head at the origin and its handle on the right. */
export function drawToothbrush(color: string, placement: Placement): string {
  return placeGroup(
    placement,
    drawRect(-18, -18, 36, 18, COLORS.porcelain, 3),
    strokePath('M-9 -16V-3M0 -16V-3M9 -16V-3', COLORS.water, 3),
    drawPath(
      'M-18 -2H30Q48 -2 62 -5H136A8 8 0 0 1 136 12H62Q48 8 30 8H-18A5 5 0 0 1 -18 -2Z',
      color,
    ),
  );
}

/** A hanging towel, about the middle of its top edge. */
export function drawTowel(
  color: string,
  width: number,
  height: number,
  placement: Placement,
): string {
  const left = -width / 2;
  return placeGroup(
    placement,
    drawPath(
      createRectPath(left, 0, width, height, 12),
      color,
      fillRect(left, height - 42, width, 11, COLORS.white),
      fillRect(left, height - 24, width, 5, COLORS.white),
    ),
  );
}

export function drawRubberDuck(placement: Placement): string {
  return placeGroup(
    placement,
    drawFlatPath('M-28 -26L-44 -20L-28 -14Z', COLORS.orange),
    drawPath(
      `${createEllipsePath(-13, -22, 17)}M-24 -8L14 -8L32 -18C38 8 22 20 0 20S-34 8 -24 -8Z`,
      COLORS.yellow,
    ),
    fillCircle(-18, -25, 3, COLORS.ink),
  );
}
