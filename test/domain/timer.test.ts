import * as fc from 'fast-check';

import {formatCountdown} from '../../app/domain/duration';
import {
  createPausedPhase,
  createRunningPhase,
  getRemainingMs,
  initialTimerState,
} from '../../app/domain/timer';

function createRunningTimer(durationSec, now) {
  return {
    configuration: {...initialTimerState.configuration, durationSec},
    phase: createRunningPhase(durationSec * 1000, now),
  };
}

test('the time left is the duration less the time spent running, however often it is paused', () => {
  const intervals = fc.array(
    fc.record({runningMs: fc.nat(100_000), pausedMs: fc.nat(100_000_000)}),
  );

  fc.assert(
    fc.property(
      fc.integer({min: 1, max: 86_399}),
      intervals,
      (durationSec, history) => {
        let now = 0;
        let timer = createRunningTimer(durationSec, now);
        for (const {runningMs, pausedMs} of history) {
          now += runningMs;
          timer = {...timer, phase: createPausedPhase(timer, now)};
          now += pausedMs;
          timer = {
            ...timer,
            phase: createRunningPhase(getRemainingMs(timer, now), now),
          };
        }

        const totalRunningMs = history.reduce(
          (sum, {runningMs}) => sum + runningMs,
          0,
        );
        expect(getRemainingMs(timer, now)).toBe(
          Math.max(0, durationSec * 1000 - totalRunningMs),
        );
      },
    ),
    {seed: 1},
  );
});

test('pausing at zero finishes the timer', () => {
  expect(createPausedPhase(createRunningTimer(10, 0), 10_000)).toEqual({
    status: 'finished',
  });
});

test('a clock that is set back never shows more than the duration', () => {
  expect(getRemainingMs(createRunningTimer(10, 60_000), 0)).toBe(10_000);
});

test.each([
  [1, '00:01'],
  [3599, '59:59'],
  [3600, '1:00:00'],
  [86_399, '23:59:59'],
])('%i seconds is written %s', (totalSec, expected) => {
  expect(formatCountdown(totalSec)).toBe(expected);
});
