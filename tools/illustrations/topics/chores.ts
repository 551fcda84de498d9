import {ANA, BEN, KAI} from '../../rig/cast';
import {COLORS, getOutlineColor} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {drawFigure} from '../../rig/figure';
import {drawDrop, drawFloorShadow} from '../../rig/props/symbols';
import {
  createCirclesPath,
  drawCircle,
  drawEllipse,
  drawFlatPath,
  drawPath,
  drawRect,
  drawTube,
  fillCircle,
  fillEllipse,
  placeGroup,
  strokePath,
  type Placement,
} from '../../rig/svg';
import {renderCutout} from '../framing';
import type {Illustration} from '../illustration';

function drawDog(placement: Placement): string {
  const fur = COLORS.wood;
  return placeGroup(
    placement,
    drawTube('M44 -16Q78 -24 76 -60', fur, 12),
    drawPath('M-34 -100H20C50 -70 62 -30 54 0H-38Z', fur),
    drawTube('M-28 -50V-6M0 -50V-6', fur, 17),
    drawTube('M-34 -88Q-8 -76 20 -92', COLORS.red, 8),
    drawCircle(-10, -126, 42, fur),
    drawPath(
      'M12 -164C46 -168 56 -120 40 -102C22 -104 14 -134 12 -164Z',
      COLORS.brown,
    ),
    drawEllipse(-38, -112, 25, 18, COLORS.cream),
    fillEllipse(-54, -120, 9, 7, COLORS.ink),
    fillCircle(-12, -138, 5.5, COLORS.ink),
    fillCircle(-38, -142, 5, COLORS.ink),
    strokePath('M-46 -106q12 6 22 -4', COLORS.ink, 3),
  );
}

export const choreIllustrations: Illustration[] = [
  {
    id: 'sweep',
    name: 'Sweep',
    tags: ['routine', 'home'],
    keywords: ['sweep the floor', 'sweeping', 'chores', 'clean the floor'],
    // Back to front: child, broom, dust.
    renderSvg: () =>
      renderCutout(
        {x: 88, y: -69, size: 473},
        drawFloorShadow(60, 140, 160),
        drawFigure(KAI, {
          face: FACES.focused,
          headTurn: 0.5,
          leftArm: {target: [26, -66], elbow: [-50, -48], hand: 'grip'},
          rightArm: {target: [66, -14], elbow: [78, -62], hand: 'grip'},
          inHands: placeGroup(
            {x: 128, y: 70, angle: -37},
            drawTube('M0 -214V0', COLORS.brown, 10),
            drawPath(
              'M-26 4H26L46 70H-46Z',
              COLORS.yellow,
              strokePath(
                'M-14 20L-24 70M0 20V70M14 20L24 70',
                getOutlineColor(COLORS.yellow),
                3,
              ),
            ),
            drawRect(-29, -6, 58, 18, COLORS.blue),
          ),
        }),
        drawFlatPath(
          createCirclesPath([
            [226, 128, 12],
            [244, 122, 16],
            [262, 130, 10],
          ]),
          COLORS.steel,
        ),
      ),
  },
  {
    id: 'feed-pet',
    name: 'Feed the pet',
    tags: ['routine', 'home'],
    keywords: ['feed the dog', 'feed pet', 'pet food', 'dog food'],
    // Back to front: dog, child, box, kibble, bowl.
    renderSvg: () =>
      renderCutout(
        {x: 150, y: -66, size: 525},
        drawFloorShadow(140, 140, 220),
        drawDog({x: 286, y: 138, scale: 1.35}),
        drawFigure(ANA, {
          turn: 0.5,
          lean: 6,
          face: FACES.focused,
          leftArm: {target: [54, -36]},
          rightArm: {target: [92, -84]},
          inHands: placeGroup(
            {x: 96, y: -40, angle: 124},
            drawRect(-32, -46, 64, 92, COLORS.yellow),
            drawTube('M-12 0H12', COLORS.porcelain, 8),
            drawFlatPath(
              createCirclesPath([
                [-14, -5, 6],
                [-14, 5, 6],
                [14, -5, 6],
                [14, 5, 6],
              ]),
              COLORS.porcelain,
            ),
          ),
        }),
        [
          [142, 14],
          [154, 38],
          [140, 58],
          [122, 94],
          [144, 88],
          [166, 94],
        ].map(([x, y]) => drawCircle(x, y, 8, COLORS.brown)),
        drawPath('M102 100H186L198 138H90Z', COLORS.blue),
      ),
  },
  {
    id: 'water-plants',
    name: 'Water plants',
    tags: ['routine', 'home'],
    keywords: [
      'water the plants',
      'gardening',
      'watering can',
      'water flowers',
    ],
    // Back to front: stem, leaf, flower, pot, child, can, drops.
    renderSvg: () =>
      renderCutout(
        {x: 114, y: -68, size: 461},
        drawFloorShadow(120, 140, 190),
        drawTube('M248 80V4', COLORS.darkGreen, 7),
        drawFlatPath('M250 58Q258 24 290 28Q282 60 250 58Z', COLORS.green),
        [0, 72, 144, 216, 288].map(angle =>
          placeGroup(
            {x: 248, y: -6, angle},
            drawCircle(0, -22, 15, COLORS.pink),
          ),
        ),
        drawCircle(248, -6, 14, COLORS.yellow),
        drawPath('M212 82H284L274 138H222Z', COLORS.orange),
        drawRect(206, 70, 84, 18, COLORS.orange),
        drawFigure(BEN, {
          turn: 0.5,
          face: FACES.focused,
          rightArm: {target: [88, -128], hand: 'grip'},
          inHands: placeGroup(
            {x: 130, y: -116, angle: 26},
            drawTube(
              'M-30 -22C-66 -22 -66 26 -30 26M30 24L84 -24',
              COLORS.teal,
              11,
            ),
            drawRect(-34, -38, 72, 80, COLORS.teal, 10),
            drawTube('M78 -38L98 -16', COLORS.yellow, 10),
          ),
        }),
        [
          [232, -74],
          [256, -84],
          [212, -48],
          [280, -58],
        ].map(([x, y]) => drawDrop({x, y, scale: 0.8})),
      ),
  },
];
