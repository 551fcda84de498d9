import {
  BACKDROPS,
  renderCloseUp,
  renderVignette,
} from '../../illustrations/framing';
import type {Illustration} from '../../illustrations/illustration';
import {LEO, MIA, SAM, TEACHER} from '../../rig/cast';
import type {Character} from '../../rig/character';
import {drawCloseUpHand} from '../../rig/closeUp';
import {COLORS} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {drawFigure} from '../../rig/figure';
import {RIGHT} from '../../rig/pose';
import {
  createSittingPosture,
  createWalkingPosture,
  mirrorArms,
} from '../../rig/postures';
import {
  drawFrontChair,
  drawTable,
  drawTabletop,
} from '../../rig/props/furniture';
import {
  drawBeanbag,
  drawCard,
  drawPauseSign,
  drawScribble,
  drawWorksheet,
} from '../../rig/props/rooms';
import {
  drawBolt,
  drawSoundWaves,
  drawSpeechBubble,
} from '../../rig/props/symbols';
import {drawApple, drawGlass, drawSandwich} from '../../rig/props/tableware';
import {drawPencil, drawTeddy} from '../../rig/props/toys';
import {
  drawCircle,
  drawPath,
  drawRect,
  drawSymmetric,
  placeGroup,
  strokePath,
  type Placement,
} from '../../rig/svg';
import {drawPerson, renderRoom, type FigureOptions} from '../staging';

/** A seat at the lunchroom table. */
function drawDiner(
  character: Character,
  x: number,
  options: FigureOptions,
): string {
  return drawPerson(
    character,
    {x, y: -30, scale: 0.92},
    {
      ...createSittingPosture(character),
      behind: drawFrontChair(COLORS.blue),
      ...options,
    },
  );
}

function drawLoudspeaker(placement: Placement): string {
  return placeGroup(
    placement,
    drawPath('M-44 -12H-30L-10 -30V30L-30 12H-44Z', COLORS.charcoal),
    drawSoundWaves(COLORS.red, {x: 2, scale: 0.9}),
  );
}

