/** Named postures. Spread one into `PoseOptions`, then override what differs. */
import {PROPORTIONS, type Character} from './character';
import {
  LEFT,
  RIGHT,
  type ArmOptions,
  type LegOptions,
  type PoseOptions,
  type Side,
} from './pose';

/** Returns `rightArm` with a left arm that mirrors it. */
export function mirrorArms(rightArm: ArmOptions): PoseOptions {
  const {target, elbow, angle} = rightArm;
  return {
    rightArm,
    leftArm: {
      ...rightArm,
      target: [-target[0], target[1]],
      elbow: elbow && [-elbow[0], elbow[1]],
      angle: angle === undefined ? undefined : -angle,
    },
  };
}

/** Returns `rightLeg` with a left leg that mirrors it. */
export function mirrorLegs(rightLeg: LegOptions): PoseOptions {
  const {target, knee, footAngle = 0} = rightLeg;
  return {
    rightLeg,
    leftLeg: {
      target: [-target[0], target[1]],
      knee: knee && [-knee[0], knee[1]],
      footAngle: -footAngle,
    },
  };
}

/** Sits on a chair with the hands on the lap. `turn` is 0, or `LEFT` or `RIGHT` for a side view. */
export function createSittingPosture(
  character: Character,
  turn: Side | 0 = 0,
): PoseOptions {
  const {legBoneLength: bone} = PROPORTIONS[character.age];
  if (turn === 0) {
    return {
      ...mirrorLegs({knee: [30, bone * 0.35], target: [28, bone * 1.35]}),
      ...mirrorArms({target: [34, 2], elbow: [64, -bone * 0.85]}),
    };
  }
  const createLeg = (kneeX: number): LegOptions => ({
    knee: [turn * kneeX, 4],
    target: [turn * (kneeX + 2), bone * 1.35],
  });
  const createArm = (palmX: number): ArmOptions => ({
    target: [turn * palmX, -22],
  });
  return {
    turn,
    leftLeg: createLeg(bone + 14 - turn * 9),
    rightLeg: createLeg(bone + 14 + turn * 9),
    leftArm: createArm(bone - turn * 10),
    rightArm: createArm(bone + turn * 10),
  };
}

/** Sits on the floor, facing the viewer, with the hands on the knees. */
export function createCrossLeggedPosture(character: Character): PoseOptions {
  const {legBoneLength: bone} = PROPORTIONS[character.age];
  const kneeX = 36 + bone * 0.7;
  return {
    ...mirrorLegs({knee: [kneeX, 12], target: [-22, 42], footAngle: 42}),
    ...mirrorArms({target: [kneeX - 2, -6]}),
  };
}

/** The distance that one full cycle of `createWalkingPosture` covers, in rig units. */
export function getWalkCycleLength(character: Character): number {
  return 3.2 * PROPORTIONS[character.age].legBoneLength;
}

/** Walks toward `direction`. `phase` counts cycles of two steps; the stride is widest at 0.25. */
export function createWalkingPosture(
  character: Character,
  direction: Side,
  phase: number,
): PoseOptions {
  const {legBoneLength: bone, torsoHeight} = PROPORTIONS[character.age];
  const halfStep = getWalkCycleLength(character) / 4;
  const getSwing = (side: Side) => side * Math.sin(2 * Math.PI * phase);
  const createLeg = (side: Side): LegOptions => {
    const offset = halfStep * getSwing(side);
    const lift = 0.3 * bone * Math.max(0, side * Math.cos(2 * Math.PI * phase));
    return {
      target: [
        side * 9 + direction * offset,
        Math.sqrt((2 * bone) ** 2 - offset ** 2) - lift,
      ],
      footAngle: -direction * 16 * getSwing(side),
    };
  };
  const createArm = (side: Side): ArmOptions => ({
    target: [
      side * 14 - direction * 0.42 * torsoHeight * getSwing(side),
      12 - 16 * getSwing(side) ** 2,
    ],
  });
  return {
    turn: direction,
    lean: direction * 2,
    leftLeg: createLeg(LEFT),
    rightLeg: createLeg(RIGHT),
    leftArm: createArm(LEFT),
    rightArm: createArm(RIGHT),
  };
}

/** An open hand beside the head. `swing` (-1 to 1) rocks it. */
export function createWavingArm(
  character: Character,
  side: Side,
  swing = 0,
): ArmOptions {
  const {torsoHeight} = PROPORTIONS[character.age];
  return {
    target: [side * 118 + swing * 12, -torsoHeight - 42],
    elbow: [side * 100, 24 - torsoHeight],
    hand: 'open',
    angle: side * 12 + swing * 18,
  };
}

/** A hand raised above the head, as in class. */
export function createRaisedArm(character: Character, side: Side): ArmOptions {
  const {torsoHeight} = PROPORTIONS[character.age];
  return {
    target: [side * 116, -torsoHeight - 128],
    elbow: [side * 102, -torsoHeight - 32],
    hand: 'open',
    angle: side * 4,
  };
}
