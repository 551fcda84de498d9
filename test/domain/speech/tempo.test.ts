import {
  addTap,
  getNextBeatDelayMs,
  getTempoReading,
} from '../../../app/domain/speech/tempo';

function readTempo(touchTimesMs: number[], targetBpm = 120) {
  const tapTimesMs = touchTimesMs.reduce<number[]>(
    (taps, timeMs) => addTap(taps, timeMs),
    [],
  );
  return getTempoReading(tapTimesMs, targetBpm);
}

test('one tap gives no reading', () => {
  expect(readTempo([0])).toBeNull();
});

test('two taps 500 ms apart read 120 BPM', () => {
  expect(readTempo([0, 500])).toEqual({
    bpm: 120,
    deviationBpm: 0,
    pace: 'onBeat',
  });
});

test('the reading is the mean interval of the last four taps', () => {
  expect(readTempo([0, 2000, 2400, 3000, 3800])?.bpm).toBe(100);
});

test('ignores a touch within 150 ms of the last tap', () => {
  expect(readTempo([0, 149, 500])?.bpm).toBe(120);
});

test('a tap after 3 s starts a new reading', () => {
  expect(readTempo([0, 500, 3500])).toBeNull();
});

test.each([
  [94, 'slower'],
  [95, 'onBeat'],
  [105, 'onBeat'],
  [106, 'faster'],
])('%i BPM against a target of 100 is %s', (bpm, pace) => {
  expect(readTempo([0, 60_000 / bpm], 100)?.pace).toBe(pace);
});

test.each([
  ['a late timer', 1030, 470],
  ['an early timer', 998, 502],
  ['a stall of several beats', 3100, 400],
])('the next beat stays on the grid after %s', (_, elapsedMs, delayMs) => {
  expect(getNextBeatDelayMs(elapsedMs, 120)).toBe(delayMs);
});
