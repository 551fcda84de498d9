import {DAD, LEO} from '../../rig/cast';
import {COLORS} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {LEFT} from '../../rig/pose';
import {mirrorArms} from '../../rig/postures';
import {drawCheckBadge, drawThoughtBubble} from '../../rig/props/symbols';
import {drawBlock, drawTeddy} from '../../rig/props/toys';
import {drawRect, drawSymmetric, drawTube, placeGroup} from '../../rig/svg';
import {createActor, drawActor, drawGrip} from '../actor';
import {ADULT_ZOOM, type Clip} from '../clip';
import {ARMS_AT_REST, gripAt, repeatMoves} from '../gestures';
import {drawSpeech, showDuring, type Speech} from '../overlays';
import {drawRoom, WALL_COLORS} from '../settings';
import {createTrack, followBothHands, followHand, restAt} from '../track';

const SHELF = placeGroup(
  {x: -400, y: -486},
  drawSymmetric(drawTube('M84 12V34L62 12', COLORS.brown, 6)),
  drawRect(-110, 0, 220, 16, COLORS.wood),
  drawBlock(COLORS.blue, {x: -74, y: -26}),
  drawBlock(COLORS.red, {x: -22, y: -26}),
);

const leo = createActor({
  character: LEO,
  x: -470,
  pose: {turn: 0.3, headTilt: -10, face: FACES.neutral},
  speaksAtSec: [9.8],
  moves: [
    ...repeatMoves(
      {atSec: 0.5, durationSec: 0.8, count: 3},
      {rightArm: {target: [116, -222], elbow: [96, -146], hand: 'open'}},
      {rightArm: {target: [122, -186], elbow: [98, -120], hand: 'open'}},
    ),
    {atSec: 3.2, rightArm: undefined, headTilt: 0, face: FACES.sad},
    {atSec: 4.9, walkToX: 130, face: FACES.neutral},
    {atSec: 8.5, durationSec: 0.5, turn: 0.4, headTilt: -6},
    {atSec: 9, leftArm: {target: [-144, -156], hand: 'point'}},
    {atSec: 13.4, leftArm: undefined, face: FACES.content},
    {atSec: 15.4, turn: -0.5, headTilt: 4},
    {
      atSec: 20.6,
      face: FACES.happy,
      headTilt: 0,
      leftArm: gripAt(-132, -100),
      rightArm: gripAt(-66, -84),
    },
    {atSec: 22, durationSec: 1, turn: 0, ...mirrorArms(gripAt(34, -52))},
    {atSec: 23, face: FACES.laughing, headTilt: 6},
  ],
});

const dad = createActor({
  character: DAD,
  x: 410,
  floorY: -20,
  pose: {turn: 0.3},
  speaksAtSec: [12.8],
  moves: [
    {atSec: 8, turn: -0.5, headTilt: -6},
    {atSec: 14.6, walkToX: -180},
    {
      atSec: 17.1,
      durationSec: 0.9,
      turn: -0.5,
      headTilt: 6,
      leftArm: gripAt(-130, -268),
    },
    {atSec: 18.3, durationSec: 0.7, leftArm: gripAt(-134, -150)},
    {
      atSec: 18.8,
      durationSec: 0.9,
      turn: 0,
      headTilt: 0,
      ...mirrorArms(gripAt(30, -90)),
    },
    {
      atSec: 20,
      durationSec: 1.2,
      turn: 0.5,
      lean: 8,
      leftArm: undefined,
      rightArm: gripAt(176, -24),
    },
    {atSec: 21.9, lean: 0, face: FACES.happy, ...ARMS_AT_REST},
  ],
});

const teddyTrack = createTrack(restAt(-340, -540), [
  {atSec: 18, to: followHand(dad, 'leftArm', [-30, -24])},
  {atSec: 19.2, durationSec: 0.5, to: followBothHands(dad)},
  {atSec: 19.8, durationSec: 0.7, to: followHand(dad, 'rightArm', [30, 10])},
  {atSec: 21.4, durationSec: 0.4, to: followBothHands(leo)},
]);

const SPEECHES: Speech[] = [
  {
    atSec: 9.6,
    durationSec: 3,
    text: 'Help,\nplease.',
    icon: drawTeddy({y: 4, scale: 0.7}),
    x: 56,
    y: -396,
    side: LEFT,
  },
  {
    atSec: 12.6,
    durationSec: 2,
    text: 'Sure!',
    icon: drawCheckBadge({scale: 0.75}),
    x: 322,
    y: -464,
    side: LEFT,
  },
];

export const askingForHelp: Clip = {
  id: 'asking-for-help',
  title: 'Asking for help',
  durationSec: 26,
  posterSec: 11.5,
  zoom: ADULT_ZOOM,
  cues: [
    {startSec: 0, text: 'I cannot reach my teddy bear.'},
    {startSec: 4.6, text: 'I go to a grown-up.'},
    {startSec: 8.8, text: 'I point, or say, “Help, please.”'},
    {startSec: 14.2, text: 'My grown-up comes to help.'},
    {startSec: 21.4, text: 'Now I have my teddy bear!'},
  ],
  drawStage: timeSec => [
    drawRoom(WALL_COLORS.peach, {plantX: 590}),
    SHELF,
    drawActor(dad(timeSec)),
    drawActor(leo(timeSec)),
    drawTeddy({...teddyTrack(timeSec), scale: 0.92}),
    drawGrip(dad(timeSec)),
    drawGrip(leo(timeSec)),
    showDuring(
      {atSec: 0.6, durationSec: 4.2},
      timeSec,
      drawThoughtBubble(
        {x: -200, y: -420, scale: 1.25},
        drawTeddy({y: 2, scale: 0.7}),
      ),
    ),
    SPEECHES.map(speech => drawSpeech(speech, timeSec)),
  ],
};
