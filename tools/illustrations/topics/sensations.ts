import {BEN, IVY, KAI, LEO, SAM} from '../../rig/cast';
import {changeOutfit} from '../../rig/character';
import {COLORS} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {drawFigure} from '../../rig/figure';
import {mirrorArms} from '../../rig/postures';
import {drawSun} from '../../rig/props/nature';
import {
  drawDrop,
  drawGlyph,
  drawSoundWaves,
  drawThoughtBubble,
  FLUSHED_CHEEKS,
} from '../../rig/props/symbols';
import {drawGlass, drawSandwich} from '../../rig/props/tableware';
import {
  drawCircle,
  drawFlatPath,
  drawPath,
  drawRect,
  drawSymmetric,
  placeGroup,
  strokePath,
} from '../../rig/svg';
import {BACKDROPS, renderVignette} from '../framing';
import type {Illustration} from '../illustration';

export const sensationIllustrations: Illustration[] = [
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
    // Back to front: child, hat, shiver lines, snowflakes.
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
];
