import {getRetryDelayMs} from '../../domain/backoff';
import {ApiError, isTransientError} from '../api/errors';
import type {Services} from '../Services';
import {assertNotAborted} from '../shareFile/transferProgress';

type RetryServices = Pick<Services, 'network' | 'appState'>;

interface RetryOptions {
  services: RetryServices;
  signal: AbortSignal;
  onWaiting(isOnline: boolean): void;
}

/** Ends early when the connection returns, the app comes forward or `signal` aborts. */
function waitForRetry(
  {network, appState}: RetryServices,
  delayMs: number,
  signal: AbortSignal,
): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(endWait, delayMs);
    const subscriptions = [
      network.subscribe(isOnline => isOnline && endWait()),
      appState.subscribe(isForeground => isForeground && endWait()),
    ];
    signal.addEventListener('abort', endWait);

    function endWait() {
      clearTimeout(timer);
      subscriptions.forEach(unsubscribe => unsubscribe());
      signal.removeEventListener('abort', endWait);
      resolve();
    }
  });
}

/**
 * Repeats `runAttempt` after each transient error, without limit. An attempt
 * that makes progress calls `resetBackoff`, so that a long job on an unsteady
 * connection does not slow down.
 */
export async function runWithRetries(
  runAttempt: (resetBackoff: () => void) => Promise<void>,
  {services, signal, onWaiting}: RetryOptions,
): Promise<void> {
  let retryIndex = 0;

  for (;;) {
    try {
      return await runAttempt(() => (retryIndex = 0));
    } catch (error) {
      if (!isTransientError(error)) {
        throw error;
      }
      const isOnline = await services.network.isOnline();
      assertNotAborted(signal);
      onWaiting(isOnline);
      const delayMs = Math.max(
        getRetryDelayMs(retryIndex++, Math.random()),
        error instanceof ApiError ? error.retryAfterMs : 0,
      );
      await waitForRetry(services, delayMs, signal);
      assertNotAborted(signal);
    }
  }
}
