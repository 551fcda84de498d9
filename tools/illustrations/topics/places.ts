import {BEN, IVY, MIA} from '../../rig/cast';
import {COLORS, darkenColor} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {drawFigure} from '../../rig/figure';
import {mirrorArms} from '../../rig/postures';
import {drawTabletop} from '../../rig/props/furniture';
import {drawSun, drawTree, GRASS_COLOR} from '../../rig/props/nature';
import {
  drawApple,
  drawFork,
  drawKnife,
  drawPlate,
  drawSpaghetti,
} from '../../rig/props/tableware';
import {drawBalloon, drawOpenBook} from '../../rig/props/toys';
import {
  createEllipsePath,
  createRectPath,
  drawCircle,
  drawEllipse,
  drawFlatPath,
  drawPath,
  drawRect,
  drawSymmetric,
  drawTube,
  fillPath,
  fillRect,
  placeGroup,
  strokePath,
  type Markup,
} from '../../rig/svg';
import {
  BACKDROPS,
  renderCloseUp,
  renderCutout,
  renderVignette,
} from '../framing';
import type {Illustration} from '../illustration';

const BOOK_COLORS = [
  COLORS.red,
  COLORS.blue,
  COLORS.yellow,
  COLORS.green,
  COLORS.purple,
  COLORS.orange,
  COLORS.teal,
];

/** A row of books 270 wide that stands on `shelfY`. */
function drawBookRow(shelfY: number, colorOffset: number): Markup {
  return Array.from({length: 9}, (_, index) => {
    const height = 62 + ((index + colorOffset) % 3) * 8;
    const x = -134 + index * 30;
    return [
      drawRect(
        x,
        shelfY - height,
        26,
        height,
        BOOK_COLORS[(index + colorOffset) % BOOK_COLORS.length],
        3,
      ),
      fillRect(x + 5, shelfY - height + 12, 16, 6, COLORS.white, 2),
    ];
  });
}

function drawPartyHat(color: string): string {
  return placeGroup(
    {x: 10, y: -74, angle: 10},
    drawPath(
      'M-36 0L0 -78L36 0Q0 12 -36 0Z',
      color,
      strokePath('M-40 -8L40 -28M-40 -34L40 -54', COLORS.white, 7),
    ),
    drawCircle(0, -80, 10, COLORS.yellow),
  );
}

