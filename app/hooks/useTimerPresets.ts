import {useQuery} from '@tanstack/react-query';

import {useRepositories} from '../context/RepositoriesContext';
import type {TimerPreset} from '../domain/records';
import {useInvalidatingMutation} from './useInvalidatingMutation';

const queryKey = ['timerPresets'];

export function useTimerPresets() {
  const {timerPresets} = useRepositories();
  return useQuery({queryKey, queryFn: () => timerPresets.list()});
}

export function useSaveTimerPreset() {
  const {timerPresets} = useRepositories();

  return useInvalidatingMutation(queryKey, (preset: TimerPreset) =>
    timerPresets.save(preset),
  );
}

export function useDeleteTimerPreset() {
  const {timerPresets} = useRepositories();

  return useInvalidatingMutation(queryKey, (presetId: string) =>
    timerPresets.delete(presetId),
  );
}
