import {
  ANA,
  BEN,
  DENTIST,
  DOCTOR,
  LEO,
  MIA,
  NURSE,
  RAVI,
  SAM,
} from '../rig/cast';
import {changeOutfit} from '../rig/character';
import {drawCloseUpHand} from '../rig/closeUp';
import {COLORS} from '../rig/colors';
import {FACES} from '../rig/face';
import {drawFigure} from '../rig/figure';
import {mirrorArms} from '../rig/postures';
import {drawBolt, drawDrop, drawFloorShadow} from '../rig/props/symbols';
import {drawSpoon} from '../rig/props/tableware';
import {drawScissors} from '../rig/props/toys';
import {
  createRectPath,
  drawCircle,
  drawFlatPath,
  drawPath,
  drawRect,
  drawSymmetric,
  drawTube,
  fadeGroup,
  fillCircle,
  fillEllipse,
  fillRect,
  placeGroup,
  strokePath,
  type Markup,
  type Placement,
} from '../rig/svg';
import {
  BACKDROPS,
  PORTRAIT_FRAME,
  renderCloseUp,
  renderCutout,
  renderVignette,
  WAIST_UP_FRAME,
} from './framing';
import type {Illustration} from './illustration';

function drawStethoscope(): Markup {
  return [
    strokePath(
      'M-22 -176C-40 -150 -38 -112 -26 -100M22 -176C36 -156 34 -136 30 -122',
      COLORS.charcoal,
      6,
    ),
    strokePath('M-40 -76C-44 -108 -10 -108 -12 -76', COLORS.gray, 5),
    drawCircle(30, -110, 14, COLORS.steel),
    fillCircle(30, -110, 6, COLORS.gray),
  ];
}

/** A green cross: the red one is a protected emblem. */
function drawMedicalCross(placement: Placement): string {
  return placeGroup(
    placement,
    drawCircle(0, 0, 34, COLORS.green),
    strokePath('M-20 0H20M0 -20V20', COLORS.white, 13, 'butt'),
  );
}

function drawTooth(placement: Placement): string {
  return placeGroup(
    placement,
    drawPath(
      'M0 -28C20 -42 44 -28 36 0C30 20 28 42 17 42C8 42 10 16 0 16S-8 42 -17 42C-28 42 -30 20 -36 0C-44 -28 -20 -42 0 -28Z',
      COLORS.porcelain,
    ),
  );
}

function drawPainSpot(x: number, y: number, radius: number): Markup {
  return [
    fadeGroup(0.4, fillCircle(x, y, radius, COLORS.red)),
    fadeGroup(0.8, fillCircle(x, y, radius * 0.6, COLORS.red)),
  ];
}

const FINGERNAILS: Placement[] = [
  {x: -101, y: -14, angle: -30},
  {x: -59, y: -44, angle: -13},
  {x: -11, y: -55},
  {x: 35, y: -41, angle: 13},
  {x: 74, y: 48, angle: 45},
];

