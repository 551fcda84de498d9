/** Hands, drawn about the center of the palm with the fingers up and the thumb on the left. */
import {getOutlineColor} from './colors';
import {fillPath, strokePath, type Markup} from './svg';

export type HandShape =
  'relaxed' | 'open' | 'flat' | 'grip' | 'point' | 'thumbUp' | 'none';

/** The distance from the wrist to the center of the palm. */
export const PALM_OFFSET = 15;

const PALM = 'M-15 -9Q0 -14 15 -8C17 4 15 12 10 18H-10C-15 12 -17 4 -15 -9Z';
const PALM_EDGES = 'M15 -8C17 4 15 12 10 17M-10 17C-15 12 -17 4 -15 -9';
const FINGER_WIDTH = 8;
const THUMB_WIDTH = 9.5;
const HAND_OUTLINE_WIDTH = 1.8;

interface Digits {
  /** From the little finger to the index finger. */
  fingers: string[];
  thumb: string;
  /** A line where the thumb folds over the palm. */
  crease?: string;
}

const CURLED_FINGERS = [
  'M11.5 -4V-11',
  'M4 -4V-14',
  'M-4 -4V-15',
  'M-11.5 -4V-14',
];

const DIGITS: Record<Exclude<HandShape, 'none'>, Digits> = {
  relaxed: {
    fingers: [
      'M11 -4L11 -17',
      'M4 -4L3.5 -22',
      'M-3.5 -4L-4 -24',
      'M-11 -4L-11.5 -21',
    ],
    thumb: 'M-9 8Q-18 3 -20 -7',
  },
  open: {
    fingers: [
      'M11 -4L21 -21',
      'M4 -6L9.5 -29',
      'M-3 -6L-3.5 -32',
      'M-10.5 -5L-16 -28',
    ],
    thumb: 'M-8 9Q-19 6 -27 -4',
  },
  flat: {
    fingers: [
      'M11.5 -4L12.5 -22',
      'M4 -4L4.5 -29',
      'M-3.5 -4V-32',
      'M-11 -4L-11.5 -28',
    ],
    thumb: 'M-8 9Q-19 4 -22 -8',
  },
  grip: {fingers: CURLED_FINGERS, thumb: 'M-9 8Q-19 3 -18 -6'},
  point: {
    fingers: [...CURLED_FINGERS.slice(0, 3), 'M-11.5 -4L-14 -34'],
    thumb: 'M-8 10Q-13 6 -12 0',
    crease: 'M-15 -2Q-6 -6 1 -2Q3 4 -6 6',
  },
  thumbUp: {fingers: CURLED_FINGERS, thumb: 'M-8 6Q-20 2 -32 5'},
};

/** `magnification` is the scale of a close-up, whose outline must not grow with it. */
export function drawHand(
  shape: HandShape,
  skinColor: string,
  magnification = 1,
): Markup {
  if (shape === 'none') {
    return false;
  }
  const {fingers, thumb, crease} = DIGITS[shape];
  const outlineColor = getOutlineColor(skinColor);
  const outlineWidth = HAND_OUTLINE_WIDTH / Math.sqrt(magnification);
  const drawDigit = (path: string, width: number) => [
    strokePath(path, outlineColor, width + 2 * outlineWidth),
    strokePath(path, skinColor, width),
  ];
  return [
    strokePath(PALM_EDGES, outlineColor, 2 * outlineWidth, 'butt'),
    fingers.map(finger => drawDigit(finger, FINGER_WIDTH)),
    drawDigit(thumb, THUMB_WIDTH),
    fillPath(PALM, skinColor),
    crease && strokePath(crease, outlineColor, outlineWidth),
  ];
}
