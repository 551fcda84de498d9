import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import {bundledClips} from '../../app/content/bundledClips';
import {getStarterImage} from '../../app/content/starterImages';
import {clips as timelines} from '../../tools/clips';

const CLIP_DIRECTORY = path.join(__dirname, '../../assets/clips');
const MAX_BYTES_PER_SECOND = 20_000;
/** Long enough to read a caption, or to hear it spoken. */
const MIN_CUE_SEC = 3;

/** Reads the duration from the movie header box (`mvhd`, version 0) of an MP4 file. */
function readDurationSec(video: Buffer): number {
  const boxOffset = video.indexOf('mvhd');
  const timescale = video.readUInt32BE(boxOffset + 16);
  return video.readUInt32BE(boxOffset + 20) / timescale;
}

test('bundles ten clips with distinct ids', () => {
  expect(new Set(bundledClips.map(({id}) => id)).size).toBe(10);
});

test('gives no clip the id of a starter image', () => {
  expect(bundledClips.filter(({id}) => getStarterImage(id))).toEqual([]);
});

test('gives every clip a video and a poster of its own', () => {
  const assetIds = bundledClips.flatMap(({source, poster}) => [source, poster]);

  expect(new Set(assetIds).size).toBe(2 * bundledClips.length);
});

test('has the titles, durations and cues of the timelines', () => {
  const expected = timelines.map(({id, title, durationSec, cues}) => ({
    id,
    title,
    durationSec,
    cues,
  }));

  expect(bundledClips).toMatchObject(expected);
});

describe.each(bundledClips)('the clip "$title"', ({id, durationSec, cues}) => {
  const videoPath = path.join(CLIP_DIRECTORY, `${id}.mp4`);

  test('lasts 20 to 30 seconds', () => {
    expect(durationSec).toBeGreaterThanOrEqual(20);
    expect(durationSec).toBeLessThanOrEqual(30);
  });

  test('has a video of the stated duration', () => {
    expect(readDurationSec(readFileSync(videoPath))).toBeCloseTo(durationSec);
  });

  test('has 4 to 6 steps', () => {
    expect(cues.length).toBeGreaterThanOrEqual(4);
    expect(cues.length).toBeLessThanOrEqual(6);
  });

  test('has a caption from the first frame', () => {
    expect(cues[0].startSec).toBe(0);
  });

  test('shows the captions in order, each for at least 3 seconds', () => {
    const lengthsSec = cues.map(
      ({startSec}, index) =>
        (cues[index + 1]?.startSec ?? durationSec) - startSec,
    );

    expect(Math.min(...lengthsSec)).toBeGreaterThanOrEqual(MIN_CUE_SEC);
  });

  test('takes at most 20 kB a second', () => {
    expect(statSync(videoPath).size / durationSec).toBeLessThanOrEqual(
      MAX_BYTES_PER_SECOND,
    );
  });

  test('stores its index before its frames, for a fast start', () => {
    const video = readFileSync(videoPath);

    expect(video.indexOf('moov')).toBeLessThan(video.indexOf('mdat'));
  });

  test('has a 16:9 poster', async () => {
    const {width, height} = await sharp(
      path.join(CLIP_DIRECTORY, `${id}.webp`),
    ).metadata();

    expect(width / height).toBeCloseTo(16 / 9);
  });
});