export const healthIllustrations: Illustration[] = [
  {
    id: 'doctor',
    name: 'Doctor',
    tags: ['health', 'people'],
    keywords: [
      'go to the doctor',
      'see the doctor',
      'checkup',
      'check-up',
      'gp',
      'pediatrician',
    ],
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -194, size: 328},
        BACKDROPS.blue,
        drawFigure(DOCTOR, {
          face: FACES.happy,
          onTorso: [
            drawFlatPath('M-17 -160Q0 -150 17 -160L0 -112Z', COLORS.blue),
            drawStethoscope(),
          ],
        }),
        drawMedicalCross({x: 118, y: -196, scale: 0.9}),
      ),
  },
  {
    id: 'nurse',
    name: 'Nurse',
    tags: ['health', 'people'],
    keywords: ['school nurse', 'see the nurse'],
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -196, size: 340},
        BACKDROPS.green,
        drawFigure(NURSE, {
          onHead: [
            drawPath(
              'M-44 -62L-54 -104Q0 -122 54 -104L44 -62Q0 -74 -44 -62Z',
              COLORS.porcelain,
            ),
            drawMedicalCross({y: -92, scale: 0.5}),
          ],
          onTorso: drawStethoscope(),
        }),
      ),
  },
  {
    id: 'dentist',
    name: 'Dentist',
    tags: ['health', 'people'],
    keywords: [
      'go to the dentist',
      'see the dentist',
      'dental checkup',
      'open wide',
    ],
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -166, size: 410},
        BACKDROPS.blue,
        placeGroup(
          {x: -72, y: 14},
          drawFigure(ANA, {
            face: {...FACES.happy, mouth: 'wideOpen'},
            headTurn: 0.3,
            behind: drawRect(-88, -226, 176, 280, COLORS.blue, 50),
            onTorso: drawPath(
              'M-36 -114Q0 -92 36 -114L40 -44H-40Z',
              COLORS.porcelain,
            ),
          }),
        ),
        placeGroup(
          {x: 104, y: -10},
          drawFigure(DENTIST, {
            turn: -0.5,
            face: {...FACES.laughing, mouth: 'none'},
            onHead: [
              strokePath('M30 24L66 4M30 52L62 30', COLORS.white, 3),
              drawPath(
                'M-54 22Q-10 12 34 22V52Q-10 80 -54 52Z',
                COLORS.lightBlue,
              ),
            ],
            leftArm: {target: [-102, -98], hand: 'grip'},
            inHands: [
              drawTube('M-84 -92L-150 -114', COLORS.steel, 5),
              drawCircle(-154, -116, 9, COLORS.porcelain),
            ],
          }),
        ),
        drawTooth({x: -34, y: -316, scale: 1.05}),
      ),
  },
  {
    id: 'take-medicine',
    name: 'Take medicine',
    tags: ['health', 'routine'],
    keywords: ['medicine', 'medication', 'take meds', 'syrup'],
    renderSvg: () =>
      renderVignette(
        WAIST_UP_FRAME,
        BACKDROPS.green,
        drawFigure(LEO, {
          face: {...FACES.content, mouth: 'wideOpen'},
          rightArm: {
            target: [102, -122],
            elbow: [88, -62],
            hand: 'grip',
            angle: 4,
          },
          inHands: [
            drawSpoon({x: 28, y: -138, angle: -82, scale: 1.05}),
            fillEllipse(28, -139, 14, 9, COLORS.pink),
          ],
        }),
        placeGroup(
          {x: -70, y: -62},
          drawRect(-20, -66, 40, 26, COLORS.porcelain),
          drawRect(-36, -42, 72, 100, COLORS.brown, 16),
          fillRect(-36, -20, 72, 58, COLORS.white),
          drawMedicalCross({y: 9, scale: 0.66}),
        ),
      ),
  },
  {
    id: 'shot',
    name: 'Get a shot',
    tags: ['health'],
    keywords: ['shot', 'injection', 'vaccine', 'vaccination', 'jab', 'needle'],
    renderSvg: () =>
      renderVignette(
        {x: 46, y: -140, size: 344},
        BACKDROPS.blue,
        drawFigure(changeOutfit(SAM, {top: 'shortSleeves'}), {
          face: FACES.calm,
          rightArm: {target: [76, 26], elbow: [64, -46]},
        }),
        placeGroup(
          {x: 82, y: -54, angle: -30},
          strokePath('M0 0H24', COLORS.gray, 3),
          drawTube('M90 0H120M122 -13V13', COLORS.blue, 7),
          drawPath(
            createRectPath(24, -14, 72, 28, 6),
            COLORS.porcelain,
            fillRect(24, -14, 42, 28, COLORS.water),
            strokePath('M42 -14v10M56 -14v10M70 -14v10', COLORS.navy, 2.5),
          ),
          drawTube('M97 -21V21', COLORS.blue, 5),
        ),
      ),
  },
  {
    id: 'haircut',
    name: 'Haircut',
    tags: ['health', 'routine'],
    keywords: [
      'get a haircut',
      'hair cut',
      'cut hair',
      'barber',
      'hairdresser',
    ],
    renderSvg: () =>
      renderVignette(
        {x: 16, y: -176, size: 340},
        BACKDROPS.yellow,
        drawFigure(LEO, {hasLegs: false}),
        drawPath(
          'M-24 -122Q0 -108 24 -122C80 -112 104 -60 116 10H-116C-104 -60 -80 -112 -24 -122Z',
          COLORS.denim,
        ),
        drawTube('M-24 -121Q0 -106 24 -121', COLORS.porcelain, 8),
        drawScissors({x: 108, y: -250, angle: 22, scale: 1.1}),
        placeGroup(
          {x: -108, y: -226, angle: 18},
          strokePath(
            'M0 -38H18M0 -27H18M0 -16H18M0 -5H18M0 6H18M0 17H18M0 28H18M0 39H18',
            COLORS.charcoal,
            5,
          ),
          drawRect(-8, -42, 11, 84, COLORS.charcoal),
        ),
        strokePath(
          'M104 -176q12 6 6 20M124 -146q-10 10 0 20M62 -84q12 4 10 16',
          LEO.hairColor,
          5,
        ),
      ),
  },
  {
    id: 'cut-nails',
    name: 'Cut nails',
    tags: ['health', 'routine'],
    keywords: ['trim nails', 'clip nails', 'nail clippers', 'fingernails'],
    renderSvg: () =>
      renderCloseUp(
        BACKDROPS.green,
        placeGroup(
          {x: -28, y: 14},
          drawCloseUpHand(SAM, 'open', {
            x: -24,
            y: 62,
            scale: 3.7,
            isMirrored: true,
          }),
          FINGERNAILS.map(placement =>
            placeGroup(
              placement,
              fillRect(-9, -12, 18, 24, '#f6d2bd', 8),
              strokePath('M-7 -9Q0 -15 7 -9', COLORS.white, 4),
            ),
          ),
        ),
        placeGroup(
          {x: 14, y: -44, angle: -24, scale: 1.1},
          drawPath(
            'M-2 -8C-4 -24 10 -26 26 -22L126 -4V8L26 20C10 24 -4 22 -2 8L22 8V-8Z',
            COLORS.steel,
          ),
          strokePath('M40 0L104 2', COLORS.gray, 4),
          drawTube('M30 -26V24', COLORS.gray, 6),
          drawTube('M28 -26Q50 -46 108 -54', COLORS.blue, 12),
        ),
        strokePath('M-56 -86q10 -12 22 -4M-12 -114q12 -8 20 4', COLORS.gray, 4),
      ),
  },
  {
    id: 'blow-nose',
    name: 'Blow nose',
    tags: ['health'],
    keywords: ['wipe nose', 'tissue', 'use a tissue', 'runny nose', 'sneeze'],
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -156, size: 304},
        BACKDROPS.green,
        drawFigure(ANA, {
          face: {...FACES.calm, mouth: 'none'},
          ...mirrorArms({
            target: [34, -132],
            elbow: [66, -62],
            hand: 'flat',
            angle: -26,
          }),
          inHands: drawPath(
            'M0 -182C20 -180 44 -160 54 -138L36 -126L30 -100L8 -106L-10 -90L-26 -110L-50 -112C-52 -150 -22 -180 0 -182Z',
            COLORS.porcelain,
            strokePath('M0 -170V-124', COLORS.steel, 2.5),
          ),
        }),
      ),
  },
  {
    id: 'tummy-ache',
    name: 'Tummy ache',
    tags: ['health', 'feeling'],
    keywords: [
      'stomachache',
      'stomach ache',
      'belly ache',
      'tummy hurts',
      'stomach hurts',
    ],
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -130, size: 346},
        BACKDROPS.orange,
        drawFigure(changeOutfit(RAVI, {topColor: COLORS.lightBlue}), {
          face: FACES.pained,
          headTilt: 7,
          onTorso: drawPainSpot(0, -44, 38),
          ...mirrorArms({target: [36, -24], elbow: [84, -50], angle: -100}),
        }),
        drawSymmetric(drawBolt(COLORS.red, {x: 128, y: -78, angle: 44})),
      ),
  },
  {
    id: 'headache',
    name: 'Headache',
    tags: ['health', 'feeling'],
    keywords: ['head hurts', 'sore head', 'head ache'],
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -186, size: 336},
        BACKDROPS.orange,
        drawFigure(BEN, {
          face: {...FACES.pained, mouth: 'frown'},
          onHead: drawPainSpot(0, -46, 32),
          rightArm: {
            target: [56, -226],
            elbow: [116, -140],
            hand: 'flat',
            angle: -44,
          },
        }),
        drawBolt(COLORS.red, {x: -90, y: -284, angle: -50}),
        drawBolt(COLORS.red, {x: 0, y: -320, angle: -14, scale: 0.85}),
        drawBolt(COLORS.red, {x: 88, y: -290, angle: 30}),
      ),
  },
  {
    id: 'sick',
    name: 'Sick',
    tags: ['health', 'feeling'],
    keywords: ['ill', 'unwell', 'poorly', 'fever', 'temperature', 'feel sick'],
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -176, size: 304},
        BACKDROPS.green,
        drawFigure(MIA, {
          face: {...FACES.tired, mouth: 'frown'},
          hasLegs: false,
          behind: drawRect(-122, -252, 244, 150, COLORS.porcelain, 44),
          onHead: [
            drawRect(-52, -62, 104, 34, COLORS.water, 12),
            fadeGroup(0.5, fillCircle(0, 23, 10, COLORS.red)),
            drawTube('M8 46L84 62', COLORS.porcelain, 10),
            strokePath('M10 46L58 56', COLORS.red, 4),
          ],
        }),
        drawPath(
          'M-170 -70Q0 -130 170 -70V10H-170Z',
          COLORS.purple,
          strokePath('M-170 -64Q0 -124 170 -64', COLORS.white, 22),
        ),
      ),
  },
  {
    id: 'ear-defenders',
    name: 'Ear defenders',
    tags: ['health'],
    keywords: [
      'earmuffs',
      'ear muffs',
      'noise canceling headphones',
      'noise cancelling headphones',
      'wear headphones',
      'ear protection',
    ],
    renderSvg: () =>
      renderVignette(
        PORTRAIT_FRAME,
        BACKDROPS.blue,
        drawFigure({...SAM, earDefendersColor: COLORS.green}),
      ),
  },
  {
    id: 'hurt',
    name: 'Hurt',
    tags: ['health', 'feeling'],
    keywords: ['it hurts', 'ouch', 'pain', 'sore', 'hurt knee', 'fell down'],
    renderSvg: () =>
      renderCutout(
        {x: 49, y: -125, size: 361},
        drawFloorShadow(50, 34, 130),
        drawFigure(changeOutfit(LEO, {bottom: 'shorts'}), {
          turn: 0.6,
          lean: -4,
          face: FACES.sad,
          leftLeg: {knee: [72, -50], target: [108, 12]},
          rightLeg: {knee: [84, 6], target: [156, 12], footAngle: -60},
          leftArm: {target: [34, -44], elbow: [-22, -48]},
          rightArm: {target: [74, -72]},
          onHead: drawDrop({x: -20, y: 32, scale: 0.75}),
        }),
        drawPainSpot(76, -46, 24),
        drawBolt(COLORS.red, {x: 112, y: -98, angle: 20}),
        drawBolt(COLORS.red, {x: 142, y: -58, angle: 60, scale: 0.8}),
      ),
  },
];
