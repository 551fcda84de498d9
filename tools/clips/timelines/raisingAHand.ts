import {MIA, SAM, TEACHER} from '../../rig/cast';
import {COLORS} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {LEFT, RIGHT, type ArmOptions} from '../../rig/pose';
import {createRaisedArm, createSittingPosture} from '../../rig/postures';
import {
  drawChalkboard,
  drawFrontChair,
  drawTable,
  SEATED_FLOOR_Y,
} from '../../rig/props/furniture';
import {drawGlyph, drawThoughtBubble} from '../../rig/props/symbols';
import {drawApple} from '../../rig/props/tableware';
import {placeGroup, type Markup} from '../../rig/svg';
import {createActor, drawActor, type ActorState} from '../actor';
import {ADULT_ZOOM, type Clip} from '../clip';
import {HANDS_ON_DESK} from '../gestures';
import {
  drawFaceIcon,
  drawMarker,
  drawSpeech,
  showDuring,
  type Speech,
} from '../overlays';
import {drawRoom, WALL_COLORS} from '../settings';

const AT_DESK = {...createSittingPosture(SAM), ...HANDS_ON_DESK, headTurn: 0.6};
const POINTING_AT_BOARD: ArmOptions = {target: [-190, -160], hand: 'point'};
const HALF_RAISED: ArmOptions = {
  target: [112, -116],
  elbow: [84, -60],
  hand: 'open',
};
const THREE = drawGlyph('3', COLORS.blue, {scale: 1.6});

const sam = createActor({
  character: SAM,
  x: -200,
  pose: AT_DESK,
  speaksAtSec: [17.6],
  moves: [
    {atSec: 4.4, face: FACES.happy, headTilt: -5},
    {atSec: 8.4, face: FACES.content, headTilt: 0, rightArm: HALF_RAISED},
    {atSec: 8.8, durationSec: 1, rightArm: createRaisedArm(SAM, RIGHT)},
    {atSec: 16.2, rightArm: HALF_RAISED},
    {atSec: 16.7, ...HANDS_ON_DESK},
    {atSec: 20.6, face: FACES.laughing, headTurn: 0.2},
  ],
});

const mia = createActor({
  character: MIA,
  x: -500,
  pose: AT_DESK,
  moves: [{atSec: 20.8, face: FACES.happy}],
});

const teacher = createActor({
  character: TEACHER,
  x: 540,
  pose: {turn: -0.4},
  speaksAtSec: [1.4, 14.4],
  moves: [
    {atSec: 0.6, leftArm: POINTING_AT_BOARD},
    {atSec: 4.2, leftArm: undefined},
    {
      atSec: 13.6,
      headTurn: -0.8,
      headTilt: -5,
      leftArm: {target: [-164, -70], hand: 'flat'},
    },
    {atSec: 16.6, headTilt: 0, leftArm: undefined},
    {
      atSec: 20,
      face: FACES.happy,
      leftArm: {target: [-136, -128], hand: 'thumbUp', angle: -90},
    },
  ],
});

const SPEECHES: Speech[] = [
  {
    atSec: 14.3,
    durationSec: 2.6,
    text: 'Sam?',
    icon: drawFaceIcon(SAM),
    x: 452,
    y: -460,
    side: LEFT,
  },
  {
    atSec: 17.5,
    durationSec: 3.2,
    text: 'Three!',
    icon: THREE,
    x: -150,
    y: -424,
    side: RIGHT,
  },
];

function drawPupil(pupil: ActorState): Markup {
  const [x] = pupil.hips;
  return [
    placeGroup({x, y: -SEATED_FLOOR_Y}, drawFrontChair(COLORS.blue)),
    drawActor(pupil),
    drawTable(236, 140, {x, y: -134}),
  ];
}

function drawBoard(timeSec: number): Markup {
  return drawChalkboard(
    330,
    190,
    {x: 150, y: -350},
    [-96, 0, 96].map(x => drawApple({x, y: -30})),
    showDuring(
      {atSec: -1, durationSec: 20.6},
      timeSec,
      drawGlyph('?', COLORS.white, {y: 46, scale: 1.2}),
    ),
    showDuring(
      {atSec: 19.6, durationSec: 10},
      timeSec,
      drawGlyph('3', COLORS.white, {y: 46, scale: 1.2}),
    ),
  );
}

export const raisingAHand: Clip = {
  id: 'raising-a-hand',
  title: 'Raising my hand',
  durationSec: 23,
  posterSec: 11,
  zoom: ADULT_ZOOM,
  cues: [
    {startSec: 0, text: 'My teacher asks a question.'},
    {startSec: 4.2, text: 'I have an answer.'},
    {startSec: 8, text: 'I raise my hand.'},
    {startSec: 11.5, text: 'I wait to hear my name.'},
    {startSec: 16.5, text: 'Now it is my turn to answer.'},
  ],
  drawStage: timeSec => [
    drawRoom(WALL_COLORS.cream, {}),
    drawBoard(timeSec),
    drawPupil(mia(timeSec)),
    drawPupil(sam(timeSec)),
    drawActor(teacher(timeSec)),
    showDuring({atSec: -1, durationSec: 5}, timeSec, drawMarker(sam(timeSec))),
    showDuring(
      {atSec: 4.5, durationSec: 3.8},
      timeSec,
      drawThoughtBubble({x: -90, y: -496, scale: 1.15}, THREE),
    ),
    SPEECHES.map(speech => drawSpeech(speech, timeSec)),
  ],
};
