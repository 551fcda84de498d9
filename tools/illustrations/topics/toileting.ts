/** The steps of using the toilet, all with one child, who is covered in every picture. */
import {RAVI} from '../../rig/cast';
import {changeOutfit} from '../../rig/character';
import {drawCloseUpHand} from '../../rig/closeUp';
import {COLORS, getOutlineColor, lightenColor} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {drawFigure, type FigureLayers} from '../../rig/figure';
import {RIGHT, type PoseOptions} from '../../rig/pose';
import {createSittingPosture, mirrorArms} from '../../rig/postures';
import {drawSideToilet, drawToiletRoll} from '../../rig/props/plumbing';
import {drawArrow, drawFloorShadow, drawStar} from '../../rig/props/symbols';
import {
  clipGroup,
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
import {BACKDROPS, renderCloseUp, renderCutout} from '../framing';
import type {Illustration} from '../illustration';

const CHILD_IN_UNDERWEAR = changeOutfit(RAVI, {
  bottom: 'shorts',
  bottomColor: COLORS.yellow,
});

/** Draws pants with their waistband at `waistY`, held by both hands, between two arrows. */
function drawChildMovingPants(
  waistY: number,
  arrowColor: string,
  arrowAngle: number,
): Markup {
  const {bottomColor} = RAVI.outfit;
  const crotchY = waistY + 32;
  return [
    drawFloorShadow(0, 140, 90),
    drawFigure(CHILD_IN_UNDERWEAR, {
      face: FACES.focused,
      ...mirrorArms({target: [56, waistY - 6], elbow: [72, -36], hand: 'grip'}),
      underArms: [
        drawPath('M-47 0H47L48 48H-48Z', COLORS.yellow),
        drawPath(
          `M-52 ${waistY}H52L50 118H6L0 ${crotchY}L-6 118H-50Z`,
          bottomColor,
        ),
        drawSymmetric(
          strokePath('M14 104q14 6 28 -2', getOutlineColor(bottomColor), 2.5),
        ),
        drawRect(-54, waistY - 4, 108, 13, lightenColor(bottomColor, 0.2)),
      ],
    }),
    drawSymmetric(
      drawArrow(arrowColor, {x: 140, y: 44, angle: arrowAngle, scale: 1.6}),
    ),
  ];
}

/** The wall sets the white toilet apart from the page. */
function drawTiledWall(): Markup {
  const wall = createRectPath(-186, -250, 432, 386, 40);
  return [
    fillPath(wall, BACKDROPS.blue),
    clipGroup(
      wall,
      strokePath(
        'M-186 -120H246M-186 -48H246M-186 24H246M-114 -120V96M-42 -120V96M30 -120V96M102 -120V96M174 -120V96',
        COLORS.white,
        3,
      ),
      fillRect(-186, 96, 432, 40, COLORS.lightBlue),
    ),
  ];
}

function drawChildOnToilet(options: PoseOptions & FigureLayers = {}): Markup {
  return [
    drawTiledWall(),
    drawFigure(CHILD_IN_UNDERWEAR, {
      ...createSittingPosture(RAVI, RIGHT),
      leftLeg: {knee: [74, 0], target: [82, 96]},
      rightLeg: {knee: [88, 0], target: [100, 96]},
      behind: drawSideToilet(),
      underArms: [
        drawRect(60, 56, 62, 20, RAVI.outfit.bottomColor, 10),
        drawRect(62, 74, 60, 22, RAVI.outfit.bottomColor, 10),
      ],
      ...options,
    }),
  ];
}

export const toiletingIllustrations: Illustration[] = [
  {
    id: 'pants-down',
    name: 'Pants down',
    tags: ['routine'],
    keywords: [
      'pull down pants',
      'pull pants down',
      'trousers down',
      'pull down trousers',
    ],
    renderSvg: () =>
      renderCutout(
        {x: 0, y: -71, size: 468},
        drawChildMovingPants(64, COLORS.purple, 180),
      ),
  },
  {
    id: 'sit-on-toilet',
    name: 'Sit on toilet',
    tags: ['routine'],
    keywords: [
      'use the toilet',
      'go to the toilet',
      'go potty',
      'potty',
      'loo',
      'bathroom',
      'pee',
      'wee',
      'poop',
      'poo',
    ],
    renderSvg: () =>
      renderCutout({x: 30, y: -78, size: 455}, drawChildOnToilet()),
  },
  {
    id: 'wipe',
    name: 'Wipe',
    tags: ['routine'],
    keywords: [
      'wipe bottom',
      'use toilet paper',
      'wipe with toilet paper',
      'wipe bum',
    ],
    renderSvg: () =>
      renderCutout(
        {x: 30, y: -78, size: 457},
        drawChildOnToilet({
          leftArm: {target: [-52, -22], elbow: [-58, -72], hand: 'grip'},
          inHands: placeGroup(
            {x: -44, y: 4, angle: -18},
            drawPath(
              'M-26 -24H26V24l-9 -5l-8 5l-9 -5l-9 5l-8 -5l-9 5Z',
              COLORS.porcelain,
            ),
          ),
        }),
        drawToiletRoll({x: 172, y: -126, scale: 1.5}),
      ),
  },
  {
    id: 'pants-up',
    name: 'Pants up',
    tags: ['routine'],
    keywords: [
      'pull up pants',
      'pull pants up',
      'trousers up',
      'pull up trousers',
      'put on pants',
      'put on trousers',
    ],
    renderSvg: () =>
      renderCutout(
        {x: 0, y: -71, size: 468},
        drawChildMovingPants(14, COLORS.green, 0),
      ),
  },
  {
    id: 'flush-toilet',
    name: 'Flush toilet',
    tags: ['routine'],
    keywords: ['flush', 'flush the toilet', 'flush the loo', 'pull the chain'],
    // Back to front: tank, lid, bowl, seat, water, swirl, lever, arrow, hand.
    renderSvg: () =>
      renderCloseUp(
        BACKDROPS.green,
        placeGroup(
          {x: -16},
          drawRect(-78, -126, 156, 130, COLORS.porcelain, 18),
          drawRect(-86, -138, 172, 24, COLORS.porcelain, 10),
          drawPath(
            'M-94 38H94C94 90 60 108 44 116L54 162H-54L-44 116C-60 108 -94 90 -94 38Z',
            COLORS.porcelain,
          ),
          drawEllipse(0, 32, 102, 54, COLORS.porcelain),
          drawFlatPath(createEllipsePath(0, 31, 76, 36), COLORS.blue),
          strokePath(
            'M-2 32C14 38 22 24 4 20C-30 16 -38 44 0 47C50 50 66 12 10 6C-30 3 -60 14 -60 32',
            COLORS.white,
            5.5,
          ),
          drawCircle(52, -78, 14, COLORS.gray),
          drawTube('M52 -78L6 -62', COLORS.gray, 13),
          drawArrow(COLORS.green, {x: -38, y: -68, angle: 180, scale: 0.75}),
        ),
        drawCloseUpHand(RAVI, 'point', {
          x: 84,
          y: -76,
          angle: -98,
          scale: 2,
          isMirrored: true,
        }),
      ),
  },
  {
    id: 'diaper',
    name: 'Diaper',
    tags: ['routine', 'clothes'],
    keywords: ['nappy', 'change diaper', 'change nappy', 'training pants'],
    // Back to front: back of the waist, front, tabs, star.
    renderSvg: () =>
      renderCutout(
        {x: 0, y: 13, size: 263},
        drawPath('M-116 -70Q0 -96 116 -70V-40H-116Z', COLORS.steel),
        drawPath(
          'M-118 -66Q0 -44 118 -66L122 0C88 10 78 40 76 64C60 124 -60 124 -76 64C-78 40 -88 10 -122 0Z',
          COLORS.porcelain,
          strokePath('M-122 -58Q0 -36 122 -58', COLORS.water, 18),
          drawSymmetric(
            strokePath('M122 0C88 10 78 40 76 68', COLORS.water, 22),
          ),
        ),
        drawSymmetric(drawRect(72, -40, 50, 22, COLORS.yellow, 9)),
        drawStar(COLORS.yellow, {y: 12, scale: 1.2}),
      ),
  },
];
