import * as fc from 'fast-check';

import {joinSamples} from '../../../app/domain/audio/level';
import {computeBarHeights} from '../../../app/domain/speech/envelope';
import {
  compareEnvelopes,
  computeVoiceFeatures,
  findDifferenceSegments,
  trimSilence,
} from '../../../app/domain/speech/voiceMatch';
import {
  createNoise,
  createPhrase,
  createSilence,
  createTone,
  createVowel,
  SAMPLE_RATE,
} from '../../support/signals';

function createSyllables(levelsDb: number[], durationS = 0.4): Float32Array {
  return createPhrase(
    levelsDb.map(levelDb => ({f0Hz: 200, levelDb, durationS})),
  );
}

const TEACHER = createSyllables([-20, -20, -20]);

const toAudio = (samples: Float32Array) => ({samples, sampleRate: SAMPLE_RATE});

describe('findDifferenceSegments', () => {
  test.each([
    ['the same clip', TEACHER],
    ['a later start', joinSamples([createSilence({durationS: 0.7}), TEACHER])],
    ['a quieter voice', createSyllables([-35, -35, -35])],
    ['a slower pace', createSyllables([-20, -20, -20], 0.8)],
    [
      'a tap on the screen after the speech',
      joinSamples([
        TEACHER,
        createSilence(),
        createNoise('white', {durationS: 0.02}),
      ]),
    ],
    ['a silent clip', createSilence()],
  ])('finds no difference for %s', (_, student) => {
    expect(findDifferenceSegments(TEACHER, student, SAMPLE_RATE)).toEqual([]);
  });

  test('finds the syllable that the student said more softly', () => {
    const student = createSyllables([-20, -32, -20]);

    expect(findDifferenceSegments(TEACHER, student, SAMPLE_RATE)).toEqual([
      {startRatio: expect.closeTo(0.38, 1), endRatio: expect.closeTo(0.62, 1)},
    ]);
  });
});

describe('compareEnvelopes', () => {
  const envelope = fc.array(fc.double({min: 0, max: 1, noNaN: true}), {
    minLength: 3,
  });

  test('a difference of exactly 0.25 is not highlighted', () => {
    expect(compareEnvelopes([1, 1, 1, 1], [1, 0.75, 0.74, 1])).toEqual([
      {startRatio: 0.5, endRatio: 0.75},
    ]);
  });

  test('the order of the clips does not matter', () => {
    fc.assert(
      fc.property(envelope, envelope, (a, b) => {
        expect(compareEnvelopes(a, b)).toEqual(compareEnvelopes(b, a));
      }),
      {seed: 1},
    );
  });

  test('segments are ordered, disjoint and within 0 to 1', () => {
    fc.assert(
      fc.property(envelope, envelope, (a, b) =>
        compareEnvelopes(a, b)
          .flatMap(({startRatio, endRatio}) => [startRatio, endRatio])
          .every(
            (ratio, index, ratios) =>
              ratio >= 0 && ratio <= 1 && ratio > (ratios[index - 1] ?? -1),
          ),
      ),
      {seed: 1},
    );
  });
});

describe('trimSilence', () => {
  test('keeps 300 ms on each side of the speech', () => {
    const samples = joinSamples([
      createSilence(),
      createTone(200),
      createSilence(),
    ]);

    expect(trimSilence(toAudio(samples))?.samples.length).toBe(
      1.6 * SAMPLE_RATE,
    );
  });

  test.each([
    ['an empty clip', new Float32Array(0)],
    ['digital silence', createSilence()],
    ['a quiet room', createNoise('pink', {levelDb: -65})],
  ])('returns null for %s', (_, samples) => {
    expect(trimSilence(toAudio(samples))).toBeNull();
  });
});

describe('computeVoiceFeatures', () => {
  test('times the speech without the silence around it', () => {
    const samples = joinSamples([
      createSilence({durationS: 0.3}),
      createTone(200),
      createSilence(),
    ]);

    expect(computeVoiceFeatures(toAudio(samples))).toMatchObject({
      startMs: 300,
      durationMs: 1000,
    });
  });

  test('an adult and a child with the same intonation get the same contour', () => {
    const [adult, child] = [110, 300].map(
      f0Hz =>
        computeVoiceFeatures(toAudio(createVowel(f0Hz, {endHz: 1.5 * f0Hz})))
          ?.contour,
    );

    expect(adult?.[45].semitones).toBeCloseTo(2.6, 0);
    expect(child?.[45].semitones).toBeCloseTo(2.6, 0);
  });
});

test('a bar shows the highest value of its span', () => {
  expect(computeBarHeights([0, 1, 0, 0.5, 0, 0], 2)).toEqual([1, 0.5]);
});
