import type {Character} from './character';
import {COLORS, darkenColor, getShadowColor} from './colors';
import {drawCheeks, drawFace, type Face} from './face';
import {drawCrown, drawFringe, isEarCovered} from './hair';
import {
  clipGroup,
  createEllipsePath,
  drawFlatPath,
  drawRect,
  drawTube,
  fillEllipse,
  fillPath,
  placeGroup,
  strokePath,
  type Markup,
} from './svg';

const FACE_OUTLINE =
  'M-72 -6C-72 -50 -42 -72 0 -72S72 -50 72 -6C72 42 42 70 0 70S-72 42 -72 -6Z';
const BEARD =
  'M-110 0H-64C-60 28 -44 38 -30 33Q0 22 30 33C44 38 60 28 64 0H110V90H-110Z';
const EAR_X = 73;
/** How far the features, the hairline and the near ear move in a full turn. */
const FEATURE_TRAVEL = 20;
const HAIRLINE_TRAVEL = 19;
const EAR_TRAVEL = 17;

function drawEar(skinColor: string): Markup {
  return [
    drawFlatPath(createEllipsePath(0, 12, 12, 15), skinColor),
    strokePath('M-2 6Q6 8 2 18', darkenColor(skinColor, 0.24), 3),
  ];
}

function drawEarDefenders(color: string, turn: number): Markup {
  const cups = [-1, 1].map(side =>
    placeGroup(
      {
        x: side * 78 + (side * turn < 0 ? turn * EAR_TRAVEL : 0),
        isMirrored: side < 0,
      },
      drawRect(-6, -24, 30, 62, color, 15),
      drawRect(-14, -29, 17, 72, COLORS.charcoal, 9),
    ),
  );
  return [drawTube('M-84 -18C-88 -122 88 -122 84 -18', color, 11), cups];
}

/** Draws a head about its center, without the hair that hangs behind the shoulders. */
export function drawHead(character: Character, face: Face, turn = 0): Markup {
  const {skinColor, hairStyle, hairColor, earDefendersColor} = character;
  const drawEarOnSide = (side: number) =>
    !isEarCovered(hairStyle) &&
    placeGroup(
      {x: side * (EAR_X - turn ** 2 * EAR_TRAVEL), isMirrored: side < 0},
      drawEar(skinColor),
    );
  const featureOffset = {x: turn * FEATURE_TRAVEL};
  const isNearEarInFront = Math.abs(turn) > 0.6;
  return [
    drawCrown(hairStyle, hairColor),
    [-1, 1].map(drawEarOnSide),
    drawFlatPath(FACE_OUTLINE, skinColor),
    clipGroup(
      FACE_OUTLINE,
      placeGroup(featureOffset, drawCheeks()),
      placeGroup(
        {y: 5},
        drawFringe(
          hairStyle,
          getShadowColor(skinColor),
          turn * HAIRLINE_TRAVEL,
        ),
      ),
      character.facialHair === 'beard' &&
        placeGroup(
          featureOffset,
          fillPath(BEARD, hairColor),
          fillEllipse(0, 46, 25, 14, skinColor),
        ),
    ),
    drawFringe(hairStyle, hairColor, turn * HAIRLINE_TRAVEL),
    isNearEarInFront && drawEarOnSide(-Math.sign(turn)),
    placeGroup(featureOffset, drawFace(character, face)),
    earDefendersColor && drawEarDefenders(earDefendersColor, turn),
  ];
}
