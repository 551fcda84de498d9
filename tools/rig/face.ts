/** Facial features, in head coordinates. */
import type {Character} from './character';
import {COLORS, darkenColor, getOutlineColor} from './colors';
import {
  clipGroup,
  createEllipsePath,
  drawFlatPath,
  drawSymmetric,
  fadeGroup,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  placeGroup,
  strokePath,
  type Markup,
} from './svg';

export type Eyes =
  'open' | 'wide' | 'closed' | 'smiling' | 'squeezed' | 'drowsy' | 'lowered';
export type Brows = 'relaxed' | 'raised' | 'worried' | 'angry';
export type Mouth =
  | 'smile'
  | 'grin'
  | 'talk'
  | 'flat'
  | 'frown'
  | 'wavy'
  | 'round'
  | 'wideOpen'
  | 'teeth'
  | 'grimace'
  | 'none';

export interface Face {
  eyes: Eyes;
  brows: Brows;
  mouth: Mouth;
}

export const FACES = {
  content: {eyes: 'open', brows: 'relaxed', mouth: 'smile'},
  happy: {eyes: 'open', brows: 'raised', mouth: 'grin'},
  laughing: {eyes: 'smiling', brows: 'raised', mouth: 'grin'},
  talking: {eyes: 'open', brows: 'raised', mouth: 'talk'},
  neutral: {eyes: 'open', brows: 'relaxed', mouth: 'flat'},
  focused: {eyes: 'lowered', brows: 'relaxed', mouth: 'smile'},
  calm: {eyes: 'closed', brows: 'relaxed', mouth: 'smile'},
  blowing: {eyes: 'closed', brows: 'raised', mouth: 'round'},
  sad: {eyes: 'open', brows: 'worried', mouth: 'frown'},
  worried: {eyes: 'open', brows: 'worried', mouth: 'wavy'},
  scared: {eyes: 'wide', brows: 'worried', mouth: 'grimace'},
  angry: {eyes: 'open', brows: 'angry', mouth: 'grimace'},
  surprised: {eyes: 'wide', brows: 'raised', mouth: 'wideOpen'},
  pained: {eyes: 'squeezed', brows: 'worried', mouth: 'grimace'},
  tired: {eyes: 'drowsy', brows: 'worried', mouth: 'flat'},
  yawning: {eyes: 'closed', brows: 'worried', mouth: 'wideOpen'},
} as const satisfies Record<string, Face>;

const EYE_X = 28;
const EYE_Y = 7;
const MOUTH_COLOR = '#64211f';
const CHEEK_COLOR = '#ff6560';
const TONGUE_COLOR = '#f2787b';

/** The left eyebrow, about the center of its eye. */
const BROW_PATHS: Record<Brows, string> = {
  relaxed: 'M-11 -21Q-1 -27 9 -23',
  raised: 'M-11 -23Q-1 -31 9 -26',
  worried: 'M-14 -18Q0 -19 11 -29',
  angry: 'M-14 -26Q2 -21 14 -11',
};

function drawPupil(y: number, radiusX: number, radiusY: number): Markup {
  return [
    fillEllipse(0, y, radiusX, radiusY, COLORS.ink),
    fillCircle(radiusX * 0.3, y - radiusY * 0.38, radiusX * 0.38, COLORS.white),
  ];
}

/** Draws an eye about its center. `outward` is -1 for the left eye and 1 for the right. */
function drawEye(eyes: Eyes, outward: number, hasEyelashes: boolean): Markup {
  const strokeLid = (path: string) => strokePath(path, COLORS.ink, 4.2);
  const eyelash =
    hasEyelashes &&
    strokePath(`M${6 * outward} -4l${6.5 * outward} -4`, COLORS.ink, 3);
  switch (eyes) {
    case 'open':
      return [eyelash, drawPupil(0, 8.6, 11)];
    case 'lowered':
      return placeGroup({y: 4}, eyelash, drawPupil(0, 8.2, 9.4));
    case 'wide':
      return [
        strokePath(createEllipsePath(0, 0, 13, 15), COLORS.ink, 3),
        fillEllipse(0, 0, 13, 15, COLORS.white),
        drawPupil(0, 6.5, 7.5),
      ];
    case 'closed':
      return strokeLid('M-11 1Q0 11 11 1');
    case 'smiling':
      return strokeLid('M-11 4Q0 -10 11 4');
    case 'squeezed':
      return strokeLid(
        `M${10 * outward} -7L${-8 * outward} 1L${10 * outward} 7`,
      );
    case 'drowsy':
      return [
        fillPath('M-8 1a8 9 0 0 0 16 0Z', COLORS.ink),
        strokeLid(`M${-11 * outward} -1Q0 -1 ${12 * outward} 4`),
      ];
  }
}

