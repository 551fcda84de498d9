/** The steps of washing hands, all with one child's hands. */
import {RAVI} from '../../rig/cast';
import {drawCloseUpHand} from '../../rig/closeUp';
import {COLORS, darkenColor} from '../../rig/colors';
import {
  drawBasin,
  drawFaucet,
  drawTowel,
  drawWaterStream,
} from '../../rig/props/plumbing';
import {
  drawCurvedArrow,
  drawDrop,
  drawFoam,
  drawSoapBubble,
} from '../../rig/props/symbols';
import {
  createEllipsePath,
  drawFlatPath,
  drawPath,
  drawRect,
  drawSymmetric,
  drawTube,
  fillCircle,
  placeGroup,
  strokePath,
  type Placement,
} from '../../rig/svg';
import {BACKDROPS, renderCloseUp} from '../framing';
import type {Illustration} from '../illustration';

function drawSoapDispenser(placement: Placement): string {
  return placeGroup(
    placement,
    drawRect(-8, -84, 16, 34, COLORS.steel),
    drawPath(
      'M26 -98H-52Q-66 -98 -66 -84V-72H-52V-82H26Q32 -90 26 -98Z',
      COLORS.porcelain,
    ),
    drawRect(-20, -60, 40, 20, COLORS.porcelain),
    drawRect(-50, -44, 100, 140, COLORS.pink, 28),
    fillCircle(0, 26, 32, COLORS.white),
    [drawSoapBubble([-7, 32, 14]), drawSoapBubble([12, 15, 9])],
  );
}

