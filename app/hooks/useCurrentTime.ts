import {useEffect, useState} from 'react';

import {useServices} from '../context/ServicesContext';
import {useIsScreenActive} from './useIsScreenActive';

const TICK_INTERVAL_MS = 200;

/**
 * The time in epoch milliseconds. While `isTicking` is true and the screen is
 * active, the calling component renders five times a second: keep it small.
 */
export function useCurrentTime(isTicking: boolean): number {
  const {clock} = useServices();
  const [, setLastTickTime] = useState(0);
  const isEnabled = useIsScreenActive() && isTicking;

  useEffect(() => {
    if (isEnabled) {
      const interval = setInterval(
        () => setLastTickTime(clock.now()),
        TICK_INTERVAL_MS,
      );
      return () => clearInterval(interval);
    }
  }, [clock, isEnabled]);

  return clock.now();
}