function drawOpenMouth(path: string, ...contents: Markup[]): Markup {
  return [
    strokePath(path, MOUTH_COLOR, 3),
    fillPath(path, MOUTH_COLOR),
    clipGroup(path, contents),
  ];
}

function drawMouth(mouth: Mouth): Markup {
  const strokeLips = (path: string) => strokePath(path, MOUTH_COLOR, 4.4);
  const upperTeeth = fillRect(-30, 30, 60, 12, COLORS.white);
  switch (mouth) {
    case 'smile':
      return strokeLips('M-17 39Q0 54 17 39');
    case 'flat':
      return strokeLips('M-11 45H11');
    case 'frown':
      return strokeLips('M-17 51Q0 34 17 51');
    case 'wavy':
      return strokeLips('M-17 48q5.5 -8 11.3 -3t11.4 0t11.3 3');
    case 'grin':
      return drawOpenMouth(
        'M-21 35Q0 39 21 35C20 66 -20 66 -21 35Z',
        fillEllipse(0, 58, 13, 9, TONGUE_COLOR),
        upperTeeth,
      );
    case 'talk':
      return drawOpenMouth(
        'M-13 39Q0 41 13 39C13 59 -13 59 -13 39Z',
        fillEllipse(0, 55, 9, 6, TONGUE_COLOR),
      );
    case 'round':
      return drawOpenMouth(createEllipsePath(0, 45, 6, 7));
    case 'wideOpen':
      return drawOpenMouth(
        createEllipsePath(0, 47, 13, 14),
        fillEllipse(0, 60, 11, 8, TONGUE_COLOR),
      );
    case 'teeth':
      return drawOpenMouth(
        'M-26 33Q0 37 26 33C26 66 -26 66 -26 33Z',
        fillRect(-30, 30, 60, 32, COLORS.white),
        strokePath(
          'M-26 45Q0 49 26 45M-12 34V58M0 34V60M12 34V58',
          COLORS.steel,
          1.4,
        ),
      );
    case 'grimace':
      return drawOpenMouth(
        'M-20 53C-24 31 24 31 20 53Q0 50 -20 53Z',
        fillRect(-30, 30, 60, 30, COLORS.white),
        strokePath('M-22 45Q0 43 22 45', COLORS.steel, 1.6),
      );
    case 'none':
      return false;
  }
}

function drawGlasses(color: string): Markup {
  const lens = createEllipsePath(-EYE_X, EYE_Y, 21, 19);
  return [
    drawSymmetric(strokePath(`${lens}M-49 3l-4 -1`, color, 4)),
    strokePath('M-7 4Q0 0 7 4', color, 4),
  ];
}

export function drawCheeks(): Markup {
  return fadeGroup(
    0.3,
    drawSymmetric(fillEllipse(-44, 31, 13, 9, CHEEK_COLOR)),
  );
}

export function drawFace(
  character: Character,
  {eyes, brows, mouth}: Face,
): Markup {
  const {skinColor, hairColor, glassesColor, facialHair} = character;
  const creaseColor = darkenColor(skinColor, 0.28);
  return [
    character.hasFreckles &&
      drawSymmetric(
        strokePath('M-50 26h0.1M-42 30h0.1M-40 23h0.1', creaseColor, 3.2),
      ),
    character.hasWrinkles && [
      drawSymmetric(strokePath('M-22 33Q-31 40 -29 50', creaseColor, 2.4)),
      strokePath('M-16 -32Q0 -36 16 -32', creaseColor, 2.4),
    ],
    [-1, 1].map(outward =>
      placeGroup(
        {x: outward * EYE_X, y: EYE_Y},
        drawEye(eyes, outward, character.hasEyelashes ?? false),
      ),
    ),
    drawSymmetric(
      placeGroup(
        {x: -EYE_X, y: EYE_Y},
        strokePath(BROW_PATHS[brows], getOutlineColor(hairColor), 4.4),
      ),
    ),
    strokePath('M-6 24Q0 30 6 24', darkenColor(skinColor, 0.34), 3.6),
    drawMouth(mouth),
    facialHair === 'mustache' &&
      drawSymmetric(
        drawFlatPath(
          'M0 33C-10 28 -24 32 -28 42C-16 44 -6 42 0 37Z',
          hairColor,
        ),
      ),
    glassesColor && drawGlasses(glassesColor),
  ];
}
