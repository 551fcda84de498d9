import {
  initialLockState,
  PASSCODE_BLOCK_MS,
  recordFailedAttempt,
} from '../../app/domain/lock';

test.each([
  [4, 0],
  [5, PASSCODE_BLOCK_MS],
  [6, 0],
  [10, 2 * PASSCODE_BLOCK_MS],
])('failure number %i blocks entry for %i ms', (failedCount, expectedMs) => {
  const attempts = {...initialLockState.attempts, failedCount: failedCount - 1};

  expect(recordFailedAttempt(attempts, 0).blockedUntil).toBe(expectedMs);
});
