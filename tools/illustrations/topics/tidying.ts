import {KAI, LEO, MIA} from '../../rig/cast';
import {drawCloseUpHand} from '../../rig/closeUp';
import {
  COLORS,
  darkenColor,
  getOutlineColor,
  getShadowColor,
} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {drawFigure} from '../../rig/figure';
import {drawPants, drawTShirt} from '../../rig/props/clothes';
import {
  drawArrow,
  drawCurvedArrow,
  drawFloorShadow,
  drawStar,
} from '../../rig/props/symbols';
import {
  drawBall,
  drawClosedBook,
  drawTeddy,
  drawToyCar,
} from '../../rig/props/toys';
import {
  createEllipsePath,
  drawCircle,
  drawFlatPath,
  drawPath,
  drawRect,
  drawSymmetric,
  drawTube,
  fadeGroup,
  fillEllipse,
  fillPath,
  fillRect,
  placeGroup,
  strokePath,
  type Placement,
} from '../../rig/svg';
import {BACKDROPS, renderCloseUp, renderCutout} from '../framing';
import type {Illustration} from '../illustration';

function drawToyBox(placement: Placement): string {
  return placeGroup(
    placement,
    drawTeddy({x: -36, y: -8, angle: -12}),
    drawBall({x: 44, y: -8, scale: 0.85}),
    drawRect(-88, 6, 176, 104, COLORS.blue, 10),
    drawRect(-96, 0, 192, 22, COLORS.blue, 8),
    drawStar(COLORS.yellow, {y: 66, scale: 1.3}),
  );
}

export const tidyingIllustrations: Illustration[] = [
  {
    id: 'clean-up',
    name: 'Clean up',
    tags: ['routine', 'home', 'school'],
    keywords: [
      'tidy up',
      'put toys away',
      'pick up toys',
      'tidy room',
      'clean room',
      'pack away',
      'toy box',
    ],
    renderSvg: () =>
      renderCutout(
        {x: 110, y: -70, size: 464},
        drawFloorShadow(110, 140, 190),
        drawToyBox({x: 190, y: 28}),
        drawFigure(LEO, {
          turn: 0.5,
          lean: 8,
          face: FACES.focused,
          rightArm: {target: [150, -122], hand: 'relaxed', angle: 110},
          inHands: drawToyCar(COLORS.red, {x: 186, y: -92, angle: 14}),
        }),
        drawCurvedArrow(COLORS.green, {x: 216, y: -186, angle: 40}),
      ),
  },
  {
    id: 'pack-bag',
    name: 'Pack bag',
    tags: ['routine', 'school'],
    keywords: [
      'pack backpack',
      'pack school bag',
      'pack my bag',
      'pack up',
      'book in bag',
      'get bag ready',
    ],
    // Back to front: loop, back of the bag, opening, book, side pockets, front,
    // zipper, pocket, hand.
    renderSvg: () =>
      renderCloseUp(
        BACKDROPS.yellow,
        drawTube('M-24 -92C-24 -132 24 -132 24 -92', COLORS.navy, 10),
        drawPath('M-84 20C-92 -136 92 -136 84 20Z', COLORS.blue),
        fillPath(
          'M-68 20C-74 -112 74 -112 68 20Z',
          darkenColor(COLORS.blue, 0.5),
        ),
        drawClosedBook(COLORS.red, {x: 14, y: -22, angle: 14, scale: 1.25}),
        drawSymmetric(
          drawRect(-104, 62, 34, 72, getShadowColor(COLORS.blue), 13),
        ),
        drawPath(
          'M-84 0Q0 36 84 0V126Q84 150 60 150H-60Q-84 150 -84 126Z',
          COLORS.blue,
        ),
        strokePath('M-80 8Q0 44 80 8', COLORS.white, 4),
        drawRect(-54, 62, 108, 68, COLORS.yellow, 16),
        strokePath('M-40 84H40M28 84v14', getOutlineColor(COLORS.yellow), 4),
        drawCloseUpHand(MIA, 'relaxed', {
          x: 78,
          y: -62,
          angle: -112,
          scale: 1.8,
        }),
        drawArrow(COLORS.green, {x: -122, y: -30, angle: 180, scale: 0.85}),
      ),
  },
  {
    id: 'laundry',
    name: 'Laundry',
    tags: ['routine', 'home', 'clothes'],
    keywords: [
      'do laundry',
      'washing machine',
      'wash clothes',
      'dirty clothes',
      'clothes in hamper',
      'laundry basket',
    ],
    // Back to front: machine, controls, door, drum, clothes, basket.
    renderSvg: () =>
      renderCutout(
        {x: 46, y: 4, size: 333},
        drawRect(-110, -140, 220, 270, COLORS.porcelain, 18),
        strokePath('M-108 -88H108', COLORS.steel, 3),
        drawCircle(70, -114, 13, COLORS.blue),
        fillRect(-88, -124, 66, 20, COLORS.steel, 5),
        drawCircle(0, 14, 80, COLORS.steel),
        drawPath(
          createEllipsePath(0, 14, 62),
          COLORS.lightBlue,
          drawTShirt(COLORS.red, {y: 10, angle: -24, scale: 0.6}),
          fadeGroup(
            0.6,
            fillPath('M-70 34q22 -16 46 0t46 0t46 0V90H-70Z', COLORS.blue),
          ),
        ),
        drawTShirt(COLORS.yellow, {x: 104, y: 56, angle: -16, scale: 0.62}),
        drawPants(COLORS.denim, {x: 152, y: 54, angle: 196, scale: 0.62}),
        drawPath(
          'M56 68H196L182 148H70Z',
          COLORS.wood,
          strokePath('M92 86l3 44M126 86v44M160 86l-3 44', COLORS.brown, 9),
        ),
        drawRect(50, 60, 152, 16, COLORS.wood, 8),
      ),
  },
  {
    id: 'throw-away',
    name: 'Throw away',
    tags: ['routine', 'home', 'school'],
    keywords: [
      'throw away trash',
      'put in the trash',
      'put in the bin',
      'rubbish in bin',
      'garbage',
    ],
    // Back to front: can, rim, opening, crumpled paper, hand.
    renderSvg: () =>
      renderCloseUp(
        BACKDROPS.yellow,
        drawPath(
          'M-78 18H78L62 156H-62Z',
          COLORS.darkGreen,
          strokePath(
            'M-38 54l5 78M0 54v78M38 54l-5 78',
            darkenColor(COLORS.darkGreen, 0.3),
            8,
          ),
        ),
        drawFlatPath(createEllipsePath(0, 16, 86, 20), COLORS.darkGreen),
        fillEllipse(0, 16, 72, 12, darkenColor(COLORS.darkGreen, 0.7)),
        drawPath(
          'M-30 -52L-14 -70L10 -66L30 -54L34 -28L18 -8L-8 -6L-32 -22Z',
          COLORS.porcelain,
          strokePath(
            'M-14 -70L-6 -44L-30 -34M-6 -44L16 -38L30 -54M16 -38L6 -8',
            COLORS.steel,
            3,
          ),
        ),
        drawCloseUpHand(KAI, 'open', {x: 52, y: -112, angle: -112, scale: 1.9}),
        drawArrow(COLORS.green, {x: -86, y: -62, angle: 180}),
      ),
  },
];
