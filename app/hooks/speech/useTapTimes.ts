import {useEffect, useState} from 'react';

import {addTap, TAP_TIMEOUT_MS} from '../../domain/speech/tempo';

/** The times of the last taps, which clear after `TAP_TIMEOUT_MS` without one. */
export function useTapTimes() {
  const [tapTimesMs, setTapTimesMs] = useState<number[]>([]);

  useEffect(() => {
    if (tapTimesMs.length > 0) {
      const timeout = setTimeout(() => setTapTimesMs([]), TAP_TIMEOUT_MS);
      return () => clearTimeout(timeout);
    }
  }, [tapTimesMs]);

  return {
    tapTimesMs,
    recordTap: (timeMs: number) =>
      setTapTimesMs(current => addTap(current, timeMs)),
  };
}
