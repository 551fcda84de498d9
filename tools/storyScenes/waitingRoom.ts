import type {Character} from '../rig/character';
import {COLORS, getShadowColor} from '../rig/colors';
import {FACES} from '../rig/face';
import {drawFigure} from '../rig/figure';
import {createSittingPosture, mirrorArms} from '../rig/postures';
import {drawClock} from '../rig/props/furniture';
import {drawCard} from '../rig/props/rooms';
import {
  drawRect,
  drawSymmetric,
  drawTube,
  placeGroup,
  type Markup,
} from '../rig/svg';
import {drawPerson, renderRoom} from './staging';

interface WaitingRoom {
  wallColor: string;
  child: Character;
  parent: Character;
  /** What the child holds, about its center. */
  pastime: Markup;
  poster: Markup;
}

export function renderWaitingRoom({
  wallColor,
  child,
  parent,
  pastime,
  poster,
}: WaitingRoom): string {
  return renderRoom(
    {x: 0, y: -266, size: 640},
    wallColor,
    drawCard({x: -210, y: -494, scale: 1.1}, poster),
    drawClock(COLORS.orange, {x: -60, y: -510}),
    drawSymmetric(
      drawTube('M40 -130V-22M216 -130V-22', getShadowColor(COLORS.steel), 12),
      drawRect(22, -300, 212, 170, COLORS.denim, 30),
      drawRect(16, -150, 224, 34, COLORS.denim, 14),
    ),
    drawPerson(
      parent,
      {x: 128},
      {...createSittingPosture(parent), headTurn: -0.6, headTilt: -5},
    ),
    placeGroup(
      {x: -128, y: -160, scale: 0.88},
      drawFigure(child, {
        ...createSittingPosture(child),
        ...mirrorArms({target: [42, -40], elbow: [76, -50]}),
        face: FACES.focused,
        inHands: placeGroup({y: -50}, pastime),
      }),
    ),
  );
}
