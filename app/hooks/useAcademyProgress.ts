import {useQuery} from '@tanstack/react-query';

import {useRepositories} from '../context/RepositoriesContext';
import type {ModuleProgress} from '../domain/records';
import {useInvalidatingMutation} from './useInvalidatingMutation';

const QUERY_KEY = ['academyProgress'];

export function useAcademyProgress() {
  const {academyProgress} = useRepositories();
  return useQuery({queryKey: QUERY_KEY, queryFn: () => academyProgress.list()});
}

/** Resolves with the stored progress, which keeps the best score of all attempts. */
export function useSaveModuleProgress() {
  const {academyProgress} = useRepositories();

  return useInvalidatingMutation(
    QUERY_KEY,
    (progress: ModuleProgress) => academyProgress.save(progress),
    {hasErrorState: true},
  );
}
