import {BEN, MIA, RAVI, SAM} from '../rig/cast';
import {changeOutfit} from '../rig/character';
import {drawCloseUpHand} from '../rig/closeUp';
import {
  COLORS,
  darkenColor,
  getOutlineColor,
  lightenColor,
} from '../rig/colors';
import {FACES} from '../rig/face';
import {drawFigure} from '../rig/figure';
import {mirrorArms} from '../rig/postures';
import {
  drawCoat,
  drawLongSleevedTop,
  drawPants,
  drawTShirt,
} from '../rig/props/clothes';
import {drawMoon} from '../rig/props/nature';
import {
  drawArrow,
  drawCurvedArrow,
  drawFloorShadow,
  drawSparkle,
} from '../rig/props/symbols';
import {
  drawCircle,
  drawEllipse,
  drawFlatPath,
  drawPath,
  drawRect,
  drawSymmetric,
  drawTube,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  placeGroup,
  strokePath,
  type Markup,
  type Placement,
} from '../rig/svg';
import {STAR_PATH} from '../rig/torso';
import {
  BACKDROPS,
  renderCloseUp,
  renderCutout,
  renderVignette,
} from './framing';
import type {Illustration} from './illustration';

/** Returns the outline of a sock with its toes to the right, about its ankle. */
function createSockPath(cuffY: number): string {
  return `M-36 ${cuffY}H36L32 -4C50 16 96 22 112 38C126 56 112 74 92 74H-12C-46 74 -42 34 -34 4Z`;
}

function drawSock(cuffY: number, color: string): Markup {
  const trimColor = lightenColor(color, 0.7);
  return [
    drawPath(
      createSockPath(cuffY),
      color,
      fillCircle(-34, 62, 34, trimColor),
      fillCircle(116, 56, 36, trimColor),
      fillRect(-40, cuffY + 28, 80, 11, trimColor),
    ),
    drawRect(-41, cuffY - 4, 82, 20, trimColor, 7),
  ];
}

/** A sneaker about 230 long, about the middle of its opening. `foot` is painted inside it. */
function drawSneaker(
  color: string,
  placement: Placement,
  foot: Markup,
): string {
  return placeGroup(
    placement,
    fillEllipse(0, 0, 52, 16, getOutlineColor(color)),
    foot,
    drawPath(
      'M-54 -6Q-6 26 40 -18C70 10 110 22 140 28C166 34 170 56 168 72H-60C-66 44 -62 14 -54 -6Z',
      color,
      fillCircle(164, 66, 44, COLORS.porcelain),
    ),
    strokePath('M56 2L44 20M76 14L64 32M98 22L86 40', COLORS.white, 7),
    drawRect(-66, 64, 240, 22, COLORS.porcelain, 11),
  );
}

const PAJAMA_STARS = [
  [-24, -8],
  [24, 22],
  [26, -24],
  [-22, 40],
  [-62, 4],
  [66, 12],
].map(([x, y]) =>
  placeGroup({x, y, scale: 0.45}, fillPath(STAR_PATH, COLORS.yellow)),
);

