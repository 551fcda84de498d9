/** Jobs around the house, and getting from place to place. */
import {ANA, BEN, DAD, KAI, LEO, MIA, MOM, SAM, ZOE} from '../rig/cast';
import type {Character} from '../rig/character';
import {COLORS, getOutlineColor} from '../rig/colors';
import {FACES} from '../rig/face';
import {drawFigure} from '../rig/figure';
import {RIGHT} from '../rig/pose';
import {createWalkingPosture} from '../rig/postures';
import {drawTabletop} from '../rig/props/furniture';
import {drawDrop, drawFloorShadow, drawSparkle} from '../rig/props/symbols';
import {
  createCirclesPath,
  createRectPath,
  drawCircle,
  drawEllipse,
  drawFlatPath,
  drawPath,
  drawRect,
  drawTube,
  fillCircle,
  fillEllipse,
  fillRect,
  placeGroup,
  strokePath,
  type Markup,
  type Placement,
} from '../rig/svg';
import {BACKDROPS, renderCutout, renderVignette, TABLE_FRAME} from './framing';
import type {Illustration} from './illustration';

function drawWheel(x: number, y: number): Markup {
  return [
    drawCircle(x, y, 34, COLORS.charcoal),
    drawCircle(x, y, 15, COLORS.steel),
  ];
}

function drawVehicleWindow(
  path: string,
  passenger: Character,
  placement: Placement,
): string {
  return drawPath(
    path,
    COLORS.lightBlue,
    placeGroup(
      placement,
      drawFigure(passenger, {face: FACES.happy, headTurn: 0.3}),
    ),
  );
}

function drawDog(placement: Placement): string {
  const fur = COLORS.wood;
  return placeGroup(
    placement,
    drawTube('M44 -16Q78 -24 76 -60', fur, 12),
    drawPath('M-34 -100H20C50 -70 62 -30 54 0H-38Z', fur),
    drawTube('M-28 -50V-6M0 -50V-6', fur, 17),
    drawTube('M-34 -88Q-8 -76 20 -92', COLORS.red, 8),
    drawCircle(-10, -126, 42, fur),
    drawPath(
      'M12 -164C46 -168 56 -120 40 -102C22 -104 14 -134 12 -164Z',
      COLORS.brown,
    ),
    drawEllipse(-38, -112, 25, 18, COLORS.cream),
    fillEllipse(-54, -120, 9, 7, COLORS.ink),
    fillCircle(-12, -138, 5.5, COLORS.ink),
    fillCircle(-38, -142, 5, COLORS.ink),
    strokePath('M-46 -106q12 6 22 -4', COLORS.ink, 3),
  );
}

