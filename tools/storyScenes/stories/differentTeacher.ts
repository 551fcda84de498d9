import {BACKDROPS, renderVignette} from '../../illustrations/framing';
import type {Illustration} from '../../illustrations/illustration';
import {DAD, KAI, MIA, SAM, TEACHER} from '../../rig/cast';
import type {Character} from '../../rig/character';
import {COLORS, HAIR_COLORS, SKIN_TONES} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {drawFigure} from '../../rig/figure';
import {drawBackHair} from '../../rig/hair';
import {drawHead} from '../../rig/head';
import {LEFT, RIGHT} from '../../rig/pose';
import {
  createCrossLeggedPosture,
  createSittingPosture,
  createWavingArm,
  mirrorArms,
} from '../../rig/postures';
import {
  drawChalkboard,
  drawClock,
  drawFrontChair,
  drawTable,
} from '../../rig/props/furniture';
import {drawCard} from '../../rig/props/rooms';
import {drawGlyph, drawThoughtBubble} from '../../rig/props/symbols';
import {drawApple} from '../../rig/props/tableware';
import {drawClosedBook, drawOpenBook} from '../../rig/props/toys';
import {
  drawCircle,
  drawPath,
  drawRect,
  fillEllipse,
  fillRect,
  placeGroup,
  strokePath,
  type Placement,
} from '../../rig/svg';
import {ADULT_FRAME, CHILD_FRAME, drawPerson, renderRoom} from '../staging';

const SUBSTITUTE: Character = {
  age: 'adult',
  skinColor: SKIN_TONES.light,
  hairStyle: 'short',
  hairColor: HAIR_COLORS.blond,
  glassesColor: COLORS.charcoal,
  outfit: {...DAD.outfit, topColor: COLORS.orange, bottomColor: COLORS.gray},
};

const NAME_BADGE = [
  drawRect(-2, -130, 46, 32, COLORS.porcelain),
  fillRect(-2, -130, 46, 10, COLORS.red, 3),
  strokePath('M7 -109H35', COLORS.navy, 4),
];

function drawAlphabetBoard(placement: Placement): string {
  return drawChalkboard(
    220,
    140,
    placement,
    (['A', 'B', 'C'] as const).map((letter, index) =>
      drawGlyph(letter, COLORS.white, {x: (index - 1) * 52, scale: 1.1}),
    ),
  );
}

function drawHouse(placement: Placement): string {
  return placeGroup(
    placement,
    drawRect(-34, -10, 68, 52, COLORS.cream),
    drawPath('M-44 -8L0 -46L44 -8Z', COLORS.red),
    drawRect(-9, 12, 18, 30, COLORS.brown, 3),
  );
}

