/** Poses and sequences of moves that several clips use. */
import type {Character} from '../rig/character';
import {FACES} from '../rig/face';
import {LEFT, type ArmOptions, type PoseOptions, type Side} from '../rig/pose';
import {createWavingArm, mirrorArms} from '../rig/postures';
import type {Move} from './actor';

export const ARMS_AT_REST: PoseOptions = {
  leftArm: undefined,
  rightArm: undefined,
};
export const LEGS_STANDING: PoseOptions = {
  leftLeg: undefined,
  rightLeg: undefined,
};
export const HANDS_ON_DESK = mirrorArms({target: [26, -48], elbow: [72, -48]});
export const CHEERING: PoseOptions = {
  face: FACES.laughing,
  ...mirrorArms({target: [124, -170], elbow: [94, -108], hand: 'open'}),
};

export function getArmName(side: Side): 'leftArm' | 'rightArm' {
  return side === LEFT ? 'leftArm' : 'rightArm';
}

/** A hand that closes with its palm at (`x`, `y`) from the hips. */
export function gripAt(x: number, y: number): ArmOptions {
  return {target: [x, y], hand: 'grip', isBehind: false};
}

/** Alternates between `poses`, `count` moves in all, each lasting `durationSec`. */
export function repeatMoves(
  {
    atSec,
    durationSec,
    count,
  }: {atSec: number; durationSec: number; count: number},
  ...poses: PoseOptions[]
): Move[] {
  return Array.from({length: count}, (_, index) => ({
    atSec: atSec + index * durationSec,
    durationSec,
    ...poses[index % poses.length],
  }));
}

/** Raises one hand, waves it and lowers it, in 3.6 s. */
export function createWave(
  character: Character,
  side: Side,
  atSec: number,
): Move[] {
  const arm = getArmName(side);
  const createSwing = (swing: number) => ({
    [arm]: createWavingArm(character, side, side * swing),
  });
  return [
    {atSec, ...createSwing(2)},
    ...repeatMoves(
      {atSec: atSec + 0.8, durationSec: 0.33, count: 6},
      createSwing(0.4),
      createSwing(2),
    ),
    {atSec: atSec + 2.8, [arm]: undefined},
  ];
}
