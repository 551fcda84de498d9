import {KAI, LEO, MIA, SAM, ZOE} from '../../rig/cast';
import {changeOutfit, type Character} from '../../rig/character';
import {COLORS} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {drawFigure} from '../../rig/figure';
import {mirrorArms} from '../../rig/postures';
import {drawTabletop} from '../../rig/props/furniture';
import {drawMoon, drawSun} from '../../rig/props/nature';
import {
  drawApple,
  drawBowl,
  drawCerealRings,
  drawFork,
  drawGlass,
  drawPlate,
  drawSandwich,
  drawSpaghetti,
  drawSpoon,
} from '../../rig/props/tableware';
import {
  createCirclesPath,
  drawFlatPath,
  drawTube,
  type Markup,
} from '../../rig/svg';
import {
  BACKDROPS,
  renderVignette,
  TABLE_FRAME,
  WAIST_UP_FRAME,
} from '../framing';
import type {Illustration} from '../illustration';

const TABLE_TOP_Y = -50;

/** A child at a table who lifts a utensil in the right hand. */
function drawChildAtTable(
  character: Character,
  utensil: Markup,
  meal: Markup,
): Markup {
  return [
    drawFigure(character, {
      face: FACES.happy,
      hasLegs: false,
      leftArm: {target: [-104, -42], elbow: [-76, -58]},
      rightArm: {
        target: [112, -104],
        elbow: [82, -58],
        hand: 'grip',
        angle: 20,
      },
      underArms: drawTabletop(TABLE_TOP_Y),
      inHands: utensil,
    }),
    meal,
  ];
}

export const mealIllustrations: Illustration[] = [
  {
    id: 'eat',
    name: 'Eat',
    tags: ['food', 'core', 'routine'],
    keywords: [
      'eating',
      'food',
      'meal',
      'mealtime',
      'take a bite',
      'time to eat',
    ],
    renderSvg: () =>
      renderVignette(
        WAIST_UP_FRAME,
        BACKDROPS.orange,
        drawFigure(SAM, {
          face: {...FACES.happy, mouth: 'wideOpen'},
          hasLegs: false,
          rightArm: {
            target: [98, -118],
            elbow: [88, -62],
            hand: 'grip',
            angle: 4,
          },
          underArms: drawTabletop(-44),
          leftArm: {target: [-78, -34], elbow: [-72, -60]},
          inHands: [
            drawSpoon({x: 24, y: -138, angle: -80, scale: 1.1}),
            drawFlatPath(
              createCirclesPath([
                [16, -146, 8],
                [28, -146, 9],
              ]),
              COLORS.orange,
            ),
          ],
        }),
        drawBowl(
          COLORS.blue,
          {y: -48, scale: 0.92},
          drawFlatPath('M-60 4C-40 -30 40 -30 60 4Q0 30 -60 4Z', COLORS.orange),
        ),
      ),
  },
  {
    id: 'drink',
    name: 'Drink',
    tags: ['food', 'core'],
    keywords: ['drinking', 'have a drink', 'drink water', 'sip', 'get a drink'],
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -146, size: 316},
        BACKDROPS.blue,
        drawFigure(changeOutfit(MIA, {topColor: COLORS.yellow}), {
          face: {...FACES.calm, mouth: 'round'},
          ...mirrorArms({target: [42, -58], elbow: [82, -44], angle: -48}),
          inHands: [
            drawTube('M0 -148L4 -132L12 -90', COLORS.red, 7),
            drawGlass(COLORS.water, {y: -66, scale: 1.15}),
          ],
        }),
      ),
  },
  {
    id: 'breakfast',
    name: 'Breakfast',
    tags: ['food', 'routine'],
    keywords: ['eat breakfast', 'have breakfast', 'morning meal'],
    renderSvg: () =>
      renderVignette(
        TABLE_FRAME,
        BACKDROPS.yellow,
        drawSun({x: -132, y: -244}),
        drawChildAtTable(ZOE, drawSpoon({x: 118, y: -166, angle: 6}), [
          drawBowl(
            COLORS.blue,
            {x: -10, y: -30, scale: 1.15},
            drawCerealRings(),
          ),
          drawGlass(COLORS.orange, {x: 108, y: -16, scale: 0.8}),
        ]),
      ),
  },
  {
    id: 'lunch',
    name: 'Lunch',
    tags: ['food', 'routine', 'school'],
    keywords: ['eat lunch', 'have lunch', 'lunchtime', 'lunch time'],
    renderSvg: () =>
      renderVignette(
        TABLE_FRAME,
        BACKDROPS.green,
        drawChildAtTable(KAI, drawApple({x: 120, y: -136}), [
          drawPlate(
            {x: -4, y: 2, scale: 1.15},
            drawSandwich({y: -14, scale: 1.05}),
          ),
          drawGlass(COLORS.water, {x: 120, y: -22, scale: 0.7}),
        ]),
      ),
  },
  {
    id: 'dinner',
    name: 'Dinner',
    tags: ['food', 'routine'],
    keywords: [
      'eat dinner',
      'have dinner',
      'supper',
      'dinnertime',
      'evening meal',
      'tea time',
    ],
    renderSvg: () =>
      renderVignette(
        TABLE_FRAME,
        BACKDROPS.purple,
        drawMoon({x: -128, y: -238, scale: 0.9}),
        drawChildAtTable(
          LEO,
          drawFork({x: 118, y: -166, angle: 6}),
          drawPlate({y: 4, scale: 1.3}, drawSpaghetti()),
        ),
      ),
  },
];
