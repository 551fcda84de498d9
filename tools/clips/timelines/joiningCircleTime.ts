import {IVY, KAI, TEACHER, ZOE} from '../../rig/cast';
import type {Character} from '../../rig/character';
import {COLORS} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {RIGHT} from '../../rig/pose';
import {createCrossLeggedPosture, mirrorArms} from '../../rig/postures';
import {drawMusicNote} from '../../rig/props/symbols';
import {drawOpenBook} from '../../rig/props/toys';
import {createEllipsePath, fillEllipse, strokePath} from '../../rig/svg';
import {
  createActor,
  drawActor,
  drawGrip,
  type Actor,
  type Move,
} from '../actor';
import type {Clip} from '../clip';
import {gripAt, repeatMoves} from '../gestures';
import {drawMarker, drawSpeech, showDuring, type Speech} from '../overlays';
import {drawRoom, WALL_COLORS} from '../settings';
import {createTrack, followBothHands, restAt} from '../track';

const SPOT_X = -240;
const TEACHER_X = 20;
const SONG = {atSec: 12.2, durationSec: 5.4};
const SINGS_AT_SEC = [12.8, 14.3, 15.8];

const RUG = [
  fillEllipse(90, -62, 510, 86, COLORS.lightBlue),
  strokePath(createEllipsePath(90, -62, 486, 73), COLORS.white, 6),
  fillEllipse(SPOT_X, -36, 106, 30, COLORS.yellow),
];

/** Claps along to the song at the height `y` from the hips, then rests the hands on the knees. */
function createClapping(character: Character, y: number): Move[] {
  const createHands = (x: number) =>
    mirrorArms({target: [x, y], elbow: [70, y + 36], hand: 'flat', angle: -12});
  return [
    {
      atSec: SONG.atSec,
      durationSec: 0.6,
      face: FACES.happy,
      ...createHands(56),
    },
    ...repeatMoves(
      {atSec: SONG.atSec + 0.6, durationSec: 0.4, count: 10},
      createHands(13),
      createHands(56),
    ),
    {
      atSec: SONG.atSec + 4.7,
      face: FACES.content,
      ...createCrossLeggedPosture(character),
    },
  ];
}

function createClassmate(
  character: Character,
  x: number,
  floorY: number,
): Actor {
  return createActor({
    character,
    x,
    floorY,
    pose: {...createCrossLeggedPosture(character), headTurn: -0.6},
    speaksAtSec: SINGS_AT_SEC,
    moves: createClapping(character, -72),
  });
}

const classmates = [
  createClassmate(KAI, 270, -44),
  createClassmate(ZOE, 470, -16),
];

const ivy = createActor({
  character: IVY,
  x: -500,
  floorY: -16,
  pose: {turn: -0.3},
  moves: [
    {atSec: 2, turn: 0.5},
    {atSec: 4.6, walkToX: SPOT_X},
    {atSec: 7, turn: 0, face: FACES.focused},
    {atSec: 8.6, durationSec: 1.4, ...createCrossLeggedPosture(IVY)},
    {atSec: 10.2, headTurn: 0.6, face: FACES.content},
    ...createClapping(IVY, -72),
    {atSec: 21, headTilt: 6, face: FACES.happy},
  ],
});

const teacher = createActor({
  character: TEACHER,
  x: TEACHER_X,
  floorY: -56,
  pose: {...createCrossLeggedPosture(TEACHER), headTurn: -0.5},
  speaksAtSec: [1, ...SINGS_AT_SEC, 20.2, 22],
  moves: [
    {atSec: 1.4, leftArm: {target: [-186, -84], hand: 'flat'}},
    {atSec: 5, ...createCrossLeggedPosture(TEACHER)},
    {atSec: 10.8, headTurn: 0},
    ...createClapping(TEACHER, -112),
    {atSec: 18, face: FACES.focused, ...mirrorArms(gripAt(70, 14))},
    {
      atSec: 19,
      durationSec: 1,
      ...mirrorArms({...gripAt(72, -80), elbow: [92, -84]}),
    },
  ],
});

const bookTrack = createTrack(restAt(TEACHER_X, -92), [
  {atSec: 18.8, durationSec: 0.4, to: followBothHands(teacher)},
]);

const INVITATION: Speech = {
  atSec: 0.8,
  durationSec: 3.4,
  text: 'Circle time!',
  icon: drawMusicNote(COLORS.purple, {scale: 1.2}),
  x: 110,
  y: -400,
  side: RIGHT,
};

export const joiningCircleTime: Clip = {
  id: 'joining-circle-time',
  title: 'Circle time',
  durationSec: 24,
  posterSec: 21.6,
  zoom: 1.02,
  cues: [
    {startSec: 0, text: 'It is circle time.'},
    {startSec: 4.2, text: 'I walk to an empty spot.'},
    {startSec: 8.2, text: 'I sit in a way that feels good.'},
    {startSec: 12, text: 'I can sing, clap or just listen.'},
    {startSec: 18, text: 'Then we hear a story together.'},
  ],
  drawStage: timeSec => [
    drawRoom(WALL_COLORS.peach, {}),
    RUG,
    [teacher, ...classmates, ivy].map(actor => drawActor(actor(timeSec))),
    drawOpenBook(COLORS.red, {...bookTrack(timeSec), scale: 0.9}),
    drawGrip(teacher(timeSec)),
    showDuring({atSec: -1, durationSec: 12}, timeSec, drawMarker(ivy(timeSec))),
    drawSpeech(INVITATION, timeSec),
    showDuring(
      SONG,
      timeSec,
      drawMusicNote(COLORS.purple, {x: -130, y: -460, scale: 1.3, angle: -10}),
      drawMusicNote(COLORS.red, {x: 180, y: -470, scale: 1.3, angle: 8}),
      drawMusicNote(COLORS.blue, {x: 380, y: -450, scale: 1.3}),
    ),
  ],
};
