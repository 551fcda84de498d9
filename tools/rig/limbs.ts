import {PROPORTIONS, type Character} from './character';
import {COLORS, getOutlineColor, getShadowColor} from './colors';
import {getAngle, interpolatePoint, movePoint, type Point} from './geometry';
import {drawHand, PALM_OFFSET} from './hand';
import {LEFT, type ArmPose, type LegPose, type Side} from './pose';
import {
  createPolylinePath,
  drawFlatPath,
  drawTube,
  fillCircle,
  OUTLINE_WIDTH,
  placeGroup,
  strokePath,
  type Markup,
} from './svg';

/** The distance from the ankle to the sole. */
export const FOOT_HEIGHT = 24;

const BARE_ARM_RATIO = 0.76;
const BARE_LEG_RATIO = 0.68;

/** Returns a path through three joints that is rounded at the middle one. */
function createLimbPath(root: Point, joint: Point, end: Point): string {
  const curveStart = interpolatePoint(joint, root, 0.25);
  const curveEnd = interpolatePoint(joint, end, 0.25);
  return `M${root.join(' ')}L${curveStart.join(' ')}Q${joint.join(' ')} ${curveEnd.join(' ')}L${end.join(' ')}`;
}

/** Repaints the far part of a limb, so that its outline shows where the limb folds over itself. */
function drawLowerSegment(
  joint: Point,
  end: Point,
  color: string,
  width: number,
  outlineEnd = end,
): Markup {
  return [
    strokePath(
      createPolylinePath(interpolatePoint(joint, end, 0.35), outlineEnd),
      getOutlineColor(color),
      width + 2 * OUTLINE_WIDTH,
      'butt',
    ),
    strokePath(
      createPolylinePath(interpolatePoint(joint, end, 0.25), end),
      color,
      width,
      'butt',
    ),
  ];
}

/** Draws a sleeve or a pant leg: open at `root`, where it joins the body, and hemmed at `end`. */
function drawGarmentTube(
  root: Point,
  joint: Point,
  end: Point,
  color: string,
  width: number,
): Markup {
  const outlineStart = interpolatePoint(root, joint, 0.3);
  const outlineEnd = movePoint(end, getAngle(joint, end), OUTLINE_WIDTH);
  return [
    strokePath(
      createLimbPath(outlineStart, joint, outlineEnd),
      getOutlineColor(color),
      width + 2 * OUTLINE_WIDTH,
      'butt',
    ),
    strokePath(createLimbPath(root, joint, end), color, width, 'butt'),
    fillCircle(...root, width / 2, color),
    drawLowerSegment(joint, end, color, width, outlineEnd),
  ];
}

export function getTorsoColor({outfit, skinColor}: Character): string {
  return outfit.top === 'none' ? skinColor : outfit.topColor;
}

function getSleeveWidth({age, outfit}: Character): number {
  const ratios = {
    none: BARE_ARM_RATIO + 0.08,
    shortSleeves: 1.1,
    longSleeves: 1,
    coat: 1.14,
  };
  return PROPORTIONS[age].armWidth * ratios[outfit.top];
}

/** Draws the outline of a shoulder. It goes under the torso, so that the two share one silhouette. */
export function drawShoulder(
  character: Character,
  {shoulder, elbow}: ArmPose,
): Markup {
  return drawTube(
    createPolylinePath(shoulder, interpolatePoint(shoulder, elbow, 0.3)),
    getTorsoColor(character),
    getSleeveWidth(character),
  );
}

