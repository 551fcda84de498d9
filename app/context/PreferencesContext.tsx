import {useMemo, type ReactNode} from 'react';

import type {Preferences} from '../domain/preferences';
import {useStoredState} from '../hooks/useStoredState';
import {createRequiredContext} from './createRequiredContext';

interface PreferencesValue {
  preferences: Preferences;
  updatePreferences: (changes: Partial<Preferences>) => void;
}

const [PreferencesContext, usePreferences] =
  createRequiredContext<PreferencesValue>('PreferencesProvider');

export {usePreferences};

interface PreferencesProviderProps {
  initialState: Preferences;
  children: ReactNode;
}

export function PreferencesProvider({
  initialState,
  children,
}: PreferencesProviderProps) {
  const [preferences, updatePreferences] = useStoredState(
    'preferences',
    initialState,
  );
  const value = useMemo(
    () => ({preferences, updatePreferences}),
    [preferences, updatePreferences],
  );

  return <PreferencesContext value={value}>{children}</PreferencesContext>;
}
