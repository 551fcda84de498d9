import {joinSamples} from '../../../app/domain/audio/level';
import {trackPitch, type PitchPoint} from '../../../app/domain/speech/pitch';
import {
  createNoise,
  createSilence,
  createTone,
  createVowel,
  mixSignals,
  SAMPLE_RATE,
} from '../../support/signals';

/** The largest relative error, without the 100 ms at each end. */
function measureMaxError(
  points: PitchPoint[],
  getExpectedHz: (timeS: number) => number,
): number {
  return Math.max(
    ...points
      .slice(5, -5)
      .map(({timeS, f0Hz}) => Math.abs(f0Hz / getExpectedHz(timeS) - 1)),
  );
}

function listVoicedPoints(samples: Float32Array): PitchPoint[] {
  return trackPitch(samples, SAMPLE_RATE).filter(point => point.f0Hz > 0);
}

test.each([70, 110, 220, 300, 440, 620, 800])(
  'tracks a vowel at %i Hz within 1%%',
  f0Hz => {
    const points = trackPitch(createVowel(f0Hz), SAMPLE_RATE);

    expect(measureMaxError(points, () => f0Hz)).toBeLessThan(0.01);
  },
);

test.each([100, 440, 730, 890, 990])(
  'tracks a tone at %i Hz within 1%%',
  f0Hz => {
    const points = trackPitch(createTone(f0Hz), SAMPLE_RATE);

    expect(measureMaxError(points, () => f0Hz)).toBeLessThan(0.01);
  },
);

test.each([8000, 22_050, 44_100, 48_000])(
  'tracks a vowel sampled at %i Hz',
  sampleRate => {
    const points = trackPitch(createVowel(250, {sampleRate}), sampleRate);

    expect(measureMaxError(points, () => 250)).toBeLessThan(0.01);
  },
);

test('follows a glide over two octaves', () => {
  const points = trackPitch(createVowel(150, {endHz: 600}), SAMPLE_RATE);

  expect(measureMaxError(points, timeS => 150 + 450 * timeS)).toBeLessThan(
    0.02,
  );
});

test('finds a missing fundamental', () => {
  const points = trackPitch(createVowel(120, {firstHarmonic: 2}), SAMPLE_RATE);

  expect(measureMaxError(points, () => 120)).toBeLessThan(0.01);
});

test('tracks a vowel 5 dB above pink noise', () => {
  const samples = mixSignals(
    createVowel(250),
    createNoise('pink', {levelDb: -25}),
  );

  expect(
    measureMaxError(trackPitch(samples, SAMPLE_RATE), () => 250),
  ).toBeLessThan(0.03);
});

test('tracks a quiet vowel', () => {
  const points = trackPitch(createVowel(250, {levelDb: -58}), SAMPLE_RATE);

  expect(measureMaxError(points, () => 250)).toBeLessThan(0.01);
});

test('keeps tracking a note that is held for ten seconds', () => {
  const points = trackPitch(createVowel(300, {durationS: 10}), SAMPLE_RATE);

  expect(measureMaxError(points, () => 300)).toBeLessThan(0.01);
});

test('tracks a quiet vowel right after a loud clap', () => {
  const samples = joinSamples([
    createNoise('white', {durationS: 0.05, levelDb: -5}),
    createVowel(250, {levelDb: -45}),
  ]);

  expect(
    measureMaxError(trackPitch(samples, SAMPLE_RATE), () => 250),
  ).toBeLessThan(0.01);
});

test('places the start and the end of a vowel within 30 ms', () => {
  const voiced = listVoicedPoints(
    joinSamples([createSilence(), createVowel(200), createSilence()]),
  );

  expect(Math.abs(voiced[0].timeS - 1)).toBeLessThan(0.03);
  expect(Math.abs(voiced[voiced.length - 1].timeS - 2)).toBeLessThan(0.03);
});

test.each(['white', 'pink', 'brown'] as const)(
  '%s noise gives no pitch',
  color => {
    expect(listVoicedPoints(createNoise(color, {durationS: 20}))).toEqual([]);
  },
);

test('noise that starts after silence gives no pitch', () => {
  const samples = joinSamples([
    createSilence(),
    createNoise('pink', {durationS: 5}),
  ]);

  expect(listVoicedPoints(samples)).toEqual([]);
});

test('silence gives no pitch', () => {
  expect(listVoicedPoints(createSilence())).toEqual([]);
});

test('returns 50 points a second', () => {
  expect(trackPitch(createSilence(), SAMPLE_RATE)).toHaveLength(50);
});

test('returns no points for an empty clip', () => {
  expect(trackPitch(new Float32Array(0), SAMPLE_RATE)).toEqual([]);
});
