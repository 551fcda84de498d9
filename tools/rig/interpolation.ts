import {
  interpolateAngle,
  interpolateNumber,
  interpolatePoint,
} from './geometry';
import type {ArmPose, LegPose, Pose} from './pose';

function pickNearer<Value>(from: Value, to: Value, progress: number): Value {
  return progress < 0.5 ? from : to;
}

function interpolateArm(from: ArmPose, to: ArmPose, progress: number): ArmPose {
  return {
    ...pickNearer(from, to, progress),
    shoulder: interpolatePoint(from.shoulder, to.shoulder, progress),
    elbow: interpolatePoint(from.elbow, to.elbow, progress),
    target: interpolatePoint(from.target, to.target, progress),
    angle: interpolateAngle(from.angle, to.angle, progress),
  };
}

function interpolateLeg(from: LegPose, to: LegPose, progress: number): LegPose {
  return {
    hip: interpolatePoint(from.hip, to.hip, progress),
    knee: interpolatePoint(from.knee, to.knee, progress),
    target: interpolatePoint(from.target, to.target, progress),
    footAngle: interpolateAngle(from.footAngle, to.footAngle, progress),
  };
}

/** Blends two poses at `progress` (0 to 1). The face and the hand shapes switch at 0.5. */
export function interpolatePose(from: Pose, to: Pose, progress: number): Pose {
  return {
    turn: interpolateNumber(from.turn, to.turn, progress),
    headTurn: interpolateNumber(from.headTurn, to.headTurn, progress),
    headTilt: interpolateNumber(from.headTilt, to.headTilt, progress),
    lean: interpolateNumber(from.lean, to.lean, progress),
    face: pickNearer(from.face, to.face, progress),
    leftArm: interpolateArm(from.leftArm, to.leftArm, progress),
    rightArm: interpolateArm(from.rightArm, to.rightArm, progress),
    leftLeg: interpolateLeg(from.leftLeg, to.leftLeg, progress),
    rightLeg: interpolateLeg(from.rightLeg, to.rightLeg, progress),
  };
}
