import {useMutation} from '@tanstack/react-query';
import {useCallback, useRef, useState} from 'react';

import {useServices} from '../context/ServicesContext';
import type {KeyValueStore} from '../services/storage/KeyValueStore';

type StorageKey = 'preferences' | 'timer' | 'lock';

/** Reads the JSON object under `key`. Fields that it lacks come from `defaults`. */
export async function readStoredState<State extends object>(
  store: KeyValueStore,
  key: StorageKey,
  defaults: State,
): Promise<State> {
  const json = await store.getItem(key);
  return {...defaults, ...JSON.parse(json ?? '{}')};
}

/** State that is written to the preferences store on each update. */
export function useStoredState<State extends object>(
  key: StorageKey,
  initialState: State,
) {
  const {preferences: store} = useServices();
  const [state, setState] = useState(initialState);
  // Lets two updates in one event build on each other.
  const latestState = useRef(initialState);
  const {mutate: writeState} = useMutation({
    mutationFn: (value: State) => store.setItem(key, JSON.stringify(value)),
  });

  const updateState = useCallback(
    (changes: Partial<State>) => {
      latestState.current = {...latestState.current, ...changes};
      setState(latestState.current);
      writeState(latestState.current);
    },
    [writeState],
  );

  return [state, updateState] as const;
}
