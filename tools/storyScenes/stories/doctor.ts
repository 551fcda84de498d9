import {
  BACKDROPS,
  renderVignette,
  type Frame,
} from '../../illustrations/framing';
import type {Illustration} from '../../illustrations/illustration';
import {DOCTOR, KAI, MOM, NURSE} from '../../rig/cast';
import {changeOutfit, type Character} from '../../rig/character';
import {COLORS} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {drawFigure} from '../../rig/figure';
import {drawHand} from '../../rig/hand';
import {drawMedicalCross, drawStethoscope} from '../../rig/props/medical';
import {drawGlyph, drawHeart, drawSpeechBubble} from '../../rig/props/symbols';
import {drawOpenBook, drawTeddy} from '../../rig/props/toys';
import {
  drawCircle,
  drawFlatPath,
  drawPath,
  drawRect,
  drawTube,
  fadeGroup,
  fillCircle,
  fillPath,
  fillRect,
  placeGroup,
  strokePath,
  type Markup,
} from '../../rig/svg';
import {renderDeparture, renderWaitingRoom} from '../appointments';
import {
  ADULT_FRAME,
  drawPerson,
  renderRoom,
  type FigureOptions,
} from '../staging';

const PARENT: Character = {
  ...MOM,
  skinColor: KAI.skinColor,
  hairColor: KAI.hairColor,
  outfit: {...MOM.outfit, topColor: COLORS.yellow},
};
const TWO_PERSON_FRAME: Frame = {x: 0, y: -160, size: 460};
const COLLAR = drawFlatPath('M-17 -160Q0 -150 17 -160L0 -112Z', COLORS.blue);
const HEIGHT_CHART_COLORS = [
  COLORS.red,
  COLORS.orange,
  COLORS.yellow,
  COLORS.green,
  COLORS.blue,
  COLORS.purple,
];

function drawDoctor(options: FigureOptions): string {
  return placeGroup(
    {x: 112},
    drawFigure(DOCTOR, {
      turn: -0.5,
      onTorso: [COLLAR, drawStethoscope()],
      ...options,
    }),
  );
}

function drawPatient(options: FigureOptions): string {
  return placeGroup({x: -104, y: 14, scale: 0.95}, drawFigure(KAI, options));
}

/** A stethoscope from the doctor's ears to a chest piece at (`x`, `y`) from the doctor's hips. */
function drawStethoscopeInUse(x: number, y: number): Markup {
  return [
    strokePath(
      'M-64 -232C-70 -180 -40 -156 -14 -150C20 -156 62 -180 58 -232',
      COLORS.gray,
      5,
    ),
    strokePath(
      `M-14 -150C-10 ${y + 70} ${x + 30} ${y + 80} ${x} ${y}`,
      COLORS.charcoal,
      6,
    ),
    drawCircle(x, y, 16, COLORS.steel),
    fillCircle(x, y, 7, COLORS.gray),
  ];
}