export const handwashingIllustrations: Illustration[] = [
  {
    id: 'turn-on-water',
    name: 'Turn on water',
    tags: ['routine'],
    keywords: [
      'turn on tap',
      'turn on faucet',
      'water on',
      'tap on',
      'faucet',
      'tap',
    ],
    renderSvg: () =>
      renderCloseUp(
        BACKDROPS.green,
        drawBasin({x: 10, y: 128, scale: 1.15}),
        drawWaterStream(50, 10, 122),
        drawFaucet({x: 50, y: 14}),
        drawCloseUpHand(RAVI, 'grip', {
          x: -48,
          y: -104,
          angle: 112,
          scale: 2,
          isMirrored: true,
        }),
        drawCurvedArrow(COLORS.green, {x: 74, y: -94, angle: 32, scale: 0.85}),
        drawDrop({x: 4, y: 90, angle: 140}),
        drawDrop({x: 98, y: 88, angle: -140}),
      ),
  },
  {
    id: 'soap',
    name: 'Use soap',
    tags: ['routine'],
    keywords: [
      'soap',
      'get soap',
      'put on soap',
      'pump soap',
      'hand soap',
      'hand wash',
    ],
    // Back to front: dispenser, hands, drop of soap, foam.
    renderSvg: () =>
      renderCloseUp(
        BACKDROPS.blue,
        drawSoapDispenser({x: 62, y: 22, scale: 1.15}),
        drawCloseUpHand(RAVI, 'flat', {x: 76, y: -114, angle: -98, scale: 1.8}),
        drawCloseUpHand(RAVI, 'flat', {x: -62, y: 62, angle: 48, scale: 2.3}),
        drawFlatPath(
          'M-8 -46C-4 -34 4 -28 4 -20A12 12 0 0 1 -20 -20C-20 -28 -12 -34 -8 -46Z',
          COLORS.pink,
        ),
        drawFoam([
          [-62, 50, 20],
          [-40, 34, 18],
          [-42, 58, 15],
        ]),
        drawSoapBubble([-92, -42, 18]),
        drawSoapBubble([-62, -86, 12]),
      ),
  },
  {
    id: 'wash-hands',
    name: 'Wash hands',
    tags: ['routine'],
    keywords: [
      'washing hands',
      'scrub hands',
      'rub hands',
      'clean hands',
      'wash my hands',
      'handwashing',
    ],
    renderSvg: () =>
      renderCloseUp(
        BACKDROPS.blue,
        drawWaterStream(0, -84, -10),
        drawFaucet({x: 0, y: -86, scale: 0.72}),
        drawCloseUpHand(RAVI, 'open', {
          x: 32,
          y: 46,
          angle: -42,
          scale: 2.7,
          isMirrored: true,
        }),
        drawCloseUpHand(RAVI, 'flat', {x: -24, y: 62, angle: 48, scale: 2.7}),
        drawFoam([
          [-8, 72, 21],
          [16, 84, 17],
          [-30, 84, 14],
          [20, 60, 13],
        ]),
        drawFoam([
          [62, -12, 19],
          [82, 6, 15],
          [44, -26, 12],
        ]),
        drawFoam([
          [-84, 6, 17],
          [-96, 26, 12],
        ]),
        drawSoapBubble([112, -52, 19]),
        drawSoapBubble([76, -92, 12]),
        drawSoapBubble([-122, -34, 14]),
      ),
  },
  {
    id: 'rinse-hands',
    name: 'Rinse hands',
    tags: ['routine'],
    keywords: ['rinse', 'wet hands', 'rinse off soap', 'hands under water'],
    renderSvg: () =>
      renderCloseUp(
        BACKDROPS.blue,
        drawSymmetric(
          drawCloseUpHand(RAVI, 'flat', {x: -46, y: 66, angle: 26, scale: 2.5}),
        ),
        drawWaterStream(0, -76, 34),
        drawFaucet({x: 0, y: -78, scale: 0.8}),
        drawSymmetric(
          drawDrop({x: 62, y: -26, angle: -130, scale: 1.3}),
          drawDrop({x: 106, y: -6, angle: -110, scale: 1.1}),
          drawDrop({x: 40, y: 66}),
        ),
        drawDrop({x: 0, y: 132, scale: 1.3}),
      ),
  },
  {
    id: 'turn-off-water',
    name: 'Turn off water',
    tags: ['routine'],
    keywords: ['turn off tap', 'turn off faucet', 'water off', 'tap off'],
    // Back to front: basin, faucet, hand, arrow, crossed-out drop.
    renderSvg: () =>
      renderCloseUp(
        BACKDROPS.red,
        drawBasin({x: 10, y: 140, scale: 1.15}),
        drawFaucet({x: 50, y: 14}),
        drawCloseUpHand(RAVI, 'grip', {
          x: -48,
          y: -104,
          angle: 112,
          scale: 2,
          isMirrored: true,
        }),
        drawCurvedArrow(COLORS.red, {
          x: 74,
          y: -94,
          angle: 32,
          scale: 0.85,
          isMirrored: true,
        }),
        fillCircle(50, 66, 36, COLORS.white),
        drawDrop({x: 50, y: 66, scale: 1.6}),
        strokePath(
          `${createEllipsePath(50, 66, 36)}M25 41L75 91`,
          COLORS.red,
          8,
        ),
      ),
  },
  {
    id: 'dry-hands',
    name: 'Dry hands',
    tags: ['routine'],
    keywords: ['drying hands', 'wipe hands', 'hand towel', 'dry my hands'],
    // Back to front: rail, towel, folds, hands.
    renderSvg: () =>
      renderCloseUp(
        BACKDROPS.yellow,
        drawTube('M-106 -108H106', COLORS.steel, 12),
        drawTowel(COLORS.teal, 156, 226, {y: -122}),
        strokePath(
          'M-30 -96Q-20 -60 -26 -36M28 -96Q18 -66 24 -44',
          darkenColor(COLORS.teal, 0.22),
          4,
        ),
        drawSymmetric(
          drawCloseUpHand(RAVI, 'flat', {
            x: -62,
            y: 36,
            angle: 36,
            scale: 2.2,
            isMirrored: true,
          }),
          drawDrop({x: 122, y: -40, scale: 1.2}),
        ),
      ),
  },
];
