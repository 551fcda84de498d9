import {ANA, BEN, KAI, RAVI, ZOE} from '../../rig/cast';
import {changeOutfit} from '../../rig/character';
import {COLORS} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {drawFigure} from '../../rig/figure';
import {RIGHT} from '../../rig/pose';
import {createWalkingPosture, mirrorArms} from '../../rig/postures';
import {drawGrass, drawTree} from '../../rig/props/nature';
import {drawFloorShadow, drawMusicNote} from '../../rig/props/symbols';
import {drawBall} from '../../rig/props/toys';
import {
  createEllipsePath,
  drawCircle,
  drawFlatPath,
  drawPath,
  drawRect,
  drawSymmetric,
  drawTube,
  fillPath,
  fillRect,
  placeGroup,
  strokePath,
} from '../../rig/svg';
import {BACKDROPS, renderCutout, renderVignette} from '../framing';
import type {Illustration} from '../illustration';

function drawBicycleWheel(x: number, y: number): string {
  return placeGroup(
    {x, y},
    [0, 45, 90, 135].map(angle =>
      placeGroup({angle}, strokePath('M0 -52V52', COLORS.steel, 2.5)),
    ),
    strokePath(createEllipsePath(0, 0, 56), COLORS.charcoal, 13),
  );
}

export const movementIllustrations: Illustration[] = [
  {
    id: 'walk',
    name: 'Walk',
    tags: ['play', 'transport'],
    keywords: ['walking', 'go for a walk', 'take a walk', 'walking feet'],
    renderSvg: () =>
      renderCutout(
        {x: 16, y: -71, size: 464},
        drawGrass(10, 126, 200),
        drawTree({x: 146, y: 116, scale: 0.85}),
        placeGroup(
          {x: -44},
          drawFigure(KAI, createWalkingPosture(KAI, RIGHT, 0.75)),
        ),
      ),
  },
  {
    id: 'run',
    name: 'Run',
    tags: ['play'],
    keywords: ['running', 'race', 'jog', 'chase'],
    renderSvg: () =>
      renderCutout(
        {x: -20, y: -78, size: 473},
        drawGrass(-10, 122, 170),
        strokePath(
          'M-170 -170H-90M-196 -110H-126M-180 -20H-110',
          COLORS.water,
          9,
        ),
        drawFigure(changeOutfit(ZOE, {bottom: 'shorts'}), {
          turn: RIGHT,
          lean: 14,
          headTilt: -8,
          face: FACES.happy,
          leftArm: {target: [-46, -36], elbow: [-50, -92], hand: 'grip'},
          rightArm: {target: [128, -92], elbow: [80, -56], hand: 'grip'},
          leftLeg: {knee: [58, 26], target: [70, 90], footAngle: -12},
          rightLeg: {knee: [-34, 56], target: [-98, 48], footAngle: 84},
        }),
      ),
  },
  {
    id: 'dance',
    name: 'Dance',
    tags: ['play'],
    keywords: ['dancing', 'dance party', 'dance time', 'dance break'],
    renderSvg: () =>
      renderCutout(
        {x: -4, y: -82, size: 491},
        drawFloorShadow(0, 140, 100),
        drawFigure(changeOutfit(ZOE, {bottom: 'skirt'}), {
          face: FACES.laughing,
          lean: -8,
          headTilt: -6,
          rightArm: {target: [112, -206], elbow: [90, -136], hand: 'open'},
          leftArm: {target: [-162, -92], elbow: [-106, -70], hand: 'open'},
          leftLeg: {target: [-16, 116]},
          rightLeg: {target: [96, 84], knee: [52, 48], footAngle: -34},
        }),
        drawMusicNote(COLORS.blue, {x: -176, y: -210, angle: -12, scale: 1.4}),
        drawMusicNote(COLORS.orange, {x: 160, y: -70, angle: 12, scale: 1.4}),
      ),
  },
  {
    id: 'play-ball',
    name: 'Play ball',
    tags: ['play'],
    keywords: [
      'kick a ball',
      'kick',
      'play soccer',
      'play football',
      'ball game',
    ],
    renderSvg: () =>
      renderCutout(
        {x: 50, y: -62, size: 468},
        drawGrass(60, 136, 190),
        drawFigure(changeOutfit(ANA, {top: 'shortSleeves', bottom: 'shorts'}), {
          turn: 0.6,
          lean: -6,
          face: FACES.happy,
          leftArm: {target: [-124, -54], hand: 'open'},
          rightArm: {target: [122, -84], hand: 'open'},
          rightLeg: {target: [104, 70], footAngle: -48},
        }),
        drawBall({x: 204, y: 30, scale: 1.35}),
      ),
  },
  {
    id: 'ride-bike',
    name: 'Ride a bike',
    tags: ['play', 'transport'],
    keywords: [
      'ride bike',
      'bike ride',
      'cycling',
      'ride my bike',
      'ride a bicycle',
    ],
    // Back to front: wheels, frame, handlebar, saddle, child, helmet.
    renderSvg: () =>
      renderCutout(
        {x: 41, y: -55, size: 500},
        drawFloorShadow(40, 172, 180),
        drawFigure(RAVI, {
          turn: RIGHT,
          lean: 14,
          face: FACES.happy,
          leftArm: {target: [104, -46], hand: 'grip'},
          rightArm: {target: [124, -52], hand: 'grip'},
          leftLeg: {target: [34, 102]},
          rightLeg: {target: [34, 62]},
          onHead: [
            drawPath(
              'M-86 -22C-92 -124 84 -128 88 -44L100 -34Q0 -48 -86 -22Z',
              COLORS.blue,
              strokePath(
                'M-48 -62l10 -20M-8 -68l2 -24M34 -68l-6 -20',
                COLORS.white,
                8,
              ),
            ),
          ],
          behind: [
            drawBicycleWheel(-66, 108),
            drawBicycleWheel(152, 108),
            drawTube(
              'M-66 108L-4 36L30 110ZM-4 36L122 14L30 110M152 108L114 -24',
              COLORS.red,
              9,
            ),
            drawTube('M114 -24L118 -48H92', COLORS.gray, 8),
            drawRect(-40, 16, 64, 16, COLORS.charcoal, 8),
            drawCircle(30, 110, 14, COLORS.gray),
          ],
        }),
      ),
  },
  {
    id: 'swim',
    name: 'Swim',
    tags: ['play'],
    keywords: [
      'swimming',
      'swimming pool',
      'pool',
      'swim lesson',
      'go swimming',
    ],
    // Back to front: ladder, water, child, goggles, swim ring, ripples.
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -140, size: 370},
        BACKDROPS.yellow,
        drawTube(
          'M104 -70V-170Q104 -194 124 -194M142 -70V-170Q142 -194 160 -194M104 -150H142M104 -118H142',
          COLORS.steel,
          7,
        ),
        drawFlatPath(
          'M-220 -92q22 -18 44 0t44 0t44 0t44 0t44 0t44 0t44 0t44 0t44 0t44 0V80H-220Z',
          COLORS.water,
        ),
        drawFigure(
          changeOutfit(BEN, {topColor: COLORS.teal, pattern: undefined}),
          {
            face: FACES.happy,
            hasLegs: false,
            ...mirrorArms({target: [126, -62], hand: 'open'}),
            onHead: [
              strokePath('M-76 -36Q0 -58 76 -36', COLORS.yellow, 8),
              drawSymmetric(
                drawRect(4, -68, 46, 34, COLORS.yellow, 16),
                fillRect(11, -62, 32, 22, COLORS.lightBlue, 11),
              ),
            ],
            underArms: [
              fillRect(-60, -40, 120, 60, COLORS.water),
              drawPath(
                'M-50 -74C-132 -64 -122 2 0 2S132 -64 50 -74V-58Q0 -40 -50 -58Z',
                COLORS.red,
                drawSymmetric(
                  fillPath('M24 -60L50 -64L80 0L40 10Z', COLORS.white),
                ),
              ),
            ],
          },
        ),
        strokePath(
          'M-128 -6q14 10 28 0M100 -6q14 10 28 0M-28 20q14 10 28 0t28 0',
          COLORS.white,
          5,
        ),
      ),
  },
];
