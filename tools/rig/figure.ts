import {PROPORTIONS, type Character} from './character';
import {drawBackHair} from './hair';
import {drawHead} from './head';
import {
  drawArm,
  drawArmHand,
  drawLeg,
  drawShoulder,
  drawThigh,
  FOOT_HEIGHT,
} from './limbs';
import {
  createPose,
  LEFT,
  RIGHT,
  type Pose,
  type PoseOptions,
  type Side,
} from './pose';
import {joinMarkup, placeGroup, type Markup} from './svg';
import {drawHips, drawSkirt, drawTorso} from './torso';

/** Props that are painted between the parts of a figure, relative to its hips. */
export interface FigureLayers {
  /** Behind everything: a chair, a backpack. */
  behind?: Markup;
  /** Over the torso and under the head, leaning with them: an apron, a strap. */
  onTorso?: Markup;
  /** Over the head and moving with it, in head coordinates: a hat, tears. */
  onHead?: Markup;
  /** Over the body and under the arms: a table, a blanket. */
  underArms?: Markup;
  /** Over the arms and under the hands: whatever the hands hold. */
  inHands?: Markup;
  /** Omits the legs of a figure that is in a bed or a bath. */
  hasLegs?: boolean;
}

/** Draws a solved pose with the hips at the origin. */
export function drawPose(
  character: Character,
  pose: Pose,
  layers: FigureLayers = {},
): string {
  const {headHeight, headScale} = PROPORTIONS[character.age];
  const {turn, headTurn, lean} = pose;
  const sidesFromFar: Side[] = turn > 0 ? [RIGHT, LEFT] : [LEFT, RIGHT];
  const arms = sidesFromFar.map(side => ({
    side,
    arm: side === LEFT ? pose.leftArm : pose.rightArm,
  }));
  const frontArms = arms.filter(({arm}) => !arm.isBehind);
  const backArms = arms.filter(({arm}) => arm.isBehind);
  const placeOnHead = (...content: Markup[]) =>
    placeGroup(
      {angle: lean},
      placeGroup(
        {x: turn * 4, y: -headHeight, scale: headScale, angle: pose.headTilt},
        content,
      ),
    );
  return joinMarkup([
    layers.behind,
    placeOnHead(
      placeGroup(
        {x: -headTurn * 6},
        drawBackHair(character.hairStyle, character.hairColor),
      ),
    ),
    arms.map(({arm}) => drawShoulder(character, arm)),
    backArms.map(({arm, side}) => [
      drawArm(character, arm),
      drawArmHand(character, arm, side),
    ]),
    (layers.hasLegs ?? true) && [
      [pose.leftLeg, pose.rightLeg].map(leg => drawThigh(character, leg)),
      placeGroup({angle: lean}, drawHips(character, turn)),
      sidesFromFar.map(side =>
        drawLeg(
          character,
          side === LEFT ? pose.leftLeg : pose.rightLeg,
          side,
          turn,
        ),
      ),
      character.outfit.bottom === 'skirt' &&
        placeGroup({angle: lean}, drawSkirt(character, turn)),
    ],
    placeGroup({angle: lean}, drawTorso(character, turn), layers.onTorso),
    placeOnHead(drawHead(character, pose.face, headTurn), layers.onHead),
    layers.underArms,
    frontArms.map(({arm}) => drawArm(character, arm)),
    layers.inHands,
    frontArms.map(({arm, side}) => drawArmHand(character, arm, side)),
  ]);
}

/** Solves and draws a still figure with the hips at the origin. */
export function drawFigure(
  character: Character,
  options: PoseOptions & FigureLayers = {},
): string {
  return drawPose(character, createPose(character, options), options);
}

/** Returns the height of the hips above the floor when the lower foot rests on it. */
export function getHipHeight({leftLeg, rightLeg}: Pose): number {
  return Math.max(leftLeg.target[1], rightLeg.target[1]) + FOOT_HEIGHT;
}
