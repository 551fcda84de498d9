import {IVY, RAVI, ZOE} from '../../rig/cast';
import {COLORS} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {RIGHT} from '../../rig/pose';
import {drawTable} from '../../rig/props/furniture';
import {drawMusicNote, drawThoughtBubble} from '../../rig/props/symbols';
import {drawApple} from '../../rig/props/tableware';
import {fillEllipse, type Markup} from '../../rig/svg';
import {
  createActor,
  drawActor,
  drawGrip,
  type Actor,
  type Move,
} from '../actor';
import type {Clip} from '../clip';
import {gripAt, repeatMoves} from '../gestures';
import {drawMarker, showDuring} from '../overlays';
import {drawRoom, WALL_COLORS} from '../settings';
import {createTrack, followHand, restAt, type Track} from '../track';

const [FIRST_X, SECOND_X, THIRD_X] = [190, -20, -230];
const EXIT_X = 750;
const HIP_HEIGHT = 140;
const APPLE_Y = -196;
const GRIP_DISTANCE = 24;

/** An apple on the table, and the time at which a child reaches for it. */
interface Pickup {
  atSec: number;
  appleX: number;
}

const PICKUPS = {
  ivy: {atSec: 7, appleX: 282},
  zoe: {atSec: 15, appleX: 328},
  ravi: {atSec: 21, appleX: 364},
} satisfies Record<string, Pickup>;

function createPickupMoves({atSec, appleX}: Pickup): Move[] {
  const reach = appleX - FIRST_X - GRIP_DISTANCE;
  return [
    {atSec, lean: reach / 12, rightArm: gripAt(reach, APPLE_Y + HIP_HEIGHT)},
    {atSec: atSec + 1, lean: 0, face: FACES.happy, rightArm: gripAt(92, -92)},
  ];
}

function createAppleTrack(child: Actor, {atSec, appleX}: Pickup): Track {
  return createTrack(restAt(appleX, APPLE_Y), [
    {atSec: atSec + 0.8, to: followHand(child, 'rightArm', [GRIP_DISTANCE, 0])},
  ]);
}

const ivy = createActor({
  character: IVY,
  x: FIRST_X,
  pose: {turn: RIGHT},
  moves: [...createPickupMoves(PICKUPS.ivy), {atSec: 9, walkToX: EXIT_X}],
});

const zoe = createActor({
  character: ZOE,
  x: SECOND_X,
  pose: {turn: RIGHT},
  moves: [
    {atSec: 10.4, walkToX: FIRST_X},
    ...createPickupMoves(PICKUPS.zoe),
    {atSec: 17, walkToX: EXIT_X},
  ],
});

const ravi = createActor({
  character: RAVI,
  x: -510,
  pose: {turn: 0.5},
  moves: [
    {atSec: 1.2, walkToX: THIRD_X},
    {atSec: 11.6, walkToX: SECOND_X},
    ...repeatMoves(
      {atSec: 14.2, durationSec: 0.9, count: 4},
      {face: FACES.calm, lean: -8},
      {lean: 1},
    ),
    {atSec: 17.8, durationSec: 0.5, lean: 0, face: FACES.content},
    {atSec: 19.2, walkToX: FIRST_X},
    ...createPickupMoves(PICKUPS.ravi),
    {atSec: 23, turn: 0.2, face: FACES.laughing, rightArm: gripAt(106, -120)},
  ],
});

/** From the back of the line, so that a child who leaves passes in front of the other apples. */
const QUEUE = [
  {child: ravi, pickup: PICKUPS.ravi},
  {child: zoe, pickup: PICKUPS.zoe},
  {child: ivy, pickup: PICKUPS.ivy},
];

function drawChildWithApple(
  {child, pickup}: (typeof QUEUE)[number],
  timeSec: number,
): Markup {
  const apple = drawApple({
    ...createAppleTrack(child, pickup)(timeSec),
    scale: 0.8,
  });
  return [drawActor(child(timeSec)), apple, drawGrip(child(timeSec))];
}

export const waitingInLine: Clip = {
  id: 'waiting-in-line',
  title: 'Waiting in line',
  durationSec: 26,
  posterSec: 4.3,
  zoom: 1.06,
  cues: [
    {startSec: 0, text: 'I go to the end of the line.'},
    {startSec: 4.4, text: 'I leave some space, and I wait.'},
    {startSec: 9.8, text: 'The line moves. I move, too.'},
    {startSec: 14, text: 'I can sway or hum while I wait.'},
    {startSec: 19, text: 'Now it is my turn!'},
  ],
  drawStage: timeSec => [
    drawRoom(WALL_COLORS.mint, {windowX: 440}),
    [FIRST_X, SECOND_X, THIRD_X].map(x =>
      fillEllipse(x + 6, -4, 82, 20, COLORS.lightBlue),
    ),
    drawTable(190, 134, {x: 340, y: -170}),
    QUEUE.map(entry => drawChildWithApple(entry, timeSec)),
    drawMarker(ravi(timeSec)),
    showDuring(
      {atSec: 14.3, durationSec: 3.8},
      timeSec,
      drawMusicNote(COLORS.purple, {
        x: SECOND_X - 190,
        y: -390,
        scale: 1.5,
        angle: -10,
      }),
    ),
    showDuring(
      {atSec: 4.6, durationSec: 4},
      timeSec,
      drawThoughtBubble(
        {x: THIRD_X - 160, y: -440, isMirrored: true},
        drawApple({}),
      ),
    ),
  ],
};
