import type {VoiceFrame} from '../../../app/domain/speech/analyzer';
import {
  buildIntensityPaths,
  buildPitchPath,
} from '../../../app/domain/speech/chartPaths';
import {
  appendFrames,
  getCurrentPitchHz,
  VISIBLE_TILE_COUNT,
} from '../../../app/domain/speech/chartTiles';
import {ROW_COUNT} from '../../../app/domain/speech/spectrogram';

function createFrames(pitchesHz: number[]): VoiceFrame[] {
  return pitchesHz.map(f0Hz => ({
    timeS: 0,
    f0Hz,
    intensities: new Uint8Array(ROW_COUNT),
  }));
}

function createSteadyFrames(frameCount: number, f0Hz = 200): VoiceFrame[] {
  return createFrames(new Array(frameCount).fill(f0Hz));
}

test('groups frames into tiles of ten', () => {
  const tiles = appendFrames([], createSteadyFrames(23));

  expect(tiles.map(tile => tile.frames.length)).toEqual([10, 10, 3]);
});

test('a full tile keeps its identity, so that it is not redrawn', () => {
  const tiles = appendFrames([], createSteadyFrames(13));

  expect(appendFrames(tiles, createSteadyFrames(20))[0]).toBe(tiles[0]);
});

test('keeps only the visible tiles of ten minutes of frames', () => {
  const tiles = appendFrames([], createSteadyFrames(10 * 60 * 50));

  expect(tiles).toHaveLength(VISIBLE_TILE_COUNT + 1);
});

test('the current pitch ignores unvoiced frames and outliers', () => {
  const tiles = appendFrames(
    [],
    createFrames([0, 0, 0, 0, 0, 0, 0, 200, 210, 420]),
  );

  expect(getCurrentPitchHz(tiles)).toBe(210);
});

test('the current pitch is 0 in a pause', () => {
  expect(getCurrentPitchHz(appendFrames([], createSteadyFrames(10, 0)))).toBe(
    0,
  );
});

test('adjacent rows of one intensity merge into one rectangle', () => {
  const frames = createFrames([0]);
  frames[0].intensities.fill(2, 10, 13);

  expect(buildIntensityPaths(appendFrames([], frames)[0])).toEqual([
    '',
    'M0 51.5h1v3h-1z',
    '',
    '',
  ]);
});

test('a higher pitch is drawn higher', () => {
  const [tile] = appendFrames([], createFrames([200, 250]));

  expect(buildPitchPath(tile, 2, 100)).toBe('M1.0 80.0h0L3.0 75.0');
});

test.each([
  ['an unvoiced frame', [200, 0, 200]],
  ['an octave jump', [200, 400]],
])('the pitch line breaks at %s', (_, pitchesHz) => {
  const [tile] = appendFrames([], createFrames(pitchesHz));

  expect(buildPitchPath(tile, 2, 100)).not.toContain('L');
});

test('the pitch line continues from the previous tile', () => {
  const [, tile] = appendFrames([], createSteadyFrames(11));

  expect(buildPitchPath(tile, 2, 100)).toMatch(/L-1\.0 80\.0L1\.0 80\.0$/);
});
