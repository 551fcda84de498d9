import {DENTIST, IVY, LEO, SAM} from '../../rig/cast';
import type {Character} from '../../rig/character';
import {drawCloseUpHand} from '../../rig/closeUp';
import {COLORS, HAIR_COLORS, SKIN_TONES} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {drawFigure} from '../../rig/figure';
import {drawSun} from '../../rig/props/nature';
import {drawSparkle} from '../../rig/props/symbols';
import {drawScissors} from '../../rig/props/toys';
import {
  drawCircle,
  drawPath,
  drawRect,
  drawTube,
  fillCircle,
  fillRect,
  placeGroup,
  strokePath,
  type Placement,
} from '../../rig/svg';
import {BACKDROPS, renderCloseUp, renderVignette} from '../framing';
import type {Illustration} from '../illustration';

const FINGERNAILS: Placement[] = [
  {x: -101, y: -14, angle: -30},
  {x: -59, y: -44, angle: -13},
  {x: -11, y: -55},
  {x: 35, y: -41, angle: 13},
  {x: 74, y: 48, angle: 45},
];

const TEENAGER: Character = {
  ...DENTIST,
  skinColor: SKIN_TONES.mediumLight,
  hairColor: HAIR_COLORS.black,
  outfit: {
    ...DENTIST.outfit,
    topColor: COLORS.orange,
    bottomColor: COLORS.denim,
  },
};

function drawHairbrush(placement: Placement): string {
  return placeGroup(
    placement,
    drawTube('M0 20V104', COLORS.red, 15),
    strokePath(
      'M0 -32H-34M0 -20H-36M0 -8H-36M0 4H-36M0 16H-36M0 28H-34',
      COLORS.charcoal,
      5,
    ),
    drawRect(-14, -44, 30, 86, COLORS.red, 14),
  );
}

export const groomingIllustrations: Illustration[] = [
  {
    id: 'brush-hair',
    name: 'Brush hair',
    tags: ['routine'],
    keywords: ['brushing hair', 'comb hair', 'hairbrush', 'do hair'],
    renderSvg: () =>
      renderVignette(
        {x: 16, y: -162, size: 310},
        BACKDROPS.purple,
        drawFigure(IVY, {
          headTilt: -6,
          rightArm: {
            target: [120, -132],
            elbow: [94, -66],
            hand: 'grip',
            angle: 10,
          },
          inHands: drawHairbrush({x: 104, y: -218, angle: -10, scale: 1.1}),
        }),
        drawSparkle(-106, -256),
        drawSparkle(148, -200, 0.7),
      ),
  },
  {
    id: 'haircut',
    name: 'Haircut',
    tags: ['health', 'routine'],
    keywords: [
      'get a haircut',
      'hair cut',
      'cut hair',
      'barber',
      'hairdresser',
    ],
    // Back to front: child, cape, collar, scissors, comb, cut hair.
    renderSvg: () =>
      renderVignette(
        {x: 16, y: -176, size: 340},
        BACKDROPS.yellow,
        drawFigure(LEO, {hasLegs: false}),
        drawPath(
          'M-24 -122Q0 -108 24 -122C80 -112 104 -60 116 10H-116C-104 -60 -80 -112 -24 -122Z',
          COLORS.denim,
        ),
        drawTube('M-24 -121Q0 -106 24 -121', COLORS.porcelain, 8),
        drawScissors({x: 108, y: -250, angle: 22, scale: 1.1}),
        placeGroup(
          {x: -108, y: -226, angle: 18},
          strokePath(
            'M0 -38H18M0 -27H18M0 -16H18M0 -5H18M0 6H18M0 17H18M0 28H18M0 39H18',
            COLORS.charcoal,
            5,
          ),
          drawRect(-8, -42, 11, 84, COLORS.charcoal),
        ),
        strokePath(
          'M104 -176q12 6 6 20M124 -146q-10 10 0 20M62 -84q12 4 10 16',
          LEO.hairColor,
          5,
        ),
      ),
  },
  {
    id: 'cut-nails',
    name: 'Cut nails',
    tags: ['health', 'routine'],
    keywords: ['trim nails', 'clip nails', 'nail clippers', 'fingernails'],
    // Back to front: hand, nails, clipper jaws, pin, lever, clippings.
    renderSvg: () =>
      renderCloseUp(
        BACKDROPS.green,
        placeGroup(
          {x: -28, y: 14},
          drawCloseUpHand(SAM, 'open', {
            x: -24,
            y: 62,
            scale: 3.7,
            isMirrored: true,
          }),
          FINGERNAILS.map(placement =>
            placeGroup(
              placement,
              fillRect(-9, -12, 18, 24, '#f6d2bd', 8),
              strokePath('M-7 -9Q0 -15 7 -9', COLORS.white, 4),
            ),
          ),
        ),
        placeGroup(
          {x: 14, y: -44, angle: -18, scale: 0.98},
          drawPath(
            'M-2 -8C-4 -24 10 -26 26 -22L126 -4V8L26 20C10 24 -4 22 -2 8L22 8V-8Z',
            COLORS.steel,
          ),
          strokePath('M40 0L104 2', COLORS.gray, 4),
          drawTube('M30 -26V24', COLORS.gray, 6),
          drawTube('M28 -26Q50 -46 108 -54', COLORS.blue, 12),
        ),
        strokePath('M-56 -86q10 -12 22 -4M-12 -114q12 -8 20 4', COLORS.gray, 4),
      ),
  },
  {
    id: 'deodorant',
    name: 'Deodorant',
    tags: ['routine'],
    keywords: ['put on deodorant', 'antiperspirant', 'roll-on'],
    // Back to front: teenager, roll-on, sparkles.
    renderSvg: () =>
      renderVignette(
        {x: -14, y: -200, size: 350},
        BACKDROPS.green,
        drawFigure(TEENAGER, {
          headTurn: -0.4,
          face: FACES.focused,
          leftArm: {target: [-112, -268], elbow: [-126, -190]},
          rightArm: {target: [-18, -76], elbow: [62, -72], hand: 'grip'},
          inHands: placeGroup(
            {x: -36, y: -92, angle: -30},
            drawCircle(0, -40, 17, COLORS.porcelain),
            drawRect(-21, -36, 42, 78, COLORS.blue, 11),
            fillRect(-21, -26, 42, 10, COLORS.white),
          ),
        }),
        drawSparkle(-104, -122),
        drawSparkle(-128, -146, 0.6),
      ),
  },
  {
    id: 'sunscreen',
    name: 'Sunscreen',
    tags: ['routine', 'health'],
    keywords: ['put on sunscreen', 'sun cream', 'sunblock', 'sun lotion'],
    // Back to front: sun, child, cream on the face, bottle.
    renderSvg: () =>
      renderVignette(
        {x: 26, y: -158, size: 340},
        BACKDROPS.blue,
        drawSun({x: 130, y: -262}),
        drawFigure(LEO, {
          face: FACES.calm,
          onHead: strokePath(
            'M-54 26l20 4M34 30l20 -4M0 12v6',
            COLORS.white,
            10,
          ),
          leftArm: {
            target: [-62, -136],
            elbow: [-76, -62],
            hand: 'flat',
            angle: 14,
          },
          rightArm: {target: [112, -78], elbow: [70, -52], hand: 'grip'},
          inHands: placeGroup(
            {x: 122, y: -120},
            drawRect(-15, -62, 30, 22, COLORS.blue),
            drawRect(-29, -42, 58, 96, COLORS.orange, 14),
            fillCircle(0, -8, 22, COLORS.white),
            drawSun({y: -8, scale: 0.36}),
          ),
        }),
      ),
  },
];
