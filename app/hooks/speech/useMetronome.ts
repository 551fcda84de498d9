import {useEffect, useEffectEvent} from 'react';

import {useServices} from '../../context/ServicesContext';
import {getNextBeatDelayMs} from '../../domain/speech/tempo';
import {useIsScreenActive} from '../useIsScreenActive';

/** Calls `onBeat` on each beat while `isEnabled` is true and the screen is in view. */
export function useMetronome(
  bpm: number,
  isEnabled: boolean,
  onBeat: () => void,
): void {
  const {clock} = useServices();
  const isRunning = useIsScreenActive() && isEnabled;
  const handleBeat = useEffectEvent(onBeat);

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const startMs = clock.now();
    let timeout: ReturnType<typeof setTimeout>;
    const playBeat = () => {
      handleBeat();
      timeout = setTimeout(
        playBeat,
        getNextBeatDelayMs(clock.now() - startMs, bpm),
      );
    };
    playBeat();
    return () => clearTimeout(timeout);
  }, [bpm, clock, isRunning]);
}
