/** The three layouts of an illustration: a cutout, a vignette and a close-up. */
import {darkenColor} from '../rig/colors';
import {
  clipGroup,
  createDocument,
  createEllipsePath,
  createRectPath,
  fillPath,
  placeGroup,
  strokePath,
  type Markup,
} from '../rig/svg';
import {ILLUSTRATION_SIZE} from './illustration';

/** The square of the drawing that the picture shows: its center and the length of its side. */
export interface Frame {
  x: number;
  y: number;
  size: number;
}

/** Frames of a child whose hips are at the origin. */
export const PORTRAIT_FRAME: Frame = {x: 0, y: -168, size: 290};
export const WAIST_UP_FRAME: Frame = {x: 0, y: -142, size: 336};
export const TABLE_FRAME: Frame = {x: 0, y: -121, size: 380};
const CLOSE_UP_FRAME: Frame = {x: 0, y: 0, size: 360};

export const BACKDROPS = {
  blue: '#d4ecfb',
  green: '#daf2d6',
  yellow: '#fff0c2',
  orange: '#ffe2c7',
  red: '#ffd9d6',
  purple: '#e8e0fa',
} as const;

const DISC_RADIUS_RATIO = 0.482;
const RIM_WIDTH_RATIO = 0.009;

function createDiscPath({x, y, size}: Frame): string {
  return createEllipsePath(x, y, size * DISC_RADIUS_RATIO);
}

/** The rim keeps a white object that the disc crops from merging with the page. */
function drawDisc(frame: Frame, color: string): Markup {
  const disc = createDiscPath(frame);
  return [
    strokePath(disc, darkenColor(color, 0.1), 2 * RIM_WIDTH_RATIO * frame.size),
    fillPath(disc, color),
  ];
}

/** Renders `content` alone, like an emoji. */
export function renderCutout(
  {x, y, size}: Frame,
  ...content: Markup[]
): string {
  const center = ILLUSTRATION_SIZE / 2;
  return createDocument(
    ILLUSTRATION_SIZE,
    ILLUSTRATION_SIZE,
    placeGroup(
      {x: center, y: center, scale: ILLUSTRATION_SIZE / size},
      placeGroup({x: -x, y: -y}, content),
    ),
  );
}

/** Renders `content` on a disc that crops it below and lets it overflow above. */
export function renderVignette(
  frame: Frame,
  backdrop: string,
  ...content: Markup[]
): string {
  const {x, y, size} = frame;
  const upperHalf = createRectPath(x - size / 2, y - size / 2, size, size / 2);
  return renderCutout(
    frame,
    drawDisc(frame, backdrop),
    clipGroup(createDiscPath(frame) + upperHalf, content),
  );
}

/** Renders `content` inside a disc of radius 174 about the origin. */
export function renderCloseUp(backdrop: string, ...content: Markup[]): string {
  const disc = createDiscPath(CLOSE_UP_FRAME);
  return renderCutout(
    CLOSE_UP_FRAME,
    drawDisc(CLOSE_UP_FRAME, backdrop),
    clipGroup(disc, content),
  );
}
