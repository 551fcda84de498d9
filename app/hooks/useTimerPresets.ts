import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';

import {useRepositories} from '../context/RepositoriesContext';
import type {TimerPreset} from '../domain/records';

const queryKey = ['timerPresets'];

export function useTimerPresets() {
  const {timerPresets} = useRepositories();
  return useQuery({queryKey, queryFn: () => timerPresets.list()});
}

export function useSaveTimerPreset() {
  const {timerPresets} = useRepositories();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (preset: TimerPreset) => timerPresets.save(preset),
    onSuccess: () => queryClient.invalidateQueries({queryKey}),
  });
}

export function useDeleteTimerPreset() {
  const {timerPresets} = useRepositories();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (presetId: string) => timerPresets.delete(presetId),
    onSuccess: () => queryClient.invalidateQueries({queryKey}),
  });
}
