/** The steps of brushing teeth, all with one child. */
import {ZOE} from '../../rig/cast';
import {drawCloseUpHand} from '../../rig/closeUp';
import {COLORS} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {drawFigure} from '../../rig/figure';
import {drawBasin, drawToothbrush} from '../../rig/props/plumbing';
import {
  drawDrop,
  drawFoam,
  drawSoapBubble,
  drawSparkle,
} from '../../rig/props/symbols';
import {drawGlass} from '../../rig/props/tableware';
import {
  drawPath,
  drawRect,
  drawTube,
  fillRect,
  placeGroup,
  strokePath,
  type Placement,
} from '../../rig/svg';
import {
  BACKDROPS,
  renderCloseUp,
  renderVignette,
  WAIST_UP_FRAME,
} from '../framing';
import type {Illustration} from '../illustration';

function drawToothpasteTube(placement: Placement): string {
  return placeGroup(
    placement,
    drawRect(-2, -10, 22, 20, COLORS.porcelain),
    drawPath(
      'M16 -16L34 -28L170 -38V38L34 28L16 16Z',
      COLORS.porcelain,
      fillRect(44, -40, 200, 80, COLORS.blue),
      strokePath('M44 8Q90 -22 170 4', COLORS.white, 9),
    ),
  );
}

export const toothbrushingIllustrations: Illustration[] = [
  {
    id: 'put-on-toothpaste',
    name: 'Put on toothpaste',
    tags: ['routine'],
    keywords: ['toothpaste', 'squeeze toothpaste', 'toothpaste on brush'],
    // Back to front: brush, paste, its stripe, tube, hand.
    renderSvg: () =>
      renderCloseUp(
        BACKDROPS.yellow,
        drawToothbrush(COLORS.green, {x: -84, y: 72, scale: 2.1}),
        drawTube('M-112 22q12 -16 24 -2t24 -4Q-56 2 -46 -6', COLORS.water, 20),
        strokePath('M-112 22q12 -16 24 -2t24 -4Q-56 2 -46 -6', COLORS.white, 5),
        drawToothpasteTube({x: -44, y: -8, angle: -34}),
        drawCloseUpHand(ZOE, 'grip', {x: 84, y: -60, angle: -52, scale: 2}),
      ),
  },
  {
    id: 'brush-teeth',
    name: 'Brush teeth',
    tags: ['routine', 'health'],
    keywords: [
      'brushing teeth',
      'clean teeth',
      'brush my teeth',
      'toothbrushing',
      'teeth',
    ],
    renderSvg: () =>
      renderVignette(
        {x: 10, y: -164, size: 304},
        BACKDROPS.blue,
        drawFigure(ZOE, {
          face: {...FACES.happy, mouth: 'teeth'},
          rightArm: {
            target: [100, -120],
            elbow: [84, -58],
            hand: 'grip',
            angle: 8,
          },
          inHands: [
            drawToothbrush(COLORS.green, {
              x: 20,
              y: -136,
              angle: 5,
              scale: 0.9,
            }),
            drawFoam([
              [-32, -150, 7],
              [42, -152, 8],
              [38, -162, 5],
            ]),
          ],
        }),
        drawSparkle(-108, -138),
        drawSoapBubble([112, -178, 10]),
      ),
  },
  {
    id: 'rinse-mouth',
    name: 'Spit and rinse',
    tags: ['routine'],
    keywords: ['rinse mouth', 'spit', 'spit out', 'spit in sink'],
    renderSvg: () =>
      renderVignette(
        WAIST_UP_FRAME,
        BACKDROPS.blue,
        drawFigure(ZOE, {
          face: FACES.blowing,
          rightArm: {
            target: [110, -104],
            elbow: [76, -62],
            hand: 'grip',
            angle: 40,
          },
          inHands: [drawGlass(COLORS.water, {x: 116, y: -134, scale: 0.85})],
        }),
        drawBasin({y: -40, scale: 0.95}),
        drawDrop({y: -124, scale: 0.8}),
        drawDrop({x: -9, y: -96}),
        drawDrop({x: 9, y: -70}),
        drawFoam([
          [-18, -42, 10],
          [0, -40, 12],
          [18, -42, 10],
        ]),
        drawToothbrush(COLORS.green, {
          x: -112,
          y: -150,
          angle: 80,
          scale: 0.72,
        }),
      ),
  },
];
