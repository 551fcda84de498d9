import {BEN, LEO, RAVI, SAM} from '../../rig/cast';
import {changeOutfit, type Character} from '../../rig/character';
import {COLORS, darkenColor} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {drawFigure} from '../../rig/figure';
import {mirrorArms} from '../../rig/postures';
import {drawRubberDuck, drawTowel} from '../../rig/props/plumbing';
import {drawDrop, drawFoam, drawSoapBubble} from '../../rig/props/symbols';
import {
  drawCircle,
  drawPath,
  drawRect,
  drawSymmetric,
  drawTube,
  placeGroup,
  strokePath,
} from '../../rig/svg';
import {
  BACKDROPS,
  PORTRAIT_FRAME,
  renderCutout,
  renderVignette,
} from '../framing';
import type {Illustration} from '../illustration';

function removeTop(character: Character): Character {
  return changeOutfit(character, {top: 'none'});
}

export const bathingIllustrations: Illustration[] = [
  {
    id: 'wash-face',
    name: 'Wash face',
    tags: ['routine'],
    keywords: [
      'washing face',
      'clean face',
      'wipe face',
      'washcloth',
      'flannel',
    ],
    renderSvg: () =>
      renderVignette(
        PORTRAIT_FRAME,
        BACKDROPS.blue,
        drawFigure(RAVI, {
          face: FACES.calm,
          rightArm: {
            target: [62, -144],
            elbow: [84, -70],
            hand: 'flat',
            angle: -16,
          },
          onHead: [
            drawFoam([
              [-48, 32, 14],
              [-34, 42, 10],
              [-58, 44, 9],
            ]),
            drawFoam([
              [-14, -28, 9],
              [0, -32, 11],
              [13, -27, 8],
            ]),
          ],
          inHands: placeGroup(
            {x: 58, y: -164, angle: -16},
            drawRect(-33, -36, 66, 72, COLORS.teal, 12),
          ),
        }),
        drawDrop({x: -108, y: -160}),
        drawDrop({x: -92, y: -120, scale: 0.8}),
        drawSoapBubble([110, -228, 14]),
      ),
  },
  {
    id: 'bath',
    name: 'Take a bath',
    tags: ['routine'],
    keywords: ['bath', 'bath time', 'have a bath', 'bathe', 'bubble bath'],
    // Back to front: faucet, child, foam, duck, feet, tub, rim.
    renderSvg: () =>
      renderCutout(
        {x: 0, y: -105, size: 422},
        drawTube('M158 -60V-150Q158 -176 134 -176T112 -152', COLORS.steel, 15),
        placeGroup(
          {x: -40},
          drawFigure(removeTop(SAM), {
            face: FACES.laughing,
            hasLegs: false,
            ...mirrorArms({target: [60, -30]}),
          }),
        ),
        drawFoam([
          [-142, -72, 26],
          [-106, -80, 28],
          [-68, -72, 26],
          [-30, -76, 26],
          [8, -74, 28],
          [48, -76, 26],
          [88, -70, 24],
          [126, -70, 24],
        ]),
        drawRubberDuck({x: 76, y: -108, scale: 1.15}),
        drawSymmetric(drawTube('M104 50l12 34', COLORS.yellow, 18)),
        drawPath(
          'M-170 -48H170C170 30 140 64 90 64H-90C-140 64 -170 30 -170 -48Z',
          COLORS.water,
        ),
        drawRect(-186, -64, 372, 26, COLORS.porcelain, 13),
        drawSoapBubble([-158, -150, 18]),
        drawSoapBubble([88, -224, 15]),
      ),
  },
  {
    id: 'shower',
    name: 'Take a shower',
    tags: ['routine'],
    keywords: ['shower', 'have a shower', 'shower time', 'showering'],
    // Back to front: child, foam, pipe, shower head, spray.
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -226, size: 390},
        BACKDROPS.blue,
        drawFigure(removeTop(BEN), {face: FACES.laughing, hasLegs: false}),
        drawFoam([
          [-64, -54, 26],
          [-24, -62, 26],
          [18, -58, 28],
          [62, -56, 26],
          [0, -30, 40],
          [-52, -110, 12],
          [56, -108, 14],
        ]),
        drawTube(
          'M144 -60V-376Q144 -402 118 -402H26Q0 -402 0 -380',
          COLORS.steel,
          13,
        ),
        drawPath('M-62 -352C-58 -394 58 -394 62 -352Z', COLORS.steel),
        drawRect(-68, -356, 136, 13, COLORS.gray),
        drawSymmetric(
          strokePath(
            'M0 -330v26M24 -330l4 26M46 -330l9 26M64 -330l16 26M68 -284l10 24M92 -286l14 24M100 -232l8 26M116 -240l10 22M112 -178l6 26',
            COLORS.blue,
            7,
          ),
        ),
      ),
  },
  {
    id: 'wash-hair',
    name: 'Wash hair',
    tags: ['routine'],
    keywords: ['shampoo', 'washing hair', 'hair wash', 'shampoo hair'],
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -184, size: 330},
        BACKDROPS.blue,
        drawFigure(removeTop(LEO), {
          face: FACES.calm,
          hasLegs: false,
          ...mirrorArms({
            target: [80, -240],
            elbow: [122, -156],
            hand: 'open',
            angle: -32,
          }),
          onHead: drawFoam([
            [-56, -66, 24],
            [-30, -92, 28],
            [8, -104, 30],
            [42, -88, 26],
            [60, -62, 22],
            [-16, -66, 22],
            [20, -68, 22],
          ]),
        }),
        drawFoam([
          [-56, -44, 26],
          [-18, -52, 26],
          [20, -48, 28],
          [58, -44, 24],
          [0, -20, 34],
        ]),
        drawSoapBubble([-118, -300, 15]),
        drawSoapBubble([114, -308, 12]),
      ),
  },
  {
    id: 'dry-off',
    name: 'Dry off',
    tags: ['routine'],
    keywords: [
      'dry body',
      'get dry',
      'towel dry',
      'dry with towel',
      'wrap in towel',
    ],
    // Back to front: child, towel over the head, towel around the body, drops.
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -156, size: 350},
        BACKDROPS.blue,
        drawFigure(removeTop(RAVI), {
          face: FACES.calm,
          hasLegs: false,
          behind: drawTowel(COLORS.teal, 204, 150, {y: -250}),
          onHead: drawPath(
            'M-102 -30C-104 -134 104 -134 102 -30L78 -10Q60 -54 0 -54T-78 -10Z',
            COLORS.teal,
            strokePath('M-84 -20Q-64 -68 0 -68T84 -20', COLORS.white, 7),
          ),
          underArms: drawTowel(COLORS.teal, 124, 116, {y: -92}),
          ...mirrorArms({
            target: [88, -226],
            elbow: [116, -144],
            hand: 'flat',
            angle: -22,
          }),
        }),
        drawSymmetric(
          drawDrop({x: 126, y: -276, angle: -140}),
          drawDrop({x: 104, y: -70}),
        ),
      ),
  },
  {
    id: 'towel',
    name: 'Towel',
    tags: ['routine', 'home'],
    keywords: ['bath towel', 'hang up towel', 'get towel'],
    // Back to front: rail, rail ends, back and front of the towel.
    renderSvg: () =>
      renderCutout(
        {x: 0, y: 113, size: 315},
        drawTube('M-130 0H130', COLORS.steel, 13),
        drawSymmetric(drawCircle(132, 0, 15, COLORS.steel)),
        drawTowel(darkenColor(COLORS.blue, 0.18), 176, 256, {x: 10, y: -14}),
        drawTowel(COLORS.blue, 182, 214, {x: -6, y: -16}),
      ),
  },
];
