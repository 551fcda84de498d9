import {KAI, TEACHER} from '../../rig/cast';
import {COLORS} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {LEFT} from '../../rig/pose';
import {createSittingPosture, mirrorArms, mirrorLegs} from '../../rig/postures';
import {
  drawFrontChair,
  drawTable,
  SEATED_FLOOR_Y,
} from '../../rig/props/furniture';
import {
  drawBeanbag,
  drawCard,
  drawPauseSign,
  drawScribble,
  drawWorksheet,
} from '../../rig/props/rooms';
import {drawCheckBadge} from '../../rig/props/symbols';
import {fadeGroup, placeGroup} from '../../rig/svg';
import {createActor, drawActor, drawGrip} from '../actor';
import {ADULT_ZOOM, type Clip} from '../clip';
import {getProgress} from '../easing';
import {
  ARMS_AT_REST,
  gripAt,
  HANDS_ON_DESK,
  LEGS_STANDING,
  repeatMoves,
} from '../gestures';
import {drawSpeech, type Speech} from '../overlays';
import {drawRoom, WALL_COLORS} from '../settings';
import {createTrack, followHand, restAt} from '../track';

const DESK_X = 40;
const BEANBAG_X = -424;
const CARD_ON_DESK = restAt(DESK_X + 124, -178);
const HOLDING_CARD_ON_DESK = gripAt(80, -54);
const HANDS_ON_HEAD = mirrorArms({
  target: [74, -170],
  elbow: [84, -70],
  hand: 'flat',
  angle: -8,
});

const kai = createActor({
  character: KAI,
  x: DESK_X,
  pose: {
    ...createSittingPosture(KAI),
    ...HANDS_ON_DESK,
    face: {...FACES.neutral, eyes: 'lowered'},
  },
  speaksAtSec: [8.6],
  moves: [
    {atSec: 0.8, durationSec: 1, face: FACES.worried, ...HANDS_ON_HEAD},
    {atSec: 4.2, headTurn: 0.6, ...HANDS_ON_DESK},
    {atSec: 5.2, rightArm: HOLDING_CARD_ON_DESK},
    {
      atSec: 6.4,
      durationSec: 1.1,
      face: FACES.neutral,
      rightArm: gripAt(112, -140),
    },
    {atSec: 12.6, face: FACES.content, rightArm: HOLDING_CARD_ON_DESK},
    {atSec: 13.7, headTurn: -0.5, ...LEGS_STANDING, ...ARMS_AT_REST},
    {atSec: 14.6, walkToX: BEANBAG_X},
    {atSec: 17.7, durationSec: 0.6, turn: 0},
    {
      atSec: 18.3,
      durationSec: 1,
      ...mirrorLegs({knee: [36, 26], target: [44, 74]}),
      ...mirrorArms({target: [26, -30], elbow: [74, -44]}),
    },
    ...repeatMoves(
      {atSec: 19.5, durationSec: 1.4, count: 4},
      {
        face: FACES.calm,
        headTilt: -5,
        ...mirrorArms({target: [30, -50], elbow: [80, -52]}),
      },
      {
        face: FACES.blowing,
        headTilt: 0,
        ...mirrorArms({target: [26, -30], elbow: [74, -44]}),
      },
    ),
    {atSec: 25.1, face: FACES.content},
  ],
});

const teacher = createActor({
  character: TEACHER,
  x: 520,
  pose: {turn: 0.3},
  speaksAtSec: [11.4],
  moves: [
    {atSec: 8.4, turn: -0.5, headTilt: -5},
    {atSec: 11, leftArm: {target: [-190, -130], hand: 'flat'}},
    {atSec: 14.4, leftArm: undefined, headTilt: 0},
  ],
});

const cardTrack = createTrack(CARD_ON_DESK, [
  {atSec: 6.1, to: followHand(kai, 'rightArm', [44, -22])},
  {atSec: 13.4, to: CARD_ON_DESK},
]);

const SPEECHES: Speech[] = [
  {
    atSec: 8.4,
    durationSec: 2.8,
    text: 'Break,\nplease.',
    icon: drawPauseSign({scale: 0.8}),
    x: -44,
    y: -340,
    side: LEFT,
  },
  {
    atSec: 11.3,
    durationSec: 2.6,
    text: 'Yes.',
    icon: drawCheckBadge({scale: 0.75}),
    x: 430,
    y: -440,
    side: LEFT,
  },
];

export const askingForABreak: Clip = {
  id: 'asking-for-a-break',
  title: 'Asking for a break',
  durationSec: 27,
  posterSec: 10.4,
  zoom: ADULT_ZOOM,
  cues: [
    {startSec: 0, text: 'My work feels like too much.'},
    {startSec: 4.4, text: 'I pick up my break card.'},
    {startSec: 8, text: 'I show it, or say, “Break, please.”'},
    {startSec: 13.6, text: 'I go to a quiet place.'},
    {startSec: 18.6, text: 'I rest and breathe slowly.'},
    {startSec: 23.6, text: 'I take the time I need.'},
  ],
  drawStage: timeSec => {
    const {
      hips: [x, y],
    } = kai(timeSec);
    const stress =
      getProgress({atSec: 0.8, durationSec: 1}, timeSec) -
      getProgress({atSec: 19.5, durationSec: 3}, timeSec);
    return [
      drawRoom(WALL_COLORS.mint, {}),
      drawPauseSign({x: BEANBAG_X - 170, y: -380}),
      drawBeanbag({x: BEANBAG_X, y: -104}),
      placeGroup(
        {x: DESK_X, y: -SEATED_FLOOR_Y - 8},
        drawFrontChair(COLORS.blue),
      ),
      drawActor(teacher(timeSec)),
      drawActor(kai(timeSec)),
      drawTable(350, 146, {x: DESK_X, y: -134}),
      drawWorksheet({x: DESK_X - 104, y: -136, scale: 0.85}),
      drawCard({...cardTrack(timeSec), scale: 0.78}, drawPauseSign({})),
      drawGrip(kai(timeSec)),
      fadeGroup(stress, drawScribble({x: x + 30, y: y - 345})),
      SPEECHES.map(speech => drawSpeech(speech, timeSec)),
    ];
  },
};
