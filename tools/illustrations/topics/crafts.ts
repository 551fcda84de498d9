import {MIA, RAVI, ZOE} from '../../rig/cast';
import {drawCloseUpHand} from '../../rig/closeUp';
import {COLORS, getOutlineColor, lightenColor} from '../../rig/colors';
import {drawFigure} from '../../rig/figure';
import {drawFloorShadow} from '../../rig/props/symbols';
import {drawScissors} from '../../rig/props/toys';
import {
  createCirclesPath,
  createRectPath,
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
} from '../../rig/svg';
import {STAR_PATH} from '../../rig/torso';
import {BACKDROPS, renderCloseUp, renderCutout} from '../framing';
import type {Illustration} from '../illustration';

export const craftIllustrations: Illustration[] = [
  {
    id: 'art',
    name: 'Art',
    tags: ['school', 'play'],
    keywords: ['paint', 'painting', 'art class', 'arts and crafts', 'easel'],
    // Back to front: easel, canvas, rainbow, ledge, child, brush, palette.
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
    // Back to front: paper, crayon marks, outline of a house, crayon, hand.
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
    keywords: ['cut', 'cut paper', 'cut out', 'use scissors'],
    // Back to front: paper, dashed line, scissors, hand.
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
    keywords: ['glue stick', 'gluing', 'paste'],
    // Back to front: paper, line of glue, nozzle, bottle, label.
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
  {
    id: 'play-dough',
    name: 'Play dough',
    tags: ['play'],
    keywords: ['playdough', 'clay', 'modeling clay', 'plasticine', 'putty'],
    // Back to front: tubs, rolled dough, star cutout, rolling pin.
    renderSvg: () =>
      renderCutout(
        {x: 2, y: -8, size: 276},
        [
          {x: -58, color: COLORS.blue},
          {x: 58, color: COLORS.green},
        ].map(({x, color}) =>
          placeGroup(
            {x, y: -50},
            drawPath(
              createCirclesPath([
                [-20, -46, 24],
                [16, -56, 30],
              ]),
              color,
            ),
            drawPath('M-44 -32H44L36 44H-36Z', lightenColor(color, 0.45)),
            drawRect(-47, -36, 94, 10, lightenColor(color, 0.45)),
            placeGroup({y: 10}, fillPath(STAR_PATH, color)),
          ),
        ),
        drawPath(
          'M-122 62C-126 14 -60 6 -10 14C50 4 96 24 92 66C86 112 20 106 -20 108C-70 114 -118 104 -122 62Z',
          COLORS.pink,
        ),
        placeGroup(
          {x: -62, y: 62, scale: 1.45},
          fillPath(STAR_PATH, getOutlineColor(COLORS.pink)),
        ),
        placeGroup(
          {x: 52, y: 62, angle: -38},
          drawTube('M-86 0H86', COLORS.brown, 12),
          drawRect(-58, -18, 116, 36, COLORS.wood, 9),
        ),
      ),
  },
];
