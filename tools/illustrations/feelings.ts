/** Feelings, and ways to calm down. The calming pictures share one child, so that a story can use them together. */
import {ANA, BEN, IVY, KAI, LEO, MIA, RAVI, SAM, ZOE} from '../rig/cast';
import {changeOutfit} from '../rig/character';
import {COLORS, darkenColor} from '../rig/colors';
import {FACES} from '../rig/face';
import {drawFigure} from '../rig/figure';
import {
  createCrossLeggedPosture,
  mirrorArms,
  mirrorLegs,
} from '../rig/postures';
import {drawSun} from '../rig/props/nature';
import {
  drawBolt,
  drawDrop,
  drawGlyph,
  drawSoundWaves,
  drawSparkle,
  drawThoughtBubble,
} from '../rig/props/symbols';
import {drawGlass, drawSandwich} from '../rig/props/tableware';
import {drawTeddy} from '../rig/props/toys';
import {
  drawCircle,
  drawFlatPath,
  drawPath,
  drawRect,
  drawSymmetric,
  drawTube,
  fadeGroup,
  fillEllipse,
  fillPath,
  placeGroup,
  strokePath,
} from '../rig/svg';
import {STAR_PATH} from '../rig/torso';
import {
  BACKDROPS,
  PORTRAIT_FRAME,
  renderCutout,
  renderVignette,
  WAIST_UP_FRAME,
  type Frame,
} from './framing';
import type {Illustration} from './illustration';

const GESTURE_FRAME: Frame = {x: 0, y: -156, size: 310};

const FLUSHED_CHEEKS = fadeGroup(
  0.45,
  drawSymmetric(fillEllipse(-44, 30, 19, 14, COLORS.red)),
);