export const differentTeacherScenes: Illustration[] = [
  {
    id: 'teacher-away',
    name: 'Teacher is away',
    tags: ['school'],
    keywords: ['teacher is absent'],
    // Back to front: board, empty chair, desk, bubble with the teacher at home.
    renderSvg: () =>
      renderRoom(
        CHILD_FRAME,
        COLORS.cream,
        drawAlphabetBoard({x: -160, y: -400, scale: 0.8}),
        placeGroup(
          {x: -60, y: -150, scale: 1.3},
          drawFrontChair(COLORS.purple),
        ),
        drawTable(380, 160, {x: -50, y: -156}),
        drawApple({x: -200, y: -184, scale: 0.85}),
        drawClosedBook(COLORS.blue, {x: 90, y: -190, scale: 0.8}),
        drawThoughtBubble(
          {x: 116, y: -372, scale: 1.95},
          drawHouse({x: 30, scale: 0.66}),
          placeGroup(
            {x: -28, y: 4, scale: 0.33},
            drawBackHair(TEACHER.hairStyle, TEACHER.hairColor),
            drawHead(TEACHER, FACES.content),
          ),
        ),
      ),
  },
  {
    id: 'substitute-teacher',
    name: 'Substitute teacher',
    tags: ['school', 'people'],
    keywords: ['supply teacher', 'different teacher'],
    renderSvg: () =>
      renderVignette(
        {x: 20, y: -190, size: 430},
        BACKDROPS.yellow,
        drawAlphabetBoard({x: 142, y: -250, scale: 0.72}),
        placeGroup(
          {x: -20},
          drawFigure(SUBSTITUTE, {
            face: FACES.happy,
            onTorso: NAME_BADGE,
            leftArm: createWavingArm(SUBSTITUTE, LEFT),
          }),
        ),
      ),
  },
  {
    id: 'substitute-reads',
    name: 'Substitute reads',
    tags: ['school'],
    keywords: ['different teacher reads'],
    renderSvg: () =>
      renderRoom(
        {x: 0, y: -226, size: 620},
        COLORS.cream,
        fillEllipse(0, 0, 290, 56, COLORS.lightBlue),
        drawPerson(
          SUBSTITUTE,
          {x: 0, y: -20, scale: 0.92},
          {
            ...createSittingPosture(SUBSTITUTE),
            ...mirrorArms({target: [74, -56], elbow: [88, -80], hand: 'grip'}),
            face: FACES.talking,
            behind: placeGroup(
              {scale: 1.4, y: -4},
              drawFrontChair(COLORS.purple),
            ),
            inHands: drawOpenBook(COLORS.green, {y: -60}),
          },
        ),
        drawPerson(
          MIA,
          {x: -192, y: 44, scale: 0.8},
          {...createCrossLeggedPosture(MIA), headTurn: 0.7},
        ),
        drawPerson(
          SAM,
          {x: 192, y: 44, scale: 0.8},
          {...createCrossLeggedPosture(SAM), headTurn: -0.7},
        ),
      ),
  },
  {
    id: 'ask-substitute',
    name: 'Ask the substitute',
    tags: ['school'],
    keywords: ['show a picture card'],
    renderSvg: () =>
      renderRoom(
        ADULT_FRAME,
        COLORS.cream,
        drawPerson(
          SUBSTITUTE,
          {x: 210},
          {
            turn: -0.5,
            lean: -13,
            headTilt: -4,
            face: FACES.focused,
            onTorso: NAME_BADGE,
          },
        ),
        drawPerson(
          MIA,
          {x: -190, scale: 0.95},
          {
            turn: 0.4,
            rightArm: {target: [126, -110], hand: 'grip'},
            inHands: drawCard(
              {x: 180, y: -152, scale: 1.15},
              drawCircle(0, 0, 42, COLORS.orange),
              drawGlyph('?', COLORS.white, {scale: 1.3}),
            ),
          },
        ),
      ),
  },
  {
    id: 'teacher-returns',
    name: 'Teacher comes back',
    tags: ['school'],
    keywords: ['my teacher is back'],
    renderSvg: () =>
      renderRoom(
        ADULT_FRAME,
        COLORS.cream,
        drawAlphabetBoard({x: -150, y: -510}),
        drawPerson(
          TEACHER,
          {x: 190},
          {
            turn: -0.4,
            face: FACES.happy,
            leftArm: createWavingArm(TEACHER, LEFT),
          },
        ),
        drawPerson(
          MIA,
          {x: -180, scale: 0.92},
          {
            turn: 0.4,
            face: FACES.happy,
            rightArm: createWavingArm(MIA, RIGHT, 1),
          },
        ),
      ),
  },
  {
    id: 'same-classmates',
    name: 'My classmates',
    tags: ['school', 'people'],
    keywords: ['same classroom'],
    renderSvg: () =>
      renderRoom(
        {x: 0, y: -250, size: 640},
        COLORS.cream,
        drawAlphabetBoard({x: -50, y: -466}),
        drawClock(COLORS.orange, {x: 170, y: -470, scale: 1.2}),
        [SAM, MIA, KAI].map((child, index) =>
          drawPerson(
            child,
            {x: (index - 1) * 196, y: 10, scale: 0.88},
            {
              ...createSittingPosture(child),
              ...mirrorArms({target: [26, -40], elbow: [70, -44]}),
              headTurn: (1 - index) * 0.5,
              behind: drawFrontChair(COLORS.blue),
              underArms: drawTable(204, 134, {y: -32}),
            },
          ),
        ),
      ),
  },
];
