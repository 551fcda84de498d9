import {
  BACKDROPS,
  renderVignette,
  type Frame,
} from '../../illustrations/framing';
import type {Illustration} from '../../illustrations/illustration';
import {ANA, DAD, DENTIST} from '../../rig/cast';
import type {Character} from '../../rig/character';
import {drawCloseUpHand} from '../../rig/closeUp';
import {COLORS} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {drawFigure, drawPose} from '../../rig/figure';
import {drawArmHand} from '../../rig/limbs';
import {createPose, LEFT, RIGHT} from '../../rig/pose';
import {drawTooth} from '../../rig/props/medical';
import {drawToothbrush} from '../../rig/props/plumbing';
import {drawPauseSign} from '../../rig/props/rooms';
import {drawGlyph, drawSoundWaves, drawSparkle} from '../../rig/props/symbols';
import {drawTeddy} from '../../rig/props/toys';
import {
  clipGroup,
  createRectPath,
  drawCircle,
  drawEllipse,
  drawPath,
  drawRect,
  drawSymmetric,
  drawTube,
  fillPath,
  fillRect,
  placeGroup,
  strokePath,
  type Placement,
} from '../../rig/svg';
import {renderDeparture, renderWaitingRoom} from '../appointments';
import {CHILD_FRAME, renderRoom, type FigureOptions} from '../staging';

const PARENT: Character = {
  ...DAD,
  skinColor: ANA.skinColor,
  hairStyle: 'cropped',
  outfit: {...DAD.outfit, topColor: COLORS.orange},
};
/** The dentist's gloves are the dentist's hands in another color. */
const GLOVED_DENTIST: Character = {...DENTIST, skinColor: '#b9a6ee'};
const TWO_PERSON_FRAME: Frame = {x: 0, y: -166, size: 450};
const TOOTH_SIGN = [
  fillRect(-46, -46, 92, 92, COLORS.teal, 6),
  drawTooth({y: -4, scale: 0.9}),
];
const BIB = drawPath('M-32 -116Q0 -92 32 -116L36 -50H-36Z', COLORS.porcelain);
const MASK = [
  strokePath('M30 24L64 8M30 52L58 32', COLORS.white, 3),
  drawPath('M-54 22Q-10 12 34 22V52Q-10 80 -54 52Z', COLORS.lightBlue),
];
const SUNGLASSES = [
  drawSymmetric(
    drawRect(5, -10, 47, 36, COLORS.charcoal, 15),
    strokePath('M16 4l10 -6', COLORS.steel, 3),
  ),
  strokePath('M-60 -6H60', COLORS.purple, 7),
];

function drawDentist(placement: Placement, options: FigureOptions): string {
  const pose = createPose(DENTIST, {
    turn: -0.5,
    face: {...FACES.content, mouth: 'none'},
    ...options,
  });
  return placeGroup(
    placement,
    drawPose(DENTIST, pose, {...options, onHead: MASK}),
    drawArmHand(GLOVED_DENTIST, pose.leftArm, LEFT),
    drawArmHand(GLOVED_DENTIST, pose.rightArm, RIGHT),
  );
}

function drawPatient(placement: Placement, options: FigureOptions): string {
  return placeGroup(
    placement,
    drawFigure(ANA, {
      behind: drawRect(-92, -226, 184, 320, COLORS.blue, 50),
      underArms: BIB,
      ...options,
    }),
  );
}

/** About the mirror, with the handle on the right. */
function drawMouthMirror(placement: Placement): string {
  return placeGroup(
    placement,
    drawTube('M8 0H104', COLORS.steel, 5),
    drawCircle(0, 0, 11, COLORS.porcelain),
  );
}

