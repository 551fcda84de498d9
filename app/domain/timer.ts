export interface TimerConfiguration {
  imageId: string | null;
  durationSec: number;
  soundEnabled: boolean;
  /** The schedule step that started the timer, if any. */
  entryId: string | null;
}

/** A running timer holds its end time, so it stays right while the app is not running. */
export type TimerPhase =
  | {status: 'idle' | 'finished'}
  | {status: 'running'; endsAt: number}
  | {status: 'paused'; remainingMs: number};

export interface TimerState {
  configuration: TimerConfiguration;
  phase: TimerPhase;
}

export const initialTimerState: TimerState = {
  configuration: {
    imageId: null,
    durationSec: 300,
    soundEnabled: true,
    entryId: null,
  },
  phase: {status: 'idle'},
};

export function isTimerActive({phase}: TimerState): boolean {
  return phase.status === 'running' || phase.status === 'paused';
}

/** Decides what a request for the `requested` timer does to `current`. */
export function chooseTimerAction(
  current: TimerState,
  requested: TimerConfiguration,
  isLocked: boolean,
): 'start' | 'keepCurrent' | 'confirmReplacement' {
  if (!isTimerActive(current)) {
    return 'start';
  }
  const {entryId} = current.configuration;
  const isStepTimer = entryId !== null;
  if (isStepTimer && entryId === requested.entryId) {
    return 'keepCurrent';
  }
  if (isLocked) {
    // A learner can replace another step's timer, but not the caregiver's own.
    return isStepTimer ? 'start' : 'keepCurrent';
  }
  return 'confirmReplacement';
}

export function getRemainingMs(
  {configuration, phase}: TimerState,
  now: number,
): number {
  const durationMs = configuration.durationSec * 1000;

  switch (phase.status) {
    case 'idle':
      return durationMs;
    case 'running':
      // The upper bound holds when the device's clock is set back.
      return Math.min(durationMs, Math.max(0, phase.endsAt - now));
    case 'paused':
      return phase.remainingMs;
    case 'finished':
      return 0;
  }
}

export function createRunningPhase(
  remainingMs: number,
  now: number,
): TimerPhase {
  return {status: 'running', endsAt: now + remainingMs};
}

export function createPausedPhase(state: TimerState, now: number): TimerPhase {
  const remainingMs = getRemainingMs(state, now);
  return remainingMs === 0
    ? {status: 'finished'}
    : {status: 'paused', remainingMs};
}
