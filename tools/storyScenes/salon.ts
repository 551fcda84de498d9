import {LEO} from '../rig/cast';
import type {Character} from '../rig/character';
import {COLORS, lightenColor} from '../rig/colors';
import {drawFigure} from '../rig/figure';
import {createSittingPosture, mirrorArms} from '../rig/postures';
import {drawDrop} from '../rig/props/symbols';
import {
  drawFlatPath,
  drawPath,
  drawRect,
  drawTube,
  placeGroup,
  strokePath,
  type Markup,
  type Placement,
} from '../rig/svg';
import type {FigureOptions} from './staging';

const CAPE = [
  drawPath(
    'M-24 -122Q0 -108 24 -122C80 -112 100 -50 112 26Q0 50 -112 26C-100 -50 -80 -112 -24 -122Z',
    COLORS.denim,
  ),
  drawTube('M-24 -121Q0 -106 24 -121', COLORS.porcelain, 8),
];

/** For the `onHead` layer. `fringeY` is the y of the tips of the fringe; the eyes are at y = 7. */
export function drawOvergrownHair(fringeY: number): Markup {
  const lockBaseY = fringeY - 12;
  const fringe = 'q-12 24 -24 0'.repeat(5);
  return [
    drawFlatPath(
      `M-92 52C-106 -40 -76 -104 0 -104S106 -40 92 52L80 34L70 50L60 ${lockBaseY}${fringe}L-70 50L-80 34Z`,
      LEO.hairColor,
    ),
    strokePath('M-56 -58Q-40 -82 -10 -86', lightenColor(LEO.hairColor, 0.2), 5),
  ];
}

export function drawChildInSalonChair(
  child: Character,
  x: number,
  options: FigureOptions,
): string {
  return placeGroup(
    {x, y: -170, scale: 0.92},
    drawRect(-14, 30, 28, 144, COLORS.steel),
    drawRect(-84, 168, 168, 18, COLORS.steel, 9),
    drawRect(-66, 100, 132, 12, COLORS.gray),
    drawRect(-96, -170, 192, 200, COLORS.red, 40),
    drawRect(-112, 16, 224, 36, COLORS.red, 16),
    drawFigure(child, {
      ...createSittingPosture(child),
      ...mirrorArms({target: [34, -10], isBehind: true}),
      underArms: CAPE,
      ...options,
    }),
  );
}

/** Sprays to the left, about the neck of the bottle. */
export function drawSprayBottle(placement: Placement): string {
  return placeGroup(
    placement,
    drawPath('M-10 -14H10V10Q28 24 26 74H-26Q-28 24 -10 10Z', COLORS.water),
    drawPath('M-34 -34H18V-12H-8L-20 4L-20 -18H-34Z', COLORS.porcelain),
    [
      [-58, -26],
      [-82, -40],
      [-84, -14],
      [-108, -54],
      [-110, -26],
      [-108, 2],
    ].map(([x, y]) => drawDrop({x, y, angle: 90, scale: 0.7})),
  );
}
