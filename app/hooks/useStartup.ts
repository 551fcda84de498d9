import {useEffect, useState} from 'react';
import {useErrorBoundary} from 'react-error-boundary';

import {readPreferences} from '../context/PreferencesContext';
import {useServices} from '../context/ServicesContext';
import {openRepositories, type Repositories} from '../database/repositories';
import type {Preferences} from '../domain/preferences';
import type {Services} from '../services/Services';
import {loadFonts} from '../styles/fonts';

interface StartupState {
  repositories: Repositories;
  preferences: Preferences;
}

async function loadStartupState(services: Services): Promise<StartupState> {
  const [repositories, preferences] = await Promise.all([
    openRepositories(services),
    readPreferences(services.preferences),
    loadFonts(),
  ]);
  // Unreferenced files only take up space, so a failure waits for the next launch.
  repositories
    .cleanUp()
    .catch(error => console.warn('Media clean-up failed.', error));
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
