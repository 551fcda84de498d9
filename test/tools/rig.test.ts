import {SAM, TEACHER} from '../../tools/rig/cast';
import {FACES} from '../../tools/rig/face';
import {getHipHeight} from '../../tools/rig/figure';
import {
  getDistance,
  interpolateAngle,
  movePoint,
  type Point,
} from '../../tools/rig/geometry';
import {interpolatePose} from '../../tools/rig/interpolation';
import {solveMiddleJoint} from '../../tools/rig/inverseKinematics';
import {createPose, RIGHT} from '../../tools/rig/pose';
import {
  createSittingPosture,
  createWalkingPosture,
} from '../../tools/rig/postures';

const ROOT: Point = [0, 0];
const CHAIN = {root: ROOT, upperLength: 50, lowerLength: 50, bendAngle: 90};

describe('solveMiddleJoint', () => {
  it('keeps both bone lengths for a target within reach', () => {
    const target: Point = [0, 60];
    const joint = solveMiddleJoint({...CHAIN, target});
    expect(getDistance(ROOT, joint)).toBeCloseTo(50);
    expect(getDistance(joint, target)).toBeCloseTo(50);
  });

  it('bends toward bendAngle', () => {
    const [jointX] = solveMiddleJoint({
      ...CHAIN,
      target: [0, 60],
      bendAngle: -90,
    });
    expect(jointX).toBeCloseTo(-40);
  });

  it('straightens toward a target beyond reach', () => {
    expect(solveMiddleJoint({...CHAIN, target: [0, 200]})).toEqual([0, 100]);
  });

  it('returns a finite joint for a target on the root', () => {
    const joint = solveMiddleJoint({...CHAIN, target: ROOT});
    expect(getDistance(ROOT, joint)).toBeCloseTo(50);
  });

  it('never flips the joint while the target circles the root', () => {
    const joints = Array.from({length: 361}, (_, angle) =>
      solveMiddleJoint({...CHAIN, target: movePoint(ROOT, angle, 60)}),
    );
    const displacements = joints
      .slice(1)
      .map((joint, index) => getDistance(joints[index], joint));
    expect(Math.max(...displacements)).toBeLessThan(3);
  });
});

describe('interpolateAngle', () => {
  it('takes the shorter arc', () => {
    expect(interpolateAngle(170, -170, 0.5)).toBe(180);
  });
});

describe('interpolatePose', () => {
  const from = createPose(SAM, {face: FACES.sad, rightArm: {target: [60, 0]}});
  const to = createPose(SAM, {
    face: FACES.happy,
    rightArm: {target: [100, -200]},
  });

  it('returns the first pose at progress 0', () => {
    expect(interpolatePose(from, to, 0)).toEqual(from);
  });

  it('moves a hand along the line between its targets', () => {
    expect(interpolatePose(from, to, 0.5).rightArm.target).toEqual([80, -100]);
  });

  it('switches the face at progress 0.5', () => {
    expect(interpolatePose(from, to, 0.49).face).toBe(FACES.sad);
    expect(interpolatePose(from, to, 0.5).face).toBe(FACES.happy);
  });
});

describe('postures', () => {
  it('lowers the hips of a seated figure', () => {
    const seatedHeight = getHipHeight(
      createPose(TEACHER, createSittingPosture(TEACHER)),
    );
    expect(seatedHeight).toBeLessThan(getHipHeight(createPose(TEACHER)));
  });

  it('repeats a walk after one cycle', () => {
    const getAnkle = (phase: number) =>
      createPose(SAM, createWalkingPosture(SAM, RIGHT, phase)).leftLeg.target;
    expect(getDistance(getAnkle(0.3), getAnkle(1.3))).toBeCloseTo(0);
  });
});
