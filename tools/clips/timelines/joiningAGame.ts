import {ANA, BEN, LEO} from '../../rig/cast';
import {FACES} from '../../rig/face';
import {LEFT, RIGHT, type PoseOptions, type Side} from '../../rig/pose';
import {drawCheckBadge} from '../../rig/props/symbols';
import {drawBall} from '../../rig/props/toys';
import {
  createActor,
  drawActor,
  drawGrip,
  type Actor,
  type Move,
} from '../actor';
import type {Clip} from '../clip';
import {ARMS_AT_REST, gripAt} from '../gestures';
import {drawMarker, drawSpeech, showDuring, type Speech} from '../overlays';
import {drawPark} from '../settings';
import {createTrack, followBothHands, type Transfer} from '../track';

const FLIGHT_SEC = 1;
const BALL_RADIUS = 42;

/** Holds the hands on either side of a ball whose center is at (`x`, `y`) from the hips. */
function holdBallAt(x: number, y: number): PoseOptions {
  return {
    leftArm: gripAt(x - BALL_RADIUS, y),
    rightArm: gripAt(x + BALL_RADIUS, y),
  };
}

function faceWithBall(direction: Side): PoseOptions {
  return {turn: direction * 0.5, ...holdBallAt(direction * 58, -40)};
}

/** Releases the ball at `releaseSec`. */
function createThrow(direction: Side, releaseSec: number): Move[] {
  return [
    {
      atSec: releaseSec - 0.3,
      durationSec: 0.4,
      ...holdBallAt(direction * 84, -84),
    },
    {atSec: releaseSec + 0.2, durationSec: 0.7, ...ARMS_AT_REST},
  ];
}

/** Catches the ball that another player released at `releaseSec`. */
function createCatch(direction: Side, releaseSec: number): Move[] {
  return [
    {
      atSec: releaseSec + 0.15,
      durationSec: 0.7,
      turn: direction * 0.5,
      ...holdBallAt(direction * 84, -80),
    },
    {
      atSec: releaseSec + FLIGHT_SEC,
      durationSec: 0.5,
      face: FACES.happy,
      ...faceWithBall(direction),
    },
  ];
}

function createTurnAround(direction: Side, atSec: number): Move[] {
  return [
    {atSec, durationSec: 0.55, turn: 0, ...holdBallAt(0, -36)},
    {atSec: atSec + 0.35, durationSec: 0.55, ...faceWithBall(direction)},
  ];
}

const ben = createActor({
  character: BEN,
  x: -510,
  pose: {turn: 0.5},
  speaksAtSec: [9.6],
  moves: [
    {atSec: 5, walkToX: -324},
    {atSec: 6.5, turn: 0.4},
    {atSec: 9, leftArm: {target: [4, -70], elbow: [-66, -46], hand: 'flat'}},
    {atSec: 13.4, face: FACES.happy, leftArm: undefined},
    ...createCatch(RIGHT, 17),
    ...createThrow(RIGHT, 19.4),
    {atSec: 22.6, face: FACES.laughing},
  ],
});

const ana = createActor({
  character: ANA,
  x: 60,
  pose: faceWithBall(RIGHT),
  speaksAtSec: [13.2],
  moves: [
    ...createThrow(RIGHT, 1),
    ...createCatch(RIGHT, 3.2),
    ...createThrow(RIGHT, 5.4),
    ...createCatch(RIGHT, 7.4),
    ...createTurnAround(LEFT, 10.2),
    ...createThrow(LEFT, 17),
    ...createCatch(LEFT, 19.4),
    ...createTurnAround(RIGHT, 21),
    ...createThrow(RIGHT, 22.4),
  ],
});

const leo = createActor({
  character: LEO,
  x: 440,
  pose: {turn: -0.5},
  moves: [
    ...createCatch(LEFT, 1),
    ...createThrow(LEFT, 3.2),
    ...createCatch(LEFT, 5.4),
    ...createThrow(LEFT, 7.4),
    ...createCatch(LEFT, 22.4),
  ],
});

function throwTo(catcher: Actor, atSec: number): Transfer {
  return {
    atSec,
    durationSec: FLIGHT_SEC,
    arcHeight: 90,
    to: followBothHands(catcher),
  };
}

const ballTrack = createTrack(followBothHands(ana), [
  throwTo(leo, 1),
  throwTo(ana, 3.2),
  throwTo(leo, 5.4),
  throwTo(ana, 7.4),
  throwTo(ben, 17),
  throwTo(ana, 19.4),
  throwTo(leo, 22.4),
]);

const SPEECHES: Speech[] = [
  {
    atSec: 9.4,
    durationSec: 3.4,
    text: 'Can I play?',
    icon: drawBall({scale: 0.8}),
    x: -262,
    y: -412,
    side: RIGHT,
  },
  {
    atSec: 13,
    durationSec: 3,
    text: 'Yes!',
    icon: drawCheckBadge({scale: 0.75}),
    x: -6,
    y: -404,
    side: LEFT,
  },
];

export const joiningAGame: Clip = {
  id: 'joining-a-game',
  title: 'Joining a game',
  durationSec: 25,
  posterSec: 17.5,
  zoom: 1.02,
  cues: [
    {startSec: 0, text: 'I watch the game. It looks fun.'},
    {startSec: 4.6, text: 'I walk closer.'},
    {startSec: 8.8, text: 'I ask, “Can I play?”'},
    {startSec: 12.8, text: 'This time, the answer is yes.'},
    {startSec: 16.6, text: 'Now we all play together.'},
  ],
  drawStage: timeSec => {
    const players = [ben, ana, leo].map(player => player(timeSec));
    const ball = ballTrack(timeSec);
    return [
      drawPark({sunX: 270, treeX: 560}),
      players.map(drawActor),
      drawBall({...ball, angle: ball.x / 2}),
      players.map(drawGrip),
      showDuring(
        {atSec: -1, durationSec: 9.6},
        timeSec,
        drawMarker(ben(timeSec)),
      ),
      SPEECHES.map(speech => drawSpeech(speech, timeSec)),
    ];
  },
};
