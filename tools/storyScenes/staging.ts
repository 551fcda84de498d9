/** The layouts of a scene with a floor. The floor is at y = 0, so what stands on it has a negative y. */
import {renderCutout, type Frame} from '../illustrations/framing';
import type {Character} from '../rig/character';
import {darkenColor} from '../rig/colors';
import {drawPose, getHipHeight, type FigureLayers} from '../rig/figure';
import {createPose, type PoseOptions} from '../rig/pose';
import {GRASS_COLOR} from '../rig/props/nature';
import {drawFloorShadow} from '../rig/props/symbols';
import {
  clipGroup,
  createRectPath,
  fillPath,
  fillRect,
  placeGroup,
  strokePath,
  type Markup,
} from '../rig/svg';

export type FigureOptions = PoseOptions & FigureLayers;

/** The smallest frames that hold a standing adult and a standing child. */
export const ADULT_FRAME: Frame = {x: 0, y: -282, size: 680};
export const CHILD_FRAME: Frame = {x: 0, y: -226, size: 560};

const HORIZON_Y = -56;
const FLOOR_COLOR = '#efd3a4';
const SKY_COLOR = '#d4ecfb';
const PANEL_SIZE_RATIO = 0.964;

function renderPanel(
  frame: Frame,
  wallColor: string,
  floorColor: string,
  content: Markup,
): string {
  const size = frame.size * PANEL_SIZE_RATIO;
  const left = frame.x - size / 2;
  const panel = createRectPath(
    left,
    frame.y - size / 2,
    size,
    size,
    size * 0.09,
  );
  return renderCutout(
    frame,
    strokePath(panel, darkenColor(wallColor, 0.14), size * 0.018),
    fillPath(panel, wallColor),
    clipGroup(
      panel,
      fillRect(left, HORIZON_Y, size, size, floorColor),
      content,
    ),
  );
}

/** Renders `content` on a rounded square with a wall and a floor. */
export function renderRoom(
  frame: Frame,
  wallColor: string,
  ...content: Markup[]
): string {
  return renderPanel(frame, wallColor, FLOOR_COLOR, content);
}

/** Renders `content` on a rounded square with a sky and grass. */
export function renderOutdoors(frame: Frame, ...content: Markup[]): string {
  return renderPanel(frame, SKY_COLOR, GRASS_COLOR, content);
}

/** Draws a figure whose lower foot rests on the floor at (`x`, `y`). */
export function drawPerson(
  character: Character,
  {x, y = 0, scale = 1}: {x: number; y?: number; scale?: number},
  options: FigureOptions = {},
): string {
  const pose = createPose(character, options);
  return placeGroup(
    {x, y, scale},
    drawFloorShadow(0, -2, 74),
    placeGroup({y: -getHipHeight(pose)}, drawPose(character, pose, options)),
  );
}
