import {useEffect, useState} from 'react';
import {useErrorBoundary} from 'react-error-boundary';

import {readPreferences} from '../context/PreferencesContext';
import {useServices} from '../context/ServicesContext';
import {openRepositories, type Repositories} from '../database/repositories';
import type {Preferences} from '../domain/preferences';
import {TEMPORARY_DIRECTORY} from '../services/files/FileStore';
import type {Services} from '../services/Services';
import {loadFonts} from '../styles/fonts';

interface StartupState {
  repositories: Repositories;
  preferences: Preferences;
}

const warnOfCleanUpFailure = (error: unknown) =>
  console.warn('File clean-up failed.', error);

async function loadStartupState(services: Services): Promise<StartupState> {
  const [repositories, preferences] = await Promise.all([
    openRepositories(services),
    readPreferences(services.preferences),
    loadFonts(),
    // Left by an earlier launch. They only take up space, so a failure is not fatal.
    services.files
      .deleteDirectory(TEMPORARY_DIRECTORY)
      .catch(warnOfCleanUpFailure),
  ]);
  repositories.cleanUp().catch(warnOfCleanUpFailure);
  return {repositories, preferences};
}

/** Null until the app can render. A failure goes to the root error boundary. */
export function useStartup(): StartupState | null {
  const services = useServices();
  const {showBoundary} = useErrorBoundary();
  const [state, setState] = useState<StartupState | null>(null);

  useEffect(() => {
    loadStartupState(services).then(setState, showBoundary);
  }, [services, showBoundary]);

  return state;
}
