import {BACKDROPS} from '../../illustrations/framing';
import type {Illustration} from '../../illustrations/illustration';
import {ANA, DAD, MOM, SAM} from '../../rig/cast';
import {changeOutfit} from '../../rig/character';
import {COLORS, lightenColor} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {drawFigure} from '../../rig/figure';
import {RIGHT} from '../../rig/pose';
import {
  createSittingPosture,
  createWalkingPosture,
  mirrorArms,
} from '../../rig/postures';
import {drawFrontChair, drawTable} from '../../rig/props/furniture';
import {drawHeart, drawSpeechBubble} from '../../rig/props/symbols';
import {drawFork, drawPlate, drawSpaghetti} from '../../rig/props/tableware';
import {
  drawCircle,
  drawFlatPath,
  drawRect,
  drawTube,
  placeGroup,
  strokePath,
  type Markup,
  type Placement,
} from '../../rig/svg';
import {ADULT_FRAME, CHILD_FRAME, drawPerson, renderRoom} from '../staging';

const SISTER = changeOutfit(ANA, {topColor: COLORS.teal});

function drawStove(placement: Placement): string {
  return placeGroup(
    placement,
    drawRect(-84, -210, 168, 210, COLORS.porcelain, 10),
    drawRect(-62, -140, 124, 100, COLORS.charcoal, 10),
    [-48, 0, 48].map(x => drawCircle(x, -178, 10, COLORS.gray)),
    drawTube('M-72 -262H72', COLORS.charcoal, 8),
    drawRect(-56, -280, 112, 68, COLORS.orange, 12),
    strokePath(
      'M22 -298q-12 -14 0 -26t0 -26M50 -298q-12 -14 0 -26t0 -26',
      COLORS.steel,
      6,
    ),
  );
}

/** A table whose top is seen from above, about the middle of the top. */
function drawDiningTable(
  width: number,
  placement: Placement,
  ...tableware: Markup[]
): string {
  const halfWidth = width / 2;
  return placeGroup(
    placement,
    drawTable(width, 120, {y: 30}),
    drawFlatPath(
      `M${26 - halfWidth} -34H${halfWidth - 26}L${halfWidth} 34H${-halfWidth}Z`,
      lightenColor(COLORS.wood, 0.25),
    ),
    tableware,
  );
}

export const helpingScenes: Illustration[] = [
  {
    id: 'see-dinner-cooking',
    name: 'Dinner is almost ready',
    tags: ['home', 'food'],
    keywords: ['empty table'],
    renderSvg: () =>
      renderRoom(
        {x: 0, y: -286, size: 720},
        BACKDROPS.orange,
        drawPerson(
          MOM,
          {x: 74, y: -30, scale: 0.95},
          {
            turn: 0.5,
            face: FACES.focused,
            rightArm: {target: [136, -124], hand: 'grip'},
            inHands: drawTube('M130 -146L158 -40', COLORS.brown, 9),
          },
        ),
        drawStove({x: 240, y: -26, scale: 0.95}),
        drawPerson(
          SAM,
          {x: -214, y: -40, scale: 0.88},
          {face: FACES.focused, headTurn: 0.4, headTilt: 6},
        ),
        drawDiningTable(320, {x: -166, y: -112}),
      ),
  },
  {
    id: 'carry-plates',
    name: 'Carry the plates',
    tags: ['home', 'routine'],
    keywords: ['carry dishes'],
    renderSvg: () =>
      renderRoom(
        CHILD_FRAME,
        BACKDROPS.orange,
        drawDiningTable(240, {x: 190, y: -160}),
        drawPerson(
          SAM,
          {x: -110, y: 10},
          {
            ...createWalkingPosture(SAM, RIGHT, 0.25),
            turn: 0.5,
            face: FACES.focused,
            leftArm: {target: [-4, -46], elbow: [-50, -52], hand: 'grip'},
            rightArm: {target: [124, -50], hand: 'grip'},
            inHands: [-44, -55, -66].map(y =>
              drawPlate({x: 60, y, scale: 0.72}),
            ),
          },
        ),
      ),
  },
  {
    id: 'thanks-for-helping',
    name: 'Thanks for helping',
    tags: ['home', 'people'],
    keywords: ['good helper'],
    renderSvg: () =>
      renderRoom(
        ADULT_FRAME,
        BACKDROPS.orange,
        drawPerson(
          MOM,
          {x: 170, y: -20},
          {
            turn: -0.4,
            headTilt: -6,
            face: FACES.happy,
            rightArm: {target: [0, -110], elbow: [70, -70], hand: 'flat'},
          },
        ),
        drawPerson(
          SAM,
          {x: -150, y: -50, scale: 0.88},
          {
            face: FACES.laughing,
            ...mirrorArms({target: [54, -34], elbow: [96, -66], hand: 'grip'}),
          },
        ),
        drawDiningTable(
          560,
          {y: -116},
          [-195, -65, 65, 195].map(x => drawPlate({x, scale: 0.66})),
        ),
        drawSpeechBubble(
          {x: -10, y: -520, scale: 1.2, isMirrored: true},
          drawHeart({scale: 1.3}),
        ),
      ),
  },
  {
    id: 'family-dinner',
    name: 'Family dinner',
    tags: ['home', 'food', 'people'],
    keywords: ['family meal'],
    renderSvg: () =>
      renderRoom(
        {x: 0, y: -250, size: 640},
        BACKDROPS.orange,
        [
          {character: DAD, x: -218, scale: 0.86, headTurn: 0.5},
          {character: SAM, x: -74, scale: 0.76, headTurn: 0},
          {character: SISTER, x: 72, scale: 0.68, headTurn: -0.3},
          {character: MOM, x: 222, scale: 0.86, headTurn: -0.5},
        ].map(({character, x, scale, headTurn}) =>
          placeGroup(
            {x, y: -138, scale},
            drawFigure(character, {
              ...createSittingPosture(character),
              headTurn,
              face: FACES.happy,
              behind: drawFrontChair(COLORS.purple),
              leftArm: {
                target: [-62, -66],
                elbow: [-76, -30],
                hand: 'grip',
                angle: 0,
              },
              inHands: drawFork({x: -62, y: -116, scale: 0.7}),
            }),
          ),
        ),
        drawDiningTable(
          590,
          {y: -122},
          [-210, -70, 70, 210].map(x =>
            drawPlate({x, scale: 0.68}, drawSpaghetti()),
          ),
        ),
      ),
  },
];
