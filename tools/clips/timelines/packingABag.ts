import {SAM} from '../../rig/cast';
import {COLORS, darkenColor, getOutlineColor} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {interpolateNumber} from '../../rig/geometry';
import {drawTable} from '../../rig/props/furniture';
import {drawCard} from '../../rig/props/rooms';
import {drawCheckBadge} from '../../rig/props/symbols';
import {drawApple} from '../../rig/props/tableware';
import {drawClosedBook} from '../../rig/props/toys';
import {
  clipGroup,
  createRectPath,
  drawPath,
  drawRect,
  drawTube,
  fillPath,
  placeGroup,
  strokePath,
  type Markup,
  type Placement,
} from '../../rig/svg';
import {createActor, drawActor, drawGrip, type Move} from '../actor';
import {CHILD_ZOOM, type Clip} from '../clip';
import {getEasedProgress} from '../easing';
import {gripAt} from '../gestures';
import {showDuring} from '../overlays';
import {drawRoom, WALL_COLORS} from '../settings';
import {createTrack, followHand, restAt, type Track} from '../track';

interface Item {
  atSec: number;
  draw(placement: Placement): string;
  /** From the child's hips. */
  benchX: number;
  bagX: number;
}

const CHILD_X = 60;
const HIP_Y = -140;
const BENCH_Y = -96;
/** The y of the center of an item, on the bench and in the bag. */
const ITEM_Y = BENCH_Y - 40;
const PACKED_Y = ITEM_Y - 40;
const BAG = {x: CHILD_X + 132, y: BENCH_Y};
const BAG_OPENING = 'M-56 -78C-58 -152 58 -152 56 -78Q0 -62 -56 -78Z';
const GRIP_DISTANCE = 30;
const ZIPPING = {atSec: 18.8, durationSec: 1.6};

function drawLunchBox(placement: Placement): string {
  return placeGroup(
    placement,
    drawTube('M-14 -22V-34H14V-22', COLORS.charcoal, 5),
    drawRect(-37, -22, 74, 60, COLORS.green, 10),
    drawApple({y: 10, scale: 0.6}),
  );
}

function drawBottle(placement: Placement): string {
  return placeGroup(
    placement,
    drawRect(-12, -46, 24, 18, COLORS.navy),
    drawRect(-20, -30, 40, 68, COLORS.water, 12),
    strokePath('M-9 -16V20', COLORS.white, 5),
  );
}

const ITEMS: Item[] = [
  {
    atSec: 4,
    draw: placement => drawClosedBook(COLORS.red, {...placement, scale: 0.9}),
    benchX: -14,
    bagX: 128,
  },
  {atSec: 8.6, draw: drawLunchBox, benchX: -90, bagX: 138},
  {atSec: 13.2, draw: drawBottle, benchX: -154, bagX: 112},
];

/** Picks an item up with one hand, passes it to the other and lowers it into the bag. */
function createPackingMoves({atSec, benchX, bagX}: Item): Move[] {
  const gripY = ITEM_Y - HIP_Y - GRIP_DISTANCE;
  return [
    {
      atSec,
      lean: benchX / 18,
      headTurn: -0.5,
      face: FACES.focused,
      leftArm: gripAt(benchX, gripY),
    },
    {
      atSec: atSec + 1,
      lean: 0,
      headTurn: 0,
      leftArm: gripAt(-18, -80),
      rightArm: gripAt(18, -80),
    },
    {
      atSec: atSec + 1.9,
      headTurn: 0.6,
      leftArm: undefined,
      rightArm: gripAt(bagX, -142),
    },
    {
      atSec: atSec + 2.7,
      durationSec: 0.7,
      rightArm: gripAt(bagX, PACKED_Y - HIP_Y - GRIP_DISTANCE),
    },
    {
      atSec: atSec + 3.6,
      durationSec: 0.5,
      face: FACES.content,
      rightArm: gripAt(44, -60),
    },
    {atSec: atSec + 4, durationSec: 0.5, rightArm: {target: [46, 12]}},
  ];
}

