import {
  findCue,
  getVideoExtension,
  isVideoTooLong,
} from '../../app/domain/videos';

test.each([
  [180, false],
  [180.4, false],
  [181, true],
])('a video of %d s is too long: %s', (durationSec, expected) => {
  expect(isVideoTooLong(durationSec)).toBe(expected);
});

test.each([
  [0, undefined],
  [1, 'first'],
  [4.9, 'first'],
  [60, 'second'],
])('the cue at %d s is %s', (positionSec, expectedText) => {
  const cues = [
    {startSec: 1, text: 'first'},
    {startSec: 5, text: 'second'},
  ];

  expect(findCue(cues, positionSec)?.text).toBe(expectedText);
});

test.each([
  ['file:///tmp/trim.A1.MOV', 'mov'],
  ['file:///tmp/clip.mp4', 'mp4'],
  ['content://media/video/12', 'mp4'],
])('%s is stored as %s', (uri, expectedExtension) => {
  expect(getVideoExtension(uri)).toBe(expectedExtension);
});
