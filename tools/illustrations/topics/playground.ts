import {LEO, MIA, SAM} from '../../rig/cast';
import {changeOutfit} from '../../rig/character';
import {COLORS} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {drawFigure} from '../../rig/figure';
import {mirrorArms, mirrorLegs} from '../../rig/postures';
import {drawGrass, drawSun, GRASS_COLOR} from '../../rig/props/nature';
import {drawBall, drawSlide} from '../../rig/props/toys';
import {
  drawEllipse,
  drawFlatPath,
  drawPath,
  drawRect,
  drawSymmetric,
  drawTube,
  fillEllipse,
  fillPath,
  placeGroup,
  strokePath,
} from '../../rig/svg';
import {renderCutout} from '../framing';
import type {Illustration} from '../illustration';

export const playgroundIllustrations: Illustration[] = [
  {
    id: 'playground',
    name: 'Playground',
    tags: ['play', 'place', 'school'],
    keywords: [
      'recess',
      'play outside',
      'outside play',
      'outdoor play',
      'play area',
      'play park',
    ],
    // Back to front: grass, sun, swing, slide, ball.
    renderSvg: () =>
      renderCutout(
        {x: 0, y: -112, size: 489},
        fillEllipse(0, 8, 232, 84, GRASS_COLOR),
        drawSun({x: -166, y: -264}),
        strokePath('M78 -256V-116M138 -256V-116', COLORS.gray, 5),
        drawRect(66, -120, 84, 16, COLORS.orange, 7),
        drawTube('M10 -26L34 -260H182L206 -26', COLORS.purple, 14),
        drawSlide({x: -134, y: 52, scale: 1.05}),
        drawBall({x: 164, y: 20, scale: 0.7}),
      ),
  },
  {
    id: 'swing',
    name: 'Swing',
    tags: ['play'],
    keywords: ['swings', 'swinging', 'go on the swing'],
    // Back to front: posts, seat, child, chains, top bar.
    renderSvg: () =>
      renderCutout(
        {x: 0, y: -88, size: 530},
        drawGrass(0, 140, 240),
        drawSymmetric(drawTube('M170 -326L214 136', COLORS.red, 17)),
        drawFigure(LEO, {
          face: FACES.laughing,
          ...mirrorLegs({knee: [30, 22], target: [40, 72], footAngle: -14}),
          ...mirrorArms({
            target: [100, -106],
            elbow: [78, -62],
            hand: 'grip',
            angle: 40,
          }),
          behind: drawRect(-112, 12, 224, 22, COLORS.yellow, 9),
          inHands: drawSymmetric(drawTube('M102 -326V14', COLORS.steel, 6)),
        }),
        drawTube('M-186 -328H186', COLORS.blue, 20),
      ),
  },
  {
    id: 'slide',
    name: 'Slide',
    tags: ['play'],
    keywords: ['go down the slide', 'sliding', 'playground slide'],
    renderSvg: () =>
      renderCutout(
        {x: 116, y: -203, size: 518},
        drawGrass(116, 0, 246),
        drawSlide({scale: 1.4}),
        placeGroup(
          {x: 136, y: -186, scale: 0.8},
          drawFigure(SAM, {
            turn: 0.5,
            lean: -6,
            face: FACES.laughing,
            ...mirrorArms({target: [124, -168], hand: 'open'}),
            leftLeg: {target: [62, 92], footAngle: -44},
            rightLeg: {target: [100, 76], footAngle: -50},
          }),
        ),
      ),
  },
  {
    id: 'trampoline',
    name: 'Trampoline',
    tags: ['play'],
    keywords: ['jump', 'jumping', 'bounce', 'jump on trampoline'],
    // Back to front: legs, pad, mat, motion lines, child.
    renderSvg: () =>
      renderCutout(
        {x: 0, y: -7, size: 566},
        drawSymmetric(drawTube('M176 180V236M84 200V254', COLORS.gray, 12)),
        drawEllipse(0, 172, 212, 54, COLORS.blue),
        fillEllipse(0, 169, 172, 36, COLORS.charcoal),
        drawSymmetric(
          strokePath(
            'M124 60Q138 88 132 116M156 50Q170 78 164 102',
            COLORS.orange,
            7,
          ),
        ),
        placeGroup(
          {y: -4, scale: 0.95},
          drawFigure(
            changeOutfit(MIA, {footwear: 'socks', topColor: COLORS.yellow}),
            {
              face: FACES.laughing,
              ...mirrorArms({target: [146, -176], hand: 'open'}),
              ...mirrorLegs({knee: [56, 44], target: [52, 92], footAngle: 20}),
            },
          ),
        ),
      ),
  },
  {
    id: 'sandbox',
    name: 'Sandbox',
    tags: ['play'],
    keywords: [
      'sandpit',
      'sand',
      'play in the sand',
      'sandcastle',
      'sand play',
    ],
    // Back to front: box, sand, shovel, flag, castle, bucket, front board.
    renderSvg: () =>
      renderCutout(
        {x: 0, y: -21, size: 368},
        drawPath('M-132 -4H132L166 84H-166Z', COLORS.brown),
        drawFlatPath('M-120 6H120L148 84H-148Z', '#ffe19a'),
        drawTube('M96 40L124 -70M112 -76l26 7', COLORS.blue, 10),
        placeGroup(
          {x: 98, y: 32, angle: 14},
          drawPath('M-20 -22H20V6Q0 34 -20 6Z', COLORS.blue),
        ),
        strokePath('M0 -100V-156', COLORS.brown, 4),
        drawFlatPath('M2 -156L40 -144L2 -130Z', COLORS.red),
        drawPath('M-32 -30V-106h14v12h11v-12h14v12h11v-12h14V-30Z', '#f5c566'),
        drawPath(
          'M-62 52L-56 -46h18v13h16v-13h44v13h16v-13h18L62 52Z',
          '#f5c566',
          fillPath('M-16 54V20a16 16 0 0 1 32 0V54Z', COLORS.brown),
        ),
        drawTube('M-132 4C-132 -44 -72 -44 -72 4', COLORS.yellow, 4),
        drawPath('M-134 2H-70L-78 64H-126Z', COLORS.red),
        drawRect(-172, 76, 344, 38, COLORS.wood, 8),
      ),
  },
];
