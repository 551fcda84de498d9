import {BACKDROPS, renderVignette} from '../../illustrations/framing';
import type {Illustration} from '../../illustrations/illustration';
import {LEO, MOM, TEACHER} from '../../rig/cast';
import type {Character} from '../../rig/character';
import {COLORS, SKIN_TONES} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {drawFigure} from '../../rig/figure';
import {drawPauseSign} from '../../rig/props/rooms';
import {
  drawArrow,
  drawSparkle,
  drawSpeechBubble,
} from '../../rig/props/symbols';
import {drawScissors} from '../../rig/props/toys';
import {
  clipGroup,
  createEllipsePath,
  createRectPath,
  drawCircle,
  drawPath,
  drawRect,
  drawTube,
  fillPath,
  fillRect,
  placeGroup,
  strokePath,
} from '../../rig/svg';
import {
  drawChildInSalonChair,
  drawOvergrownHair,
  drawSprayBottle,
} from '../salon';
import {
  ADULT_FRAME,
  CHILD_FRAME,
  drawPerson,
  renderOutdoors,
  renderRoom,
} from '../staging';

const PARENT: Character = {
  ...MOM,
  skinColor: LEO.skinColor,
  hairColor: LEO.hairColor,
  outfit: {...MOM.outfit, topColor: COLORS.purple},
};
const HAIRDRESSER: Character = {
  ...TEACHER,
  skinColor: SKIN_TONES.mediumDark,
  hairStyle: 'bob',
  outfit: {...TEACHER.outfit, topColor: COLORS.pink},
};
/** The same child, with no tuft that would show through the overgrown hair. */
const UNTRIMMED_LEO: Character = {...LEO, hairStyle: 'cropped'};
const APRON = drawPath('M-30 -140H30L52 -50V60H-52V-50Z', COLORS.charcoal);

export const haircutScenes: Illustration[] = [
  {
    id: 'long-hair',
    name: 'Long hair',
    tags: ['health'],
    keywords: ['hair in my eyes'],
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -160, size: 320},
        BACKDROPS.yellow,
        drawFigure(UNTRIMMED_LEO, {
          onHead: drawOvergrownHair(-2),
          rightArm: {
            target: [90, -152],
            elbow: [86, -70],
            hand: 'grip',
            angle: -10,
          },
        }),
      ),
  },
  {
    id: 'hair-salon',
    name: 'Hair salon',
    tags: ['place'],
    keywords: ['barbershop', 'barber shop'],
    // Back to front: building, sign, door, barber's pole, parent, child.
    renderSvg: () =>
      renderOutdoors(
        {x: 0, y: -300, size: 720},
        fillRect(-360, -56, 720, 140, '#dde3ea'),
        drawRect(-70, -600, 400, 548, COLORS.cream),
        drawRect(-84, -612, 428, 160, COLORS.teal, 14),
        drawRect(10, -594, 240, 124, COLORS.porcelain, 30),
        drawScissors({x: 136, y: -532, scale: 1.4}),
        drawRect(110, -410, 150, 358, COLORS.teal),
        drawRect(128, -390, 114, 190, COLORS.lightBlue),
        drawCircle(134, -170, 8, COLORS.yellow),
        drawPath(
          createRectPath(278, -400, 36, 170, 16),
          COLORS.porcelain,
          strokePath(
            'M270 -360l56 -30M270 -316l56 -30M270 -272l56 -30M270 -228l56 -30',
            COLORS.red,
            16,
          ),
        ),
        drawPerson(
          PARENT,
          {x: -210, y: 20, scale: 0.92},
          {turn: 0.4, rightArm: {target: [118, 10]}},
        ),
        drawPerson(
          UNTRIMMED_LEO,
          {x: -18, y: 20, scale: 0.84},
          {
            turn: 0.4,
            onHead: drawOvergrownHair(-10),
            leftArm: {target: [-98, -92], hand: 'grip'},
          },
        ),
      ),
  },
  {
    id: 'haircut-cape',
    name: 'Haircut cape',
    tags: ['health'],
    keywords: ['salon chair'],
    renderSvg: () =>
      renderRoom(
        CHILD_FRAME,
        BACKDROPS.yellow,
        drawChildInSalonChair(UNTRIMMED_LEO, 0, {
          onHead: drawOvergrownHair(-10),
        }),
        drawArrow(COLORS.green, {x: 184, y: -230}),
        drawArrow(COLORS.green, {x: 184, y: -130, angle: 180}),
      ),
  },
  {
    id: 'spray-hair',
    name: 'Spray on hair',
    tags: ['health'],
    keywords: ['hair gets sprayed'],
    renderSvg: () =>
      renderRoom(
        ADULT_FRAME,
        BACKDROPS.yellow,
        drawChildInSalonChair(UNTRIMMED_LEO, -140, {
          face: FACES.calm,
          onHead: drawOvergrownHair(-10),
        }),
        drawPerson(
          HAIRDRESSER,
          {x: 206},
          {
            turn: -0.5,
            onTorso: APRON,
            leftArm: {target: [-128, -170], hand: 'grip'},
            inHands: drawSprayBottle({x: -146, y: -192, angle: -14}),
          },
        ),
      ),
  },
  {
    id: 'haircut-break',
    name: 'Haircut pause',
    tags: ['health'],
    keywords: ['hairdresser waits'],
    renderSvg: () =>
      renderRoom(
        ADULT_FRAME,
        BACKDROPS.yellow,
        drawChildInSalonChair(LEO, -170, {
          face: FACES.neutral,
          headTurn: 0.4,
          rightArm: {
            target: [146, -140],
            elbow: [116, -62],
            hand: 'open',
            angle: 8,
            isBehind: true,
          },
        }),
        drawSpeechBubble(
          {x: -40, y: -510, scale: 1.2},
          drawPauseSign({scale: 0.8}),
        ),
        drawPerson(
          HAIRDRESSER,
          {x: 206},
          {
            turn: -0.4,
            headTilt: -6,
            onTorso: APRON,
            leftArm: {target: [-84, 4], hand: 'grip'},
            inHands: drawScissors({x: -90, y: 48, angle: -84, scale: 0.75}),
          },
        ),
      ),
  },
  {
    id: 'new-haircut',
    name: 'New haircut',
    tags: ['health'],
    keywords: ['shorter hair'],
    renderSvg: () => {
      const glass = createEllipsePath(128, -196, 66, 88);
      return renderVignette(
        {x: 42, y: -156, size: 384},
        BACKDROPS.yellow,
        drawTube('M128 -110V-30', COLORS.purple, 18),
        drawTube(glass, COLORS.purple, 16),
        clipGroup(
          glass,
          fillPath(glass, COLORS.lightBlue),
          placeGroup(
            {x: 128, y: -82, scale: 0.62, isMirrored: true},
            drawFigure(LEO, {face: FACES.happy, headTurn: 0.4}),
          ),
        ),
        placeGroup(
          {x: -40},
          drawFigure(LEO, {
            turn: 0.4,
            headTurn: 0.6,
            face: FACES.happy,
            rightArm: {target: [164, -62], elbow: [88, -46], hand: 'grip'},
          }),
        ),
        drawSparkle(-124, -284),
        drawSparkle(52, -300, 0.8),
      );
    },
  },
];
