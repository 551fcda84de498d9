/** Backgrounds in stage coordinates. They are pale, so that the figures stand out. */
import {drawSun, drawTree} from '../rig/props/nature';
import {drawPlant, drawWindow} from '../rig/props/rooms';
import {
  createCirclesPath,
  fillEllipse,
  fillPath,
  fillRect,
  placeGroup,
  type Markup,
} from '../rig/svg';

/** The y at which the floor meets the wall. */
const HORIZON_Y = -84;

export const WALL_COLORS = {
  cream: '#fdf3dc',
  mint: '#e6f4e6',
  peach: '#fdeadb',
  lilac: '#f0ebfa',
} as const;

function fillBelow(y: number, color: string): string {
  return fillRect(-1000, y, 2000, 1000, color);
}

function drawCloud(x: number, y: number): string {
  const puffs = createCirclesPath([
    [-36, 6, 22],
    [0, -6, 34],
    [38, 6, 22],
  ]);
  return placeGroup(
    {x, y},
    fillPath(puffs, '#ffffff'),
    fillRect(-36, 6, 74, 22, '#ffffff'),
  );
}

export function drawRoom(
  wallColor: string,
  {windowX, plantX}: {windowX?: number; plantX?: number},
): Markup {
  return [
    fillBelow(-700, wallColor),
    fillBelow(HORIZON_Y - 20, '#fffdf8'),
    fillBelow(HORIZON_Y, '#efd8b0'),
    windowX !== undefined &&
      drawWindow(
        {x: windowX, y: -370, scale: 0.9},
        drawCloud(-30, -30),
        fillEllipse(40, 110, 170, 66, '#bfe5a6'),
      ),
    plantX !== undefined &&
      drawPlant({x: plantX, y: HORIZON_Y + 26, scale: 0.9}),
  ];
}

export function drawPark({sunX, treeX}: {sunX: number; treeX: number}): Markup {
  return [
    fillBelow(-700, '#dff1fc'),
    drawSun({x: sunX, y: -450, scale: 0.9}),
    fillEllipse(-380, HORIZON_Y, 520, 90, '#cfebbc'),
    fillEllipse(420, HORIZON_Y, 460, 64, '#cfebbc'),
    fillBelow(HORIZON_Y, '#b9e29c'),
    drawTree({x: treeX, y: HORIZON_Y + 8, scale: 0.7}),
  ];
}
