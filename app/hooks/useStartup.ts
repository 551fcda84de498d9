import {useEffect, useState} from 'react';
import {useErrorBoundary} from 'react-error-boundary';

import {useServices} from '../context/ServicesContext';
import {openRepositories, type Repositories} from '../database/repositories';
import {initialLockState, type LockState} from '../domain/lock';
import {defaultPreferences, type Preferences} from '../domain/preferences';
import {initialTimerState, type TimerState} from '../domain/timer';
import {TEMPORARY_DIRECTORY} from '../services/files/FileStore';
import type {Services} from '../services/Services';
import {loadFonts} from '../styles/fonts';
import {readStoredState} from './useStoredState';

/** The clean-up lists every media file, so it waits until the first screens have loaded. */
const CLEAN_UP_DELAY_MS = 30_000;

interface StartupState {
  repositories: Repositories;
  preferences: Preferences;
  lock: LockState;
  timer: TimerState;
}

const warnOfCleanUpFailure = (error: unknown) =>
  console.warn('File clean-up failed.', error);

async function loadStartupState(services: Services): Promise<StartupState> {
  const [repositories, preferences, lock, timer] = await Promise.all([
    openRepositories(services),
    readStoredState(services.preferences, 'preferences', defaultPreferences),
    readStoredState(services.preferences, 'lock', initialLockState),
    readStoredState(services.preferences, 'timer', initialTimerState),
    loadFonts(),
    // Left by an earlier launch. They only take up space, so a failure is not fatal.
    services.files
      .deleteDirectory(TEMPORARY_DIRECTORY)
      .catch(warnOfCleanUpFailure),
  ]);

  return {repositories, preferences, lock, timer};
}

/** Null until the app can render. A failure goes to the root error boundary. */
export function useStartup(): StartupState | null {
  const services = useServices();
  const {showBoundary} = useErrorBoundary();
  const [state, setState] = useState<StartupState | null>(null);

  useEffect(() => {
    loadStartupState(services).then(setState, showBoundary);
  }, [services, showBoundary]);

  useEffect(() => {
    if (state) {
      const timeout = setTimeout(
        () => state.repositories.cleanUp().catch(warnOfCleanUpFailure),
        CLEAN_UP_DELAY_MS,
      );
      return () => clearTimeout(timeout);
    }
  }, [state]);

  return state;
}
