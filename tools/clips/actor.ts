/** A character with a list of timed moves. */
import type {Character} from '../rig/character';
import type {Face} from '../rig/face';
import {drawPose, getHipHeight} from '../rig/figure';
import {interpolateNumber, type Point} from '../rig/geometry';
import {drawArmHand} from '../rig/limbs';
import {
  createPose,
  LEFT,
  RIGHT,
  type Pose,
  type PoseOptions,
} from '../rig/pose';
import {drawFloorShadow} from '../rig/props/symbols';
import {placeGroup, type Markup} from '../rig/svg';
import {
  getEasedProgress,
  getEnvelope,
  getProgress,
  type Interval,
} from './easing';
import {blendPose, countSteps, createStridePose, easeWalk} from './motion';

/** Changes the pose options that it names. An option set to `undefined` returns to rest. */
export interface Move extends PoseOptions {
  atSec: number;
  /** By default, `DEFAULT_MOVE_SEC`, or the time that a walk takes at a calm pace. */
  durationSec?: number;
  walkToX?: number;
}

export interface ActorScript {
  character: Character;
  x: number;
  /** The y of the floor under the actor. A negative value is farther from the viewer. */
  floorY?: number;
  pose?: PoseOptions;
  /** In ascending order of `atSec`. */
  moves: Move[];
  /** The times at which the actor starts to say a few words. */
  speaksAtSec?: number[];
}

export interface ActorState {
  character: Character;
  pose: Pose;
  hips: Point;
  floorY: number;
}

/** Returns the state of an actor at a time. */
export type Actor = (timeSec: number) => ActorState;

/** A move with its defaults and the state before and after it filled in. */
interface Keyframe extends Interval {
  fromX: number;
  toX: number;
  options: PoseOptions;
}

const DEFAULT_MOVE_SEC = 0.8;
const STEP_SEC = 0.55;
const WALK_BLEND_SEC = 0.3;
const BLINK_PERIOD_SEC = 3.9;
const BLINK_SEC = 0.13;
const SPEECH_SEC = 1.2;
const SYLLABLE_SEC = 0.3;

function resolveKeyframes({
  character,
  x,
  pose = {},
  moves,
}: ActorScript): Keyframe[] {
  const keyframes: Keyframe[] = [];
  for (const {atSec, durationSec, walkToX, ...changes} of moves) {
    const {toX: fromX, options} = keyframes.at(-1) ?? {toX: x, options: pose};
    const toX = walkToX ?? fromX;
    const isWalk = toX !== fromX;
    const walkSec =
      countSteps(character, Math.abs(toX - fromX)) * STEP_SEC + WALK_BLEND_SEC;
    const heading = isWalk && {
      turn: Math.sign(toX - fromX),
      headTurn: undefined,
      headTilt: 0,
      lean: 0,
    };
    keyframes.push({
      atSec,
      durationSec: durationSec ?? (isWalk ? walkSec : DEFAULT_MOVE_SEC),
      fromX,
      toX,
      options: {...options, ...heading, ...changes},
    });
  }
  return keyframes;
}

function applyKeyframe(
  character: Character,
  pose: Pose,
  keyframe: Keyframe,
  timeSec: number,
): {pose: Pose; x: number} {
  const {atSec, fromX, toX, options} = keyframe;
  const endPose = createPose(character, options);
  if (toX === fromX) {
    const progress = getEasedProgress(keyframe, timeSec);
    return {
      x: toX,
      pose: progress === 1 ? endPose : blendPose(pose, endPose, progress),
    };
  }
  const progress = easeWalk(getProgress(keyframe, timeSec));
  const phase = (progress * countSteps(character, Math.abs(toX - fromX))) / 2;
  const stridePose = createStridePose(
    character,
    options,
    toX > fromX ? RIGHT : LEFT,
    phase,
  );
  const standingPose = timeSec < atSec + WALK_BLEND_SEC ? pose : endPose;
  return {
    x: interpolateNumber(fromX, toX, progress),
    pose: blendPose(
      standingPose,
      stridePose,
      getEnvelope(keyframe, timeSec, WALK_BLEND_SEC),
    ),
  };
}

/** Adds blinks and the mouth movement of speech to `face`. */
function animateFace(
  face: Face,
  {x, speaksAtSec = []}: ActorScript,
  timeSec: number,
): Face {
  // The offset depends on the start position, so that actors do not blink in unison.
  const blinkOffsetSec = 1 + ((Math.abs(x + 1000) / 170) % 2.5);
  const isBlinking =
    (timeSec + blinkOffsetSec) % BLINK_PERIOD_SEC < BLINK_SEC &&
    face.eyes !== 'smiling';
  const speechStartSec = speaksAtSec.find(
    startSec => timeSec >= startSec && timeSec < startSec + SPEECH_SEC,
  );
  const eyes = isBlinking ? 'closed' : face.eyes;
  if (speechStartSec === undefined) {
    return {...face, eyes};
  }
  const isMouthOpen =
    (timeSec - speechStartSec) % SYLLABLE_SEC < 0.6 * SYLLABLE_SEC;
  return {...face, eyes, mouth: isMouthOpen ? 'talk' : 'smile'};
}

export function createActor(script: ActorScript): Actor {
  const {character, floorY = 0} = script;
  const keyframes = resolveKeyframes(script);
  return timeSec => {
    const {pose, x} = keyframes
      .filter(({atSec}) => atSec <= timeSec)
      .reduce(
        (state, keyframe) =>
          applyKeyframe(character, state.pose, keyframe, timeSec),
        {
          pose: createPose(character, script.pose),
          x: script.x,
        },
      );
    return {
      character,
      pose: {...pose, face: animateFace(pose.face, script, timeSec)},
      hips: [x, floorY - getHipHeight(pose)],
      floorY,
    };
  };
}

export function drawActor({
  character,
  pose,
  hips: [x, y],
  floorY,
}: ActorState): Markup {
  return [
    drawFloorShadow(x, floorY - 2, 76),
    placeGroup({x, y}, drawPose(character, pose)),
  ];
}

/** Repaints the gripping hands of an actor, which go over the props that they hold. */
export function drawGrip({character, pose, hips: [x, y]}: ActorState): Markup {
  return placeGroup(
    {x, y},
    pose.leftArm.hand === 'grip' && drawArmHand(character, pose.leftArm, LEFT),
    pose.rightArm.hand === 'grip' &&
      drawArmHand(character, pose.rightArm, RIGHT),
  );
}
