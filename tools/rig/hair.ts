/** Hair, in head coordinates: the origin is the center of a face 144 wide and 142 tall. */
import {COLORS, lightenColor} from './colors';
import {
  clipGroup,
  createCirclesPath,
  createEllipsePath,
  drawFlatPath,
  drawSymmetric,
  drawTube,
  fillPath,
  placeGroup,
  strokePath,
  type Circle,
  type Markup,
} from './svg';

export type HairStyle =
  | 'short'
  | 'cropped'
  | 'curly'
  | 'bob'
  | 'long'
  | 'pigtails'
  | 'puffs'
  | 'bun'
  | 'balding'
  | 'baby';

interface HairShape {
  /** The silhouette around the skull. */
  crown: string;
  /** The lower edge of the hair across the face, from left to right. */
  hairline: string;
  /** Hair that hangs behind the head and the shoulders. */
  back?: string;
  /** The left one of a pair of hair ties. */
  tie?: string;
  highlight?: string;
  coversEars?: boolean;
  /** The crown lies within `back`, so an outline of its own would show as a seam. */
  isOutlinedByBack?: boolean;
}

const SMOOTH_CROWN = createEllipsePath(0, -14, 79, 72);
const CROWN_HIGHLIGHT = 'M-52 -56Q-40 -71 -20 -75';
const PARTED_HAIRLINE = 'L-70 8C-62 -24 -22 -28 0 -54C22 -28 62 -24 70 8';
const CURLS: Circle[] = [
  [-68, -14, 18],
  [-68, -42, 22],
  [-50, -68, 24],
  [-18, -82, 25],
  [18, -82, 25],
  [50, -68, 24],
  [68, -42, 22],
  [68, -14, 18],
  [0, -20, 68],
];

/** Returns a round puff with a scalloped edge. */
function createPuffPath(x: number, y: number): string {
  const scallops = Array.from({length: 9}, (_, index): Circle => {
    const radians = (index * 2 * Math.PI) / 9;
    return [x + 22 * Math.cos(radians), y + 22 * Math.sin(radians), 13];
  });
  return createCirclesPath([[x, y, 24], ...scallops]);
}

const HAIR_SHAPES: Record<HairStyle, HairShape> = {
  short: {
    crown:
      'M-74 14C-90 -30 -78 -66 -52 -76C-36 -96 8 -98 34 -86Q48 -88 58 -95Q62 -84 58 -74C84 -58 86 -22 74 14Z',
    hairline:
      'L-68 8Q-60 -8 -58 -32Q-38 -28 -20 -42L-22 -33Q14 -30 44 -50Q62 -32 68 8',
    highlight: 'M-50 -60Q-34 -78 -8 -80',
  },
  cropped: {
    crown: 'M-73 10C-84 -50 -58 -88 0 -88S84 -50 73 10Z',
    hairline:
      'L-68 6Q-60 -10 -58 -30Q-56 -44 -40 -45Q0 -50 40 -45Q56 -44 58 -30Q60 -10 68 6',
    highlight: 'M-48 -62Q-36 -74 -18 -77',
  },
  curly: {
    crown: createCirclesPath(CURLS),
    hairline:
      'L-70 6Q-58 -4 -60 -22Q-42 -22 -38 -40Q-22 -30 -10 -44Q4 -32 18 -44Q30 -32 42 -40Q44 -22 60 -22Q58 -4 70 6',
    highlight: 'M-62 -62q6 -14 20 -14M-28 -84q10 -12 22 -6M22 -74q12 -8 22 2',
  },
  bob: {
    crown:
      'M-86 20C-90 -52 -56 -88 0 -88S90 -52 86 20C86 50 78 68 56 68H-56C-78 68 -86 50 -86 20Z',
    hairline:
      'V70H-72Q-62 30 -62 -26Q-20 -32 20 -30L26 -46L32 -29Q48 -28 62 -26Q62 30 72 70H150',
    highlight: CROWN_HIGHLIGHT,
    coversEars: true,
  },
  long: {
    crown: 'M-79 20C-84 -52 -52 -86 0 -86S84 -52 79 20L70 60H-70Z',
    hairline:
      'V70H-76Q-64 40 -65 -4C-30 -14 6 -30 22 -54C34 -30 52 -16 65 -6Q64 40 76 70H150',
    back: 'M-85 0C-86 -56 -52 -89 0 -89S86 -56 85 0C86 40 98 66 92 92C86 116 50 118 30 110H-30C-50 118 -86 116 -92 92C-98 66 -86 40 -85 0Z',
    isOutlinedByBack: true,
    highlight: CROWN_HIGHLIGHT,
    coversEars: true,
  },
  pigtails: {
    crown: SMOOTH_CROWN,
    hairline: PARTED_HAIRLINE,
    back: 'M-66 -44C-76 -10 -80 30 -104 58C-106 40 -120 20 -116 -14C-112 -52 -84 -62 -66 -44ZM66 -44C84 -62 112 -52 116 -14C120 20 106 40 104 58C80 30 76 -10 66 -44Z',
    tie: 'M-74 -52L-82 -32',
    highlight: CROWN_HIGHLIGHT,
  },
  puffs: {
    crown: createEllipsePath(0, -12, 76, 69),
    hairline: 'L-69 8C-64 -30 -34 -46 0 -48C34 -46 64 -30 69 8',
    back: createPuffPath(-66, -70) + createPuffPath(66, -70),
    tie: 'M-44 -72L-66 -52',
    highlight: 'M-30 -64Q-20 -70 -8 -71',
  },
  bun: {
    crown: SMOOTH_CROWN,
    hairline: PARTED_HAIRLINE,
    back: createEllipsePath(0, -90, 33, 27),
    highlight: CROWN_HIGHLIGHT,
  },
  balding: {
    crown: createCirclesPath([
      [-66, -28, 17],
      [-70, -6, 14],
      [66, -28, 17],
      [70, -6, 14],
    ]),
    hairline: 'L-66 8L-58 -30L-60 -80H60L58 -30L66 8',
  },
  baby: {
    crown:
      'M-4 -48C-26 -54 -22 -84 4 -86C-4 -78 0 -74 12 -78C10 -66 -10 -68 -4 -48Z',
    hairline: 'H150',
  },
};

export function isEarCovered(style: HairStyle): boolean {
  return HAIR_SHAPES[style].coversEars ?? false;
}

export function drawBackHair(style: HairStyle, color: string): Markup {
  const {back} = HAIR_SHAPES[style];
  return back && drawFlatPath(back, color);
}

/** Draws the part of the crown that lies behind the face. */
export function drawCrown(style: HairStyle, color: string): Markup {
  const {crown, tie, isOutlinedByBack} = HAIR_SHAPES[style];
  return [
    tie && drawSymmetric(drawTube(tie, COLORS.yellow, 10)),
    !isOutlinedByBack && drawFlatPath(crown, color),
  ];
}

/** Draws the hair that overlaps the face. `offsetX` moves the hairline as the head turns. */
export function drawFringe(
  style: HairStyle,
  color: string,
  offsetX: number,
): Markup {
  const {crown, hairline, highlight} = HAIR_SHAPES[style];
  const fringe = `M-150 -130V20${hairline}L150 20V-130Z`;
  return [
    clipGroup(crown, placeGroup({x: offsetX}, fillPath(fringe, color))),
    highlight && strokePath(highlight, lightenColor(color, 0.2), 5),
  ];
}
