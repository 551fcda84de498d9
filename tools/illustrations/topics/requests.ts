import {KAI, SAM, TEACHER, ZOE} from '../../rig/cast';
import {COLORS} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {drawFigure} from '../../rig/figure';
import {createSittingPosture, mirrorArms} from '../../rig/postures';
import {drawFrontChair, SEATED_FLOOR_Y} from '../../rig/props/furniture';
import {
  drawCheckBadge,
  drawCrossBadge,
  drawFloorShadow,
  drawHeart,
  drawSoundWaves,
  drawSpeechBubble,
} from '../../rig/props/symbols';
import {drawApple, drawGlass} from '../../rig/props/tableware';
import {drawBall, drawTeddy} from '../../rig/props/toys';
import {
  drawPath,
  drawRect,
  drawTube,
  fillPath,
  fillRect,
  placeGroup,
  type Placement,
} from '../../rig/svg';
import {BACKDROPS, renderCutout, renderVignette} from '../framing';
import type {Illustration} from '../illustration';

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

export const requestIllustrations: Illustration[] = [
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
    keywords: ['waiting', 'wait my turn', 'not yet'],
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
    // Back to front: handle, case, screen, symbols, speech bubble.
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
