import {
  BACKDROPS,
  renderVignette,
  type Frame,
} from '../../illustrations/framing';
import type {Illustration} from '../../illustrations/illustration';
import {KAI, MIA, SAM, TEACHER} from '../../rig/cast';
import type {Character} from '../../rig/character';
import {COLORS, lightenColor} from '../../rig/colors';
import {RIGHT} from '../../rig/pose';
import {createWalkingPosture} from '../../rig/postures';
import {drawTree, GRASS_COLOR} from '../../rig/props/nature';
import {
  drawCheckBadge,
  drawEmphasis,
  drawSoundWaves,
} from '../../rig/props/symbols';
import {
  createEllipsePath,
  drawCircle,
  drawRect,
  drawSymmetric,
  fillCircle,
  fillRect,
  placeGroup,
  strokePath,
  type Markup,
  type Placement,
} from '../../rig/svg';
import {drawPerson, renderOutdoors, renderRoom} from '../staging';

const ALARM_FRAME: Frame = {x: 0, y: 0, size: 380};
const CLASS_FRAME: Frame = {x: 0, y: -270, size: 720};
const PUPILS: Character[] = [
  KAI,
  {...SAM, earDefendersColor: COLORS.green},
  MIA,
];

const ALARM = [
  drawRect(-50, 20, 100, 116, COLORS.red, 14),
  drawCircle(0, -44, 86, COLORS.red),
  strokePath(createEllipsePath(0, -44, 58), lightenColor(COLORS.red, 0.35), 5),
  drawCircle(0, -44, 20, COLORS.steel),
];

function drawAlarmLight(color: string): Markup {
  return drawRect(-32, 66, 64, 48, color, 12);
}

function drawExitSign(placement: Placement): string {
  return placeGroup(
    placement,
    drawRect(-80, -38, 160, 76, COLORS.darkGreen, 10),
    fillCircle(-28, -21, 8, COLORS.white),
    strokePath(
      'M-32 -8L-40 8L-26 16V28M-40 8L-48 22H-60M-54 -2L-46 -10H-32L-22 0H-12',
      COLORS.white,
      7,
    ),
    strokePath('M12 0H58M42 -17L59 0L42 17', COLORS.white, 9),
  );
}

export const fireDrillScenes: Illustration[] = [
  {
    id: 'fire-alarm',
    name: 'Fire alarm',
    tags: ['school'],
    keywords: ['fire drill', 'fire bell'],
    renderSvg: () =>
      renderVignette(
        ALARM_FRAME,
        BACKDROPS.orange,
        ALARM,
        drawAlarmLight(COLORS.yellow),
        drawSymmetric(
          drawSoundWaves(COLORS.red, {x: 104, y: -44, scale: 1.35}),
          drawEmphasis('#ffb020', {x: 62, y: 92, angle: 90}),
        ),
      ),
  },
  {
    id: 'fire-drill-line',
    name: 'Fire drill line',
    tags: ['school'],
    keywords: ['follow the exit sign'],
    // Back to front: doorway, the view through it, sign, teacher, children.
    renderSvg: () =>
      renderRoom(
        CLASS_FRAME,
        COLORS.cream,
        drawRect(106, -490, 224, 436, COLORS.wood),
        fillRect(122, -474, 192, 420, BACKDROPS.blue),
        fillRect(122, -170, 192, 116, GRASS_COLOR),
        drawExitSign({x: 218, y: -548, scale: 1.1}),
        drawPerson(
          TEACHER,
          {x: 214, y: -10, scale: 0.76},
          {...createWalkingPosture(TEACHER, RIGHT, 0.2), headTurn: -0.5},
        ),
        PUPILS.map((pupil, index) =>
          drawPerson(
            pupil,
            {x: -256 + index * 152, y: 20, scale: 0.74},
            createWalkingPosture(pupil, RIGHT, 0.25 + index / 2),
          ),
        ),
      ),
  },
  {
    id: 'fire-drill-outside',
    name: 'Fire drill meeting place',
    tags: ['school'],
    keywords: ['assembly point'],
    renderSvg: () =>
      renderOutdoors(
        CLASS_FRAME,
        drawTree({x: -150, y: -50, scale: 2.1}),
        PUPILS.map((pupil, index) =>
          drawPerson(
            pupil,
            {x: -262 + index * 146, y: 30, scale: 0.74},
            {turn: 0.4},
          ),
        ),
        drawPerson(
          TEACHER,
          {x: 228, y: 30, scale: 0.92},
          {
            turn: -0.4,
            leftArm: {target: [-78, -70], hand: 'grip'},
            rightArm: {target: [22, -60], hand: 'grip'},
            inHands: placeGroup(
              {x: -28, y: -80, angle: -6},
              drawRect(-46, -60, 92, 120, COLORS.brown, 8),
              fillRect(-37, -48, 74, 99, COLORS.white),
              drawRect(-18, -66, 36, 18, COLORS.steel),
              [-26, 2, 30].map(y => [
                strokePath(`M-26 ${y}l6 7l11 -14`, COLORS.green, 5),
                strokePath(`M2 ${y}h24`, COLORS.gray, 4),
              ]),
            ),
          },
        ),
      ),
  },
  {
    id: 'fire-alarm-off',
    name: 'Fire alarm stops',
    tags: ['school'],
    keywords: ['all clear'],
    renderSvg: () =>
      renderVignette(
        ALARM_FRAME,
        BACKDROPS.green,
        ALARM,
        drawAlarmLight(COLORS.porcelain),
        drawCheckBadge({x: 92, y: 62, scale: 1.25}),
      ),
  },
];
