/** Food and tableware, each drawn about its center unless its comment says otherwise. */
import {COLORS, lightenColor} from '../colors';
import {
  createCirclesPath,
  createEllipsePath,
  createRectPath,
  drawCircle,
  drawEllipse,
  drawFlatPath,
  drawPath,
  drawRect,
  drawTube,
  fillCircle,
  fillEllipse,
  fillPath,
  placeGroup,
  strokePath,
  type Circle,
  type Markup,
  type Placement,
} from '../svg';

export function drawPlate(placement: Placement, ...food: Markup[]): string {
  return placeGroup(
    placement,
    drawEllipse(0, 0, 84, 36, COLORS.porcelain),
    strokePath(createEllipsePath(0, -1, 62, 24), COLORS.lightBlue, 3),
    food,
  );
}

/** A bowl 140 wide, about the center of its rim. */
export function drawBowl(
  color: string,
  placement: Placement,
  ...food: Markup[]
): string {
  return placeGroup(
    placement,
    drawFlatPath(createEllipsePath(0, 0, 70, 20), lightenColor(color, 0.5)),
    fillEllipse(0, 3, 63, 15, COLORS.white),
    food,
    drawPath(
      'M-70 0A70 20 0 0 0 70 0C70 34 50 54 28 60H-28C-50 54 -70 34 -70 0Z',
      color,
    ),
  );
}

/** Rings that float in a bowl of `drawBowl`. */
export function drawCerealRings(): Markup {
  const centers = [
    [-22, -11],
    [2, -14],
    [26, -10],
    [-46, -1],
    [46, 0],
    [-12, 0],
    [13, -1],
    [-30, 10],
    [31, 10],
    [0, 13],
  ];
  return centers.map(([x, y], index) =>
    drawTube(
      createEllipsePath(x, y, 7.5, 6),
      index % 3 === 0 ? COLORS.orange : COLORS.yellow,
      4.5,
    ),
  );
}

/** A spoon 110 long with its bowl at the origin and its handle below. */
export function drawSpoon(placement: Placement): string {
  return placeGroup(
    placement,
    drawTube('M0 10V92', COLORS.steel, 8),
    drawEllipse(0, 0, 14, 19, COLORS.steel),
  );
}

/** A fork 110 long with its tines at the origin and its handle below. */
export function drawFork(placement: Placement): string {
  return placeGroup(
    placement,
    drawTube('M0 -18V92M-11 -18V4Q-11 17 0 17T11 4V-18', COLORS.steel, 5.5),
  );
}

export function drawKnife(placement: Placement): string {
  return placeGroup(
    placement,
    drawTube('M-2 30V92', COLORS.steel, 8),
    drawPath('M-6 -22C12 -14 14 20 11 42H-6Z', COLORS.steel),
  );
}

/** A glass 80 tall. */
export function drawGlass(liquidColor: string, placement: Placement): string {
  return placeGroup(
    placement,
    drawPath(
      'M-29 -40H29L23 34Q22 40 16 40H-16Q-22 40 -23 34Z',
      '#e3f4fe',
      fillPath('M-24 -22H24L19 34H-19Z', liquidColor),
      strokePath('M-15 -12L-12 24', lightenColor(liquidColor, 0.65), 4.5),
    ),
  );
}

export function drawApple(placement: Placement): string {
  return placeGroup(
    placement,
    strokePath('M0 -18Q-1 -30 -5 -36', COLORS.brown, 5),
    drawPath(
      'M0 -20C22 -34 38 -12 30 10C24 30 10 32 0 28C-10 32 -24 30 -30 10C-38 -12 -22 -34 0 -20Z',
      COLORS.red,
    ),
    drawFlatPath('M2 -27Q6 -42 22 -38Q18 -25 2 -27Z', COLORS.green),
    strokePath('M-21 -2Q-21 -12 -13 -14', lightenColor(COLORS.red, 0.6), 4),
  );
}

export function drawSandwich(placement: Placement): string {
  const drawSlice = (y: number) => [drawRect(-52, y, 104, 15, COLORS.wood, 6)];
  return placeGroup(
    placement,
    drawSlice(14),
    drawRect(-48, 4, 96, 10, COLORS.red),
    drawFlatPath('M-50 0H20L-10 19Z', COLORS.yellow),
    drawTube('M-52 0q9 8 17 0t17 0t18 0t17 0t17 0t18 0', COLORS.green, 7),
    drawSlice(-18),
    drawFlatPath('M-50 -16L-6 -48Q0 -52 6 -48L50 -16Z', COLORS.cream),
  );
}

export function drawCracker(placement: Placement): string {
  const offsets = [-13, 0, 13];
  const edge = [-21, -7, 7, 21].flatMap((offset): Circle[] => [
    [offset, -23, 8],
    [offset, 23, 8],
    [-23, offset, 8],
    [23, offset, 8],
  ]);
  return placeGroup(
    placement,
    drawPath(
      createCirclesPath(edge) + createRectPath(-24, -24, 48, 48),
      '#f5c272',
    ),
    offsets.map(x => offsets.map(y => fillCircle(x, y, 2, COLORS.brown))),
  );
}

export function drawStrawberry(placement: Placement): string {
  return placeGroup(
    placement,
    drawPath('M0 -20C34 -28 30 10 0 30C-30 10 -34 -28 0 -20Z', COLORS.red),
    strokePath('M-12 -4v2M0 -2v2M12 -4v2M-6 10v2M6 10v2', COLORS.cream, 3),
    drawFlatPath(
      'M0 -13L-17 -15L-9 -23L-10 -30L0 -25L10 -30L9 -23L17 -15Z',
      COLORS.green,
    ),
  );
}

/** Spaghetti with sauce, for a plate of `drawPlate`. */
export function drawSpaghetti(): Markup {
  return [
    drawPath('M-56 4C-54 -46 54 -46 56 4C36 24 -36 24 -56 4Z', '#ffd977'),
    strokePath(
      'M-46 4Q-38 -18 -18 -20M-32 10Q-24 -8 -4 -6M46 4Q40 -16 22 -20M30 10Q24 -6 8 -4M-14 13Q0 2 14 13',
      '#dfa53a',
      3,
    ),
    drawFlatPath(
      createCirclesPath([
        [-16, -24, 12],
        [2, -28, 14],
        [18, -23, 12],
        [0, -16, 11],
      ]),
      COLORS.red,
    ),
    drawCircle(-12, -32, 9, COLORS.brown),
    drawCircle(13, -31, 9, COLORS.brown),
  ];
}