export const comfortScenes: Illustration[] = [
  {
    id: 'hard-work',
    name: 'Work feels hard',
    tags: ['feeling', 'school'],
    keywords: ['too hard', 'too difficult'],
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -170, size: 464},
        BACKDROPS.purple,
        drawFigure(SAM, {
          face: {...FACES.worried, eyes: 'lowered'},
          hasLegs: false,
          ...mirrorArms({
            target: [62, -138],
            elbow: [74, -44],
            hand: 'grip',
            angle: -8,
          }),
          underArms: [
            drawTabletop(-46),
            drawWorksheet({y: 36, scale: 1.25}),
            drawPencil({x: 84, y: 24, angle: 50, scale: 0.6}),
          ],
        }),
        drawScribble({y: -344, scale: 0.9}),
      ),
  },
  {
    id: 'show-break-card',
    name: 'Show my break card',
    tags: ['school'],
    keywords: ['break card'],
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -160, size: 500},
        BACKDROPS.green,
        placeGroup(
          {x: 150, y: 10},
          drawFigure(TEACHER, {turn: -0.5, headTilt: -6}),
        ),
        placeGroup(
          {x: -144, y: 30, scale: 0.95},
          drawFigure(SAM, {
            turn: 0.4,
            face: FACES.neutral,
            rightArm: {target: [112, -106], hand: 'grip'},
            inHands: drawCard({x: 158, y: -158}, drawPauseSign({})),
          }),
        ),
      ),
  },
  {
    id: 'walk-to-quiet-corner',
    name: 'Find a quiet spot',
    tags: ['school'],
    keywords: ['go to the beanbag'],
    renderSvg: () =>
      renderRoom(
        {x: 0, y: -290, size: 720},
        BACKDROPS.green,
        drawPauseSign({x: 220, y: -330, scale: 1.2}),
        drawBeanbag({x: 206, y: -84, scale: 0.76}),
        drawTeddy({x: 210, y: -110, scale: 0.85}),
        drawPerson(
          TEACHER,
          {x: -240},
          {turn: 0.5, rightArm: {target: [190, -176], hand: 'flat'}},
        ),
        drawPerson(
          SAM,
          {x: -30, y: 24, scale: 0.85},
          createWalkingPosture(SAM, RIGHT, 0.25),
        ),
      ),
  },
  {
    id: 'noisy-lunchroom',
    name: 'Busy lunchroom',
    tags: ['school', 'place'],
    keywords: ['cafeteria', 'canteen'],
    renderSvg: () =>
      renderRoom(
        {x: 0, y: -250, size: 640},
        BACKDROPS.orange,
        drawDiner(LEO, -204, {face: FACES.laughing, headTurn: 0.5}),
        drawDiner(MIA, 204, {face: FACES.happy, headTurn: -0.5}),
        drawDiner(SAM, 0, {
          face: FACES.worried,
          ...mirrorArms({target: [16, -74], elbow: [66, -52], hand: 'grip'}),
        }),
        drawTable(590, 150, {y: -146}),
        drawSandwich({x: -210, y: -170, scale: 0.7}),
        drawApple({x: -96, y: -168, scale: 0.7}),
        drawGlass(COLORS.orange, {x: 104, y: -176, scale: 0.7}),
        drawSandwich({x: 214, y: -170, scale: 0.7}),
        drawSymmetric(
          drawSoundWaves(COLORS.red, {
            x: 170,
            y: -420,
            angle: -120,
            scale: 1.5,
          }),
          drawBolt(COLORS.yellow, {x: 256, y: -460, scale: 1.3, angle: 16}),
        ),
        drawSoundWaves(COLORS.red, {y: -510, angle: 90, scale: 1.5}),
      ),
  },
  {
    id: 'hand-dryer',
    name: 'Hand dryer',
    tags: ['place'],
    keywords: ['hand drier'],
    // Back to front: nozzle, housing, vents, air, hands, sound lines.
    renderSvg: () =>
      renderCloseUp(
        BACKDROPS.blue,
        drawRect(-36, -44, 72, 34, COLORS.gray, 8),
        drawRect(-76, -140, 152, 112, COLORS.porcelain, 28),
        strokePath('M-44 -112H44M-44 -96H44', COLORS.steel, 6),
        drawCircle(0, -62, 15, COLORS.steel),
        strokePath(
          'M-24 4q-12 12 -6 24t-8 24M0 4q-8 12 0 24t0 24M24 4q12 12 6 24t8 24',
          COLORS.blue,
          5,
        ),
        drawSymmetric(
          drawCloseUpHand(SAM, 'open', {x: 52, y: 112, angle: -30, scale: 1.5}),
          drawSoundWaves(COLORS.red, {x: 94, y: -62, scale: 1.1}),
        ),
      ),
  },
  {
    id: 'tell-too-loud',
    name: 'Tell a grown-up about a sound',
    tags: ['feeling'],
    keywords: ['that sound hurts'],
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -166, size: 500},
        BACKDROPS.orange,
        placeGroup(
          {x: 126, y: 0},
          drawFigure(TEACHER, {
            turn: -0.5,
            headTilt: -8,
            face: {...FACES.neutral, brows: 'worried'},
            leftArm: {target: [-92, 6]},
          }),
        ),
        placeGroup(
          {x: -98, y: 34, scale: 0.95},
          drawFigure(SAM, {
            turn: 0.3,
            face: {...FACES.worried, mouth: 'talk'},
            leftArm: {
              target: [-72, -176],
              elbow: [-92, -90],
              hand: 'flat',
              angle: 6,
            },
            rightArm: {target: [144, -88], hand: 'grip'},
          }),
        ),
        drawSpeechBubble({x: -30, y: -326, scale: 1.1}, drawLoudspeaker({})),
      ),
  },
];
