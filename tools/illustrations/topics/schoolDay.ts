import {ANA, BEN, IVY, KAI, LEO, MIA, SAM, TEACHER} from '../../rig/cast';
import {COLORS} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {drawFigure} from '../../rig/figure';
import {RIGHT} from '../../rig/pose';
import {
  createCrossLeggedPosture,
  createSittingPosture,
  createWalkingPosture,
  mirrorArms,
} from '../../rig/postures';
import {
  drawChalkboard,
  drawClock,
  drawFrontChair,
  drawTable,
} from '../../rig/props/furniture';
import {drawGrass} from '../../rig/props/nature';
import {drawFloorShadow, drawGlyph} from '../../rig/props/symbols';
import {drawBackpack, drawOpenBook} from '../../rig/props/toys';
import {
  clipGroup,
  createEllipsePath,
  createRectPath,
  drawEllipse,
  drawFlatPath,
  drawPath,
  drawRect,
  drawSymmetric,
  fillRect,
  placeGroup,
  strokePath,
  type Markup,
  type Placement,
} from '../../rig/svg';
import {renderCutout} from '../framing';
import type {Illustration} from '../illustration';

function drawSchoolBuilding(placement: Placement): string {
  return placeGroup(
    placement,
    strokePath('M0 -250V-312', COLORS.gray, 5),
    drawFlatPath('M2 -312L48 -297L2 -280Z', COLORS.yellow),
    drawRect(-106, -140, 212, 140, '#e98a62'),
    drawRect(-114, -152, 228, 18, COLORS.navy),
    drawRect(-46, -206, 92, 206, '#f2a477'),
    drawPath('M-60 -204L0 -256L60 -204Z', COLORS.navy),
    drawClock(COLORS.porcelain, {y: -172, scale: 0.6}),
    drawChalkboard(170, 76, {y: -108, scale: 0.68}, drawAlphabet(COLORS.white)),
    drawPath('M-26 0V-42A26 26 0 0 1 26 -42V0Z', COLORS.denim),
    drawSymmetric(
      drawRect(66, -118, 28, 36, COLORS.lightBlue),
      drawRect(66, -62, 28, 36, COLORS.lightBlue),
    ),
  );
}

function drawAlphabet(color: string): Markup {
  return (['A', 'B', 'C'] as const).map((letter, index) =>
    drawGlyph(letter, color, {x: (index - 1) * 46}),
  );
}

export const schoolDayIllustrations: Illustration[] = [
  {
    id: 'go-to-school',
    name: 'Go to school',
    tags: ['school', 'routine'],
    keywords: [
      'walk to school',
      'leave for school',
      'school time',
      'arrive at school',
    ],
    renderSvg: () =>
      renderCutout(
        {x: 119, y: -71, size: 496},
        drawGrass(110, 118, 226),
        drawSchoolBuilding({x: 216, y: 110, scale: 1.18}),
        drawFigure(ANA, {
          ...createWalkingPosture(ANA, RIGHT, 0.25),
          face: FACES.happy,
          behind: drawBackpack(COLORS.red, {x: -56, y: -62, scale: 0.8}),
          inHands: strokePath('M-30 -118Q4 -122 2 -92', COLORS.red, 9),
        }),
      ),
  },
  {
    id: 'classroom',
    name: 'Classroom',
    tags: ['school', 'place'],
    keywords: ['class', 'go to class', 'lesson', 'my classroom'],
    // Back to front: wall, floor, board, teacher, children at desks.
    renderSvg: () =>
      renderCutout(
        {x: 0, y: 0, size: 469},
        drawRect(-220, -210, 440, 420, COLORS.cream, 36),
        clipGroup(
          createRectPath(-220, -210, 440, 420, 36),
          fillRect(-220, 100, 440, 120, '#efd3a4'),
        ),
        drawChalkboard(
          270,
          150,
          {x: -56, y: -112},
          placeGroup({scale: 1.4}, drawAlphabet(COLORS.white)),
        ),
        placeGroup(
          {x: 146, y: 10, scale: 0.56},
          drawFigure(TEACHER, {
            face: FACES.happy,
            headTurn: -0.3,
            leftArm: {target: [-150, -226], hand: 'flat'},
          }),
        ),
        [
          {child: SAM, x: -138},
          {child: MIA, x: 4},
        ].map(({child, x}) =>
          placeGroup(
            {x, y: 136, scale: 0.56},
            drawFigure(child, {
              ...createSittingPosture(child),
              ...mirrorArms({target: [26, -40], elbow: [70, -44]}),
              headTurn: 0.4,
              behind: drawFrontChair(COLORS.blue),
              underArms: drawTable(220, 134, {y: -32}),
            }),
          ),
        ),
      ),
  },
  {
    id: 'circle-time',
    name: 'Circle time',
    tags: ['school'],
    keywords: [
      'carpet time',
      'group time',
      'morning meeting',
      'sit on the carpet',
      'sit on the rug',
    ],
    // Back to front: rug, teacher, children.
    renderSvg: () =>
      renderCutout(
        {x: 0, y: -53, size: 627},
        drawEllipse(0, 60, 296, 168, COLORS.lightBlue),
        strokePath(createEllipsePath(0, 60, 266, 142), COLORS.white, 9),
        placeGroup(
          {y: -44, scale: 0.82},
          drawFigure(TEACHER, {
            ...createCrossLeggedPosture(TEACHER),
            ...mirrorArms({target: [74, -70], elbow: [86, -90]}),
            face: FACES.happy,
            inHands: drawOpenBook(COLORS.red, {y: -76}),
          }),
        ),
        [
          {child: SAM, x: -204, y: 60},
          {child: ANA, x: 204, y: 60},
          {child: IVY, x: -82, y: 176},
          {child: KAI, x: 82, y: 176},
        ].map(({child, x, y}) =>
          placeGroup(
            {x, y, scale: 0.64},
            drawFigure(child, {
              ...createCrossLeggedPosture(child),
              headTurn: -0.6 * Math.sign(x),
            }),
          ),
        ),
      ),
  },
  {
    id: 'line-up',
    name: 'Line up',
    tags: ['school'],
    keywords: [
      'stand in line',
      'wait in line',
      'get in line',
      'queue',
      'lining up',
    ],
    // Back to front: children, arrow.
    renderSvg: () =>
      renderCutout(
        {x: 7, y: -38, size: 573},
        [LEO, BEN, MIA].map((child, index) =>
          placeGroup(
            {x: (index - 1) * 186},
            drawFloorShadow(6, 140, 62),
            drawFigure(child, {turn: RIGHT}),
          ),
        ),
        drawPath('M-240 172H206V154L256 184L206 214V196H-240Z', COLORS.green),
      ),
  },
];
