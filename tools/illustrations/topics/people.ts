import {BEN, DAD, LEO, MIA, MOM, RAVI, TEACHER, ZOE} from '../../rig/cast';
import {changeOutfit} from '../../rig/character';
import {drawCloseUpHand} from '../../rig/closeUp';
import {COLORS} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {drawFigure} from '../../rig/figure';
import {RIGHT} from '../../rig/pose';
import {createSittingPosture} from '../../rig/postures';
import {drawChalkboard, drawWheelchair} from '../../rig/props/furniture';
import {
  drawEmphasis,
  drawFloorShadow,
  drawGlyph,
  drawHeart,
} from '../../rig/props/symbols';
import {drawTube, placeGroup} from '../../rig/svg';
import {
  BACKDROPS,
  renderCloseUp,
  renderCutout,
  renderVignette,
} from '../framing';
import type {Illustration} from '../illustration';

export const peopleIllustrations: Illustration[] = [
  {
    id: 'teacher',
    name: 'Teacher',
    tags: ['people', 'school'],
    keywords: ['my teacher', 'tutor'],
    renderSvg: () =>
      renderVignette(
        {x: 64, y: -196, size: 370},
        BACKDROPS.yellow,
        drawChalkboard(
          176,
          136,
          {x: 152, y: -254},
          (['A', 'B', 'C'] as const).map((letter, index) =>
            drawGlyph(letter, COLORS.white, {x: (index - 1) * 46, y: -10}),
          ),
        ),
        drawFigure(TEACHER, {
          face: FACES.happy,
          headTurn: 0.2,
          rightArm: {target: [118, -134], elbow: [84, -90], hand: 'grip'},
          inHands: drawTube('M106 -112L160 -226', COLORS.wood, 6),
        }),
      ),
  },
  {
    id: 'friends',
    name: 'Friends',
    tags: ['people', 'play'],
    keywords: [
      'friend',
      'classmates',
      'play with friends',
      'play date',
      'playdate',
      'children',
    ],
    renderSvg: () =>
      renderCutout(
        {x: 0, y: -95, size: 517},
        drawFloorShadow(0, 140, 220),
        placeGroup(
          {x: -112, y: 12},
          drawFigure(ZOE, {
            ...createSittingPosture(ZOE, RIGHT),
            headTurn: 0.5,
            face: FACES.happy,
            rightArm: {target: [116, -78], isBehind: false},
            behind: drawWheelchair().frame,
            underArms: drawWheelchair().wheel,
          }),
        ),
        placeGroup(
          {x: 116},
          drawFigure(
            {...LEO, earDefendersColor: COLORS.blue},
            {
              face: FACES.laughing,
              headTurn: -0.3,
              leftArm: {target: [-104, -62], hand: 'grip'},
            },
          ),
        ),
        drawHeart({x: 0, y: -312, scale: 1.2}),
      ),
  },
  {
    id: 'hug',
    name: 'Hug',
    tags: ['core', 'people'],
    keywords: ['cuddle', 'hugs', 'give a hug', 'love', 'I love you'],
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -156, size: 380},
        BACKDROPS.red,
        placeGroup(
          {x: -48, y: 8},
          drawFigure(MOM, {
            face: FACES.calm,
            headTilt: 14,
            headTurn: 0.4,
            lean: 4,
            leftArm: {target: [74, -46], elbow: [-34, -54], hand: 'flat'},
            rightArm: {target: [70, -60], hand: 'none', isBehind: true},
            underArms: placeGroup(
              {x: 116, y: 18, scale: 0.86},
              drawFigure(changeOutfit(RAVI, {topColor: COLORS.teal}), {
                face: FACES.laughing,
                turn: -0.6,
                lean: -4,
                headTilt: -10,
                rightArm: {target: [-88, -92], elbow: [-26, -72]},
              }),
            ),
          }),
        ),
        drawHeart({x: 104, y: -270, scale: 1.1}),
      ),
  },
  {
    id: 'high-five',
    name: 'High five',
    tags: ['core', 'play'],
    keywords: ['high 5', 'give me five', 'great job'],
    renderSvg: () =>
      renderCloseUp(
        BACKDROPS.yellow,
        drawCloseUpHand(MIA, 'open', {
          x: 38,
          y: 22,
          angle: -24,
          scale: 2.8,
          isMirrored: true,
        }),
        drawCloseUpHand(BEN, 'open', {x: -34, y: 30, angle: 24, scale: 2.8}),
        drawEmphasis(COLORS.orange, {y: -86, scale: 1.9}),
      ),
  },
  {
    id: 'hold-hands',
    name: 'Hold hands',
    tags: ['core', 'people'],
    keywords: ['hold my hand', 'holding hands', 'stay close', 'walk together'],
    renderSvg: () =>
      renderCutout(
        {x: 91, y: -49, size: 605},
        drawFloorShadow(100, 228, 190),
        drawFigure(DAD, {
          headTurn: 0.5,
          headTilt: 6,
          rightArm: {target: [110, -4]},
        }),
        placeGroup(
          {x: 204, y: 108, scale: 0.86},
          drawFigure(ZOE, {
            face: FACES.happy,
            headTurn: -0.4,
            leftArm: {target: [-104, -118], elbow: [-78, -86], hand: 'grip'},
          }),
        ),
      ),
  },
];
