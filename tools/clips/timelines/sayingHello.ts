import {ANA, BEN} from '../../rig/cast';
import {FACES} from '../../rig/face';
import {LEFT, RIGHT} from '../../rig/pose';
import {drawHeart} from '../../rig/props/symbols';
import {createActor, drawActor} from '../actor';
import {CHILD_ZOOM, type Clip} from '../clip';
import {createWave} from '../gestures';
import {
  drawMarker,
  drawOpenHandIcon,
  drawSpeech,
  showDuring,
  type Speech,
} from '../overlays';
import {drawPark} from '../settings';

const ana = createActor({
  character: ANA,
  x: -419,
  speaksAtSec: [12.7],
  moves: [
    {atSec: 1.8, turn: 0.5, face: FACES.happy},
    {atSec: 4.6, walkToX: -233, face: FACES.content},
    {atSec: 6.4, turn: 0.4},
    ...createWave(ANA, RIGHT, 8.3),
    {atSec: 14, face: FACES.happy},
    {atSec: 20.2, turn: 0.2, face: FACES.laughing, headTilt: 4},
  ],
});

const ben = createActor({
  character: BEN,
  x: 734,
  pose: {turn: LEFT},
  speaksAtSec: [16.6],
  moves: [
    {atSec: 0, walkToX: 270},
    {atSec: 3.2, turn: -0.4},
    {atSec: 10, face: FACES.happy},
    ...createWave(BEN, RIGHT, 16.1),
    {atSec: 20.4, turn: -0.2, face: FACES.laughing, headTilt: -4},
  ],
});

const SPEECHES: Speech[] = [
  {
    atSec: 12.5,
    durationSec: 3.3,
    text: 'Hello!',
    icon: drawOpenHandIcon(ANA.skinColor),
    x: -126,
    y: -352,
    side: RIGHT,
  },
  {
    atSec: 16.4,
    durationSec: 3.3,
    text: 'Hi!',
    icon: drawOpenHandIcon(BEN.skinColor),
    x: 176,
    y: -340,
    side: LEFT,
  },
];

export const sayingHello: Clip = {
  id: 'saying-hello',
  title: 'Saying hello',
  durationSec: 23,
  posterSec: 10.3,
  zoom: CHILD_ZOOM,
  cues: [
    {startSec: 0, text: 'I see someone I know.'},
    {startSec: 4.2, text: 'I walk a little closer.'},
    {startSec: 8, text: 'I can wave.'},
    {startSec: 12.2, text: 'Or I can say, “Hello!”'},
    {startSec: 16, text: 'My friend says hello, too.'},
    {startSec: 20, text: 'We are glad to see each other.'},
  ],
  drawStage: timeSec => [
    drawPark({sunX: 440, treeX: 490}),
    drawActor(ana(timeSec)),
    drawActor(ben(timeSec)),
    showDuring({atSec: -1, durationSec: 5}, timeSec, drawMarker(ana(timeSec))),
    SPEECHES.map(speech => drawSpeech(speech, timeSec)),
    showDuring(
      {atSec: 20.5, durationSec: 10},
      timeSec,
      drawHeart({y: -360, scale: 1.8}),
    ),
  ],
};
