import {DAD, LEO, MIA, MOM, SAM, ZOE} from '../../rig/cast';
import {changeOutfit, type Character} from '../../rig/character';
import {COLORS, getOutlineColor} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {drawFigure} from '../../rig/figure';
import {RIGHT} from '../../rig/pose';
import {
  createSittingPosture,
  createWalkingPosture,
  mirrorArms,
} from '../../rig/postures';
import {drawFloorShadow} from '../../rig/props/symbols';
import {
  createRectPath,
  drawCircle,
  drawPath,
  drawRect,
  drawTube,
  fillCircle,
  fillRect,
  placeGroup,
  strokePath,
  type Markup,
  type Placement,
} from '../../rig/svg';
import {BACKDROPS, renderCutout, renderVignette} from '../framing';
import type {Illustration} from '../illustration';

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

export const travelIllustrations: Illustration[] = [
  {
    id: 'seat-belt',
    name: 'Seat belt',
    tags: ['routine', 'transport'],
    keywords: [
      'seatbelt',
      'buckle up',
      'put on seat belt',
      'car seat',
      'fasten seat belt',
    ],
    // Back to front: seat, child, lap belt, shoulder belt, buckle.
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -122, size: 390},
        BACKDROPS.blue,
        drawFigure(changeOutfit(MIA, {topColor: COLORS.yellow}), {
          ...createSittingPosture(MIA),
          ...mirrorArms({target: [88, -8]}),
          behind: [
            drawRect(-112, -168, 224, 230, COLORS.steel, 44),
            drawRect(-104, -300, 208, 150, COLORS.steel, 50),
            drawRect(-120, 10, 240, 70, COLORS.steel, 26),
          ],
          underArms: [strokePath('M-62 -6H62', COLORS.charcoal, 23, 'butt')],
        }),
        strokePath('M-110 -116L-48 -108L30 -30', COLORS.charcoal, 23, 'butt'),
        placeGroup(
          {x: 40, y: -16, angle: -42},
          drawRect(-17, -26, 34, 20, COLORS.steel),
          drawRect(-21, -10, 42, 38, COLORS.charcoal, 8),
          fillRect(-14, -4, 28, 16, COLORS.red, 4),
        ),
      ),
  },
  {
    id: 'car-ride',
    name: 'Car ride',
    tags: ['transport'],
    keywords: [
      'ride in the car',
      'go in the car',
      'get in the car',
      'drive',
      'car trip',
      'road trip',
    ],
    // Back to front: body, windows, door lines, headlight, wheels.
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
    id: 'ride-the-bus',
    name: 'Ride the bus',
    tags: ['transport', 'school'],
    keywords: ['school bus', 'get on the bus', 'take the bus', 'bus ride'],
    // Back to front: body, windows, headlight, bumper, wheels.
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
    id: 'cross-the-street',
    name: 'Cross the street',
    tags: ['transport'],
    keywords: [
      'cross the road',
      'crosswalk',
      'zebra crossing',
      'pedestrian crossing',
    ],
    // Back to front: crosswalk, signal, its walking figure, parent, child.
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
];