export function drawArm(
  character: Character,
  {shoulder, elbow, target, angle}: ArmPose,
): Markup {
  const {armWidth, handScale} = PROPORTIONS[character.age];
  const wrist = movePoint(target, angle, -PALM_OFFSET * handScale);
  const color = getTorsoColor(character);
  const sleeveWidth = getSleeveWidth(character);
  if (character.outfit.top !== 'shortSleeves') {
    return drawGarmentTube(shoulder, elbow, wrist, color, sleeveWidth);
  }
  const bareWidth = armWidth * BARE_ARM_RATIO;
  return [
    drawTube(
      createLimbPath(shoulder, elbow, wrist),
      character.skinColor,
      bareWidth,
    ),
    drawGarmentTube(
      shoulder,
      interpolatePoint(shoulder, elbow, 0.5),
      interpolatePoint(shoulder, elbow, 0.62),
      color,
      sleeveWidth,
    ),
    drawLowerSegment(elbow, wrist, character.skinColor, bareWidth),
  ];
}

export function drawArmHand(
  character: Character,
  {target, angle, hand, isFlipped}: ArmPose,
  side: Side,
): Markup {
  const [x, y] = target;
  // A raised hand has its thumb toward the body, and so does a hand that hangs down.
  const pointsDown = Math.cos((angle * Math.PI) / 180) < -0.5;
  const isMirrored = ((side === LEFT) !== pointsDown) !== isFlipped;
  return placeGroup(
    {x, y, angle, isMirrored, scale: PROPORTIONS[character.age].handScale},
    drawHand(hand, character.skinColor),
  );
}

/** Draws a foot about its ankle with the toes to the right. `toeLength` grows as the body turns. */
function drawFoot({outfit, skinColor}: Character, toeLength: number): Markup {
  if (outfit.footwear !== 'shoes') {
    const color =
      outfit.footwear === 'socks' ? outfit.footwearColor : skinColor;
    return drawFlatPath(
      `M-13 -6H13Q14 4 ${toeLength - 10} 7C${toeLength} 10 ${toeLength} 22 ${toeLength - 10} 22H-6Q-17 22 -13 -6Z`,
      color,
    );
  }
  return [
    drawFlatPath(
      `M-17 -4H10C${toeLength - 8} 0 ${toeLength} 6 ${toeLength} 19H-19Z`,
      outfit.footwearColor,
    ),
    strokePath(
      `M${toeLength - 24} 4l-3 5M${toeLength - 16} 7l-3 4`,
      COLORS.white,
      2.6,
    ),
    drawTube(`M-17 19.5H${toeLength - 2}`, COLORS.porcelain, 4.5),
  ];
}

/** Draws the outline of the top of a thigh. It goes under the hips, as a shoulder goes under the torso. */
export function drawThigh(
  {age, outfit}: Character,
  {hip, knee}: LegPose,
): Markup {
  return drawTube(
    createPolylinePath(hip, interpolatePoint(hip, knee, 0.3)),
    outfit.bottomColor,
    PROPORTIONS[age].legWidth,
  );
}

export function drawLeg(
  character: Character,
  {hip, knee, target, footAngle}: LegPose,
  side: Side,
  turn: number,
): Markup {
  const {outfit, skinColor} = character;
  const {legWidth} = PROPORTIONS[character.age];
  const isSideView = Math.abs(turn) > 0.3;
  const isFarLeg = side * turn > 0.5;
  const color = isFarLeg
    ? getShadowColor(outfit.bottomColor)
    : outfit.bottomColor;
  const foot = placeGroup(
    {
      x: target[0],
      y: target[1],
      angle: footAngle,
      isMirrored: (isSideView ? turn : target[0]) < 0,
    },
    drawFoot(character, 30 + 10 * Math.abs(turn)),
  );
  if (outfit.bottom === 'pants') {
    return [foot, drawGarmentTube(hip, knee, target, color, legWidth)];
  }
  return [
    drawTube(
      createLimbPath(hip, knee, target),
      skinColor,
      legWidth * BARE_LEG_RATIO,
    ),
    foot,
    drawGarmentTube(
      hip,
      interpolatePoint(hip, knee, 0.6),
      interpolatePoint(hip, knee, 0.8),
      color,
      legWidth,
    ),
  ];
}
