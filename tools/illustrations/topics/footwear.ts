import {MIA, SAM} from '../../rig/cast';
import {drawCloseUpHand} from '../../rig/closeUp';
import {COLORS, getOutlineColor, lightenColor} from '../../rig/colors';
import {drawArrow} from '../../rig/props/symbols';
import {
  drawPath,
  drawRect,
  drawSymmetric,
  fillCircle,
  fillEllipse,
  fillRect,
  placeGroup,
  strokePath,
  type Markup,
  type Placement,
} from '../../rig/svg';
import {BACKDROPS, renderCloseUp} from '../framing';
import type {Illustration} from '../illustration';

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

export const footwearIllustrations: Illustration[] = [
  {
    id: 'put-on-socks',
    name: 'Put on socks',
    tags: ['routine', 'clothes'],
    keywords: ['socks on', 'put socks on', 'pull up socks'],
    // Back to front: leg, sock, hands, arrow.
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
