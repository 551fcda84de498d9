import {ANA, DENTIST, DOCTOR, LEO, NURSE, SAM} from '../../rig/cast';
import {changeOutfit} from '../../rig/character';
import {COLORS} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {drawFigure} from '../../rig/figure';
import {
  drawMedicalCross,
  drawStethoscope,
  drawTooth,
} from '../../rig/props/medical';
import {drawSpoon} from '../../rig/props/tableware';
import {
  createRectPath,
  drawCircle,
  drawFlatPath,
  drawPath,
  drawRect,
  drawTube,
  fillEllipse,
  fillRect,
  placeGroup,
  strokePath,
} from '../../rig/svg';
import {BACKDROPS, renderVignette, WAIST_UP_FRAME} from '../framing';
import type {Illustration} from '../illustration';

export const healthVisitIllustrations: Illustration[] = [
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
    // Back to front: chair, child, bib, dentist, mask, mirror, tooth.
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
            inHands: drawPath(
              'M-32 -116Q0 -92 32 -116L36 -50H-36Z',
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
              strokePath('M30 24L64 8M30 52L58 32', COLORS.white, 3),
              drawPath(
                'M-54 22Q-10 12 34 22V52Q-10 80 -54 52Z',
                COLORS.lightBlue,
              ),
            ],
            leftArm: {target: [-88, -98], hand: 'grip'},
            inHands: [
              drawTube('M-70 -92L-150 -114', COLORS.steel, 5),
              drawCircle(-154, -116, 9, COLORS.porcelain),
            ],
          }),
        ),
        drawTooth({x: -34, y: -316, scale: 1.05}),
      ),
  },
  {
    id: 'shot',
    name: 'Get a shot',
    tags: ['health'],
    keywords: ['shot', 'injection', 'vaccine', 'vaccination', 'jab', 'needle'],
    // Back to front: child, needle, plunger, barrel.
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
    id: 'take-medicine',
    name: 'Take medicine',
    tags: ['health', 'routine'],
    keywords: ['medicine', 'medication', 'take meds', 'syrup'],
    // Back to front: child, spoon, bottle.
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
];
