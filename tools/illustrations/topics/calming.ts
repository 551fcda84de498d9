/** Ways to calm down. They share one child, so that a story can use them together. */
import {MIA, SAM} from '../../rig/cast';
import {changeOutfit} from '../../rig/character';
import {drawCloseUpHand} from '../../rig/closeUp';
import {COLORS, lightenColor} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {drawFigure} from '../../rig/figure';
import {
  createCrossLeggedPosture,
  createSittingPosture,
  mirrorArms,
  mirrorLegs,
} from '../../rig/postures';
import {drawBeanbag, drawPauseSign} from '../../rig/props/rooms';
import {drawTeddy} from '../../rig/props/toys';
import {
  createRectPath,
  drawCircle,
  drawPath,
  drawRect,
  drawSymmetric,
  drawTube,
  fillRect,
  placeGroup,
  strokePath,
} from '../../rig/svg';
import {
  BACKDROPS,
  PORTRAIT_FRAME,
  renderCloseUp,
  renderCutout,
  renderVignette,
} from '../framing';
import type {Illustration} from '../illustration';

export const calmingIllustrations: Illustration[] = [
  {
    id: 'calm',
    name: 'Calm',
    tags: ['feeling'],
    keywords: ['relaxed', 'peaceful', 'relax', 'calm down', 'feel calm'],
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -112, size: 400},
        BACKDROPS.green,
        drawFigure(SAM, {...createCrossLeggedPosture(SAM), face: FACES.calm}),
      ),
  },
  {
    id: 'deep-breath',
    name: 'Deep breath',
    tags: ['feeling'],
    keywords: [
      'breathe',
      'take a deep breath',
      'deep breaths',
      'breathing',
      'breathe in',
      'breathe out',
    ],
    // Back to front: child, swirls of air.
    renderSvg: () =>
      renderVignette(
        {x: 34, y: -146, size: 336},
        BACKDROPS.blue,
        drawFigure(SAM, {
          face: FACES.blowing,
          headTurn: 0.6,
          leftArm: {target: [-4, -76], elbow: [-72, -50], hand: 'flat'},
          rightArm: {target: [10, -30], elbow: [74, -44], hand: 'flat'},
        }),
        drawTube(
          'M62 -154Q110 -160 144 -170A15 15 0 1 0 124 -186M58 -142H166A14 14 0 1 0 154 -162M62 -130Q100 -126 134 -118A14 14 0 1 1 118 -102',
          COLORS.water,
          4.5,
        ),
      ),
  },
  {
    id: 'take-a-break',
    name: 'Take a break',
    tags: ['feeling', 'core', 'school'],
    keywords: [
      'break',
      'I need a break',
      'rest',
      'quiet time',
      'calm corner',
      'quiet corner',
      'beanbag',
    ],
    // Back to front: beanbag, child, teddy, pause sign.
    renderSvg: () =>
      renderCutout(
        {x: 8, y: -105, size: 427},
        drawBeanbag({}),
        drawFigure(changeOutfit(SAM, {footwear: 'socks'}), {
          ...mirrorLegs({knee: [36, 26], target: [44, 74]}),
          face: FACES.calm,
          headTilt: -8,
          ...mirrorArms({target: [32, -42], elbow: [76, -46]}),
          inHands: drawTeddy({y: -52, scale: 0.85}),
        }),
        drawPauseSign({x: 146, y: -232}),
      ),
  },
  {
    id: 'ear-defenders',
    name: 'Ear defenders',
    tags: ['health'],
    keywords: [
      'earmuffs',
      'ear muffs',
      'noise canceling headphones',
      'noise cancelling headphones',
      'wear headphones',
      'ear protection',
    ],
    renderSvg: () =>
      renderVignette(
        PORTRAIT_FRAME,
        BACKDROPS.blue,
        drawFigure({...SAM, earDefendersColor: COLORS.green}),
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
    // Back to front: armchair, child, quilt.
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
    // Back to front: tray, rows of bubbles, hand.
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
