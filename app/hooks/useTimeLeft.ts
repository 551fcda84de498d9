import {getRemainingMs, type TimerState} from '../domain/timer';
import {useCurrentTime} from './useCurrentTime';

/** Renders the calling component again as `timer` counts down. */
export function useTimeLeft(timer: TimerState) {
  const remainingMs = getRemainingMs(
    timer,
    useCurrentTime(timer.phase.status === 'running'),
  );

  return {
    remainingSec: Math.ceil(remainingMs / 1000),
    remainingRatio: remainingMs / (timer.configuration.durationSec * 1000),
  };
}
