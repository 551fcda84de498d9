import {getRetryDelayMs} from '../../app/domain/backoff';

test('the first retry waits between 2 and 4 seconds', () => {
  expect([getRetryDelayMs(0, 0), getRetryDelayMs(0, 1)]).toEqual([2000, 4000]);
});

test('each retry doubles the delay', () => {
  expect([1, 2, 3].map(index => getRetryDelayMs(index, 0))).toEqual([
    4000, 8000, 16_000,
  ]);
});

test('the delay never exceeds 5 minutes, and keeps its jitter there', () => {
  expect([getRetryDelayMs(5000, 0), getRetryDelayMs(5000, 1)]).toEqual([
    150_000, 300_000,
  ]);
});
