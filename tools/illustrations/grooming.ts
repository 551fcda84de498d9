/** Teeth, face, hair and bathing. */
import {BEN, IVY, LEO, MIA, RAVI, SAM, ZOE} from '../rig/cast';
import {changeOutfit, type Character} from '../rig/character';
import {drawCloseUpHand} from '../rig/closeUp';
import {COLORS, getOutlineColor} from '../rig/colors';
import {FACES} from '../rig/face';
import {drawFigure} from '../rig/figure';
import {drawHand} from '../rig/hand';
import {mirrorArms} from '../rig/postures';
import {drawBasin, drawRubberDuck, drawToothbrush} from '../rig/props/plumbing';
import {
  drawDrop,
  drawFoam,
  drawSoapBubble,
  drawSparkle,
} from '../rig/props/symbols';
import {drawGlass} from '../rig/props/tableware';
import {
  drawEllipse,
  drawPath,
  drawRect,
  drawSymmetric,
  drawTube,
  fillRect,
  placeGroup,
  strokePath,
  type Placement,
} from '../rig/svg';
import {
  BACKDROPS,
  PORTRAIT_FRAME,
  renderCloseUp,
  renderCutout,
  renderVignette,
  WAIST_UP_FRAME,
} from './framing';
import type {Illustration} from './illustration';

function removeTop(character: Character): Character {
  return changeOutfit(character, {top: 'none'});
}

function drawToothpasteTube(placement: Placement): string {
  return placeGroup(
    placement,
    drawRect(-2, -10, 22, 20, COLORS.porcelain),
    drawPath(
      'M16 -16L34 -28L170 -38V38L34 28L16 16Z',
      COLORS.porcelain,
      fillRect(44, -40, 200, 80, COLORS.blue),
      strokePath('M44 8Q90 -22 170 4', COLORS.white, 9),
    ),
  );
}

function drawHairbrush(placement: Placement): string {
  return placeGroup(
    placement,
    drawTube('M0 20V104', COLORS.red, 15),
    strokePath(
      'M0 -32H-34M0 -20H-36M0 -8H-36M0 4H-36M0 16H-36M0 28H-34',
      COLORS.charcoal,
      5,
    ),
    drawRect(-14, -44, 30, 86, COLORS.red, 14),
  );
}

export const groomingIllustrations: Illustration[] = [
  {
    id: 'put-on-toothpaste',
    name: 'Put on toothpaste',
    tags: ['routine'],
    keywords: ['toothpaste', 'squeeze toothpaste', 'toothpaste on brush'],
    renderSvg: () =>
      renderCloseUp(
        BACKDROPS.yellow,
        drawToothbrush(COLORS.green, {x: -84, y: 72, scale: 2.1}),
        drawTube('M-112 22q12 -16 24 -2t24 -4Q-56 2 -46 -6', COLORS.water, 20),
        strokePath('M-112 22q12 -16 24 -2t24 -4Q-56 2 -46 -6', COLORS.white, 5),
        drawToothpasteTube({x: -44, y: -8, angle: -34}),
        drawCloseUpHand(ZOE, 'grip', {x: 84, y: -60, angle: -52, scale: 2}),
      ),
  },
  {
    id: 'brush-teeth',
    name: 'Brush teeth',
    tags: ['routine', 'health'],
    keywords: [
      'brushing teeth',
      'clean teeth',
      'brush my teeth',
      'toothbrushing',
      'teeth',
    ],
    renderSvg: () =>
      renderVignette(
        {x: 10, y: -164, size: 304},
        BACKDROPS.blue,
        drawFigure(ZOE, {
          face: {...FACES.happy, mouth: 'teeth'},
          rightArm: {
            target: [100, -120],
            elbow: [84, -58],
            hand: 'grip',
            angle: 8,
          },
          inHands: [
            drawToothbrush(COLORS.green, {
              x: 20,
              y: -136,
              angle: 5,
              scale: 0.9,
            }),
            drawFoam([
              [-32, -150, 7],
              [42, -152, 8],
              [38, -162, 5],
            ]),
          ],
        }),
        drawSparkle(-108, -138),
        drawSoapBubble([112, -178, 10]),
      ),
  },
  {
    id: 'rinse-mouth',
    name: 'Spit and rinse',
    tags: ['routine'],
    keywords: ['rinse mouth', 'spit', 'spit out', 'spit in sink'],
    renderSvg: () =>
      renderVignette(
        WAIST_UP_FRAME,
        BACKDROPS.blue,
        drawFigure(ZOE, {
          face: FACES.blowing,
          rightArm: {
            target: [110, -104],
            elbow: [76, -62],
            hand: 'grip',
            angle: 40,
          },
          inHands: [drawGlass(COLORS.water, {x: 116, y: -134, scale: 0.85})],
        }),
        drawBasin({y: -40, scale: 0.95}),
        drawDrop({y: -124, scale: 0.8}),
        drawDrop({x: -9, y: -96}),
        drawDrop({x: 9, y: -70}),
        drawFoam([
          [-18, -42, 10],
          [0, -40, 12],
          [18, -42, 10],
        ]),
        drawToothbrush(COLORS.green, {
          x: -112,
          y: -150,
          angle: 80,
          scale: 0.72,
        }),
      ),
  },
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
    renderSvg: () =>
      renderCutout(
        {x: 0, y: -65, size: 468},
        drawEllipse(0, 136, 120, 18, COLORS.lightBlue),
        drawFigure(
          changeOutfit(MIA, {top: 'none', bottom: 'shorts', footwear: 'none'}),
          {
            ...mirrorArms({target: [22, -76], elbow: [56, -50], hand: 'none'}),
          },
        ),
        drawPath(
          'M-34 -124L0 -100L34 -124C70 -116 84 -70 82 76Q0 92 -82 76C-84 -70 -70 -116 -34 -124Z',
          COLORS.orange,
          strokePath('M-90 42Q0 58 90 42', COLORS.white, 12),
          strokePath(
            'M0 -100C-16 -50 -22 20 -20 90',
            getOutlineColor(COLORS.orange),
            3,
          ),
        ),
        drawSymmetric(
          placeGroup(
            {x: 24, y: -78, angle: -60},
            drawHand('grip', MIA.skinColor),
          ),
          drawDrop({x: 122, y: -170, scale: 1.5}),
          drawDrop({x: 128, y: -70, scale: 1.3}),
          drawDrop({x: 116, y: 20, scale: 1.1}),
        ),
      ),
  },
  {
    id: 'brush-hair',
    name: 'Brush hair',
    tags: ['routine'],
    keywords: ['brushing hair', 'comb hair', 'hairbrush', 'do hair'],
    renderSvg: () =>
      renderVignette(
        {x: 16, y: -162, size: 310},
        BACKDROPS.purple,
        drawFigure(IVY, {
          headTilt: -6,
          rightArm: {
            target: [120, -132],
            elbow: [94, -66],
            hand: 'grip',
            angle: 10,
          },
          inHands: drawHairbrush({x: 104, y: -218, angle: -10, scale: 1.1}),
        }),
        drawSparkle(-106, -256),
        drawSparkle(148, -200, 0.7),
      ),
  },
];
