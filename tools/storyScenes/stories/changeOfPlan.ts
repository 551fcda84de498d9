import {BACKDROPS, renderVignette} from '../../illustrations/framing';
import type {Illustration} from '../../illustrations/illustration';
import {MOM, SAM} from '../../rig/cast';
import {COLORS} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {drawFigure} from '../../rig/figure';
import {drawSideBed} from '../../rig/props/furniture';
import {drawMoon} from '../../rig/props/nature';
import {drawCard, drawWindow} from '../../rig/props/rooms';
import {
  drawCheckBadge,
  drawCrossBadge,
  drawDrop,
  drawGlyph,
  drawSparkle,
  drawSpeechBubble,
} from '../../rig/props/symbols';
import {drawBowl, drawCerealRings, drawSpoon} from '../../rig/props/tableware';
import {drawBlock} from '../../rig/props/toys';
import {
  createCirclesPath,
  drawPath,
  drawRect,
  drawTube,
  fillRect,
  placeGroup,
  strokePath,
  type Markup,
  type Placement,
} from '../../rig/svg';
import {CHILD_FRAME, drawPerson, renderRoom} from '../staging';

/** The pictures on the cards of the schedule. */
const CEREAL = [
  drawSpoon({x: 14, y: -2, angle: -150, scale: 0.45}),
  drawBowl(COLORS.blue, {y: -2, scale: 0.62}, drawCerealRings()),
];
const SWING = [
  strokePath('M-14 -36V16M14 -36V16', COLORS.gray, 3),
  drawRect(-20, 14, 40, 8, COLORS.orange, 3),
  drawTube('M-42 40L-30 -36H30L42 40', COLORS.purple, 6),
];
const BLOCKS = [
  drawBlock(COLORS.blue, {x: -20, y: 20, scale: 0.78}),
  drawBlock(COLORS.yellow, {x: 20, y: 20, scale: 0.78}),
  drawBlock(COLORS.red, {y: -20, scale: 0.78}),
];
const BED = [
  placeGroup({y: 12, scale: 0.26}, drawSideBed()),
  drawRect(-14, 5, 53, 19, COLORS.denim),
  drawMoon({x: 14, y: -24, scale: 0.42}),
];

/** A strip of three cards, from top to bottom. */
function drawSchedule(placement: Placement, middlePicture: Markup): string {
  return placeGroup(
    placement,
    drawRect(-70, -194, 140, 388, COLORS.teal, 18),
    [CEREAL, middlePicture, BED].map((picture, index) =>
      drawCard({y: (index - 1) * 124}, picture),
    ),
  );
}

function renderChildAtSchedule(
  wallColor: string,
  middlePicture: Markup,
  ...effects: Markup[]
): string {
  return renderRoom(
    CHILD_FRAME,
    wallColor,
    drawSchedule({x: 140, y: -270, scale: 1.06}, middlePicture),
    drawPerson(
      SAM,
      {x: -124},
      {
        turn: 0.4,
        headTurn: 0.7,
        rightArm: {target: [150, -116], hand: 'point'},
      },
    ),
    effects,
  );
}

const RAIN = [-80, -48, -20, 24, 52, 80].flatMap((x, column) =>
  [0, 44].map(y => drawDrop({x, y: y + 4 + (column % 2) * 22, scale: 0.7})),
);

export const changeOfPlanScenes: Illustration[] = [
  {
    id: 'look-at-schedule',
    name: 'Check my schedule',
    tags: ['routine'],
    keywords: ['visual schedule', 'check schedule'],
    renderSvg: () => renderChildAtSchedule(BACKDROPS.yellow, SWING),
  },
  {
    id: 'rainy-window',
    name: 'Rainy day indoors',
    tags: ['home'],
    keywords: ['rain at the window'],
    renderSvg: () =>
      renderRoom(
        CHILD_FRAME,
        BACKDROPS.purple,
        drawWindow(
          {x: 84, y: -306, scale: 1.36},
          fillRect(-100, -90, 200, 180, '#dbe3ec'),
          drawPath(
            createCirclesPath([
              [-62, -44, 24],
              [-28, -54, 30],
              [14, -52, 32],
              [56, -44, 26],
              [-8, -38, 22],
            ]),
            COLORS.gray,
          ),
          RAIN,
        ),
        drawPerson(
          SAM,
          {x: -156},
          {
            turn: 0.7,
            headTurn: 1,
            face: {...FACES.sad, mouth: 'flat'},
            rightArm: {target: [92, -48], isBehind: false},
          },
        ),
      ),
  },
  {
    id: 'crossed-out-plan',
    name: 'Change of plan',
    tags: ['routine'],
    keywords: ['plans change', 'schedule change', 'canceled', 'cancelled'],
    renderSvg: () =>
      renderVignette(
        {x: 0, y: 0, size: 456},
        BACKDROPS.yellow,
        drawSchedule({}, [
          SWING,
          strokePath('M-44 -44L44 44M44 -44L-44 44', COLORS.red, 9),
        ]),
        [-124, 124].map(y => drawCheckBadge({x: 98, y, scale: 0.6})),
        drawCrossBadge({x: 112, scale: 0.85}),
      ),
  },
  {
    id: 'ask-about-plan',
    name: 'Ask about the plan',
    tags: ['routine'],
    keywords: ['what is the new plan'],
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -166, size: 500},
        BACKDROPS.yellow,
        placeGroup(
          {x: -140, y: 30, scale: 0.92},
          drawFigure(SAM, {turn: 0.4, face: FACES.talking}),
        ),
        placeGroup(
          {x: 136, y: 20},
          drawFigure(MOM, {
            turn: -0.5,
            headTilt: -6,
            leftArm: {target: [-92, -46], elbow: [-50, -60], hand: 'grip'},
            inHands: drawCard({x: -136, y: -92}, BLOCKS),
          }),
        ),
        drawSpeechBubble(
          {x: -36, y: -318},
          drawGlyph('?', COLORS.blue, {scale: 1.4}),
        ),
      ),
  },
  {
    id: 'new-plan',
    name: 'New plan',
    tags: ['routine'],
    keywords: ['new schedule'],
    renderSvg: () =>
      renderChildAtSchedule(
        BACKDROPS.green,
        BLOCKS,
        drawSparkle(226, -326, 1.4),
        drawSparkle(232, -222),
      ),
  },
];
