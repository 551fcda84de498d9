/** Body care beyond the daily wash, and sensory supports. */
import {DENTIST, LEO, MIA, SAM} from '../rig/cast';
import {changeOutfit, type Character} from '../rig/character';
import {drawCloseUpHand} from '../rig/closeUp';
import {COLORS, HAIR_COLORS, lightenColor, SKIN_TONES} from '../rig/colors';
import {FACES} from '../rig/face';
import {drawFigure} from '../rig/figure';
import {createSittingPosture, mirrorArms} from '../rig/postures';
import {drawSun} from '../rig/props/nature';
import {drawSparkle, drawStar} from '../rig/props/symbols';
import {
  createRectPath,
  drawCircle,
  drawPath,
  drawRect,
  drawSymmetric,
  fillCircle,
  fillRect,
  placeGroup,
  strokePath,
} from '../rig/svg';
import {
  BACKDROPS,
  renderCloseUp,
  renderCutout,
  renderVignette,
} from './framing';
import type {Illustration} from './illustration';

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

export const selfCareIllustrations: Illustration[] = [
  {
    id: 'deodorant',
    name: 'Deodorant',
    tags: ['routine'],
    keywords: ['put on deodorant', 'antiperspirant', 'roll-on'],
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
  {
    id: 'diaper',
    name: 'Diaper',
    tags: ['routine', 'clothes'],
    keywords: ['nappy', 'change diaper', 'change nappy', 'training pants'],
    renderSvg: () =>
      renderCutout(
        {x: 0, y: 13, size: 263},
        drawPath('M-116 -70Q0 -96 116 -70V-40H-116Z', COLORS.steel),
        drawPath(
          'M-118 -66Q0 -44 118 -66L122 0C88 10 78 40 76 64C60 124 -60 124 -76 64C-78 40 -88 10 -122 0Z',
          COLORS.porcelain,
          strokePath('M-122 -58Q0 -36 122 -58', COLORS.water, 18),
          drawSymmetric(
            strokePath('M122 0C88 10 78 40 76 68', COLORS.water, 22),
          ),
        ),
        drawSymmetric(drawRect(72, -40, 50, 22, COLORS.yellow, 9)),
        drawStar(COLORS.yellow, {y: 12, scale: 1.2}),
      ),
  },
  {
    id: 'weighted-blanket',
    name: 'Weighted blanket',
    tags: ['feeling', 'home'],
    keywords: [
      'blanket',
      'heavy blanket',
      'wrap up in blanket',
      'cozy',
      'cosy',
    ],
    renderSvg: () =>
      renderCutout(
        {x: 0, y: -100, size: 436},
        drawRect(-140, -214, 280, 270, COLORS.teal, 56),
        drawSymmetric(
          drawRect(112, 70, 22, 34, COLORS.brown),
          drawRect(112, -70, 66, 156, COLORS.teal, 30),
        ),
        drawFigure(changeOutfit(SAM, {footwear: 'socks'}), {
          ...createSittingPosture(SAM),
          face: FACES.calm,
          headTilt: -7,
          ...mirrorArms({
            target: [46, -84],
            elbow: [60, -50],
            hand: 'grip',
            angle: 0,
          }),
          inHands: drawPath(
            'M-84 -100Q0 -78 84 -100C112 -60 124 10 134 72Q0 92 -134 72C-124 10 -112 -60 -84 -100Z',
            COLORS.purple,
            strokePath(
              'M-140 -50Q0 -26 140 -50M-140 -6Q0 18 140 -6M-140 36Q0 60 140 36M-50 -100L-80 90M0 -100V90M50 -100L80 90',
              lightenColor(COLORS.purple, 0.45),
              4,
            ),
          ),
        }),
      ),
  },
  {
    id: 'fidget-toy',
    name: 'Fidget toy',
    tags: ['play', 'feeling'],
    keywords: ['fidget', 'sensory toy', 'popper', 'sensory play'],
    renderSvg: () =>
      renderCloseUp(
        BACKDROPS.purple,
        placeGroup(
          {y: -8, angle: -8},
          drawPath(
            createRectPath(-112, -112, 224, 224, 34),
            COLORS.red,
            [COLORS.red, COLORS.yellow, COLORS.green, COLORS.blue].map(
              (color, row) => [
                fillRect(-112, -112 + row * 56, 224, 56, color),
                [-78, -26, 26, 78].map(x =>
                  drawCircle(x, -81 + row * 54, 18, lightenColor(color, 0.25)),
                ),
              ],
            ),
          ),
        ),
        drawCloseUpHand(MIA, 'point', {x: 90, y: 62, angle: -28, scale: 2}),
      ),
  },
];
