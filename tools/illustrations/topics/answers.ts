import {BEN, MIA, RAVI} from '../../rig/cast';
import {changeOutfit} from '../../rig/character';
import {COLORS} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {drawFigure} from '../../rig/figure';
import {drawHand} from '../../rig/hand';
import {
  drawCheckBadge,
  drawCrossBadge,
  drawCurvedArrow,
  drawGlyph,
} from '../../rig/props/symbols';
import {drawBlock} from '../../rig/props/toys';
import {
  createRectPath,
  drawCircle,
  drawFlatPath,
  drawPath,
  drawTube,
  fillRect,
  placeGroup,
  strokePath,
} from '../../rig/svg';
import {
  BACKDROPS,
  PORTRAIT_FRAME,
  renderCutout,
  renderVignette,
  type Frame,
} from '../framing';
import type {Illustration} from '../illustration';

const SIGN_FRAME: Frame = {x: 52, y: -146, size: 360};

export const answerIllustrations: Illustration[] = [
  {
    id: 'yes',
    name: 'Yes',
    tags: ['core'],
    keywords: ['okay', 'ok', 'yes please', 'agree'],
    renderSvg: () =>
      renderVignette(
        {x: 34, y: -152, size: 340},
        BACKDROPS.green,
        drawFigure(changeOutfit(RAVI, {topColor: COLORS.green}), {
          face: FACES.happy,
          leftArm: {
            target: [-88, -98],
            elbow: [-66, -54],
            hand: 'thumbUp',
            angle: -80,
          },
        }),
        drawCheckBadge({x: 130, y: -132, scale: 1.4}),
      ),
  },
  {
    id: 'no',
    name: 'No',
    tags: ['core'],
    keywords: ['no thanks', 'no thank you', "don't want"],
    renderSvg: () =>
      renderVignette(
        {x: 34, y: -152, size: 340},
        BACKDROPS.red,
        drawFigure(changeOutfit(RAVI, {topColor: COLORS.red}), {
          face: {...FACES.neutral, mouth: 'frown'},
          headTurn: -0.4,
          leftArm: {
            target: [-88, -98],
            elbow: [-66, -54],
            hand: 'thumbUp',
            angle: -80,
            isFlipped: true,
          },
        }),
        drawCrossBadge({x: 130, y: -132, scale: 1.4}),
      ),
  },
  {
    id: 'stop',
    name: 'Stop',
    tags: ['core'],
    keywords: ['stop it', 'please stop', 'stop please', 'halt'],
    // Back to front: sign, border, hand.
    renderSvg: () =>
      renderCutout(
        {x: 0, y: 0, size: 302},
        drawPath('M-58 -140H58L140 -58V58L58 140H-58L-140 58V-58Z', COLORS.red),
        strokePath(
          'M-51 -123H51L123 -51V51L51 123H-51L-123 51V-51Z',
          COLORS.white,
          7,
        ),
        placeGroup(
          {x: 10, y: 30, scale: 3.4},
          drawHand('flat', COLORS.white, 3.4),
        ),
      ),
  },
  {
    id: 'more',
    name: 'More',
    tags: ['core'],
    keywords: ['more please', 'I want more', 'another', 'some more'],
    // Back to front: one block, pile, arrow, plus sign.
    renderSvg: () =>
      renderCutout(
        {x: -3, y: -2, size: 293},
        drawBlock(COLORS.blue, {x: -116, y: 100}),
        [3, 2, 1].map((blockCount, row) =>
          Array.from({length: blockCount}, (_, index) =>
            drawBlock(COLORS.blue, {
              x: 6 + row * 26 + index * 52,
              y: 100 - row * 52,
            }),
          ),
        ),

        drawCurvedArrow(COLORS.green, {x: -62, y: 16, angle: -32, scale: 1.05}),
        drawCircle(58, -84, 44, COLORS.green),
        drawGlyph('+', COLORS.white, {x: 58, y: -84, scale: 1.9}),
      ),
  },
  {
    id: 'finished',
    name: 'Finished',
    tags: ['core'],
    keywords: ['all done', 'done', 'finish', 'the end'],
    // Back to front: child, checkered flag, check mark.
    renderSvg: () =>
      renderVignette(
        SIGN_FRAME,
        BACKDROPS.green,
        drawFigure(BEN, {
          face: FACES.happy,
          leftArm: {target: [-88, -104], elbow: [-70, -52], hand: 'open'},
          rightArm: {target: [98, -84], elbow: [70, -52], hand: 'grip'},
          inHands: [
            drawTube('M100 -52V-276', COLORS.brown, 8),
            drawFlatPath(createRectPath(106, -276, 112, 84), COLORS.white),
            [
              [0, 0],
              [2, 0],
              [1, 1],
              [3, 1],
              [0, 2],
              [2, 2],
            ].map(([column, row]) =>
              fillRect(
                106 + column * 28,
                -276 + row * 28,
                28,
                28,
                COLORS.charcoal,
              ),
            ),
          ],
        }),
        drawCheckBadge({x: 170, y: -126, scale: 0.9}),
      ),
  },
  {
    id: 'quiet',
    name: 'Quiet',
    tags: ['core', 'school'],
    keywords: [
      'shh',
      'be quiet',
      'quiet voice',
      'inside voice',
      'whisper',
      'silence',
    ],
    renderSvg: () =>
      renderVignette(
        PORTRAIT_FRAME,
        BACKDROPS.blue,
        drawFigure(changeOutfit(MIA, {topColor: COLORS.purple}), {
          face: {...FACES.calm, mouth: 'round'},
          rightArm: {
            target: [11, -126],
            elbow: [52, -58],
            hand: 'point',
            angle: 0,
          },
        }),
      ),
  },
];
