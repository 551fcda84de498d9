import {COLORS} from '../../rig/colors';
import {drawBowl, drawCerealRings, drawSpoon} from '../../rig/props/tableware';
import {
  createCirclesPath,
  createEllipsePath,
  drawCircle,
  drawFlatPath,
  drawPath,
  drawRect,
  drawTube,
  fillCircle,
  fillPath,
  fillRect,
  placeGroup,
  strokePath,
} from '../../rig/svg';
import {renderCutout} from '../framing';
import type {Illustration} from '../illustration';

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

export const dishIllustrations: Illustration[] = [
  {
    id: 'cereal',
    name: 'Cereal',
    tags: ['food'],
    keywords: ['bowl of cereal', 'cereal and milk', 'breakfast cereal'],
    // Back to front: box, its label, spoon, bowl.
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
    id: 'toast',
    name: 'Toast',
    tags: ['food'],
    keywords: ['buttered toast', 'slice of toast'],
    // Back to front: crust, crumb, grill marks, butter.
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
    // Back to front: steam, bowl, spoon, oatmeal, blueberries.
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
    // Back to front: bowl, sauce, macaroni.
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
  {
    id: 'chicken-nuggets',
    name: 'Chicken nuggets',
    tags: ['food'],
    keywords: ['nuggets', 'chicken dippers'],
    // Back to front: plate, nuggets, ketchup.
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
];
