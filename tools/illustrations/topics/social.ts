import {BEN, IVY, LEO, MIA, SAM} from '../../rig/cast';
import {changeOutfit, type Character} from '../../rig/character';
import {COLORS} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {drawFigure, type FigureLayers} from '../../rig/figure';
import {LEFT, RIGHT, type PoseOptions, type Side} from '../../rig/pose';
import {
  createWalkingPosture,
  createWavingArm,
  mirrorArms,
} from '../../rig/postures';
import {GRASS_COLOR} from '../../rig/props/nature';
import {
  drawArrow,
  drawCurvedArrow,
  drawHeart,
  drawSpeechBubble,
} from '../../rig/props/symbols';
import {drawBall, drawTeddy} from '../../rig/props/toys';
import {
  drawCircle,
  drawPath,
  drawRect,
  fillRect,
  placeGroup,
  strokePath,
} from '../../rig/svg';
import {BACKDROPS, renderCutout, renderVignette, type Frame} from '../framing';
import type {Illustration} from '../illustration';

const PAIR_FRAME: Frame = {x: 0, y: -140, size: 440};

/** Draws a half-turned figure on the given side of a pair, facing the other. */
function drawPartner(
  character: Character,
  side: Side,
  options: PoseOptions & FigureLayers,
): string {
  return placeGroup(
    {x: side * 116},
    drawFigure(character, {turn: -side * 0.5, ...options}),
  );
}

export const socialIllustrations: Illustration[] = [
  {
    id: 'hello',
    name: 'Hello',
    tags: ['core'],
    keywords: ['hi', 'say hello', 'wave', 'greet', 'greeting'],
    renderSvg: () =>
      renderVignette(
        {x: 28, y: -156, size: 330},
        BACKDROPS.yellow,
        drawFigure(changeOutfit(SAM, {topColor: COLORS.teal}), {
          face: FACES.happy,
          headTilt: -5,
          rightArm: createWavingArm(SAM, RIGHT, 0.5),
        }),
        strokePath(
          'M150 -214Q168 -204 170 -184M162 -230Q184 -216 185 -192',
          COLORS.orange,
          5,
        ),
      ),
  },
  {
    id: 'goodbye',
    name: 'Goodbye',
    tags: ['core'],
    keywords: [
      'bye',
      'bye bye',
      'say goodbye',
      'wave goodbye',
      'see you later',
      'time to go',
    ],
    // Back to front: doorway, open door, child, wave lines, arrow.
    renderSvg: () =>
      renderCutout(
        {x: 38, y: -77, size: 512},
        drawRect(20, -310, 210, 450, COLORS.wood, 8),
        fillRect(38, -292, 174, 432, COLORS.lightBlue),
        fillRect(38, 60, 174, 80, GRASS_COLOR),
        drawPath('M212 -292L272 -318V164L212 140Z', COLORS.red),
        drawCircle(254, -60, 8, COLORS.yellow),
        drawFigure(MIA, {
          ...createWalkingPosture(MIA, RIGHT, 0.25),
          turn: 0.5,
          headTurn: -0.5,
          face: FACES.happy,
          leftArm: createWavingArm(MIA, LEFT, -0.6),
          rightArm: undefined,
        }),
        strokePath(
          'M-158 -212Q-176 -202 -178 -182M-170 -230Q-194 -216 -196 -190',
          COLORS.orange,
          6,
        ),
        drawArrow(COLORS.green, {x: 140, y: -70, angle: 90, scale: 1.2}),
      ),
  },
  {
    id: 'thank-you',
    name: 'Thank you',
    tags: ['core'],
    keywords: ['thanks', 'say thank you', 'grateful'],
    renderSvg: () =>
      renderVignette(
        {x: 40, y: -156, size: 356},
        BACKDROPS.orange,
        drawFigure(IVY, {
          face: FACES.laughing,
          headTilt: -6,
          leftArm: {target: [0, -76], elbow: [-72, -48], hand: 'flat'},
          rightArm: {target: [6, -62], elbow: [74, -44], hand: 'flat'},
        }),
        drawSpeechBubble(
          {x: 148, y: -244, scale: 0.95},
          drawHeart({scale: 1.4}),
        ),
      ),
  },
  {
    id: 'share',
    name: 'Share',
    tags: ['core', 'play'],
    keywords: ['sharing', 'share toys', 'give'],
    renderSvg: () =>
      renderVignette(
        PAIR_FRAME,
        BACKDROPS.yellow,
        drawTeddy({y: -84, scale: 1.1}),
        drawPartner(BEN, LEFT, {
          face: FACES.happy,
          rightArm: {target: [76, -46]},
        }),
        drawPartner(MIA, RIGHT, {
          face: FACES.happy,
          leftArm: {target: [-76, -46]},
        }),
        drawHeart({y: -304, scale: 1.1}),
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
    id: 'your-turn',
    name: 'Your turn',
    tags: ['core', 'play'],
    keywords: ['take turns', 'taking turns', 'their turn'],
    renderSvg: () =>
      renderVignette(
        PAIR_FRAME,
        BACKDROPS.blue,
        drawPartner(BEN, RIGHT, {
          face: FACES.happy,
          ...mirrorArms({target: [44, -54], elbow: [70, -50]}),
          inHands: drawBall({y: -60, scale: 1.1}),
        }),
        drawPartner(LEO, LEFT, {
          rightArm: {target: [106, -88], hand: 'point', angle: 90},
        }),
        drawCurvedArrow(COLORS.green, {y: -314}),
      ),
  },
];