export const doctorScenes: Illustration[] = [
  {
    id: 'doctor-waiting-room',
    name: 'Doctor’s waiting room',
    tags: ['health', 'place'],
    keywords: ['wait for the doctor'],
    renderSvg: () =>
      renderWaitingRoom({
        wallColor: BACKDROPS.green,
        child: KAI,
        parent: PARENT,
        pastime: drawOpenBook(COLORS.green, {scale: 0.7}),
        poster: drawMedicalCross({scale: 1.2}),
      }),
  },
  {
    id: 'measure-height',
    name: 'Measure height',
    tags: ['health'],
    keywords: ['height chart', 'how tall I am'],
    // Back to front: chart, its ticks, child, headpiece, nurse.
    renderSvg: () =>
      renderRoom(
        ADULT_FRAME,
        BACKDROPS.green,
        drawRect(-260, -570, 170, 520, COLORS.porcelain),
        HEIGHT_CHART_COLORS.map((color, index) => [
          fillRect(-258, -136 - index * 86, 22, 84, color),
          strokePath(
            `M-234 ${-136 - index * 86}h44m-44 28h20m-20 28h20`,
            COLORS.navy,
            4,
          ),
        ]),
        drawPerson(KAI, {x: -110, scale: 0.92}, {face: FACES.happy}),
        drawRect(-250, -420, 240, 18, COLORS.orange, 8),
        drawPerson(
          NURSE,
          {x: 170},
          {
            turn: -0.5,
            onTorso: drawStethoscope(),
            leftArm: {target: [-176, -180], hand: 'grip'},
          },
        ),
      ),
  },
  {
    id: 'listen-to-heart',
    name: 'Heartbeat check',
    tags: ['health'],
    keywords: ['doctor listens to my heart'],
    renderSvg: () =>
      renderVignette(
        TWO_PERSON_FRAME,
        BACKDROPS.blue,
        drawPatient({headTurn: 0.4}),
        drawDoctor({
          onTorso: COLLAR,
          face: FACES.focused,
          leftArm: {target: [-178, -66], hand: 'grip'},
          inHands: drawStethoscopeInUse(-206, -58),
        }),
        drawHeart({x: -40, y: -320, scale: 1.5}),
      ),
  },
  {
    id: 'check-ears',
    name: 'Ear check',
    tags: ['health'],
    keywords: ['doctor looks in my ear', 'otoscope'],
    renderSvg: () =>
      renderVignette(
        TWO_PERSON_FRAME,
        BACKDROPS.blue,
        drawPatient({headTurn: -0.65}),
        drawDoctor({
          face: FACES.focused,
          leftArm: {target: [-84, -110], elbow: [-58, -66], hand: 'grip'},
          inHands: placeGroup(
            {x: -92, y: -160},
            fadeGroup(
              0.55,
              fillPath('M-28 0L-70 -22Q-92 0 -70 22Z', '#ffe873'),
            ),
            drawTube('M0 10V72', COLORS.steel, 15),
            drawPath('M-32 -4L-8 -15H16V15H-8L-32 4Z', COLORS.charcoal),
          ),
        }),
      ),
  },
  {
    id: 'ask-the-doctor',
    name: 'Doctor shows me first',
    tags: ['health'],
    keywords: ['ask the doctor'],
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -166, size: 500},
        BACKDROPS.blue,
        placeGroup(
          {x: -40, y: 10},
          drawPatient({turn: 0.4, face: FACES.talking}),
        ),
        placeGroup(
          {x: 30},
          drawDoctor({
            onTorso: COLLAR,
            leftArm: {
              target: [-140, -6],
              elbow: [-66, -50],
              hand: 'flat',
              angle: -90,
            },
            rightArm: {target: [-100, -48], elbow: [10, -50], hand: 'grip'},
            inHands: [
              drawTeddy({x: -142, y: -76, scale: 1.1}),
              drawStethoscopeInUse(-132, -50),
            ],
          }),
        ),
        drawSpeechBubble(
          {x: -30, y: -324},
          drawGlyph('?', COLORS.blue, {scale: 1.4}),
        ),
      ),
  },
  {
    id: 'after-the-shot',
    name: 'After the shot',
    tags: ['health'],
    keywords: ['my grown-up stays with me'],
    renderSvg: () =>
      renderVignette(
        {x: 14, y: -144, size: 446},
        BACKDROPS.green,
        placeGroup(
          {x: -88},
          drawFigure(PARENT, {
            turn: 0.4,
            headTilt: 8,
            face: FACES.focused,
            rightArm: {target: [186, -76], isBehind: true},
          }),
        ),
        placeGroup(
          {x: 62, y: 24},
          drawFigure(changeOutfit(KAI, {top: 'shortSleeves'}), {
            headTilt: -6,
            rightArm: {target: [96, 10], elbow: [72, -52]},
          }),
          placeGroup(
            {x: 76, y: -42, angle: -24, scale: 0.62},
            drawRect(-26, -11, 52, 22, COLORS.blue, 10),
            fillRect(-9, -7, 18, 14, COLORS.white, 3),
          ),
          placeGroup(
            {x: 50, y: -112, angle: 160, scale: 1.05},
            drawHand('relaxed', PARENT.skinColor),
          ),
        ),
        drawHeart({x: 96, y: -316, scale: 1.2}),
      ),
  },
  {
    id: 'leave-the-doctor',
    name: 'Leave the doctor',
    tags: ['health'],
    keywords: ['doctor visit is over'],
    renderSvg: () =>
      renderDeparture({
        child: KAI,
        parent: PARENT,
        sign: drawMedicalCross({scale: 1.2}),
      }),
  },
];