export const feelingIllustrations: Illustration[] = [
  {
    id: 'happy',
    name: 'Happy',
    tags: ['feeling'],
    keywords: ['glad', 'smile', 'smiling', 'cheerful', 'feel happy'],
    renderSvg: () =>
      renderVignette(
        PORTRAIT_FRAME,
        BACKDROPS.yellow,
        drawFigure(ZOE, {face: FACES.happy}),
      ),
  },
  {
    id: 'sad',
    name: 'Sad',
    tags: ['feeling'],
    keywords: ['unhappy', 'upset', 'cry', 'crying', 'feel sad'],
    renderSvg: () =>
      renderVignette(
        PORTRAIT_FRAME,
        BACKDROPS.blue,
        drawFigure(changeOutfit(RAVI, {topColor: COLORS.denim}), {
          face: FACES.sad,
          headTilt: -5,
          onHead: [
            drawDrop({x: -34, y: 34}),
            drawDrop({x: 38, y: 40, scale: 1.15}),
          ],
        }),
      ),
  },
  {
    id: 'angry',
    name: 'Angry',
    tags: ['feeling'],
    keywords: ['mad', 'cross', 'furious', 'frustrated', 'feel angry'],
    renderSvg: () =>
      renderVignette(
        GESTURE_FRAME,
        BACKDROPS.red,
        drawFigure(
          changeOutfit(LEO, {topColor: COLORS.red, pattern: undefined}),
          {
            face: FACES.angry,
            onHead: FLUSHED_CHEEKS,
            ...mirrorArms({target: [86, -104], elbow: [76, -52], hand: 'grip'}),
          },
        ),
        drawSymmetric(drawBolt(COLORS.red, {x: 110, y: -240, angle: 20})),
      ),
  },
  {
    id: 'scared',
    name: 'Scared',
    tags: ['feeling'],
    keywords: ['afraid', 'frightened', 'fear', 'feel scared'],
    renderSvg: () =>
      renderVignette(
        GESTURE_FRAME,
        BACKDROPS.purple,
        drawFigure(changeOutfit(MIA, {topColor: COLORS.purple}), {
          face: FACES.scared,
          ...mirrorArms({target: [40, -122], elbow: [62, -58], hand: 'grip'}),
        }),
        drawSymmetric(
          strokePath(
            'M104 -226l8 12l-8 12l8 12l-8 12M124 -206l7 10l-7 10l7 10',
            COLORS.purple,
            4.5,
          ),
        ),
      ),
  },
  {
    id: 'worried',
    name: 'Worried',
    tags: ['feeling'],
    keywords: ['anxious', 'nervous', 'worry', 'unsure', 'feel worried'],
    renderSvg: () =>
      renderVignette(
        GESTURE_FRAME,
        BACKDROPS.purple,
        drawFigure(SAM, {
          face: FACES.worried,
          headTilt: 5,
          onHead: drawDrop({x: 58, y: -4, scale: 0.9}),
          ...mirrorArms({target: [16, -76], elbow: [72, -46], hand: 'grip'}),
        }),
      ),
  },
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
    id: 'excited',
    name: 'Excited',
    tags: ['feeling'],
    keywords: ['hooray', 'yay', 'cheer', 'celebrate', 'feel excited'],
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -170, size: 340},
        BACKDROPS.yellow,
        drawFigure(changeOutfit(BEN, {topColor: COLORS.orange}), {
          face: FACES.laughing,
          ...mirrorArms({
            target: [124, -204],
            elbow: [104, -130],
            hand: 'open',
          }),
        }),
        drawSymmetric(drawSparkle(94, -282, 1.2), drawSparkle(112, -80, 0.8)),
      ),
  },
  {
    id: 'tired',
    name: 'Tired',
    tags: ['feeling'],
    keywords: ['sleepy', 'yawn', 'exhausted', 'feel tired'],
    renderSvg: () =>
      renderVignette(
        {x: 12, y: -166, size: 310},
        BACKDROPS.purple,
        drawFigure(IVY, {
          face: FACES.yawning,
          headTilt: -8,
          leftArm: {
            target: [-40, -128],
            elbow: [-70, -62],
            hand: 'flat',
            angle: 30,
          },
        }),
        drawGlyph('Z', COLORS.navy, {x: 110, y: -200, scale: 0.7}),
        drawGlyph('Z', COLORS.navy, {x: 118, y: -248}),
      ),
  },
  {
    id: 'hungry',
    name: 'Hungry',
    tags: ['feeling', 'food'],
    keywords: ['want food', 'want to eat', 'feel hungry'],
    renderSvg: () =>
      renderVignette(
        {x: 46, y: -152, size: 370},
        BACKDROPS.orange,
        drawFigure(KAI, {
          face: FACES.sad,
          headTurn: 0.3,
          leftArm: {target: [-6, -40], elbow: [-76, -46], hand: 'flat'},
        }),
        drawThoughtBubble({x: 152, y: -256}, drawSandwich({y: 8, scale: 0.8})),
      ),
  },
  {
    id: 'thirsty',
    name: 'Thirsty',
    tags: ['feeling', 'food'],
    keywords: ['want a drink', 'need a drink', 'feel thirsty'],
    renderSvg: () =>
      renderVignette(
        {x: 46, y: -166, size: 356},
        BACKDROPS.yellow,
        drawFigure(BEN, {
          face: {...FACES.sad, mouth: 'wideOpen'},
          headTurn: 0.3,
          onHead: drawFlatPath('M-1 52H13V60a7 7 0 0 1 -14 0Z', COLORS.pink),
          leftArm: {target: [-18, -92], elbow: [-72, -50], hand: 'flat'},
        }),
        drawThoughtBubble(
          {x: 148, y: -256},
          drawGlass(COLORS.water, {scale: 0.9}),
        ),
      ),
  },
  {
    id: 'proud',
    name: 'Proud',
    tags: ['feeling'],
    keywords: ['I did it', 'well done', 'good job', 'feel proud'],
    renderSvg: () =>
      renderVignette(
        WAIST_UP_FRAME,
        BACKDROPS.yellow,
        drawFigure(ANA, {
          face: FACES.laughing,
          ...mirrorArms({target: [50, -22], elbow: [100, -64], hand: 'grip'}),
          onTorso: [
            strokePath('M-22 -118L0 -74L22 -118', COLORS.red, 9),
            drawCircle(0, -60, 24, COLORS.yellow),
            placeGroup(
              {y: -59, scale: 0.75},
              fillPath(STAR_PATH, COLORS.white),
            ),
          ],
        }),
        drawSymmetric(drawSparkle(132, -118)),
      ),
  },
  {
    id: 'surprised',
    name: 'Surprised',
    tags: ['feeling'],
    keywords: ['surprise', 'amazed', 'shocked', 'wow'],
    renderSvg: () =>
      renderVignette(
        GESTURE_FRAME,
        BACKDROPS.orange,
        drawFigure(changeOutfit(RAVI, {topColor: COLORS.teal}), {
          face: FACES.surprised,
          ...mirrorArms({target: [100, -122], elbow: [76, -60], hand: 'open'}),
        }),
        drawGlyph('!', COLORS.red, {x: 108, y: -234, angle: 16, scale: 1.3}),
      ),
  },
  {
    id: 'confused',
    name: 'Confused',
    tags: ['feeling', 'core'],
    keywords: ["I don't know", "I don't understand", 'not sure', 'puzzled'],
    renderSvg: () =>
      renderVignette(
        WAIST_UP_FRAME,
        BACKDROPS.blue,
        drawFigure(KAI, {
          face: {...FACES.worried, mouth: 'flat'},
          headTilt: -10,
          ...mirrorArms({
            target: [118, -98],
            elbow: [70, -60],
            hand: 'flat',
            angle: 72,
          }),
        }),
        drawGlyph('?', COLORS.purple, {x: 110, y: -216, angle: 14, scale: 1.6}),
      ),
  },
  {
    id: 'hot',
    name: 'Hot',
    tags: ['feeling'],
    keywords: ['too hot', 'sweaty', 'feel hot'],
    renderSvg: () =>
      renderVignette(
        {x: 22, y: -176, size: 320},
        BACKDROPS.orange,
        drawSun({x: 122, y: -268}),
        drawFigure(LEO, {
          face: {...FACES.tired, mouth: 'round'},
          onHead: [
            FLUSHED_CHEEKS,
            drawDrop({x: -52, y: -10}),
            drawDrop({x: 56, y: 20}),
            drawDrop({x: -98, y: 40, angle: 30}),
          ],
        }),
      ),
  },
  {
    id: 'cold',
    name: 'Cold',
    tags: ['feeling'],
    keywords: ['too cold', 'chilly', 'freezing', 'shivering', 'feel cold'],
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -160, size: 340},
        BACKDROPS.blue,
        drawFigure(
          changeOutfit(BEN, {top: 'longSleeves', pattern: undefined}),
          {
            face: FACES.pained,
            onHead: [
              drawCircle(0, -108, 16, COLORS.orange),
              drawPath('M-76 -40C-76 -116 76 -116 76 -40Z', COLORS.yellow),
              drawRect(-82, -56, 164, 24, COLORS.orange, 11),
            ],
            leftArm: {target: [44, -84], elbow: [-56, -44]},
            rightArm: {target: [-44, -84], elbow: [56, -44]},
          },
        ),
        drawSymmetric(
          strokePath('M92 -116l8 12l-8 12l8 12l-8 12', COLORS.blue, 4.5),
          [0, 60, 120].map(angle =>
            placeGroup(
              {x: 124, y: -196, angle},
              strokePath(
                'M0 -22V22M-6 -19L0 -13L6 -19M-6 19L0 13L6 19',
                COLORS.blue,
                3.5,
              ),
            ),
          ),
        ),
      ),
  },
  {
    id: 'too-loud',
    name: 'Too loud',
    tags: ['feeling', 'core'],
    keywords: ['loud', 'noisy', 'noise', 'cover ears', 'overwhelmed'],
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -166, size: 336},
        BACKDROPS.red,
        drawFigure(SAM, {
          face: FACES.pained,
          ...mirrorArms({
            target: [76, -176],
            elbow: [96, -90],
            hand: 'flat',
            angle: -6,
          }),
        }),
        drawSymmetric(
          drawSoundWaves(COLORS.red, {x: 112, y: -190, scale: 1.05}),
        ),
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
    renderSvg: () =>
      renderCutout(
        {x: 8, y: -105, size: 427},
        drawPath(
          'M-40 -186C50 -206 110 -150 128 -70C196 -20 190 78 100 86H-100C-190 78 -190 -10 -132 -64C-124 -130 -96 -174 -40 -186Z',
          COLORS.teal,
          strokePath('M-116 10Q0 70 116 10', darkenColor(COLORS.teal, 0.22), 5),
        ),
        drawFigure(changeOutfit(SAM, {footwear: 'socks'}), {
          ...mirrorLegs({knee: [36, 26], target: [44, 74]}),
          face: FACES.calm,
          headTilt: -8,
          ...mirrorArms({target: [32, -42], elbow: [76, -46]}),
          inHands: drawTeddy({y: -52, scale: 0.85}),
        }),
        drawCircle(146, -232, 42, COLORS.blue),
        strokePath('M133 -248v32M159 -248v32', COLORS.white, 13),
      ),
  },
];
