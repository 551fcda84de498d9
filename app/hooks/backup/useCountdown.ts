import {useEffect, useState} from 'react';

import {useServices} from '../../context/ServicesContext';

const TICK_INTERVAL_MS = 250;

/** Counts whole seconds down to 0 by the clock, so time in the background counts too. */
export function useCountdown() {
  const {clock} = useServices();
  const [endsAt, setEndsAt] = useState(0);
  const [remainingSeconds, setRemainingSeconds] = useState(0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (isRunning) {
      const interval = setInterval(
        () => setRemainingSeconds(toWholeSeconds(endsAt - clock.now())),
        TICK_INTERVAL_MS,
      );
      return () => clearInterval(interval);
    }
  }, [clock, endsAt, isRunning]);

  function startCountdown(durationMs: number) {
    setEndsAt(clock.now() + durationMs);
    setRemainingSeconds(toWholeSeconds(durationMs));
  }

  return {remainingSeconds, startCountdown};
}

function toWholeSeconds(durationMs: number): number {
  return Math.max(0, Math.ceil(durationMs / 1000));
}
