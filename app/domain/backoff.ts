const MIN_DELAY_MS = 2_000;
const MAX_DELAY_MS = 5 * 60_000;

/**
 * The delay before a retry, from 2 s to 5 minutes.
 *
 * @param retryIndex 0 for the first retry. Each further one doubles the range.
 * @param jitter From 0 to 1: the position in that range.
 */
export function getRetryDelayMs(retryIndex: number, jitter: number): number {
  const lowerBoundMs = Math.min(
    MIN_DELAY_MS * 2 ** retryIndex,
    MAX_DELAY_MS / 2,
  );
  return Math.round(lowerBoundMs * (1 + jitter));
}
