import {ANA, BEN, LEO, SAM, TEACHER} from '../../rig/cast';
import {changeOutfit} from '../../rig/character';
import {COLORS, getOutlineColor} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {drawFigure} from '../../rig/figure';
import {drawHand} from '../../rig/hand';
import {RIGHT} from '../../rig/pose';
import {
  createRaisedArm,
  createSittingPosture,
  mirrorArms,
  mirrorLegs,
} from '../../rig/postures';
import {
  drawSideChair,
  drawTabletop,
  SEATED_FLOOR_Y,
} from '../../rig/props/furniture';
import {
  drawArrow,
  drawFloorShadow,
  drawMusicNote,
  drawSoundWaves,
  drawSpeechBubble,
} from '../../rig/props/symbols';
import {drawApple} from '../../rig/props/tableware';
import {
  createEllipsePath,
  drawCircle,
  drawEllipse,
  drawPath,
  drawRect,
  drawSymmetric,
  drawTube,
  fillRect,
  placeGroup,
  strokePath,
} from '../../rig/svg';
import {BACKDROPS, renderCutout, renderVignette, TABLE_FRAME} from '../framing';
import type {Illustration} from '../illustration';

export const lessonIllustrations: Illustration[] = [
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
    ],
    // Back to front: therapist, child, table, picture card, speech bubble.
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
    // Back to front: child, headband, cone, basketball.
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
    id: 'music',
    name: 'Music',
    tags: ['school', 'play'],
    keywords: ['music class', 'music time', 'play the drum'],
    // Back to front: child, drum, sticks, notes.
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