export const dentistScenes: Illustration[] = [
  {
    id: 'healthy-teeth',
    name: 'Healthy smile',
    tags: ['health'],
    keywords: ['healthy teeth'],
    renderSvg: () =>
      renderVignette(
        {x: 16, y: -160, size: 350},
        BACKDROPS.blue,
        drawFigure(ANA, {
          face: {...FACES.happy, mouth: 'teeth'},
          rightArm: {target: [112, -84], elbow: [70, -50], hand: 'grip'},
          inHands: drawToothbrush(COLORS.green, {
            x: 146,
            y: -190,
            angle: 106,
            scale: 0.9,
          }),
        }),
        drawSparkle(-38, -152, 0.8),
      ),
  },
  {
    id: 'dentist-waiting-room',
    name: 'Dentist’s waiting room',
    tags: ['health', 'place'],
    keywords: ['wait for the dentist'],
    renderSvg: () =>
      renderWaitingRoom({
        wallColor: BACKDROPS.blue,
        child: ANA,
        parent: PARENT,
        pastime: drawTeddy({scale: 0.9}),
        poster: TOOTH_SIGN,
      }),
  },
  {
    id: 'dentist-chair',
    name: 'Dentist’s chair',
    tags: ['health'],
    keywords: ['dental chair'],
    // Back to front: beam, lamp, pedestal, chair, child.
    renderSvg: () =>
      renderRoom(
        CHILD_FRAME,
        BACKDROPS.blue,
        fillPath('M46 -446L86 -392L-60 -190L-190 -360Z', '#fff6c4'),
        drawTube('M233 -40V-380L150 -462L80 -432', COLORS.steel, 12),
        drawRect(206, -44, 54, 16, COLORS.steel, 8),
        placeGroup(
          {x: 72, y: -422, angle: 54},
          drawEllipse(0, 4, 42, 18, COLORS.yellow),
          drawPath('M-52 2C-50 -50 50 -50 52 2Z', COLORS.porcelain),
        ),
        drawRect(-20, -110, 70, 96, COLORS.steel),
        drawRect(-80, -24, 200, 24, COLORS.steel, 12),
        placeGroup(
          {x: 20, y: -160},
          drawTube('M-206 -128L-26 42H90L166 66', COLORS.blue, 50),
          drawFigure(ANA, {
            turn: 0.5,
            headTurn: 0,
            lean: -44,
            leftArm: {target: [-4, -12], elbow: [-62, -10]},
            rightArm: {target: [30, -34], isBehind: true},
            leftLeg: {knee: [56, 0], target: [112, 14], footAngle: -66},
            rightLeg: {knee: [70, -10], target: [128, 4], footAngle: -66},
            onHead: SUNGLASSES,
          }),
        ),
      ),
  },
  {
    id: 'count-teeth',
    name: 'Dentist counts teeth',
    tags: ['health'],
    keywords: ['dental mirror'],
    renderSvg: () =>
      renderVignette(
        TWO_PERSON_FRAME,
        BACKDROPS.blue,
        drawPatient(
          {x: -84, y: 24},
          {face: {...FACES.content, mouth: 'wideOpen'}, headTurn: 0.3},
        ),
        drawDentist(
          {x: 118, y: -6},
          {
            leftArm: {target: [-104, -96], hand: 'grip'},
            inHands: drawMouthMirror({x: -180, y: -114, angle: 13}),
          },
        ),
        (['1', '2', '3'] as const).map((digit, index) =>
          drawGlyph(digit, COLORS.navy, {x: -80 + index * 44, y: -326}),
        ),
      ),
  },
  {
    id: 'clean-teeth',
    name: 'Dental cleaning',
    tags: ['health'],
    keywords: ['dentist polishes teeth'],
    // Back to front: child, polisher, the dentist's hand, hum lines.
    renderSvg: () =>
      renderVignette(
        {x: 20, y: -170, size: 330},
        BACKDROPS.blue,
        drawPatient({}, {face: {...FACES.content, mouth: 'teeth'}}),
        drawTube('M22 -148L70 -140', COLORS.steel, 7),
        drawTube('M66 -141L140 -128', COLORS.porcelain, 19),
        drawCircle(18, -149, 9, COLORS.pink),
        placeGroup(
          {x: 118, y: -122, angle: -20},
          clipGroup(
            createRectPath(-80, -80, 160, 230),
            drawCloseUpHand(GLOVED_DENTIST, 'grip', {scale: 1.4}),
          ),
        ),
        drawSoundWaves(COLORS.orange, {
          x: 122,
          y: -172,
          angle: -64,
          scale: 0.8,
        }),
        drawSparkle(-36, -150, 0.7),
      ),
  },
  {
    id: 'dentist-pause',
    name: 'Dentist pauses',
    tags: ['health'],
    keywords: ['signal the dentist'],
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -166, size: 490},
        BACKDROPS.blue,
        drawPatient(
          {x: -116, y: 24},
          {
            face: FACES.neutral,
            headTurn: 0.3,
            rightArm: {
              target: [146, -166],
              elbow: [112, -90],
              hand: 'open',
              angle: 4,
            },
          },
        ),
        drawDentist(
          {x: 136, y: 0},
          {
            lean: 4,
            leftArm: {target: [-52, -24], hand: 'grip'},
            inHands: drawMouthMirror({x: -100, y: 16, angle: -40, scale: 0.8}),
          },
        ),
        drawPauseSign({x: -10, y: -320, scale: 1.1}),
      ),
  },
  {
    id: 'leave-the-dentist',
    name: 'Leave the dentist',
    tags: ['health'],
    keywords: ['dental visit is over'],
    renderSvg: () =>
      renderDeparture({child: ANA, parent: PARENT, sign: TOOTH_SIGN}),
  },
];
