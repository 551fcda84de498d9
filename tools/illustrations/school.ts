/** The school day. Work at a desk is in classwork.ts. */
import {ANA, BEN, IVY, KAI, LEO, MIA, SAM, TEACHER} from '../rig/cast';
import {changeOutfit} from '../rig/character';
import {COLORS, getOutlineColor} from '../rig/colors';
import {FACES} from '../rig/face';
import {drawFigure} from '../rig/figure';
import {drawHand} from '../rig/hand';
import {RIGHT} from '../rig/pose';
import {
  createCrossLeggedPosture,
  createRaisedArm,
  createSittingPosture,
  createWalkingPosture,
  mirrorArms,
  mirrorLegs,
} from '../rig/postures';
import {
  drawChalkboard,
  drawClock,
  drawFrontChair,
  drawSideChair,
  drawTable,
  drawTabletop,
  SEATED_FLOOR_Y,
} from '../rig/props/furniture';
import {drawGrass} from '../rig/props/nature';
import {
  drawArrow,
  drawFloorShadow,
  drawGlyph,
  drawMusicNote,
  drawSoundWaves,
  drawSpeechBubble,
} from '../rig/props/symbols';
import {drawApple} from '../rig/props/tableware';
import {drawBackpack, drawOpenBook} from '../rig/props/toys';
import {
  clipGroup,
  createEllipsePath,
  createRectPath,
  drawCircle,
  drawEllipse,
  drawFlatPath,
  drawPath,
  drawRect,
  drawSymmetric,
  drawTube,
  fillRect,
  placeGroup,
  strokePath,
  type Markup,
  type Placement,
} from '../rig/svg';
import {BACKDROPS, renderCutout, renderVignette, TABLE_FRAME} from './framing';
import type {Illustration} from './illustration';

function drawSchoolBuilding(placement: Placement): string {
  return placeGroup(
    placement,
    strokePath('M0 -250V-312', COLORS.gray, 5),
    drawFlatPath('M2 -312L48 -297L2 -280Z', COLORS.yellow),
    drawRect(-106, -140, 212, 140, '#e98a62'),
    drawRect(-114, -152, 228, 18, COLORS.navy),
    drawRect(-46, -206, 92, 206, '#f2a477'),
    drawPath('M-60 -204L0 -256L60 -204Z', COLORS.navy),
    drawClock(COLORS.porcelain, {y: -172, scale: 0.6}),
    drawChalkboard(170, 76, {y: -108, scale: 0.68}, drawAlphabet(COLORS.white)),
    drawPath('M-26 0V-42A26 26 0 0 1 26 -42V0Z', COLORS.denim),
    drawSymmetric(
      drawRect(66, -118, 28, 36, COLORS.lightBlue),
      drawRect(66, -62, 28, 36, COLORS.lightBlue),
    ),
  );
}

function drawAlphabet(color: string): Markup {
  return (['A', 'B', 'C'] as const).map((letter, index) =>
    drawGlyph(letter, color, {x: (index - 1) * 46}),
  );
}

