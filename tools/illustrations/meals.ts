import {ANA, KAI, LEO, MIA, SAM, ZOE} from '../rig/cast';
import {changeOutfit, type Character} from '../rig/character';
import {COLORS, darkenColor, lightenColor} from '../rig/colors';
import {FACES} from '../rig/face';
import {drawFigure} from '../rig/figure';
import {mirrorArms} from '../rig/postures';
import {drawTabletop} from '../rig/props/furniture';
import {drawMoon, drawSun} from '../rig/props/nature';
import {
  drawApple,
  drawBowl,
  drawCerealRings,
  drawCracker,
  drawFork,
  drawGlass,
  drawPlate,
  drawSandwich,
  drawSpaghetti,
  drawSpoon,
  drawStrawberry,
} from '../rig/props/tableware';
import {
  createCirclesPath,
  createEllipsePath,
  drawCircle,
  drawFlatPath,
  drawPath,
  drawRect,
  drawTube,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  placeGroup,
  strokePath,
  type Markup,
} from '../rig/svg';
import {
  BACKDROPS,
  renderCutout,
  renderVignette,
  TABLE_FRAME,
  WAIST_UP_FRAME,
} from './framing';
import type {Illustration} from './illustration';

const TABLE_TOP_Y = -50;
const NUGGET_PATH = createCirclesPath([
  [-26, -12, 12],
  [-12, -18, 11],
  [4, -15, 11],
  [20, -18, 12],
  [29, -4, 11],
  [26, 12, 12],
  [10, 18, 11],
  [-6, 14, 11],
  [-20, 14, 11],
  [-29, 3, 9],
  [-8, 0, 20],
  [10, 0, 20],
]);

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
  {
    id: 'snack',
    name: 'Snack',
    tags: ['food', 'routine', 'school'],
    keywords: ['snack time', 'have a snack', 'eat snack', 'snacks'],
    renderSvg: () =>
      renderCutout(
        {x: 0, y: -20, size: 272},
        drawTube('M52 -84V-122L78 -134', COLORS.red, 7),
        drawRect(14, -92, 76, 112, COLORS.green, 6),
        fillCircle(52, -40, 25, COLORS.white),
        drawApple({x: 52, y: -38, scale: 0.55}),
        drawPlate({y: 44, scale: 1.5}),
        drawApple({x: -52, y: 0, scale: 1.55}),
        drawCracker({x: 62, y: 36, angle: 16, scale: 0.85}),
        drawCracker({x: 16, y: 52, angle: -12, scale: 0.85}),
      ),
  },
  {
    id: 'cook',
    name: 'Cook',
    tags: ['food', 'home'],
    keywords: [
      'bake',
      'baking',
      'help cook',
      'mix',
      'stir',
      'make dinner',
      'make food',
    ],
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -156, size: 420},
        BACKDROPS.green,
        drawFigure(ANA, {
          hasLegs: false,
          onHead: [
            drawPath(
              createCirclesPath([
                [-44, -112, 32],
                [0, -128, 36],
                [44, -112, 32],
                [0, -96, 40],
              ]),
              COLORS.porcelain,
            ),
            drawRect(-56, -88, 112, 32, COLORS.porcelain, 8),
          ],
          onTorso: drawRect(-30, -92, 60, 90, COLORS.porcelain, 10),
          underArms: drawTabletop(-20),
          leftArm: {target: [-84, -36], elbow: [-84, -70]},
          rightArm: {
            target: [62, -104],
            elbow: [98, -66],
            hand: 'grip',
            angle: -50,
          },
          inHands: drawBowl(
            COLORS.red,
            {y: -44, scale: 1.2},
            fillEllipse(0, 3, 62, 15, COLORS.cream),
            drawTube('M14 6L68 -76', COLORS.wood, 9),
          ),
        }),
      ),
  },
  {
    id: 'lunch-box',
    name: 'Lunch box',
    tags: ['food', 'school'],
    keywords: ['lunchbox', 'packed lunch', 'pack lunch', 'lunch bag'],
    renderSvg: () =>
      renderCutout(
        {x: 0, y: -24, size: 292},
        drawTube(
          'M-36 -116V-134Q-36 -144 -26 -144H26Q36 -144 36 -134V-116',
          COLORS.yellow,
          11,
        ),
        drawRect(-124, -118, 248, 130, COLORS.blue, 22),
        fillRect(-108, -102, 216, 110, darkenColor(COLORS.blue, 0.22), 12),
        drawSandwich({x: -42, y: -24, scale: 1.3, angle: -6}),
        drawApple({x: 70, y: -24, scale: 1.35}),
        drawRect(-130, 10, 260, 92, COLORS.blue, 22),
        drawRect(-136, 6, 272, 20, lightenColor(COLORS.blue, 0.25), 9),
        drawRect(-20, 14, 40, 32, COLORS.yellow, 7),
      ),
  },
  {
    id: 'water',
    name: 'Water',
    tags: ['food'],
    keywords: [
      'glass of water',
      'drink of water',
      'water bottle',
      'cup of water',
    ],
    renderSvg: () =>
      renderCutout(
        {x: 0, y: -5, size: 240},
        drawPath(
          'M-72 -104H72L56 94Q54 106 42 106H-42Q-54 106 -56 94Z',
          '#e3f4fe',
          fillPath('M-61 -52q20 -14 40 0t41 0t41 0L47 94H-47Z', COLORS.water),
          strokePath('M-42 -24L-34 70', COLORS.white, 8),
        ),
        drawFlatPath(createEllipsePath(0, -104, 72, 11), COLORS.porcelain),
        fillPath(
          'M10 -14C20 6 32 18 32 32A22 22 0 0 1 -12 32C-12 18 0 6 10 -14Z',
          COLORS.white,
        ),
      ),
  },
  {
    id: 'cereal',
    name: 'Cereal',
    tags: ['food'],
    keywords: ['bowl of cereal', 'cereal and milk', 'breakfast cereal'],
    renderSvg: () =>
      renderCutout(
        {x: 2, y: -20, size: 235},
        drawRect(-104, -128, 112, 168, COLORS.orange, 5),
        fillRect(-90, -114, 84, 22, COLORS.white, 5),
        fillCircle(-48, -52, 32, COLORS.cream),
        [
          [-60, -58],
          [-36, -60],
          [-47, -39],
        ].map(([x, y]) =>
          drawTube(createEllipsePath(x, y, 7.5), COLORS.yellow, 5),
        ),
        drawSpoon({x: 60, y: 14, angle: -152}),
        drawBowl(COLORS.blue, {x: 22, y: 14, scale: 1.25}, drawCerealRings()),
      ),
  },
  {
    id: 'yogurt',
    name: 'Yogurt',
    tags: ['food'],
    keywords: ['yoghurt', 'yogurt cup', 'yoghurt pot'],
    renderSvg: () =>
      renderCutout(
        {x: 0, y: -13, size: 211},

        drawPath(
          'M-70 -40H70L54 76Q0 94 -54 76Z',
          COLORS.porcelain,
          fillPath('M-80 -10Q0 12 80 -10V56Q0 78 -80 56Z', COLORS.pink),
        ),
        drawFlatPath(createEllipsePath(0, -42, 78, 20), COLORS.porcelain),
        drawSpoon({x: 44, y: -96, angle: 28, scale: 0.8}),
        drawFlatPath(createEllipsePath(44, -98, 8, 11), '#ffd6e3'),
        drawFlatPath(
          'M-60 -40C-46 -58 -18 -54 -4 -68C12 -52 46 -60 60 -40C30 -24 -30 -24 -60 -40Z',
          '#ffd6e3',
        ),
        fillCircle(0, 34, 28, COLORS.white),
        drawStrawberry({y: 34, scale: 0.75}),
      ),
  },
  {
    id: 'chicken-nuggets',
    name: 'Chicken nuggets',
    tags: ['food'],
    keywords: ['nuggets', 'chicken dippers'],
    renderSvg: () =>
      renderCutout(
        {x: 0, y: 0, size: 276},
        drawCircle(0, 0, 128, COLORS.porcelain),
        strokePath(createEllipsePath(0, 0, 110), COLORS.lightBlue, 4),
        [
          [-16, -64, 10],
          [-64, -14, -60],
          [-38, 54, 200],
          [52, -38, 50],
          [4, -2, 160],
        ].map(([x, y, angle]) =>
          placeGroup(
            {x, y, angle},
            drawPath(NUGGET_PATH, '#f0a030'),
            strokePath(
              'M-20 -10l3 1M0 -14l3 -1M18 -8l2 2M-10 6l3 1M12 10l3 -1M-24 10l1 1',
              '#bd7020',
              4,
            ),
          ),
        ),
        drawCircle(54, 52, 35, COLORS.porcelain),
        drawCircle(54, 52, 25, COLORS.red),
      ),
  },
  {
    id: 'crackers',
    name: 'Crackers',
    tags: ['food'],
    keywords: ['cracker', 'saltines', 'cream crackers'],
    renderSvg: () =>
      renderCutout(
        {x: 3, y: 3, size: 230},
        drawCracker({x: -40, y: -34, angle: -16, scale: 1.7}),
        drawCracker({x: 46, y: -18, angle: 18, scale: 1.7}),
        drawCracker({x: -8, y: 46, angle: -4, scale: 1.7}),
      ),
  },
  {
    id: 'toast',
    name: 'Toast',
    tags: ['food'],
    keywords: ['buttered toast', 'slice of toast'],
    renderSvg: () => {
      const slice = 'M-84 96V-22C-124 -50 -96 -104 0 -104S124 -50 84 -22V96Z';
      return renderCutout(
        {x: 0, y: -5, size: 220},
        drawPath(slice, '#c9823c'),
        placeGroup({scale: 0.86}, fillPath(slice, '#f5cb85')),
        strokePath(
          'M-56 -30L-14 -68M-52 20L44 -66M-50 66L56 -28M-4 68L54 16',
          '#e0a052',
          12,
        ),
        placeGroup({angle: -14}, drawRect(-28, -24, 56, 46, '#ffe97a', 9)),
      );
    },
  },
  {
    id: 'oatmeal',
    name: 'Oatmeal',
    tags: ['food'],
    keywords: ['porridge', 'oats', 'hot cereal'],
    renderSvg: () =>
      renderCutout(
        {x: 0, y: -12, size: 230},
        strokePath(
          'M-44 -52q-12 -14 0 -26t0 -26M0 -62q-12 -14 0 -26t0 -26',
          COLORS.steel,
          6,
        ),
        drawBowl(
          COLORS.teal,
          {scale: 1.5},
          drawTube('M30 -4L62 -52', COLORS.steel, 7),
          drawFlatPath('M-63 4C-44 -28 44 -28 63 4Q0 34 -63 4Z', '#f0dbb0'),
          strokePath(
            'M-42 2l5 -2M-24 10l5 1M34 6l5 -2M18 12l5 0M26 -6l5 2',
            COLORS.wood,
            3.5,
          ),
          [
            [-16, -10],
            [0, -16],
            [2, -2],
          ].map(([x, y]) => drawCircle(x, y, 6, COLORS.denim)),
        ),
      ),
  },
  {
    id: 'mac-and-cheese',
    name: 'Mac and cheese',
    tags: ['food'],
    keywords: ['macaroni', 'macaroni cheese', 'macaroni and cheese'],
    renderSvg: () =>
      renderCutout(
        {x: 0, y: 16, size: 230},
        drawBowl(
          COLORS.red,
          {scale: 1.5},
          drawFlatPath('M-63 4C-44 -44 44 -44 63 4Q0 34 -63 4Z', '#ffb52e'),
          [
            [-8, -32, 10],
            [18, -26, 70],
            [-32, -18, -40],
            [40, -10, 40],
            [-6, -12, 170],
            [-48, 2, 20],
            [16, -4, -20],
            [-22, 8, 60],
            [38, 10, 190],
            [2, 12, 0],
          ].map(([x, y, angle]) =>
            placeGroup({x, y, angle}, drawTube('M-9 4Q0 -9 9 4', '#ffd95e', 8)),
          ),
        ),
      ),
  },
];
