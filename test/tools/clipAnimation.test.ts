import {clips} from '../../tools/clips';
import {createActor} from '../../tools/clips/actor';
import {renderFrameSvg} from '../../tools/clips/frame';
import {createTrack, followHand, restAt} from '../../tools/clips/track';
import {SAM} from '../../tools/rig/cast';
import {getDistance} from '../../tools/rig/geometry';
import {getWalkCycleLength} from '../../tools/rig/postures';

const FRAME_SEC = 1 / 24;

function listTimes(durationSec: number, intervalSec: number): number[] {
  return Array.from(
    {length: Math.floor(durationSec / intervalSec)},
    (_, index) => index * intervalSec,
  );
}

describe('a walking actor', () => {
  const distance = 2 * getWalkCycleLength(SAM);
  const walker = createActor({
    character: SAM,
    x: 0,
    moves: [{atSec: 1, durationSec: 4, walkToX: distance}],
  });

  it('stays in position until the walk starts', () => {
    expect(walker(0.9).hips[0]).toBe(0);
  });

  it('ends at the destination, facing the direction of travel', () => {
    const {hips, pose} = walker(6);

    expect(hips[0]).toBe(distance);
    expect(pose.turn).toBe(1);
  });

  it('does not slide the planted foot', () => {
    const getAnkleX = (timeSec: number) => {
      const {hips, pose} = walker(timeSec);
      return hips[0] + pose.leftLeg.target[0];
    };

    expect(getAnkleX(3.3)).toBeCloseTo(getAnkleX(2.7));
  });
});

describe('an actor with overlapping moves', () => {
  const actor = createActor({
    character: SAM,
    x: 0,
    moves: [
      {atSec: 0, durationSec: 1, rightArm: {target: [140, -100]}},
      {atSec: 0.5, durationSec: 1, rightArm: {target: [110, -220]}},
    ],
  });
  const getPalm = (timeSec: number) => actor(timeSec).pose.rightArm.target;

  it('moves the hand without a jump between frames', () => {
    const frameDistances = listTimes(2, FRAME_SEC).map(timeSec =>
      getDistance(getPalm(timeSec), getPalm(timeSec + FRAME_SEC)),
    );

    expect(Math.max(...frameDistances)).toBeLessThan(20);
  });

  it('ends in the pose of the last move', () => {
    expect(getPalm(2)).toEqual([110, -220]);
  });
});

describe('a track', () => {
  it('follows the hand that it is transferred to', () => {
    const actor = createActor({
      character: SAM,
      x: 100,
      pose: {rightArm: {target: [80, -60]}},
      moves: [],
    });
    const track = createTrack(restAt(0, 0), [
      {atSec: 1, to: followHand(actor, 'rightArm', [10, 0])},
    ]);

    expect(track(2)).toEqual({x: 190, y: -200});
  });

  it('peaks at the arc height in the middle of a throw', () => {
    const track = createTrack(restAt(0, 0), [
      {atSec: 0, durationSec: 2, arcHeight: 90, to: restAt(200, 0)},
    ]);

    expect(track(1)).toEqual({x: 100, y: -90});
  });
});

it.each(clips)('"$title" has no missing coordinate or color', clip => {
  const invalidTimes = listTimes(clip.durationSec, 0.5).filter(timeSec =>
    /NaN|undefined/.test(renderFrameSvg(clip, timeSec)),
  );

  expect(invalidTimes).toEqual([]);
});
