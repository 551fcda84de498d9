import {ANA, BEN, KAI, LEO, MIA, RAVI, SAM, ZOE} from '../../rig/cast';
import {changeOutfit} from '../../rig/character';
import {COLORS} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {drawFigure} from '../../rig/figure';
import {mirrorArms} from '../../rig/postures';
import {
  drawBolt,
  drawDrop,
  drawGlyph,
  drawSparkle,
  FLUSHED_CHEEKS,
} from '../../rig/props/symbols';
import {
  drawCircle,
  drawSymmetric,
  fillPath,
  placeGroup,
  strokePath,
} from '../../rig/svg';
import {STAR_PATH} from '../../rig/torso';
import {
  BACKDROPS,
  PORTRAIT_FRAME,
  renderVignette,
  WAIST_UP_FRAME,
  type Frame,
} from '../framing';
import type {Illustration} from '../illustration';

const GESTURE_FRAME: Frame = {x: 0, y: -156, size: 310};

export const emotionIllustrations: Illustration[] = [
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
    keywords: ['mad', 'furious', 'frustrated', 'feel angry'],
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
];
