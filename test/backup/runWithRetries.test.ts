import {ApiError} from '../../app/services/api/errors';
import {runWithRetries} from '../../app/services/backup/runWithRetries';
import {FakeAppState, FakeNetwork} from '../fakes/fakeDevice';

beforeEach(() => {
  jest.useFakeTimers({now: 0});
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Starts a job that always fails, and collects the time of each attempt. */
function startFailingJob({retryAfterSeconds = 0, makesProgress = false} = {}) {
  const services = {network: new FakeNetwork(), appState: new FakeAppState()};
  const controller = new AbortController();
  const attemptTimes: number[] = [];
  const completion = runWithRetries(
    async resetBackoff => {
      attemptTimes.push(Date.now());
      if (makesProgress) {
        resetBackoff();
      }
      throw new ApiError('/backup/manifest', 503, '', retryAfterSeconds);
    },
    {services, signal: controller.signal, onWaiting() {}},
  );
  return {...services, controller, attemptTimes, completion};
}

test('the delay doubles after each failure', async () => {
  const {attemptTimes} = startFailingJob();

  await jest.advanceTimersByTimeAsync(14_000);

  expect(attemptTimes).toEqual([0, 2000, 6000, 14_000]);
});

test('an attempt that makes progress resets the delay', async () => {
  const {attemptTimes} = startFailingJob({makesProgress: true});

  await jest.advanceTimersByTimeAsync(6000);

  expect(attemptTimes).toEqual([0, 2000, 4000, 6000]);
});

test('a longer Retry-After replaces the delay', async () => {
  const {attemptTimes} = startFailingJob({retryAfterSeconds: 30});

  await jest.advanceTimersByTimeAsync(30_000);

  expect(attemptTimes).toEqual([0, 30_000]);
});

test('returning to the foreground retries at once', async () => {
  const {attemptTimes, appState} = startFailingJob();
  await jest.advanceTimersByTimeAsync(500);

  appState.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(attemptTimes).toEqual([0, 500]);
});

test('an abort ends the wait and leaves no timer', async () => {
  const {controller, completion} = startFailingJob();
  await jest.advanceTimersByTimeAsync(500);

  controller.abort();

  await expect(completion).rejects.toThrow('aborted');
  expect(jest.getTimerCount()).toBe(0);
});
