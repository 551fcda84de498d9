import {BEN, KAI, RAVI, ZOE} from '../../rig/cast';
import type {Character} from '../../rig/character';
import {COLORS} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {drawFigure} from '../../rig/figure';
import {RIGHT} from '../../rig/pose';
import {createSittingPosture, mirrorArms} from '../../rig/postures';
import {
  drawChalkboard,
  drawTable,
  drawTabletop,
  drawWheelchair,
} from '../../rig/props/furniture';
import {drawGlyph, drawStar} from '../../rig/props/symbols';
import {drawBlock, drawOpenBook, drawPencil} from '../../rig/props/toys';
import {
  createRectPath,
  drawCircle,
  drawFlatPath,
  drawPath,
  drawRect,
  drawTube,
  fillCircle,
  fillPath,
  fillRect,
  strokePath,
  type Markup,
} from '../../rig/svg';
import {
  BACKDROPS,
  renderCutout,
  renderVignette,
  TABLE_FRAME,
  WAIST_UP_FRAME,
} from '../framing';
import type {Illustration} from '../illustration';

/** A child who writes on a sheet of paper. `extras` lie on the desk. */
function drawWritingChild(character: Character, ...extras: Markup[]): string {
  return drawFigure(character, {
    face: FACES.focused,
    headTilt: 5,
    hasLegs: false,
    leftArm: {target: [-66, -26], elbow: [-82, -62]},
    rightArm: {target: [56, -38], elbow: [90, -64], hand: 'grip'},
    underArms: [
      drawTabletop(-54),
      drawFlatPath('M-62 -42H62L80 44H-80Z', COLORS.porcelain),
      strokePath(
        'M-40 -4q8 -16 14 0t14 0t14 0t14 0M-52 22H52',
        COLORS.denim,
        4,
      ),
      extras,
    ],
    inHands: drawPencil({x: 24, y: -2, angle: 32}),
  });
}

export const classworkIllustrations: Illustration[] = [
  {
    id: 'read',
    name: 'Read',
    tags: ['school', 'play'],
    keywords: ['reading', 'read a book', 'reading time', 'look at books'],
    renderSvg: () =>
      renderVignette(
        WAIST_UP_FRAME,
        BACKDROPS.yellow,
        drawFigure(KAI, {
          face: FACES.focused,
          ...mirrorArms({target: [84, -72], elbow: [96, -30], angle: -24}),
          inHands: drawOpenBook(COLORS.blue, {y: -62, scale: 1.12}),
        }),
      ),
  },
  {
    id: 'write',
    name: 'Write',
    tags: ['school'],
    keywords: [
      'writing',
      'handwriting',
      'write my name',
      'table work',
      'desk work',
    ],
    renderSvg: () =>
      renderVignette(TABLE_FRAME, BACKDROPS.blue, drawWritingChild(ZOE)),
  },
  {
    id: 'homework',
    name: 'Homework',
    tags: ['school', 'home'],
    keywords: ['do homework', 'study', 'home learning'],
    // Back to front: house, roof, child, stack of books.
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -150, size: 450},
        BACKDROPS.green,
        drawPath('M-170 -40V-226L0 -340L170 -226V-40Z', COLORS.cream),
        drawTube('M-192 -218L0 -348L192 -218', COLORS.red, 22),
        drawWritingChild(
          RAVI,
          [COLORS.blue, COLORS.red, COLORS.green].map((color, index) => [
            drawRect(102, -48 - index * 24, 74, 22, color),
            fillRect(114, -42 - index * 24, 62, 10, COLORS.white),
          ]),
        ),
      ),
  },
  {
    id: 'math',
    name: 'Math',
    tags: ['school'],
    keywords: [
      'maths',
      'mathematics',
      'sums',
      'counting',
      'addition',
      'numeracy',
    ],
    renderSvg: () =>
      renderCutout(
        {x: 0, y: 46, size: 322},
        drawChalkboard(
          300,
          160,
          {},
          (['1', '+', '2', '=', '3'] as const).map((glyph, index) =>
            drawGlyph(glyph, index % 2 === 0 ? COLORS.white : COLORS.yellow, {
              x: (index - 2) * 52,
              scale: 1.45,
            }),
          ),
        ),
        drawBlock(
          COLORS.red,
          {x: -92, y: 132, scale: 1.6},
          fillCircle(0, 0, 6, COLORS.white),
        ),
        drawBlock(
          COLORS.blue,
          {y: 132, scale: 1.6},
          [-8, 8].map(offset => fillCircle(offset, offset, 5.5, COLORS.white)),
        ),
        drawBlock(
          COLORS.green,
          {x: 92, y: 132, scale: 1.6},
          [-10, 0, 10].map(offset =>
            fillCircle(offset, offset, 5, COLORS.white),
          ),
        ),
      ),
  },
  {
    id: 'computer',
    name: 'Computer',
    tags: ['school', 'play'],
    keywords: [
      'computer time',
      'use the computer',
      'typing',
      'computing',
      'ict',
    ],
    // Back to front: desk, monitor, its picture, keyboard, child in a
    // wheelchair.
    renderSvg: () =>
      renderCutout(
        {x: 106, y: -77, size: 441},
        drawTable(220, 158, {x: 178, y: -30}),
        drawRect(192, -78, 24, 46, COLORS.gray),
        drawRect(168, -40, 72, 10, COLORS.gray),
        drawRect(112, -208, 184, 138, COLORS.charcoal, 12),
        fillRect(122, -198, 164, 116, COLORS.lightBlue, 5),
        fillPath(
          'M122 -82V-112Q170 -146 210 -112Q250 -134 286 -110V-82Z',
          COLORS.green,
        ),
        fillCircle(250, -166, 17, COLORS.yellow),
        drawRect(76, -43, 82, 12, COLORS.steel),
        drawFigure(BEN, {
          ...createSittingPosture(BEN, RIGHT),
          leftArm: {target: [88, -56], angle: 96},
          rightArm: {target: [112, -60], angle: 96},
          behind: drawWheelchair().frame,
          underArms: drawWheelchair().wheel,
        }),
      ),
  },
  {
    id: 'worksheet',
    name: 'Worksheet',
    tags: ['school'],
    keywords: [
      'work sheet',
      'schoolwork',
      'workbook',
      'classwork',
      'activity sheet',
    ],
    // Back to front: sheet, title, shapes, answer boxes, check marks, pencil.
    renderSvg: () =>
      renderCutout(
        {x: 26, y: 0, size: 292},
        drawRect(-104, -136, 208, 272, COLORS.porcelain, 10),
        fillRect(-80, -114, 110, 16, COLORS.blue, 8),
        drawCircle(-62, -54, 18, COLORS.red),
        drawStar(COLORS.yellow, {x: -62, y: 16}),
        drawRect(-79, 66, 34, 34, COLORS.green),
        [-54, 14, 82].map(y => [
          strokePath(`M-28 ${y}H24`, COLORS.steel, 7),
          strokePath(createRectPath(44, y - 18, 36, 36, 6), COLORS.gray, 4),
        ]),
        strokePath(
          'M50 -56L60 -44L82 -72M50 12L60 24L82 -4',
          COLORS.darkGreen,
          7,
        ),
        drawPencil({x: 64, y: 88, angle: 30, scale: 1.5}),
      ),
  },
];
