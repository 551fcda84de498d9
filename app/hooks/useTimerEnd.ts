import {useEffect, useEffectEvent} from 'react';

import {useServices} from '../context/ServicesContext';
import type {TimerPhase} from '../domain/timer';
import {useIsForeground} from './useIsForeground';

/** Short timeouts keep a long timer in step with the clock. */
const MAX_TIMEOUT_MS = 1000;

/**
 * Calls `onEnd` when a running timer reaches zero. `wasMissed` is true if that
 * happened while the app was in the background or not running.
 */
export function useTimerEnd(
  phase: TimerPhase,
  onEnd: (wasMissed: boolean) => void,
): void {
  const {clock} = useServices();
  const isForeground = useIsForeground();
  const handleEnd = useEffectEvent(onEnd);
  const endsAt = phase.status === 'running' ? phase.endsAt : null;

  useEffect(() => {
    if (endsAt === null || !isForeground) {
      return;
    }
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const checkTime = (isFirstCheck: boolean) => {
      const remainingMs = endsAt - clock.now();
      if (remainingMs <= 0) {
        handleEnd(isFirstCheck);
      } else {
        timeout = setTimeout(
          () => checkTime(false),
          Math.min(remainingMs, MAX_TIMEOUT_MS),
        );
      }
    };
    checkTime(true);
    return () => clearTimeout(timeout);
  }, [clock, endsAt, isForeground]);
}
