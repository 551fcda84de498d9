import {BEN, MIA, RAVI} from '../../rig/cast';
import {changeOutfit} from '../../rig/character';
import {COLORS, darkenColor} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {drawFigure} from '../../rig/figure';
import {mirrorArms} from '../../rig/postures';
import {
  drawCoat,
  drawLongSleevedTop,
  drawPants,
  drawTShirt,
} from '../../rig/props/clothes';
import {drawMoon} from '../../rig/props/nature';
import {
  drawArrow,
  drawCurvedArrow,
  drawFloorShadow,
  drawSparkle,
} from '../../rig/props/symbols';
import {
  drawCircle,
  drawEllipse,
  drawFlatPath,
  drawRect,
  drawSymmetric,
  drawTube,
  fillEllipse,
  fillPath,
  placeGroup,
  strokePath,
} from '../../rig/svg';
import {STAR_PATH} from '../../rig/torso';
import {BACKDROPS, renderCutout, renderVignette} from '../framing';
import type {Illustration} from '../illustration';

const PAJAMA_STARS = [
  [-24, -8],
  [24, 22],
  [26, -24],
  [-22, 40],
  [-62, 4],
  [66, 12],
].map(([x, y]) =>
  placeGroup({x, y, scale: 0.45}, fillPath(STAR_PATH, COLORS.yellow)),
);

export const dressingIllustrations: Illustration[] = [
  {
    id: 'get-dressed',
    name: 'Get dressed',
    tags: ['routine', 'clothes'],
    keywords: [
      'getting dressed',
      'put on clothes',
      'put on shirt',
      'change clothes',
      'get changed',
    ],
    renderSvg: () =>
      renderCutout(
        {x: -86, y: -68, size: 461},
        drawFloorShadow(0, 140, 80),
        drawFigure(
          changeOutfit(BEN, {
            topColor: COLORS.porcelain,
            pattern: undefined,
            bottom: 'shorts',
            bottomColor: COLORS.lightBlue,
            footwear: 'socks',
          }),
          {
            face: FACES.happy,
            headTurn: -0.4,
            leftArm: {target: [-112, -122], elbow: [-84, -76], hand: 'grip'},
            inHands: drawTShirt(COLORS.red, {x: -172, y: -78, scale: 1.12}),
          },
        ),
        drawPants(COLORS.denim, {x: -172, y: 70, scale: 1.1}),
        drawCurvedArrow(COLORS.green, {
          x: -156,
          y: -208,
          angle: -22,
          scale: 1.1,
        }),
      ),
  },
  {
    id: 'undress',
    name: 'Get undressed',
    tags: ['routine', 'clothes'],
    keywords: [
      'undress',
      'take off clothes',
      'take clothes off',
      'take off shirt',
      'clothes off',
    ],
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -220, size: 424},
        BACKDROPS.orange,
        drawFigure(
          changeOutfit(RAVI, {top: 'shortSleeves', topColor: COLORS.porcelain}),
          {
            ...mirrorArms({
              target: [76, -270],
              elbow: [114, -178],
              hand: 'grip',
              angle: -28,
            }),
            inHands: drawTShirt(COLORS.blue, {y: -322, scale: 1.6}),
          },
        ),
        drawSymmetric(drawArrow(COLORS.purple, {x: 164, y: -220, scale: 1})),
      ),
  },
  {
    id: 'pajamas',
    name: 'Pajamas',
    tags: ['routine', 'clothes'],
    keywords: [
      'pyjamas',
      'pjs',
      'put on pajamas',
      'put on pyjamas',
      'jammies',
      'nightclothes',
    ],
    renderSvg: () =>
      renderCutout(
        {x: 11, y: 55, size: 254},
        drawPants(COLORS.denim, {x: 0, y: 112}, PAJAMA_STARS),
        drawLongSleevedTop(COLORS.denim, {}, PAJAMA_STARS),
        drawMoon({x: 96, y: 124, scale: 0.8}),
        drawSparkle(-88, 116),
      ),
  },
  {
    id: 'put-on-coat',
    name: 'Put on coat',
    tags: ['routine', 'clothes'],
    keywords: [
      'coat on',
      'put on jacket',
      'jacket on',
      'zip up coat',
      'zip coat',
    ],
    // Back to front: hood, quilting, shirt, zipper, slider, arrow.
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -128, size: 364},
        BACKDROPS.blue,
        drawFigure(changeOutfit(RAVI, {top: 'coat', topColor: COLORS.red}), {
          face: FACES.focused,
          behind: [
            drawEllipse(0, -138, 72, 36, COLORS.red),
            fillEllipse(0, -140, 60, 26, COLORS.cream),
          ],
          onTorso: [
            strokePath(
              'M-48 -84H48M-48 -50H48M-48 -16H48',
              darkenColor(COLORS.red, 0.2),
              3,
            ),
            drawFlatPath('M-20 -108Q0 -98 20 -108L0 -62Z', COLORS.yellow),
            strokePath('M-21 -108L0 -60L21 -108M0 -60V18', COLORS.porcelain, 6),
          ],
          rightArm: {target: [26, -52], elbow: [80, -44], hand: 'grip'},
          leftArm: {target: [-22, 2], elbow: [-76, -40], hand: 'grip'},
          inHands: drawRect(-6, -66, 12, 24, COLORS.steel),
        }),
        drawArrow(COLORS.green, {x: 134, y: -96, scale: 0.95}),
      ),
  },
  {
    id: 'hang-up-coat',
    name: 'Hang up coat',
    tags: ['routine', 'clothes', 'school'],
    keywords: [
      'hang up jacket',
      'coat on hook',
      'coat on peg',
      'put coat away',
    ],
    // Back to front: rack, hooks, coat, child, arrow.
    renderSvg: () =>
      renderCutout(
        {x: 108, y: -68, size: 461},
        drawFloorShadow(0, 140, 80),
        drawRect(96, -262, 190, 34, COLORS.wood, 8),
        [126, 190, 256].map(x => [
          drawTube(`M${x} -244v18`, COLORS.gray, 6),
          drawCircle(x, -246, 8, COLORS.gray),
        ]),
        drawCoat(COLORS.red, {x: 190, y: -112, scale: 1.25}),
        drawFigure(MIA, {
          turn: 0.5,
          rightArm: {target: [142, -184], elbow: [96, -122], hand: 'grip'},
        }),
        drawArrow(COLORS.green, {x: 190, y: 44, scale: 1.2}),
      ),
  },
];
