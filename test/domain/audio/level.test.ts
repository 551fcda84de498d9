import {
  joinSamples,
  measureLevelDb,
  normalizePeak,
  SILENCE_DB,
} from '../../../app/domain/audio/level';

test('a full-scale sine wave reads -3 dBFS', () => {
  expect(measureLevelDb(Float32Array.of(0, 1, 0, -1))).toBeCloseTo(-3.01);
});

test('digital silence reads a finite level', () => {
  expect(measureLevelDb(new Float32Array(10))).toBe(SILENCE_DB);
});

test('an empty buffer reads as silence', () => {
  expect(measureLevelDb(new Float32Array(0))).toBe(SILENCE_DB);
});

test('joins buffers in order', () => {
  const joined = joinSamples([Float32Array.of(1, 2), Float32Array.of(3)]);

  expect([...joined]).toEqual([1, 2, 3]);
});

test('a quiet recording is raised to just under full scale', () => {
  expect(normalizePeak(Float32Array.of(0.05, -0.1))[1]).toBeCloseTo(-0.9);
});

test('near silence is raised by no more than 24 dB', () => {
  expect(normalizePeak(Float32Array.of(0.001))[0]).toBeCloseTo(0.016);
});
