import {measureLevelDb} from '../../../app/domain/audio/level';
import {Decimator} from '../../../app/domain/speech/decimator';
import {createTone} from '../../support/signals';

const INPUT_LEVEL_DB = -10;

/** The gain for a tone, after the filter has settled. */
function measureGainDb(frequencyHz: number, sampleRate: number): number {
  const {samples} = new Decimator(sampleRate).decimate(
    createTone(frequencyHz, {
      sampleRate,
      durationS: 0.15,
      levelDb: INPUT_LEVEL_DB,
    }),
  );
  return (
    measureLevelDb(Float32Array.from(samples.subarray(200))) - INPUT_LEVEL_DB
  );
}

describe.each([16_000, 44_100, 48_000])('at %i Hz', sampleRate => {
  test.each([150, 400, 1000])('passes %i Hz within 1 dB', frequencyHz => {
    expect(Math.abs(measureGainDb(frequencyHz, sampleRate))).toBeLessThan(1);
  });

  test('attenuates every frequency that aliases into the chart by 50 dB', () => {
    const gainsDb: number[] = [];
    for (let hz = 3000; hz < sampleRate / 2; hz += 170) {
      gainsDb.push(measureGainDb(hz, sampleRate));
    }

    expect(Math.max(...gainsDb)).toBeLessThan(-50);
  });
});

test('removes a DC offset', () => {
  const {samples} = new Decimator(16_000).decimate(
    new Float32Array(16_000).fill(0.5),
  );

  expect(samples.at(-1)).toBeCloseTo(0, 6);
});

test('rejects a sample rate below 8 kHz', () => {
  expect(() => new Decimator(4000)).toThrow('got 4000');
});
