/** Outdoor play and ways of moving. */
import {ANA, BEN, KAI, LEO, MIA, RAVI, SAM, ZOE} from '../rig/cast';
import {changeOutfit} from '../rig/character';
import {COLORS} from '../rig/colors';
import {FACES} from '../rig/face';
import {drawFigure} from '../rig/figure';
import {RIGHT} from '../rig/pose';
import {createWalkingPosture, mirrorArms, mirrorLegs} from '../rig/postures';
import {drawGrass, drawSun, drawTree, GRASS_COLOR} from '../rig/props/nature';
import {drawFloorShadow} from '../rig/props/symbols';
import {drawBall} from '../rig/props/toys';
import {
  createEllipsePath,
  drawCircle,
  drawEllipse,
  drawFlatPath,
  drawPath,
  drawRect,
  drawSymmetric,
  drawTube,
  fillEllipse,
  fillPath,
  fillRect,
  placeGroup,
  strokePath,
  type Placement,
} from '../rig/svg';
import {BACKDROPS, renderCutout, renderVignette} from './framing';
import type {Illustration} from './illustration';

/** A slide that descends to the right, about the ground below its platform. */
function drawSlide(placement: Placement): string {
  return placeGroup(
    placement,
    drawTube('M-62 -36H-6M-56 -82H-6M-50 -128H-6', COLORS.yellow, 9),
    drawTube('M-68 0L-44 -206Q-40 -232 -22 -232T-4 -206V0', COLORS.blue, 11),
    drawTube('M206 -20V0', COLORS.blue, 11),
    drawTube('M-42 -170H10C70 -170 120 -24 196 -24H236', COLORS.red, 24),
  );
}

function drawBicycleWheel(x: number, y: number): string {
  return placeGroup(
    {x, y},
    [0, 45, 90, 135].map(angle =>
      placeGroup({angle}, strokePath('M0 -52V52', COLORS.steel, 2.5)),
    ),
    strokePath(createEllipsePath(0, 0, 56), COLORS.charcoal, 13),
  );
}

export const outdoorIllustrations: Illustration[] = [
  {
    id: 'playground',
    name: 'Playground',
    tags: ['play', 'place', 'school'],
    keywords: [
      'recess',
      'play outside',
      'outside play',
      'outdoor play',
      'play area',
      'play park',
    ],
    renderSvg: () =>
      renderCutout(
        {x: 0, y: -112, size: 489},
        fillEllipse(0, 8, 232, 84, GRASS_COLOR),
        drawSun({x: -166, y: -264}),
        strokePath('M78 -256V-116M138 -256V-116', COLORS.gray, 5),
        drawRect(66, -120, 84, 16, COLORS.orange, 7),
        drawTube('M10 -26L34 -260H182L206 -26', COLORS.purple, 14),
        drawSlide({x: -134, y: 52, scale: 1.05}),
        drawBall({x: 164, y: 20, scale: 0.7}),
      ),
  },
  {
    id: 'swing',
    name: 'Swing',
    tags: ['play'],
    keywords: ['swings', 'swinging', 'go on the swing'],
    renderSvg: () =>
      renderCutout(
        {x: 0, y: -88, size: 530},
        drawGrass(0, 140, 240),
        drawSymmetric(drawTube('M170 -326L214 136', COLORS.red, 17)),
        drawFigure(LEO, {
          face: FACES.laughing,
          ...mirrorLegs({knee: [30, 22], target: [40, 72], footAngle: -14}),
          ...mirrorArms({
            target: [100, -106],
            elbow: [78, -62],
            hand: 'grip',
            angle: 40,
          }),
          behind: drawRect(-112, 12, 224, 22, COLORS.yellow, 9),
          inHands: drawSymmetric(drawTube('M102 -326V14', COLORS.steel, 6)),
        }),
        drawTube('M-186 -328H186', COLORS.blue, 20),
      ),
  },
  {
    id: 'slide',
    name: 'Slide',
    tags: ['play'],
    keywords: ['go down the slide', 'sliding', 'playground slide'],
    renderSvg: () =>
      renderCutout(
        {x: 116, y: -203, size: 518},
        drawGrass(116, 0, 246),
        drawSlide({scale: 1.4}),
        placeGroup(
          {x: 136, y: -186, scale: 0.8},
          drawFigure(SAM, {
            turn: 0.5,
            lean: -6,
            face: FACES.laughing,
            ...mirrorArms({target: [124, -168], hand: 'open'}),
            leftLeg: {target: [62, 92], footAngle: -44},
            rightLeg: {target: [100, 76], footAngle: -50},
          }),
        ),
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
    id: 'trampoline',
    name: 'Trampoline',
    tags: ['play'],
    keywords: ['jump', 'jumping', 'bounce', 'jump on trampoline'],
    renderSvg: () =>
      renderCutout(
        {x: 0, y: -7, size: 566},
        drawSymmetric(drawTube('M176 180V236M84 200V254', COLORS.gray, 12)),
        drawEllipse(0, 172, 212, 54, COLORS.blue),
        fillEllipse(0, 169, 172, 36, COLORS.charcoal),
        drawSymmetric(
          strokePath(
            'M124 60Q138 88 132 116M156 50Q170 78 164 102',
            COLORS.orange,
            7,
          ),
        ),
        placeGroup(
          {y: -4, scale: 0.95},
          drawFigure(
            changeOutfit(MIA, {footwear: 'socks', topColor: COLORS.yellow}),
            {
              face: FACES.laughing,
              ...mirrorArms({target: [146, -176], hand: 'open'}),
              ...mirrorLegs({knee: [56, 44], target: [52, 92], footAngle: 20}),
            },
          ),
        ),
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
    id: 'sandbox',
    name: 'Sandbox',
    tags: ['play'],
    keywords: [
      'sandpit',
      'sand',
      'play in the sand',
      'sandcastle',
      'sand play',
    ],
    renderSvg: () =>
      renderCutout(
        {x: 0, y: -21, size: 368},
        drawPath('M-132 -4H132L166 84H-166Z', COLORS.brown),
        drawFlatPath('M-120 6H120L148 84H-148Z', '#ffe19a'),
        drawTube('M96 40L124 -70M112 -76l26 7', COLORS.blue, 10),
        placeGroup(
          {x: 98, y: 32, angle: 14},
          drawPath('M-20 -22H20V6Q0 34 -20 6Z', COLORS.blue),
        ),
        strokePath('M0 -100V-156', COLORS.brown, 4),
        drawFlatPath('M2 -156L40 -144L2 -130Z', COLORS.red),
        drawPath('M-32 -30V-106h14v12h11v-12h14v12h11v-12h14V-30Z', '#f5c566'),
        drawPath(
          'M-62 52L-56 -46h18v13h16v-13h44v13h16v-13h18L62 52Z',
          '#f5c566',
          fillPath('M-16 54V20a16 16 0 0 1 32 0V54Z', COLORS.brown),
        ),
        drawTube('M-132 4C-132 -44 -72 -44 -72 4', COLORS.yellow, 4),
        drawPath('M-134 2H-70L-78 64H-126Z', COLORS.red),
        drawRect(-172, 76, 344, 38, COLORS.wood, 8),
      ),
  },
];
