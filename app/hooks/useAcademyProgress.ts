import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';

import {useRepositories} from '../context/RepositoriesContext';
import type {ModuleProgress} from '../domain/records';

const QUERY_KEY = ['academyProgress'];

export function useAcademyProgress() {
  const {academyProgress} = useRepositories();
  return useQuery({queryKey: QUERY_KEY, queryFn: () => academyProgress.list()});
}

/** Resolves with the stored progress, which keeps the best score of all attempts. */
export function useSaveModuleProgress() {
  const {academyProgress} = useRepositories();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (progress: ModuleProgress) => academyProgress.save(progress),
    onSuccess: () => queryClient.invalidateQueries({queryKey: QUERY_KEY}),
    meta: {hasErrorState: true},
  });
}