export const placeIllustrations: Illustration[] = [
  {
    id: 'park',
    name: 'Park',
    tags: ['place', 'play'],
    keywords: ['go to the park', 'outside', 'outdoors', 'go outside'],
    // Back to front: sun, grass, path, trees, bench.
    renderSvg: () =>
      renderCloseUp(
        BACKDROPS.blue,
        drawSun({x: 72, y: -104, scale: 0.85}),
        drawFlatPath('M-190 46Q-60 6 40 36T190 26V190H-190Z', GRASS_COLOR),
        fillPath('M-90 190Q-40 126 190 104V150Q60 156 30 190Z', COLORS.cream),
        drawTree({x: 128, y: 40, scale: 0.4}),
        drawTree({x: -72, y: 84, scale: 0.92}),
        drawTube('M8 14V96M96 14V96', COLORS.charcoal, 6),
        [12, 34].map(y => drawRect(-8, y, 120, 15, COLORS.orange)),
        drawRect(-14, 60, 132, 15, COLORS.orange),
      ),
  },
  {
    id: 'library',
    name: 'Library',
    tags: ['place', 'school'],
    keywords: [
      'go to the library',
      'bookshelf',
      'bookcase',
      'choose a book',
      'book corner',
    ],
    // Back to front: bookcase, shelves, child.
    renderSvg: () =>
      renderCutout(
        {x: 20, y: -2, size: 374},
        drawRect(-154, -176, 308, 340, COLORS.wood, 10),
        [-66, 42, 150].map((shelfY, index) => [
          fillRect(
            -140,
            shelfY - 96,
            280,
            96,
            darkenColor(COLORS.brown, 0.2),
            4,
          ),
          drawBookRow(shelfY, index * 2),
        ]),
        placeGroup(
          {x: 128, y: 74, scale: 0.72},
          drawFigure(IVY, {
            face: FACES.focused,
            ...mirrorArms({target: [72, -58], elbow: [76, -40], angle: -40}),
            inHands: drawOpenBook(COLORS.red, {y: -62}),
          }),
        ),
      ),
  },
  {
    id: 'store',
    name: 'Store',
    tags: ['place'],
    keywords: [
      'shop',
      'grocery store',
      'supermarket',
      'go to the store',
      'go to the shops',
      'groceries',
    ],
    // Back to front: wall, sign, door, window, awning, groceries, cart.
    renderSvg: () =>
      renderCutout(
        {x: 0, y: 5, size: 361},
        drawRect(-150, -130, 300, 250, COLORS.cream, 8),
        drawRect(-162, -156, 324, 44, COLORS.darkGreen, 9),
        drawRect(-132, -44, 84, 164, COLORS.lightBlue),
        strokePath('M-64 30v26', COLORS.navy, 6),
        drawRect(-28, -44, 160, 100, COLORS.lightBlue),
        [0, 1, 2, 3, 4, 5, 6].map(index =>
          drawFlatPath(
            `M${-168 + index * 48} -110h48v48a24 22 0 0 1 -48 0Z`,
            index % 2 === 0 ? COLORS.red : COLORS.porcelain,
          ),
        ),
        drawRect(58, -6, 34, 70, COLORS.porcelain),
        fillRect(58, 10, 34, 18, COLORS.blue),
        drawTube('M112 60L142 -4', COLORS.wood, 24),
        drawApple({x: 30, y: 34, scale: 0.85}),
        drawPath(
          'M-6 44H168L150 116H12Z',
          COLORS.blue,
          strokePath(
            'M32 58v44M64 58v44M96 58v44M128 58v44',
            COLORS.lightBlue,
            8,
          ),
        ),
        drawTube('M-40 20H-14L14 134H152', COLORS.gray, 7),
        drawCircle(32, 152, 13, COLORS.charcoal),
        drawCircle(134, 152, 13, COLORS.charcoal),
      ),
  },
  {
    id: 'restaurant',
    name: 'Restaurant',
    tags: ['place', 'food'],
    keywords: ['eat out', 'cafe', 'go out to eat', 'diner'],
    // Back to front: wall, window, awning, sign, chairs, table, meal.
    renderSvg: () =>
      renderCutout(
        {x: 0, y: -25, size: 387},
        drawRect(-170, -110, 340, 250, COLORS.cream, 8),
        drawRect(-148, -40, 296, 168, COLORS.lightBlue),
        [0, 1, 2, 3, 4, 5, 6].map(index =>
          drawFlatPath(
            `M${-182 + index * 52} -112h52v48a26 22 0 0 1 -52 0Z`,
            index % 2 === 0 ? COLORS.teal : COLORS.porcelain,
          ),
        ),
        drawRect(-104, -204, 208, 104, COLORS.red, 18),
        drawCircle(0, -152, 38, COLORS.porcelain),
        strokePath(createEllipsePath(0, -152, 24), COLORS.steel, 3),
        drawFork({x: -66, y: -176, scale: 0.7}),
        drawKnife({x: 64, y: -176, scale: 0.7}),
        drawSymmetric(drawTube('M140 20V150M140 96H92V150', COLORS.brown, 11)),
        drawTube('M0 80V148M-30 150H30', COLORS.charcoal, 10),
        drawPath(
          'M-74 52H74L82 96H-82Z',
          COLORS.porcelain,
          [-64, -32, 0, 32, 64].map(x =>
            fillRect(x - 8, 50, 16, 50, COLORS.red),
          ),
        ),
        drawPlate({y: 42, scale: 0.68}, drawSpaghetti()),
      ),
  },
  {
    id: 'birthday-party',
    name: 'Birthday party',
    tags: ['place', 'play'],
    keywords: ['birthday', 'my birthday', 'happy birthday', 'blow out candles'],
    // Back to front: balloons, children, table, plate, candles, cake.
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -140, size: 450},
        BACKDROPS.purple,
        drawBalloon(COLORS.red, {x: -32, y: -306, angle: -6}),
        drawBalloon(COLORS.blue, {x: 34, y: -290, angle: 8}),
        [
          {child: BEN, x: -124, color: COLORS.green},
          {child: MIA, x: 124, color: COLORS.orange},
        ].map(({child, x, color}) =>
          placeGroup(
            {x, y: -14, scale: 0.8},
            drawFigure(child, {
              face: FACES.happy,
              hasLegs: false,
              headTurn: -0.4 * Math.sign(x),
              onHead: drawPartyHat(color),
            }),
          ),
        ),
        drawTabletop(-16, COLORS.lightBlue),
        drawEllipse(0, 30, 108, 20, COLORS.porcelain),
        [-36, 0, 36].map(x => [
          drawRect(x - 5, -100, 10, 46, COLORS.blue, 2),
          drawFlatPath(`M${x} -130q16 24 0 26q-16 -2 0 -26Z`, COLORS.yellow),
        ]),
        drawPath(
          createRectPath(-84, -60, 168, 90, 14),
          COLORS.pink,
          fillPath(
            'M-84 -60H84V-32a14 14 0 0 1 -28 0a14 14 0 0 1 -28 0a14 14 0 0 1 -28 0a14 14 0 0 1 -28 0a14 14 0 0 1 -28 0a14 14 0 0 1 -28 0Z',
            COLORS.white,
          ),
        ),
      ),
  },
];
