import {BEN, DAD, SAM, ZOE} from '../../rig/cast';
import {changeOutfit} from '../../rig/character';
import {COLORS, lightenColor} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {drawFigure} from '../../rig/figure';
import {drawHand} from '../../rig/hand';
import {drawHead} from '../../rig/head';
import {mirrorArms} from '../../rig/postures';
import {drawSideBed} from '../../rig/props/furniture';
import {drawMoon, drawSun} from '../../rig/props/nature';
import {drawArrow, drawGlyph, drawStar} from '../../rig/props/symbols';
import {drawOpenBook} from '../../rig/props/toys';
import {
  drawPath,
  drawRect,
  drawSymmetric,
  placeGroup,
  strokePath,
} from '../../rig/svg';
import {BACKDROPS, renderCutout, renderVignette} from '../framing';
import type {Illustration} from '../illustration';

const CHILD_IN_PAJAMAS = changeOutfit(SAM, {
  topColor: COLORS.lightBlue,
  pattern: 'stripes',
});

export const bedroomIllustrations: Illustration[] = [
  {
    id: 'wake-up',
    name: 'Wake up',
    tags: ['routine', 'home'],
    keywords: [
      'get up',
      'waking up',
      'get out of bed',
      'good morning',
      'awake',
    ],
    // Back to front: sun, headboard, posts, pillow, child, quilt, sheet.
    renderSvg: () =>
      renderCutout(
        {x: 29, y: -127, size: 473},
        drawSun({x: 164, y: -290, scale: 1.15}),
        drawPath('M-150 60V-110Q0 -190 150 -110V60Z', COLORS.wood),
        drawSymmetric(drawRect(140, -140, 24, 236, COLORS.brown, 11)),
        drawRect(-112, -128, 224, 96, COLORS.porcelain, 34),
        drawFigure(CHILD_IN_PAJAMAS, {
          face: FACES.happy,
          hasLegs: false,
          ...mirrorArms({
            target: [126, -208],
            elbow: [106, -138],
            hand: 'grip',
          }),
        }),
        drawPath(
          'M-140 -36Q0 -54 140 -36L158 66Q0 78 -158 66Z',
          COLORS.denim,
          [-100, -34, 34, 100].map(x =>
            drawStar(COLORS.yellow, {x, y: 28, scale: 0.7}),
          ),
        ),
        drawPath(
          'M-142 -40Q0 -58 142 -40L147 -10Q0 -26 -147 -10Z',
          COLORS.porcelain,
        ),
      ),
  },
  {
    id: 'sleep',
    name: 'Go to sleep',
    tags: ['routine', 'home'],
    keywords: [
      'sleep',
      'bedtime',
      'go to bed',
      'get in bed',
      'sleeping',
      'nap',
      'good night',
      'lights out',
    ],
    // Back to front: bed, head, quilt, sheet, moon.
    renderSvg: () =>
      renderCutout(
        {x: 0, y: -60, size: 377},
        drawSideBed(),
        placeGroup(
          {x: -88, y: -62, angle: -38, scale: 0.8},
          drawHead(SAM, FACES.calm),
        ),
        drawPath(
          'M-50 54C-60 0 -46 -52 -14 -58C40 -66 60 -40 100 -44C140 -48 152 -20 152 54Z',
          COLORS.denim,
          [
            [30, -20],
            [76, 16],
            [118, -12],
            [18, 28],
          ].map(([x, y]) => drawStar(COLORS.yellow, {x, y, scale: 0.6})),
        ),
        drawPath(
          'M-62 54C-70 0 -56 -54 -22 -60L0 -60C-26 -40 -34 6 -28 54Z',
          COLORS.lightBlue,
        ),
        drawMoon({x: 134, y: -176, scale: 1.1}),
        drawGlyph('Z', COLORS.purple, {x: 0, y: -130, scale: 0.9}),
        drawGlyph('Z', COLORS.purple, {x: 46, y: -172, scale: 1.25}),
      ),
  },
  {
    id: 'make-bed',
    name: 'Make the bed',
    tags: ['routine', 'home'],
    keywords: ['make bed', 'make my bed', 'tidy bed', 'pull up covers'],
    // Back to front: bed, lifted quilt, child, arrow.
    renderSvg: () =>
      renderCutout(
        {x: 0, y: -79, size: 409},
        drawSideBed(),
        drawPath(
          'M-56 -4Q-20 -22 -6 -74Q60 -12 152 -10V58H-56Z',
          COLORS.teal,
          strokePath(
            'M30 -70V60M74 -40V60M118 -40V60',
            lightenColor(COLORS.teal, 0.4),
            8,
          ),
        ),
        placeGroup(
          {x: 100, y: -6, scale: 0.86},
          drawFigure(ZOE, {
            turn: -0.5,
            lean: -10,
            face: FACES.focused,
            leftArm: {target: [-126, -76], hand: 'grip'},
            rightArm: {target: [-66, -44], hand: 'grip'},
          }),
        ),
        drawArrow(COLORS.green, {x: -78, y: -112, angle: -90}),
      ),
  },
  {
    id: 'story-time',
    name: 'Story time',
    tags: ['routine', 'home', 'school'],
    keywords: [
      'bedtime story',
      'read a story',
      'read together',
      'storytime',
      'story',
    ],
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -148, size: 410},
        BACKDROPS.purple,
        placeGroup(
          {x: -66},
          drawFigure(DAD, {
            face: {...FACES.focused, mouth: 'talk'},
            headTurn: 0.4,
            headTilt: 6,
            leftArm: {target: [-30, -40], hand: 'none'},
          }),
        ),
        placeGroup(
          {x: 80, y: 20, scale: 0.86},
          drawFigure(changeOutfit(BEN, {topColor: COLORS.yellow}), {
            face: {...FACES.focused, mouth: 'grin'},
            headTurn: -0.4,
            headTilt: -8,
            rightArm: {target: [26, -52], hand: 'none'},
          }),
        ),
        drawOpenBook(COLORS.red, {y: -26, scale: 1.3}),
        placeGroup(
          {x: -98, y: -30, angle: 70, scale: 1.1},
          drawHand('relaxed', DAD.skinColor),
        ),
        placeGroup(
          {x: 100, y: -24, angle: -70, scale: 0.9, isMirrored: true},
          drawHand('relaxed', BEN.skinColor),
        ),
      ),
  },
];