export const dressingIllustrations: Illustration[] = [
  {
    id: 'get-dressed',
    name: 'Get dressed',
    tags: ['routine', 'clothes'],
    keywords: [
      'dress',
      'getting dressed',
      'put on clothes',
      'put on shirt',
      'change clothes',
      'get changed',
    ],
    renderSvg: () =>
      renderCutout(
        {x: -86, y: -68, size: 461},
        drawFloorShadow(0, 140, 80),
        drawFigure(
          changeOutfit(BEN, {
            topColor: COLORS.porcelain,
            pattern: undefined,
            bottom: 'shorts',
            bottomColor: COLORS.lightBlue,
            footwear: 'socks',
          }),
          {
            face: FACES.happy,
            headTurn: -0.4,
            leftArm: {target: [-112, -122], elbow: [-84, -76], hand: 'grip'},
            inHands: drawTShirt(COLORS.red, {x: -172, y: -78, scale: 1.12}),
          },
        ),
        drawPants(COLORS.denim, {x: -172, y: 70, scale: 1.1}),
        drawCurvedArrow(COLORS.green, {
          x: -156,
          y: -208,
          angle: -22,
          scale: 1.1,
        }),
      ),
  },
  {
    id: 'undress',
    name: 'Get undressed',
    tags: ['routine', 'clothes'],
    keywords: [
      'undress',
      'take off clothes',
      'take clothes off',
      'take off shirt',
      'clothes off',
    ],
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -220, size: 424},
        BACKDROPS.orange,
        drawFigure(
          changeOutfit(RAVI, {top: 'shortSleeves', topColor: COLORS.porcelain}),
          {
            ...mirrorArms({
              target: [76, -270],
              elbow: [114, -178],
              hand: 'grip',
              angle: -28,
            }),
            inHands: drawTShirt(COLORS.blue, {y: -322, scale: 1.6}),
          },
        ),
        drawSymmetric(drawArrow(COLORS.purple, {x: 164, y: -220, scale: 1})),
      ),
  },
  {
    id: 'pajamas',
    name: 'Pajamas',
    tags: ['routine', 'clothes'],
    keywords: [
      'pyjamas',
      'pjs',
      'put on pajamas',
      'put on pyjamas',
      'jammies',
      'nightclothes',
    ],
    renderSvg: () =>
      renderCutout(
        {x: 11, y: 55, size: 254},
        drawPants(COLORS.denim, {x: 0, y: 112}, PAJAMA_STARS),
        drawLongSleevedTop(COLORS.denim, {}, PAJAMA_STARS),
        drawMoon({x: 96, y: 124, scale: 0.8}),
        drawSparkle(-88, 116),
      ),
  },
  {
    id: 'put-on-socks',
    name: 'Put on socks',
    tags: ['routine', 'clothes'],
    keywords: ['socks on', 'put socks on', 'pull up socks'],
    renderSvg: () =>
      renderCloseUp(
        BACKDROPS.yellow,
        placeGroup(
          {x: -22, y: 62},
          drawPath('M-44 -260H44L32 -60H-32Z', MIA.skinColor),
          drawSock(-96, COLORS.red),
          drawSymmetric(
            drawCloseUpHand(MIA, 'grip', {
              x: -56,
              y: -112,
              angle: 148,
              scale: 1.9,
            }),
          ),
        ),
        drawArrow(COLORS.green, {x: 108, y: 18, scale: 1.1}),
      ),
  },
  {
    id: 'put-on-shoes',
    name: 'Put on shoes',
    tags: ['routine', 'clothes'],
    keywords: [
      'shoes on',
      'put shoes on',
      'put on sneakers',
      'put on trainers',
    ],
    renderSvg: () =>
      renderCloseUp(
        BACKDROPS.blue,
        drawSneaker(
          COLORS.red,
          {x: -46, y: 40},
          placeGroup(
            {x: -4, y: -52, angle: 26, scale: 0.86},
            drawSock(-70, COLORS.yellow),
            drawRect(-48, -240, 96, 190, COLORS.denim, 8),
          ),
        ),
        drawCloseUpHand(SAM, 'grip', {x: -118, y: 34, angle: 118, scale: 1.7}),
        drawArrow(COLORS.green, {x: 104, y: -26, angle: 180, scale: 1.1}),
      ),
  },
  {
    id: 'put-on-coat',
    name: 'Put on coat',
    tags: ['routine', 'clothes'],
    keywords: [
      'coat on',
      'put on jacket',
      'jacket on',
      'zip up coat',
      'zip coat',
    ],
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -128, size: 364},
        BACKDROPS.blue,
        drawFigure(changeOutfit(RAVI, {top: 'coat', topColor: COLORS.red}), {
          face: FACES.focused,
          behind: [
            drawEllipse(0, -138, 72, 36, COLORS.red),
            fillEllipse(0, -140, 60, 26, COLORS.cream),
          ],
          onTorso: [
            strokePath(
              'M-48 -84H48M-48 -50H48M-48 -16H48',
              darkenColor(COLORS.red, 0.2),
              3,
            ),
            drawFlatPath('M-20 -108Q0 -98 20 -108L0 -62Z', COLORS.yellow),
            strokePath('M-21 -108L0 -60L21 -108M0 -60V18', COLORS.porcelain, 6),
          ],
          rightArm: {target: [26, -52], elbow: [80, -44], hand: 'grip'},
          leftArm: {target: [-22, 2], elbow: [-76, -40], hand: 'grip'},
          inHands: drawRect(-6, -66, 12, 24, COLORS.steel),
        }),
        drawArrow(COLORS.green, {x: 134, y: -96, scale: 0.95}),
      ),
  },
  {
    id: 'hang-up-coat',
    name: 'Hang up coat',
    tags: ['routine', 'clothes', 'school'],
    keywords: [
      'hang up jacket',
      'coat on hook',
      'coat on peg',
      'put coat away',
      'take off coat',
    ],
    renderSvg: () =>
      renderCutout(
        {x: 108, y: -68, size: 461},
        drawFloorShadow(0, 140, 80),
        drawRect(96, -262, 190, 34, COLORS.wood, 8),
        [126, 190, 256].map(x => [
          drawTube(`M${x} -244v18`, COLORS.gray, 6),
          drawCircle(x, -246, 8, COLORS.gray),
        ]),
        drawCoat(COLORS.red, {x: 190, y: -112, scale: 1.25}),
        drawFigure(MIA, {
          turn: 0.5,
          rightArm: {target: [142, -184], elbow: [96, -122], hand: 'grip'},
        }),
        drawArrow(COLORS.green, {x: 190, y: 44, scale: 1.2}),
      ),
  },
  {
    id: 'take-off-shoes',
    name: 'Take off shoes',
    tags: ['routine', 'clothes'],
    keywords: ['shoes off', 'take shoes off', 'put shoes away'],
    renderSvg: () =>
      renderCloseUp(
        BACKDROPS.orange,
        drawSneaker(COLORS.red, {x: -46, y: 66, scale: 0.85}, false),
        placeGroup(
          {x: -44, y: -52, angle: 14, scale: 0.86},
          drawSock(-70, COLORS.yellow),
          drawRect(-48, -240, 96, 190, COLORS.denim, 8),
        ),
        drawArrow(COLORS.purple, {x: 104, y: -30, scale: 1.1}),
      ),
  },
];
