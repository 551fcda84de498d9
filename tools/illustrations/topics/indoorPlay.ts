import {RAVI, SAM, ZOE} from '../../rig/cast';
import {drawCloseUpHand} from '../../rig/closeUp';
import {COLORS} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {drawFigure} from '../../rig/figure';
import {createCrossLeggedPosture} from '../../rig/postures';
import {drawSun, GRASS_COLOR} from '../../rig/props/nature';
import {
  drawGlyph,
  drawMusicNote,
  drawSoapBubble,
} from '../../rig/props/symbols';
import {drawBlock, drawTeddy, drawToyCar} from '../../rig/props/toys';
import {
  clipGroup,
  createEllipsePath,
  drawEllipse,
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
import {
  BACKDROPS,
  renderCloseUp,
  renderCutout,
  renderVignette,
} from '../framing';
import type {Illustration} from '../illustration';

export const indoorPlayIllustrations: Illustration[] = [
  {
    id: 'play',
    name: 'Play',
    tags: ['play', 'core'],
    keywords: [
      'playtime',
      'play time',
      'play with toys',
      'toys',
      'free play',
      'free time',
      'choice time',
    ],
    renderSvg: () =>
      renderCutout(
        {x: 0, y: -102, size: 436},
        drawEllipse(0, 44, 204, 44, COLORS.lightBlue),
        drawFigure(RAVI, {
          ...createCrossLeggedPosture(RAVI),
          face: FACES.happy,
          rightArm: {target: [128, -116], hand: 'flat', angle: 64},
          inHands: drawToyCar(COLORS.red, {x: 144, y: -152, angle: -12}),
        }),
        drawTeddy({x: -148, y: -6, scale: 1.15}),
        drawBlock(COLORS.blue, {x: 142, y: 34}),
        drawBlock(COLORS.green, {x: 148, y: -17}),
      ),
  },
  {
    id: 'blocks',
    name: 'Blocks',
    tags: ['play'],
    keywords: [
      'building blocks',
      'build',
      'bricks',
      'play with blocks',
      'tower',
    ],
    // Back to front: arch, letter blocks, roof.
    renderSvg: () =>
      renderCutout(
        {x: -2, y: -8, size: 233},
        drawPath('M-108 100V30H28V100H-10A30 34 0 0 0 -70 100Z', COLORS.blue),
        drawBlock(
          COLORS.green,
          {x: 68, y: 65, scale: 1.44},
          drawGlyph('C', COLORS.white, {scale: 0.6}),
        ),
        drawBlock(
          COLORS.yellow,
          {x: -40, y: -9, scale: 1.44},
          drawGlyph('A', COLORS.brown, {scale: 0.6}),
        ),
        drawBlock(
          COLORS.purple,
          {x: 36, y: -9, scale: 1.44},
          drawGlyph('B', COLORS.white, {scale: 0.6}),
        ),
        drawPath('M-66 -49L-2 -116L62 -49Z', COLORS.red),
      ),
  },
  {
    id: 'puzzle',
    name: 'Puzzle',
    tags: ['play'],
    keywords: ['jigsaw', 'jigsaw puzzle', 'do a puzzle', 'puzzles'],
    // Back to front: tray, picture, seams, gap, last piece.
    renderSvg: () => {
      const lastPiece =
        'M0 0H38C24 -32 76 -32 62 0H100V100H0V62C-32 76 -32 24 0 38Z';
      const seams =
        'M0 -100V-62C32 -76 32 -24 0 -38V0H-38C-24 32 -76 32 -62 0H-100';
      const picture = [
        fillRect(-100, -100, 200, 200, COLORS.lightBlue),
        fillRect(-100, 56, 200, 44, GRASS_COLOR),
        drawSun({x: -54, y: -56, scale: 0.7}),
        drawToyCar(COLORS.red, {y: 36, scale: 1.7}),
      ];
      return renderCutout(
        {x: 18, y: 18, size: 281},
        drawRect(-112, -112, 224, 224, COLORS.wood, 12),
        picture,
        strokePath(seams, COLORS.navy, 3),
        fillPath(lastPiece, COLORS.brown),
        placeGroup(
          {x: 52, y: 30, angle: 12},
          clipGroup(lastPiece, picture),
          strokePath(lastPiece, COLORS.navy, 3.5),
        ),
      );
    },
  },
  {
    id: 'bubbles',
    name: 'Bubbles',
    tags: ['play'],
    keywords: ['blow bubbles', 'blowing bubbles', 'bubble wand'],
    // Back to front: child, wand, bubbles.
    renderSvg: () =>
      renderVignette(
        {x: 56, y: -156, size: 340},
        BACKDROPS.yellow,
        drawFigure(ZOE, {
          turn: 0.5,
          headTurn: 0.8,
          face: {...FACES.happy, mouth: 'round'},
          rightArm: {target: [92, -84], elbow: [62, -56], hand: 'grip'},
          inHands: [
            drawTube('M92 -66V-128', COLORS.purple, 6),
            drawTube(createEllipsePath(92, -148, 13, 19), COLORS.purple, 5),
          ],
        }),
        (
          [
            [150, -170, 30],
            [172, -244, 34],
            [190, -116, 19],
            [122, -218, 12],
            [146, -96, 12],
          ] as const
        ).map(drawSoapBubble),
      ),
  },
  {
    id: 'watch-tv',
    name: 'Watch TV',
    tags: ['play', 'home'],
    keywords: [
      'watch television',
      'tv time',
      'watch a show',
      'watch a movie',
      'watch a film',
      'cartoons',
      'telly',
    ],
    // Back to front: TV, its picture, cabinet, cushion, child.
    renderSvg: () =>
      renderCutout(
        {x: 122, y: -120, size: 499},
        drawTube('M176 -96L160 -56M284 -96L300 -56', COLORS.charcoal, 9),
        drawRect(104, -270, 252, 180, COLORS.charcoal, 14),
        fillRect(116, -258, 228, 154, COLORS.lightBlue, 6),
        fillRect(116, -134, 228, 30, GRASS_COLOR),
        drawSun({x: 304, y: -220, scale: 0.6}),
        drawToyCar(COLORS.red, {x: 206, y: -160, scale: 1.35}),
        drawRect(130, -54, 200, 104, COLORS.wood, 8),
        strokePath('M230 -46V42M214 -8v10M246 -8v10', COLORS.brown, 5),
        drawEllipse(0, 38, 112, 26, COLORS.purple),
        drawFigure(SAM, {
          ...createCrossLeggedPosture(SAM),
          headTurn: 0.9,
          face: FACES.happy,
        }),
      ),
  },
  {
    id: 'tablet',
    name: 'Tablet',
    tags: ['play'],
    keywords: [
      'tablet time',
      'ipad',
      'screen time',
      'play on tablet',
      'device',
    ],
    // Back to front: case, bezel, screen, app tiles, their symbols, hand.
    renderSvg: () =>
      renderCloseUp(
        BACKDROPS.yellow,
        drawRect(-134, -102, 268, 190, COLORS.teal, 26),
        fillRect(-122, -90, 244, 166, COLORS.charcoal, 16),
        fillRect(-110, -80, 214, 146, '#e3f4fe', 6),
        fillCircle(113, -7, 4, COLORS.steel),
        [
          COLORS.green,
          COLORS.yellow,
          COLORS.purple,
          COLORS.blue,
          COLORS.pink,
          COLORS.orange,
        ].map((color, index) =>
          fillRect(
            -96 + (index % 3) * 66,
            -68 + Math.floor(index / 3) * 66,
            54,
            54,
            color,
            13,
          ),
        ),
        fillPath('M-78 -55L-54 -41L-78 -27Z', COLORS.white),
        placeGroup(
          {x: -3, y: -40, scale: 0.9},
          fillPath(STAR_PATH, COLORS.white),
        ),
        drawMusicNote(COLORS.white, {x: 64, y: -41, scale: 0.65}),
        drawGlyph('A', COLORS.white, {x: -69, y: 25, scale: 0.7}),
        drawCloseUpHand(SAM, 'point', {x: 58, y: 88, angle: -26, scale: 2.1}),
      ),
  },
];
