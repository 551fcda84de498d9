import type {Frame} from '../../illustrations/framing';
import type {Illustration} from '../../illustrations/illustration';
import {DAD, MIA, SAM} from '../../rig/cast';
import {COLORS} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {drawFigure} from '../../rig/figure';
import {RIGHT} from '../../rig/pose';
import {mirrorArms} from '../../rig/postures';
import {drawSun} from '../../rig/props/nature';
import {
  drawArrow,
  drawGlyph,
  drawSparkle,
  drawStar,
  drawThoughtBubble,
} from '../../rig/props/symbols';
import {drawSlide} from '../../rig/props/toys';
import {placeGroup} from '../../rig/svg';
import {ADULT_FRAME, drawPerson, renderOutdoors} from '../staging';

const SLIDE_FRAME: Frame = {x: 0, y: -270, size: 660};

export const slideScenes: Illustration[] = [
  {
    id: 'look-at-slide',
    name: 'Unsure about the slide',
    tags: ['play', 'feeling'],
    keywords: ['something new'],
    renderSvg: () =>
      renderOutdoors(
        SLIDE_FRAME,
        drawSun({x: 220, y: -500}),
        drawSlide({x: -20, y: -24, scale: 1.3}),
        drawPerson(
          SAM,
          {x: -216, y: 20, scale: 0.8},
          {
            turn: 0.5,
            headTurn: 0.9,
            headTilt: -8,
            face: {...FACES.worried, mouth: 'flat'},
            ...mirrorArms({target: [14, -64], elbow: [58, -48], hand: 'grip'}),
          },
        ),
        drawThoughtBubble(
          {x: -110, y: -440},
          drawGlyph('?', COLORS.blue, {scale: 1.5}),
        ),
      ),
  },
  {
    id: 'watch-slide',
    name: 'Watch a friend slide',
    tags: ['play'],
    keywords: ['watch someone else first'],
    renderSvg: () =>
      renderOutdoors(
        SLIDE_FRAME,
        drawSun({x: 220, y: -500}),
        drawSlide({x: -20, y: -24, scale: 1.3}),
        placeGroup(
          {x: 106, y: -196, scale: 0.74},
          drawFigure(MIA, {
            turn: 0.5,
            lean: -6,
            face: FACES.laughing,
            ...mirrorArms({target: [130, -160], hand: 'open'}),
            leftLeg: {target: [62, 92], footAngle: -44},
            rightLeg: {target: [100, 76], footAngle: -50},
          }),
        ),
        drawPerson(SAM, {x: -216, y: 20, scale: 0.8}, {turn: 0.7, headTurn: 1}),
      ),
  },
  {
    id: 'climb-slide',
    name: 'Climb the ladder',
    tags: ['play'],
    keywords: ['climb the steps'],
    renderSvg: () =>
      renderOutdoors(
        SLIDE_FRAME,
        drawSun({x: 220, y: -500}),
        drawSlide({x: -80, y: -10, scale: 1.55}),
        placeGroup(
          {x: -196, y: -184, scale: 0.8},
          drawFigure(SAM, {
            turn: RIGHT,
            lean: -2,
            headTilt: -6,
            leftArm: {target: [52, -74], hand: 'grip'},
            rightArm: {target: [128, -126], hand: 'grip'},
            leftLeg: {target: [40, 114]},
            rightLeg: {knee: [66, -12], target: [72, 30]},
          }),
        ),
        drawArrow(COLORS.green, {x: -40, y: -460, scale: 1.1}),
      ),
  },
  {
    id: 'slide-cheer',
    name: 'That was brave',
    tags: ['play', 'feeling'],
    keywords: ['I was brave'],
    renderSvg: () =>
      renderOutdoors(
        ADULT_FRAME,
        drawSlide({x: -236, y: -40, scale: 1.1}),
        drawPerson(
          DAD,
          {x: 226, y: 10},
          {
            turn: -0.4,
            face: FACES.happy,
            leftArm: {target: [-110, -150], hand: 'thumbUp', angle: -90},
          },
        ),
        drawPerson(
          SAM,
          {x: -50, y: 24, scale: 0.85},
          {
            face: FACES.laughing,
            ...mirrorArms({target: [124, -176], hand: 'open'}),
          },
        ),
        drawStar(COLORS.yellow, {x: -50, y: -430, scale: 2}),
        drawSparkle(-130, -400),
        drawSparkle(20, -480),
      ),
  },
];
