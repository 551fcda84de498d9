import {useMutation} from '@tanstack/react-query';
import {useCallback, useMemo, useRef, useState, type ReactNode} from 'react';

import {defaultPreferences, type Preferences} from '../domain/preferences';
import type {KeyValueStore} from '../services/storage/KeyValueStore';
import {createRequiredContext} from './createRequiredContext';
import {useServices} from './ServicesContext';

const STORAGE_KEY = 'preferences';

interface PreferencesValue {
  preferences: Preferences;
  updatePreferences: (changes: Partial<Preferences>) => void;
}

const [PreferencesContext, usePreferences] =
  createRequiredContext<PreferencesValue>('PreferencesProvider');

export {usePreferences};

export async function readPreferences(
  store: KeyValueStore,
): Promise<Preferences> {
  const json = await store.getItem(STORAGE_KEY);
  return {...defaultPreferences, ...JSON.parse(json ?? '{}')};
}

interface PreferencesProviderProps {
  initialPreferences: Preferences;
  children: ReactNode;
}

export function PreferencesProvider({
  initialPreferences,
  children,
}: PreferencesProviderProps) {
  const {preferences: store} = useServices();
  const [preferences, setPreferences] = useState(initialPreferences);
  // Lets two updates in one event build on each other.
  const latestPreferences = useRef(initialPreferences);
  const {mutate: writePreferences} = useMutation({
    mutationFn: (value: Preferences) =>
      store.setItem(STORAGE_KEY, JSON.stringify(value)),
  });

  const updatePreferences = useCallback(
    (changes: Partial<Preferences>) => {
      latestPreferences.current = {...latestPreferences.current, ...changes};
      setPreferences(latestPreferences.current);
      writePreferences(latestPreferences.current);
    },
    [writePreferences],
  );
  const value = useMemo(
    () => ({preferences, updatePreferences}),
    [preferences, updatePreferences],
  );

  return <PreferencesContext value={value}>{children}</PreferencesContext>;
}
