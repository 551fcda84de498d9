import {BEN, MIA} from '../../rig/cast';
import {COLORS} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {LEFT, RIGHT} from '../../rig/pose';
import {drawTable} from '../../rig/props/furniture';
import {drawHeart, drawThoughtBubble} from '../../rig/props/symbols';
import {drawToyCar} from '../../rig/props/toys';
import {createActor, drawActor, drawGrip} from '../actor';
import {CHILD_ZOOM, type Clip} from '../clip';
import {gripAt, repeatMoves} from '../gestures';
import {drawSpeech, showDuring, type Speech} from '../overlays';
import {drawRoom, WALL_COLORS} from '../settings';
import {createTrack, followHand} from '../track';

/** The height, from the hips, of a hand that pushes a car along the table. */
const DRIVING_Y = -46;

const mia = createActor({
  character: MIA,
  x: -170,
  pose: {
    face: FACES.focused,
    leftArm: gripAt(-84, DRIVING_Y),
    rightArm: gripAt(84, DRIVING_Y),
  },
  speaksAtSec: [12.8],
  moves: [
    ...repeatMoves(
      {atSec: 0.4, durationSec: 0.8, count: 4},
      {leftArm: gripAt(-120, DRIVING_Y), rightArm: gripAt(120, DRIVING_Y)},
      {leftArm: gripAt(-84, DRIVING_Y), rightArm: gripAt(84, DRIVING_Y)},
    ),
    {atSec: 5.4, headTurn: 0.7, face: FACES.content},
    {atSec: 8.6, headTurn: -0.6, face: FACES.focused},
    {atSec: 9.6, headTurn: 0.6},
    {
      atSec: 10.4,
      durationSec: 1,
      face: FACES.content,
      rightArm: gripAt(108, -104),
    },
    {
      atSec: 12.6,
      durationSec: 1,
      turn: 0.3,
      lean: 5,
      rightArm: gripAt(150, -92),
    },
    {atSec: 15.2, turn: 0, lean: 0, rightArm: undefined},
    ...repeatMoves(
      {atSec: 18.6, durationSec: 0.8, count: 5},
      {face: FACES.happy, headTurn: 0.3, leftArm: gripAt(-130, DRIVING_Y)},
      {leftArm: gripAt(-80, DRIVING_Y)},
    ),
  ],
});

const ben = createActor({
  character: BEN,
  x: 700,
  pose: {turn: LEFT},
  speaksAtSec: [15.8],
  moves: [
    {atSec: 2.8, walkToX: 150},
    {atSec: 6.5, turn: -0.4, face: FACES.neutral},
    {atSec: 12.8, face: FACES.happy},
    {atSec: 13.8, lean: -4, leftArm: gripAt(-134, -92)},
    {
      atSec: 15.2,
      durationSec: 1,
      turn: -0.2,
      lean: 0,
      leftArm: gripAt(-100, -80),
    },
    {atSec: 17.8, leftArm: gripAt(-84, DRIVING_Y)},
    ...repeatMoves(
      {atSec: 18.8, durationSec: 0.8, count: 5},
      {leftArm: gripAt(-130, DRIVING_Y)},
      {leftArm: gripAt(-80, DRIVING_Y)},
    ),
  ],
});

const redCarTrack = followHand(mia, 'leftArm', [-14, 32]);
const blueCarTrack = createTrack(followHand(mia, 'rightArm', [14, 32]), [
  {atSec: 14.7, durationSec: 0.4, to: followHand(ben, 'leftArm', [-14, 32])},
]);

const SPEECHES: Speech[] = [
  {
    atSec: 12.6,
    durationSec: 2.8,
    text: 'Here!',
    icon: drawToyCar(COLORS.blue, {y: 2, scale: 0.74}),
    x: -236,
    y: -368,
    side: LEFT,
  },
  {
    atSec: 15.6,
    durationSec: 2.8,
    text: 'Thanks!',
    icon: drawHeart({scale: 1.3}),
    x: 214,
    y: -372,
    side: RIGHT,
  },
];

export const sharingToys: Clip = {
  id: 'sharing-toys',
  title: 'Sharing',
  durationSec: 24,
  posterSec: 21,
  zoom: CHILD_ZOOM,
  cues: [
    {startSec: 0, text: 'I have two cars.'},
    {startSec: 4, text: 'My friend would like to play, too.'},
    {startSec: 8.5, text: 'I choose one car to share.'},
    {startSec: 12.3, text: 'I hand it to my friend.'},
    {startSec: 18, text: 'Now we can both play.'},
  ],
  drawStage: timeSec => [
    drawRoom(WALL_COLORS.cream, {plantX: -490}),
    drawActor(mia(timeSec)),
    drawActor(ben(timeSec)),
    drawTable(680, 138, {x: -30, y: -124}),
    drawToyCar(COLORS.red, redCarTrack(timeSec)),
    drawToyCar(COLORS.blue, blueCarTrack(timeSec)),
    drawGrip(mia(timeSec)),
    drawGrip(ben(timeSec)),
    showDuring(
      {atSec: 6.4, durationSec: 4.4},
      timeSec,
      drawThoughtBubble(
        {x: 320, y: -420, scale: 1.15},
        drawToyCar(COLORS.blue, {}),
      ),
    ),
    SPEECHES.map(speech => drawSpeech(speech, timeSec)),
  ],
};
