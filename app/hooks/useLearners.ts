import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';

import {usePreferences} from '../context/PreferencesContext';
import {useRepositories} from '../context/RepositoriesContext';
import type {Learner} from '../domain/records';
import {useInvalidatingMutation} from './useInvalidatingMutation';

export function useLearners() {
  const {learners} = useRepositories();
  return useQuery({queryKey: ['learners'], queryFn: () => learners.list()});
}

/** The learner whose records are shown, or null for everyone's. */
export function useActiveLearnerId(): string | null {
  return usePreferences().preferences.activeLearnerId;
}

export function useSaveLearner() {
  const {learners} = useRepositories();

  return useInvalidatingMutation(['learners'], (learner: Learner) =>
    learners.save(learner),
  );
}

export function useDeleteLearner() {
  const {learners} = useRepositories();
  const {preferences, updatePreferences} = usePreferences();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (learnerId: string) => learners.delete(learnerId),
    onSuccess: (_, learnerId) => {
      if (preferences.activeLearnerId === learnerId) {
        updatePreferences({activeLearnerId: null});
      }
      // The learner's records of every type now belong to everyone.
      return queryClient.invalidateQueries();
    },
  });
}
