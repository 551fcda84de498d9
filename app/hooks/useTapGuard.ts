import {useCallback, useRef} from 'react';

import {useServices} from '../context/ServicesContext';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Returns `acceptTap(key)`, which is false when the last accepted tap had the
 * same `key` and came at most `intervalMs` ago.
 */
export function useTapGuard(intervalMs = DOUBLE_TAP_INTERVAL_MS) {
  const {clock} = useServices();
  const lastTap = useRef<{key: string; time: number} | null>(null);

  return useCallback(
    (key = '') => {
      const time = clock.now();
      if (
        lastTap.current?.key === key &&
        Math.abs(time - lastTap.current.time) <= intervalMs
      ) {
        return false;
      }
      lastTap.current = {key, time};
      return true;
    },
    [clock, intervalMs],
  );
}