export const errandIllustrations: Illustration[] = [
  {
    id: 'ride-the-bus',
    name: 'Ride the bus',
    tags: ['transport', 'school'],
    keywords: ['school bus', 'get on the bus', 'take the bus', 'bus ride'],
    renderSvg: () =>
      renderCutout(
        {x: 0, y: 6, size: 417},
        drawFloorShadow(0, 134, 190),
        drawPath(
          'M-160 -130H100Q130 -130 132 -100L136 -10L172 -2Q188 2 188 20V100H-188V-102Q-188 -130 -160 -130Z',
          COLORS.yellow,
          strokePath('M-190 24H140M-190 44H140', COLORS.charcoal, 6),
        ),
        drawVehicleWindow(createRectPath(-168, -108, 106, 112, 12), ZOE, {
          x: -115,
          y: 50,
          scale: 0.46,
        }),
        drawVehicleWindow(createRectPath(-48, -108, 106, 112, 12), LEO, {
          x: 5,
          y: 54,
          scale: 0.5,
        }),
        drawRect(72, -108, 46, 112, COLORS.lightBlue, 12),
        drawCircle(174, 28, 10, COLORS.porcelain),
        drawRect(-196, 82, 392, 20, COLORS.gray, 9),
        drawWheel(-108, 100),
        drawWheel(108, 100),
      ),
  },
  {
    id: 'car-ride',
    name: 'Car ride',
    tags: ['transport'],
    keywords: [
      'ride in the car',
      'go in the car',
      'drive',
      'car trip',
      'road trip',
    ],
    renderSvg: () =>
      renderCutout(
        {x: 2, y: -2, size: 404},
        drawFloorShadow(0, 124, 190),
        drawPath(
          'M-186 90V20Q-186 -4 -162 -10C-156 -100 -120 -136 -40 -136C50 -136 92 -100 112 -14Q190 -4 190 46V90Z',
          COLORS.red,
        ),
        drawVehicleWindow('M-142 -8C-136 -84 -110 -116 -40 -118V-8Z', SAM, {
          x: -86,
          y: 34,
          scale: 0.42,
        }),
        drawVehicleWindow('M-24 -118C44 -114 76 -84 92 -8H-24Z', DAD, {
          x: 24,
          y: 66,
          scale: 0.52,
        }),
        strokePath(
          'M-32 4V82M-72 16h22M-12 16h22',
          getOutlineColor(COLORS.red),
          4,
        ),
        drawCircle(170, 34, 12, COLORS.yellow),
        drawWheel(-108, 90),
        drawWheel(112, 90),
      ),
  },
  {
    id: 'cross-the-street',
    name: 'Cross the street',
    tags: ['transport'],
    keywords: [
      'cross the road',
      'crosswalk',
      'zebra crossing',
      'pedestrian crossing',
    ],
    renderSvg: () =>
      renderCutout(
        {x: 130, y: -27, size: 643},
        drawPath(
          createRectPath(-130, 160, 520, 116, 18),
          COLORS.gray,
          [-100, -16, 68, 152, 236, 320].map(x =>
            fillRect(x, 172, 46, 92, COLORS.white, 5),
          ),
        ),
        drawTube('M340 160V-120', COLORS.gray, 13),
        drawRect(290, -290, 100, 190, COLORS.charcoal, 22),
        fillCircle(340, -240, 32, COLORS.gray),
        fillCircle(340, -152, 36, COLORS.green),
        fillCircle(342, -173, 6, COLORS.white),
        strokePath(
          'M341 -163L338 -148L327 -131M338 -148L350 -131M327 -152L341 -163L353 -152',
          COLORS.white,
          6,
        ),
        drawFigure(MOM, {
          ...createWalkingPosture(MOM, RIGHT, 0.14),
          turn: 0.5,
          rightArm: {target: [92, 0]},
          leftArm: undefined,
        }),
        placeGroup(
          {x: 176, y: 116, scale: 0.82},
          drawFigure(SAM, {
            ...createWalkingPosture(SAM, RIGHT, 0.2),
            turn: 0.5,
            leftArm: {target: [-98, -134], elbow: [-72, -94], hand: 'grip'},
            rightArm: undefined,
          }),
        ),
      ),
  },
  {
    id: 'feed-pet',
    name: 'Feed the pet',
    tags: ['routine', 'home'],
    keywords: ['feed the dog', 'feed pet', 'pet food', 'dog food'],
    renderSvg: () =>
      renderCutout(
        {x: 150, y: -66, size: 525},
        drawFloorShadow(140, 140, 220),
        drawDog({x: 286, y: 138, scale: 1.35}),
        drawFigure(ANA, {
          turn: 0.5,
          lean: 6,
          face: FACES.focused,
          leftArm: {target: [54, -36]},
          rightArm: {target: [92, -84]},
          inHands: placeGroup(
            {x: 96, y: -40, angle: 124},
            drawRect(-32, -46, 64, 92, COLORS.yellow),
            drawTube('M-12 0H12', COLORS.porcelain, 8),
            drawFlatPath(
              createCirclesPath([
                [-14, -5, 6],
                [-14, 5, 6],
                [14, -5, 6],
                [14, 5, 6],
              ]),
              COLORS.porcelain,
            ),
          ),
        }),
        [
          [142, 14],
          [154, 38],
          [140, 58],
          [122, 94],
          [144, 88],
          [166, 94],
        ].map(([x, y]) => drawCircle(x, y, 8, COLORS.brown)),
        drawPath('M102 100H186L198 138H90Z', COLORS.blue),
      ),
  },
  {
    id: 'water-plants',
    name: 'Water plants',
    tags: ['routine', 'home'],
    keywords: [
      'water the plants',
      'gardening',
      'watering can',
      'water flowers',
    ],
    renderSvg: () =>
      renderCutout(
        {x: 114, y: -68, size: 461},
        drawFloorShadow(120, 140, 190),
        drawTube('M248 80V4', COLORS.darkGreen, 7),
        drawFlatPath('M250 58Q258 24 290 28Q282 60 250 58Z', COLORS.green),
        [0, 72, 144, 216, 288].map(angle =>
          placeGroup(
            {x: 248, y: -6, angle},
            drawCircle(0, -22, 15, COLORS.pink),
          ),
        ),
        drawCircle(248, -6, 14, COLORS.yellow),
        drawPath('M212 82H284L274 138H222Z', COLORS.orange),
        drawRect(206, 70, 84, 18, COLORS.orange),
        drawFigure(BEN, {
          turn: 0.5,
          face: FACES.focused,
          rightArm: {target: [88, -128], hand: 'grip'},
          inHands: placeGroup(
            {x: 130, y: -116, angle: 26},
            drawTube(
              'M-30 -22C-66 -22 -66 26 -30 26M30 24L84 -24',
              COLORS.teal,
              11,
            ),
            drawRect(-34, -38, 72, 80, COLORS.teal, 10),
            drawTube('M78 -38L98 -16', COLORS.yellow, 10),
          ),
        }),
        [
          [232, -74],
          [256, -84],
          [212, -48],
          [280, -58],
        ].map(([x, y]) => drawDrop({x, y, scale: 0.8})),
      ),
  },
  {
    id: 'sweep',
    name: 'Sweep',
    tags: ['routine', 'home'],
    keywords: ['sweep the floor', 'sweeping', 'chores', 'clean the floor'],
    renderSvg: () =>
      renderCutout(
        {x: 88, y: -69, size: 473},
        drawFloorShadow(60, 140, 160),
        drawFigure(KAI, {
          face: FACES.focused,
          headTurn: 0.5,
          leftArm: {target: [26, -66], elbow: [-50, -48], hand: 'grip'},
          rightArm: {target: [66, -14], elbow: [78, -62], hand: 'grip'},
          inHands: placeGroup(
            {x: 128, y: 70, angle: -37},
            drawTube('M0 -214V0', COLORS.brown, 10),
            drawPath(
              'M-26 4H26L46 70H-46Z',
              COLORS.yellow,
              strokePath(
                'M-14 20L-24 70M0 20V70M14 20L24 70',
                getOutlineColor(COLORS.yellow),
                3,
              ),
            ),
            drawRect(-29, -6, 58, 18, COLORS.blue),
          ),
        }),
        drawFlatPath(
          createCirclesPath([
            [226, 128, 12],
            [244, 122, 16],
            [262, 130, 10],
          ]),
          COLORS.steel,
        ),
      ),
  },
  {
    id: 'wipe-table',
    name: 'Wipe the table',
    tags: ['routine', 'home'],
    keywords: [
      'wipe table',
      'clean the table',
      'clear the table',
      'wipe the counter',
    ],
    renderSvg: () =>
      renderVignette(
        TABLE_FRAME,
        BACKDROPS.blue,
        drawFigure(MIA, {
          face: FACES.focused,
          headTurn: 0.4,
          hasLegs: false,
          leftArm: {target: [-84, -34]},
          rightArm: {target: [52, -4], elbow: [82, -56], hand: 'flat'},
          underArms: [
            drawTabletop(-48),
            strokePath(
              'M-70 4Q-30 -14 4 4M-60 28Q-24 10 10 28',
              COLORS.white,
              6,
            ),
            placeGroup(
              {x: 52, y: 10, angle: -12},
              drawRect(-46, -30, 92, 60, COLORS.yellow, 10),
            ),
          ],
        }),
        drawSparkle(-130, -100),
        drawSparkle(132, -92, 1.2),
      ),
  },
];
