/** Words that a learner uses all day. */
import {BEN, KAI, LEO, MIA, RAVI, SAM, TEACHER, ZOE} from '../rig/cast';
import {changeOutfit} from '../rig/character';
import {COLORS} from '../rig/colors';
import {FACES} from '../rig/face';
import {drawFigure} from '../rig/figure';
import {drawHand} from '../rig/hand';
import {createSittingPosture, mirrorArms} from '../rig/postures';
import {drawFrontChair, SEATED_FLOOR_Y} from '../rig/props/furniture';
import {
  drawArrow,
  drawCheckBadge,
  drawCrossBadge,
  drawCurvedArrow,
  drawFloorShadow,
  drawGlyph,
  drawHeart,
  drawSoundWaves,
  drawSpeechBubble,
} from '../rig/props/symbols';
import {drawApple, drawGlass} from '../rig/props/tableware';
import {drawBall, drawBlock, drawTeddy} from '../rig/props/toys';
import {
  createRectPath,
  drawCircle,
  drawFlatPath,
  drawPath,
  drawRect,
  drawTube,
  fillPath,
  fillRect,
  placeGroup,
  strokePath,
  type Placement,
} from '../rig/svg';
import {
  BACKDROPS,
  PORTRAIT_FRAME,
  renderCutout,
  renderVignette,
  type Frame,
} from './framing';
import type {Illustration} from './illustration';

const SIGN_FRAME: Frame = {x: 52, y: -146, size: 360};

function drawHourglass(placement: Placement): string {
  return placeGroup(
    placement,
    drawPath(
      'M-34 -54H34C34 -20 8 -12 8 0S34 20 34 54H-34C-34 20 -8 12 -8 0S-34 -20 -34 -54Z',
      '#e3f4fe',
      fillPath('M-28 -30H28L2 0V32L32 54H-32L-2 32V0Z', COLORS.orange),
    ),
    drawRect(-44, -66, 88, 14, COLORS.brown),
    drawRect(-44, 52, 88, 14, COLORS.brown),
  );
}

export const coreWordIllustrations: Illustration[] = [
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
    keywords: ['no thanks', 'no thank you', "don't want", 'not'],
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
    id: 'help',
    name: 'Help',
    tags: ['core'],
    keywords: ['help me', 'I need help', 'ask for help', 'help please'],
    renderSvg: () =>
      renderCutout(
        {x: -12, y: -9, size: 528},
        drawFloorShadow(0, 228, 220),
        placeGroup(
          {x: -150, y: 194, scale: 0.95},
          drawFigure(SAM, {
            turn: 0.5,
            headTilt: -8,
            leftArm: {target: [-76, 20]},
            rightArm: {target: [150, -134], hand: 'open'},
            leftLeg: {knee: [62, -32], target: [96, 14]},
            rightLeg: {knee: [84, -26], target: [126, 14]},
          }),
        ),
        placeGroup(
          {x: 150, y: 34, scale: 0.88},
          drawFigure(TEACHER, {
            turn: -0.5,
            lean: -24,
            headTilt: 8,
            leftArm: {target: [-166, 20]},
            rightArm: {target: [-24, 26]},
            leftLeg: {target: [-44, 196]},
            rightLeg: {target: [40, 196]},
          }),
        ),
      ),
  },
  {
    id: 'wait',
    name: 'Wait',
    tags: ['core'],
    keywords: ['waiting', 'wait my turn', 'not yet', 'waiting room'],
    renderSvg: () =>
      renderCutout(
        {x: 84, y: -91, size: 427},
        drawFloorShadow(0, SEATED_FLOOR_Y, 100),
        drawFigure(KAI, {
          ...createSittingPosture(KAI),
          ...mirrorArms({target: [14, -14], elbow: [70, -44]}),
          headTurn: 0.5,
          behind: drawFrontChair(COLORS.blue),
        }),
        drawHourglass({x: 186, y: -110, scale: 1.75}),
      ),
  },
  {
    id: 'stop',
    name: 'Stop',
    tags: ['core'],
    keywords: ['stop it', 'please stop', 'stop please', 'halt'],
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
    keywords: ['all done', 'done', 'finish', 'the end', 'complete'],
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
  {
    id: 'i-want',
    name: 'I want',
    tags: ['core'],
    keywords: ['want', 'can I have', 'give me', 'I would like'],
    renderSvg: () =>
      renderVignette(
        {x: 64, y: -142, size: 370},
        BACKDROPS.orange,
        drawFigure(ZOE, {
          turn: 0.5,
          face: FACES.talking,
          leftArm: {target: [78, -50], hand: 'open'},
          rightArm: {target: [108, -106], hand: 'open'},
        }),
        drawRect(132, -88, 110, 14, COLORS.wood),
        drawTeddy({x: 186, y: -144}),
      ),
  },
  {
    id: 'my-turn',
    name: 'My turn',
    tags: ['core', 'play'],
    keywords: ['me', 'mine', 'it is my turn'],
    renderSvg: () =>
      renderVignette(
        {x: 28, y: -142, size: 340},
        BACKDROPS.green,
        drawFigure(LEO, {
          face: FACES.happy,
          rightArm: {
            target: [40, -62],
            elbow: [92, -44],
            hand: 'point',
            angle: -70,
          },
        }),
        drawArrow(COLORS.green, {x: 136, y: -122, angle: -90, scale: 1.1}),
      ),
  },
  {
    id: 'talker',
    name: 'Talker',
    tags: ['core', 'school'],
    keywords: [
      'aac',
      'aac device',
      'communication device',
      'communication board',
      'use my talker',
    ],
    renderSvg: () =>
      renderCutout(
        {x: 5, y: -34, size: 313},
        drawTube(
          'M-100 -84V-104Q-100 -118 -86 -118H-24Q-10 -118 -10 -104V-84',
          COLORS.blue,
          15,
        ),
        drawRect(-140, -88, 280, 200, COLORS.blue, 28),
        fillRect(-122, -70, 244, 164, COLORS.white, 12),
        [
          drawCheckBadge({scale: 0.55}),
          drawCrossBadge({scale: 0.55}),
          drawApple({y: 3, scale: 0.75}),
          drawGlass(COLORS.water, {scale: 0.65}),
          drawBall({scale: 0.62}),
          drawHeart({scale: 1.1}),
        ].map((symbol, index) =>
          placeGroup(
            {x: -78 + (index % 3) * 78, y: -27 + Math.floor(index / 3) * 78},
            fillRect(-35, -35, 70, 70, COLORS.cream, 9),
            symbol,
          ),
        ),
        drawSpeechBubble(
          {x: 96, y: -138, scale: 0.9},
          drawSoundWaves(COLORS.blue, {x: -20, scale: 0.85}),
        ),
      ),
  },
];
