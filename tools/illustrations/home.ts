/** Sleep, chores and leaving the house. */
import {BEN, DAD, KAI, LEO, MIA, SAM, ZOE} from '../rig/cast';
import {changeOutfit} from '../rig/character';
import {drawCloseUpHand} from '../rig/closeUp';
import {
  COLORS,
  darkenColor,
  getOutlineColor,
  getShadowColor,
  lightenColor,
} from '../rig/colors';
import {FACES} from '../rig/face';
import {drawFigure} from '../rig/figure';
import {drawHand} from '../rig/hand';
import {drawHead} from '../rig/head';
import {createSittingPosture, mirrorArms} from '../rig/postures';
import {drawPants, drawTShirt} from '../rig/props/clothes';
import {drawSideBed} from '../rig/props/furniture';
import {drawMoon, drawSun} from '../rig/props/nature';
import {drawFaucet, drawWaterStream} from '../rig/props/plumbing';
import {
  drawArrow,
  drawCurvedArrow,
  drawFloorShadow,
  drawFoam,
  drawGlyph,
  drawSoapBubble,
  drawStar,
} from '../rig/props/symbols';
import {drawFork, drawGlass, drawKnife} from '../rig/props/tableware';
import {
  drawBall,
  drawClosedBook,
  drawOpenBook,
  drawTeddy,
  drawToyCar,
} from '../rig/props/toys';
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
} from '../rig/svg';
import {
  BACKDROPS,
  renderCloseUp,
  renderCutout,
  renderVignette,
} from './framing';
import type {Illustration} from './illustration';

const CHILD_IN_PAJAMAS = changeOutfit(SAM, {
  topColor: COLORS.lightBlue,
  pattern: 'stripes',
});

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