const sam = createActor({
  character: SAM,
  x: CHILD_X,
  moves: [
    {
      atSec: 0.6,
      headTurn: -0.8,
      leftArm: {target: [-150, -150], hand: 'point'},
    },
    {atSec: 3, leftArm: undefined},
    ...ITEMS.flatMap(createPackingMoves),
    {atSec: 17.9, face: FACES.focused, rightArm: gripAt(76, -56)},
    {...ZIPPING, lean: 12, rightArm: gripAt(180, -56)},
    {atSec: 20.7, lean: 0, rightArm: {target: [46, 12]}},
    {
      atSec: 21.8,
      headTurn: 0,
      face: FACES.happy,
      leftArm: {target: [-112, -104], hand: 'thumbUp', angle: -90},
    },
  ],
});

function createItemTrack({atSec, benchX, bagX}: Item): Track {
  return createTrack(restAt(CHILD_X + benchX, ITEM_Y), [
    {atSec: atSec + 0.8, to: followHand(sam, 'leftArm', [0, GRIP_DISTANCE])},
    {
      atSec: atSec + 1.6,
      durationSec: 0.4,
      to: followHand(sam, 'rightArm', [0, GRIP_DISTANCE]),
    },
    {atSec: atSec + 3.4, to: restAt(CHILD_X + bagX, PACKED_Y)},
  ]);
}

const BAG_BACK = placeGroup(
  BAG,
  drawTube('M-16 -136C-16 -166 16 -166 16 -136', COLORS.navy, 7),
  drawPath('M-66 -60C-72 -170 72 -170 66 -60Z', COLORS.blue),
  fillPath(BAG_OPENING, darkenColor(COLORS.blue, 0.55)),
);

function drawBagFront(timeSec: number): Markup {
  const closedWidth = interpolateNumber(
    0,
    128,
    getEasedProgress(ZIPPING, timeSec),
  );
  return placeGroup(
    BAG,
    closedWidth > 0 &&
      clipGroup(
        createRectPath(-64, -160, closedWidth, 120),
        fillPath(BAG_OPENING, COLORS.blue),
        strokePath(BAG_OPENING, COLORS.blue, 3),
        strokePath('M-54 -92Q0 -112 54 -92', COLORS.porcelain, 5),
      ),
    drawPath(
      'M-66 -78Q0 -62 66 -78V-18Q66 0 48 0H-48Q-66 0 -66 -18Z',
      COLORS.blue,
    ),
    drawRect(-40, -54, 80, 42, COLORS.yellow, 10),
    strokePath('M-28 -40H28M20 -40v9', getOutlineColor(COLORS.yellow), 3.5),
  );
}

function drawChecklist(timeSec: number): Markup {
  return placeGroup(
    {x: -290, y: -300},
    drawRect(-110, -176, 220, 352, COLORS.wood, 16),
    ITEMS.map(({atSec, draw}, index) =>
      placeGroup(
        {y: (index - 1) * 110},
        drawCard({x: -44, scale: 0.9}, draw({})),
        fillPath(createRectPath(22, -34, 68, 68, 34), COLORS.cream),
        showDuring(
          {atSec: atSec + 3.5, durationSec: 30},
          timeSec,
          drawCheckBadge({x: 56, scale: 0.78}),
        ),
      ),
    ),
  );
}

export const packingABag: Clip = {
  id: 'packing-a-bag',
  title: 'Packing my bag',
  durationSec: 25,
  posterSec: 11.3,
  zoom: CHILD_ZOOM,
  cues: [
    {startSec: 0, text: 'My list shows what I need.'},
    {startSec: 3.8, text: 'I put in my book.'},
    {startSec: 8.4, text: 'I put in my lunch box.'},
    {startSec: 13, text: 'I put in my water bottle.'},
    {startSec: 17.6, text: 'I zip my bag.'},
    {startSec: 21.4, text: 'My bag is ready!'},
  ],
  drawStage: timeSec => {
    const child = [
      drawActor(sam(timeSec)),
      drawTable(440, 112, {x: CHILD_X + 14, y: BENCH_Y + 3}),
    ];
    const itemsAndBagFront = [
      ITEMS.map(item => item.draw(createItemTrack(item)(timeSec))),
      drawBagFront(timeSec),
    ];
    // The arm reaches into the bag while packing, and across its front while zipping.
    const isPacking = timeSec < ZIPPING.atSec - 1;
    return [
      drawRoom(WALL_COLORS.cream, {windowX: 420}),
      drawChecklist(timeSec),
      BAG_BACK,
      isPacking ? [child, itemsAndBagFront] : [itemsAndBagFront, child],
      drawGrip(sam(timeSec)),
    ];
  },
};
