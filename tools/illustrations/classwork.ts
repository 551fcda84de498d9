/** Work at a desk. */
import {BEN, KAI, MIA, RAVI, ZOE} from '../rig/cast';
import type {Character} from '../rig/character';
import {drawCloseUpHand} from '../rig/closeUp';
import {COLORS} from '../rig/colors';
import {FACES} from '../rig/face';
import {drawFigure} from '../rig/figure';
import {RIGHT} from '../rig/pose';
import {createSittingPosture, mirrorArms} from '../rig/postures';
import {
  drawChalkboard,
  drawTable,
  drawTabletop,
  drawWheelchair,
} from '../rig/props/furniture';
import {drawFloorShadow, drawGlyph, drawStar} from '../rig/props/symbols';
import {
  drawBlock,
  drawOpenBook,
  drawPencil,
  drawScissors,
} from '../rig/props/toys';
import {
  createRectPath,
  drawCircle,
  drawEllipse,
  drawFlatPath,
  drawPath,
  drawRect,
  drawTube,
  fillCircle,
  fillPath,
  fillRect,
  placeGroup,
  strokePath,
  type Markup,
} from '../rig/svg';
import {
  BACKDROPS,
  renderCloseUp,
  renderCutout,
  renderVignette,
  TABLE_FRAME,
  WAIST_UP_FRAME,
} from './framing';
import type {Illustration} from './illustration';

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
      'work',
    ],
    renderSvg: () =>
      renderVignette(TABLE_FRAME, BACKDROPS.blue, drawWritingChild(ZOE)),
  },
  {
    id: 'homework',
    name: 'Homework',
    tags: ['school', 'home'],
    keywords: ['do homework', 'study', 'home learning'],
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
    id: 'art',
    name: 'Art',
    tags: ['school', 'play'],
    keywords: ['paint', 'painting', 'art class', 'arts and crafts', 'easel'],
    renderSvg: () =>
      renderCutout(
        {x: 110, y: -68, size: 461},
        drawFloorShadow(110, 140, 190),
        drawTube('M150 136L206 -270L262 136', COLORS.wood, 13),
        drawRect(116, -232, 180, 190, COLORS.porcelain),
        [COLORS.red, COLORS.yellow, COLORS.green, COLORS.blue].map(
          (color, index) => {
            const radius = 66 - index * 15;
            return strokePath(
              `M${206 - radius} -96v-20a${radius} ${radius} 0 0 1 ${2 * radius} 0v20`,
              color,
              14,
            );
          },
        ),
        drawRect(106, -44, 200, 16, COLORS.wood),
        drawFigure(MIA, {
          turn: 0.5,
          rightArm: {target: [92, -76], hand: 'grip'},
          leftArm: {target: [-44, -6], elbow: [-56, -56]},
          inHands: [
            drawTube('M74 -58L128 -112', COLORS.brown, 7),
            drawFlatPath(
              'M122 -114Q128 -134 148 -132Q148 -112 130 -106Z',
              COLORS.red,
            ),
          ],
        }),
        drawEllipse(-34, 4, 52, 30, COLORS.wood),
        [COLORS.red, COLORS.blue, COLORS.yellow].map((color, index) =>
          fillCircle(-62 + index * 27, 2 + (index % 2) * 8, 11, color),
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
  {
    id: 'coloring',
    name: 'Coloring',
    tags: ['school', 'play'],
    keywords: [
      'colouring',
      'color',
      'colour',
      'draw',
      'drawing',
      'draw a picture',
    ],
    renderSvg: () =>
      renderCloseUp(
        BACKDROPS.yellow,
        placeGroup(
          {x: -14, angle: -6},
          drawRect(-104, -116, 208, 224, COLORS.porcelain),
          strokePath(
            'M-56 -16L-8 -66L-30 -18L12 -54L-2 -18L30 -34L28 -18',
            COLORS.red,
            12,
          ),
          strokePath('M-46 70L-40 2L-28 70L-18 2L-8 70L0 24', COLORS.blue, 11),
          strokePath(
            'M-72 -10L-6 -80L60 -10ZM-56 -10V80H44V-10',
            COLORS.charcoal,
            5,
          ),
        ),
        placeGroup(
          {x: -8, y: 26, angle: 52},
          drawPath(
            'M-4 0L-12 -24V-130H12V-24L4 0Z',
            COLORS.blue,
            fillRect(-12, -46, 24, 8, COLORS.white),
          ),
        ),
        drawCloseUpHand(ZOE, 'grip', {x: 76, y: 0, angle: -38, scale: 2}),
      ),
  },
  {
    id: 'cutting',
    name: 'Cutting',
    tags: ['school'],
    keywords: ['cut', 'cut paper', 'cut out', 'use scissors', 'cut and paste'],
    renderSvg: () =>
      renderCloseUp(
        BACKDROPS.blue,
        drawPath('M-132 -96H34V-22L-40 0L34 22V96H-132Z', COLORS.yellow),
        strokePath('M-122 0h14M-94 0h14M-66 0h14', COLORS.charcoal, 5),
        drawScissors({x: 46, scale: 1.7}),
        drawCloseUpHand(RAVI, 'relaxed', {
          x: -74,
          y: 100,
          angle: 20,
          scale: 1.9,
          isMirrored: true,
        }),
      ),
  },
  {
    id: 'glue',
    name: 'Glue',
    tags: ['school'],
    keywords: ['glue stick', 'gluing', 'paste', 'stick'],
    renderSvg: () =>
      renderCutout(
        {x: -16, y: 10, size: 269},
        drawPath('M-110 60H70L110 130H-140Z', COLORS.pink),
        drawTube('M-92 108q14 -26 30 -6t30 -8', COLORS.porcelain, 10),
        placeGroup(
          {x: -28, y: 76, angle: 30},
          drawPath('M-4 0L-14 -44H14L4 0Z', COLORS.blue),
          drawRect(-26, -62, 52, 20, COLORS.blue),
          drawPath(
            createRectPath(-46, -196, 92, 134, 22),
            COLORS.porcelain,
            fillRect(-46, -166, 92, 70, COLORS.green),
          ),
          placeGroup(
            {y: -130, angle: -30, scale: 1.8},
            fillPath(
              'M0 -15C4 -7 10 -1 10 5A10 10 0 0 1 -10 5C-10 -1 -4 -7 0 -15Z',
              COLORS.white,
            ),
          ),
        ),
      ),
  },
];
