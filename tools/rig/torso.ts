import {PROPORTIONS, type Character} from './character';
import {
  COLORS,
  darkenColor,
  getOutlineColor,
  getShadowColor,
  lightenColor,
} from './colors';
import {interpolateNumber} from './geometry';
import {getTorsoColor} from './limbs';
import {
  clipGroup,
  createRectPath,
  drawFlatPath,
  drawPath,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  placeGroup,
  strokePath,
  type Markup,
} from './svg';

export const STAR_PATH =
  'M0 -20L6 -7L20 -6L9 3L12 17L0 9L-12 17L-9 3L-20 -6L-6 -7Z';

const SIDE_VIEW_WIDTH_RATIO = 0.85;
const DOT_POSITIONS = [
  [-22, -84],
  [20, -78],
  [-2, -56],
  [-30, -38],
  [28, -36],
  [-4, -16],
];

function getHalfWidth(character: Character, turn: number): number {
  return (
    PROPORTIONS[character.age].torsoHalfWidth *
    interpolateNumber(1, SIDE_VIEW_WIDTH_RATIO, Math.abs(turn))
  );
}

function drawPattern({outfit}: Character, top: number): Markup {
  const color = lightenColor(outfit.topColor, 0.7);
  switch (outfit.pattern) {
    case 'stripes':
      return [44, 68, 92].map(offset =>
        fillRect(-80, top + offset, 160, 10, color),
      );
    case 'dots':
      return DOT_POSITIONS.map(([x, y]) => fillCircle(x, y, 5.5, color));
    case 'star':
      return placeGroup(
        {y: top + 58},
        fillPath(STAR_PATH, COLORS.yellow),
        strokePath(STAR_PATH, COLORS.yellow, 3),
      );
    case undefined:
      return false;
  }
}

function drawNeckline({outfit, skinColor}: Character, top: number): Markup {
  const neck = `M-16 ${top - 16}H16V${top}C16 ${top + 20} -16 ${top + 20} -16 ${top}Z`;
  return [
    outfit.top === 'coat' &&
      drawFlatPath(
        `M-38 ${top - 8}H38Q42 ${top + 22} 0 ${top + 26}Q-42 ${top + 22} -38 ${top - 8}Z`,
        getShadowColor(outfit.topColor),
      ),
    outfit.top !== 'none' &&
      strokePath(
        `M-19 ${top + 1}C-18 ${top + 24} 18 ${top + 24} 19 ${top + 1}`,
        darkenColor(outfit.topColor, 0.22),
        6,
      ),
    fillPath(neck, getShadowColor(skinColor)),
  ];
}

/** Draws the seat of the pants, or a skirt, which the legs overlap. */
export function drawHips(character: Character, turn: number): Markup {
  const halfWidth = getHalfWidth(character, turn) - 3 - 7 * Math.abs(turn);
  return drawFlatPath(
    createRectPath(-halfWidth, -24, 2 * halfWidth, 46, 20),
    character.outfit.bottomColor,
  );
}

export function drawSkirt(character: Character, turn: number): Markup {
  const halfWidth = getHalfWidth(character, turn);
  const hemY = PROPORTIONS[character.age].legBoneLength * 1.05;
  return drawPath(
    `M${2 - halfWidth} -16H${halfWidth - 2}L${halfWidth + 18} ${hemY}Q0 ${hemY + 14} ${-halfWidth - 18} ${hemY}Z`,
    character.outfit.bottomColor,
  );
}

export function drawTorso(character: Character, turn: number): Markup {
  const {outfit} = character;
  const top = -PROPORTIONS[character.age].torsoHeight;
  const right = getHalfWidth(character, turn);
  const hemY = outfit.top === 'coat' ? 16 : -6;
  const color = getTorsoColor(character);
  const outline = `M-16 ${top}H16Q${right} ${top + 4} ${right - 1} ${top + 30}L${right + 1} ${hemY - 4}Q${right + 1} ${hemY + 2} ${right - 6} ${hemY + 3}Q0 ${hemY + 9} ${6 - right} ${hemY + 3}Q${-right - 1} ${hemY + 2} ${-right - 1} ${hemY - 4}L${1 - right} ${top + 30}Q${-right} ${top + 4} -16 ${top}Z`;
  return [
    drawFlatPath(outline, color),
    clipGroup(
      outline,
      outfit.top !== 'none' &&
        fillEllipse(0, hemY + 5, 110, 9, getShadowColor(color)),
      placeGroup(
        {x: turn * 14},
        outfit.top !== 'none' && drawPattern(character, top),
        outfit.top === 'coat' &&
          strokePath(
            `M0 ${top}V30M-34 -30l8 16M34 -30l-8 16`,
            getOutlineColor(color),
            3,
          ),
      ),
    ),
    placeGroup({x: turn * 3}, drawNeckline(character, top)),
  ];
}