export const homeIllustrations: Illustration[] = [
  {
    id: 'wake-up',
    name: 'Wake up',
    tags: ['routine', 'home'],
    keywords: [
      'get up',
      'waking up',
      'get out of bed',
      'good morning',
      'awake',
    ],
    renderSvg: () =>
      renderCutout(
        {x: 29, y: -127, size: 473},
        drawSun({x: 164, y: -290, scale: 1.15}),
        drawPath('M-150 60V-110Q0 -190 150 -110V60Z', COLORS.wood),
        drawSymmetric(drawRect(140, -140, 24, 236, COLORS.brown, 11)),
        drawRect(-112, -128, 224, 96, COLORS.porcelain, 34),
        drawFigure(CHILD_IN_PAJAMAS, {
          face: FACES.happy,
          hasLegs: false,
          ...mirrorArms({
            target: [126, -208],
            elbow: [106, -138],
            hand: 'grip',
          }),
        }),
        drawPath(
          'M-140 -36Q0 -54 140 -36L158 66Q0 78 -158 66Z',
          COLORS.denim,
          [-100, -34, 34, 100].map(x =>
            drawStar(COLORS.yellow, {x, y: 28, scale: 0.7}),
          ),
        ),
        drawPath(
          'M-142 -40Q0 -58 142 -40L147 -10Q0 -26 -147 -10Z',
          COLORS.porcelain,
        ),
      ),
  },
  {
    id: 'sleep',
    name: 'Go to sleep',
    tags: ['routine', 'home'],
    keywords: [
      'sleep',
      'bedtime',
      'go to bed',
      'get in bed',
      'sleeping',
      'nap',
      'good night',
      'lights out',
    ],
    renderSvg: () =>
      renderCutout(
        {x: 0, y: -60, size: 377},
        drawSideBed(),
        placeGroup(
          {x: -88, y: -62, angle: -38, scale: 0.8},
          drawHead(SAM, FACES.calm),
        ),
        drawPath(
          'M-50 54C-60 0 -46 -52 -14 -58C40 -66 60 -40 100 -44C140 -48 152 -20 152 54Z',
          COLORS.denim,
          [
            [30, -20],
            [76, 16],
            [118, -12],
            [18, 28],
          ].map(([x, y]) => drawStar(COLORS.yellow, {x, y, scale: 0.6})),
        ),
        drawPath(
          'M-62 54C-70 0 -56 -54 -22 -60L0 -60C-26 -40 -34 6 -28 54Z',
          COLORS.lightBlue,
        ),
        drawMoon({x: 134, y: -176, scale: 1.1}),
        drawGlyph('Z', COLORS.purple, {x: 0, y: -130, scale: 0.9}),
        drawGlyph('Z', COLORS.purple, {x: 46, y: -172, scale: 1.25}),
      ),
  },
  {
    id: 'make-bed',
    name: 'Make the bed',
    tags: ['routine', 'home'],
    keywords: ['make bed', 'make my bed', 'tidy bed', 'pull up covers'],
    renderSvg: () =>
      renderCutout(
        {x: 0, y: -79, size: 409},
        drawSideBed(),
        drawPath(
          'M-56 -4Q-20 -22 -6 -74Q60 -12 152 -10V58H-56Z',
          COLORS.teal,
          strokePath(
            'M30 -70V60M74 -40V60M118 -40V60',
            lightenColor(COLORS.teal, 0.4),
            8,
          ),
        ),
        placeGroup(
          {x: 100, y: -6, scale: 0.86},
          drawFigure(ZOE, {
            turn: -0.5,
            lean: -10,
            face: FACES.focused,
            leftArm: {target: [-126, -76], hand: 'grip'},
            rightArm: {target: [-66, -44], hand: 'grip'},
          }),
        ),
        drawArrow(COLORS.green, {x: -78, y: -112, angle: -90}),
      ),
  },
  {
    id: 'story-time',
    name: 'Story time',
    tags: ['routine', 'home', 'school'],
    keywords: [
      'bedtime story',
      'read a story',
      'read together',
      'storytime',
      'story',
    ],
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -148, size: 410},
        BACKDROPS.purple,
        placeGroup(
          {x: -66},
          drawFigure(DAD, {
            face: {...FACES.focused, mouth: 'talk'},
            headTurn: 0.4,
            headTilt: 6,
            leftArm: {target: [-30, -40], hand: 'none'},
          }),
        ),
        placeGroup(
          {x: 80, y: 20, scale: 0.86},
          drawFigure(changeOutfit(BEN, {topColor: COLORS.yellow}), {
            face: {...FACES.focused, mouth: 'grin'},
            headTurn: -0.4,
            headTilt: -8,
            rightArm: {target: [26, -52], hand: 'none'},
          }),
        ),
        drawOpenBook(COLORS.red, {y: -26, scale: 1.3}),
        placeGroup(
          {x: -98, y: -30, angle: 70, scale: 1.1},
          drawHand('relaxed', DAD.skinColor),
        ),
        placeGroup(
          {x: 100, y: -24, angle: -70, scale: 0.9, isMirrored: true},
          drawHand('relaxed', BEN.skinColor),
        ),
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
  {
    id: 'set-the-table',
    name: 'Set the table',
    tags: ['routine', 'home', 'food'],
    keywords: ['lay the table', 'set table', 'place setting', 'put out plates'],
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
    id: 'wash-dishes',
    name: 'Wash dishes',
    tags: ['routine', 'home'],
    keywords: ['do the dishes', 'washing up', 'wash plate', 'dishes'],
    renderSvg: () =>
      renderCloseUp(
        BACKDROPS.green,
        drawFaucet({x: -52, y: -84, scale: 0.62}),
        drawCircle(14, 8, 92, COLORS.porcelain),
        strokePath(createEllipsePath(14, 8, 74), COLORS.blue, 7),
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
          {x: 32, y: -6, angle: -24},
          drawRect(-46, -32, 92, 60, COLORS.yellow, 12),
          drawRect(-46, -38, 92, 18, COLORS.darkGreen, 8),
        ),
        drawCloseUpHand(LEO, 'relaxed', {x: 82, y: 4, angle: -78, scale: 1.8}),
        drawSoapBubble([92, -104, 17]),
        drawSoapBubble([-118, 4, 15]),
      ),
  },
  {
    id: 'seat-belt',
    name: 'Seat belt',
    tags: ['routine', 'transport'],
    keywords: [
      'seatbelt',
      'buckle up',
      'put on seat belt',
      'car seat',
      'fasten seat belt',
      'get in the car',
    ],
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -122, size: 390},
        BACKDROPS.blue,
        drawFigure(changeOutfit(MIA, {topColor: COLORS.yellow}), {
          ...createSittingPosture(MIA),
          ...mirrorArms({target: [88, -8]}),
          behind: [
            drawRect(-112, -168, 224, 230, COLORS.steel, 44),
            drawRect(-104, -300, 208, 150, COLORS.steel, 50),
            drawRect(-120, 10, 240, 70, COLORS.steel, 26),
          ],
          underArms: [strokePath('M-62 -6H62', COLORS.charcoal, 23, 'butt')],
        }),
        strokePath('M-110 -116L-48 -108L30 -30', COLORS.charcoal, 23, 'butt'),
        placeGroup(
          {x: 40, y: -16, angle: -42},
          drawRect(-17, -26, 34, 20, COLORS.steel),
          drawRect(-21, -10, 42, 38, COLORS.charcoal, 8),
          fillRect(-14, -4, 28, 16, COLORS.red, 4),
        ),
      ),
  },
];