export const schoolIllustrations: Illustration[] = [
  {
    id: 'go-to-school',
    name: 'Go to school',
    tags: ['school', 'routine'],
    keywords: [
      'walk to school',
      'leave for school',
      'school time',
      'arrive at school',
    ],
    renderSvg: () =>
      renderCutout(
        {x: 119, y: -71, size: 496},
        drawGrass(110, 118, 226),
        drawSchoolBuilding({x: 216, y: 110, scale: 1.18}),
        drawFigure(ANA, {
          ...createWalkingPosture(ANA, RIGHT, 0.25),
          face: FACES.happy,
          behind: drawBackpack(COLORS.red, {x: -56, y: -62, scale: 0.8}),
          inHands: strokePath('M-30 -118Q4 -122 2 -92', COLORS.red, 9),
        }),
      ),
  },
  {
    id: 'classroom',
    name: 'Classroom',
    tags: ['school', 'place'],
    keywords: ['class', 'go to class', 'lesson', 'my classroom'],
    renderSvg: () =>
      renderCutout(
        {x: 0, y: 0, size: 469},
        drawRect(-220, -210, 440, 420, COLORS.cream, 36),
        clipGroup(
          createRectPath(-220, -210, 440, 420, 36),
          fillRect(-220, 100, 440, 120, '#efd3a4'),
        ),
        drawChalkboard(
          270,
          150,
          {x: -56, y: -112},
          placeGroup({scale: 1.4}, drawAlphabet(COLORS.white)),
        ),
        placeGroup(
          {x: 146, y: 10, scale: 0.56},
          drawFigure(TEACHER, {
            face: FACES.happy,
            headTurn: -0.3,
            leftArm: {target: [-150, -226], hand: 'flat'},
          }),
        ),
        [
          {child: SAM, x: -138},
          {child: MIA, x: 4},
        ].map(({child, x}) =>
          placeGroup(
            {x, y: 136, scale: 0.56},
            drawFigure(child, {
              ...createSittingPosture(child),
              ...mirrorArms({target: [26, -40], elbow: [70, -44]}),
              headTurn: 0.4,
              behind: drawFrontChair(COLORS.blue),
              underArms: drawTable(220, 134, {y: -32}),
            }),
          ),
        ),
      ),
  },
  {
    id: 'pe',
    name: 'PE',
    tags: ['school', 'play'],
    keywords: [
      'gym',
      'gym class',
      'physical education',
      'exercise',
      'sports',
      'jumping jacks',
      'movement break',
    ],
    renderSvg: () =>
      renderCutout(
        {x: -1, y: -70, size: 458},
        drawFloorShadow(0, 138, 190),
        drawFigure(
          changeOutfit(BEN, {
            topColor: COLORS.red,
            bottom: 'shorts',
            footwearColor: COLORS.blue,
          }),
          {
            face: FACES.happy,
            ...mirrorArms({target: [146, -186], hand: 'open'}),
            ...mirrorLegs({target: [72, 104], footAngle: -10}),
            onHead: drawTube('M-68 -34Q0 -54 68 -34', COLORS.porcelain, 11),
          },
        ),
        drawPath(
          'M-176 30H-160L-132 126H-204Z',
          COLORS.orange,
          fillRect(-210, 70, 90, 20, COLORS.white),
        ),
        drawRect(-214, 124, 92, 14, COLORS.orange),
        drawPath(
          createEllipsePath(166, 92, 46),
          COLORS.orange,
          strokePath(
            'M120 92H212M166 46V138M132 58Q158 92 132 126M200 58Q174 92 200 126',
            getOutlineColor(COLORS.orange),
            3.5,
          ),
        ),
      ),
  },
  {
    id: 'circle-time',
    name: 'Circle time',
    tags: ['school'],
    keywords: [
      'carpet time',
      'group time',
      'morning meeting',
      'sit on the carpet',
      'sit on the rug',
    ],
    renderSvg: () =>
      renderCutout(
        {x: 0, y: -53, size: 627},
        drawEllipse(0, 60, 296, 168, COLORS.lightBlue),
        strokePath(createEllipsePath(0, 60, 266, 142), COLORS.white, 9),
        placeGroup(
          {y: -44, scale: 0.82},
          drawFigure(TEACHER, {
            ...createCrossLeggedPosture(TEACHER),
            ...mirrorArms({target: [74, -70], elbow: [86, -90]}),
            face: FACES.happy,
            inHands: drawOpenBook(COLORS.red, {y: -76}),
          }),
        ),
        [
          {child: SAM, x: -204, y: 60},
          {child: ANA, x: 204, y: 60},
          {child: IVY, x: -82, y: 176},
          {child: KAI, x: 82, y: 176},
        ].map(({child, x, y}) =>
          placeGroup(
            {x, y, scale: 0.64},
            drawFigure(child, {
              ...createCrossLeggedPosture(child),
              headTurn: -0.6 * Math.sign(x),
            }),
          ),
        ),
      ),
  },
  {
    id: 'line-up',
    name: 'Line up',
    tags: ['school'],
    keywords: [
      'stand in line',
      'wait in line',
      'get in line',
      'queue',
      'lining up',
    ],
    renderSvg: () =>
      renderCutout(
        {x: 7, y: -38, size: 573},
        [LEO, BEN, MIA].map((child, index) =>
          placeGroup(
            {x: (index - 1) * 186},
            drawFloorShadow(6, 140, 62),
            drawFigure(child, {turn: RIGHT}),
          ),
        ),
        drawPath('M-240 172H206V154L256 184L206 214V196H-240Z', COLORS.green),
      ),
  },
  {
    id: 'raise-hand',
    name: 'Raise hand',
    tags: ['school', 'core'],
    keywords: ['hand up', 'raise my hand', 'put hand up', 'ask a question'],
    renderSvg: () =>
      renderVignette(
        {x: 14, y: -144, size: 350},
        BACKDROPS.green,
        drawFigure(SAM, {
          hasLegs: false,
          rightArm: createRaisedArm(SAM, RIGHT),
          leftArm: {target: [-10, -24], elbow: [-74, -36]},
          underArms: drawTabletop(-32),
        }),
      ),
  },
  {
    id: 'sit',
    name: 'Sit',
    tags: ['school', 'core'],
    keywords: [
      'sit down',
      'sitting',
      'sit on chair',
      'take a seat',
      'sit in my seat',
    ],
    renderSvg: () =>
      renderCutout(
        {x: 40, y: -86, size: 417},
        drawFloorShadow(20, SEATED_FLOOR_Y, 120),
        drawFigure(ANA, {
          ...createSittingPosture(ANA, RIGHT),
          behind: drawSideChair(COLORS.orange),
        }),
        drawArrow(COLORS.green, {x: 156, y: -84, angle: 180, scale: 1.3}),
      ),
  },
  {
    id: 'listen',
    name: 'Listen',
    tags: ['school', 'core'],
    keywords: ['listening', 'hear', 'listen to teacher'],
    renderSvg: () =>
      renderVignette(
        {x: 24, y: -164, size: 320},
        BACKDROPS.yellow,
        drawFigure(BEN, {
          face: {...FACES.content, brows: 'raised'},
          headTurn: -0.2,
          rightArm: {
            target: [100, -170],
            elbow: [90, -88],
            hand: 'flat',
            angle: 6,
          },
        }),
        drawSoundWaves(COLORS.blue, {x: 116, y: -214, angle: -32}),
      ),
  },
  {
    id: 'speech-therapy',
    name: 'Speech therapy',
    tags: ['school', 'health'],
    keywords: [
      'speech',
      'speech therapist',
      'speech and language',
      'practice words',
      'therapy',
    ],
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -176, size: 470},
        BACKDROPS.green,
        placeGroup(
          {x: -112},
          drawFigure(TEACHER, {
            turn: 0.5,
            hasLegs: false,
            face: FACES.happy,
            rightArm: {target: [92, -64], hand: 'grip'},
          }),
        ),
        placeGroup(
          {x: 122, y: -20, scale: 0.84},
          drawFigure(LEO, {turn: -0.5, hasLegs: false, face: FACES.talking}),
        ),
        drawTabletop(-44),
        drawRect(-44, -148, 84, 96, COLORS.porcelain, 9),
        drawApple({x: -2, y: -98, scale: 0.95}),
        placeGroup(
          {x: -36, y: -62, angle: 50},
          drawHand('grip', TEACHER.skinColor),
        ),
        drawSpeechBubble(
          {x: 56, y: -336, isMirrored: true, scale: 1.05},
          drawApple({y: 4}),
        ),
      ),
  },
  {
    id: 'music',
    name: 'Music',
    tags: ['school', 'play'],
    keywords: [
      'music class',
      'music time',
      'play the drum',
      'sing',
      'singing',
      'songs',
    ],
    renderSvg: () =>
      renderVignette(
        TABLE_FRAME,
        BACKDROPS.purple,
        drawFigure(SAM, {
          face: FACES.laughing,
          ...mirrorArms({
            target: [96, -92],
            elbow: [86, -60],
            hand: 'grip',
            angle: 20,
          }),
          underArms: [
            drawPath(
              'M-72 -30H72V32Q0 62 -72 32Z',
              COLORS.red,
              strokePath(
                'M-72 -14L-48 40L-24 -4L0 46L24 -4L48 40L72 -14',
                COLORS.white,
                4,
              ),
            ),
            drawEllipse(0, -30, 74, 24, COLORS.porcelain),
          ],
          inHands: drawSymmetric(
            drawTube('M120 -108L30 -46', COLORS.wood, 7),
            drawCircle(28, -45, 9, COLORS.blue),
          ),
        }),
        drawMusicNote(COLORS.purple, {
          x: -132,
          y: -200,
          angle: -12,
          scale: 1.2,
        }),
        drawMusicNote(COLORS.blue, {x: 134, y: -192, angle: 12, scale: 1.2}),
      ),
  },
];
