import {COLORS, darkenColor, lightenColor} from '../../rig/colors';
import {
  drawApple,
  drawCracker,
  drawPlate,
  drawSandwich,
  drawSpoon,
  drawStrawberry,
} from '../../rig/props/tableware';
import {
  createEllipsePath,
  drawFlatPath,
  drawPath,
  drawRect,
  drawTube,
  fillCircle,
  fillPath,
  fillRect,
  strokePath,
} from '../../rig/svg';
import {renderCutout} from '../framing';
import type {Illustration} from '../illustration';

export const snackIllustrations: Illustration[] = [
  {
    id: 'snack',
    name: 'Snack',
    tags: ['food', 'routine', 'school'],
    keywords: ['snack time', 'have a snack', 'eat snack', 'snacks'],
    // Back to front: straw, juice box, plate, apple, crackers.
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
    id: 'lunch-box',
    name: 'Lunch box',
    tags: ['food', 'school'],
    keywords: ['lunchbox', 'packed lunch', 'pack lunch', 'lunch bag'],
    // Back to front: handle, lid, food, base, latch.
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
    // Back to front: glass, rim, drop.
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
    id: 'yogurt',
    name: 'Yogurt',
    tags: ['food'],
    keywords: ['yoghurt', 'yogurt cup', 'yoghurt pot'],
    // Back to front: cup, rim, spoon, yogurt, label.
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
];
