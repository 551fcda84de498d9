import {ANA, BEN, LEO, MIA, RAVI} from '../../rig/cast';
import {changeOutfit} from '../../rig/character';
import {COLORS} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {drawFigure} from '../../rig/figure';
import {mirrorArms} from '../../rig/postures';
import {drawBolt, drawDrop, drawFloorShadow} from '../../rig/props/symbols';
import {
  drawPath,
  drawRect,
  drawSymmetric,
  drawTube,
  fadeGroup,
  fillCircle,
  strokePath,
  type Markup,
} from '../../rig/svg';
import {BACKDROPS, renderCutout, renderVignette} from '../framing';
import type {Illustration} from '../illustration';

function drawPainSpot(x: number, y: number, radius: number): Markup {
  return [
    fadeGroup(0.4, fillCircle(x, y, radius, COLORS.red)),
    fadeGroup(0.8, fillCircle(x, y, radius * 0.6, COLORS.red)),
  ];
}

export const symptomIllustrations: Illustration[] = [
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
    // Back to front: pillow, child, cold cloth, red nose, thermometer, blanket.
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
