import {ANA, LEO, MIA, ZOE} from '../../rig/cast';
import {drawCloseUpHand} from '../../rig/closeUp';
import {COLORS} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {drawFigure} from '../../rig/figure';
import {drawTabletop} from '../../rig/props/furniture';
import {drawFaucet, drawWaterStream} from '../../rig/props/plumbing';
import {drawFoam, drawSoapBubble, drawSparkle} from '../../rig/props/symbols';
import {
  drawBowl,
  drawFork,
  drawGlass,
  drawKnife,
} from '../../rig/props/tableware';
import {
  createCirclesPath,
  createEllipsePath,
  drawCircle,
  drawPath,
  drawRect,
  drawTube,
  fillEllipse,
  placeGroup,
  strokePath,
} from '../../rig/svg';
import {
  BACKDROPS,
  renderCloseUp,
  renderVignette,
  TABLE_FRAME,
} from '../framing';
import type {Illustration} from '../illustration';

export const kitchenIllustrations: Illustration[] = [
  {
    id: 'cook',
    name: 'Cook',
    tags: ['food', 'home'],
    keywords: [
      'bake',
      'baking',
      'help cook',
      'stir',
      'make dinner',
      'make food',
    ],
    // Back to front: child, hat, apron, table, bowl, spoon.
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
    id: 'set-the-table',
    name: 'Set the table',
    tags: ['routine', 'home', 'food'],
    keywords: ['lay the table', 'set table', 'place setting', 'put out plates'],
    // Back to front: place mat, plate, cutlery, glass, hand.
    renderSvg: () =>
      renderCloseUp(
        COLORS.wood,
        drawRect(-144, -78, 288, 180, COLORS.teal, 18),
        drawCircle(0, 12, 76, COLORS.porcelain),
        strokePath(createEllipsePath(0, 12, 52), COLORS.lightBlue, 4),
        drawFork({x: -110, y: -32, scale: 1.3}),
        drawKnife({x: 108, y: -32, scale: 1.3}),
        drawGlass(COLORS.water, {x: 60, y: -108, scale: 0.9}),
        drawCloseUpHand(ZOE, 'flat', {x: 40, y: 108, angle: -24, scale: 1.8}),
      ),
  },
  {
    id: 'wipe-table',
    name: 'Wipe the table',
    tags: ['routine', 'home'],
    keywords: ['wipe table', 'clean the table', 'wipe the counter'],
    // Back to front: child, table, streaks, cloth.
    renderSvg: () =>
      renderVignette(
        TABLE_FRAME,
        BACKDROPS.blue,
        drawFigure(MIA, {
          face: FACES.focused,
          headTurn: 0.4,
          hasLegs: false,
          leftArm: {target: [-84, -34]},
          rightArm: {target: [52, -4], elbow: [82, -56], hand: 'flat'},
          underArms: [
            drawTabletop(-48),
            strokePath(
              'M-70 4Q-30 -14 4 4M-60 28Q-24 10 10 28',
              COLORS.white,
              6,
            ),
            placeGroup(
              {x: 52, y: 10, angle: -12},
              drawRect(-46, -30, 92, 60, COLORS.yellow, 10),
            ),
          ],
        }),
        drawSparkle(-130, -100),
        drawSparkle(132, -92, 1.2),
      ),
  },
  {
    id: 'wash-dishes',
    name: 'Wash dishes',
    tags: ['routine', 'home'],
    keywords: ['do the dishes', 'washing up', 'wash plate', 'dishes'],
    // Back to front: faucet, plate, water, foam, sink, sponge, hand.
    renderSvg: () =>
      renderCloseUp(
        BACKDROPS.green,
        drawFaucet({x: -52, y: -84, scale: 0.62}),
        drawCircle(14, 8, 92, COLORS.red),
        drawCircle(14, 8, 66, COLORS.porcelain),
        drawWaterStream(-52, -82, 70),
        drawFoam([
          [-136, 92, 30],
          [-92, 80, 32],
          [-46, 90, 30],
          [0, 94, 28],
          [46, 92, 28],
          [92, 88, 30],
          [134, 94, 28],
        ]),
        drawRect(-190, 104, 380, 100, COLORS.steel),
        placeGroup(
          {x: 52, y: 4, angle: -24, scale: 0.8},
          drawRect(-46, -32, 92, 60, COLORS.yellow, 12),
          drawRect(-46, -38, 92, 18, COLORS.darkGreen, 8),
        ),
        drawCloseUpHand(LEO, 'relaxed', {x: 98, y: 10, angle: -78, scale: 1.8}),
        drawSoapBubble([92, -104, 17]),
        drawSoapBubble([-118, 4, 15]),
      ),
  },
];
