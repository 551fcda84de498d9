/** In-between poses: blending and walking. */
import type {Character} from '../rig/character';
import {
  getAngle,
  getDistance,
  interpolateAngle,
  interpolateNumber,
  movePoint,
  type Point,
} from '../rig/geometry';
import {interpolatePose} from '../rig/interpolation';
import {
  createPose,
  type ArmPose,
  type Pose,
  type PoseOptions,
  type Side,
} from '../rig/pose';
import {createWalkingPosture, getWalkCycleLength} from '../rig/postures';

type Bone = readonly [root: Point, tip: Point];

/** The share of a walk that accelerates, and the share that decelerates. */
const WALK_RAMP_RATIO = 0.18;

function blendBoneTip(
  root: Point,
  from: Bone,
  to: Bone,
  progress: number,
): Point {
  return movePoint(
    root,
    interpolateAngle(getAngle(...from), getAngle(...to), progress),
    interpolateNumber(getDistance(...from), getDistance(...to), progress),
  );
}

/**
 * Like `interpolatePose`, but rotates the bones of the arms, so that a hand travels in an arc.
 * A hand that takes, carries or releases a prop travels in a straight line.
 */
export function blendPose(from: Pose, to: Pose, progress: number): Pose {
  const pose = interpolatePose(from, to, progress);
  const blendArm = (arm: 'leftArm' | 'rightArm'): ArmPose => {
    const [start, end] = [from[arm], to[arm]];
    if (start.hand === 'grip' || end.hand === 'grip') {
      return pose[arm];
    }
    const elbow = blendBoneTip(
      pose[arm].shoulder,
      [start.shoulder, start.elbow],
      [end.shoulder, end.elbow],
      progress,
    );
    const target = blendBoneTip(
      elbow,
      [start.elbow, start.target],
      [end.elbow, end.target],
      progress,
    );
    return {...pose[arm], elbow, target};
  };
  return {
    ...pose,
    leftArm: blendArm('leftArm'),
    rightArm: blendArm('rightArm'),
  };
}

/** Maps elapsed time to covered distance (both 0 to 1) with a trapezoidal velocity profile. */
export function easeWalk(progress: number): number {
  const topSpeed = 1 / (1 - WALK_RAMP_RATIO);
  const getRampDistance = (time: number) =>
    (topSpeed * time ** 2) / (2 * WALK_RAMP_RATIO);
  if (progress < WALK_RAMP_RATIO) {
    return getRampDistance(progress);
  }
  if (progress > 1 - WALK_RAMP_RATIO) {
    return 1 - getRampDistance(1 - progress);
  }
  return topSpeed * (progress - WALK_RAMP_RATIO / 2);
}

/** Returns the whole number of steps in which `character` covers `distance`. */
export function countSteps(character: Character, distance: number): number {
  return Math.max(
    1,
    Math.round((2 * distance) / getWalkCycleLength(character)),
  );
}

/** Retimes the sinusoidal stride to a linear one, so that the planted foot does not slide. */
function linearizeStride(phase: number): number {
  const passingPhase = Math.round(2 * phase) / 2;
  return passingPhase + Math.asin(4 * (phase - passingPhase)) / (2 * Math.PI);
}

/** Returns the pose at `phase` of a walk. An arm that `options` poses does not swing. */
export function createStridePose(
  character: Character,
  options: PoseOptions,
  direction: Side,
  phase: number,
): Pose {
  const swing = createWalkingPosture(character, direction, phase);
  const {leftLeg, rightLeg} = createWalkingPosture(
    character,
    direction,
    linearizeStride(phase),
  );
  return createPose(character, {
    ...swing,
    face: options.face,
    leftArm: options.leftArm ?? swing.leftArm,
    rightArm: options.rightArm ?? swing.rightArm,
    leftLeg,
    rightLeg,
  });
}
