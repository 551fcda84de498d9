/**
 * Poses. Every point is relative to the center of the hips, and "left" and "right" are the
 * viewer's. Angles are degrees clockwise from straight up.
 */
import {PROPORTIONS, type Character, type Proportions} from './character';
import {FACES, type Face} from './face';
import {
  getAngle,
  getDistance,
  interpolateNumber,
  movePoint,
  rotatePoint,
  type Point,
} from './geometry';
import {PALM_OFFSET, type HandShape} from './hand';
import {solveMiddleJoint} from './inverseKinematics';

export interface ArmOptions {
  /** The center of the palm. */
  target: Point;
  hand?: HandShape;
  /** Where the fingers point. By default they continue the forearm. */
  angle?: number;
  /** Moves the thumb to the other side of the hand. */
  isFlipped?: boolean;
  /** Overrides inverse kinematics. */
  elbow?: Point;
  /** Paints the arm behind the body. The default for the far arm of a side view. */
  isBehind?: boolean;
}

export interface LegOptions {
  /** The ankle. */
  target: Point;
  /** Overrides inverse kinematics. */
  knee?: Point;
  footAngle?: number;
}

export interface PoseOptions {
  /** 0 faces the viewer, 1 faces right and -1 faces left. */
  turn?: number;
  /** Defaults to `turn`. */
  headTurn?: number;
  headTilt?: number;
  /** Rotates the upper body about the hips. */
  lean?: number;
  face?: Face;
  leftArm?: ArmOptions;
  rightArm?: ArmOptions;
  leftLeg?: LegOptions;
  rightLeg?: LegOptions;
}

export interface ArmPose extends Required<ArmOptions> {
  shoulder: Point;
}

export interface LegPose extends Required<LegOptions> {
  hip: Point;
}

/** A pose with every joint solved. */
export interface Pose extends Required<PoseOptions> {
  leftArm: ArmPose;
  rightArm: ArmPose;
  leftLeg: LegPose;
  rightLeg: LegPose;
}

export const LEFT = -1;
export const RIGHT = 1;
export type Side = typeof LEFT | typeof RIGHT;

const SHOULDER_DROP = 26;
/** A hand close to its shoulder is mostly in front of it, so the arm appears this much shorter. */
const MIN_FORESHORTENING = 0.78;

function solveArm(
  body: Proportions,
  side: Side,
  turn: number,
  lean: number,
  options?: ArmOptions,
): ArmPose {
  const sideView = Math.abs(turn);
  const shoulderX =
    side * interpolateNumber(body.torsoHalfWidth - 9, 18, sideView);
  const shoulder = rotatePoint(
    [shoulderX, SHOULDER_DROP - body.torsoHeight],
    lean,
  );
  const palmOffset = PALM_OFFSET * body.handScale;
  const reach = body.upperArmLength + body.forearmLength + palmOffset;
  const restAngle = 180 - side * interpolateNumber(15, 4, sideView);
  const target = options?.target ?? movePoint(shoulder, restAngle, reach - 2);
  const foreshortening = interpolateNumber(
    MIN_FORESHORTENING,
    1,
    Math.min(1, getDistance(shoulder, target) / reach),
  );
  const elbow =
    options?.elbow ??
    solveMiddleJoint({
      root: shoulder,
      target,
      upperLength: body.upperArmLength * foreshortening,
      lowerLength: (body.forearmLength + palmOffset) * foreshortening,
      bendAngle:
        180 + interpolateNumber(-side * 40, Math.sign(turn) * 35, sideView),
    });
  return {
    shoulder,
    elbow,
    target,
    hand: options?.hand ?? 'relaxed',
    angle: options?.angle ?? getAngle(elbow, target),
    isFlipped: options?.isFlipped ?? false,
    isBehind: options?.isBehind ?? side * turn > 0.5,
  };
}

function solveLeg(
  body: Proportions,
  side: Side,
  turn: number,
  options?: LegOptions,
): LegPose {
  const sideView = Math.abs(turn);
  const hip: Point = [
    side *
      interpolateNumber(
        body.torsoHalfWidth - body.legWidth / 2 - 3,
        9,
        sideView,
      ),
    0,
  ];
  const target = options?.target ?? [hip[0] + side * 2, 2 * body.legBoneLength];
  const knee =
    options?.knee ??
    solveMiddleJoint({
      root: hip,
      target,
      upperLength: body.legBoneLength,
      lowerLength: body.legBoneLength,
      bendAngle: interpolateNumber(side * 15, Math.sign(turn) * 60, sideView),
    });
  return {hip, knee, target, footAngle: options?.footAngle ?? 0};
}

/** Solves a pose. Whatever `options` omits stands at rest and faces the viewer. */
export function createPose(
  character: Character,
  options: PoseOptions = {},
): Pose {
  const body = PROPORTIONS[character.age];
  const {
    turn = 0,
    headTurn = turn,
    headTilt = 0,
    lean = 0,
    face = FACES.content,
  } = options;
  return {
    turn,
    headTurn,
    headTilt,
    lean,
    face,
    leftArm: solveArm(body, LEFT, turn, lean, options.leftArm),
    rightArm: solveArm(body, RIGHT, turn, lean, options.rightArm),
    leftLeg: solveLeg(body, LEFT, turn, options.leftLeg),
    rightLeg: solveLeg(body, RIGHT, turn, options.rightLeg),
  };
}
