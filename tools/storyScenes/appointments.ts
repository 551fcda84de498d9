import type {Character} from '../rig/character';
import {COLORS, getShadowColor} from '../rig/colors';
import {FACES} from '../rig/face';
import {drawFigure} from '../rig/figure';
import {RIGHT} from '../rig/pose';
import {
  createSittingPosture,
  createWalkingPosture,
  mirrorArms,
} from '../rig/postures';
import {drawClock} from '../rig/props/furniture';
import {drawCard} from '../rig/props/rooms';
import {drawCheckBadge} from '../rig/props/symbols';
import {
  drawCircle,
  drawRect,
  drawSymmetric,
  drawTube,
  fillRect,
  placeGroup,
  type Markup,
} from '../rig/svg';
import {drawPerson, renderOutdoors, renderRoom} from './staging';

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

interface Departure {
  child: Character;
  parent: Character;
  /** The sign over the door of the practice, about its center. */
  sign: Markup;
}

/** A child and a parent walk away from a practice, hand in hand. */
export function renderDeparture({child, parent, sign}: Departure): string {
  return renderOutdoors(
    {x: 0, y: -290, size: 720},
    fillRect(-360, -56, 720, 140, '#dde3ea'),
    drawRect(-380, -590, 270, 538, COLORS.cream),
    drawRect(-310, -400, 150, 348, COLORS.teal),
    drawRect(-292, -380, 114, 180, COLORS.lightBlue),
    drawCircle(-182, -166, 8, COLORS.yellow),
    drawCard({x: -235, y: -490, scale: 1.1}, sign),
    drawCheckBadge({x: -166, y: -540, scale: 0.8}),
    drawPerson(
      parent,
      {x: 190, y: 20, scale: 0.92},
      {
        ...createWalkingPosture(parent, RIGHT, 0.25),
        headTurn: -0.5,
        leftArm: {target: [-104, 0]},
      },
    ),
    drawPerson(
      child,
      {x: -4, y: 20, scale: 0.84},
      {
        ...createWalkingPosture(child, RIGHT, 0.25),
        turn: 0.5,
        face: FACES.happy,
        leftArm: {target: [-66, 6]},
        rightArm: {target: [112, -102], hand: 'grip'},
      },
    ),
  );
}
