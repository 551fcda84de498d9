import {RAVI, ZOE} from '../../rig/cast';
import type {Character} from '../../rig/character';
import {COLORS} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {LEFT, RIGHT, type Side} from '../../rig/pose';
import {mirrorArms} from '../../rig/postures';
import {drawTable} from '../../rig/props/furniture';
import {drawSparkle} from '../../rig/props/symbols';
import {drawBlock} from '../../rig/props/toys';
import {
  createActor,
  drawActor,
  drawGrip,
  type Actor,
  type Move,
} from '../actor';
import {CHILD_ZOOM, type Clip} from '../clip';
import {CHEERING, getArmName, gripAt} from '../gestures';
import {drawMarker, showDuring} from '../overlays';
import {drawRoom, WALL_COLORS} from '../settings';
import {createTrack, followHand, restAt, type Track} from '../track';

interface Turn {
  atSec: number;
  /** The direction in which the player faces. */
  direction: Side;
  color: string;
  /** The level of the block in the player's pile and in the tower; 0 is on the table. */
  pileLevel: number;
  towerLevel: number;
}

const PLAYER_DISTANCE = 186;
const PILE_DISTANCE = 84;
const HIP_HEIGHT = 140;
const TABLE_HEIGHT = 124;
const BLOCK_SIZE = 51;
/** From the palm to the center of the block that it holds. */
const GRIP_DISTANCE = 32;
const TURN_SEC = 4;

const TURNS: Turn[] = [
  {
    atSec: 3.5,
    direction: RIGHT,
    color: COLORS.red,
    pileLevel: 1,
    towerLevel: 0,
  },
  {
    atSec: 7.5,
    direction: LEFT,
    color: COLORS.blue,
    pileLevel: 1,
    towerLevel: 1,
  },
  {
    atSec: 11.5,
    direction: RIGHT,
    color: COLORS.red,
    pileLevel: 0,
    towerLevel: 2,
  },
  {
    atSec: 15.5,
    direction: LEFT,
    color: COLORS.blue,
    pileLevel: 0,
    towerLevel: 3,
  },
];

function getBlockY(level: number): number {
  return -TABLE_HEIGHT - (level + 0.5) * BLOCK_SIZE;
}

/** Takes a block from the pile, lifts it, sets it on the tower and lets go. */
function createTurnMoves({
  atSec,
  direction,
  pileLevel,
  towerLevel,
}: Turn): Move[] {
  const arm = getArmName(direction);
  const holdBlock = (distanceFromTower: number, level: number) => ({
    [arm]: gripAt(
      direction * (PLAYER_DISTANCE - distanceFromTower - GRIP_DISTANCE),
      getBlockY(level) + HIP_HEIGHT,
    ),
  });
  // The block clears the tower on its way up, or the pile on its way down.
  const hoverDistance = towerLevel > pileLevel ? 56 : 26;
  return [
    {
      atSec: atSec + 0.3,
      durationSec: 0.7,
      face: FACES.focused,
      ...holdBlock(PILE_DISTANCE, pileLevel),
    },
    {
      atSec: atSec + 1.2,
      ...holdBlock(hoverDistance, Math.max(pileLevel, towerLevel) + 0.25),
    },
    {
      atSec: atSec + 1.9,
      lean: direction * (7 - 2 * towerLevel),
      ...holdBlock(0, towerLevel),
    },
    {atSec: atSec + 3, lean: 0, face: FACES.content, [arm]: undefined},
  ];
}

function createPlayer(character: Character, direction: Side): Actor {
  return createActor({
    character,
    x: -direction * PLAYER_DISTANCE,
    pose: {turn: direction * 0.2, face: FACES.happy},
    moves: [
      {atSec: 1.6, turn: direction * 0.5, face: FACES.content},
      ...TURNS.filter(turn => turn.direction === direction).flatMap(
        createTurnMoves,
      ),
      {atSec: 19.7, durationSec: 0.6, turn: 0, ...mirrorArms(gripAt(70, -96))},
      {atSec: 20.1, durationSec: 0.7, ...CHEERING},
    ],
  });
}

const players = {
  [RIGHT]: createPlayer(ZOE, RIGHT),
  [LEFT]: createPlayer(RAVI, LEFT),
};

function createBlockTrack({
  atSec,
  direction,
  pileLevel,
  towerLevel,
}: Turn): Track {
  return createTrack(restAt(-direction * PILE_DISTANCE, getBlockY(pileLevel)), [
    {
      atSec: atSec + 1,
      to: followHand(players[direction], getArmName(direction), [
        direction * GRIP_DISTANCE,
        0,
      ]),
    },
    {atSec: atSec + 2.7, to: restAt(0, getBlockY(towerLevel))},
  ]);
}

export const takingTurns: Clip = {
  id: 'taking-turns',
  title: 'Taking turns',
  durationSec: 23,
  posterSec: 14.3,
  zoom: CHILD_ZOOM,
  cues: [
    {startSec: 0, text: 'We take turns to build a tower.'},
    {startSec: 3.5, text: 'It is my turn.'},
    {startSec: 7.5, text: 'It is my friend’s turn. I wait.'},
    {startSec: 11.5, text: 'Now it is my turn again.'},
    {startSec: 15.5, text: 'Then my friend has a turn.'},
    {startSec: 19.6, text: 'We built it together!'},
  ],
  drawStage: timeSec => [
    drawRoom(WALL_COLORS.lilac, {windowX: -440, plantX: 460}),
    drawTable(236, TABLE_HEIGHT, {y: -TABLE_HEIGHT}),
    Object.values(players).map(player => drawActor(player(timeSec))),
    TURNS.map(turn => drawBlock(turn.color, createBlockTrack(turn)(timeSec))),
    Object.values(players).map(player => drawGrip(player(timeSec))),
    TURNS.map(({atSec, direction}) =>
      showDuring(
        {atSec, durationSec: TURN_SEC},
        timeSec,
        drawMarker(players[direction](timeSec)),
      ),
    ),
    showDuring(
      {atSec: 20, durationSec: 10},
      timeSec,
      drawSparkle(0, -390, 1.5),
      drawSparkle(-44, -424),
      drawSparkle(44, -424),
    ),
  ],
};
