import * as fc from 'fast-check';

import {VoiceAnalyzer} from '../../../app/domain/speech/analyzer';
import {MAX_INTENSITY} from '../../../app/domain/speech/spectrogram';
import {
  createNoise,
  createTone,
  createVowel,
  SAMPLE_RATE,
  splitSamples,
} from '../../support/signals';

function analyzeLastColumn(samples: Float32Array): number[] {
  const frames = new VoiceAnalyzer(SAMPLE_RATE).push(samples);
  return [...frames[frames.length - 1].intensities];
}

test('the frames do not depend on the buffer length', () => {
  const samples = createVowel(200, {
    endHz: 300,
    sampleRate: 44_100,
    durationS: 0.3,
  });
  const expected = new VoiceAnalyzer(44_100).push(samples);

  fc.assert(
    fc.property(fc.integer({min: 1, max: 5000}), bufferLength => {
      const analyzer = new VoiceAnalyzer(44_100);
      const frames = splitSamples(samples, bufferLength).flatMap(buffer =>
        analyzer.push(buffer),
      );
      expect(frames).toEqual(expected);
    }),
    {seed: 1, numRuns: 25},
  );
});

test('a frame is returned within 100 ms of its sound', () => {
  const frames = new VoiceAnalyzer(SAMPLE_RATE).push(
    createVowel(200, {durationS: 1}),
  );

  expect(1 - frames[frames.length - 1].timeS).toBeLessThanOrEqual(0.1);
});

test('a 500 Hz tone has the highest intensity in the middle row', () => {
  expect(analyzeLastColumn(createTone(500))[32]).toBe(MAX_INTENSITY);
});

test('a 500 Hz tone leaves the rows away from it blank', () => {
  const column = analyzeLastColumn(createTone(500));

  expect(Math.max(...column.slice(0, 30), ...column.slice(35))).toBe(0);
});

test('a quiet room leaves the chart blank', () => {
  expect(
    Math.max(...analyzeLastColumn(createNoise('pink', {levelDb: -65}))),
  ).toBe(0);
});

test('a loud tone above the chart leaves it blank', () => {
  expect(Math.max(...analyzeLastColumn(createTone(3500, {levelDb: -15})))).toBe(
    0,
  );
});
